import FastImage, { type FastImageProps } from '@d11/react-native-fast-image';
import type { ReactElement } from 'react';
import type { RemoteImageProps } from '../remoteImage';

export function NativeRemoteImage({
  uri,
  style,
  ...props
}: RemoteImageProps): ReactElement {
  return (
    <FastImage
      source={{ uri }}
      style={style as FastImageProps['style']}
      accessible={props.accessibilityLabel !== undefined}
      accessibilityRole="image"
      {...props}
    />
  );
}
