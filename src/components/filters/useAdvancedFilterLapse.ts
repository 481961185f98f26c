import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import { hasAdvancedFilters } from '@woolgather/domain/projects/filter-names';
import { useLayoutEffect } from 'react';
import { usePremiumAction } from '../../hooks/usePremiumAction';
import { useViewer } from '../../hooks/useViewer';
import { t } from '../../i18n';
import { showToast } from '../ui';
import { removeFilters } from './advancedFilters';

/** Clears the advanced ones among `filters`, with a message, when Premium lapses. */
export function useAdvancedFilterLapse(
  filters: ProjectFilters,
  onChange: (filters: ProjectFilters) => void,
): void {
  const { premium } = useViewer();
  const runPremium = usePremiumAction();

  // Runs before paint, so a request that the server refused for these filters never shows as an error.
  useLayoutEffect(() => {
    if (!premium && hasAdvancedFilters(filters)) {
      onChange(removeFilters(filters));
      showToast(t('Premium has ended, so its filters were cleared.'), {
        action: {
          label: t('Renew'),
          onPress: () =>
            runPremium({ benefit: 'filters' }, () => onChange(filters)),
        },
      });
    }
  }, [premium, filters, onChange, runPremium]);
}
