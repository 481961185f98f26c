import {
  useEffect,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { RemoteImageProps } from '../../../src/device/remoteImage';

const BROKEN_SOURCE = 'data:,';

/** An `img` sends no Authorization header, so such an image is fetched first. */
function useImageSource(
  uri: string,
  authorization: string | undefined,
): string | undefined {
  const [source, setSource] = useState<string>();
  useEffect(() => {
    if (!authorization) {
      return undefined;
    }
    const objectUrl = fetch(uri, { headers: { authorization } })
      .then(response => response.blob())
      .then(URL.createObjectURL, () => BROKEN_SOURCE);
    objectUrl.then(setSource);
    return () => {
      objectUrl.then(URL.revokeObjectURL);
    };
  }, [uri, authorization]);
  return authorization ? source : uri;
}

export function BrowserRemoteImage({
  uri,
  authorization,
  style,
  resizeMode = 'cover',
  accessibilityLabel = '',
  onLoad,
  onError,
}: RemoteImageProps): ReactElement {
  const source = useImageSource(uri, authorization);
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
        src={source}
        alt={accessibilityLabel}
        draggable={false}
        style={imageStyle}
        onLoad={({ currentTarget: image }) =>
          onLoad?.({ width: image.naturalWidth, height: image.naturalHeight })
        }
        onError={() => onError?.()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
