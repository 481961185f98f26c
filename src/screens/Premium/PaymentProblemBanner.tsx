import type { Subscription } from '@woolgather/domain/billing/records';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { Banner } from '../../components/ui';
import { t } from '../../i18n';
import { formatLongDate } from '../../i18n/dates';
import { useStoreAccount } from './useStoreAccount';

/** Renders nothing unless the store is retrying a failed renewal, which it stops doing when the member cancels. */
export function PaymentProblemBanner({
  subscription,
}: {
  subscription?: Subscription | null;
}): ReactElement | null {
  const { manageSubscription } = useStoreAccount();
  const hasFailed =
    subscription?.state === 'grace' || subscription?.state === 'on_hold';
  if (!hasFailed || subscription.renewalPlanId === null) {
    return null;
  }
  return (
    <Banner
      tone="danger"
      icon={WarningCircleIcon}
      title={t('Your last payment failed')}
      message={
        subscription.state === 'grace'
          ? t('Update your payment method by {{date}} to keep Premium.', {
              date: formatLongDate(subscription.expiresAt),
            })
          : t('Update your payment method to get Premium back.')
      }
      action={{ label: t('Update'), onPress: manageSubscription }}
    />
  );
}
