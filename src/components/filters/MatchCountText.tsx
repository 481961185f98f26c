import type { ProjectFilters } from '@woolgather/domain/projects/filters';
import type { MatchCount } from '@woolgather/domain/search/records';
import type { ReactElement } from 'react';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useQuery } from '../../hooks/useQuery';
import { formatNumber, t, tPlural } from '../../i18n';
import { queryMatchCount } from '../../services/searchEndpoints';
import { Text } from '../ui';
import { getRangeErrors } from './advancedFilters';

/** Keeps the line's height while there is no count. */
const BLANK_LINE = '\u00a0';

function formatMatchCount({ count, isExact }: MatchCount): string {
  if (count === null) {
    return BLANK_LINE;
  }
  return isExact
    ? tPlural(count, '{{count}} project matches', '{{count}} projects match')
    : t('About {{count}} projects match', { count: formatNumber(count) });
}

interface MatchCountTextProps {
  filters: ProjectFilters;
  searchText: string;
}

export function MatchCountText({
  filters,
  searchText,
}: MatchCountTextProps): ReactElement {
  const settledFilters = useDebouncedValue(filters);
  const { data } = useQuery(
    getRangeErrors(settledFilters)
      ? undefined
      : queryMatchCount({ ...settledFilters, q: searchText }),
  );
  return (
    <Text
      variant="caption"
      tone="soft"
      aria-live="polite"
      className="w-full text-center"
    >
      {data ? formatMatchCount(data) : BLANK_LINE}
    </Text>
  );
}
