import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../contexts/DeviceContext';
import { useAppDispatch } from '../store/hooks';
import { creditTransactions } from '../store/purchaseThunks';
import { useIsOnline } from './useIsOnline';
import { useViewer } from './useViewer';

/** Credits what was paid for and never finished: at launch, on reconnecting, in the foreground and when the store says so. */
export function useUnfinishedPurchases(): void {
  const { billing } = useDevice();
  const viewerId = useViewer().id;
  const isOnline = useIsOnline();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!billing || !isOnline) {
      return;
    }
    const creditUnfinished = () =>
      billing.getUnfinished(viewerId).then(
        transactionIds => dispatch(creditTransactions(billing, transactionIds)),
        error => console.warn('Billing.getUnfinished failed', error),
      );
    const unsubscribeFromBilling = billing.subscribe(creditUnfinished);
    const appStateSubscription = AppState.addEventListener(
      'change',
      status => status === 'active' && creditUnfinished(),
    );
    creditUnfinished();
    return () => {
      unsubscribeFromBilling();
      appStateSubscription.remove();
    };
  }, [billing, viewerId, isOnline, dispatch]);
}
