import { Injectable, type OnModuleInit } from '@nestjs/common';
import {
  listDescriptionKeys,
  SEARCH_KEYS_VERSION,
} from '@woolgather/domain/search/keys';
import { eq, gt } from 'drizzle-orm';
import type { Transaction } from '../core/database/database.ts';
import { formatTsvector } from '../core/database/text-search.ts';
import { IndexRebuilder } from '../core/jobs/index-rebuilder.ts';
import { kals } from './kals.table.ts';

export const KAL_INDEX = { name: 'kal_search', version: SEARCH_KEYS_VERSION };

/** A change to a KAL waits for the batch that holds it. */
const REBUILD_BATCH_SIZE = 50;

export function buildKalSearchText(name: string, description: string): string {
  return formatTsvector([name, description].flatMap(listDescriptionKeys));
}

async function rebuildBatch(
  transaction: Transaction,
  lastId: string | undefined,
): Promise<string | null> {
  const rows = await transaction
    .select({ id: kals.id, name: kals.name, description: kals.description })
    .from(kals)
    .where(lastId ? gt(kals.id, lastId) : undefined)
    .orderBy(kals.id)
    .limit(REBUILD_BATCH_SIZE)
    .for('no key update');
  for (const { id, name, description } of rows) {
    await transaction
      .update(kals)
      .set({ searchText: buildKalSearchText(name, description) })
      .where(eq(kals.id, id));
  }
  return rows[REBUILD_BATCH_SIZE - 1]?.id ?? null;
}

@Injectable()
export class KalSearchIndexer implements OnModuleInit {
  constructor(private readonly rebuilder: IndexRebuilder) {}

  onModuleInit(): void {
    this.rebuilder.registerIndex(KAL_INDEX, rebuildBatch);
  }
}
