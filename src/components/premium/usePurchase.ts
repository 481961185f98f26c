import type { ProductId } from '@woolgather/domain/billing/products';
import { millisecondsInDay } from 'date-fns/constants';
import { HourglassIcon } from 'phosphor-react-native/src/icons/Hourglass';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useState, type ComponentProps } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import type { Billing } from '../../device/billing';
import { useViewer } from '../../hooks/useViewer';
import { useWrites } from '../../hooks/useWrites';
import { t } from '../../i18n';
import { getErrorMessage } from '../../services/errors';
import { approvalRequested } from '../../store/billingSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { sendWrite } from '../../store/outbox/outboxThunks';
import type { Banner } from '../ui';

type Notice = ComponentProps<typeof Banner>;

interface PurchaseFlow {
  /** Resolves to whether the product was paid for and credited. */
  buyProduct: (productId: ProductId) => Promise<boolean>;
  /** The product whose purchase is in progress. */
  activeProductId: ProductId | undefined;
  /** An earlier purchase is not settled yet, so buying again could charge twice. */
  isWaiting: boolean;
  /** Why the last purchase was not credited. */
  notice: Notice | undefined;
}

function createFailureNotice(title: string, message: string): Notice {
  return { icon: WarningCircleIcon, tone: 'danger', title, message };
}

function createWaitingNotice(title: string, message: string): Notice {
  return { icon: HourglassIcon, title, message };
}

/** Apple drops an unanswered request after a day, and neither store reports a refused one. */
const APPROVAL_LIFETIME_MS = millisecondsInDay;

/** Describes an earlier purchase of one of `productIds` that is not settled yet. */
function useWaitingNotice(
  productIds: readonly ProductId[],
): Notice | undefined {
  const isUncredited = useWrites('purchase').some(
    ({ payload: { productId } }) =>
      !productId || productIds.includes(productId),
  );
  const isUnapproved = useAppSelector(({ billing }) =>
    productIds.some(id => {
      const requestedAt = billing.approvalRequestTimes[id];
      return (
        requestedAt &&
        Date.now() - Date.parse(requestedAt) < APPROVAL_LIFETIME_MS
      );
    }),
  );
  if (isUncredited) {
    return createWaitingNotice(
      t('Your payment went through'),
      t(
        'We’ll add your purchase as soon as Woolgather can be reached. There’s no need to buy again.',
      ),
    );
  }
  return isUnapproved
    ? createWaitingNotice(
        t('Waiting for approval'),
        t(
          'Your purchase will arrive as soon as the store approves the payment.',
        ),
      )
    : undefined;
}

export function usePurchase(productIds: readonly ProductId[]): PurchaseFlow {
  const { billing, haptics } = useDevice();
  const viewerId = useViewer().id;
  const dispatch = useAppDispatch();
  const [activeProductId, setActiveProductId] = useState<ProductId>();
  const [notice, setNotice] = useState<Notice>();
  const waitingNotice = useWaitingNotice(productIds);

  async function payAndCredit(
    store: Billing,
    productId: ProductId,
  ): Promise<boolean> {
    const outcome = await store.purchase(productId, viewerId);
    if (outcome.status === 'pending') {
      dispatch(
        approvalRequested({ productId, requestedAt: new Date().toISOString() }),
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
    const { transactionId } = outcome;
    const { status, failure } = await dispatch(
      sendWrite('purchase', { transactionId, productId }),
    );
    if (status === 'refused') {
      setNotice(
        createFailureNotice(
          t('Couldn’t add this purchase'),
          getErrorMessage(failure),
        ),
      );
    } else if (status === 'confirmed') {
      haptics.trigger('success');
    }
    return status === 'confirmed';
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

  const isWaiting = !activeProductId && waitingNotice !== undefined;
  return {
    buyProduct,
    activeProductId,
    isWaiting,
    notice: isWaiting ? waitingNotice : notice,
  };
}
