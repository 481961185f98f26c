import type { NotebookEntry } from '@woolgather/domain/notebook/records';
import type { CreateEntryRequest } from '@woolgather/domain/notebook/requests';
import { convertToChange } from '@woolgather/domain/readings/reading-changes';
import { showToast } from '../../components/ui';
import { useNotebookEntry, useOpenEntry } from '../../hooks/useNotebook';
import { useReading, type ReadingState } from '../../hooks/useReading';
import { t } from '../../i18n';
import { useAppDispatch } from '../../store/hooks';
import { createNotebookEntry } from '../../store/notebook/entryThunks';
import { saveReadingChange } from '../../store/patterns/readingThunks';

interface SessionOptions {
  documentId: string;
  /** Without it, the entry is an open one for which `isMatch` is true. */
  entryId?: string;
  isMatch: (entry: NotebookEntry) => boolean;
  /** False for a KAL's clues, whose marks must not depend on which clue the entry was started at. */
  isPerEntry?: boolean;
  /** Of an entry started from the reader. Undefined until they are known. */
  entryFields?: CreateEntryRequest;
}

export interface ReaderSession extends ReadingState {
  entry: NotebookEntry | undefined;
  /** Starts an entry, which takes over the marks made without one. */
  startEntry: (() => void) | undefined;
}

/** The entry that the reader counts for, with its position and marks. */
export function useReaderSession({
  documentId,
  entryId,
  isMatch,
  isPerEntry = true,
  entryFields,
}: SessionOptions): ReaderSession {
  const dispatch = useAppDispatch();
  const { entry: givenEntry } = useNotebookEntry(entryId);
  const matchingEntry = useOpenEntry(isMatch);
  const entry = entryId ? givenEntry : matchingEntry;
  const { reading, changeReading } = useReading(
    documentId,
    isPerEntry ? (entryId ?? entry?.id) : null,
  );

  function startEntry(fields: CreateEntryRequest): void {
    const startedId = dispatch(
      createNotebookEntry({ ...fields, status: 'active' }),
    );
    if (isPerEntry) {
      dispatch(
        saveReadingChange(
          { documentId, entryId: startedId },
          convertToChange(reading),
        ),
      );
    }
    showToast(t('Added to your notebook'), { tone: 'success' });
  }

  return {
    entry,
    reading,
    changeReading,
    startEntry:
      entryFields && !entryId ? () => startEntry(entryFields) : undefined,
  };
}
