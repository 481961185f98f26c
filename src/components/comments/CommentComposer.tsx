import { createCommentSchema } from '@woolgather/domain/engagement/requests';
import type { EngagementTarget } from '@woolgather/domain/engagement/targets';
import { validateInput } from '@woolgather/domain/validation/validate';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { v4 as createUuid } from 'uuid';
import { t } from '../../i18n';
import { useCreateCommentMutation } from '../../services/engagementEndpoints';
import { getErrorMessage, getFieldErrors } from '../../services/errors';
import { ErrorText, IconButton, Input } from '../ui';

interface CommentComposerProps {
  target: EngagementTarget;
  initialText: string;
  onChangeText: (text: string) => void;
  onPosted: () => void;
}

export function CommentComposer({
  target,
  initialText,
  onChangeText,
  onPosted,
}: CommentComposerProps): ReactElement {
  // The id changes with the text, so sending the same text again after a lost reply stores one comment.
  const [request, setRequest] = useState(() => ({
    id: createUuid(),
    body: initialText,
  }));
  const [createComment, { isLoading, error }] = useCreateCommentMutation();
  const isEmpty = request.body.trim() === '';
  const validationError = isEmpty
    ? undefined
    : validateInput(createCommentSchema, request).fields?.body;
  const requestError =
    error && (getFieldErrors(error).body ?? getErrorMessage(error));

  function handleChangeText(body: string): void {
    setRequest({ id: createUuid(), body });
    onChangeText(body);
  }

  async function handlePost(): Promise<void> {
    const { data: comment } = await createComment({ target, ...request });
    if (comment) {
      handleChangeText('');
      onPosted();
    }
  }

  return (
    <>
      <ErrorText message={validationError ?? requestError} />
      <View className="flex-row items-end gap-2">
        <Input
          aria-label={t('Add a comment')}
          placeholder={t('Add a comment')}
          multiline
          invalid={Boolean(validationError)}
          value={request.body}
          onChangeText={isLoading ? undefined : handleChangeText}
          style={styles.input}
          className="flex-1"
        />
        <IconButton
          icon={ArrowUpIcon}
          label={t('Post comment')}
          variant="filled"
          weight="bold"
          disabled={isEmpty || isLoading || Boolean(validationError)}
          onPress={handlePost}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 120 } });
