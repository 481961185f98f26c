import { DIFFICULTY_LABELS } from '@woolgather/domain/projects/difficulties';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import { YARN_WEIGHT_LABELS } from '@woolgather/domain/yarn/weights';
import type { ReactElement } from 'react';
import { joinFacts, t } from '../../i18n';
import { ListRow, Photo, type ListRowProps } from '../ui';

export function ProjectRow({
  project,
  ...props
}: { project: ProjectSummary } & Pick<
  ListRowProps,
  'trailing' | 'onPress'
>): ReactElement {
  const facts = [
    t(DIFFICULTY_LABELS[project.difficulty]),
    t(YARN_WEIGHT_LABELS[project.yarnWeight].name),
    project.owner.username,
  ];
  return (
    <ListRow
      leading={
        <Photo
          aria-hidden
          uri={project.cover.thumbUrl}
          className="h-12 w-12 rounded-md"
        />
      }
      title={project.title}
      subtitle={joinFacts(facts)}
      {...props}
    />
  );
}
