import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { Video } from '@woolgather/domain/videos/records';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  getHiddenLabel,
  useContentStatus,
} from '../../components/safety/useContentStatus';
import {
  Icon,
  Photo,
  SectionLabel,
  Spinner,
  Tag,
  Touchable,
} from '../../components/ui';
import { usePagedList } from '../../hooks/usePagedList';
import { t } from '../../i18n';
import { formatDate } from '../../i18n/dates';
import { queryVideos } from '../../services/videoEndpoints';

function useTileLabel({ id, status, durationSec }: Video): string {
  const contentStatus = useContentStatus(
    status === 'hidden' ? { targetType: 'video', targetId: id } : undefined,
  );
  switch (status) {
    case 'processing':
      return t('Processing');
    case 'failed':
      return t('Failed');
    case 'hidden':
      return getHiddenLabel(contentStatus);
    case 'published':
      return t('{{durationSec}} s', { durationSec });
  }
}

function VideoTile({ video }: { video: Video }): ReactElement {
  const navigation = useNavigation();
  const label = useTileLabel(video);

  return (
    <Touchable
      aria-label={t('Video: {{name}}, {{label}}', {
        name: video.caption || formatDate(video.createdAt),
        label,
      })}
      className="mx-1 h-40 w-28 items-center justify-center overflow-hidden rounded-lg bg-well"
      onPress={() => navigation.navigate('VideoDetail', { videoId: video.id })}
    >
      {video.thumbUrl ? (
        <Photo uri={video.thumbUrl} className="absolute inset-0" />
      ) : null}
      {video.status === 'processing' && <Spinner />}
      {video.status === 'failed' && (
        <Icon icon={WarningCircleIcon} size={28} tone="danger" />
      )}
      <View className="absolute inset-x-1.5 bottom-1.5 items-start">
        <Tag
          label={label}
          icon={video.status === 'published' ? PlayIcon : undefined}
          variant="overlay"
        />
      </View>
    </Touchable>
  );
}

// The key keeps a recycled cell from inheriting another video's polling state.
function renderTile({ item }: { item: Video }): ReactElement {
  return <VideoTile key={item.id} video={item} />;
}

/** A member's videos in one scrolling row. Renders nothing if they have none. */
export function ProfileVideos({
  ownerId,
}: {
  ownerId: string;
}): ReactElement | null {
  const { items, loadMore } = usePagedList(queryVideos(ownerId));
  if (!items?.length) {
    return null;
  }
  return (
    <View className="gap-2 pb-4 pt-1">
      <SectionLabel>{t('Videos')}</SectionLabel>
      <View className="-mx-4 h-40">
        <FlashList
          horizontal
          data={items}
          keyExtractor={video => video.id}
          renderItem={renderTile}
          onEndReached={loadMore}
          maintainVisibleContentPosition={{ disabled: true }}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 12 } });
