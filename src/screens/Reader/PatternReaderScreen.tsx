import type { ReactElement } from 'react';
import { useKeepAwake } from '../../hooks/useKeepAwake';
import type { ScreenProps } from '../../navigation/types';
import { FileReader } from './FileReader';
import { ProjectReader } from './ProjectReader';

export function PatternReaderScreen({
  route: { params },
}: ScreenProps<'PatternReader'>): ReactElement {
  useKeepAwake();
  return 'fileId' in params ? (
    <FileReader key={params.fileId} {...params} />
  ) : (
    <ProjectReader key={params.projectId} {...params} />
  );
}
