import { MODAL_OPTIONS } from '../../navigation/routeOptions';
import type { StackRoute } from '../../navigation/types';
import { legalRoutes } from '../Settings/routes';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { ChooseUsernameScreen } from './ChooseUsernameScreen';
import { ForgotPasswordScreen } from './ForgotPasswordScreen';
import { RecoveryAddressScreen } from './RecoveryAddressScreen';
import { RegisterScreen } from './RegisterScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { VerifyScreen } from './VerifyScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    SignIn: undefined;
    Register: undefined;
    ChooseUsername: { identityToken: string; nonce: string };
    ForgotPassword: { username: string };
    ResetPassword: { username: string };
    Verify: undefined;
    ChangePassword: undefined;
    RecoveryAddress: undefined;
  }
}

/** All that a guest can reach. The first route is the initial one. */
export const guestRoutes: StackRoute[] = [
  { name: 'SignIn', getComponent: () => SignInScreen },
  { name: 'Register', getComponent: () => RegisterScreen },
  { name: 'ChooseUsername', getComponent: () => ChooseUsernameScreen },
  { name: 'ForgotPassword', getComponent: () => ForgotPasswordScreen },
  { name: 'ResetPassword', getComponent: () => ResetPasswordScreen },
  ...legalRoutes,
];

export const authRoutes: StackRoute[] = [
  {
    name: 'Verify',
    getComponent: () => VerifyScreen,
    options: MODAL_OPTIONS,
  },
  { name: 'ChangePassword', getComponent: () => ChangePasswordScreen },
  { name: 'RecoveryAddress', getComponent: () => RecoveryAddressScreen },
];
