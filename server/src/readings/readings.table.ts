import type { ReadingContent } from '@woolgather/domain/readings/records';
import {
  index,
  integer,
  json,
  pgTable,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import { notebookEntries } from '../notebook/notebook.table.ts';
import { users } from '../users/users.table.ts';

export const readings = pgTable(
  'readings',
  {
    id: uuid().primaryKey().defaultRandom(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Not a foreign key: it names one of several kinds of record, and a saved project outlives its own. */
    documentId: uuid().notNull(),
    entryId: uuid().references(() => notebookEntries.id, {
      onDelete: 'cascade',
    }),
    content: json().$type<ReadingContent>().notNull(),
    revision: integer().notNull(),
  },
  table => [
    unique('readings_key')
      .on(table.ownerId, table.documentId, table.entryId)
      .nullsNotDistinct(),
    index('readings_entry_index').on(table.entryId),
  ],
);
