import { safetyEndpoints } from '../services/safetyEndpoints';
import { userBlocked } from './blockActions';
import type { AppThunk } from './createAppStore';
import { removeCopiesWithUser } from './offlineCopies';
import { selectViewer } from './sessionSlice';
import { reportStorageFailure } from './storageFailure';

/** Stores the block, then clears that user from the data kept on the device. */
export function blockUser(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    await dispatch(
      safetyEndpoints.endpoints.blockUser.initiate(userId, { track: false }),
    ).unwrap();
    await removeCopiesWithUser(selectViewer(getState()).id, userId).catch(
      reportStorageFailure,
    );
    dispatch(userBlocked({ userId }));
  };
}
