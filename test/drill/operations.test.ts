import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';
import { describe, expect, inject, onTestFinished, test } from 'vitest';
import { ApiClient, getBody } from '../support/api-client.ts';
import { routeUserTo } from '../support/deployment.ts';
import { findFreePort } from '../support/free-port.ts';
import { createPhoto } from '../support/project-fixtures.ts';
import {
  openRawRequest,
  openStalledJsonRequest,
  openStalledUpload,
  openStalledWebSocket,
} from '../support/raw-http.ts';
import { buildStashYarn } from '../support/stash-fixtures.ts';
import { waitUntil } from '../support/wait-until.ts';
import { setUpDrill } from './support/drill-deployment.ts';
import { startMailServer } from './support/mail-server.ts';

const releaseDirectory = inject('releaseDirectory');
const { deployment } = await setUpDrill();
const mailServer = await startMailServer();
const metricsPort = await findFreePort();
const server = await deployment.startProcess({
  SMTP_URL: mailServer.url,
  METRICS_PORT: String(metricsPort),
  GUEST_REQUESTS_PER_MINUTE: '10',
});
const user = await deployment.createUser(server);

describe('the nginx example', () => {
  test('passes a 20 MB photo', async () => {
    const photo = Buffer.concat([await createPhoto()], 20e6);
    expect((await user.uploadFile('/media', photo, 'a.jpg')).status).toBe(201);
  });

  test('holds 2,000 sockets in one worker', async () => {
    for (let count = 0; count < 2000; count++) {
      const socket = await openStalledWebSocket(user);
      onTestFinished(() => socket.destroy());
      expect(String(socket.read())).toMatch(/^HTTP\/1.1 101/);
    }
    expect((await user.get('/health')).status).toBe(200);
  });

  test('lets refreshes pass the cap of their address', async () => {
    for (let count = 0; count < 20; count++) {
      const { refreshToken } = user;
      user.setSession(
        await getBody(user.post('/auth/refresh', { refreshToken })),
      );
    }
    await expect(user.startSession()).resolves.toBeUndefined();
  });

  test('ignores the address that a client claims', async () => {
    const responses = await Promise.all(
      Array.from({ length: 21 }, (_, index) =>
        fetch(`${server.url}/auth/login`, {
          method: 'POST',
          headers: { 'x-forwarded-for': `203.0.113.${index}` },
        }),
      ),
    );
    expect(responses.map(({ status }) => status)).toContain(429);
  });
});

test('systemd accepts the example unit', async () => {
  const unitPath = join(releaseDirectory, 'server/deploy/woolgather.service');
  const { stderr } = await execa`systemd-analyze verify ${unitPath}`;
  expect(stderr).not.toContain('woolgather');
});

test('an operator command reads the settings file', async () => {
  const settingsPath = join(deployment.directory, 'server.env');
  const settings = {
    ...deployment.environment,
    PUBLIC_URL: server.url,
    SMTP_URL: mailServer.url,
  };
  await writeFile(
    settingsPath,
    Object.entries(settings).map(([name, value]) => `${name}="${value}"\n`),
  );
  await execa({
    cwd: releaseDirectory,
    extendEnv: false,
    env: { PATH: process.env.PATH, SETTINGS_FILE: settingsPath },
  })`node server/dist/cli.js moderators add ${user.username}`;
  expect((await user.get('/moderation/reports')).status).toBe(200);
});

describe('metrics', () => {
  test('are served on their own port', async () => {
    const scraper = new ApiClient(`http://127.0.0.1:${metricsPort}`);
    expect(await getBody(scraper.get('/metrics'))).toContain(
      'http_request_duration_seconds_count{method="POST",route="/auth/register",status="201"} 1',
    );
  });

  test('are not served to the public', async () => {
    expect((await user.get('/metrics')).status).toBe(404);
  });
});

describe('the report at start', () => {
  async function readReport(serverProcess) {
    await waitUntil(() => serverProcess.findLogLines(' ready').length === 2);
    return serverProcess
      .findLogLines(' ready')
      .map(line => JSON.parse(line).msg.split(':')[0])
      .sort();
  }

  test('says that mail and FFmpeg work', async () => {
    expect(await readReport(server)).toEqual([
      'FFmpeg is ready',
      'Mail is ready',
    ]);
  });

  test('says when they do not', async () => {
    const serverProcess = await deployment.startProcess({
      PATH: deployment.directory,
      RUN_API: 'false',
    });
    expect(await readReport(serverProcess)).toEqual([
      'FFmpeg is not ready',
      'Mail is not ready',
    ]);
  });
});

test.each(['url', 'directUrl'])(
  'stalled clients at the server’s %s do not delay a stop',
  async urlName => {
    const serverProcess = await deployment.startProcess();
    const client = routeUserTo(
      { url: serverProcess[urlName] },
      await deployment.createUser(serverProcess),
    );
    const yarns = Array(4000).fill(buildStashYarn({ notes: 'x'.repeat(2000) }));
    await getBody(client.post('/stash/import', { yarns }));
    const sockets = await Promise.all([
      openStalledWebSocket(client),
      openStalledUpload(client),
      openStalledJsonRequest(client, '/stash', 1000),
      openRawRequest(client, 'GET /stash/all'),
    ]);
    onTestFinished(() => sockets.forEach(socket => socket.destroy()));
    await getBody(client.get('/me'));

    const startTime = performance.now();
    const exitCode = await serverProcess.stop();

    expect(exitCode).toBe(0);
    // Well under the 30 s after which every connection is closed anyway.
    expect(performance.now() - startTime).toBeLessThan(15_000);
  },
);
