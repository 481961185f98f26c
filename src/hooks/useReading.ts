import {
  applyReadingChange,
  EMPTY_READING,
  hasTooManyMarks,
} from '@woolgather/domain/readings/reading-changes';
import type { ReadingContent } from '@woolgather/domain/readings/records';
import {
  TOO_MANY_MARKS_MESSAGE,
  type ReadingChange,
} from '@woolgather/domain/readings/requests';
import { postNotice } from '../services/notices';
import { queryReading } from '../services/readingEndpoints';
import { useAppDispatch } from '../store/hooks';
import { saveReadingChange } from '../store/patterns/readingThunks';
import { useQuery } from './useQuery';

export interface ReadingState {
  /** Empty until it is known. */
  reading: ReadingContent;
  /** Shows at once, and reaches the member's other phones through the outbox. */
  changeReading: (change: ReadingChange) => void;
}

export function useReading(
  documentId: string,
  entryId: string | null = null,
): ReadingState {
  const dispatch = useAppDispatch();
  const key = { documentId, entryId };
  const { data: reading = EMPTY_READING } = useQuery(queryReading(key));

  function changeReading(change: ReadingChange): void {
    if (hasTooManyMarks(applyReadingChange(reading, change))) {
      postNotice({ message: TOO_MANY_MARKS_MESSAGE, tone: 'error' });
    } else {
      dispatch(saveReadingChange(key, change));
    }
  }

  return { reading, changeReading };
}
