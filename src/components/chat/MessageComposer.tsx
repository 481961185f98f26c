import type { MessageQuote } from '@woolgather/domain/chat/records';
import {
  MAX_MESSAGE_LENGTH,
  type ThreadReference,
} from '@woolgather/domain/chat/threads';
import { resolveMessageStepId } from '@woolgather/domain/kals/spoilers';
import {
  completeMention,
  getTypedMention,
} from '@woolgather/domain/users/mentions';
import { countCharacters } from '@woolgather/domain/validation/text';
import { ArrowUpIcon } from 'phosphor-react-native/src/icons/ArrowUp';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import {
  useEffect,
  useRef,
  useState,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useComposerText } from '../../hooks/useComposerText';
import { formatNumber, t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { queueWrite } from '../../store/outbox/outboxThunks';
import { usePhotoUpload } from '../hooks/usePhotoUpload';
import { ErrorText, IconButton, Input, Photo, ProgressBar } from '../ui';
import type { ChatClues } from './chatTopics';
import { MentionSuggestions } from './MentionSuggestions';
import { QuotedMessage } from './QuotedMessage';
import { TopicPicker } from './TopicPicker';

interface MessageComposerProps {
  thread: ThreadReference;
  clues: ChatClues | undefined;
  /** The clue that the list is filtered by, which is then the default topic. */
  filterStepId: string | null | undefined;
  replyTo: MessageQuote | undefined;
  onCancelReply: () => void;
  onSend: (stepId: string | null | undefined) => void;
}

interface AttachmentProps {
  removeLabel: string;
  onRemove: () => void;
  children: ReactNode;
}

function Attachment({
  removeLabel,
  onRemove,
  children,
}: AttachmentProps): ReactElement {
  return (
    <View className="flex-row items-center justify-between gap-2">
      {children}
      <IconButton
        icon={XIcon}
        size={18}
        tone="soft"
        label={removeLabel}
        onPress={onRemove}
      />
    </View>
  );
}

export function MessageComposer({
  thread,
  clues,
  filterStepId,
  replyTo,
  onCancelReply,
  onSend,
}: MessageComposerProps): ReactElement {
  const dispatch = useAppDispatch();
  const inputRef = useRef<ComponentRef<typeof TextInput>>(null);
  const [draft, setDraft] = useComposerText(thread.id);
  const [photoUrl, setPhotoUrl] = useComposerText(`${thread.id}:photoUrl`);
  const upload = usePhotoUpload(photo => setPhotoUrl(photo.url));
  const [chosenStepId, setChosenStepId] = useState<string | null>();
  const body = draft.trim();
  const isTooLong = countCharacters(body) > MAX_MESSAGE_LENGTH;
  const typedMention = thread.kind === 'kal' ? getTypedMention(draft) : null;
  const stepId =
    clues &&
    resolveMessageStepId(clues.schedule, clues.progress, {
      stepId:
        chosenStepId === undefined ? (filterStepId ?? undefined) : chosenStepId,
      parentStepId: replyTo?.stepId,
      hasPhoto: photoUrl !== '',
    });

  useEffect(() => {
    if (replyTo) {
      inputRef.current?.focus();
    }
  }, [replyTo]);

  function handleSend(): void {
    dispatch(
      queueWrite('message', {
        thread,
        body,
        photoUrl: photoUrl || undefined,
        replyToId: replyTo?.id,
        replyTo,
        stepId,
      }),
    );
    setDraft('');
    setPhotoUrl('');
    setChosenStepId(undefined);
    onSend(stepId);
  }

  return (
    <>
      {replyTo && (
        <Attachment
          removeLabel={t('Cancel the reply')}
          onRemove={onCancelReply}
        >
          <QuotedMessage quote={replyTo} />
        </Attachment>
      )}
      {photoUrl !== '' && (
        <Attachment
          removeLabel={t('Remove the photo')}
          onRemove={() => setPhotoUrl('')}
        >
          <Photo
            uri={photoUrl}
            label={t('Photo to send')}
            className="h-14 w-14 rounded-sm"
          />
        </Attachment>
      )}
      {upload.isUploading && (
        <ProgressBar percent={upload.percent} label={t('Uploading photo')} />
      )}
      {typedMention !== null && (
        <MentionSuggestions
          kalId={thread.id}
          prefix={typedMention}
          onSelect={username => setDraft(completeMention(draft, username))}
        />
      )}
      {clues && (
        <TopicPicker
          clues={clues}
          value={stepId ?? null}
          parentStepId={replyTo?.stepId}
          onChange={setChosenStepId}
        />
      )}
      {isTooLong && (
        <ErrorText
          message={t('Use at most {{limit}} characters', {
            limit: formatNumber(MAX_MESSAGE_LENGTH),
          })}
        />
      )}
      <View className="-ml-2.5 flex-row items-end">
        <IconButton
          icon={CameraIcon}
          label={t('Add a photo')}
          disabled={upload.isUploading}
          onPress={upload.choosePhoto}
        />
        <Input
          ref={inputRef}
          multiline
          aria-label={t('Message')}
          placeholder={t('Write a message')}
          value={draft}
          onChangeText={setDraft}
          invalid={isTooLong}
          className="mr-2 flex-1"
          style={styles.input}
        />
        <IconButton
          icon={ArrowUpIcon}
          label={t('Send')}
          variant="filled"
          weight="bold"
          disabled={!(body || photoUrl) || isTooLong || upload.isUploading}
          onPress={handleSend}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ input: { maxHeight: 132 } });
