import { Injectable } from '@nestjs/common';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Viewer } from '../access/viewer.ts';
import type { Transaction } from '../core/database/database.ts';
import { InvalidInputError } from '../core/errors.ts';
import { isInLibrary } from './pattern-files.queries.ts';
import { patternFiles } from './pattern-files.table.ts';

/** A later feature's records that share a file with members other than its owner. */
export interface PatternFileHolder {
  /** Made with `definePatternFileId`. A file in it outlives its deletion from the library. */
  column: PgColumn;
  /** The condition under which `viewer` may read the file whose id is in `fileId`. */
  isReadable(viewer: Viewer, fileId: PgColumn): SQL | undefined;
  /** Called when `viewer` has read the file's record or first page. */
  recordOpening?(viewer: Viewer, fileId: string): Promise<void>;
}

@Injectable()
export class PatternFileAccess {
  private readonly holders: PatternFileHolder[] = [];

  registerHolder(holder: PatternFileHolder): void {
    this.holders.push(holder);
  }

  /** The one rule for a file's record, pages, text and original. */
  isReadable(viewer: Viewer): SQL | undefined {
    return or(
      isInLibrary(viewer.id),
      ...this.holders.map(holder => holder.isReadable(viewer, patternFiles.id)),
    );
  }

  async recordOpening(viewer: Viewer, fileId: string): Promise<void> {
    for (const holder of this.holders) {
      await holder.recordOpening?.(viewer, fileId);
    }
  }

  hasNoHolder(): SQL | undefined {
    return and(
      ...this.holders.map(
        ({ column }) =>
          sql`not exists (select from ${column.table} where ${column} = ${patternFiles.id})`,
      ),
    );
  }

  /** Call it before a holder takes `fileId`. The file stays in the library until `transaction` ends. */
  async assertOwnFile(
    transaction: Transaction,
    ownerId: string,
    fileId: string,
  ): Promise<void> {
    const [file] = await transaction
      .select({ id: patternFiles.id })
      .from(patternFiles)
      .where(and(eq(patternFiles.id, fileId), isInLibrary(ownerId)))
      .for('share');
    if (!file) {
      throw new InvalidInputError({
        patternFileId: 'This pattern isn’t in your library. Add it again',
      });
    }
  }
}
