import {
  PRODUCT_IDS,
  type ProductId,
} from '@woolgather/domain/billing/products';
import type {
  LedgerEntry,
  Membership,
  Purchase,
  Wallet,
} from '@woolgather/domain/billing/records';
import type { Page } from '@woolgather/domain/pagination';
import type { CurrentUser } from '@woolgather/domain/users/records';
import type { StoreProduct } from '../device/billing';
import { baseApi } from './baseApi';
import { expireQueries, mergeRecords } from './cache/changes';
import type { Query } from './cache/query';
import type { AppDependencies } from './dependencies';
import { convertToFailure, getErrorCode } from './errors';
import { queryViewer } from './userEndpoints';
import type { WriteDefinition } from './writeDefinition';

/** Expires everything that a purchase, a renewal or a refund can change. */
export const BILLING_CHANGES = [
  expireQueries('user'),
  expireQueries('membership'),
  expireQueries('purchase'),
  expireQueries('wallet'),
  expireQueries('ledgerEntry'),
];

export function queryMembership(): Query<Membership> {
  return { url: '/membership', kind: 'membership', maxAgeMs: 0 };
}

export function queryWallet(): Query<Wallet> {
  return { url: '/wallet', kind: 'wallet', isSaved: true };
}

export function queryLedger(): Query<Page<LedgerEntry>> {
  return { url: '/wallet/ledger', kind: 'ledgerEntry', maxAgeMs: 0 };
}

export function queryPurchases(): Query<Page<Purchase>> {
  return { url: '/purchases', kind: 'purchase' };
}

export interface PaidTransaction {
  transactionId: string;
  /** Absent when the store delivered the transaction by itself. */
  productId?: ProductId;
}

/** Has the server credit a paid transaction, and only then finishes it in the store. */
export const purchaseWrite: WriteDefinition<
  PaidTransaction,
  [CurrentUser, Wallet]
> = {
  getQueueId: ({ transactionId }) => `purchase:${transactionId}`,
  async send({ payload: { transactionId } }, { api, device }) {
    // After a failure the store delivers the transaction again, and the server does not credit it twice.
    const finishTransaction = () =>
      device.billing
        ?.finish(transactionId)
        .catch(error => console.warn('Billing.finish failed', error));
    try {
      await api.request({
        url: '/purchases',
        method: 'POST',
        body: { transactionId },
      });
      await finishTransaction();
      // The purchase is then confirmed together with what it bought.
      return await Promise.all([
        api.request<CurrentUser>(queryViewer()),
        api.request<Wallet>(queryWallet()),
      ]);
    } catch (error) {
      // Any other refused transaction stays unfinished, for the account that owns it.
      if (getErrorCode(error) === 'purchase_refunded') {
        await finishTransaction();
      }
      throw error;
    }
  },
  listChanges: ([viewer, wallet]) => [
    mergeRecords('user', viewer),
    mergeRecords('wallet', wallet),
    expireQueries('membership'),
    expireQueries('purchase'),
    expireQueries('ledgerEntry'),
  ],
  isSilent: true,
};

export const { useListStoreProductsQuery } = baseApi.injectEndpoints({
  endpoints: build => ({
    /** Empty in a build without a store. */
    listStoreProducts: build.query<StoreProduct[], void>({
      async queryFn(_argument, { extra }) {
        const { billing } = (extra as AppDependencies).device;
        try {
          return { data: (await billing?.getProducts(PRODUCT_IDS)) ?? [] };
        } catch (error) {
          return { error: convertToFailure(error) };
        }
      },
    }),
  }),
});
