import type { PremiumPrompt } from '../../hooks/usePremiumAction';
import { MODAL_OPTIONS } from '../../navigation/routeOptions';
import type { StackRoute } from '../../navigation/types';
import { PremiumScreen } from './PremiumScreen';
import { PurchasesScreen } from './PurchasesScreen';

declare module '../../navigation/types' {
  interface RouteParams {
    /** With a prompt, the screen closes as soon as Premium starts. */
    Premium: PremiumPrompt | undefined;
    Purchases: { tab: 'tokens' | 'purchases' } | undefined;
  }
}

export const premiumRoutes: StackRoute[] = [
  {
    name: 'Premium',
    getComponent: () => PremiumScreen,
    options: MODAL_OPTIONS,
  },
  { name: 'Purchases', getComponent: () => PurchasesScreen },
];
