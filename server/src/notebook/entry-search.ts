import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  listEntryTexts,
  type SearchedEntry,
} from '@woolgather/domain/notebook/search';
import {
  listDescriptionKeys,
  SEARCH_KEYS_VERSION,
} from '@woolgather/domain/search/keys';
import { eq, gt } from 'drizzle-orm';
import type { Transaction } from '../core/database/database.ts';
import { formatTsvector } from '../core/database/text-search.ts';
import { IndexRebuilder } from '../core/jobs/index-rebuilder.ts';
import { notebookEntries } from './notebook.table.ts';

const ENTRY_INDEX = { name: 'notebook_search', version: SEARCH_KEYS_VERSION };
const REBUILD_BATCH_SIZE = 100;

export function buildSearchKeys(entry: SearchedEntry): string {
  return formatTsvector(listEntryTexts(entry).flatMap(listDescriptionKeys));
}

async function rebuildBatch(
  transaction: Transaction,
  lastId: string | undefined,
): Promise<string | null> {
  const entries = await transaction
    .select()
    .from(notebookEntries)
    .where(lastId ? gt(notebookEntries.id, lastId) : undefined)
    .orderBy(notebookEntries.id)
    .limit(REBUILD_BATCH_SIZE)
    .for('no key update');
  for (const entry of entries) {
    await transaction
      .update(notebookEntries)
      .set({ searchText: buildSearchKeys(entry) })
      .where(eq(notebookEntries.id, entry.id));
  }
  return entries[REBUILD_BATCH_SIZE - 1]?.id ?? null;
}

@Injectable()
export class EntrySearchIndexer implements OnModuleInit {
  constructor(private readonly rebuilder: IndexRebuilder) {}

  onModuleInit(): void {
    this.rebuilder.registerIndex(ENTRY_INDEX, rebuildBatch);
  }
}
