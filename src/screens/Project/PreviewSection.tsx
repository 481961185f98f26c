import type { Project } from '@woolgather/domain/projects/records';
import type { ReactElement } from 'react';
import { PreviewPair } from '../../components/color/ProjectPreview';
import { Card, Section, showErrorToast, ToggleRow } from '../../components/ui';
import { t } from '../../i18n';
import { useUpdateProjectMutation } from '../../services/projectEndpoints';

const SAMPLE_COLORS = ['#6B4A86', '#EBE3D0', '#D3A038'];

/** Shows a maker how their cover is recolored, with the switch for it. Empty if the cover can't be. */
export function PreviewSection({
  project,
}: {
  project: Project;
}): ReactElement | null {
  const [updateProject, { isLoading }] = useUpdateProjectMutation();
  if (!project.recolorable && project.allowsRecolor) {
    return null;
  }
  return (
    <Section title={t('In other yarns')}>
      {project.recolorable && (
        <Card>
          <PreviewPair
            project={project}
            colors={project.yarns.map(
              (_yarn, index) => SAMPLE_COLORS[index % SAMPLE_COLORS.length],
            )}
            label={t('Preview')}
          />
        </Card>
      )}
      <ToggleRow
        flush
        title={t('Let members preview it in their yarn')}
        subtitle={t(
          'Your first photo is recolored, and always marked as a preview.',
        )}
        checked={project.allowsRecolor}
        disabled={isLoading}
        onChange={allowsRecolor =>
          updateProject({ id: project.id, allowsRecolor })
            .unwrap()
            .catch(showErrorToast)
        }
      />
    </Section>
  );
}
