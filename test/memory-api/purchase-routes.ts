import { randomUUID } from 'node:crypto';
import {
  isPlanId,
  PACK_TOKEN_COUNTS,
} from '@woolgather/domain/billing/products';
import { throwError } from './state.ts';

function creditPurchase({ user }, transactionId, productId) {
  user.premium ||= isPlanId(productId);
  return {
    id: randomUUID(),
    userId: user.id,
    productId,
    transactionId,
    kind: isPlanId(productId) ? 'subscription' : 'tokens',
    tokensGranted: PACK_TOKEN_COUNTS[productId] ?? 0,
    refunded: false,
    createdAt: new Date().toISOString(),
  };
}

export const purchaseRoutes = {
  'POST /purchases': ({ state, viewer, body: { transactionId } }) => {
    const productId =
      state.productIdsByTransaction.get(transactionId) ??
      throwError(
        409,
        'purchase_unknown',
        'The store has no record of this purchase',
      );
    if (!state.purchases.has(transactionId)) {
      state.purchases.set(
        transactionId,
        creditPurchase(viewer, transactionId, productId),
      );
    }
    return state.purchases.get(transactionId);
  },

  'GET /wallet': ({ state, viewer }) => ({
    balance: [...state.purchases.values()]
      .filter(purchase => purchase.userId === viewer.user.id)
      .reduce((sum, purchase) => sum + purchase.tokensGranted, 0),
  }),
};
