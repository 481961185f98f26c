import { useState } from 'react';
import { showErrorToast, showToast } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import type { Billing } from '../../device/billing';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { BILLING_CHANGES } from '../../services/billingEndpoints';
import { cacheChanged } from '../../services/cache/changes';
import { useAppDispatch } from '../../store/hooks';
import { sendWrite } from '../../store/outbox/outboxThunks';

interface StoreAccountActions {
  restorePurchases: () => void;
  manageSubscription: () => void;
  isBusy: boolean;
}

export function useStoreAccount(): StoreAccountActions {
  const { billing } = useDevice();
  const viewerId = useViewer().id;
  const dispatch = useAppDispatch();
  const [isBusy, setIsBusy] = useState(false);

  async function restorePurchases(store: Billing): Promise<void> {
    const transactionIds = new Set([
      ...(await store.restore(viewerId)),
      ...(await store.getUnfinished(viewerId)),
    ]);
    const outcomes = await Promise.all(
      [...transactionIds].map(transactionId =>
        dispatch(sendWrite('purchase', { transactionId })),
      ),
    );
    const refusal = outcomes.find(({ status }) => status === 'refused');
    if (refusal) {
      showErrorToast(refusal.failure);
    } else if (outcomes.some(({ status }) => status === 'waiting')) {
      showToast(
        t('We’ll restore your purchases as soon as Woolgather can be reached'),
      );
    } else if (outcomes.length > 0) {
      showToast(t('Purchases restored'), { tone: 'success' });
    } else {
      showToast(t('This store account has nothing to restore'));
    }
  }

  async function manageSubscription(store: Billing): Promise<void> {
    await store.openSubscriptionSettings(viewerId);
    dispatch(cacheChanged(BILLING_CHANGES));
  }

  async function runWithStore(
    action: (store: Billing) => Promise<void>,
  ): Promise<void> {
    if (!billing) {
      showToast(t('This version of Woolgather isn’t connected to a store'));
      return;
    }
    setIsBusy(true);
    await action(billing).catch(showErrorToast);
    setIsBusy(false);
  }

  return {
    restorePurchases: () => runWithStore(restorePurchases),
    manageSubscription: () => runWithStore(manageSubscription),
    isBusy,
  };
}
