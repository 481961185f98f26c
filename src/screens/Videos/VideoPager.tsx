import type { Video } from '@woolgather/domain/videos/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { useQuery } from '../../hooks/useQuery';
import { queryVideo } from '../../services/videoEndpoints';
import { VideoPage, type VideoPageProps } from './VideoPage';

const LOAD_MORE_THRESHOLD = 5;

interface VideoPagerProps extends Pick<
  VideoPageProps,
  'isMuted' | 'onOpenSheet'
> {
  /** Must not be empty. */
  videos: Video[];
  onEndReached: () => void;
}

export function VideoPager({
  videos,
  onEndReached,
  ...pageProps
}: VideoPagerProps): ReactElement {
  const { Pager } = useDevice();
  const [selection, setSelection] = useState({
    index: 0,
    videoId: videos[0].id,
    pagerKey: 0,
  });

  // Brings the visible video's counts up to date without reloading the list.
  useQuery(queryVideo(selection.videoId));

  // A reload moved or removed the selected video. The pager counts by index, so it restarts on that video or the next.
  if (videos[selection.index]?.id !== selection.videoId) {
    const movedIndex = videos.findIndex(
      video => video.id === selection.videoId,
    );
    const index =
      movedIndex === -1
        ? Math.min(selection.index, videos.length - 1)
        : movedIndex;
    setSelection({
      index,
      videoId: videos[index].id,
      pagerKey: selection.pagerKey + 1,
    });
  }

  function handlePageSelected(index: number): void {
    setSelection({ ...selection, index, videoId: videos[index].id });
    if (videos.length - index <= LOAD_MORE_THRESHOLD) {
      onEndReached();
    }
  }

  return (
    <Pager
      key={selection.pagerKey}
      orientation="vertical"
      initialPage={selection.index}
      onPageSelected={handlePageSelected}
      style={StyleSheet.absoluteFill}
    >
      {videos.map((video, index) => (
        <View key={video.id} collapsable={false}>
          {Math.abs(index - selection.index) <= 1 && (
            <VideoPage
              video={video}
              isVisible={index === selection.index}
              {...pageProps}
            />
          )}
        </View>
      ))}
    </Pager>
  );
}
