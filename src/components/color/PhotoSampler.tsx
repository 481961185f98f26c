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
const CAPTURE_EDGE = 144;

interface Size {
  width: number;
  height: number;
}

function fitInSquare({ width, height }: Size, edge: number): Size {
  const scale = edge / Math.max(width, height);
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

interface PhotoSamplerProps {
  /** Must not change while mounted: use it as the `key` too. */
  uri: string;
  onCapture?: (pixels: Pixels) => void;
  onPick: (hex: string) => void;
}

/** A whole photo, within a square as wide as the content column. A tap on it picks the color there. */
export function PhotoSampler({
  uri,
  onCapture,
  onPick,
}: PhotoSamplerProps): ReactElement {
  const { RemoteImage, haptics, viewCapture } = useDevice();
  const boxWidth = useResponsive().columnWidth - 2 * SCREEN_PADDING;
  const [photoSize, setPhotoSize] = useState({ width: 1, height: 1 });
  const { width, height } = fitInSquare(photoSize, boxWidth);
  const photoRef = useRef<View>(null);
  const [pixels, setPixels] = useState<Pixels>();
  const [hasFailed, setHasFailed] = useState(false);
  const [marker, setMarker] = useState<RelativePoint & { hex: string }>();

  async function handleLoad(size: Size): Promise<void> {
    setPhotoSize(size);
    // One frame lays the photo out, and the next draws it.
    await new Promise(requestAnimationFrame);
    await new Promise(requestAnimationFrame);
    if (!photoRef.current) {
      return;
    }
    try {
      const capturedPixels = await viewCapture.capturePixels(
        photoRef.current,
        fitInSquare(size, CAPTURE_EDGE),
      );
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
      style={{ width: boxWidth, height }}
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
              className="absolute"
              style={{ width, height }}
            >
              <RemoteImage
                uri={uri}
                accessibilityLabel={t('Photo to pick colors from')}
                resizeMode="contain"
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
          style={{
            left: (boxWidth - width) / 2 + marker.x * width,
            top: marker.y * height,
          }}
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
