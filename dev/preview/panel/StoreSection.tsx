import { useEffect, useState, type ReactElement } from 'react';
import { getStoreProductName } from '../../../src/components/premium/productNames';
import { formatLongDate } from '../../../src/i18n/dates';
import type {
  ListedTransaction,
  StoreEvent,
  TransactionList,
} from '../../local-store-contract';
import { panelApi } from './panelApi';

const REFRESH_INTERVAL_MS = 1500;

const EVENT_LABELS: Record<StoreEvent, string> = {
  approve: 'Approve',
  renew: 'Renew',
  cancel: 'Cancel',
  resume: 'Resume',
  grace: 'Enter grace',
  expire: 'Expire',
  refund: 'Refund',
};

function describeState({ state, subscription }: ListedTransaction): string {
  if (!subscription) {
    return state;
  }
  const renewal = subscription.renewalPlanId ? 'renews' : 'no renewal';
  return `${subscription.state} · until ${formatLongDate(subscription.expiresAt)} · ${renewal}`;
}

export function StoreSection(): ReactElement {
  const [list, setList] = useState<TransactionList>();

  function refreshList(): void {
    panelApi
      .request<TransactionList>({ url: '/dev/store/transactions' })
      .then(setList, () => setList(undefined));
  }

  async function sendEvent(
    transactionId: string,
    event: StoreEvent,
  ): Promise<void> {
    await panelApi.request({
      url: '/dev/store/events',
      method: 'POST',
      body: { transactionId, event },
    });
    refreshList();
  }

  useEffect(() => {
    const timer = setInterval(refreshList, REFRESH_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <section aria-label="Local store">
      <h2>Local store</h2>
      {list?.items.length === 0 && <p>Purchases are listed here.</p>}
      <ul className="inbox">
        {list?.items.map(transaction => (
          <li key={transaction.id}>
            <div>
              <strong>
                {list.usernames[transaction.accountId] ?? 'Deleted account'}:{' '}
                {getStoreProductName(transaction.productId)}
              </strong>
              <p>{describeState(transaction)}</p>
              <div className="controls">
                {transaction.events.map(event => (
                  <button
                    key={event}
                    onClick={() => sendEvent(transaction.id, event)}
                  >
                    {EVENT_LABELS[event]}
                  </button>
                ))}
              </div>
            </div>
          </li>
        ))}
      </ul>
    </section>
  );
}
