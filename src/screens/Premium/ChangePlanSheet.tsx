import { PLAN_IDS, type PlanId } from '@woolgather/domain/billing/products';
import type { Subscription } from '@woolgather/domain/billing/records';
import { useState, type ReactElement } from 'react';
import { StoreStatus } from '../../components/premium/StoreStatus';
import { usePurchase } from '../../components/premium/usePurchase';
import { useStoreProducts } from '../../components/premium/useStoreProducts';
import { Banner, Button, Sheet, showToast, Text } from '../../components/ui';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import { PlanPicker } from './PlanPicker';

interface ChangePlanSheetProps {
  subscription: Subscription;
  onClose: () => void;
}

export function ChangePlanSheet({
  subscription,
  onClose,
}: ChangePlanSheetProps): ReactElement {
  const isOnline = useIsOnline();
  const store = useStoreProducts(PLAN_IDS);
  const { buyProduct, activeProductId, isWaiting, notice } =
    usePurchase(PLAN_IDS);
  const [selectedId, setSelectedId] = useState<PlanId>(
    subscription.renewalPlanId ?? subscription.planId,
  );

  async function handleConfirm(): Promise<void> {
    if (await buyProduct(selectedId)) {
      showToast(t('Your plan is updated'), { tone: 'success' });
      onClose();
    }
  }

  return (
    <Sheet visible title={t('Change plan')} onClose={onClose}>
      {notice && <Banner {...notice} />}
      <StoreStatus {...store} />
      {store.products?.length ? (
        <>
          <PlanPicker
            plans={store.products}
            selectedId={selectedId}
            onSelect={setSelectedId}
          />
          <Text variant="caption" tone="soft">
            {t(
              'The new plan replaces your current one and renews until you cancel. The store shows when it starts before you confirm.',
            )}
          </Text>
          <Button
            label={t('Continue')}
            loading={activeProductId !== undefined}
            disabled={
              !isOnline ||
              isWaiting ||
              selectedId === subscription.renewalPlanId
            }
            onPress={handleConfirm}
          />
        </>
      ) : null}
    </Sheet>
  );
}
