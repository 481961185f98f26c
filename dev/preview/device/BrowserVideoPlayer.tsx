import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  type CSSProperties,
  type ReactElement,
} from 'react';
import type { VideoPlayerProps } from '../../../src/device/videoPlayer';
import { BROKEN_SOURCE, isBlocked } from './airplaneMode';

export function BrowserVideoPlayer({
  uri,
  paused,
  muted,
  resizeMode,
  onBufferingChange,
  onInterrupt,
  onError,
}: VideoPlayerProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const source = useMemo(() => (isBlocked(uri) ? BROKEN_SOURCE : uri), [uri]);

  // A browser refuses to play before the first click. A load failure reaches `onError` instead.
  const handlePlayRejection = useEffectEvent((error: DOMException) => {
    if (error.name === 'NotAllowedError') {
      onInterrupt();
    }
  });

  useEffect(() => {
    if (paused) {
      videoRef.current!.pause();
    } else {
      videoRef.current!.play().catch(error => handlePlayRejection(error));
    }
  }, [paused, uri]);

  const videoStyle: CSSProperties = {
    position: 'absolute',
    width: '100%',
    height: '100%',
    objectFit: resizeMode,
  };
  return (
    <video
      ref={videoRef}
      src={source}
      loop
      playsInline
      muted={muted}
      style={videoStyle}
      onWaiting={() => onBufferingChange(true)}
      onCanPlay={() => onBufferingChange(false)}
      onError={onError}
    />
  );
}
