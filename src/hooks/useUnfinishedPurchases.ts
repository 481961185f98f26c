import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDevice } from '../contexts/DeviceContext';
import { useRealtime } from '../contexts/RealtimeContext';
import { useAppDispatch } from '../store/hooks';
import { creditTransactions } from '../store/purchaseThunks';
import { useViewer } from './useViewer';

/** Credits what was paid for and never finished: at launch, on reconnecting, in the foreground and when the store says so. */
export function useUnfinishedPurchases(): void {
  const { billing } = useDevice();
  const viewerId = useViewer().id;
  const realtime = useRealtime();
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!billing) {
      return;
    }
    const creditUnfinished = () =>
      billing.getUnfinished(viewerId).then(
        transactionIds => dispatch(creditTransactions(billing, transactionIds)),
        error => console.warn('Billing.getUnfinished failed', error),
      );
    const unsubscribeFromBilling = billing.subscribe(creditUnfinished);
    const unsubscribeFromSocket = realtime.subscribe(
      'connect',
      creditUnfinished,
    );
    const appStateSubscription = AppState.addEventListener(
      'change',
      status => status === 'active' && creditUnfinished(),
    );
    creditUnfinished();
    return () => {
      unsubscribeFromBilling();
      unsubscribeFromSocket();
      appStateSubscription.remove();
    };
  }, [billing, viewerId, realtime, dispatch]);
}
