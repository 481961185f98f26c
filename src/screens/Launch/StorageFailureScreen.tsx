import { HardDrivesIcon } from 'phosphor-react-native/src/icons/HardDrives';
import { useEffect, type ReactElement } from 'react';
import { EmptyState, ScrollScreen } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { ThemeProvider } from '../../theme/ThemeProvider';

/** Replaces the app when its stored data can't be opened, since starting empty would overwrite it. */
export function StorageFailureScreen({
  onRetry,
}: {
  onRetry: () => void;
}): ReactElement {
  const { splash } = useDevice();
  useEffect(() => {
    splash.hide();
  }, [splash]);

  return (
    <ThemeProvider preference="system">
      <ScrollScreen>
        <EmptyState
          icon={HardDrivesIcon}
          title={t('Woolgather couldn’t open what’s saved on this phone')}
          message={t(
            'Nothing is lost. Free some space, make sure the app is up to date, and try again.',
          )}
          action={{ label: t('Try again'), onPress: onRetry }}
        />
      </ScrollScreen>
    </ThemeProvider>
  );
}
