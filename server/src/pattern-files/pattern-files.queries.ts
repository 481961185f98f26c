import {
  PASSWORD_FAILURES,
  type LibraryUsage,
} from '@woolgather/domain/pattern-files/records';
import {
  and,
  count,
  eq,
  inArray,
  isNull,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Executor, Transaction } from '../core/database/database.ts';
import { NotFoundError } from '../core/errors.ts';
import {
  patternFiles,
  patternOriginals,
  type PatternFileRow,
  type PatternOriginalRow,
} from './pattern-files.table.ts';

export class PatternFileNotFoundError extends NotFoundError {
  constructor() {
    super('This pattern isn’t available');
  }
}

export function isInLibrary(ownerId: string): SQL | undefined {
  return and(eq(patternFiles.ownerId, ownerId), isNull(patternFiles.deletedAt));
}

/** The file has pages or may yet get them. Any other keeps only its title and the reason for its failure. */
export function isUsable(): SQL | undefined {
  return or(
    ne(patternFiles.status, 'failed'),
    inArray(patternFiles.failure, PASSWORD_FAILURES),
  );
}

export async function lockOwnFile(
  transaction: Transaction,
  ownerId: string,
  fileId: string,
): Promise<PatternFileRow> {
  const [file] = await transaction
    .select()
    .from(patternFiles)
    .where(and(eq(patternFiles.id, fileId), isInLibrary(ownerId)))
    .for('no key update');
  if (!file) {
    throw new PatternFileNotFoundError();
  }
  return file;
}

/** Returns null for a deleted file, so that a change made offline still succeeds. Throws for another member's file. */
export async function resolveOwnFileId(
  transaction: Transaction,
  ownerId: string,
  fileId: string,
): Promise<string | null> {
  const [file] = await transaction
    .select({ ownerId: patternFiles.ownerId })
    .from(patternFiles)
    .where(and(eq(patternFiles.id, fileId), isNull(patternFiles.deletedAt)))
    .for('share');
  if (file && file.ownerId !== ownerId) {
    throw new PatternFileNotFoundError();
  }
  return file ? fileId : null;
}

export async function getLibraryUsage(
  executor: Executor,
  ownerId: string,
): Promise<LibraryUsage> {
  const [usage] = await executor
    .select({
      fileCount: count(),
      byteCount: sql`coalesce(sum(${patternFiles.byteCount}), 0)`.mapWith(
        Number,
      ),
    })
    .from(patternFiles)
    .where(and(isInLibrary(ownerId), isUsable()));
  return usage;
}

export function listOriginals(
  executor: Executor,
  fileId: string,
): Promise<PatternOriginalRow[]> {
  return executor
    .select()
    .from(patternOriginals)
    .where(eq(patternOriginals.fileId, fileId))
    .orderBy(patternOriginals.position);
}
