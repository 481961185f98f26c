import { useCallback } from 'react';
import { useGatedAction } from './useGatedAction';

export type PremiumBenefit =
  'kals' | 'offline' | 'filters' | 'notifications' | 'ads';

export interface PremiumPrompt {
  /** The benefit that the Premium screen lists first. */
  benefit: PremiumBenefit;
  /** Replaces that benefit's sentence under the screen's title. */
  reason?: string;
}

/** Returns a function that runs `action` for a subscriber. Anyone else sees the Premium screen first, and must buy there. */
export function usePremiumAction(): (
  prompt: PremiumPrompt,
  action?: () => void,
) => void {
  const runGated = useGatedAction();
  return useCallback(
    (prompt, action) =>
      runGated(
        {
          isMet: viewer => viewer.premium,
          route: { name: 'Premium', params: prompt },
        },
        action,
      ),
    [runGated],
  );
}
