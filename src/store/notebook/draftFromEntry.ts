import type {
  JournalNote,
  NotebookEntry,
} from '@woolgather/domain/notebook/records';
import { getPatternDetails } from '@woolgather/domain/projects/pattern-details';
import { v4 as createUuid } from 'uuid';
import type { JournalPhoto } from '../../services/journalWrites';
import type { DraftChanges } from '../draftsSlice';

/** Of the journal, the draft gets only `photos` and `notes`. A yarn that went unused is left out. */
export function createDraftFromEntry(
  entry: NotebookEntry,
  photos: JournalPhoto[],
  notes: JournalNote[],
): DraftChanges {
  const { title, size, gauge, heldWeight, finishedOn } = entry;
  return {
    ...getPatternDetails(entry),
    ...{ title, size, gauge, heldWeight, finishedOn },
    notebookEntryId: entry.id,
    patternNotes: notes.map(note => note.body).join('\n\n'),
    photos: photos.map(({ file, url }) => ({
      id: createUuid(),
      ...(file ? { file } : { url }),
    })),
    yarns: entry.yarns.flatMap(({ colorHex, ...yarn }) =>
      colorHex && yarn.yardsNeeded > 0 ? { ...yarn, colorHex } : [],
    ),
  };
}
