import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Video } from 'react-native-video';
import type { VideoPlayerProps } from '../videoPlayer';

export function NativeVideoPlayer({
  uri,
  onBufferingChange,
  onInterrupt,
  ...props
}: VideoPlayerProps): ReactElement {
  const source = useMemo(() => ({ uri }), [uri]);
  return (
    <Video
      source={source}
      repeat
      // Otherwise the sound button would do nothing on a silenced iPhone.
      ignoreSilentSwitch="ignore"
      shutterColor="transparent"
      style={StyleSheet.absoluteFill}
      onBuffer={({ isBuffering }) => onBufferingChange(isBuffering)}
      onReadyForDisplay={() => onBufferingChange(false)}
      onAudioBecomingNoisy={onInterrupt}
      // Android keeps playing through a ringing call. A paused player also loses the focus, to the next one.
      onAudioFocusChanged={({ hasAudioFocus }) => {
        if (!hasAudioFocus && !props.paused) {
          onInterrupt();
        }
      }}
      {...props}
    />
  );
}
