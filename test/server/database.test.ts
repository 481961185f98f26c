import { sql } from 'drizzle-orm';
import { expect, test, vi } from 'vitest';
import {
  acquireLock,
  runAfterCommit,
  runTransaction,
} from '../../server/src/core/database/transactions.ts';
import { startTestServer } from '../support/test-server.ts';

const { database } = await startTestServer();

test('both sides of a deadlock commit, once each', async () => {
  const lockedKeys = new Set();
  const committedKeys = [];
  const lockInOrder = (firstKey, secondKey) =>
    runTransaction(database, async transaction => {
      runAfterCommit(transaction, () => committedKeys.push(firstKey));
      await acquireLock(transaction, firstKey);
      lockedKeys.add(firstKey);
      await vi.waitUntil(() => lockedKeys.size === 2, { timeout: 10_000 });
      await acquireLock(transaction, secondKey);
    });

  await Promise.all([lockInOrder('a', 'b'), lockInOrder('b', 'a')]);

  expect(committedKeys.sort()).toEqual(['a', 'b']);
});

test('aborting a transaction stops its statement and frees its locks', async () => {
  const caller = new AbortController();
  const outcome = runTransaction(
    database,
    async transaction => {
      await acquireLock(transaction, 'aborted');
      setTimeout(() => caller.abort(), 20);
      await transaction.execute(sql`select pg_sleep(600)`);
    },
    { signal: caller.signal },
  );

  await expect(outcome).rejects.toThrow();
  await expect(
    runTransaction(database, transaction =>
      acquireLock(transaction, 'aborted'),
    ),
  ).resolves.toBeUndefined();
});

test('every foreign key has an index', async () => {
  const { rows } = await database.execute(sql`
    select conname from pg_constraint
    where contype = 'f' and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`);
  expect(rows).toEqual([]);
});
