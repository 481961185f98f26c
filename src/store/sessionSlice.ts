import {
  createAction,
  createSlice,
  isRejectedWithValue,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import type { CurrentUser } from '@woolgather/domain/users/records';
import type { SendCodeRequest } from '@woolgather/domain/users/requests';
import { cacheChanged } from '../services/cache/changes';
import { applyChanges, createEntry } from '../services/cache/query';
import { getErrorCode, type ApiFailure } from '../services/errors';

export interface SessionState {
  /** `null` in the guest's store. Never changes identity, since each account has its own store. */
  viewer: CurrentUser | null;
  /** False when the session was restored from storage. */
  isNewSignIn?: boolean;
  /** Whether the server has this device's push token, so that a code can be sent by push. */
  isPushRegistered?: boolean;
  /** The last verification code sent. Reopening Verify reuses it, since codes are rate limited. */
  sentCode?: { request: SendCodeRequest; expiresAtMs: number };
  /** The refusal that ended the previous session. */
  revocation?: ApiFailure;
}

const initialState: SessionState = { viewer: null };

/** Replaces the store with the guest's. The account's local data stays for its next sign-in. */
export const signedOut = createAction('session/signedOut');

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
    // The viewer is one more copy of a user record.
    builder.addCase(cacheChanged, (state, { payload: changes }) => {
      const entry = createEntry({ kind: 'user' }, original(state)?.viewer);
      const viewer = applyChanges(entry, changes).result as CurrentUser | null;
      if (viewer && viewer !== entry.result) {
        state.viewer = viewer;
      }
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
