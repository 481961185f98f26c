import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useSyncExternalStore,
  type ReactElement,
} from 'react';
import { SheetModal, type SheetModalProps } from './SheetModal';
import { useConfirmDiscard } from './useDiscardGuard';

export interface SheetProps extends Omit<SheetModalProps, 'canSwipeToClose'> {
  visible: boolean;
  /** Asks before the member dismisses the sheet. */
  hasUnsavedChanges?: boolean;
}

/** Like `useIsFocused`, but also usable outside a screen, where it is always true. */
function useIsScreenFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const removeBlurListener = navigation?.addListener('blur', onChange);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * The bottom sheet for every picker, menu and short form. It is as tall as its content, and hides while another screen
 * covers its own. Its children render under `OverlayProvider`, so of the screen's contexts they see only the navigation.
 */
export function Sheet({
  visible,
  hasUnsavedChanges = false,
  onClose,
  footer,
  children,
  ...props
}: SheetProps): ReactElement | null {
  const navigation = useContext(NavigationContext);
  const isScreenFocused = useIsScreenFocused();
  const confirmDiscard = useConfirmDiscard();

  async function handleClose(): Promise<void> {
    if (!hasUnsavedChanges || (await confirmDiscard())) {
      onClose();
    }
  }

  if (!visible || !isScreenFocused) {
    return null;
  }
  return (
    <SheetModal
      canSwipeToClose={!hasUnsavedChanges}
      onClose={handleClose}
      footer={
        footer && (
          <NavigationContext value={navigation}>{footer}</NavigationContext>
        )
      }
      {...props}
    >
      <NavigationContext value={navigation}>{children}</NavigationContext>
    </SheetModal>
  );
}
