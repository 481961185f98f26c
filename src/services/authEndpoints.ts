import { isAnyOf } from '@reduxjs/toolkit';
import type {
  ExchangeCodeRequest,
  IdentityTokenResponse,
  PlatformAvailability,
  PlatformSignInRequest,
} from '@woolgather/domain/users/platform-sign-in';
import type {
  CodeDelivery,
  CurrentUser,
  PendingCode,
  Session,
} from '@woolgather/domain/users/records';
import type {
  ChangeEmailRequest,
  ChangePasswordRequest,
  FirstEmailRequest,
  LoginRequest,
  RefreshTokenRequest,
  RegisterRequest,
  ResetPasswordRequest,
  SendCodeRequest,
  SendResetCodeRequest,
  VerifyCodeRequest,
} from '@woolgather/domain/users/requests';
import { baseApi } from './baseApi';
import type { Query } from './cache/query';
import type { ApiFailure } from './errors';
import { listViewerChanges } from './userEndpoints';
import type { WriteDefinition } from './writeDefinition';

function addUsernameFieldError(failure: ApiFailure): ApiFailure {
  return failure.code === 'username_taken'
    ? { ...failure, fields: { username: failure.message } }
    : failure;
}

const authEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    signIn: build.mutation<Session, LoginRequest>({
      query: body => ({ url: '/auth/login', method: 'POST', body }),
    }),
    registerUser: build.mutation<Session, RegisterRequest>({
      query: body => ({
        url: '/auth/register',
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      transformErrorResponse: addUsernameFieldError,
    }),
    exchangeCode: build.mutation<IdentityTokenResponse, ExchangeCodeRequest>({
      query: body => ({ url: '/auth/platform/token', method: 'POST', body }),
    }),
    signInWithPlatform: build.mutation<Session, PlatformSignInRequest>({
      query: body => ({
        url: '/auth/platform',
        method: 'POST',
        body,
        isIdempotent: true,
      }),
      transformErrorResponse: addUsernameFieldError,
    }),
    sendCode: build.mutation<CodeDelivery, SendCodeRequest>({
      query: body => ({ url: '/auth/code', method: 'POST', body }),
    }),
    confirmCode: build.mutation<CurrentUser, VerifyCodeRequest>({
      query: body => ({
        url: '/auth/verify',
        method: 'POST',
        body,
        isIdempotent: true,
        listChanges: listViewerChanges,
      }),
    }),
    addFirstEmail: build.mutation<null, FirstEmailRequest>({
      query: body => ({ url: '/auth/first-email', method: 'POST', body }),
    }),
    changeEmail: build.mutation<null, ChangeEmailRequest>({
      query: body => ({ url: '/auth/email', method: 'POST', body }),
    }),
    removeEmail: build.mutation<CurrentUser, void>({
      query: () => ({
        url: '/auth/email',
        method: 'DELETE',
        listChanges: listViewerChanges,
      }),
    }),
    changePassword: build.mutation<null, ChangePasswordRequest>({
      query: body => ({
        url: '/auth/password',
        method: 'POST',
        body,
        isIdempotent: true,
      }),
    }),
    sendResetCode: build.mutation<null, SendResetCodeRequest>({
      query: body => ({ url: '/auth/reset-code', method: 'POST', body }),
    }),
    resetPassword: build.mutation<Session, ResetPasswordRequest>({
      query: body => ({
        url: '/auth/reset',
        method: 'POST',
        body,
        isIdempotent: true,
      }),
    }),
  }),
});

export const {
  useSignInMutation,
  useRegisterUserMutation,
  useExchangeCodeMutation,
  useSignInWithPlatformMutation,
  useSendCodeMutation,
  useConfirmCodeMutation,
  useAddFirstEmailMutation,
  useChangeEmailMutation,
  useRemoveEmailMutation,
  useChangePasswordMutation,
  useSendResetCodeMutation,
  useResetPasswordMutation,
} = authEndpoints;

/** Matches the action of each mutation that starts a session. */
export const isSignInAction = isAnyOf(
  authEndpoints.endpoints.signIn.matchFulfilled,
  authEndpoints.endpoints.registerUser.matchFulfilled,
  authEndpoints.endpoints.signInWithPlatform.matchFulfilled,
  authEndpoints.endpoints.resetPassword.matchFulfilled,
);

export function queryPendingCode(): Query<PendingCode> {
  return { url: '/auth/code', maxAgeMs: 0 };
}

export function queryPlatformAvailability(): Query<PlatformAvailability> {
  return { url: '/auth/platform' };
}

/** Ends the session on the server, which also forgets its push token. */
export const signOutWrite: WriteDefinition<RefreshTokenRequest> = {
  getQueueId: () => 'signOuts',
  send: ({ payload }, { api }) =>
    api.request({ url: '/auth/logout', method: 'POST', body: payload }),
  isSilent: true,
};
