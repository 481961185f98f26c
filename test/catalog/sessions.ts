import type { TestUser } from '../support/api-client.ts';
import type { NetworkState } from './catalog-phone.ts';
import type { CatalogScreen } from './catalog-screen.ts';
import type { Community } from './community.ts';
import {
  ACCOUNT_SCREENS,
  createRecoveryScreen,
  GUEST_SCREENS,
  MODERATOR_SCREENS,
  UNVERIFIED_SCREENS,
} from './screens/accounts.ts';
import { listHostScreens, listKalScreens } from './screens/kals.ts';
import { createLongNamesSession } from './screens/long-names.ts';
import { listMessageScreens } from './screens/messages.ts';
import { listNotebookScreens } from './screens/notebook.ts';
import { listPatternScreens } from './screens/patterns.ts';
import { createModeratedSession } from './screens/moderated.ts';
import { listSubscriberScreens, STORE_SCREENS } from './screens/premium.ts';
import {
  listMakerScreens,
  listProjectScreens,
  SENDING_DRAFT_ROW_SCREEN,
  SENDING_DRAFT_SCREEN,
} from './screens/projects.ts';
import { listStashScreens } from './screens/stash.ts';
import { listRemoteScreens, OWN_LIST_SCREENS } from './screens/states.ts';
import { listVideoScreens } from './screens/videos.ts';

/** The screens that one launch of the app shows. */
export interface CatalogSession {
  user?: TestUser;
  network?: NetworkState;
  screens: CatalogScreen[];
}

type SessionFactory = (community: Community) => Promise<CatalogSession>;

function defineNetworkSession(
  network: NetworkState,
  extraScreens: CatalogScreen[] = [],
): SessionFactory {
  return async community => ({
    user: await community.signIn('member'),
    network,
    screens: [...listRemoteScreens(community), ...extraScreens],
  });
}

/** Every screen and sheet of the app, for `npm run screenshots` and the accessibility test. */
export const SESSION_FACTORIES: Record<string, SessionFactory> = {
  guest: async () => ({ screens: GUEST_SCREENS }),
  member: async community => ({
    user: await community.signIn('member'),
    screens: [
      ...listProjectScreens(community),
      ...listVideoScreens(community),
      ...listKalScreens(community),
      ...listStashScreens(community),
      ...(await listNotebookScreens(community)),
      ...listMessageScreens(community),
      ...(await listPatternScreens(community)),
      ...STORE_SCREENS,
      ...ACCOUNT_SCREENS,
    ],
  }),
  premium: async community => ({
    user: await community.signIn('premium'),
    screens: [
      ...listMakerScreens(community),
      ...listHostScreens(community),
      ...listSubscriberScreens(community),
    ],
  }),
  moderated: createModeratedSession,
  moderator: async ({ signIn }) => ({
    user: await signIn('moderator'),
    screens: MODERATOR_SCREENS,
  }),
  unverified: async ({ server }) => {
    const user = await server.createUser({ verified: false });
    return {
      user,
      screens: [...UNVERIFIED_SCREENS, createRecoveryScreen(user)],
    };
  },
  empty: async ({ server }) => ({
    user: await server.createUser(),
    screens: OWN_LIST_SCREENS,
  }),
  loading: defineNetworkSession('stalled', [
    SENDING_DRAFT_SCREEN,
    SENDING_DRAFT_ROW_SCREEN,
  ]),
  error: defineNetworkSession('failing'),
  offline: defineNetworkSession('offline', [SENDING_DRAFT_SCREEN]),
  outdated: async ({ signIn }) => ({
    user: await signIn('member'),
    network: 'outdated',
    screens: [{ name: 'update' }],
  }),
  // Last, because what it publishes would show in the other sessions.
  long: createLongNamesSession,
};
