import { useNavigation } from '@react-navigation/native';
import type { Video } from '@woolgather/domain/videos/records';
import { useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { HiddenNotice } from '../../components/safety/HiddenNotice';
import { Avatar, Text, Touchable } from '../../components/ui';
import { formatRelativeTime } from '../../i18n/dates';

const COLLAPSED_LINE_COUNT = 2;

export function VideoCaption({ video }: { video: Video }): ReactElement {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const { username } = video.owner;

  return (
    <View pointerEvents="box-none" className="flex-1">
      {video.status === 'hidden' && (
        <HiddenNotice targetType="video" targetId={video.id} className="mb-2" />
      )}
      <Touchable
        role="link"
        className="min-h-touch max-w-full flex-row items-center gap-2.5 self-start"
        onPress={() => navigation.navigate('Profile', { username })}
      >
        <Avatar user={video.owner} size={36} />
        <View className="shrink">
          <Text weight="semibold" tone="white" numberOfLines={1}>
            {username}
          </Text>
          <Text variant="micro" tone="white">
            {formatRelativeTime(video.createdAt)}
          </Text>
        </View>
      </Touchable>
      {video.caption ? (
        <ScrollView
          nestedScrollEnabled
          scrollEnabled={isExpanded}
          className="mt-1.5 max-h-56 grow-0"
        >
          <Touchable
            aria-expanded={isExpanded}
            pressedScale={1}
            className="min-h-touch"
            onPress={() => setIsExpanded(!isExpanded)}
          >
            <Text
              tone="white"
              numberOfLines={isExpanded ? undefined : COLLAPSED_LINE_COUNT}
            >
              {video.caption}
            </Text>
          </Touchable>
        </ScrollView>
      ) : null}
    </View>
  );
}
