import type { Project } from '@woolgather/domain/projects/records';
import type { ReactElement } from 'react';
import { LinkedText } from '../../components/LinkedText';
import { PatternCredit } from '../../components/projects/PatternCredit';
import { Section } from '../../components/ui';
import { t } from '../../i18n';

export function PatternSections({
  project,
}: {
  project: Project;
}): ReactElement {
  return (
    <>
      <PatternCredit project={project} />
      {project.patternNotes ? (
        <Section title={t('Pattern notes')}>
          <LinkedText>{project.patternNotes}</LinkedText>
        </Section>
      ) : null}
    </>
  );
}
