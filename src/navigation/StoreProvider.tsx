import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { StorageFailureScreen } from '../screens/Launch/StorageFailureScreen';
import type { AppDependencies } from '../services/dependencies';
import type { AppStore } from '../store/createAppStore';
import { startSessionManager } from '../store/sessionManager';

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
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) {
      return;
    }
    const starting = startSessionManager(initialDependencies, setStore).catch(
      error => {
        console.error('Opening local storage failed', error);
        setHasFailed(true);
      },
    );
    return () => {
      starting.then(stopSessionManager => stopSessionManager?.());
    };
  }, [initialDependencies, hasFailed]);

  if (hasFailed) {
    return <StorageFailureScreen onRetry={() => setHasFailed(false)} />;
  }
  if (!store) {
    return null;
  }
  return (
    <Provider key={store.getState().session.viewer?.id} store={store}>
      {children}
    </Provider>
  );
}
