import { createContext, type ReactElement } from 'react';

export interface OverlayHost {
  /** Counts a sheet as open until the returned function is called. */
  registerSheet: (sheetId: string) => () => void;
  /** Mounts the sheet that `render` returns until that sheet calls `close`. */
  showDialog: (render: (close: () => void) => ReactElement) => void;
}

function throwMissingProvider(): never {
  throw new Error('Sheets and dialogs must be rendered inside OverlayProvider');
}

export const OverlayHostContext = createContext<OverlayHost>({
  registerSheet: throwMissingProvider,
  showDialog: throwMissingProvider,
});

export const IsInSheetContext = createContext(false);

/** The sheet that was opened last and is still open. */
export const TopSheetIdContext = createContext<string | undefined>(undefined);
