import type { ProjectYarnInput } from '@woolgather/domain/projects/requests';
import { formatFiber } from '@woolgather/domain/yarn/fiber';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import type { ReactElement } from 'react';
import { useFormatLength } from '../../hooks/useFormatLength';
import { joinFacts, t } from '../../i18n';
import { getYarnTitle } from '../stash/stashText';
import { ListRow, type ListRowProps } from '../ui';
import { YarnSwatch } from '../yarn/YarnSwatch';

interface ProjectYarnRowProps extends Pick<
  ListRowProps,
  'accessory' | 'trailing' | 'onPress'
> {
  yarn: ProjectYarnInput;
}

export function ProjectYarnRow({
  yarn,
  ...props
}: ProjectYarnRowProps): ReactElement {
  const formatLength = useFormatLength();
  const facts = [
    t(YARN_WEIGHT_LABELS[yarn.weight].name),
    formatFiber(yarn.fiber),
    formatLength(yarn.yardsNeeded),
  ];

  return (
    <ListRow
      leading={<YarnSwatch color={yarn.colorHex} />}
      title={getYarnTitle(yarn)}
      subtitle={[yarn.name, joinFacts(facts)].filter(Boolean).join('\n')}
      {...props}
    />
  );
}
