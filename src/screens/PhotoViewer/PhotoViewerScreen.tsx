import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useRef, useState, type ReactElement } from 'react';
import { StatusBar, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gallery, type GalleryRefType } from 'react-native-zoom-toolkit';
import {
  formatPhotoLabel,
  PhotoCounter,
} from '../../components/projects/PhotoCarousel';
import { IconButton } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const { uris, initialIndex = 0 } = route.params;
  const { RemoteImage } = useDevice();
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const galleryRef = useRef<GalleryRefType>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);

  function renderPhoto(uri: string, index: number): ReactElement {
    return (
      <RemoteImage
        uri={uri}
        accessibilityLabel={formatPhotoLabel(index, uris.length)}
        resizeMode="contain"
        style={{ width, height }}
      />
    );
  }

  return (
    <View className="flex-1 bg-black">
      <StatusBar barStyle="light-content" />
      <Gallery
        ref={galleryRef}
        data={uris}
        initialIndex={initialIndex}
        windowSize={3}
        tapOnEdgeToItem={false}
        renderItem={renderPhoto}
        onIndexChange={setPageIndex}
      />
      <View
        className="absolute ml-4 mt-2"
        style={{ top: insets.top, left: insets.left }}
      >
        <IconButton
          icon={XIcon}
          label={t('Close')}
          variant="overlay"
          onPress={navigation.goBack}
        />
      </View>
      {uris.length > 1 && (
        <View
          className="absolute mb-4 flex-row items-center gap-4 self-center"
          style={{ bottom: insets.bottom }}
        >
          <IconButton
            icon={CaretLeftIcon}
            label={t('Previous photo')}
            variant="overlay"
            onPress={() =>
              galleryRef.current?.setIndex(
                (pageIndex + uris.length - 1) % uris.length,
              )
            }
          />
          <PhotoCounter index={pageIndex} count={uris.length} />
          <IconButton
            icon={CaretRightIcon}
            label={t('Next photo')}
            variant="overlay"
            onPress={() =>
              galleryRef.current?.setIndex((pageIndex + 1) % uris.length)
            }
          />
        </View>
      )}
    </View>
  );
}
