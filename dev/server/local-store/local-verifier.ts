import type {
  PurchaseVerifier,
  StoreNotification,
} from '../../../server/src/billing/purchase-verifier.ts';
import type { LocalStore } from './local-store.ts';

const AUTHORIZATION = 'Bearer local-store';

export function createNotification(transactionId: string): StoreNotification {
  return { headers: { authorization: AUTHORIZATION }, body: { transactionId } };
}

export function createLocalVerifier(store: LocalStore): PurchaseVerifier {
  return {
    verifyTransaction: transactionId => store.findTransaction(transactionId),
    // Like Apple's, the local store needs only the app's call to finish.
    acknowledgeTransaction: async () => {},
    decodeNotification: async ({ headers, body }) =>
      headers.authorization === AUTHORIZATION
        ? (body as { transactionId: string }).transactionId
        : null,
  };
}
