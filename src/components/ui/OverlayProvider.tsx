import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  Fragment,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { OverlayHostContext, type OverlayHost } from './overlayContexts';
import { ToastHost } from './ToastHost';

interface Dialog {
  id: number;
  element: ReactElement;
}

/** Hosts sheets, menus, confirmations and toasts above its children. */
export function OverlayProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const nextDialogId = useRef(0);

  const host = useMemo<OverlayHost>(
    () => ({
      registerSheet() {
        setOpenSheetCount(count => count + 1);
        return () => setOpenSheetCount(count => count - 1);
      },
      showDialog(render) {
        const id = nextDialogId.current++;
        const close = () =>
          setDialog(current => (current?.id === id ? null : current));
        setDialog({ id, element: render(close) });
      },
    }),
    [],
  );

  return (
    <OverlayHostContext value={host}>
      <BottomSheetModalProvider>
        <View
          aria-hidden={openSheetCount > 0}
          collapsable={false}
          className="flex-1"
        >
          {children}
        </View>
        {dialog && <Fragment key={dialog.id}>{dialog.element}</Fragment>}
      </BottomSheetModalProvider>
      <ToastHost />
    </OverlayHostContext>
  );
}
