import { splitMentions } from '@woolgather/domain/users/mentions';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { joinFacts, t } from '../../i18n';
import { SpoilerCover } from '../SpoilerCover';
import { Photo, Text, type Tone } from '../ui';
import type { ChatRow } from './chatRows';
import { getTopicLabel, type GroupChat } from './chatTopics';
import { QuotedMessage } from './QuotedMessage';

interface MessageBubbleProps extends Pick<
  ChatRow,
  'message' | 'isOwn' | 'startsGroup'
> {
  group: GroupChat | undefined;
}

function getBubbleClass({ message, isOwn }: MessageBubbleProps): string {
  if (message.status !== 'sent') {
    return `bg-well ${message.status === 'failed' ? 'border-danger' : 'border-line'}`;
  }
  return isOwn ? 'border-ink bg-ink' : 'border-line bg-card';
}

function getHeading({ message, isOwn, group }: MessageBubbleProps): string {
  const sender =
    !isOwn && message.status === 'sent' ? message.sender : undefined;
  return joinFacts([
    sender?.username,
    sender?.id === group?.hostId && t('Host'),
    group?.clues &&
      message.stepId &&
      getTopicLabel(group.clues, message.stepId),
  ]);
}

function MessageText({
  body,
  tone,
}: {
  body: string;
  tone: Tone;
}): ReactElement {
  return (
    <Text tone={tone}>
      {splitMentions(body).map(({ text, username }, index) =>
        username ? (
          <Text
            key={index}
            weight="semibold"
            tone={tone === 'ink' ? 'accent' : tone}
          >
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function MessageBubble(props: MessageBubbleProps): ReactElement {
  const { message, isOwn, startsGroup, group } = props;
  const isInverted = isOwn && message.status === 'sent';
  const secondaryTone = isInverted ? 'page' : 'soft';
  const heading = group && startsGroup ? getHeading(props) : '';

  return (
    <View
      className={`min-h-touch min-w-touch max-w-full justify-center gap-1 rounded-lg border px-3 py-2 ${getBubbleClass(props)}`}
    >
      {heading !== '' && (
        <Text variant="caption" weight="medium" tone={secondaryTone}>
          {heading}
        </Text>
      )}
      {message.status === 'sent' && message.spoiler ? (
        <SpoilerCover
          className="mb-1 w-56 max-w-full rounded-sm"
          label={
            group?.clues
              ? t('{{topic}} spoiler · tap to show', {
                  topic: getTopicLabel(group.clues, message.stepId),
                })
              : t('Spoiler · tap to show')
          }
        />
      ) : (
        <>
          {message.replyToId ? (
            <QuotedMessage
              quote={message.replyTo ?? null}
              tone={secondaryTone}
            />
          ) : null}
          {message.photoUrl ? (
            <Photo
              uri={message.thumbUrl ?? message.photoUrl}
              label={t('Photo')}
              className="my-0.5 h-44 w-56 max-w-full rounded-sm"
            />
          ) : null}
          {message.body !== '' && (
            <MessageText
              body={message.body}
              tone={isInverted ? 'page' : 'ink'}
            />
          )}
        </>
      )}
    </View>
  );
}
