import {
  createAction,
  createSlice,
  isRejectedWithValue,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { CurrentUser, Session } from '@woolgather/domain/users/records';
import type { SendCodeRequest } from '@woolgather/domain/users/requests';
import { getErrorCode, type ApiFailure } from '../services/errors';
import { userBlocked } from './blockActions';

export interface SessionState {
  /** `null` in the guest's store. Never changes identity, since each account has its own store. */
  viewer: CurrentUser | null;
  /** False when the session was restored from storage. */
  isNewSignIn?: boolean;
  /** Whether the server has this device's push token, so that a code can be sent by push. */
  isPushRegistered?: boolean;
  /** The last verification code sent. Reopening Verify reuses it, since codes are rate limited. */
  sentCode?: { request: SendCodeRequest; expiresAtMs: number };
  /** Blocks made since launch. Offline copies are read again after each. */
  blockCount?: number;
  /** The refusal that ended the previous session. */
  revocation?: ApiFailure;
}

const initialState: SessionState = { viewer: null };

/** Replaces the store with the signed-in account's. */
export const signedIn = createAction<Session>('session/signedIn');

/** Replaces the store with the guest's. The account's local data stays for its next sign-in. */
export const signedOut = createAction('session/signedOut');

/** Signs out and erases the account's local data. */
export const accountDeleted = createAction('session/accountDeleted');

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    viewerUpdated(state, { payload }: PayloadAction<CurrentUser>) {
      // Assigning by field keeps the reference, and avoids a render, when nothing changed.
      if (state.viewer?.id === payload.id) {
        Object.assign(state.viewer, payload);
      }
    },
    sentCodeChanged(
      state,
      { payload }: PayloadAction<SessionState['sentCode']>,
    ) {
      state.sentCode = payload;
    },
    pushRegistered(state) {
      state.isPushRegistered = true;
    },
  },
  extraReducers: builder => {
    builder.addCase(userBlocked, state => {
      state.blockCount = (state.blockCount ?? 0) + 1;
    });
    // A refusal can be the first sign of a lapse.
    builder.addMatcher(isRejectedWithValue, (state, { payload }) => {
      if (state.viewer && getErrorCode(payload) === 'premium_required') {
        state.viewer.premium = false;
      }
    });
  },
});

export const { viewerUpdated, sentCodeChanged, pushRegistered } =
  sessionSlice.actions;

export function selectViewer(state: { session: SessionState }): CurrentUser {
  if (!state.session.viewer) {
    throw new Error('selectViewer was called on the guest’s store');
  }
  return state.session.viewer;
}
