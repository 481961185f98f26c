import type { ImageStyle, StyleProp } from 'react-native';

/** An image cached on disk. Without `accessibilityLabel` it is decorative. */
export interface RemoteImageProps {
  /** A media URL or a local file's URI. */
  uri: string;
  style?: StyleProp<ImageStyle>;
  resizeMode?: 'cover' | 'contain';
  accessibilityLabel?: string;
  onLoad?: () => void;
  onError?: () => void;
}
