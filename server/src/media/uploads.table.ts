import {
  boolean,
  index,
  integer,
  pgEnum,
  pgTable,
  text,
  uuid,
  type PgTextBuilderInitial,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { users } from '../users/users.table.ts';

/** A `clip` is a file as uploaded, and a `video` is its transcoded copy. */
export const uploadKind = pgEnum('upload_kind', [
  'photo',
  'clip',
  'video',
  'pattern',
]);

/** One row for each file in the media store, together with its thumbnail. */
export const uploads = pgTable(
  'uploads',
  {
    key: text().primaryKey(),
    /** Null for an operator's file, and for a deleted account's file until the sweep removes it. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: uploadKind().notNull(),
    width: integer().notNull(),
    height: integer().notNull(),
    /** A record has used the file. From then on it is served only while one does. */
    attached: boolean().notNull().default(false),
    createdAt: defineTimestamp().notNull(),
    /** When the sweep next checks whether any record uses the file. */
    checkAt: defineTimestamp().notNull(),
  },
  table => [
    index('uploads_owner_index').on(table.ownerId),
    index('uploads_check_index').on(table.checkAt),
  ],
);

export type UploadRow = typeof uploads.$inferSelect;

/** A column that keeps an upload from being swept. The sweep finds it by its foreign key, so it must have an index. */
export function defineUploadKey(): PgTextBuilderInitial<
  '',
  [string, ...string[]]
> {
  return text().references(() => uploads.key);
}
