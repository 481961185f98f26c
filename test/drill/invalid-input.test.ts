import { inspect } from 'node:util';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { ApiClient, getBody } from '../support/api-client.ts';
import { createImage } from '../support/project-fixtures.ts';
import { createSourceEntry } from '../support/server-process.ts';
import { createWorkbook } from '../support/stash-fixtures.ts';
import { connectSocket } from '../support/test-socket.ts';
import { publishClip } from '../support/video-fixtures.ts';
import { waitUntil } from '../support/wait-until.ts';
import { createClip } from './support/clips.ts';
import { setUpDrill } from './support/drill-deployment.ts';
import {
  generateDamagedFiles,
  generateMutations,
  listInvalidValues,
} from './support/invalid-values.ts';
import {
  generateInvalidRequests,
  resetRateLimits,
  sendRouteRequest,
  skipRateLimitWindow,
} from './support/route-fuzzer.ts';
import { createSampleRecords } from './support/sample-records.ts';
import { buildSampleRequest } from './support/sample-requests.ts';

// Their sample requests lack a secret or a file. Every other route must accept at least one request.
const ROUTES_WITHOUT_SUCCESS = [
  'POST /auth/verify',
  'POST /auth/first-email',
  'POST /auth/reset',
  'GET /auth/platform/callback',
  'POST /purchases/notifications',
  'POST /media',
  'POST /pattern-files',
  'POST /pattern-files/{id}/photos',
  'POST /stash/import/preview',
];

const STASH_ROWS = [
  ['Brand', 'Weight', 'Color', 'Fiber', 'Yards per skein', 'Skeins'],
  ...Array.from({ length: 20 }, (_, index) => [
    'Fell',
    'DK',
    `Navy ${index}`,
    '80% wool, 20% nylon',
    230,
    2.5,
  ]),
];

// The dev entry, because purchases and platform sign-in read their input only with a store and a provider.
const { deployment } = await setUpDrill(
  createSourceEntry('dev/server/main.ts'),
  // nginx would refuse the most malformed requests before the server saw them.
  { isProxied: false },
);
const server = await deployment.startProcess({ SEED: 'none' });
const uploader = await deployment.createUser(server);
const video = await publishClip(uploader, await createClip());
await waitUntil(
  async () =>
    (await getBody(uploader.get(`/videos/${video.id}`))).status === 'published',
);

const { paths } = await getBody(uploader.get('/openapi.json'));
const routes = Object.keys(paths)
  .filter(path => !path.startsWith('/dev/'))
  .flatMap(path =>
    Object.entries(paths[path]).map(([method, operation]) => ({
      method: method.toUpperCase(),
      path,
      operation,
    })),
  );

const countsByStatus = {};
afterAll(() => console.table(countsByStatus));
afterEach(() => {
  const errorLogs = server.logLines
    .splice(0)
    .filter(line => line.includes('"level":50'));
  expect(errorLogs.slice(0, 3)).toEqual([]);
  expect(server.crashLogs).toEqual([]);
});

/** Expects a success, or a 4xx with a code and a message. Returns the status. */
async function expectHandled(user, input: unknown, sendRequest) {
  let response = await sendRequest();
  if (response.status === 429) {
    await resetRateLimits(deployment);
    response = await sendRequest();
  }
  if (response.status === 429) {
    await skipRateLimitWindow(
      user,
      Number(response.headers.get('retry-after')),
    );
    response = await sendRequest();
  }
  const { status, body } = response;
  countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  const isHandled =
    status < 400 ||
    (status < 500 && /^[a-z_]+$/.test(body.code ?? '') && body.message);
  if (!isHandled) {
    expect.fail(
      inspect({ input, status, body }, { depth: 5, maxStringLength: 100 }),
    );
  }
  return status;
}

