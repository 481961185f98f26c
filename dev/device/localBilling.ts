import type { ProductId } from '@woolgather/domain/billing/products';
import { getStoreProductName } from '../../src/components/premium/productNames';
import type {
  Billing,
  PurchaseOutcome,
  StoreProduct,
} from '../../src/device/billing';
import { createAxiosApi } from '../../src/services/axiosApi';
import type {
  ListedTransaction,
  StoreEvent,
  TransactionList,
} from '../local-store-contract';

const PENDING_POLL_INTERVAL_MS = 2000;

const PRICES_IN_CENTS: Record<ProductId, number> = {
  premium_monthly: 499,
  premium_yearly: 3999,
  tokens_50: 99,
  tokens_200: 299,
  tokens_600: 799,
};

// Android shows the first three choices only. Dismissing the sheet cancels too.
const PURCHASE_CHOICES: Record<string, PurchaseOutcome['status']> = {
  Approve: 'purchased',
  'Leave pending': 'pending',
  Decline: 'declined',
  Cancel: 'cancelled',
};

const SETTINGS_CHOICES: Record<string, StoreEvent> = {
  'Update payment method': 'renew',
  'Cancel subscription': 'cancel',
  Resubscribe: 'resume',
};

/** Shows a sheet outside the app's own views. Resolves to the choice, or `undefined` if it is dismissed. */
export type ShowStoreSheet = (sheet: {
  title: string;
  message: string;
  choices: string[];
}) => Promise<string | undefined>;

function getProduct(id: ProductId): StoreProduct {
  const cents = PRICES_IN_CENTS[id];
  return {
    id,
    displayPrice: `$${(cents / 100).toFixed(2)}`,
    priceMicros: cents * 10_000,
    currency: 'USD',
  };
}

function isCurrentSubscription({ subscription }: ListedTransaction): boolean {
  return subscription?.state === 'active' || subscription?.state === 'grace';
}

function listSettingsChoices({
  subscription,
  events,
}: ListedTransaction): string[] {
  return Object.entries(SETTINGS_CHOICES)
    .filter(([, event]) =>
      event === 'renew'
        ? subscription?.state === 'grace'
        : events.includes(event),
    )
    .map(([choice]) => choice);
}

/** The phone's side of the local store that the development server hosts. Without `storeAccountId`, each user pays from their own. */
export function createLocalBilling(
  apiUrl: string,
  showSheet: ShowStoreSheet,
  storeAccountId?: string,
): Billing {
  const api = createAxiosApi({ baseUrl: `${apiUrl}/dev/store` });
  const listeners = new Set<() => void>();
  let pollTimer: ReturnType<typeof setTimeout> | undefined;

  function postToStore(
    url: string,
    body: object,
  ): Promise<{ transactionId: string }> {
    return api.request({ url, method: 'POST', body });
  }

  /** Listeners answer by listing transactions, which schedules the next poll while one is pending. */
  function schedulePoll(): void {
    clearTimeout(pollTimer);
    pollTimer = setTimeout(
      () => listeners.forEach(listener => listener()),
      PENDING_POLL_INTERVAL_MS,
    );
  }

  async function listTransactions(
    userId: string,
  ): Promise<ListedTransaction[]> {
    const { items } = await api.request<TransactionList>({
      url: '/transactions',
      params: { userId: storeAccountId ?? userId },
    });
    if (items.some(({ state }) => state === 'pending')) {
      schedulePoll();
    }
    return items;
  }

  return {
    getProducts: async productIds => productIds.map(getProduct),

    async purchase(productId, userId) {
      const choice = await showSheet({
        title: 'Local store',
        message: `${getStoreProductName(productId)} for ${getProduct(productId).displayPrice}. No money is charged.`,
        choices: Object.keys(PURCHASE_CHOICES),
      });
      const status = PURCHASE_CHOICES[choice ?? 'Cancel'];
      if (status === 'cancelled' || status === 'declined') {
        return { status };
      }
      const { transactionId } = await postToStore('/purchases', {
        userId,
        storeAccountId,
        productId,
        state: status,
      });
      if (status === 'pending') {
        schedulePoll();
        return { status };
      }
      return { status, transactionId };
    },

    async restore(userId) {
      const transactions = await listTransactions(userId);
      return transactions.filter(isCurrentSubscription).map(({ id }) => id);
    },

    async getUnfinished(userId) {
      const transactions = await listTransactions(userId);
      return transactions
        .filter(({ state, isFinished }) => state === 'purchased' && !isFinished)
        .map(({ id }) => id);
    },

    async finish(transactionId) {
      await postToStore('/finish', { transactionId });
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    async openSubscriptionSettings(userId) {
      const current = (await listTransactions(userId)).find(
        isCurrentSubscription,
      );
      const choice = await showSheet({
        title: 'Local store',
        message: current
          ? getStoreProductName(current.productId)
          : 'You have no subscription.',
        choices: [...(current ? listSettingsChoices(current) : []), 'Done'],
      });
      const event = choice && SETTINGS_CHOICES[choice];
      if (current && event) {
        await postToStore('/events', { transactionId: current.id, event });
      }
    },
  };
}
