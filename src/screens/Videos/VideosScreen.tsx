import { useNavigation } from '@react-navigation/native';
import { MAX_CLIP_SECONDS } from '@woolgather/domain/limits';
import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { VideoCameraIcon } from 'phosphor-react-native/src/icons/VideoCamera';
import { useEffect, useState, type ReactElement } from 'react';
import {
  EmptyState,
  ErrorState,
  Header,
  IconButton,
  Screen,
  showToast,
} from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { useVerifiedAction } from '../../hooks/useVerifiedAction';
import { t } from '../../i18n';
import { getErrorMessage } from '../../services/errors';
import { queryVideos } from '../../services/videoEndpoints';
import { PlayerFrame } from './PlayerFrame';
import { useClipPicker } from './useClipPicker';
import { VideoPager } from './VideoPager';
import { VideoSheet, type OpenSheet } from './VideoSheet';
import { VideoSkeleton } from './VideoSkeleton';

export function VideosScreen(): ReactElement {
  const navigation = useNavigation();
  const runVerified = useVerifiedAction();
  const pickClip = useClipPicker(clip =>
    navigation.navigate('UploadVideo', { clip }),
  );
  const {
    items: videos,
    error,
    isRefreshing,
    refresh,
    loadMore,
  } = usePagedList(queryVideos());
  const [openSheet, setOpenSheet] = useState<OpenSheet>();
  const uploadAction = {
    label: t('Upload video'),
    onPress: () => runVerified(pickClip),
  };
  const reloadErrorMessage =
    videos && error ? getErrorMessage(error) : undefined;

  useEffect(() => {
    if (reloadErrorMessage && navigation.isFocused()) {
      showToast(reloadErrorMessage, { tone: 'error' });
    }
  }, [reloadErrorMessage, navigation]);

  if (videos ? videos.length === 0 : error) {
    return (
      <Screen
        header={
          <Header
            title={t('Videos')}
            variant="root"
            actions={
              <IconButton
                icon={ArrowClockwiseIcon}
                label={t('Refresh')}
                onPress={refresh}
              />
            }
          />
        }
      >
        {videos ? (
          <EmptyState
            icon={VideoCameraIcon}
            title={t('No videos yet')}
            message={t(
              'Show a stitch, a trick or a finished piece in up to {{seconds}} seconds.',
              { seconds: MAX_CLIP_SECONDS },
            )}
            action={uploadAction}
          />
        ) : (
          <ErrorState error={error} onRetry={refresh} />
        )}
      </Screen>
    );
  }

  return (
    <>
      <PlayerFrame
        title={t('Videos')}
        actions={
          <>
            <IconButton
              icon={ArrowClockwiseIcon}
              label={t('Refresh')}
              variant="overlay"
              onPress={refresh}
            />
            <IconButton icon={PlusIcon} variant="overlay" {...uploadAction} />
          </>
        }
      >
        {isMuted =>
          videos && !isRefreshing ? (
            <VideoPager
              videos={videos}
              isMuted={isMuted}
              onOpenSheet={setOpenSheet}
              onEndReached={loadMore}
            />
          ) : (
            <VideoSkeleton />
          )
        }
      </PlayerFrame>
      {openSheet && (
        <VideoSheet {...openSheet} onClose={() => setOpenSheet(undefined)} />
      )}
    </>
  );
}
