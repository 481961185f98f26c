import {
  pickColor,
  type Pixels,
  type RelativePoint,
} from '@woolgather/domain/color/pixels';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';
import { useDevice } from '../../contexts/DeviceContext';
import { useResponsive } from '../../hooks/useResponsive';
import { t } from '../../i18n';
import { SCREEN_PADDING } from '../../theme/tokens';
import { Button, Spinner, Text } from '../ui';

/** Enough to tell stripes apart, and small enough to decode in JavaScript without a pause. */
const CAPTURE_WIDTH = 144;
const ASPECT_RATIO = 4 / 3;

interface PhotoSamplerProps {
  /** Must not change while mounted: use it as the `key` too. */
  uri: string;
  onCapture?: (pixels: Pixels) => void;
  onPick: (hex: string) => void;
}

/** A photo as wide as the content column. A tap on it picks the color there. */
export function PhotoSampler({
  uri,
  onCapture,
  onPick,
}: PhotoSamplerProps): ReactElement {
  const { RemoteImage, haptics, viewCapture } = useDevice();
  const width = useResponsive().columnWidth - 2 * SCREEN_PADDING;
  const height = Math.round(width / ASPECT_RATIO);
  const photoRef = useRef<View>(null);
  const [pixels, setPixels] = useState<Pixels>();
  const [hasFailed, setHasFailed] = useState(false);
  const [marker, setMarker] = useState<RelativePoint & { hex: string }>();

  async function handleLoad(): Promise<void> {
    // The load event precedes the frame that draws the photo.
    await new Promise(requestAnimationFrame);
    if (!photoRef.current) {
      return;
    }
    try {
      const capturedPixels = await viewCapture.capturePixels(photoRef.current, {
        width: CAPTURE_WIDTH,
        height: Math.round(CAPTURE_WIDTH / ASPECT_RATIO),
      });
      setPixels(capturedPixels);
      onCapture?.(capturedPixels);
    } catch {
      setHasFailed(true);
    }
  }

  const tap = useTapGesture({
    runOnJS: true,
    maxDistance: 10,
    onActivate: ({ x, y }) => {
      if (pixels) {
        const point = { x: x / width, y: y / height };
        const hex = pickColor(pixels, point);
        haptics.trigger('selection');
        setMarker({ ...point, hex });
        onPick(hex);
      }
    },
  });

  return (
    <View
      className="items-center justify-center gap-3 overflow-hidden rounded-lg bg-well"
      style={{ width, height }}
    >
      {hasFailed ? (
        <>
          <Text tone="soft">{t('This photo couldn’t be opened')}</Text>
          <Button
            label={t('Try again')}
            variant="secondary"
            size="small"
            onPress={() => setHasFailed(false)}
          />
        </>
      ) : (
        <>
          {!pixels && <Spinner />}
          <GestureDetector gesture={tap}>
            <View
              ref={photoRef}
              collapsable={false}
              style={StyleSheet.absoluteFill}
            >
              <RemoteImage
                uri={uri}
                accessibilityLabel={t('Photo to pick colors from')}
                resizeMode="cover"
                style={StyleSheet.absoluteFill}
                onLoad={handleLoad}
                onError={() => setHasFailed(true)}
              />
            </View>
          </GestureDetector>
        </>
      )}
      {marker && (
        <View
          className="pointer-events-none absolute -ml-4 -mt-4 rounded-full border border-black/40"
          style={{ left: marker.x * width, top: marker.y * height }}
        >
          <View
            className="h-[30px] w-[30px] rounded-full border-[3px] border-white"
            style={{ backgroundColor: marker.hex }}
          />
        </View>
      )}
    </View>
  );
}
