import { createCommentSchema } from '@woolgather/domain/engagement/requests';
import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import { validateInput } from '@woolgather/domain/validation/validate';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useComposerText } from '../../hooks/useComposerText';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { queueWrite } from '../../store/outbox/outboxThunks';
import { ErrorText, IconButton, Input } from '../ui';

interface CommentComposerProps {
  target: EngagementTarget;
  onPosted: () => void;
}

export function CommentComposer({
  target,
  onPosted,
}: CommentComposerProps): ReactElement {
  const dispatch = useAppDispatch();
  const [body, setBody] = useComposerText(target.id);
  const isEmpty = body.trim() === '';
  const validationError = isEmpty
    ? undefined
    : validateInput(createCommentSchema, { body }).fields?.body;

  function handlePost(): void {
    dispatch(queueWrite('comment', { target, body }));
    setBody('');
    onPosted();
  }

  return (
    <>
      <ErrorText message={validationError} />
      <View className="flex-row items-end gap-2">
        <Input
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
