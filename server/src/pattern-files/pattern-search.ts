import { foldText } from '@woolgather/domain/validation/text';
import { and, eq, lt, sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../core/database/database.ts';
import { runTransaction } from '../core/database/transactions.ts';
import {
  patternFiles,
  patternPages,
  patternSearch,
  type PatternFileRow,
} from './pattern-files.table.ts';

/** Increment it when `splitWords` changes. The worker then rebuilds the older rows. */
const INDEX_VERSION = 1;
/** Several times the vocabulary of a book of patterns. */
const MAX_INDEXED_LENGTH = 100_000;
const REBUILD_BATCH_SIZE = 50;

function splitWords(text: string): string[] {
  return [...new Set(foldText(text).match(/[\p{L}\p{N}]+/gu))];
}

/** The `patternFiles` row has a word that starts with each word of `query`. */
export function matchesSearch(query: string): SQL {
  const conditions = splitWords(query).map(
    word => sql`strpos(${patternSearch.words}, ${` ${word}`}) > 0`,
  );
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
  const text = [file.title, ...pages.map(page => page.text)].join('\n');
  const values = {
    words: ` ${splitWords(text).join(' ')}`.slice(0, MAX_INDEXED_LENGTH),
    version: INDEX_VERSION,
  };
  await transaction
    .insert(patternSearch)
    .values({ fileId: file.id, ...values })
    .onConflictDoUpdate({ target: patternSearch.fileId, set: values });
}

export async function rebuildOutdatedSearch(database: Database): Promise<void> {
  let rebuiltCount: number;
  do {
    rebuiltCount = await runTransaction(database, async transaction => {
      const files = await transaction
        .select({ id: patternFiles.id, title: patternFiles.title })
        .from(patternFiles)
        .innerJoin(patternSearch, eq(patternSearch.fileId, patternFiles.id))
        .where(lt(patternSearch.version, INDEX_VERSION))
        .limit(REBUILD_BATCH_SIZE)
        .for('no key update', { skipLocked: true });
      for (const file of files) {
        await indexFile(transaction, file);
      }
      return files.length;
    });
  } while (rebuiltCount === REBUILD_BATCH_SIZE);
}
