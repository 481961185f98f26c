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
import {
  OverlayHostContext,
  TopSheetIdContext,
  type OverlayHost,
} from './overlayContexts';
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
  const [openSheetIds, setOpenSheetIds] = useState<string[]>([]);
  const [dialog, setDialog] = useState<Dialog | null>(null);
  const nextDialogId = useRef(0);

  const host = useMemo<OverlayHost>(
    () => ({
      registerSheet(sheetId) {
        setOpenSheetIds(ids => [...ids, sheetId]);
        return () => setOpenSheetIds(ids => ids.filter(id => id !== sheetId));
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
      <TopSheetIdContext value={openSheetIds.at(-1)}>
        <BottomSheetModalProvider>
          <View
            aria-hidden={openSheetIds.length > 0}
            collapsable={false}
            className="flex-1"
          >
            {children}
          </View>
          {dialog && <Fragment key={dialog.id}>{dialog.element}</Fragment>}
        </BottomSheetModalProvider>
      </TopSheetIdContext>
      <ToastHost />
    </OverlayHostContext>
  );
}
