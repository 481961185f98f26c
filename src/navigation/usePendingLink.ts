import {
  getActionFromState,
  getStateFromPath,
  StackActions,
  type NavigationAction,
} from '@react-navigation/native';
import { use, useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useDevice } from '../contexts/DeviceContext';
import { PendingLinkContext, useOpenLink } from '../contexts/LinkContext';
import { parseLinkPath } from './links';
import { navigationRef } from './navigationRef';
import { memberRoutes } from './routes';
import { tabRoutes } from './tabs';
import type { StackParamList } from './types';

function mapPathsByName(
  routes: { name: string; path?: string }[],
): Record<string, string> {
  return Object.fromEntries(
    routes.flatMap(({ name, path }) => (path ? [[name, path]] : [])),
  );
}

const linkingConfig = {
  screens: {
    Tabs: { screens: mapPathsByName(tabRoutes) },
    ...mapPathsByName(memberRoutes),
  },
};

function getLinkAction(path: string | undefined): NavigationAction | undefined {
  const state = path
    ? getStateFromPath<StackParamList>(path, linkingConfig)
    : undefined;
  if (!state) {
    return undefined;
  }
  // Navigating to the current route would swap its parameters and keep the previous record's screen state.
  const [{ name, params }] = state.routes;
  const currentRoute = navigationRef.getCurrentRoute();
  return name === currentRoute?.name &&
    !shallowEqual(params, currentRoute.params)
    ? StackActions.push(name, params)
    : getActionFromState(state);
}

/** Opens the pending link as soon as `canNavigate`. A link that matches no route is dropped. */
export function usePendingLink(canNavigate: boolean): void {
  const { serverUrl } = useDevice();
  const pendingUrl = use(PendingLinkContext);
  const setPendingUrl = useOpenLink();

  useEffect(() => {
    if (!canNavigate || !pendingUrl) {
      return;
    }
    setPendingUrl(null);
    const action = getLinkAction(parseLinkPath(pendingUrl, serverUrl));
    if (action) {
      navigationRef.dispatch(action);
    }
  }, [canNavigate, pendingUrl, serverUrl, setPendingUrl]);
}
