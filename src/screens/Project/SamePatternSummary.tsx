import type { RelatedProjects } from '@woolgather/domain/search/records';
import type { ReactElement } from 'react';
import { Text } from '../../components/ui';
import { useFormatLength } from '../../hooks/useFormatLength';
import { formatNumber, t, tPlural } from '../../i18n';

/** How many others made the pattern, and how much yarn it took them. */
export function SamePatternSummary({
  projectCount,
  minYards,
  maxYards,
}: RelatedProjects['samePattern']): ReactElement {
  const formatLength = useFormatLength();
  const [least, most] = [minYards, maxYards].map(yards =>
    formatLength(yards ?? 0),
  );
  return (
    <Text variant="label" tone="soft">
      {least === most
        ? tPlural(
            projectCount,
            '{{count}} other project took {{most}}.',
            '{{count}} other projects took {{most}}.',
            { most },
          )
        : t('{{total}} other projects took from {{least}} to {{most}}.', {
            total: formatNumber(projectCount),
            least,
            most,
          })}
    </Text>
  );
}
