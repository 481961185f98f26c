import type { Page } from '@woolgather/domain/pagination';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import type { UserSummary } from '@woolgather/domain/users/records';
import { baseApi } from '../services/baseApi';
import { safetyEndpoints } from '../services/safetyEndpoints';
import { userBlocked } from './blockActions';
import type { AppThunk } from './createAppStore';
import { removeCopiesWithUser } from './offlineCopies';
import { selectViewer } from './sessionSlice';
import { reportStorageFailure } from './storageFailure';

/** The fields by which the items of paged lists name the user they come from. */
interface UserReferences {
  ownerId?: string;
  authorId?: string;
  senderId?: string;
  hostId?: string | null;
  user?: UserSummary;
  peer?: UserSummary;
  actor?: UserSummary | null;
  project?: ProjectSummary | null;
}

function getSourceUserId(item: UserReferences): string | undefined {
  return (
    item.ownerId ??
    item.authorId ??
    item.senderId ??
    item.hostId ??
    (item.user ?? item.peer ?? item.actor)?.id ??
    item.project?.ownerId
  );
}

/** A block also refetches these lists, but a slow or failed refetch would leave the user on screen. */
function removeUserFromLists(userId: string): AppThunk {
  function removeItems(data: { pages?: Page<UserReferences>[] }): void {
    for (const page of data.pages ?? []) {
      page.items = page.items.filter(item => getSourceUserId(item) !== userId);
    }
  }

  return (dispatch, getState) => {
    const { selectInvalidatedBy, updateQueryData } = baseApi.util;
    for (const { endpointName, originalArgs } of selectInvalidatedBy(
      getState(),
      ['MemberContent'],
    )) {
      // The type of `baseApi` lacks the injected endpoints.
      dispatch(
        updateQueryData(
          endpointName as never,
          originalArgs as never,
          removeItems,
        ),
      );
    }
  };
}

/** Stores the block, then clears that user from the screens and from the offline copies. */
export function blockUser(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(
      safetyEndpoints.endpoints.blockUser.initiate(userId, { track: false }),
    ).unwrap();
    await removeCopiesWithUser(selectViewer(getState()).id, userId).catch(
      reportStorageFailure,
    );
    dispatch(removeUserFromLists(userId));
    dispatch(userBlocked({ userId }));
  };
}
