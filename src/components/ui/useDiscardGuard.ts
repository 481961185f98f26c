import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { t } from '../../i18n';
import { useConfirm } from './useConfirm';

export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('Discard changes?'),
      message: t('What you entered here hasn’t been saved.'),
      confirmLabel: t('Discard'),
      cancelLabel: t('Keep editing'),
      destructive: true,
    });
}

/**
 * Asks before the screen is left, by any means, while `hasUnsavedChanges`. Call the returned function after a successful
 * save, before navigating away.
 */
export function useDiscardGuard(
  hasUnsavedChanges: boolean,
  onDiscard?: () => void,
): () => void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
    } else if (await confirmDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  return useCallback(() => {
    isLeavingAllowed.current = true;
  }, []);
}
