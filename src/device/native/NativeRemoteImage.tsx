import FastImage, { type FastImageProps } from '@d11/react-native-fast-image';
import type { ReactElement } from 'react';
import type { RemoteImageProps } from '../remoteImage';

export function NativeRemoteImage({
  uri,
  authorization,
  style,
  onLoad,
  ...props
}: RemoteImageProps): ReactElement {
  return (
    <FastImage
      source={{ uri, headers: authorization ? { authorization } : undefined }}
      style={style as FastImageProps['style']}
      accessible={props.accessibilityLabel !== undefined}
      accessibilityRole="image"
      onLoad={onLoad && (event => onLoad(event.nativeEvent))}
      {...props}
    />
  );
}
