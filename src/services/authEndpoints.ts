import type {
  ExchangeCodeRequest,
  IdentityTokenResponse,
  PlatformAvailability,
  PlatformSignInRequest,
} from '@woolgather/domain/users/platform-sign-in';
import type {
  CodeDelivery,
  CurrentUser,
  Session,
} from '@woolgather/domain/users/records';
import type {
  ChangeEmailRequest,
  ChangePasswordRequest,
  LoginRequest,
  RegisterRequest,
  ResetPasswordRequest,
  SendCodeRequest,
  SendResetCodeRequest,
  VerifyCodeRequest,
} from '@woolgather/domain/users/requests';
import { signedIn, viewerUpdated } from '../store/sessionSlice';
import { baseApi } from './baseApi';
import { dispatchOnSuccess } from './dispatchOnSuccess';
import type { ApiFailure } from './errors';

function addUsernameFieldError(failure: ApiFailure): ApiFailure {
  return failure.code === 'username_taken'
    ? { ...failure, fields: { username: failure.message } }
    : failure;
}

const authEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation<Session, LoginRequest>({
      query: body => ({ url: '/auth/login', method: 'POST', body }),
      onQueryStarted: dispatchOnSuccess(signedIn),
    }),
    registerUser: build.mutation<Session, RegisterRequest>({
      query: body => ({ url: '/auth/register', method: 'POST', body }),
      transformErrorResponse: addUsernameFieldError,
      onQueryStarted: dispatchOnSuccess(signedIn),
    }),
    getPlatformAvailability: build.query<PlatformAvailability, void>({
      query: () => ({ url: '/auth/platform' }),
    }),
    exchangeCode: build.mutation<IdentityTokenResponse, ExchangeCodeRequest>({
      query: body => ({ url: '/auth/platform/token', method: 'POST', body }),
    }),
    signInWithPlatform: build.mutation<Session, PlatformSignInRequest>({
      query: body => ({ url: '/auth/platform', method: 'POST', body }),
      transformErrorResponse: addUsernameFieldError,
      onQueryStarted: dispatchOnSuccess(signedIn),
    }),
    sendCode: build.mutation<CodeDelivery, SendCodeRequest>({
      query: body => ({ url: '/auth/code', method: 'POST', body }),
    }),
    confirmCode: build.mutation<CurrentUser, VerifyCodeRequest>({
      query: body => ({ url: '/auth/verify', method: 'POST', body }),
      invalidatesTags: user => (user ? ['Profile'] : []),
      onQueryStarted: dispatchOnSuccess(viewerUpdated),
    }),
    changeEmail: build.mutation<null, ChangeEmailRequest>({
      query: body => ({ url: '/auth/email', method: 'POST', body }),
    }),
    removeEmail: build.mutation<CurrentUser, void>({
      query: () => ({ url: '/auth/email', method: 'DELETE' }),
      onQueryStarted: dispatchOnSuccess(viewerUpdated),
    }),
    changePassword: build.mutation<null, ChangePasswordRequest>({
      query: body => ({ url: '/auth/password', method: 'POST', body }),
    }),
    sendResetCode: build.mutation<null, SendResetCodeRequest>({
      query: body => ({ url: '/auth/reset-code', method: 'POST', body }),
    }),
    resetPassword: build.mutation<Session, ResetPasswordRequest>({
      query: body => ({ url: '/auth/reset', method: 'POST', body }),
      onQueryStarted: dispatchOnSuccess(signedIn),
    }),
  }),
});

export const {
  useSignInMutation,
  useRegisterUserMutation,
  useGetPlatformAvailabilityQuery,
  useExchangeCodeMutation,
  useSignInWithPlatformMutation,
  useSendCodeMutation,
  useConfirmCodeMutation,
  useChangeEmailMutation,
  useRemoveEmailMutation,
  useChangePasswordMutation,
  useSendResetCodeMutation,
  useResetPasswordMutation,
} = authEndpoints;
