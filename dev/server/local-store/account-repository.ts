import { eq, sql } from 'drizzle-orm';
import { jsonb, pgSchema, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from '../../../server/src/core/database/columns.ts';
import {
  createDatabase,
  type Database,
} from '../../../server/src/core/database/database.ts';
import type { AccountData } from './store-account.ts';

const accounts = pgSchema('local_store').table('accounts', {
  id: uuid().primaryKey(),
  data: jsonb().$type<AccountData>().notNull(),
  changedAt: defineTimestamp().notNull(),
});

export type AccountRow = typeof accounts.$inferSelect;

// The lock keeps two processes from creating the table at once.
const CREATE_TABLE_SQL = `
  select pg_advisory_xact_lock(hashtext('local_store'));
  create schema if not exists local_store;
  create table if not exists local_store.accounts (
    id uuid primary key, data jsonb not null, changed_at timestamptz(3) not null)`;

/** Keeps the local store's accounts in their own schema of the development database, so both last equally long. */
export class AccountRepository {
  private readonly database: Database;
  private hasTable = false;

  constructor(databaseUrl: string) {
    this.database = createDatabase({ databaseUrl, databasePoolSize: 1 });
  }

  /** Most recently changed first. */
  async listAccounts(accountId?: string): Promise<AccountRow[]> {
    await this.ensureTable();
    return this.database
      .select()
      .from(accounts)
      .where(accountId ? eq(accounts.id, accountId) : undefined)
      .orderBy(sql`${accounts.changedAt} desc`);
  }

  async findByTransactionId(id: string): Promise<AccountRow | undefined> {
    await this.ensureTable();
    const [row] = await this.database
      .select()
      .from(accounts)
      .where(
        sql`${accounts.data} @> ${JSON.stringify({ transactions: [{ id }] })}`,
      );
    return row;
  }

  /** Creates the account if it is missing, and stores what `change` does to its data. `changedAt` always increases. */
  async updateAccount<Result>(
    id: string,
    change: (data: AccountData) => Result,
  ): Promise<Result> {
    await this.ensureTable();
    return this.database.transaction(async transaction => {
      const [{ data }] = await transaction
        .insert(accounts)
        .values({
          id,
          data: { transactions: [], subscriptions: [] },
          changedAt: new Date(),
        })
        .onConflictDoUpdate({
          target: accounts.id,
          set: {
            changedAt: sql`greatest(excluded.changed_at, ${accounts.changedAt} + interval '1 millisecond')`,
          },
        })
        .returning();
      const result = change(data);
      await transaction
        .update(accounts)
        .set({ data })
        .where(eq(accounts.id, id));
      return result;
    });
  }

  close(): Promise<void> {
    return this.database.$client.end();
  }

  private async ensureTable(): Promise<void> {
    if (!this.hasTable) {
      await this.database.$client.query(CREATE_TABLE_SQL);
      this.hasTable = true;
    }
  }
}
