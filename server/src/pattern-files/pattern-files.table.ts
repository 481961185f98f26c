import {
  PATTERN_FAILURES,
  PATTERN_FILE_KINDS,
  PATTERN_FILE_STATUSES,
  type PageContent,
} from '@woolgather/domain/pattern-files/records';
import { sql, type SQL } from 'drizzle-orm';
import {
  check,
  index,
  integer,
  json,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { defineUploadKey } from '../media/uploads.table.ts';
import { users } from '../users/users.table.ts';

export const patternFileKind = pgEnum('pattern_file_kind', PATTERN_FILE_KINDS);
export const patternFileStatus = pgEnum(
  'pattern_file_status',
  PATTERN_FILE_STATUSES,
);
export const patternFailure = pgEnum('pattern_failure', PATTERN_FAILURES);

export const patternFiles = pgTable(
  'pattern_files',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    kind: patternFileKind().notNull(),
    /** Of the first original. */
    checksum: text().notNull(),
    byteCount: integer().notNull(),
    status: patternFileStatus().notNull(),
    failure: patternFailure(),
    pageCount: integer().notNull(),
    renderedPageCount: integer().notNull().default(0),
    renderedByteCount: integer().notNull().default(0),
    /** Encrypted, and present only until the pages are rendered. */
    sealedPassword: text(),
    /** When a worker may next claim the file. In the future while one holds it. */
    renderAt: defineTimestamp(),
    /** Claims since a page was last saved. */
    renderAttemptCount: integer().notNull().default(0),
    revision: integer()
      .notNull()
      .default(1)
      .$onUpdate((): SQL => sql`${patternFiles.revision} + 1`),
    createdAt: defineTimestamp().notNull(),
    /** When it left the library. The row stays while a holder refers to it. */
    deletedAt: defineTimestamp(),
  },
  table => [
    index('pattern_files_owner_index').on(
      table.ownerId,
      table.createdAt,
      table.id,
    ),
    uniqueIndex('pattern_files_checksum_index')
      .on(table.ownerId, table.checksum)
      .where(sql`${table.deletedAt} is null`),
    index('pattern_files_render_index')
      .on(table.renderAt)
      .where(sql`${table.renderAt} is not null`),
    index('pattern_files_deleted_index')
      .on(table.deletedAt)
      .where(sql`${table.deletedAt} is not null`),
    check(
      'pattern_files_password_while_processing',
      sql`${table.sealedPassword} is null or ${table.status} = 'processing'`,
    ),
  ],
);

export type PatternFileRow = typeof patternFiles.$inferSelect;

/** The files as uploaded: one PDF, or one photo for each page. */
export const patternOriginals = pgTable(
  'pattern_originals',
  {
    key: defineUploadKey().primaryKey(),
    fileId: uuid()
      .notNull()
      .references(() => patternFiles.id, { onDelete: 'cascade' }),
    position: integer().generatedAlwaysAsIdentity(),
    checksum: text().notNull(),
    contentType: text().notNull(),
    extension: text().notNull(),
    byteCount: integer().notNull(),
  },
  table => [
    uniqueIndex('pattern_originals_file_index').on(
      table.fileId,
      table.checksum,
    ),
  ],
);

export type PatternOriginalRow = typeof patternOriginals.$inferSelect;

export const patternPages = pgTable(
  'pattern_pages',
  {
    fileId: uuid()
      .notNull()
      .references(() => patternFiles.id, { onDelete: 'cascade' }),
    /** From 1. */
    number: integer().notNull(),
    imageKey: defineUploadKey().notNull(),
    thumbnailKey: defineUploadKey().notNull(),
    content: json().$type<PageContent>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.fileId, table.number] }),
    index('pattern_pages_image_index').on(table.imageKey),
    index('pattern_pages_thumbnail_index').on(table.thumbnailKey),
  ],
);

/** Derived from a file's title and pages. */
export const patternSearch = pgTable('pattern_search', {
  fileId: uuid()
    .primaryKey()
    .references(() => patternFiles.id, { onDelete: 'cascade' }),
  /** The distinct normalized words and their stems, each between spaces. */
  words: text().notNull(),
});

/** A column that refers to a pattern file. It needs an index. */
export function definePatternFileId(): PgUUIDBuilderInitial<''> {
  return uuid().references(() => patternFiles.id, { onDelete: 'set null' });
}
