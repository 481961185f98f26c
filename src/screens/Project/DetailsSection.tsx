import { AUDIENCE_LABELS } from '@woolgather/domain/projects/audiences';
import type { Project } from '@woolgather/domain/projects/records';
import { TECHNIQUE_LABELS } from '@woolgather/domain/projects/techniques';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { formatNeedleSize } from '../../components/projects/projectText';
import { getYarnTitle } from '../../components/stash/stashText';
import { ListGroup, Section, Text } from '../../components/ui';
import { useResponsive } from '../../hooks/useResponsive';
import { joinFacts, t } from '../../i18n';
import { formatLongDate } from '../../i18n/dates';

function describeHeldYarns({ yarns, heldWeight }: Project): string {
  const names = yarns
    .filter(yarn => yarn.heldTogether)
    .map(getYarnTitle)
    .join(' + ');
  return names && heldWeight
    ? t('{{names}}, as {{weight}}', {
        names,
        weight: t(YARN_WEIGHT_LABELS[heldWeight].name),
      })
    : names;
}

/** Empty with one size only, which the heading already shows. */
function describeNeedles({ craft, needleMm, otherNeedlesMm }: Project): string {
  const sizes = otherNeedlesMm.length > 0 ? [needleMm, ...otherNeedlesMm] : [];
  return sizes.map(size => formatNeedleSize(craft, size)).join('\n');
}

/** The optional details that the maker gave. */
export function DetailsSection({
  project,
}: {
  project: Project;
}): ReactElement | null {
  const { hasLargeText } = useResponsive();
  const { craft, audience, size, gauge, techniques, finishedOn } = project;
  const rows = [
    [t('Size'), joinFacts([audience && t(AUDIENCE_LABELS[audience]), size])],
    [t('Gauge'), gauge],
    [craft === 'crochet' ? t('Hooks') : t('Needles'), describeNeedles(project)],
    [
      t('Techniques'),
      joinFacts(techniques.map(technique => t(TECHNIQUE_LABELS[technique]))),
    ],
    [t('Held together'), describeHeldYarns(project)],
    [t('Finished'), finishedOn && formatLongDate(finishedOn)],
  ].filter(([, value]) => value);
  if (rows.length === 0) {
    return null;
  }

  return (
    <Section title={t('Details')}>
      <ListGroup>
        {rows.map(([label, value]) => (
          <View
            key={label}
            accessible
            className={`px-3 py-2.5 ${hasLargeText ? '' : 'flex-row gap-3'}`}
          >
            <Text
              variant="label"
              tone="soft"
              className={hasLargeText ? '' : 'w-24'}
            >
              {label}
            </Text>
            <Text variant="label" className="shrink">
              {value}
            </Text>
          </View>
        ))}
      </ListGroup>
    </Section>
  );
}
