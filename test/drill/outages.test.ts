import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { rename, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:net';
import { RATE_LIMITS } from '@woolgather/domain/limits';
import { afterEach, describe, expect, onTestFinished, test } from 'vitest';
import { getBody, registerUser } from '../support/api-client.ts';
import {
  buildProjectRequest,
  createPhoto,
  uploadPhoto,
} from '../support/project-fixtures.ts';
import { connectSocket } from '../support/test-socket.ts';
import { publishClip, uploadClip } from '../support/video-fixtures.ts';
import { waitUntil } from '../support/wait-until.ts';
import { createClip } from './support/clips.ts';
import { setUpDrill } from './support/drill-deployment.ts';
import { startMailServer } from './support/mail-server.ts';

const { cluster, deployment } = await setUpDrill();
const mailServer = await startMailServer();
const server = await deployment.startProcess({ SMTP_URL: mailServer.url });
const user = await deployment.createUser(server);
const storedPhoto = await uploadPhoto(user);
const files = { photo: await createPhoto(), clip: await createClip() };

afterEach(() => expect(server.crashLogs).toEqual([]));

function expectUnavailable(response, messagePattern: RegExp) {
  expect(response).toMatchObject({
    status: 503,
    body: {
      code: 'unavailable',
      message: expect.stringMatching(messagePattern),
    },
  });
}

describe('with mail down', () => {
  async function runWithoutMail(work) {
    await mailServer.stop();
    return work().finally(mailServer.start);
  }

  async function createNewcomer() {
    const newcomer = await registerUser(server.url, { verified: false });
    const email = `${newcomer.username}@example.com`;
    return {
      requestCode: () => newcomer.post('/auth/code', { email }),
      submitCode: () =>
        newcomer.post('/auth/verify', { code: mailServer.readCode(email) }),
    };
  }

  test('asking for a code says that the email was not sent', async () => {
    const { requestCode } = await createNewcomer();
    expectUnavailable(
      await runWithoutMail(requestCode),
      /couldn’t send the email/,
    );
  });

  test('the previous code stays valid', async () => {
    const { requestCode, submitCode } = await createNewcomer();
    await getBody(requestCode());
    await runWithoutMail(requestCode);
    expect((await submitCode()).status).toBe(200);
  });

  test('failed requests do not use up the hourly codes', async () => {
    const { requestCode, submitCode } = await createNewcomer();
    await runWithoutMail(() =>
      Promise.all(
        Array.from({ length: RATE_LIMITS.codes.maxCount }, requestCode),
      ),
    );
    await getBody(requestCode());
    expect((await submitCode()).status).toBe(200);
  });
});

describe('with storage down', () => {
  /** Puts a file where the media directory was, which fails every read and write, also for root. */
  async function runWithoutStorage(work) {
    const path = deployment.environment.MEDIA_DIR;
    await rename(path, `${path}.offline`);
    await writeFile(path, '');
    return work().finally(async () => {
      await rm(path);
      await rename(`${path}.offline`, path);
    });
  }

  test.each(['photo', 'clip'])(
    'a %s upload says so, and works afterwards',
    async kind => {
      const sendFile = () => user.uploadFile('/media', files[kind], kind);
      expectUnavailable(
        await runWithoutStorage(sendFile),
        /Uploads aren’t working/,
      );
      expect((await sendFile()).status).toBe(201);
    },
  );

  test.each(['photo', 'clip'])(
    'a %s upload to an S3 server that drops connections says so',
    async kind => {
      const brokenS3 = createServer(connection => connection.destroy()).listen(
        0,
        '127.0.0.1',
      );
      await once(brokenS3, 'listening');
      const s3Server = await deployment.startProcess({
        RUN_WORKER: 'false',
        S3_ENDPOINT: `http://127.0.0.1:${brokenS3.address().port}`,
        S3_BUCKET: 'media',
        S3_ACCESS_KEY_ID: 'drill',
        S3_SECRET_ACCESS_KEY: 'drill',
      });
      onTestFinished(() => once(brokenS3.close(), 'close'));
      const uploader = await deployment.createUser(s3Server);
      expectUnavailable(
        await uploader.uploadFile('/media', files[kind], kind),
        /Uploads aren’t working/,
      );
      expect(await s3Server.stop()).toBe(0);
    },
  );

  test('a stored photo is unavailable, not missing', async () => {
    expectUnavailable(
      await runWithoutStorage(() => user.get(storedPhoto.url)),
      /can’t be loaded/,
    );
  });

  test('a project whose photos are already uploaded is published', async () => {
    const request = await buildProjectRequest(user);
    expect(
      (await runWithoutStorage(() => user.post('/projects', request))).status,
    ).toBe(201);
  });

  test('a waiting clip is transcoded afterwards', async () => {
    const { url } = await getBody(uploadClip(user, files.clip));
    const id = randomUUID();
    await runWithoutStorage(async () => {
      await getBody(user.post('/videos', { id, url }));
      await waitUntil(() => server.findLogLines(id).length);
    });
    // Skips the minute until the retry. The next clip wakes the transcoder.
    await deployment.queryRows(
      `update videos set transcode_at = now() where status = 'processing'`,
    );
    await publishClip(user, files.clip);
    await expect
      .poll(() => getBody(user.get(`/videos/${id}`)), {
        timeout: 120_000,
        interval: 200,
      })
      .toMatchObject({ status: 'published' });
  });
});

describe('with the database down', () => {
  async function runWithoutDatabase(work) {
    await cluster.stop('fast');
    return work().finally(cluster.start);
  }

  test('a publish says so, and works afterwards', async () => {
    const request = await buildProjectRequest(user, { id: randomUUID() });
    const sendRequest = () => user.post('/projects', request);
    expectUnavailable(
      await runWithoutDatabase(sendRequest),
      /unavailable right now/,
    );
    expect((await sendRequest()).status).toBe(201);
  });

  test('the health check fails', async () => {
    expectUnavailable(
      await runWithoutDatabase(() => user.get('/health')),
      /unavailable right now/,
    );
  });

  test('the liveness check passes', async () => {
    expect(
      (await runWithoutDatabase(() => user.get('/health/live'))).status,
    ).toBe(200);
  });

  test('sockets are closed, since they could miss a removal', async () => {
    const socket = await connectSocket(user);
    expect(await runWithoutDatabase(socket.waitForDisconnect)).toMatch(
      /transport close|server disconnect/,
    );
  });

  test('a start fails with one line', async () => {
    await expect(
      runWithoutDatabase(deployment.startProcess),
    ).rejects.toMatchObject({
      exitCode: 1,
      output: expect.stringMatching(
        /^Cannot use the database at DATABASE_URL: .*ECONNREFUSED.*$/,
      ),
    });
  });

  test('a job that ends during the outage does not end the worker', async () => {
    const lock = deployment
      .queryRows('begin; lock table likes; select pg_sleep(60)')
      .catch(() => {});
    const leaver = await deployment.createUser(server);
    await getBody(leaver.delete('/me', { password: leaver.password }));
    await waitUntil(
      async () =>
        (await deployment.queryRows('select from pg_locks where not granted'))
          .length,
    );
    await runWithoutDatabase(() =>
      waitUntil(() => server.findLogLines('Job purge_user failed').length),
    );
    await lock;
    expect((await user.get('/health')).status).toBe(200);
  });

  test('SIGTERM still stops the process', async () => {
    expect(await runWithoutDatabase(() => server.stop())).toBe(0);
  });
});
