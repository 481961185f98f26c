import { useNavigation } from '@react-navigation/native';
import type { Project } from '@woolgather/domain/projects/records';
import type { ReactElement } from 'react';
import { formatPhotoLabel } from '../../components/projects/PhotoCarousel';
import { ChipRow, Photo, Touchable } from '../../components/ui';

/** Small, to leave the screen to the notes. A tap opens the photo full screen. */
export function PatternPhotos({
  photos,
}: Pick<Project, 'photos'>): ReactElement {
  const navigation = useNavigation();
  const uris = photos.map(photo => photo.url);
  return (
    <ChipRow>
      {photos.map(({ thumbUrl }, index) => (
        <Touchable
          key={thumbUrl}
          aria-label={formatPhotoLabel(index, photos.length)}
          onPress={() =>
            navigation.navigate('PhotoViewer', { uris, initialIndex: index })
          }
        >
          <Photo uri={thumbUrl} className="h-36 w-32 rounded-lg" />
        </Touchable>
      ))}
    </ChipRow>
  );
}
