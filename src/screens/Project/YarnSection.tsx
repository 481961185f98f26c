import type { Project } from '@woolgather/domain/projects/records';
import type { ReactElement } from 'react';
import { ProjectStashYarns } from '../../components/suggestions/ProjectStashYarns';
import { Section } from '../../components/ui';
import { t } from '../../i18n';

export function YarnSection({ project }: { project: Project }): ReactElement {
  return (
    <Section title={t('Yarn')}>
      <ProjectStashYarns project={project} />
    </Section>
  );
}
