import { ArrowCircleUpIcon } from 'phosphor-react-native/src/icons/ArrowCircleUp';
import { useEffect, type ReactElement } from 'react';
import { Linking, Platform, StatusBar, View } from 'react-native';
import { storeUrls } from '../../../app.json';
import { Button, EmptyState, ScrollScreen, Text } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { APP_VERSION } from '../../services/appVersion';
import { updateRequirementChanged } from '../../store/connectionSlice';
import { useAppDispatch } from '../../store/hooks';
import { useTheme } from '../../theme/ThemeProvider';

function openStore(): void {
  const url = Platform.OS === 'ios' ? storeUrls.ios : storeUrls.android;
  Linking.openURL(url).catch(error =>
    console.warn(`Failed to open ${url}`, error),
  );
}

/** Replaces the app while the server refuses its version. */
export function UpdateRequiredScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const { splash } = useDevice();
  const { scheme } = useTheme();
  useEffect(() => {
    splash.hide();
  }, [splash]);

  return (
    <ScrollScreen
      header={<View />}
      footer={
        <>
          <Button label={t('Update Woolgather')} onPress={openStore} />
          <Button
            label={t('Try again')}
            variant="ghost"
            onPress={() => dispatch(updateRequirementChanged(false))}
          />
        </>
      }
    >
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <EmptyState
        icon={ArrowCircleUpIcon}
        title={t('Time for an update')}
        message={t(
          'This version is too old to connect. Your drafts, counts and unsent messages are safe, and will be here after you update.',
        )}
      >
        <Text variant="caption" tone="soft">
          {t('Version {{version}}', { version: APP_VERSION })}
        </Text>
      </EmptyState>
    </ScrollScreen>
  );
}
