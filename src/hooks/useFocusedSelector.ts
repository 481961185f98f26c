import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';
import { useAppStore } from '../store/hooks';
import type { RootState } from '../store/rootReducer';

/** `useAppSelector` for a value that changes at every tap: a covered screen catches up when it is in front again. `selector` must be memoized. */
export function useFocusedSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  const store = useAppStore();
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', onChange);
      const unsubscribe = store.subscribe(() => {
        if (navigation?.isFocused() ?? true) {
          onChange();
        }
      });
      return () => {
        removeFocusListener?.();
        unsubscribe();
      };
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
