import type { Project } from '@woolgather/domain/projects/records';
import type { ReactElement } from 'react';
import { ProjectYarnRow } from '../../components/projects/ProjectYarnRow';
import { ListGroup, Section } from '../../components/ui';
import { t } from '../../i18n';

export function YarnSection({ project }: { project: Project }): ReactElement {
  return (
    <Section title={t('Yarn')}>
      <ListGroup>
        {project.yarns.map((yarn, index) => (
          <ProjectYarnRow key={index} yarn={yarn} />
        ))}
      </ListGroup>
    </Section>
  );
}
