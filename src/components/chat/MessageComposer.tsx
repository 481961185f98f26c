import {
  MAX_MESSAGE_LENGTH,
  type ThreadReference,
} from '@woolgather/domain/chat/threads';
import { countCharacters } from '@woolgather/domain/validation/text';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useComposerText } from '../../hooks/useComposerText';
import { formatNumber, t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { queueWrite } from '../../store/outbox/outboxThunks';
import { ErrorText, IconButton, Input } from '../ui';

interface MessageComposerProps {
  thread: ThreadReference;
  onSend: () => void;
}

export function MessageComposer({
  thread,
  onSend,
}: MessageComposerProps): ReactElement {
  const dispatch = useAppDispatch();
  const [draft, setDraft] = useComposerText(thread.id);
  const body = draft.trim();
  const isTooLong = countCharacters(body) > MAX_MESSAGE_LENGTH;

  function handleSend(): void {
    dispatch(queueWrite('message', { thread, body }));
    setDraft('');
    onSend();
  }

  return (
    <>
      {isTooLong && (
        <ErrorText
          message={t('Use at most {{limit}} characters', {
            limit: formatNumber(MAX_MESSAGE_LENGTH),
          })}
        />
      )}
      <View className="flex-row items-end gap-2">
        <Input
          multiline
          aria-label={t('Message')}
          placeholder={t('Write a message')}
          value={draft}
          onChangeText={setDraft}
          invalid={isTooLong}
          className="flex-1"
          style={styles.input}
        />
        <IconButton
          icon={ArrowUpIcon}
          label={t('Send')}
          variant="filled"
          weight="bold"
          disabled={!body || isTooLong}
          onPress={handleSend}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 132 } });
