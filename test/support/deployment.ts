import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { devNull, tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { registerUser, TestUser } from './api-client.ts';
import { findFreePort } from './free-port.ts';
import { ServerProcess, type ServerEntry } from './server-process.ts';

/** The same session, calling another process. */
export function routeUserTo(server: { url: string }, user: TestUser): TestUser {
  return Object.assign(new TestUser(server.url), user, { baseUrl: server.url });
}

interface Proxy {
  url: string;
  stop(): Promise<void>;
}

/** Server processes that share one database, one media directory and one signing secret. */
export async function createDeployment(
  entry: ServerEntry,
  databaseUrl: string,
  startProxy?: (serverPort: number) => Promise<Proxy>,
) {
  const directory = await mkdtemp(join(tmpdir(), 'woolgather-deployment-'));
  const processes: ServerProcess[] = [];
  const proxies: Proxy[] = [];
  const environment = {
    SETTINGS_FILE: devNull,
    DATABASE_URL: databaseUrl,
    MEDIA_DIR: join(directory, 'media'),
    TMPDIR: directory,
    HOST: '127.0.0.1',
    SIGNING_SECRET: randomBytes(32).toString('hex'),
    MAIL_FROM: 'Woolgather <hello@example.com>',
    GUEST_REQUESTS_PER_MINUTE: '1000000',
  };

  /** Opens a connection for each call, so that it also works after a database restart. */
  async function queryRows(text: string, values?: unknown[]) {
    const client = new pg.Client(databaseUrl).on('error', () => {});
    await client.connect();
    return (await client.query(text, values).finally(() => client.end())).rows;
  }

  return {
    directory,
    environment,
    queryRows,

    async startProcess(overrides: Record<string, string> = {}) {
      const port = await findFreePort();
      const proxy = await startProxy?.(port);
      if (proxy) {
        proxies.push(proxy);
      }
      const server = new ServerProcess(entry, {
        ...environment,
        PORT: String(port),
        PUBLIC_URL: proxy?.url ?? `http://127.0.0.1:${port}`,
        // Required to start. A test that sends mail overrides it.
        SMTP_URL: `smtp://127.0.0.1:${port}`,
        ...overrides,
      });
      processes.push(server);
      await server.start();
      return server;
    },

    /** Registers a verified user. */
    async createUser(server: ServerProcess) {
      const user = await registerUser(server.url, { verified: false });
      await queryRows('update users set verified = true where id = $1', [
        user.id,
      ]);
      return user;
    },

    listCrashLogs: () => processes.flatMap(server => server.crashLogs),

    async close() {
      await Promise.all(processes.map(server => server.stop('SIGKILL')));
      await Promise.all(proxies.map(proxy => proxy.stop()));
      await rm(directory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}

export type Deployment = Awaited<ReturnType<typeof createDeployment>>;
