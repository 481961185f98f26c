import {
  StackActions,
  useNavigation,
  useRoute,
  type StackActionType,
} from '@react-navigation/native';
import type { RouteName, RouteParams } from '../navigation/types';

interface ScreenCloser {
  closeScreen: () => void;
  replaceScreen: <Name extends RouteName>(
    name: Name,
    params: RouteParams[Name],
  ) => void;
}

/**
 * Acts on the calling screen, and does nothing once it has closed. Use it after an `await`: `goBack` and `replace` act
 * on whichever screen is on top by then.
 */
export function useCloseScreen(): ScreenCloser {
  const navigation = useNavigation();
  const { key } = useRoute();

  function dispatchToOwnRoute(action: StackActionType): void {
    const stack = navigation.getState();
    if (stack?.routes.some(route => route.key === key)) {
      // With a `target`, the stack applies the action to the route that dispatched it.
      navigation.dispatch({ ...action, target: stack.key });
    }
  }

  return {
    closeScreen: () => dispatchToOwnRoute(StackActions.pop()),
    replaceScreen: (name, params) =>
      dispatchToOwnRoute(StackActions.replace(name, params)),
  };
}
