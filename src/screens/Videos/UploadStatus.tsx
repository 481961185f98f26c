import type { Clip } from '@woolgather/domain/videos/records';
import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Banner, ProgressBar, Text } from '../../components/ui';
import type { Upload } from '../../hooks/useUpload';
import { t, tPlural } from '../../i18n';
import { getErrorCode, getErrorMessage } from '../../services/errors';

/** Sending the same file again would get the same answer. */
const FILE_ERROR_CODES = ['too_large', 'unsupported_file'];

interface UploadStatusProps {
  upload: Upload<Clip>;
  onRetry: () => void;
  onReplace: () => void;
}

export function UploadStatus({
  upload,
  onRetry,
  onReplace,
}: UploadStatusProps): ReactElement | null {
  const replaceAction = { label: t('Replace'), onPress: onReplace };
  switch (upload.status) {
    case 'idle':
      return null;
    case 'uploading':
      return (
        <View className="min-h-touch justify-center gap-2">
          <Text variant="label" tone="soft">
            {t('Uploading… {{percent}}%', { percent: upload.percent })}
          </Text>
          <ProgressBar percent={upload.percent} label={t('Upload progress')} />
        </View>
      );
    case 'failed':
      return (
        <Banner
          tone="danger"
          icon={WarningCircleIcon}
          title={getErrorMessage(upload.error)}
          action={
            FILE_ERROR_CODES.includes(getErrorCode(upload.error))
              ? replaceAction
              : { label: t('Retry'), onPress: onRetry }
          }
        />
      );
    case 'uploaded':
      return (
        <Banner
          tone="good"
          icon={CheckCircleIcon}
          title={tPlural(
            upload.result.durationSec,
            'Uploaded · {{count}} second',
            'Uploaded · {{count}} seconds',
          )}
          action={replaceAction}
        />
      );
  }
}
