import type { ProductId } from '@woolgather/domain/billing/products';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState, type ComponentProps } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import type { Billing } from '../../device/billing';
import { useRealtimeEvent } from '../../hooks/useRealtimeEvent';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { getErrorMessage, getErrorStatus } from '../../services/errors';
import { useAppDispatch } from '../../store/hooks';
import { creditTransaction } from '../../store/purchaseThunks';
import type { Banner } from '../ui';

type Notice = ComponentProps<typeof Banner>;

interface PurchaseFlow {
  /** Resolves to whether the product was paid for and credited. */
  buyProduct: (productId: ProductId) => Promise<boolean>;
  /** The product whose purchase is in progress. */
  activeProductId: ProductId | undefined;
  /** Why the last purchase was not credited. */
  notice: Notice | undefined;
}

function createFailureNotice(title: string, message: string): Notice {
  return { icon: WarningCircleIcon, tone: 'danger', title, message };
}

function createWaitingNotice(title: string, message: string): Notice {
  return { icon: HourglassIcon, title, message };
}

function describeCreditFailure(error: unknown): Notice {
  return getErrorStatus(error) === 409
    ? createFailureNotice(
        t('Couldn’t add this purchase'),
        getErrorMessage(error),
      )
    : createWaitingNotice(
        t('Your payment went through'),
        t(
          'We’ll add your purchase as soon as Woolgather can be reached. There’s no need to buy again.',
        ),
      );
}

export function usePurchase(): PurchaseFlow {
  const { billing, haptics } = useDevice();
  const viewerId = useViewer().id;
  const dispatch = useAppDispatch();
  const [activeProductId, setActiveProductId] = useState<ProductId>();
  const [notice, setNotice] = useState<Notice>();
  // A pending or interrupted purchase has been credited.
  useRealtimeEvent('billing:changed', () => setNotice(undefined));

  async function payAndCredit(
    store: Billing,
    productId: ProductId,
  ): Promise<boolean> {
    const outcome = await store.purchase(productId, viewerId);
    if (outcome.status === 'pending') {
      setNotice(
        createWaitingNotice(
          t('Waiting for approval'),
          t(
            'Your purchase will arrive as soon as the store approves the payment.',
          ),
        ),
      );
    }
    if (outcome.status === 'declined') {
      setNotice(
        createFailureNotice(
          t('Payment declined'),
          t(
            'You weren’t charged. Check the payment method in your store account.',
          ),
        ),
      );
    }
    if (outcome.status !== 'purchased') {
      return false;
    }
    try {
      await dispatch(creditTransaction(store, outcome.transactionId));
    } catch (error) {
      setNotice(describeCreditFailure(error));
      return false;
    }
    haptics.trigger('success');
    return true;
  }

  async function buyProduct(productId: ProductId): Promise<boolean> {
    setNotice(undefined);
    setActiveProductId(productId);
    try {
      return billing !== null && (await payAndCredit(billing, productId));
    } catch (error) {
      setNotice(
        createFailureNotice(
          t('Couldn’t reach the store'),
          getErrorMessage(error),
        ),
      );
      return false;
    } finally {
      setActiveProductId(undefined);
    }
  }

  return { buyProduct, activeProductId, notice };
}