test.each(routes.map(route => [`${route.method} ${route.path}`, route]))(
  '%s',
  async (name, route) => {
    const records = await createSampleRecords(deployment, server);
    const valid = await buildSampleRequest(route, { ...records, video });
    const sendRequest = request =>
      sendRouteRequest(records.user, route, request);
    const firstPage =
      'cursor' in valid.query
        ? await sendRequest({ ...valid, query: { limit: 1 } })
        : undefined;

    const statuses = new Set<number>();
    for (const request of [
      ...generateInvalidRequests(
        route.method,
        valid,
        firstPage?.body.nextCursor,
      ),
      valid,
    ]) {
      statuses.add(
        await expectHandled(records.user, request, () => sendRequest(request)),
      );
    }
    if (!ROUTES_WITHOUT_SUCCESS.includes(name)) {
      expect(
        Math.min(...statuses),
        `No request was accepted, not even ${inspect(valid)}`,
      ).toBeLessThan(400);
    }
  },
);

describe('the socket', () => {
  beforeAll(() => uploader.startSession());

  test.each(['conversationId', 'kalId'])(
    'acknowledges every message:send with a %s',
    async threadField => {
      const { user, message, kal } = await createSampleRecords(
        deployment,
        server,
      );
      const threadId =
        threadField === 'kalId' ? kal.id : message.conversationId;
      const { socket } = await connectSocket(user);
      const valid = { id: undefined, body: 'Hi', [threadField]: threadId };
      for (const payload of [
        ...generateMutations(valid),
        Buffer.alloc(8),
        { ...valid, body: Buffer.alloc(8) },
      ]) {
        const result = await socket.emitWithAck('message:send', payload);
        expect(
          result.message ? 'sent' : result.error.code,
          inspect(payload),
        ).toMatch(/^(sent|invalid|not_found|id_conflict)$/);
        if (result.message) {
          await resetRateLimits(deployment);
        }
      }
    },
  );

  test('refuses every invalid token', async () => {
    for (const accessToken of listInvalidValues()) {
      await expect(
        connectSocket(new ApiClient(server.url, accessToken)),
      ).rejects.toMatchObject({
        data: { code: 'unauthorized' },
      });
    }
  });

  test.each(['message:send', 'message:new', 'error', 'constructor'])(
    'survives %s without an acknowledgement',
    async eventName => {
      const { socket, sendMessage } = await connectSocket(uploader);
      for (const value of listInvalidValues()) {
        socket.emit(eventName, value).emit(eventName, value, value, value);
      }
      expect((await sendMessage({})).error.code).toBe('invalid');
    },
  );

  test.each([
    '9',
    '2{',
    '2[]',
    '2[{}]',
    '2["disconnect"]',
    '51-["message:send",{"_placeholder":true,"num":9}]',
  ])('is closed by the malformed packet %s', async packet => {
    const { socket, waitForDisconnect } = await connectSocket(uploader);
    socket.io.engine.write(packet).write(Buffer.alloc(1));
    await waitForDisconnect();
    expect((await uploader.get('/health')).status).toBe(200);
  });
});

describe('a damaged file', () => {
  async function expectFilesHandled(
    path: string,
    bytes: Buffer,
    fileCount: number,
  ) {
    await resetRateLimits(deployment);
    await uploader.startSession();
    await getBody(uploader.uploadFile(path, bytes, 'file'));
    for (const file of generateDamagedFiles(bytes, fileCount)) {
      await expectHandled(uploader, file, () =>
        uploader.uploadFile(path, file, 'file'),
      );
    }
  }

  test.each(['csv', 'txt', 'xlsx', 'xls', 'ods'] as const)(
    'of a stash in %s is read or refused',
    bookType =>
      expectFilesHandled(
        '/stash/import/preview',
        createWorkbook({ Stash: STASH_ROWS }, bookType),
        300,
      ),
  );

  test.each(['jpeg', 'png', 'webp', 'gif', 'tiff', 'avif'] as const)(
    'of a photo in %s is stored or refused',
    async format =>
      expectFilesHandled(
        '/media',
        await createImage().toFormat(format).toBuffer(),
        60,
      ),
  );

  test('of a clip is stored or refused', async () =>
    expectFilesHandled('/media', await createClip(), 60));
});
