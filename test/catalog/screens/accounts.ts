import type { TestUser } from '../../support/api-client.ts';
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

/** Accepts the code without verifying the account, which other screens share. */
export function createRecoveryScreen(user: TestUser): CatalogScreen {
  return {
    name: 'first-recovery-address',
    route: 'Verify',
    steps: [
      ({ page }) =>
        page.route('**/auth/verify', async route =>
          route.fulfill({ json: (await user.get('/me')).body }),
        ),
      fillField('6-digit code', '123456'),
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
