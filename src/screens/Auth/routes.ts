import type { StackRoute } from '../../navigation/types';
import { ChangePasswordScreen } from './ChangePasswordScreen';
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
    ForgotPassword: { username: string };
    ResetPassword: { username: string };
    Verify: undefined;
    ChangePassword: undefined;
    RecoveryAddress: undefined;
  }
}

/** All that a guest can reach. The first route is the initial one. */
export const guestRoutes: StackRoute[] = [
  { name: 'SignIn', component: SignInScreen },
  { name: 'Register', component: RegisterScreen },
  { name: 'ForgotPassword', component: ForgotPasswordScreen },
  { name: 'ResetPassword', component: ResetPasswordScreen },
];

export const authRoutes: StackRoute[] = [
  {
    name: 'Verify',
    component: VerifyScreen,
    options: { animation: 'slide_from_bottom' },
  },
  { name: 'ChangePassword', component: ChangePasswordScreen },
  { name: 'RecoveryAddress', component: RecoveryAddressScreen },
];
