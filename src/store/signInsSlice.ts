import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Session } from '@woolgather/domain/users/records';
import { v4 as createUuid } from 'uuid';
import { isSignInAction } from '../services/authEndpoints';

interface SignInsState {
  /** Sent with each write that spends a username, a code or a password, so that the server recognizes a repeat. */
  requestId: string;
  /** The accounts that have signed in on this phone. Only the guest's store holds them. */
  knownAccounts: { username: string; deviceToken: string }[];
}

function removeAccount(state: SignInsState, username: string): void {
  state.knownAccounts = state.knownAccounts.filter(
    account => account.username !== username,
  );
}

function saveAccount(
  state: SignInsState,
  { user: { username }, deviceToken }: Session,
): void {
  removeAccount(state, username);
  state.knownAccounts.push({ username, deviceToken });
}

export const signInsSlice = createSlice({
  name: 'signIns',
  initialState: (): SignInsState => ({
    requestId: createUuid(),
    knownAccounts: [],
  }),
  reducers: {
    sessionRefreshed(state, { payload }: PayloadAction<Session>) {
      saveAccount(state, payload);
    },
    accountDeleted(state, { payload: username }: PayloadAction<string>) {
      removeAccount(state, username);
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isSignInAction, (state, { payload }) => {
      state.requestId = createUuid();
      saveAccount(state, payload);
    }),
  selectors: {
    selectRequestId: state => state.requestId,
    selectDeviceToken: (state, username: string) =>
      state.knownAccounts.find(
        account => account.username.toLowerCase() === username.toLowerCase(),
      )?.deviceToken,
  },
});

export const { sessionRefreshed, accountDeleted } = signInsSlice.actions;
export const { selectRequestId, selectDeviceToken } = signInsSlice.selectors;
