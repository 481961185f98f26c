import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import type { ReactElement } from 'react';
import { useDevice } from '../../contexts/DeviceContext';
import type { FileStore } from '../../device/files';
import type { JournalPhoto } from '../../services/journalWrites';
import { RADII } from '../../theme/tokens';
import { Photo } from '../ui';
import { YarnSwatch } from '../yarn/YarnSwatch';

export function getJournalPhotoUri(
  files: FileStore,
  photo: JournalPhoto,
  size: 'url' | 'thumbUrl',
): string {
  return photo.file ? files.getUri(photo.file.path) : photo[size];
}

interface EntryPictureProps {
  entry: NotebookEntry;
  width: number;
  height?: number;
  borderRadius?: number;
}

/** The journal's latest photo, or else the source project's, or else a swatch of the entry's yarns. */
export function EntryPicture({
  entry: { photo, sourceProject, yarns },
  width,
  height = width,
  borderRadius = RADII.md,
}: EntryPictureProps): ReactElement {
  const { files } = useDevice();
  const colors = yarns.flatMap(yarn => yarn.colorHex ?? []);
  const uri = photo
    ? getJournalPhotoUri(files, photo, 'thumbUrl')
    : sourceProject?.cover.thumbUrl;
  const shape = { width, height, borderRadius };
  return uri ? (
    <Photo aria-hidden uri={uri} placeholderColor={colors[0]} style={shape} />
  ) : (
    <YarnSwatch color={colors} {...shape} />
  );
}
