import type { ReactElement } from 'react';
import { Image, PixelRatio, StyleSheet } from 'react-native';

export interface Size {
  width: number;
  height: number;
}

interface PageImageProps {
  uri: string;
  /** Of the image, in pixels. */
  resolution: Size;
  /** As shown, from the parent's top left corner. */
  width: number;
}

/** A phone decodes an image at its layout size, so the page is laid out at its full resolution and then scaled. */
export function PageImage({
  uri,
  resolution,
  width,
}: PageImageProps): ReactElement {
  const fullWidth = resolution.width / PixelRatio.get();
  const fullHeight = resolution.height / PixelRatio.get();
  return (
    <Image
      aria-hidden
      source={{ uri }}
      fadeDuration={0}
      resizeMethod="none"
      style={[
        styles.image,
        {
          width: fullWidth,
          height: fullHeight,
          transform: [{ scale: width / fullWidth }],
        },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  image: { position: 'absolute', top: 0, left: 0, transformOrigin: 'top left' },
});
