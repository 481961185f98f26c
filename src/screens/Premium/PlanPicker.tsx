import {
  getYearlySavingPercent,
  PLAN_MONTH_COUNTS,
  type PlanId,
} from '@woolgather/domain/billing/products';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getPlanName } from '../../components/premium/productNames';
import type { ProductOf } from '../../components/premium/useStoreProducts';
import { RadioRow, Text } from '../../components/ui';
import { LOCALE, t } from '../../i18n';

const MICROS_PER_UNIT = 1_000_000;

export type Plan = ProductOf<PlanId>;

function describeYearlyPrice(yearly: Plan, plans: Plan[]): string {
  const price = new Intl.NumberFormat(LOCALE, {
    style: 'currency',
    currency: yearly.currency,
  }).format(
    yearly.priceMicros / MICROS_PER_UNIT / PLAN_MONTH_COUNTS[yearly.id],
  );
  const monthly = plans.find(plan => plan.id === 'premium_monthly');
  const percent =
    monthly && getYearlySavingPercent(monthly.priceMicros, yearly.priceMicros);
  return percent
    ? t('{{price}} a month · save {{percent}}%', { price, percent })
    : t('{{price}} a month', { price });
}

interface PlanPickerProps {
  plans: Plan[];
  selectedId: PlanId;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({
  plans,
  selectedId,
  onSelect,
}: PlanPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label={t('Plan')} className="gap-2">
      {plans.map(plan => (
        <View
          key={plan.id}
          className={`rounded-lg border bg-card ${plan.id === selectedId ? 'border-ink' : 'border-line'}`}
        >
          <RadioRow
            title={getPlanName(plan.id)}
            subtitle={
              plan.id === 'premium_yearly'
                ? describeYearlyPrice(plan, plans)
                : t('Billed every month')
            }
            checked={plan.id === selectedId}
            trailing={
              <Text variant="lead" weight="bold">
                {plan.displayPrice}
              </Text>
            }
            onPress={() => onSelect(plan.id)}
          />
        </View>
      ))}
    </View>
  );
}
