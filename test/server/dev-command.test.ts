import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { ensureDatabase } from '../../dev/server/database-setup.ts';
import { PREVIEW_PORT_OFFSET } from '../../dev/server/dev-environment.ts';
import { findFreePort, isPortFree } from '../support/free-port.ts';
import { createSourceEntry, ServerProcess } from '../support/server-process.ts';
import { createTestDatabase } from '../support/test-database.ts';

const DEV_ENTRY = createSourceEntry('dev/main.ts');

/** Encodes a backend message of PostgreSQL's wire protocol. */
function encodeMessage(type: string, body: string) {
  const message = Buffer.from(`${type}\0\0\0\0${body}`);
  message.writeInt32BE(message.length - 1, 1);
  return message;
}

const AUTHENTICATION_OK = encodeMessage('R', '\0\0\0\0');
const PASSWORD_REQUEST = encodeMessage('R', '\0\0\0\x0ASCRAM-SHA-256\0\0');
const PASSWORD_CHALLENGE = encodeMessage('R', '\0\0\0\x0B');
const NO_ROWS = encodeMessage('C', 'SELECT 0\0');
const READY_FOR_QUERY = encodeMessage('Z', 'I');

const encodeError = (code: string) =>
  encodeMessage('E', `C${code}\0MRefused\0\0`);

/**
 * Stands in for PostgreSQL, whose own refusals depend on the machine's pg_hba.conf.
 * Answers each request with the next item of `responses`. Returns its address.
 */
async function startScriptedPostgres(responses: Buffer[][]) {
  const server = createServer(socket => {
    const remainingResponses = [...responses];
    socket.on('error', () => socket.destroy());
    socket.on('data', () =>
      socket.write(Buffer.concat(remainingResponses.shift() ?? [])),
    );
  }).listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  return `127.0.0.1:${server.address().port}`;
}

/** Searches below the ephemeral range, so that no outgoing connection can take either port. */
async function findPortPair() {
  const apiPort = randomInt(20_000, 30_000);
  const previewPort = apiPort + PREVIEW_PORT_OFFSET;
  return (await isPortFree(apiPort)) && (await isPortFree(previewPort))
    ? { apiPort, previewPort }
    : findPortPair();
}

describe('the remedy is named when PostgreSQL', () => {
  test('is down, in one line', async () => {
    const address = `127.0.0.1:${await findFreePort()}`;
    const command = new ServerProcess(DEV_ENTRY, {
      DATABASE_URL: `postgresql://ada@${address}/woolgather_dev`,
    });
    await expect(command.start()).rejects.toMatchObject({
      exitCode: 1,
      output: `PostgreSQL at ${address} is not reachable (ECONNREFUSED). Start it, or set DATABASE_URL to a running server.`,
    });
  });

  test.each([
    [
      'asks for a password',
      [[PASSWORD_REQUEST], [PASSWORD_CHALLENGE]],
      'Put DATABASE_URL=postgresql://ada:PASSWORD@',
    ],
    [
      'rejects the password',
      [[encodeError('28P01')]],
      'Put DATABASE_URL=postgresql://ada:PASSWORD@',
    ],
    [
      'lacks the role',
      [[encodeError('28000')]],
      'createuser --createdb --pwprompt ada',
    ],
    [
      'refuses to create the database',
      [
        [AUTHENTICATION_OK, READY_FOR_QUERY],
        [NO_ROWS, READY_FOR_QUERY],
        [encodeError('42501'), READY_FOR_QUERY],
      ],
      'ALTER ROLE "ada" CREATEDB',
    ],
  ])('%s', async (_name, responses, expectedRemedy) => {
    const address = await startScriptedPostgres(responses);
    await expect(
      ensureDatabase(`postgresql://ada@${address}/woolgather_dev`),
    ).rejects.toThrow(expectedRemedy);
  });
});

describe('on an empty database, without FFmpeg', async () => {
  const { apiPort, previewPort } = await findPortPair();
  let command: ServerProcess;

  beforeAll(async () => {
    const database = await createTestDatabase({ isMigrated: false });
    const directory = await mkdtemp(join(tmpdir(), 'woolgather-dev-'));
    command = new ServerProcess(DEV_ENTRY, {
      DATABASE_URL: database.url,
      HOST: '127.0.0.1',
      PORT: String(apiPort),
      MEDIA_DIR: directory,
      SEED: 'none',
      PATH: directory,
    });
    await command.start();
    return async () => {
      await command.stop('SIGKILL');
      await database.drop();
      await rm(directory, { recursive: true });
    };
  });

  test('the preview’s address is printed', () => {
    expect(command.logLines).toContain(
      `  App  http://127.0.0.1:${previewPort}/`,
    );
  });

  test('video upload is reported as off', () => {
    expect(command.logLines).toContain(
      'Video upload is off, because FFmpeg is not installed.',
    );
  });

  test('Ctrl-C stops the API and the preview', async () => {
    const arePortsFree = () =>
      Promise.all([apiPort, previewPort].map(isPortFree));
    expect(await arePortsFree()).toEqual([false, false]);
    await command.stop('SIGINT');
    expect(await arePortsFree()).toEqual([true, true]);
  });
});
