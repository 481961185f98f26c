import type { ImageStyle, StyleProp } from 'react-native';

/** An image cached on disk. Without `accessibilityLabel` it is decorative. */
export interface RemoteImageProps {
  /** A media URL or a local file's URI. */
  uri: string;
  /** The value of the request's Authorization header. */
  authorization?: string;
  style?: StyleProp<ImageStyle>;
  resizeMode?: 'cover' | 'contain';
  accessibilityLabel?: string;
  /** `size` has the image's proportions only under `contain`, since Android crops before it reports. */
  onLoad?: (size: { width: number; height: number }) => void;
  onError?: () => void;
}
