import {
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { defineUploadKey } from './uploads.table.ts';

/** A file that a moderation case keeps for moderators. The sweep spares it, but it does not count as in use. */
export const retainedUploads = pgTable(
  'retained_uploads',
  {
    /** Has no foreign key, because `media` cannot import `moderation`. */
    caseId: uuid().notNull(),
    key: defineUploadKey().notNull(),
    position: integer().notNull(),
    /** Stops the file from being served, whatever record uses it. */
    removed: boolean().notNull().default(false),
    /** Null while the case is open. */
    expiresAt: defineTimestamp(),
  },
  table => [
    primaryKey({ columns: [table.caseId, table.key] }),
    index('retained_uploads_key_index').on(table.key),
    index('retained_uploads_expiry_index').on(table.expiresAt),
  ],
);
