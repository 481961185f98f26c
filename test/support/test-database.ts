import { hash, randomBytes } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type pg from 'pg';
import {
  connectToServer,
  createDatabaseFromTemplate,
  hasDatabase,
  replaceDatabaseName,
} from '../../dev/server/database-setup.ts';
import { readDevEnvironment } from '../../dev/server/dev-environment.ts';
import {
  migrateDatabase,
  MIGRATIONS_DIRECTORY,
} from '../../server/src/core/database/migrate.ts';
import { dropStaleTemplates, markTemplateUsed } from './stale-templates.ts';

// Only the server part of this URL is used, so the development database is never opened.
const serverUrl = readDevEnvironment().DATABASE_URL;

function createDatabaseName() {
  return `woolgather_test_${randomBytes(6).toString('hex')}`;
}

/** There is one template per schema version and role, since only its owner may clone it. */
async function ensureTemplate(client: pg.Client) {
  const migrations = readMigrationFiles({
    migrationsFolder: MIGRATIONS_DIRECTORY,
  });
  const templateName = `woolgather_template_${hash('sha256', JSON.stringify([client.user, migrations])).slice(0, 12)}`;
  await client.query('select pg_advisory_lock(hashtext($1))', [templateName]);
  if (!(await hasDatabase(client, templateName))) {
    // Renamed last, so that an interrupted run leaves no half-migrated template.
    const temporaryName = createDatabaseName();
    await createDatabaseFromTemplate(client, temporaryName);
    await migrateDatabase(replaceDatabaseName(serverUrl, temporaryName));
    await client.query(
      `alter database ${temporaryName} rename to ${templateName}`,
    );
    await dropStaleTemplates(client);
  }
  await markTemplateUsed(client, templateName);
  return templateName;
}

async function runOnServer(work: (client: pg.Client) => Promise<unknown>) {
  const client = await connectToServer(serverUrl);
  await work(client).finally(() => client.end());
}

/** Avoids `with (force)`, which fails for a role that is not a superuser while autovacuum is connected. */
async function dropDatabase(client: pg.Client, name: string) {
  await client.query(
    'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user',
    [name],
  );
  await client.query(`drop database ${name}`);
}

/** Clones the migrated template into a database with no rows. Without `isMigrated` it has no tables either. */
export async function createTestDatabase({ isMigrated = true } = {}) {
  const name = createDatabaseName();
  await runOnServer(async client => {
    await createDatabaseFromTemplate(
      client,
      name,
      isMigrated ? await ensureTemplate(client) : 'template0',
    );
    await client.query(`alter database ${name} set synchronous_commit = off`);
  });
  return {
    url: replaceDatabaseName(serverUrl, name),
    drop: () => runOnServer(client => dropDatabase(client, name)),
  };
}
