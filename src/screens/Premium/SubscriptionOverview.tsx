import { useNavigation } from '@react-navigation/native';
import type { Subscription } from '@woolgather/domain/billing/records';
import { ArrowsLeftRightIcon } from 'phosphor-react-native/src/icons/ArrowsLeftRight';
import { CrownSimpleIcon } from 'phosphor-react-native/src/icons/CrownSimple';
import { ReceiptIcon } from 'phosphor-react-native/src/icons/Receipt';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { useState, type ReactElement } from 'react';
import { getStoreProductName } from '../../components/premium/productNames';
import {
  IconTile,
  ListGroup,
  ListRow,
  OfflineBanner,
  Section,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { useQuery } from '../../hooks/useQuery';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { formatLongDate } from '../../i18n/dates';
import { queryMembership } from '../../services/billingEndpoints';
import { isConnectionError } from '../../services/errors';
import { useAppSelector } from '../../store/hooks';
import { BenefitList } from './BenefitList';
import { useBenefits } from './benefits';
import { ChangePlanSheet } from './ChangePlanSheet';
import { PaymentProblemBanner } from './PaymentProblemBanner';
import { PremiumLayout } from './PremiumLayout';
import { StoreLinks } from './StoreLinks';
import { useStoreAccount } from './useStoreAccount';

function describePeriod(
  premiumUntil: string,
  subscription?: Subscription | null,
): string {
  if (subscription?.renewalPlanId === null) {
    return t('Ends on {{date}} and won’t renew', {
      date: formatLongDate(premiumUntil),
    });
  }
  const date = formatLongDate(subscription?.expiresAt ?? premiumUntil);
  if (subscription?.state !== 'active') {
    return t('Active until {{date}}', { date });
  }
  const { planId, renewalPlanId } = subscription;
  return renewalPlanId === planId
    ? t('Renews on {{date}}', { date })
    : t('Changes to {{plan}} on {{date}}', {
        plan: getStoreProductName(renewalPlanId),
        date,
      });
}

/** The Premium screen of a subscriber. */
export function SubscriptionOverview(): ReactElement {
  const navigation = useNavigation();
  const { billing } = useDevice();
  const { premiumUntil } = useViewer();
  const { error } = useQuery(queryMembership());
  const membership = useAppSelector(state => state.billing.membership);
  const { manageSubscription } = useStoreAccount();
  const [isChangingPlan, setIsChangingPlan] = useState(false);
  const benefits = useBenefits();
  // Premium that an operator granted can outlast a subscription.
  const storeState = membership?.subscription?.state;
  const subscription =
    storeState === 'active' || storeState === 'grace'
      ? membership?.subscription
      : null;

  return (
    <PremiumLayout subtitle={t('Thank you for supporting Woolgather.')}>
      <OfflineBanner isUnreachable={isConnectionError(error)} />
      <PaymentProblemBanner subscription={membership?.subscription} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={CrownSimpleIcon} />}
          title={
            subscription
              ? getStoreProductName(subscription.planId)
              : t('Premium')
          }
          subtitle={
            premiumUntil
              ? describePeriod(premiumUntil, subscription)
              : undefined
          }
        />
        {subscription && (
          <ListRow
            icon={ArrowsLeftRightIcon}
            title={t('Change plan')}
            onPress={() => setIsChangingPlan(true)}
          />
        )}
        {billing && (
          <ListRow
            icon={StorefrontIcon}
            title={t('Manage or cancel')}
            onPress={manageSubscription}
          />
        )}
        <ListRow
          icon={ReceiptIcon}
          title={t('Past purchases')}
          onPress={() => navigation.navigate('Purchases', { tab: 'purchases' })}
        />
      </ListGroup>
      <Section title={t('Your benefits')}>
        <BenefitList benefits={benefits} />
      </Section>
      <StoreLinks />
      {isChangingPlan && subscription && (
        <ChangePlanSheet
          subscription={subscription}
          onClose={() => setIsChangingPlan(false)}
        />
      )}
    </PremiumLayout>
  );
}
