import type { KalSummary } from '@woolgather/domain/kals/records';
import { getReadOnlyReason } from '@woolgather/domain/kals/status';
import { usePremiumAction } from '../../hooks/usePremiumAction';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';

interface KalLock {
  /** Premium is all that the viewer lacks. A closed KAL is never locked, since buying would unlock nothing. */
  isLocked: boolean;
  /** Runs `action` at once, or after the viewer has bought Premium. */
  runUnlocked: (action?: () => void) => void;
}

export function useKalLock(kal: KalSummary): KalLock {
  const runPremium = usePremiumAction();
  const isLocked = getReadOnlyReason(kal, useViewer()) === 'premium_lapsed';
  const reason = t('{{name}} is a Premium KAL.', { name: kal.name });
  return {
    isLocked,
    runUnlocked: action =>
      isLocked ? runPremium({ benefit: 'kals', reason }, action) : action?.(),
  };
}
