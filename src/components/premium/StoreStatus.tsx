import type { ProductId } from '@woolgather/domain/billing/products';
import { StorefrontIcon } from 'phosphor-react-native/src/icons/Storefront';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';
import { getErrorMessage } from '../../services/errors';
import { Banner, OfflineBanner, SkeletonRows } from '../ui';
import type { StoreProducts } from './useStoreProducts';

/** Says why nothing can be bought yet. Renders nothing once there are products and a connection. */
export function StoreStatus({
  products,
  error,
  refetchProducts,
}: StoreProducts<ProductId>): ReactElement | null {
  const isOnline = useIsOnline();
  if (!isOnline) {
    return <OfflineBanner message={t('Buying needs a connection.')} />;
  }
  if (products?.length === 0) {
    return (
      <Banner
        icon={StorefrontIcon}
        title={t('Buying is unavailable')}
        message={t('Woolgather can’t take payments here right now.')}
      />
    );
  }
  if (products) {
    return null;
  }
  return error ? (
    <Banner
      icon={WarningCircleIcon}
      title={t('Couldn’t load prices')}
      message={getErrorMessage(error)}
      action={{ label: t('Try again'), onPress: refetchProducts }}
    />
  ) : (
    <SkeletonRows count={2} />
  );
}
