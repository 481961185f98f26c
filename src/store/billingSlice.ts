import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ProductId } from '@woolgather/domain/billing/products';
import type { Membership } from '@woolgather/domain/billing/records';
import { baseApi } from '../services/baseApi';

interface BillingState {
  /** As last received. Unlike a saved query it never expires, since it decides whether Premium lasts offline. */
  membership: Membership | null;
  /** When each purchase that awaits the store's approval was made. */
  approvalRequestTimes: Partial<Record<ProductId, string>>;
}

const initialState: BillingState = {
  membership: null,
  approvalRequestTimes: {},
};

export const billingSlice = createSlice({
  name: 'billing',
  initialState,
  reducers: {
    approvalRequested(
      state,
      { payload }: PayloadAction<{ productId: ProductId; requestedAt: string }>,
    ) {
      state.approvalRequestTimes[payload.productId] = payload.requestedAt;
    },
    /** The store delivered a transaction by itself, and does not say which request it answers. */
    approvalsEnded(state) {
      state.approvalRequestTimes = {};
    },
  },
  extraReducers: builder =>
    builder.addMatcher(
      baseApi.endpoints.fetchEntry.matchFulfilled,
      (state, { payload: { kind, result } }) => {
        if (kind === 'membership' && result) {
          state.membership = result as Membership;
        }
      },
    ),
});

export const { approvalRequested, approvalsEnded } = billingSlice.actions;
