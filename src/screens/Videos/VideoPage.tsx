import { memo, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { useBottomInset } from '../../hooks/useBottomInset';
import { ThemeProvider } from '../../theme/ThemeProvider';
import { ClipPlayer } from './ClipPlayer';
import { VideoActions, type VideoActionsProps } from './VideoActions';
import { VideoCaption } from './VideoCaption';

const SCRIM_COLORS = ['rgba(0,0,0,0)', 'rgba(0,0,0,0.7)', 'rgba(0,0,0,0.85)'];
const SCRIM_LOCATIONS = [0, 0.45, 1];
/** A video is cropped to fill the screen if that makes it wider by at most this fraction. */
const MAX_WIDTH_OVERFLOW = 0.3;

export interface VideoPageProps extends VideoActionsProps {
  isMuted: boolean;
  isVisible?: boolean;
}

export const VideoPage = memo(function VideoPageContent({
  video,
  isMuted,
  isVisible,
  ...actionProps
}: VideoPageProps): ReactElement {
  const { Gradient } = useDevice();
  const { width, height } = useWindowDimensions();
  const bottomInset = useBottomInset();
  const widthOverflow = video.width / video.height / (width / height) - 1;
  // Android does not clip a video, so one that is cropped in height would show on the next page.
  const isCropped = widthOverflow >= 0 && widthOverflow <= MAX_WIDTH_OVERFLOW;

  return (
    <ThemeProvider preference="dark">
      {video.url ? (
        <ClipPlayer
          uri={video.url}
          posterUri={video.thumbUrl}
          isMuted={isMuted}
          isVisible={isVisible}
          resizeMode={isCropped ? 'cover' : 'contain'}
        />
      ) : null}
      <View
        pointerEvents="box-none"
        className="absolute inset-x-0 bottom-0"
        style={{ paddingBottom: bottomInset }}
      >
        <Gradient
          colors={SCRIM_COLORS}
          locations={SCRIM_LOCATIONS}
          style={StyleSheet.absoluteFill}
        />
        <View
          pointerEvents="box-none"
          className="flex-row pb-3 pl-4 pr-20 pt-24"
        >
          <VideoCaption video={video} />
        </View>
      </View>
      <View className="absolute right-3 mb-4" style={{ bottom: bottomInset }}>
        <VideoActions video={video} {...actionProps} />
      </View>
    </ThemeProvider>
  );
});
