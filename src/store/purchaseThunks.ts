import type { AppThunk } from './createAppStore';
import { approvalsEnded } from './billingSlice';
import { selectWrites } from './outbox/outboxSelectors';
import { queueWrite } from './outbox/outboxThunks';
import { selectViewer } from './sessionSlice';

/** Queues what was paid for and never finished, such as a purchase that the store approved later. */
export function queueUnfinishedPurchases(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device: { billing } }) => {
    const transactionIds = await billing
      ?.getUnfinished(selectViewer(getState()).id)
      .catch(error => console.warn('Billing.getUnfinished failed', error));
    for (const transactionId of transactionIds ?? []) {
      const isQueued = selectWrites(getState(), 'purchase').some(
        ({ payload }) => payload.transactionId === transactionId,
      );
      if (!isQueued) {
        dispatch(approvalsEnded());
        dispatch(queueWrite('purchase', { transactionId }));
      }
    }
  };
}
