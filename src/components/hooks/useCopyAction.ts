import { CopyIcon } from 'phosphor-react-native/src/icons/Copy';
import { useCallback } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import { showToast, type MenuAction } from '../ui';

/** Returns a function that makes the Copy row of a menu. Empty text has none. */
export function useCopyAction(): (text: string) => MenuAction | false {
  const { sharing } = useDevice();
  return useCallback(
    text =>
      text !== '' && {
        label: t('Copy text'),
        icon: CopyIcon,
        onPress() {
          sharing.copyText(text);
          showToast(t('Copied'));
        },
      },
    [sharing],
  );
}
