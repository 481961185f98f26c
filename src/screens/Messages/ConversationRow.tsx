import { useNavigation } from '@react-navigation/native';
import type { Conversation } from '@woolgather/domain/chat/records';
import { BellSlashIcon } from 'phosphor-react-native/src/icons/BellSlash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useUnsentStatus } from '../../components/chat/useUnsentStatus';
import { Avatar, Badge, Icon, Text, Touchable } from '../../components/ui';
import { t } from '../../i18n';
import { formatRelativeTime } from '../../i18n/dates';

function formatPreview({ lastMessage, peer }: Conversation): string {
  if (!lastMessage) {
    return t('No messages yet');
  }
  const body = lastMessage.body.replace(/\s+/g, ' ') || t('Photo');
  return lastMessage.senderId === peer.id ? body : t('You: {{body}}', { body });
}

export function ConversationRow({
  conversation,
}: {
  conversation: Conversation;
}): ReactElement {
  const navigation = useNavigation();
  const { id, peer, unreadCount } = conversation;
  const unsentStatus = useUnsentStatus(id);
  const preview = unsentStatus?.label ?? formatPreview(conversation);
  const previewTone = unreadCount > 0 ? 'ink' : 'soft';
  const time = formatRelativeTime(conversation.lastMessageAt);
  const labelValues = { username: peer.username, unreadCount, time, preview };

  return (
    <Touchable
      aria-label={
        unreadCount > 0
          ? t(
              '{{username}}, {{unreadCount}} unread, {{time}}. {{preview}}',
              labelValues,
            )
          : t('{{username}}, {{time}}. {{preview}}', labelValues)
      }
      pressedScale={0.99}
      className="flex-row items-center gap-3 p-3"
      onPress={() =>
        navigation.navigate('Conversation', { conversationId: id })
      }
    >
      <Avatar user={peer} size={44} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text weight="semibold" numberOfLines={1} className="max-w-full">
            {peer.username}
          </Text>
          <Text variant="micro" tone="soft">
            {time}
          </Text>
        </View>
        <View className="flex-row items-center gap-2">
          <Text
            variant="label"
            tone={unsentStatus?.tone ?? previewTone}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </Text>
          {conversation.muted && (
            <Icon icon={BellSlashIcon} size={16} tone="soft" />
          )}
          <Badge count={unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}
