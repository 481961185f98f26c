import type { Billing } from '../device/billing';
import { billingEndpoints } from '../services/billingEndpoints';
import { getErrorCode } from '../services/errors';
import type { AppThunk } from './createAppStore';

/** The store delivers the transaction again after a failure, and the server does not credit it twice. */
async function finishTransaction(
  billing: Billing,
  transactionId: string,
): Promise<void> {
  await billing
    .finish(transactionId)
    .catch(error => console.warn('Billing.finish failed', error));
}

/** Has the server credit a paid transaction, and only then finishes it. Rejects with the server's refusal. */
export function creditTransaction(
  billing: Billing,
  transactionId: string,
): AppThunk<Promise<void>> {
  return async dispatch => {
    const { error } = await dispatch(
      billingEndpoints.endpoints.submitPurchase.initiate({ transactionId }),
    );
    // Any other refused transaction stays unfinished, for a later attempt or for the account that owns it.
    if (!error || getErrorCode(error) === 'purchase_refunded') {
      await finishTransaction(billing, transactionId);
    }
    if (error) {
      throw error;
    }
    // Callers then show the new balance and membership together with their confirmation.
    await Promise.all(dispatch(billingEndpoints.util.getRunningQueriesThunk()));
  };
}

interface CreditSummary {
  creditedCount: number;
  lastError?: unknown;
}

/** A refused transaction does not stop the others. */
export function creditTransactions(
  billing: Billing,
  transactionIds: string[],
): AppThunk<Promise<CreditSummary>> {
  return async dispatch => {
    const summary: CreditSummary = { creditedCount: 0 };
    for (const transactionId of transactionIds) {
      try {
        await dispatch(creditTransaction(billing, transactionId));
        summary.creditedCount++;
      } catch (error) {
        summary.lastError = error;
      }
    }
    return summary;
  };
}
