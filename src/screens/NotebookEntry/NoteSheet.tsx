import { countDaysBetween, formatDay } from '@woolgather/domain/kals/calendar';
import type { JournalNote } from '@woolgather/domain/notebook/records';
import {
  MAX_NOTE_LENGTH,
  noteBodySchema,
} from '@woolgather/domain/notebook/requests';
import { stringSchema } from '@woolgather/domain/validation/scalars';
import { defineObject } from '@woolgather/domain/validation/schema';
import { addDays } from 'date-fns/addDays';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { FormDayField } from '../../components/FormDayField';
import { getJournalPhotoUri } from '../../components/notebook/EntryPicture';
import { useJournalPhotoPicker } from '../../components/notebook/useJournalPhotoPicker';
import { PhotoField } from '../../components/PhotoField';
import {
  Button,
  FormTextField,
  Sheet,
  useConfirm,
  useSchemaForm,
  useSheetForm,
} from '../../components/ui';
import { useDevice } from '../../contexts/DeviceContext';
import { t } from '../../i18n';
import type { JournalFile } from '../../services/journalWrites';
import { useAppDispatch } from '../../store/hooks';
import { addJournalNote } from '../../store/notebook/journalThunks';
import { queueWrite } from '../../store/outbox/outboxThunks';

const formSchema = defineObject({ body: noteBodySchema, day: stringSchema });

interface NoteSheetProps {
  entryId: string;
  /** Absent for a new note. */
  note?: JournalNote;
  onClose: () => void;
}

export function NoteSheet({
  entryId,
  note,
  onClose,
}: NoteSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const { files } = useDevice();
  const pickPhotos = useJournalPhotoPicker();
  // Undefined while the note keeps the photo that it has.
  const [file, setFile] = useState<JournalFile | null>();
  const writtenAt = new Date(note?.createdAt ?? Date.now());
  const form = useSchemaForm(formSchema, {
    body: note?.body ?? '',
    day: formatDay(writtenAt),
  });
  const { control, formState, handleSubmit, setError } = form;
  const closeSheet = useSheetForm(`note:${note?.id ?? entryId}`, form, onClose);
  const storedUri = note?.photo
    ? getJournalPhotoUri(files, note.photo, 'thumbUrl')
    : null;
  const photoUri =
    file === undefined ? storedUri : file && files.getUri(file.path);

  const handleSave = handleSubmit(({ body, day }) => {
    if (!body && !photoUri) {
      return setError('body', { message: t('Write a note or add a photo') });
    }
    const createdAt = addDays(
      writtenAt,
      countDaysBetween(formatDay(writtenAt), day),
    ).toISOString();
    if (note) {
      const fields = {
        file,
        ...(body !== note.body && { body }),
        ...(createdAt !== note.createdAt && { createdAt }),
      };
      dispatch(queueWrite('noteUpdate', { entryId, noteId: note.id, fields }));
    } else {
      dispatch(
        addJournalNote(entryId, { body, createdAt, file: file ?? null }),
      );
    }
    closeSheet();
  });

  async function handleDelete(noteId: string): Promise<void> {
    if (
      await confirm({
        title: t('Delete this note?'),
        confirmLabel: t('Delete note'),
        destructive: true,
      })
    ) {
      dispatch(queueWrite('noteDeletion', { entryId, noteId }));
      closeSheet();
    }
  }

  return (
    <Sheet
      visible
      title={note ? t('Edit note') : t('New note')}
      hasUnsavedChanges={formState.isDirty || file !== undefined}
      onClose={closeSheet}
      footer={
        <View className="flex-row flex-wrap gap-2">
          {note && (
            <Button
              label={t('Delete')}
              variant="secondary"
              className="grow"
              onPress={() => handleDelete(note.id)}
            />
          )}
          <Button
            label={t('Save note')}
            className="grow-[3]"
            onPress={handleSave}
          />
        </View>
      }
    >
      <FormTextField
        control={control}
        name="body"
        label={t('Note')}
        placeholder={t('Where you are, what you changed…')}
        multiline
        maxCharacters={MAX_NOTE_LENGTH}
      />
      <PhotoField
        label={t('Photo')}
        url={photoUri}
        upload={{
          choosePhoto: () => pickPhotos(1, ([picked]) => setFile(picked)),
          isUploading: false,
          percent: 0,
        }}
        onRemove={() => setFile(null)}
      />
      <FormDayField
        control={control}
        name="day"
        label={t('Date')}
        maxDay={formatDay(new Date())}
      />
    </Sheet>
  );
}
