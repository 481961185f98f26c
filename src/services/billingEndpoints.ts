import { PRODUCT_IDS } from '@woolgather/domain/billing/products';
import type {
  Membership,
  Purchase,
  Wallet,
} from '@woolgather/domain/billing/records';
import type { SubmitPurchaseRequest } from '@woolgather/domain/billing/requests';
import type { Page } from '@woolgather/domain/pagination';
import type { StoreProduct } from '../device/billing';
import type { AppDependencies } from '../store/dependencies';
import { baseApi } from './baseApi';
import type { CacheTag } from './cacheTags';
import { convertToFailure } from './errors';
import { createPagedQuery, type Cursor } from './pagination';

/** Everything that a purchase, a renewal or a refund can change. */
export const BILLING_TAGS: CacheTag[] = ['Viewer', 'Membership', 'Wallet'];

export const billingEndpoints = baseApi.injectEndpoints({
  endpoints: build => ({
    getMembership: build.query<Membership, void>({
      query: () => ({ url: '/membership' }),
      providesTags: ['Membership'],
    }),
    getWallet: build.query<Wallet, void>({
      query: () => ({ url: '/wallet' }),
      providesTags: ['Wallet'],
    }),
    listPurchases: build.infiniteQuery<Page<Purchase>, void, Cursor>({
      ...createPagedQuery<void>(() => ({ url: '/purchases' })),
      providesTags: ['Membership'],
    }),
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
    submitPurchase: build.mutation<Purchase, SubmitPurchaseRequest>({
      query: body => ({ url: '/purchases', method: 'POST', body }),
      invalidatesTags: purchase => (purchase ? BILLING_TAGS : []),
    }),
  }),
});

export const {
  useGetMembershipQuery,
  useGetWalletQuery,
  useListPurchasesInfiniteQuery,
  useListStoreProductsQuery,
} = billingEndpoints;
