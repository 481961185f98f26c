import { isPremium } from '@woolgather/domain/billing/premium';
import { queryMembership } from '../services/billingEndpoints';
import { queryViewer } from '../services/userEndpoints';
import { loadQuery } from './cache/queryThunks';
import type { AppThunk } from './createAppStore';
import { selectViewer, viewerUpdated } from './sessionSlice';

/** Brings `viewer.premium`, which every screen reads, up to date: from the server, or else by the phone's clock. */
export function refreshPremium(): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    const [viewerOutcome] = await Promise.allSettled([
      dispatch(loadQuery(queryViewer())),
      dispatch(loadQuery(queryMembership())),
    ]);
    if (viewerOutcome.status === 'rejected') {
      const viewer = selectViewer(getState());
      const subscription = getState().billing.membership?.subscription ?? null;
      const premium = isPremium({ ...viewer, subscription }, new Date());
      dispatch(viewerUpdated({ ...viewer, premium }));
    }
  };
}
