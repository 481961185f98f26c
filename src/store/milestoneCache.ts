import type {
  KalServerEvents,
  MilestoneKey,
} from '@woolgather/domain/kals/events';
import type { Milestone } from '@woolgather/domain/kals/records';
import type { Page } from '@woolgather/domain/pagination';
import { invalidateTags } from '../services/baseApi';
import { getMilestonesTag } from '../services/kalEndpoints';
import {
  milestoneEndpoints,
  type MilestoneListQuery,
} from '../services/milestoneEndpoints';
import type { AppThunk } from './createAppStore';
import { selectViewer } from './sessionSlice';

const { endpoints, util } = milestoneEndpoints;

function updateTimelines(
  kalId: string,
  update: (pages: Page<Milestone>[], query: MilestoneListQuery) => void,
): AppThunk<void> {
  return (dispatch, getState) => {
    const userId = selectViewer(getState()).id;
    for (const query of [{ kalId }, { kalId, userId }]) {
      dispatch(
        util.updateQueryData('listMilestones', query, ({ pages }) =>
          update(pages, query),
        ),
      );
      // A response that is under way may predate this change, and would overwrite it.
      if (dispatch(util.getRunningQueryThunk('listMilestones', query))) {
        dispatch(invalidateTags([getMilestonesTag(kalId)]));
      }
    }
  };
}

function updateMilestone(
  { kalId, milestoneId }: MilestoneKey,
  update: (milestone: Milestone) => void,
): AppThunk<void> {
  return updateTimelines(kalId, pages =>
    pages
      .flatMap(page => page.items)
      .filter(({ id }) => id === milestoneId)
      .forEach(update),
  );
}

export function receiveMilestone(milestone: Milestone): AppThunk<void> {
  return updateTimelines(milestone.kalId, (pages, { userId }) => {
    if (!userId || userId === milestone.userId) {
      pages[0].items.unshift(milestone);
    }
  });
}

/** The viewer's own cheer is applied once, although both the press and the server's event report it. */
export function receiveCheer({
  userId,
  cheered,
  ...key
}: KalServerEvents['milestone:cheer']): AppThunk<void> {
  return (dispatch, getState) => {
    const isOwnCheer = userId === selectViewer(getState()).id;
    dispatch(
      updateMilestone(key, milestone => {
        if (!isOwnCheer || milestone.cheered !== cheered) {
          milestone.cheerCount += cheered ? 1 : -1;
        }
        if (isOwnCheer) {
          milestone.cheered = cheered;
        }
      }),
    );
  };
}

/** Shows the change at once, and reverts it if the request fails. */
export function setCheered(
  key: MilestoneKey,
  cheered: boolean,
): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const userId = selectViewer(getState()).id;
    dispatch(receiveCheer({ ...key, userId, cheered }));
    try {
      await dispatch(
        endpoints.setCheered.initiate({ ...key, cheered }, { track: false }),
      ).unwrap();
    } catch (error) {
      dispatch(receiveCheer({ ...key, userId, cheered: !cheered }));
      throw error;
    }
  };
}

export function revealSpoiler(key: MilestoneKey): AppThunk<Promise<void>> {
  return async dispatch => {
    const revealed = await dispatch(
      endpoints.revealSpoiler.initiate(key, { track: false }),
    ).unwrap();
    dispatch(
      updateMilestone(key, milestone => Object.assign(milestone, revealed)),
    );
  };
}
