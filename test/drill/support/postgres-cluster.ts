import { randomBytes } from 'node:crypto';
import { chown, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { execa, type ResultPromise } from 'execa';
import pg from 'pg';
import { findFreePort } from '../../support/free-port.ts';
import { waitUntil } from '../../support/wait-until.ts';

// After an immediate shutdown PostgreSQL recovers from its write-ahead log, as after a crash.
const SHUTDOWN_SIGNALS = { fast: 'SIGINT', immediate: 'SIGQUIT' } as const;

/** PostgreSQL refuses to run as root. */
async function getClusterOwner() {
  const userArguments = process.getuid!() === 0 ? ['nobody'] : [];
  const readId = async (flag: string) =>
    Number((await execa('id', [flag, ...userArguments])).stdout);
  return { uid: await readId('-u'), gid: await readId('-g') };
}

/** Starts a new PostgreSQL cluster with durable commits, on a free loopback port. */
export async function startCluster() {
  const { stdout: binaryDirectory } = await execa('pg_config', ['--bindir']);
  const directory = await mkdtemp(join(tmpdir(), 'woolgather-postgres-'));
  const owner = await getClusterOwner();
  const port = String(await findFreePort());
  const password = randomBytes(16).toString('hex');
  let server: ResultPromise;

  const getUrl = (role: string, name: string) =>
    `postgresql://${role}:${password}@127.0.0.1:${port}/${name}`;
  const runProgram = (name: string, programArguments: string[], options = {}) =>
    execa(join(binaryDirectory, name), programArguments, {
      ...owner,
      cwd: directory,
      ...options,
    });

  async function runAsSuperuser(statement: string) {
    const client = new pg.Client(getUrl('postgres', 'postgres'));
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }

  async function start() {
    server = runProgram(
      'postgres',
      ['-D', 'data', '-h', '127.0.0.1', '-p', port, '-k', ''],
      {
        stdio: 'ignore',
        reject: false,
        killSignal: SHUTDOWN_SIGNALS.immediate,
      },
    );
    await waitUntil(() =>
      runAsSuperuser('select').then(
        () => true,
        () => false,
      ),
    );
  }

  async function stop(mode: keyof typeof SHUTDOWN_SIGNALS) {
    server.kill(SHUTDOWN_SIGNALS[mode]);
    await server;
  }

  await chown(directory, owner.uid, owner.gid);
  await writeFile(join(directory, 'password'), password);
  await runProgram('initdb', [
    '--pgdata=data',
    '--username=postgres',
    '--pwfile=password',
    '--auth=scram-sha-256',
    '--locale=C.UTF-8',
    '--no-sync',
  ]);
  await start();
  await runAsSuperuser(`create role woolgather login password '${password}'`);

  return {
    start,
    stop,

    /** Returns the URL of an empty database whose owner has no other privilege. */
    async createDatabase(name: string) {
      await runAsSuperuser(`create database ${name} owner woolgather`);
      return getUrl('woolgather', name);
    },

    async destroy() {
      await stop('immediate');
      await rm(directory, { recursive: true });
    },
  };
}
