import type { Video } from '@woolgather/domain/videos/records';
import { FilmStripIcon } from 'phosphor-react-native/src/icons/FilmStrip';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { UnavailableContent } from '../../components/safety/UnavailableContent';
import {
  Button,
  EmptyState,
  ErrorState,
  Header,
  Screen,
  Spinner,
} from '../../components/ui';
import { useCloseScreen } from '../../hooks/useCloseScreen';
import { useQuery } from '../../hooks/useQuery';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { getErrorStatus } from '../../services/errors';
import { queryVideo } from '../../services/videoEndpoints';
import { PlayerFrame } from './PlayerFrame';
import { useDeleteVideoAction } from './useVideoMenu';
import { VideoPage } from './VideoPage';
import { VideoSheet, type OpenSheet } from './VideoSheet';
import { VideoSkeleton } from './VideoSkeleton';

function UnplayableVideo({
  video,
  onDeleted,
}: {
  video: Video;
  onDeleted: () => void;
}): ReactElement {
  const { label, onPress } = useDeleteVideoAction(video, onDeleted);
  return (
    <Screen
      header={<Header title={t('Your video')} />}
      footer={<Button label={label} variant="secondary" onPress={onPress} />}
    >
      {video.status === 'processing' ? (
        <EmptyState
          icon={FilmStripIcon}
          title={t('Getting your video ready')}
          message={t(
            'This can take a minute or two. You can leave: it goes live by itself.',
          )}
        >
          <Spinner />
        </EmptyState>
      ) : (
        <EmptyState
          icon={WarningCircleIcon}
          title={t('This video couldn’t be prepared')}
          message={t(
            'No one else can see it. Delete it and upload the clip again.',
          )}
        />
      )}
    </Screen>
  );
}

function VideoDetail({
  video,
  sheetName,
  onSheetChange,
}: {
  video: Video;
  sheetName?: OpenSheet['name'];
  onSheetChange: (name?: OpenSheet['name']) => void;
}): ReactElement {
  const { closeScreen } = useCloseScreen();

  if (!video.url) {
    return <UnplayableVideo video={video} onDeleted={closeScreen} />;
  }
  return (
    <>
      <PlayerFrame>
        {isMuted => (
          <VideoPage
            video={video}
            isMuted={isMuted}
            onOpenSheet={({ name }) => onSheetChange(name)}
            onRemoved={closeScreen}
          />
        )}
      </PlayerFrame>
      {sheetName && (
        <VideoSheet
          name={sheetName}
          video={video}
          onClose={() => onSheetChange(undefined)}
        />
      )}
    </>
  );
}

export function VideoDetailScreen({
  route,
  navigation,
}: ScreenProps<'VideoDetail'>): ReactElement {
  const { videoId, section } = route.params;
  const { data: video, error, refetch } = useQuery(queryVideo(videoId));
  const header = <Header title={t('Video')} />;

  if (error && getErrorStatus(error) === 404) {
    return (
      <Screen header={header}>
        <UnavailableContent
          targetType="video"
          targetId={videoId}
          icon={FilmStripIcon}
          title={t('This video isn’t available')}
          action={{
            label: t('Browse videos'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Videos' }),
          }}
        />
      </Screen>
    );
  }
  if (video) {
    return (
      <VideoDetail
        key={videoId}
        video={video}
        sheetName={section}
        onSheetChange={name => navigation.setParams({ section: name })}
      />
    );
  }
  return error ? (
    <Screen header={header}>
      <ErrorState error={error} onRetry={refetch} />
    </Screen>
  ) : (
    <PlayerFrame>{() => <VideoSkeleton />}</PlayerFrame>
  );
}
