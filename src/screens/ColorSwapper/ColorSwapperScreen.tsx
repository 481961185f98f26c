import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { PaletteIcon } from 'phosphor-react-native/src/icons/Palette';
import { useState, type ReactElement } from 'react';
import { usePhotoPicker } from '../../components/hooks/usePhotoPicker';
import {
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  ScrollScreen,
  Skeleton,
  SkeletonGroup,
} from '../../components/ui';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { queryProject } from '../../services/projectEndpoints';
import { SwapEditor } from './SwapEditor';

export function ColorSwapperScreen({
  route,
}: ScreenProps<'ColorSwapper'>): ReactElement {
  const { projectId, colorHex } = route.params;
  const {
    data: project,
    error,
    refetch,
  } = useQuery(projectId ? queryProject(projectId) : undefined);
  const pickPhotos = usePhotoPicker();
  const [ownPhotoUri, setOwnPhotoUri] = useState<string>();

  function choosePhoto(): void {
    pickPhotos({ onPick: ([file]) => setOwnPhotoUri(file.uri) });
  }

  const header = (
    <Header
      title={t('Color Swapper')}
      subtitle={project?.title}
      actions={
        (ownPhotoUri || project) && (
          <IconButton
            icon={CameraIcon}
            label={t('Use another photo')}
            onPress={choosePhoto}
          />
        )
      }
    />
  );

  const photoUris = ownPhotoUri
    ? [ownPhotoUri]
    : project?.photos.map(photo => photo.url);
  if (photoUris) {
    return (
      <SwapEditor
        key={photoUris[0]}
        header={header}
        photoUris={photoUris}
        project={project}
        // The maker's yarn colors are truer than a photo's, in which fine colorwork blends.
        knownPalette={ownPhotoUri ? undefined : project?.palette}
        initialHex={ownPhotoUri ? undefined : colorHex}
      />
    );
  }
  if (projectId) {
    return (
      <ScrollScreen header={header}>
        {error ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonGroup>
            <Skeleton className="aspect-[4/3] w-full" />
          </SkeletonGroup>
        )}
      </ScrollScreen>
    );
  }
  return (
    <ScrollScreen header={header}>
      <EmptyState
        icon={PaletteIcon}
        title={t('Start from a photo')}
        message={t(
          'We’ll pull out its colors. Swap any of them, and see which of your yarns come closest.',
        )}
        action={{
          label: t('Take or choose a photo'),
          icon: CameraIcon,
          onPress: choosePhoto,
        }}
      />
    </ScrollScreen>
  );
}
