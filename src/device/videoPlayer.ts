/** Fills its parent and loops. It is transparent until it has a frame. */
export interface VideoPlayerProps {
  /** A media URL or a local file's URI. */
  uri: string;
  paused: boolean;
  muted: boolean;
  resizeMode: 'cover' | 'contain';
  onBufferingChange: (isBuffering: boolean) => void;
  /** Called when the system wants playback paused, as when headphones are unplugged. */
  onInterrupt: () => void;
  onError: () => void;
}
