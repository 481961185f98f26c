import { randomUUID } from 'node:crypto';
import { readCode } from '../../support/api-client.ts';
import {
  fillField,
  pressButton,
  selectRadio,
  type CatalogScreen,
} from '../catalog-screen.ts';

export const GUEST_SCREENS: CatalogScreen[] = [
  { name: 'sign-in', route: 'SignIn' },
  { name: 'sign-in-invalid', route: 'SignIn', steps: [pressButton('Sign in')] },
  { name: 'register', route: 'Register' },
  {
    name: 'choose-username',
    route: 'ChooseUsername',
    params: { identityToken: 'unused', nonce: 'unused' },
  },
  {
    name: 'forgot-password',
    route: 'ForgotPassword',
    params: { username: 'yarnfox' },
  },
  {
    name: 'reset-password',
    route: 'ResetPassword',
    params: { username: 'yarnfox' },
  },
  { name: 'guidelines', route: 'Guidelines' },
  { name: 'terms', route: 'Terms' },
  { name: 'privacy', route: 'Privacy' },
  { name: 'contact', route: 'Contact' },
];

export const UNVERIFIED_SCREENS: CatalogScreen[] = [
  { name: 'messages', route: 'Messages' },
  { name: 'own-profile', route: 'MyProfile' },
  { name: 'verify', route: 'Verify' },
];

/** Verifies the account, so it must be the last screen of its session. */
export function createRecoveryScreen(serverUrl: string): CatalogScreen {
  const email = `maker-${randomUUID().slice(0, 4)}@example.com`;
  return {
    name: 'keep-recovery-address',
    route: 'Verify',
    steps: [
      pressButton('Use email instead'),
      fillField('Email address', email),
      pressButton('Send code'),
      async phone =>
        phone.getField('6-digit code').fill(await readCode(serverUrl, email)),
      pressButton('Confirm code'),
    ],
  };
}

const MAKER_PROFILE = { route: 'Profile', params: { username: 'fernloop' } };
const openProfileMenu = pressButton('Share, report or block');

export const ACCOUNT_SCREENS: CatalogScreen[] = [
  { name: 'own-profile', route: 'MyProfile' },
  { name: 'edit-profile', route: 'EditProfile' },
  { name: 'liked-projects', route: 'LikedProjects' },
  { name: 'profile', ...MAKER_PROFILE },
  {
    name: 'followers',
    ...MAKER_PROFILE,
    route: 'Follows',
    startRoute: 'Profile',
    steps: [pressButton(/^\d+ followers?$/)],
  },
  {
    name: 'profile-report',
    ...MAKER_PROFILE,
    steps: [openProfileMenu, pressButton('Report member')],
  },
  {
    name: 'profile-block',
    ...MAKER_PROFILE,
    steps: [openProfileMenu, pressButton('Block fernloop')],
  },
  { name: 'settings', route: 'Settings' },
  { name: 'notification-settings', route: 'NotificationSettings' },
  { name: 'change-password', route: 'ChangePassword' },
  { name: 'recovery-address', route: 'RecoveryAddress' },
  { name: 'delete-account', route: 'DeleteAccount' },
];

export const MODERATOR_SCREENS: CatalogScreen[] = [
  { name: 'reports', route: 'Moderation' },
  {
    name: 'action-log',
    route: 'Moderation',
    steps: [selectRadio('Action log')],
  },
  {
    name: 'decided-report',
    route: 'ModerationCase',
    startRoute: 'Moderation',
    steps: [selectRadio('Action log'), pressButton(/^Content hidden/)],
  },
  { name: 'word-filter', route: 'FilterTerms' },
];
