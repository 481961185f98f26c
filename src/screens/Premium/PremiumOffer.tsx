import { PLAN_IDS, type PlanId } from '@woolgather/domain/billing/products';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { StoreStatus } from '../../components/premium/StoreStatus';
import { usePurchase } from '../../components/premium/usePurchase';
import { useStoreProducts } from '../../components/premium/useStoreProducts';
import { Banner, Button, Section, Text } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { PremiumPrompt } from '../../hooks/usePremiumAction';
import { useResponsive } from '../../hooks/useResponsive';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { formatLongDate } from '../../i18n/dates';
import { useAppSelector } from '../../store/hooks';
import { BenefitList } from './BenefitList';
import { useBenefits } from './benefits';
import { PaymentProblemBanner } from './PaymentProblemBanner';
import { PlanPicker, type Plan } from './PlanPicker';
import { PremiumLayout } from './PremiumLayout';
import { ReaderPicture } from './ReaderPicture';
import { StoreLinks } from './StoreLinks';

/** The window height that shows all the benefits and both plans without scrolling. */
const FULL_OFFER_HEIGHT = 800;

function getSubscribeLabel({ id, displayPrice }: Plan): string {
  return id === 'premium_yearly'
    ? t('Subscribe for {{displayPrice}} a year', { displayPrice })
    : t('Subscribe for {{displayPrice}} a month', { displayPrice });
}

function getDefaultSubtitle(premiumUntil: string | null): string {
  return premiumUntil
    ? t('Your Premium ended on {{date}}.', {
        date: formatLongDate(premiumUntil),
      })
    : t('More ways to make, on all your devices.');
}

/** The Premium screen of a viewer who is not subscribed. */
export function PremiumOffer({
  prompt,
}: {
  prompt?: PremiumPrompt;
}): ReactElement {
  const { premiumUntil } = useViewer();
  const isOnline = useIsOnline();
  const { hasLargeText } = useResponsive();
  const { height } = useWindowDimensions();
  const membership = useAppSelector(state => state.billing.membership);
  const store = useStoreProducts(PLAN_IDS);
  const { buyProduct, activeProductId, isWaiting, notice } =
    usePurchase(PLAN_IDS);
  const [selectedId, setSelectedId] = useState<PlanId>();

  const plans = store.products ?? [];
  const selectedPlan =
    plans.find(plan => plan.id === selectedId) ?? plans.at(0);
  const benefits = useBenefits(prompt?.benefit);
  // The plans then follow the first benefit, so that no one subscribes without having seen both.
  const isCompact = hasLargeText || height < FULL_OFFER_HEIGHT;

  const terms = (
    <View className="gap-2">
      {selectedPlan && (
        <Text variant="caption" tone="soft" className="text-center">
          {t('Renews until you cancel in your store account.')}
        </Text>
      )}
      <StoreLinks />
    </View>
  );
  // With large text, pinned terms would cover most of the screen.
  const areTermsPinned = selectedPlan !== undefined && !hasLargeText;

  const footer = selectedPlan && (
    <>
      {notice && <Banner {...notice} />}
      <Button
        label={getSubscribeLabel(selectedPlan)}
        loading={activeProductId !== undefined}
        disabled={!isOnline || isWaiting}
        onPress={() => buyProduct(selectedPlan.id)}
      />
      {areTermsPinned && terms}
    </>
  );

  return (
    <PremiumLayout
      subtitle={
        prompt
          ? (prompt.reason ?? benefits[0].reason)
          : getDefaultSubtitle(premiumUntil)
      }
      picture={<ReaderPicture />}
      footer={footer}
    >
      <PaymentProblemBanner subscription={membership?.subscription} />
      <BenefitList benefits={isCompact ? benefits.slice(0, 1) : benefits} />
      <StoreStatus {...store} />
      {selectedPlan && (
        <PlanPicker
          plans={plans}
          selectedId={selectedPlan.id}
          onSelect={setSelectedId}
        />
      )}
      {isCompact && (
        <Section title={t('Also included')}>
          <BenefitList benefits={benefits.slice(1)} />
        </Section>
      )}
      {!areTermsPinned && terms}
    </PremiumLayout>
  );
}
