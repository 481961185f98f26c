import {
  useEffect,
  useMemo,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { RemoteImageProps } from '../../../src/device/remoteImage';
import { BROKEN_SOURCE, isBlocked } from './airplaneMode';

/** Marks an image that a phone would have in its disk cache. */
function getCacheKey(uri: string): string {
  return `image:${uri.slice(0, 200)}`;
}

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
  const isUnavailable = useMemo(
    () => isBlocked(uri) && !sessionStorage.getItem(getCacheKey(uri)),
    [uri],
  );
  const plainSource = isUnavailable ? BROKEN_SOURCE : uri;
  return authorization ? source : plainSource;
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
  const [failedSource, setFailedSource] = useState<string>();
  const imageStyle: CSSProperties = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: resizeMode,
    // A phone shows no icon or alternative text for an image that is loading or failed to load.
    color: 'transparent',
    opacity: source && source === failedSource ? 0 : 1,
  };
  return (
    <View style={[styles.frame, style]}>
      <img
        key={uri}
        src={source}
        alt={accessibilityLabel}
        draggable={false}
        style={imageStyle}
        onLoad={({ currentTarget: image }) => {
          sessionStorage.setItem(getCacheKey(uri), 'loaded');
          onLoad?.({ width: image.naturalWidth, height: image.naturalHeight });
        }}
        onError={() => {
          setFailedSource(source);
          onError?.();
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({ frame: { overflow: 'hidden' } });
