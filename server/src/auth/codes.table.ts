import {
  boolean,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { users } from '../users/users.table.ts';

export const codePurpose = pgEnum('code_purpose', ['verify', 'reset']);

export const codes = pgTable(
  'codes',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    purpose: codePurpose().notNull(),
    codeHash: text().notNull(),
    /** Becomes the user's address for password reset once the code is confirmed. */
    pendingEmail: text(),
    /** The keyed hash of the mailbox or push token that the code was sent to. */
    verifierHash: text(),
    mailed: boolean().notNull().default(false),
    attemptCount: integer().notNull(),
    expiresAt: defineTimestamp().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.purpose, table.codeHash] }),
  ],
);

export type CodeRow = typeof codes.$inferSelect;
export type CodePurpose = CodeRow['purpose'];
