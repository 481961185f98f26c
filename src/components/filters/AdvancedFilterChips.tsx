import { formatMillimeters } from '@woolgather/domain/projects/needles';
import type { ReactElement } from 'react';
import { useFormatLength } from '../../hooks/useFormatLength';
import { t } from '../../i18n';
import { RemovableChip } from '../ui';
import { formatFiberName } from '../yarn/FiberField';
import { removeFilters, type AdvancedFilterProps } from './advancedFilters';
import { toggleFilter } from './filterValues';

function formatRange(
  formatBound: (value: number) => string,
  minimum?: number,
  maximum?: number,
): string | undefined {
  if (minimum === undefined) {
    return maximum === undefined
      ? undefined
      : t('Up to {{maximum}}', { maximum: formatBound(maximum) });
  }
  if (maximum === undefined) {
    return t('From {{minimum}}', { minimum: formatBound(minimum) });
  }
  return minimum === maximum
    ? formatBound(minimum)
    : t('{{minimum}} to {{maximum}}', {
        minimum: formatBound(minimum),
        maximum: formatBound(maximum),
      });
}

export function AdvancedFilterChips({
  filters,
  onChange,
}: AdvancedFilterProps): ReactElement {
  const formatLength = useFormatLength();
  const needleRange = formatRange(
    formatMillimeters,
    filters.needleMin,
    filters.needleMax,
  );
  const lengthRange = formatRange(
    formatLength,
    filters.yardsMin,
    filters.yardsMax,
  );

  return (
    <>
      {filters.fiber?.map(fiber => (
        <RemovableChip
          key={fiber}
          label={formatFiberName(fiber)}
          onRemove={() => onChange(toggleFilter(filters, 'fiber', fiber))}
        />
      ))}
      {needleRange !== undefined && (
        <RemovableChip
          label={needleRange}
          onRemove={() =>
            onChange(removeFilters(filters, ['needleMin', 'needleMax']))
          }
        />
      )}
      {lengthRange !== undefined && (
        <RemovableChip
          label={lengthRange}
          onRemove={() =>
            onChange(removeFilters(filters, ['yardsMin', 'yardsMax']))
          }
        />
      )}
    </>
  );
}
