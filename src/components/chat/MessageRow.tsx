import { useNavigation } from '@react-navigation/native';
import type { UserSummary } from '@woolgather/domain/users/records';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { joinFacts, t } from '../../i18n';
import { formatRelativeDay, formatTime } from '../../i18n/dates';
import { getErrorMessage } from '../../services/errors';
import { getHiddenLabel, useContentStatus } from '../safety/useContentStatus';
import { Avatar, Icon, Text, Touchable } from '../ui';
import type { ChatMessage, ChatRow } from './chatRows';
import type { GroupChat } from './chatTopics';
import { MessageBubble } from './MessageBubble';

function Separator({
  row: { message, startsDay, startsUnread },
}: {
  row: ChatRow;
}): ReactElement {
  const labels = [
    startsDay && formatRelativeDay(message.createdAt),
    startsUnread && t('New messages'),
  ];
  const lineClass = `h-px flex-1 ${startsUnread ? 'bg-accent' : 'bg-line'}`;
  return (
    <View className="flex-row items-center gap-3 pb-1 pt-4">
      <View className={lineClass} />
      <Text
        variant="micro"
        weight="semibold"
        tone={startsUnread ? 'accent' : 'soft'}
        className="shrink text-center"
      >
        {joinFacts(labels)}
      </Text>
      <View className={lineClass} />
    </View>
  );
}

function SenderLink({ sender }: { sender: UserSummary }): ReactElement {
  const navigation = useNavigation();
  const { username } = sender;
  return (
    <Touchable
      aria-label={t('Open {{username}}’s profile', { username })}
      className="h-touch w-touch"
      onPress={() => navigation.navigate('Profile', { username })}
    >
      <Avatar user={sender} size={36} />
    </Touchable>
  );
}

function getCaption(
  { message, endsGroup }: ChatRow,
  hiddenLabel: string,
): string | undefined {
  switch (message.status) {
    case 'sending':
      return t('Sending…');
    case 'failed':
      return message.failure
        ? t('Failed to send: {{reason}} · Tap to retry', {
            reason: getErrorMessage(message.failure),
          })
        : t('Failed to send · Tap to retry');
    case 'sent':
      if (message.hidden) {
        return t('{{hiddenLabel}} · Only you can see this', { hiddenLabel });
      }
      return endsGroup ? formatTime(message.createdAt) : undefined;
  }
}

interface MessageRowProps extends ChatRow {
  /** In a group, others' messages carry a name and an avatar. */
  group: GroupChat | undefined;
  onPress: (message: ChatMessage) => void;
  onOpenMenu: (message: ChatMessage) => void;
}

export const MessageRow = memo(function MessageRowContent({
  group,
  onPress,
  onOpenMenu,
  ...row
}: MessageRowProps): ReactElement {
  const { message, isOwn, startsGroup } = row;
  const sender =
    group && !isOwn && message.status === 'sent' ? message.sender : undefined;
  const status = useContentStatus(
    message.status === 'sent' && message.hidden
      ? { targetType: 'message', targetId: message.id }
      : undefined,
  );
  const caption = getCaption(row, getHiddenLabel(status));
  const isFailed = message.status === 'failed';

  return (
    <View>
      {(row.startsDay || row.startsUnread) && <Separator row={row} />}
      <View
        className={`flex-row items-start ${isOwn ? 'justify-end pl-12' : 'pr-10'} ${startsGroup ? 'pt-2.5' : 'pt-1'}`}
      >
        {sender && (
          <View className="w-touch">
            {startsGroup && <SenderLink sender={sender} />}
          </View>
        )}
        <Touchable
          pressedScale={0.99}
          disabled={message.status === 'sending'}
          accessibilityHint={isOwn ? t('Sent by you') : undefined}
          className={`shrink gap-1 ${isOwn ? 'items-end' : 'items-start'}`}
          onPress={() => onPress(message)}
          onLongPress={() => onOpenMenu(message)}
        >
          <MessageBubble {...row} group={group} />
          {caption ? (
            <View className="max-w-full flex-row items-center gap-1 px-1">
              {isFailed && (
                <Icon
                  icon={WarningCircleIcon}
                  size={14}
                  tone="danger"
                  weight="fill"
                />
              )}
              <Text
                variant="micro"
                tone={isFailed ? 'danger' : 'soft'}
                className="shrink"
              >
                {caption}
              </Text>
            </View>
          ) : null}
        </Touchable>
      </View>
    </View>
  );
});
