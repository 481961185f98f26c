import { setImmediate } from 'node:timers/promises';
import { SEARCH_KEYS_VERSION } from '@woolgather/domain/search/keys';
import {
  getStem,
  isUnspacedScript,
  splitWords,
} from '@woolgather/domain/search/words';
import { and, eq, gt, or, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../core/database/database.ts';
import {
  patternFiles,
  patternPages,
  patternSearch,
  type PatternFileRow,
} from './pattern-files.table.ts';

export const PATTERN_SEARCH_INDEX = {
  name: 'pattern_search',
  version: SEARCH_KEYS_VERSION,
};

/** Several times the vocabulary of a book of patterns. */
const MAX_INDEXED_WORDS = 15_000;
const REBUILD_BATCH_SIZE = 50;

function matchesWord(word: string): SQL | undefined {
  const fragments = isUnspacedScript(word)
    ? [word]
    : [` ${word}`, ` ${getStem(word)} `];
  return or(
    ...fragments.map(
      fragment => sql`strpos(${patternSearch.words}, ${fragment}) > 0`,
    ),
  );
}

/** The `patternFiles` row has each word of `query`, in any form or as the start of a longer one. */
export function matchesSearch(query: string): SQL {
  const conditions = splitWords(query).map(matchesWord);
  return conditions.length === 0
    ? sql`strpos(${patternFiles.title}, ${query}) > 0`
    : sql`exists (select from ${patternSearch} where ${and(eq(patternSearch.fileId, patternFiles.id), ...conditions)})`;
}

/** The caller must hold the lock of the file's row. */
export async function indexFile(
  transaction: Transaction,
  file: Pick<PatternFileRow, 'id' | 'title'>,
): Promise<void> {
  const pages = await transaction
    .select({ text: sql<string>`${patternPages.content} ->> 'text'` })
    .from(patternPages)
    .where(eq(patternPages.fileId, file.id))
    .orderBy(patternPages.number);
  const words = new Set<string>();
  for (const text of [file.title, ...pages.map(page => page.text)]) {
    if (words.size < MAX_INDEXED_WORDS) {
      splitWords(text).forEach(word => words.add(word).add(getStem(word)));
      // A book's pages would otherwise hold the event loop.
      await setImmediate();
    }
  }
  const values = { words: ` ${[...words].join(' ')} ` };
  await transaction
    .insert(patternSearch)
    .values({ fileId: file.id, ...values })
    .onConflictDoUpdate({ target: patternSearch.fileId, set: values });
}

export async function rebuildSearchBatch(
  transaction: Transaction,
  lastId: string | undefined,
): Promise<string | null> {
  const files = await transaction
    .select({ id: patternFiles.id, title: patternFiles.title })
    .from(patternFiles)
    .where(lastId ? gt(patternFiles.id, lastId) : undefined)
    .orderBy(patternFiles.id)
    .limit(REBUILD_BATCH_SIZE)
    .for('no key update');
  for (const file of files) {
    await indexFile(transaction, file);
  }
  return files.at(REBUILD_BATCH_SIZE - 1)?.id ?? null;
}
