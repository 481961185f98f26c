import pg from 'pg';

/** A problem with the developer's machine. The message is one line that includes the remedy. */
export class SetupError extends Error {}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

function describeFailure(
  error: NodeJS.ErrnoException,
  { host, port, user }: pg.Client,
): string {
  const server = `PostgreSQL at ${host}:${port}`;
  if (error.code === '28P01' || /password/i.test(error.message)) {
    return `${server} needs the right password for "${user}". Put DATABASE_URL=postgresql://${user}:PASSWORD@${host}:${port}/woolgather_dev in .env.`;
  }
  if (error.code === '28000') {
    return `${server} does not accept the role "${user}". Create it (sudo -u postgres createuser --createdb --pwprompt ${user}), or name another in DATABASE_URL.`;
  }
  if (error.code === '42501') {
    return `${server} does not let "${user}" create a database. Allow it: sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
  }
  if (error instanceof pg.DatabaseError) {
    return `${server} answered: ${error.message}. Check DATABASE_URL.`;
  }
  return `${server} is not reachable (${error.code ?? error.message}). Start it, or set DATABASE_URL to a running server.`;
}

/** Connects to the maintenance database of the server that `databaseUrl` names. */
export async function connectToServer(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch(async error => {
    await client.end();
    throw new SetupError(describeFailure(error, client));
  });
  return client;
}

export async function hasDatabase(
  client: pg.Client,
  name: string,
): Promise<boolean> {
  const { rowCount } = await client.query(
    'select from pg_database where datname = $1',
    [name],
  );
  return rowCount === 1;
}

export async function createDatabaseFromTemplate(
  client: pg.Client,
  name: string,
  templateName: string = 'template0',
): Promise<void> {
  await client
    .query(
      `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
    )
    .catch(error => {
      throw new SetupError(describeFailure(error, client));
    });
}

export async function ensureDatabase(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const client = await connectToServer(databaseUrl);
  try {
    if (!(await hasDatabase(client, name))) {
      await createDatabaseFromTemplate(client, name);
    }
  } finally {
    await client.end();
  }
}
