import {
  isPasswordFailure,
  type PatternFile,
} from '@woolgather/domain/pattern-files/records';
import { FileXIcon } from 'phosphor-react-native/src/icons/FileX';
import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { WifiSlashIcon } from 'phosphor-react-native/src/icons/WifiSlash';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { EmptyState, ErrorState, Spinner, Text } from '../../components/ui';
import { usePremiumAction } from '../../hooks/usePremiumAction';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { getErrorStatus, isConnectionError } from '../../services/errors';
import { PasswordSheet } from './PasswordSheet';

export function LoadingPage({ message }: { message?: string }): ReactElement {
  return (
    <View className="flex-1 items-center justify-center gap-3 px-4">
      <Spinner />
      {message ? <Text tone="soft">{message}</Text> : null}
    </View>
  );
}

/** Shown in place of a file that has no pages. */
export function FileStatus({ file }: { file: PatternFile }): ReactElement {
  const viewer = useViewer();
  const [isDismissed, setIsDismissed] = useState(false);
  if (file.status !== 'failed') {
    return <LoadingPage message={t('Preparing the first page…')} />;
  }
  if (!isPasswordFailure(file.failure) || file.ownerId !== viewer.id) {
    return (
      <EmptyState
        icon={FileXIcon}
        title={t('This file can’t be opened')}
        message={`${file.reason}.`}
      />
    );
  }
  return (
    <>
      <EmptyState
        icon={LockSimpleIcon}
        title={t('This PDF is locked')}
        message={t('Its password is usually in the mail that came with it.')}
        action={{
          label: t('Enter password'),
          onPress: () => setIsDismissed(false),
        }}
      />
      {!isDismissed && (
        <PasswordSheet
          key={file.revision}
          file={file}
          onClose={() => setIsDismissed(true)}
        />
      )}
    </>
  );
}

interface MissingPageProps {
  error: unknown;
  onRetry: () => void;
}

function MissingPageMessage({
  error,
  onRetry,
}: MissingPageProps): ReactElement {
  const { premium } = useViewer();
  const runPremium = usePremiumAction();
  if (getErrorStatus(error) === 404) {
    return (
      <EmptyState
        icon={FileXIcon}
        title={t('This pattern isn’t available')}
        message={t('It was deleted or replaced. Your counts are safe.')}
      />
    );
  }
  if (!isConnectionError(error)) {
    return <ErrorState error={error} onRetry={onRetry} />;
  }
  return (
    <EmptyState
      icon={WifiSlashIcon}
      title={t('These pages need a connection')}
      message={
        premium
          ? t(
              'This pattern isn’t saved on your phone yet. Your counters still work.',
            )
          : t(
              'Premium keeps patterns on your phone. Your counters still work without it.',
            )
      }
      action={
        premium
          ? { label: t('Retry'), variant: 'secondary', onPress: onRetry }
          : {
              label: t('See Premium'),
              variant: 'secondary',
              onPress: () => runPremium({ benefit: 'offline' }),
            }
      }
    />
  );
}

export function MissingPage(props: MissingPageProps): ReactElement {
  return (
    <ScrollView contentContainerClassName="grow">
      <MissingPageMessage {...props} />
    </ScrollView>
  );
}
