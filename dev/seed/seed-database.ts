import { sql } from 'drizzle-orm';
import { Database } from '../../server/src/core/database/database.ts';
import {
  acquireLock,
  runTransaction,
} from '../../server/src/core/database/transactions.ts';
import { users } from '../../server/src/users/users.table.ts';
import type { DevServer } from '../server/create-dev-server.ts';
import type { DevEnvironment } from '../server/dev-environment.ts';
import { seedPremium } from './premium.ts';
import { seedConversations } from './conversations.ts';
import { seedFollows } from './follows.ts';
import { seedKals } from './kals.ts';
import { seedNotebook } from './notebook.ts';
import { seedNotifications } from './notifications.ts';
import { seedPatterns } from './patterns/seed-patterns.ts';
import { seedProjects } from './projects.ts';
import { seedReports } from './reports.ts';
import { SeedContext } from './seed-context.ts';
import { seedStashes } from './stash.ts';
import { seedUsers } from './users.ts';
import { seedVideos } from './videos.ts';

/** Each step may use what the earlier ones created. */
const SEED_STEPS: ((context: SeedContext) => Promise<void>)[] = [
  seedUsers,
  seedPremium,
  seedProjects,
  seedFollows,
  seedStashes,
  seedConversations,
  seedKals,
  seedNotebook,
  seedPatterns,
  seedVideos,
  seedReports,
  seedNotifications,
];

/** An empty table that exists only while the steps run, so that the next start can tell that they were interrupted. */
const MARKER_TABLE = 'unfinished_seed';

/** The API listens only after this, so an unfinished seed holds nothing that a developer entered. */
async function discardUnfinishedSeed(database: Database): Promise<void> {
  const { rowCount } = await database.execute(
    sql`select where to_regclass(${MARKER_TABLE}) is not null`,
  );
  if (rowCount === 1) {
    await database.execute(sql`truncate ${users} cascade`);
    await database.execute(sql`drop table ${sql.identifier(MARKER_TABLE)}`);
  }
}

interface SeedOptions {
  steps?: typeof SEED_STEPS;
  /** Called only if the steps are about to run. */
  onStart?: () => void;
}

/** Adds the sample community to a database that has no users, unless `mode` is `none`. */
export async function seedDatabase(
  server: DevServer,
  mode: DevEnvironment['SEED'],
  { steps = SEED_STEPS, onStart }: SeedOptions = {},
): Promise<void> {
  const database = server.app.get(Database);
  // The services commit as they go. This transaction only holds the lock that keeps a second process waiting.
  await runTransaction(database, async transaction => {
    await transaction.execute(
      sql`set local idle_in_transaction_session_timeout = 0; set local lock_timeout = 0; set local statement_timeout = 0`,
    );
    await acquireLock(transaction, 'seed');
    await discardUnfinishedSeed(database);
    if (mode === 'none' || (await database.$count(users)) > 0) {
      return;
    }
    onStart?.();
    await database.execute(
      sql`create table ${sql.identifier(MARKER_TABLE)} ()`,
    );
    const context = new SeedContext(server);
    for (const runStep of steps) {
      await runStep(context);
    }
    await database.execute(sql`drop table ${sql.identifier(MARKER_TABLE)}`);
  });
}
