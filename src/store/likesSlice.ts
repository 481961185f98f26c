import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import { getTargetPath } from '../services/engagementEndpoints';
import { projectEndpoints } from '../services/projectEndpoints';
import { videoEndpoints } from '../services/videoEndpoints';
import type { AppThunk } from './createAppStore';

interface LikeOverride {
  liked: boolean;
  isSending: boolean;
  /** A request for the record that started after the change was stored, and so may hold another device's change. */
  laterRequestId?: string;
}

const { getProject } = projectEndpoints.endpoints;
const { getVideo } = videoEndpoints.endpoints;

/** The likes changed since launch, by target id. They override every cached copy of a record, so no cache is patched. */
export const likesSlice = createSlice({
  name: 'likes',
  initialState: {} as Record<string, LikeOverride | undefined>,
  reducers: {
    likeChanged(
      state,
      {
        payload: { id, ...override },
      }: PayloadAction<LikeOverride & { id: string }>,
    ) {
      state[id] = override;
    },
  },
  extraReducers: builder =>
    builder
      .addMatcher(
        isAnyOf(getProject.matchPending, getVideo.matchPending),
        (state, { meta }) => {
          const override = state[meta.arg.originalArgs];
          if (override && !override.isSending) {
            override.laterRequestId = meta.requestId;
          }
        },
      )
      .addMatcher(
        isAnyOf(getProject.matchFulfilled, getVideo.matchFulfilled),
        (state, { meta, payload }) => {
          const override = state[payload.id];
          if (override?.laterRequestId === meta.requestId) {
            override.liked = payload.liked;
          }
        },
      ),
});

const { likeChanged } = likesSlice.actions;

/** Shows the change at once and rolls it back on failure. Requests for one target go one at a time, so the last press wins. */
export function setLiked(
  target: EngagementTarget,
  liked: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const { id } = target;
    const wasSending = getState().likes[id]?.isSending;
    dispatch(likeChanged({ id, liked, isSending: true }));
    if (wasSending) {
      return;
    }

    let isLikedOnServer = !liked;
    try {
      while (getState().likes[id]?.liked !== isLikedOnServer) {
        await api.request({
          url: `${getTargetPath(target)}/like`,
          method: isLikedOnServer ? 'DELETE' : 'PUT',
        });
        isLikedOnServer = !isLikedOnServer;
      }
    } finally {
      dispatch(likeChanged({ id, liked: isLikedOnServer, isSending: false }));
    }
  };
}
