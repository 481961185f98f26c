import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import type { ProjectSummary } from '@woolgather/domain/projects/records';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import type { FileStore } from '../../device/files';
import type { JournalPhoto } from '../../services/journalWrites';
import { RADII } from '../../theme/tokens';
import { PreviewStrip, RecoloredPhoto } from '../color/RecoloredPhoto';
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

/** Undefined unless `colors` replace the project's one for one. Several skeins of a colorway count once. */
function getSubstituteColors(
  { palette }: ProjectSummary,
  colors: string[],
): string[] | undefined {
  const substitutes =
    colors.length === palette.length ? colors : [...new Set(colors)];
  return substitutes.length === palette.length &&
    substitutes.some(color => !palette.includes(color))
    ? substitutes
    : undefined;
}

/** The journal's latest photo, or else the source project's in the entry's colors, or else a swatch of the entry's yarns. */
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
  const substitutes =
    !photo &&
    sourceProject?.recolorable &&
    getSubstituteColors(sourceProject, colors);
  if (substitutes) {
    return (
      <View aria-hidden className="overflow-hidden" style={shape}>
        <RecoloredPhoto
          project={sourceProject}
          colors={substitutes}
          fallback={
            <Photo uri={sourceProject.cover.thumbUrl} className="flex-1" />
          }
        >
          <PreviewStrip />
        </RecoloredPhoto>
      </View>
    );
  }
  return uri ? (
    <Photo aria-hidden uri={uri} placeholderColor={colors[0]} style={shape} />
  ) : (
    <YarnSwatch color={colors} {...shape} />
  );
}
