import type { CSSProperties, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { RemoteImageProps } from '../../../src/device/remoteImage';

export function BrowserRemoteImage({
  uri,
  style,
  resizeMode = 'cover',
  accessibilityLabel = '',
  onLoad,
  onError,
}: RemoteImageProps): ReactElement {
  const imageStyle: CSSProperties = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: resizeMode,
    // A phone shows no alternative text for an image that failed to load.
    color: 'transparent',
  };
  return (
    <View style={[styles.frame, style]}>
      <img
        key={uri}
        src={uri}
        alt={accessibilityLabel}
        draggable={false}
        style={imageStyle}
        onLoad={() => onLoad?.()}
        onError={() => onError?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
