import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  applyReadingChange,
  EMPTY_READING,
  hasTooManyMarks,
} from '@woolgather/domain/readings/reading-changes';
import type { Reading, ReadingKey } from '@woolgather/domain/readings/records';
import {
  TOO_MANY_MARKS_MESSAGE,
  type ReadingChange,
} from '@woolgather/domain/readings/requests';
import { and, eq, isNull } from 'drizzle-orm';
import { Clock } from '../core/clock.ts';
import {
  Database,
  type Executor,
  type Transaction,
} from '../core/database/database.ts';
import { acquireLock, runTransaction } from '../core/database/transactions.ts';
import { ConflictError, NotFoundError } from '../core/errors.ts';
import { EventBus } from '../core/event-bus.ts';
import { notebookEntries } from '../notebook/notebook.table.ts';
import { PatternFileDeletedEvent } from '../pattern-files/pattern-files.events.ts';
import { Broadcaster } from '../realtime/broadcaster.ts';
import { readings } from './readings.table.ts';

/** More than a full notebook and a full library need together. */
const MAX_READINGS = 20_000;

type StoredReading = Pick<typeof readings.$inferSelect, 'content' | 'revision'>;

async function loadReading(
  executor: Executor,
  ownerId: string,
  { documentId, entryId }: ReadingKey,
): Promise<StoredReading> {
  const [row] = await executor
    .select({ content: readings.content, revision: readings.revision })
    .from(readings)
    .where(
      and(
        eq(readings.ownerId, ownerId),
        eq(readings.documentId, documentId),
        entryId ? eq(readings.entryId, entryId) : isNull(readings.entryId),
      ),
    );
  return row ?? { content: EMPTY_READING, revision: 0 };
}

async function assertCanCreate(
  transaction: Transaction,
  ownerId: string,
  { entryId }: ReadingKey,
): Promise<void> {
  const isEntryMissing =
    entryId !== null &&
    (await transaction.$count(
      notebookEntries,
      and(
        eq(notebookEntries.id, entryId),
        eq(notebookEntries.ownerId, ownerId),
      ),
    )) === 0;
  if (isEntryMissing) {
    throw new NotFoundError('This notebook entry was deleted');
  }
  const count = await transaction.$count(
    readings,
    eq(readings.ownerId, ownerId),
  );
  if (count >= MAX_READINGS) {
    throw new ConflictError(
      'too_many_readings',
      `Your place can be kept in ${MAX_READINGS.toLocaleString('en-US')} patterns. Delete some first`,
    );
  }
}

@Injectable()
export class ReadingsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly events: EventBus,
    private readonly broadcaster: Broadcaster,
  ) {}

  onModuleInit(): void {
    this.events.subscribe(
      PatternFileDeletedEvent,
      ({ ownerId, fileId }, transaction) =>
        transaction
          .delete(readings)
          .where(
            and(eq(readings.ownerId, ownerId), eq(readings.documentId, fileId)),
          ),
    );
  }

  /** A document that was never opened has an empty reading. */
  async getReading(ownerId: string, key: ReadingKey): Promise<Reading> {
    const { content, revision } = await loadReading(
      this.database,
      ownerId,
      key,
    );
    return { ...key, ...content, revision };
  }

  changeReading(
    ownerId: string,
    key: ReadingKey,
    change: ReadingChange,
  ): Promise<Reading> {
    return runTransaction(this.database, async transaction => {
      await acquireLock(transaction, `readings:${ownerId}`);
      const stored = await loadReading(transaction, ownerId, key);
      if (stored.revision === 0) {
        await assertCanCreate(transaction, ownerId, key);
      }
      const content = applyReadingChange(
        stored.content,
        this.limitTime(change),
      );
      if (hasTooManyMarks(content)) {
        throw new ConflictError('too_many_marks', TOO_MANY_MARKS_MESSAGE);
      }
      const revision = stored.revision + 1;
      await transaction
        .insert(readings)
        .values({ ...key, ownerId, content, revision })
        .onConflictDoUpdate({
          target: [readings.ownerId, readings.documentId, readings.entryId],
          set: { content, revision },
        });
      const reading = { ...key, ...content, revision };
      this.broadcaster.emitToUsers(
        transaction,
        [ownerId],
        'reading:changed',
        reading,
      );
      return reading;
    });
  }

  /** A phone whose clock is ahead would otherwise keep every other phone from saving its position. */
  private limitTime({ position, ...change }: ReadingChange): ReadingChange {
    const now = this.clock.now().toISOString();
    return position && position.savedAt > now
      ? { ...change, position: { ...position, savedAt: now } }
      : { ...change, position };
  }
}
