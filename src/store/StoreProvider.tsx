import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import type { AppStore } from './createAppStore';
import type { AppDependencies } from './dependencies';
import { startSessionManager } from './sessionManager';

interface StoreProviderProps {
  /** Read once, on mount. */
  dependencies: AppDependencies;
  children: ReactNode;
}

/** Provides the current account's store, and remounts `children` when the account changes. */
export function StoreProvider({
  dependencies,
  children,
}: StoreProviderProps): ReactElement | null {
  const [initialDependencies] = useState(dependencies);
  const [store, setStore] = useState<AppStore>();
  useEffect(
    () => startSessionManager(initialDependencies, setStore),
    [initialDependencies],
  );

  if (!store) {
    return null;
  }
  return (
    <Provider key={store.getState().session.viewer?.id} store={store}>
      {children}
    </Provider>
  );
}
