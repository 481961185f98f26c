import type { Comment } from '@woolgather/domain/engagement/records';
import { createCommentSchema } from '@woolgather/domain/engagement/requests';
import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import {
  completeMention,
  getTypedMention,
} from '@woolgather/domain/users/mentions';
import { validateInput } from '@woolgather/domain/validation/validate';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useComposerText } from '../../hooks/useComposerText';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { queueWrite } from '../../store/outbox/outboxThunks';
import { ErrorText, IconButton, Input, Text } from '../ui';
import { CommentMentions } from './CommentMentions';

interface CommentComposerProps {
  target: EngagementTarget;
  /** The comment being answered. */
  replyTo: Comment | undefined;
  onCancelReply: () => void;
  onPosted: () => void;
}

export function CommentComposer({
  target,
  replyTo,
  onCancelReply,
  onPosted,
}: CommentComposerProps): ReactElement {
  const dispatch = useAppDispatch();
  const [body, setBody] = useComposerText(target.id);
  const typedMention = getTypedMention(body);
  const isEmpty = body.trim() === '';
  const validationError = isEmpty
    ? undefined
    : validateInput(createCommentSchema, { body }).fields?.body;

  function handlePost(): void {
    dispatch(queueWrite('comment', { target, body, replyToId: replyTo?.id }));
    setBody('');
    onPosted();
  }

  return (
    <>
      {typedMention !== null && (
        <CommentMentions
          target={target}
          prefix={typedMention}
          onSelect={username => setBody(completeMention(body, username))}
        />
      )}
      {replyTo && (
        <View className="-my-1 flex-row items-center">
          <Text
            variant="caption"
            tone="soft"
            numberOfLines={1}
            className="flex-1"
          >
            {t('Replying to {{username}}: {{body}}', {
              username: replyTo.author.username,
              body: replyTo.body,
            })}
          </Text>
          <IconButton
            icon={XIcon}
            size={16}
            tone="soft"
            label={t('Cancel the reply')}
            onPress={onCancelReply}
          />
        </View>
      )}
      <ErrorText message={validationError} />
      <View className="flex-row items-end gap-2">
        <Input
          // Mounting again focuses it for a reply.
          key={replyTo?.id}
          autoFocus={replyTo !== undefined}
          aria-label={t('Add a comment')}
          placeholder={t('Add a comment')}
          multiline
          invalid={Boolean(validationError)}
          value={body}
          onChangeText={setBody}
          style={styles.input}
          className="flex-1"
        />
        <IconButton
          icon={ArrowUpIcon}
          label={t('Post comment')}
          variant="filled"
          weight="bold"
          disabled={isEmpty || Boolean(validationError)}
          onPress={handlePost}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 120 } });
