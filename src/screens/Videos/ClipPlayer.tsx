import { useIsFocused } from '@react-navigation/native';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { Button, Icon, Spinner, Text } from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import type { VideoPlayerProps } from '../../device/videoPlayer';
import { useIsAppActive } from '../../hooks/useIsAppActive';
import { useIsOnline } from '../../hooks/useIsOnline';
import { t } from '../../i18n';

interface ClipPlayerProps {
  uri: string;
  posterUri?: string | null;
  isMuted: boolean;
  /** False for a pager's neighboring page, which loads but does not play. */
  isVisible?: boolean;
  resizeMode?: VideoPlayerProps['resizeMode'];
}

function PlaybackError({ onRetry }: { onRetry: () => void }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View className="absolute inset-0 items-center justify-center gap-3 bg-black/70 px-16">
      <Text role="alert" tone="white" weight="semibold" className="text-center">
        {isOnline ? t('This video couldn’t be played') : t('No connection')}
      </Text>
      <Button label={t('Try again')} size="small" onPress={onRetry} />
    </View>
  );
}

/** Fills its parent. It plays only while it can be seen, and waits for a tap under Reduce Motion. */
export function ClipPlayer({
  uri,
  posterUri,
  isMuted,
  isVisible = true,
  resizeMode = 'contain',
}: ClipPlayerProps): ReactElement {
  const { RemoteImage, VideoPlayer } = useDevice();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const [isPaused, setIsPaused] = useState(useReducedMotion());
  const [isBuffering, setIsBuffering] = useState(true);
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View className="absolute inset-0 bg-black">
      {posterUri ? (
        <RemoteImage
          uri={posterUri}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {hasFailed ? (
        <PlaybackError onRetry={() => setHasFailed(false)} />
      ) : (
        <>
          <VideoPlayer
            uri={uri}
            paused={isPaused || !isVisible || !isFocused || !isAppActive}
            muted={isMuted}
            resizeMode={resizeMode}
            onBufferingChange={setIsBuffering}
            onInterrupt={() => setIsPaused(true)}
            onError={() => setHasFailed(true)}
          />
          <Pressable
            role="button"
            aria-label={isPaused ? t('Play') : t('Pause')}
            className="absolute inset-0 items-center justify-center"
            onPress={() => setIsPaused(!isPaused)}
          >
            {(isPaused || isBuffering) && (
              <View
                aria-hidden
                className="h-16 w-16 items-center justify-center rounded-full bg-black/60"
              >
                {isPaused ? (
                  <Icon icon={PlayIcon} size={28} tone="white" weight="fill" />
                ) : (
                  <Spinner tone="white" />
                )}
              </View>
            )}
          </Pressable>
        </>
      )}
    </View>
  );
}
