import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { Column, Photo, Tag } from '../ui';

const MIN_ASPECT_RATIO = 0.85;
const MAX_ASPECT_RATIO = 1.25;
const MAX_WINDOW_FRACTION = 0.58;

interface CarouselPhoto {
  url: string;
  /** Shown under the full photo while that loads. */
  thumbUrl?: string;
  width?: number;
  height?: number;
}

export function formatPhotoLabel(index: number, count: number): string {
  return t('Photo {{position}} of {{count}}', { position: index + 1, count });
}

export function PhotoCounter({
  index,
  count,
}: {
  index: number;
  count: number;
}): ReactElement {
  return (
    <Tag
      variant="overlay"
      label={t('{{position}} / {{count}}', { position: index + 1, count })}
    />
  );
}

/** The carousel follows the cover's shape, within limits that keep the text below it in view. */
export function useCarouselHeight(cover?: CarouselPhoto): number {
  const { columnWidth } = useResponsive();
  const { height: windowHeight } = useWindowDimensions();
  const coverRatio = (cover?.width ?? 1) / (cover?.height ?? 1);
  const aspectRatio = Math.min(
    Math.max(coverRatio, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return Math.round(
    Math.min(columnWidth / aspectRatio, windowHeight * MAX_WINDOW_FRACTION),
  );
}

interface PhotoCarouselProps {
  photos: readonly CarouselPhoto[];
  placeholderColor?: string;
}

/** A tap opens the photo full screen. */
export function PhotoCarousel({
  photos,
  placeholderColor,
}: PhotoCarouselProps): ReactElement {
  const { Pager, RemoteImage } = useDevice();
  const navigation = useNavigation();
  const height = useCarouselHeight(photos[0]);
  const [selectedIndex, setSelectedIndex] = useState(0);
  // An edit can remove the selected photo.
  const pageIndex = Math.min(selectedIndex, photos.length - 1);

  return (
    <Column style={{ height }}>
      <Pager onPageSelected={setSelectedIndex} style={StyleSheet.absoluteFill}>
        {photos.map(({ url, thumbUrl }, index) => (
          <View key={url} collapsable={false}>
            <Pressable
              role="button"
              aria-label={formatPhotoLabel(index, photos.length)}
              accessibilityHint={t('Opens the photo full screen')}
              className="flex-1"
              onPress={() =>
                navigation.navigate('PhotoViewer', {
                  uris: photos.map(photo => photo.url),
                  initialIndex: index,
                })
              }
            >
              <Photo
                uri={thumbUrl ?? url}
                placeholderColor={placeholderColor}
                className="flex-1"
              >
                {thumbUrl && Math.abs(index - pageIndex) <= 1 ? (
                  <RemoteImage uri={url} style={StyleSheet.absoluteFill} />
                ) : null}
              </Photo>
            </Pressable>
          </View>
        ))}
      </Pager>
      {photos.length > 1 && (
        <View className="absolute bottom-4 right-4">
          <PhotoCounter index={pageIndex} count={photos.length} />
        </View>
      )}
    </Column>
  );
}
