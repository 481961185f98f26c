import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type {
  ChangeCountRequest,
  CreateCounterRequest,
} from '@woolgather/domain/notebook/counter-requests';
import { getTapDeltas } from '@woolgather/domain/notebook/counters';
import type {
  Counter,
  EntryContent,
} from '@woolgather/domain/notebook/records';
import { and, eq } from 'drizzle-orm';
import { Database } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import { NotFoundError } from '../core/errors.ts';
import { EntriesService } from './entries.service.ts';
import { lockEntryContent } from './entry-rows.ts';
import { notebookCounters, notebookEntries } from './notebook.table.ts';

class CounterNotFoundError extends NotFoundError {
  constructor() {
    super('This counter isn’t in your notebook');
  }
}

function getCounter(entry: EntryContent, counterId: string): Counter {
  const counter = entry.counters.find(({ id }) => id === counterId);
  if (!counter) {
    throw new CounterNotFoundError();
  }
  return counter;
}

@Injectable()
export class CountersService {
  constructor(
    private readonly database: Database,
    private readonly entries: EntriesService,
  ) {}

  /** A retry returns the first counter, or 404 if that was deleted. */
  async createCounter(
    ownerId: string,
    entryId: string,
    { id = randomUUID(), ...fields }: CreateCounterRequest,
  ): Promise<Counter> {
    const entry = await this.entries.updateEntry(ownerId, entryId, {
      changeId: id,
      addedCounters: [{ ...fields, id }],
    });
    return getCounter(entry, id);
  }

  changeCount(
    ownerId: string,
    counterId: string,
    { id: changeId, delta }: ChangeCountRequest,
  ): Promise<Counter> {
    return runTransaction(this.database, async transaction => {
      const [row] = await transaction
        .select({ entryId: notebookEntries.id })
        .from(notebookCounters)
        .innerJoin(
          notebookEntries,
          eq(notebookEntries.id, notebookCounters.entryId),
        )
        .where(
          and(
            eq(notebookCounters.id, counterId),
            eq(notebookEntries.ownerId, ownerId),
          ),
        );
      if (!row) {
        throw new CounterNotFoundError();
      }
      const { entryId } = row;
      const { counters } = await lockEntryContent(
        transaction,
        ownerId,
        entryId,
      );
      const entry = await this.entries.applyChange(
        transaction,
        ownerId,
        entryId,
        {
          changeId,
          countDeltas: getTapDeltas(counters, counterId, delta),
        },
      );
      return getCounter(entry, counterId);
    });
  }
}
