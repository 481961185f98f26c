import type { Project } from '@woolgather/domain/projects/records';
import { useState, type ReactElement } from 'react';
import {
  PreviewHero,
  PreviewTile,
} from '../../components/color/ProjectPreview';
import { Card, Sheet, Touchable } from '../../components/ui';
import { t } from '../../i18n';

interface SwapPreviewProps {
  project: Project;
  /** The new color for each swapped one. */
  swaps: Record<string, string>;
}

/** A small preview that opens a large one. */
export function SwapPreview({
  project,
  swaps,
}: SwapPreviewProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const colors = project.yarns.map(
    ({ colorHex }) => swaps[colorHex] ?? colorHex,
  );
  return (
    <>
      <Touchable
        aria-label={t('Open the preview')}
        className="w-20 overflow-hidden rounded-md"
        onPress={() => setIsOpen(true)}
      >
        <PreviewTile project={project} colors={colors} />
      </Touchable>
      <Sheet
        title={project.title}
        visible={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <Card>
          <PreviewHero
            project={project}
            colors={colors}
            label={t('Preview with your swaps')}
          />
        </Card>
      </Sheet>
    </>
  );
}
