import {
  isPlanId,
  PACK_TOKEN_COUNTS,
  type GrantId,
  type PlanId,
  type ProductId,
} from '@woolgather/domain/billing/products';
import { t, tPlural } from '../../i18n';

export function formatTokenCount(tokenCount: number): string {
  return tPlural(tokenCount, '{{count}} token', '{{count}} tokens');
}

export function getPlanName(planId: PlanId): string {
  return planId === 'premium_yearly' ? t('Yearly') : t('Monthly');
}

export function getStoreProductName(productId: ProductId | GrantId): string {
  if (productId === 'premium_grant') {
    return t('Premium from Woolgather');
  }
  if (productId === 'tokens_grant') {
    return t('Tokens from Woolgather');
  }
  if (!isPlanId(productId)) {
    return formatTokenCount(PACK_TOKEN_COUNTS[productId]);
  }
  return productId === 'premium_yearly'
    ? t('Yearly Premium')
    : t('Monthly Premium');
}
