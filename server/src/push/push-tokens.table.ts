import { pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { sessions } from '../access/sessions.table.ts';

/** A token belongs to a session, so signing out drops it. */
export const pushTokens = pgTable('push_tokens', {
  token: text().primaryKey(),
  sessionId: uuid()
    .notNull()
    .unique('push_tokens_session_unique')
    .references(() => sessions.id, { onDelete: 'cascade' }),
});
