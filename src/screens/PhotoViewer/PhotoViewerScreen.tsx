import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useRef, useState, type ReactElement } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  formatPhotoLabel,
  PhotoCounter,
} from '../../components/projects/PhotoCarousel';
import { IconButton } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import type { PagerHandle } from '../../device/pager';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { ZoomablePhoto } from './ZoomablePhoto';

export function PhotoViewerScreen({
  route,
  navigation,
}: ScreenProps<'PhotoViewer'>): ReactElement {
  const { uris, initialIndex = 0 } = route.params;
  const { Pager } = useDevice();
  const insets = useSafeAreaInsets();
  const pagerRef = useRef<PagerHandle>(null);
  const [pageIndex, setPageIndex] = useState(initialIndex);

  return (
    <View className="flex-1 bg-black">
      <StatusBar barStyle="light-content" />
      <Pager
        ref={pagerRef}
        initialPage={initialIndex}
        onPageSelected={setPageIndex}
        style={StyleSheet.absoluteFill}
      >
        {uris.map((uri, index) => (
          <View key={uri} collapsable={false}>
            <ZoomablePhoto
              uri={uri}
              label={formatPhotoLabel(index, uris.length)}
            />
          </View>
        ))}
      </Pager>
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
              pagerRef.current?.setPage(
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
              pagerRef.current?.setPage((pageIndex + 1) % uris.length)
            }
          />
        </View>
      )}
    </View>
  );
}
