import { EMPTY_READING } from '@woolgather/domain/readings/reading-changes';
import type { ReadingKey } from '@woolgather/domain/readings/records';
import type { ReadingChange } from '@woolgather/domain/readings/requests';
import { queryReading } from '../../services/readingEndpoints';
import { seedQuery } from '../cache/queryThunks';
import type { AppThunk } from '../createAppStore';
import { queueWrite } from '../outbox/outboxThunks';

export function saveReadingChange(
  key: ReadingKey,
  change: ReadingChange,
): AppThunk {
  return dispatch => {
    // The change needs a record to show on, even if the reading was never loaded.
    dispatch(
      seedQuery(queryReading(key), { ...key, ...EMPTY_READING, revision: 0 }),
    );
    dispatch(queueWrite('reading', { ...key, change }));
  };
}
