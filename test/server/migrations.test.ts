import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { beforeAll, describe, expect, test } from 'vitest';
import { createDatabase } from '../../server/src/core/database/database.ts';
import {
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
} from '../../server/src/core/database/migrate.ts';
import { kals } from '../../server/src/kals/kals.table.ts';
import { createTestDatabase } from '../support/test-database.ts';

const FIRST_RELEASE_MIGRATION_COUNT = 2;

async function migrateToFirstRelease(database) {
  const directory = await mkdtemp(join(tmpdir(), 'woolgather-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  journal.entries.length = FIRST_RELEASE_MIGRATION_COUNT;
  await writeFile(journalPath, JSON.stringify(journal));
  await migrate(database, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
}

describe('upgrading a database of the first release', () => {
  let database;

  beforeAll(async () => {
    const { url, drop } = await createTestDatabase({ isMigrated: false });
    database = createDatabase({ databaseUrl: url, databasePoolSize: 1 });
    await migrateToFirstRelease(database);
    await database.execute(`
      insert into kals (name, description, search_text, craft, start_date, end_date, time_zone, starts_at, ends_at,
        premium_only, mystery, created_at)
      values ('Yoke-along', '', 'yoke-along', 'knit', current_date, current_date, 'UTC', now(), now(),
        false, false, now())`);
    await migrateDatabase(url);
    return async () => {
      await database.$client.end();
      await drop();
    };
  });

  // Drizzle skips a migration that is dated before the last one applied.
  test('applies every later migration', async () => {
    const { rows } = await database.execute(
      'select hash from drizzle.__drizzle_migrations order by id',
    );
    const files = readMigrationFiles({
      migrationsFolder: MIGRATIONS_DIRECTORY,
    });
    expect(rows).toEqual(files.map(({ hash }) => ({ hash })));
  });

  test('keeps its rows', async () => {
    expect(await database.select().from(kals)).toMatchObject([
      { name: 'Yoke-along' },
    ]);
  });
});
