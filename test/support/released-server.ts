import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import { createDatabase } from '../../server/src/core/database/database.ts';
import {
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
} from '../../server/src/core/database/migrate.ts';
import { jobLogger } from '../../server/src/core/jobs/job-logger.ts';
import { createTestServer } from './create-test-server.ts';
import { getFixturePath, readFixture, RELEASE } from './release-fixtures.ts';
import { createTestDatabase } from './test-database.ts';

type Database = ReturnType<typeof createDatabase>;

async function migrateToRelease(database: Database) {
  const directory = await mkdtemp(join(tmpdir(), 'woolgather-migrations-'));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  journal.entries.length = RELEASE.migrationCount;
  await writeFile(journalPath, JSON.stringify(journal));
  await migrate(database, { migrationsFolder: directory });
  await rm(directory, { recursive: true });
  await runMigrations({ pgPool: database.$client, logger: jobLogger });
}

/** Uses one statement, so that foreign keys are checked once every table is filled. */
async function insertReleasedRows({ $client }: Database) {
  const tables = Object.entries<object[]>(readFixture('database.json'));
  const inserts = tables.map(([table, rows], index) => {
    const columns = Object.keys(rows[0]).map(pg.escapeIdentifier);
    return `insert_${index} as (insert into ${table} (${columns})
      select ${columns} from json_populate_recordset(null::${table}, $${index + 1}))`;
  });
  await $client.query(
    `with ${inserts} select`,
    tables.map(([, rows]) => JSON.stringify(rows)),
  );
  for (const { identifier, payload } of readFixture('jobs.json')) {
    await $client.query('select graphile_worker.add_job($1, $2)', [
      identifier,
      payload,
    ]);
  }
}

/** Upgrades the release's database and media to the current server, whose clock starts at the time of capture. */
export async function createUpgradedServer() {
  const testDatabase = await createTestDatabase({ isMigrated: false });
  const database = createDatabase({
    databaseUrl: testDatabase.url,
    databasePoolSize: 2,
  });
  await migrateToRelease(database);
  await insertReleasedRows(database);
  await database.$client.end();
  await migrateDatabase(testDatabase.url);

  const server = await createTestServer({}, testDatabase);
  await cp(getFixturePath('media'), server.mediaDirectory, { recursive: true });
  server.clock.advanceSeconds(
    Math.ceil((Date.parse(RELEASE.capturedAt) - Date.now()) / 1000),
  );
  return server;
}
