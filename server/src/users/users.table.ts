import { USER_ROLES } from '@woolgather/domain/users/records';
import { sql, type Column, type SQL } from 'drizzle-orm';
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';

export const userRole = pgEnum('user_role', USER_ROLES);

/** What a search for makers compares. */
export function getSearchName(username: Column): SQL {
  return sql`replace(lower(${username}), '_', '')`;
}

export const users = pgTable(
  'users',
  {
    id: uuid().primaryKey().defaultRandom(),
    username: text().notNull(),
    /** Null for an account that uses platform sign-in. */
    passwordHash: text(),
    /** The recovery address, which receives reset codes. */
    email: text(),
    verified: boolean().notNull().default(false),
    verifiedAt: defineTimestamp(),
    /** Keyed hashes of the mailboxes, push tokens and platform identity that the user has proved to hold. */
    verifierHashes: text().array().notNull().default([]),
    role: userRole().notNull().default('member'),
    premiumUntil: defineTimestamp(),
    avatarKey: text(),
    bio: text().notNull().default(''),
    /** The bio is under review or removed, so only its author receives it. */
    bioHidden: boolean().notNull().default(false),
    suspended: boolean().notNull().default(false),
    /** Set from the request to delete the account until a job removes the row. */
    deletedAt: defineTimestamp(),
    createdAt: defineTimestamp().notNull(),
  },
  table => [
    uniqueIndex('users_username_index').on(sql`lower(${table.username})`),
    index('users_search_index').using(
      'gin',
      sql`${getSearchName(table.username)} gin_trgm_ops`,
    ),
    index('users_inactive_index')
      .on(table.id)
      .where(sql`${table.suspended} or ${table.deletedAt} is not null`),
  ],
);

export type UserRow = typeof users.$inferSelect;
