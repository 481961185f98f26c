import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../core/database/columns.ts';
import { users } from '../users/users.table.ts';
import type { IdentityGrant } from './identity-provider.ts';

export const platformIdentities = pgTable('platform_identities', {
  subject: text().primaryKey(),
  userId: uuid()
    .notNull()
    .unique('platform_identities_user_unique')
    .references(() => users.id, { onDelete: 'cascade' }),
  refreshToken: text(),
});

/** One sign-in in progress, from the authorization request until it yields a session. */
export const signInAttempts = pgTable(
  'sign_in_attempts',
  {
    /** Sent to the provider as `state`. */
    id: uuid().primaryKey().defaultRandom(),
    appRedirectUrl: text().notNull(),
    appState: text().notNull(),
    nonce: text().notNull(),
    codeChallenge: text().notNull(),
    /** Of the single-use code given to the app. Null before the callback and after the exchange. */
    codeHash: text(),
    grant: jsonb().$type<IdentityGrant>(),
    expiresAt: defineTimestamp().notNull(),
  },
  table => [
    index('sign_in_attempts_code_index').on(table.codeHash),
    index('sign_in_attempts_nonce_index').on(table.nonce),
  ],
);

export type SignInAttemptRow = typeof signInAttempts.$inferSelect;
