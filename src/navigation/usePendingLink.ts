import {
  getActionFromState,
  getStateFromPath,
  type NavigationAction,
} from '@react-navigation/native';
import { use, useEffect } from 'react';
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

function getLinkAction(url: string): NavigationAction | undefined {
  const path = parseLinkPath(url);
  const state = path
    ? getStateFromPath<StackParamList>(path, linkingConfig)
    : undefined;
  return state && getActionFromState(state);
}

/** Opens the pending link as soon as `canNavigate`. A link that matches no route is dropped. */
export function usePendingLink(canNavigate: boolean): void {
  const pendingUrl = use(PendingLinkContext);
  const setPendingUrl = useOpenLink();

  useEffect(() => {
    if (!canNavigate || !pendingUrl) {
      return;
    }
    setPendingUrl(null);
    const action = getLinkAction(pendingUrl);
    if (action) {
      navigationRef.dispatch(action);
    }
  }, [canNavigate, pendingUrl, setPendingUrl]);
}
