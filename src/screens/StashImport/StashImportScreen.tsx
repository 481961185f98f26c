import { useState, type ReactElement } from 'react';
import { ChooseFileStep, type PreviewedFile } from './ChooseFileStep';
import { ReviewStep } from './ReviewStep';

export function StashImportScreen(): ReactElement {
  const [file, setFile] = useState<PreviewedFile>();
  return file ? (
    <ReviewStep file={file} />
  ) : (
    <ChooseFileStep onPreviewed={setFile} />
  );
}
