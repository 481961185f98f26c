import type { Photo } from '@woolgather/domain/media/records';
import type { JournalNote } from '@woolgather/domain/notebook/records';
import { t } from '../i18n';
import { addRecord, removeRecord, updateRecord } from './cache/changes';
import type { AppDependencies } from './dependencies';
import { sendFile } from './media';
import { listNoteChanges } from './notebookChanges';
import { getEntryUrl } from './notebookEndpoints';
import { getEntryQueueId, ignoreNotFound } from './notebookWrites';
import type { WriteDefinition } from './writeDefinition';

/** A copy in the `FileStore`. */
export interface JournalFile {
  path: string;
  name: string;
  type: string;
}

/** A photo that has not been uploaded has `file` in place of its URLs. */
export type JournalPhoto = Photo & { file?: JournalFile };

export interface NoteFields {
  body: string;
  createdAt: string;
  file: JournalFile | null;
}

interface NoteKey {
  entryId: string;
  noteId: string;
}

function getNoteUrl({ entryId, noteId }: NoteKey): string {
  return getEntryUrl(entryId, `/notes/${noteId}`);
}

function toUnsentPhoto(file: JournalFile): JournalPhoto {
  return { file, url: '', thumbUrl: '', width: 0, height: 0 };
}

async function buildBody(
  { file, ...fields }: Partial<NoteFields>,
  { api, device }: AppDependencies,
): Promise<object> {
  const photo =
    file &&
    (await sendFile(api, { ...file, uri: device.files.getUri(file.path) }));
  return { ...fields, photoUrl: photo && photo.url };
}

export const noteCreationWrite: WriteDefinition<
  NoteKey & { fields: NoteFields },
  JournalNote
> = {
  getQueueId: getEntryQueueId,
  send: async ({ payload: { entryId, noteId, fields } }, dependencies) =>
    dependencies.api.request({
      url: getEntryUrl(entryId, '/notes'),
      method: 'POST',
      body: { ...(await buildBody(fields, dependencies)), id: noteId },
    }),
  listPendingChanges({ payload: { entryId, noteId, fields } }) {
    const { body, createdAt, file } = fields;
    const photo = file && toUnsentPhoto(file);
    return [
      addRecord('journalNote', {
        id: noteId,
        entryId,
        body,
        createdAt,
        photo,
        photoUrl: null,
      }),
      updateRecord('notebookEntry', entryId, () => (photo ? { photo } : {})),
    ];
  },
  listChanges: note => [
    ...listNoteChanges(note),
    updateRecord('notebookEntry', note.entryId, ({ photo }) => ({
      photo: photo ?? note.photo,
    })),
  ],
  describe: ({ fields }) => ({
    title: t('Your journal note'),
    text: fields.body,
  }),
};

export const noteUpdateWrite: WriteDefinition<
  NoteKey & { fields: Partial<NoteFields> },
  JournalNote
> = {
  getQueueId: getEntryQueueId,
  send: async ({ payload }, dependencies) =>
    dependencies.api.request({
      url: getNoteUrl(payload),
      method: 'PATCH',
      body: await buildBody(payload.fields, dependencies),
    }),
  listPendingChanges: ({ payload: { noteId, fields } }) => [
    updateRecord('journalNote', noteId, note => ({
      body: fields.body ?? note.body,
      createdAt: fields.createdAt ?? note.createdAt,
      photo:
        fields.file === undefined
          ? note.photo
          : fields.file && toUnsentPhoto(fields.file),
    })),
  ],
  listChanges: listNoteChanges,
  describe: ({ fields }) => ({
    title: t('Your journal note'),
    text: fields.body ?? '',
  }),
};

export const noteDeletionWrite: WriteDefinition<NoteKey> = {
  getQueueId: getEntryQueueId,
  send: ({ payload }, { api }) =>
    api
      .request({ url: getNoteUrl(payload), method: 'DELETE' })
      .catch(ignoreNotFound),
  listPendingChanges: ({ payload }) => [removeRecord(payload.noteId)],
  listChanges: (_result, { noteId }) => [removeRecord(noteId)],
};
