import { readFile } from 'node:fs/promises';
import { MAX_KAL_MEMBERS } from '@woolgather/domain/kals/requests';
import * as limits from '@woolgather/domain/limits';
import { MAX_PAGE_SIZE } from '@woolgather/domain/limits';
import {
  MAX_STASH_FILE_ROWS,
  MAX_STASH_YARNS,
} from '@woolgather/domain/stash/requests';
import { execa } from 'execa';
import { unzipSync, zipSync } from 'fflate';
import sharp from 'sharp';
import {
  afterAll,
  afterEach,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { getBody, registerUser } from '../support/api-client.ts';
import {
  buildProjectRequest,
  createImage,
  createPhoto,
} from '../support/project-fixtures.ts';
import { buildStashYarn, createWorkbook } from '../support/stash-fixtures.ts';
import { connectSocket } from '../support/test-socket.ts';
import { waitUntil } from '../support/wait-until.ts';
import { createClip } from './support/clips.ts';
import { setUpDrill } from './support/drill-deployment.ts';
import { startMailServer } from './support/mail-server.ts';
import { createSampleRecords } from './support/sample-records.ts';

const MEGABYTE = 1024 * 1024;
// The kernel's cap counts reserved pages too, such as thread stacks, so it is above the resident limit.
const DATA_SEGMENT_CAP_BYTES = 768 * MEGABYTE;
const MAX_RESIDENT_MEGABYTES = 400;
const CSV_HEADER = 'Weight,Color,Yards per skein,Skeins\n';

const { deployment } = await setUpDrill();
const mailServer = await startMailServer();
let server, records, user;
let slowestRefusalMs = 0;

// A process for each test, so that its peak memory is that test's own.
beforeEach(async () => {
  server = await deployment.startProcess({
    RUN_WORKER: 'false',
    SMTP_URL: mailServer.url,
  });
  await execa`prlimit --pid=${server.pid} --data=${DATA_SEGMENT_CAP_BYTES}`;
  records = await createSampleRecords(deployment, server);
  user = records.user;
});

afterEach(async () => {
  expect(server.crashLogs).toEqual([]);
  const status = await readFile(`/proc/${server.pid}/status`, 'utf8');
  await server.stop('SIGKILL');
  const peakKilobytes = Number(status.match(/VmHWM:\s+(\d+)/)[1]);
  expect(peakKilobytes / 1024).toBeLessThan(MAX_RESIDENT_MEGABYTES);
});

afterAll(() =>
  console.log(`Slowest refusal: ${Math.round(slowestRefusalMs)} ms`),
);

async function expectRefusal(
  sendRequest,
  status: number,
  messagePattern: RegExp,
) {
  const startTime = performance.now();
  const response = await sendRequest();
  slowestRefusalMs = Math.max(slowestRefusalMs, performance.now() - startTime);
  expect([response.status, response.body.message]).toEqual([
    status,
    expect.stringMatching(messagePattern),
  ]);
}

function padFile(bytes: Buffer | string, maxBytes: number) {
  return Buffer.concat([Buffer.from(bytes)], maxBytes + 1);
}

function createBlankPng(edgePixels: number) {
  const create = {
    width: edgePixels,
    height: edgePixels,
    channels: 3,
    background: 'white',
  } as const;
  return sharp({ create, limitInputPixels: false })
    .toColorspace('b-w')
    .png()
    .toBuffer();
}

function createWorkbookWithRows(rowsXml: string) {
  const entries = unzipSync(createWorkbook({ Stash: [['Weight']] }));
  entries['xl/worksheets/sheet1.xml'] = Buffer.from(
    `<worksheet><sheetData>${rowsXml}</sheetData></worksheet>`,
  );
  return Buffer.from(zipSync(entries));
}

/** Exhausts the parser's heap. */
function createWideWorkbook() {
  return createWorkbookWithRows(
    Array.from(
      { length: 20_000 },
      (_, index) =>
        `<row r="${index + 1}"><c r="ALL${index + 1}"><v>1</v></c></row>`,
    ).join(''),
  );
}

describe('a file', () => {
  test.each([
    [
      'a photo over 25 MB',
      async () => padFile(await createPhoto(), limits.MAX_PHOTO_BYTES),
      /25 MB/,
    ],
    [
      'a photo just over 64 megapixels',
      () => createBlankPng(8001),
      /64 megapixels/,
    ],
    [
      'a small photo that unpacks to 400 megapixels',
      () => createBlankPng(20_000),
      /64 megapixels/,
    ],
    [
      'a clip over 100 MB',
      async () => padFile(await createClip(), limits.MAX_CLIP_BYTES),
      /100 MB/,
    ],
    [
      'a clip over 60 s',
      () => createClip({ seconds: limits.MAX_CLIP_SECONDS + 1 }),
      /60 s/,
    ],
  ])('that is %s is refused', async (_name, createFile, messagePattern) => {
    const file = await createFile();
    await expectRefusal(
      () => user.uploadFile('/media', file, 'file'),
      413,
      messagePattern,
    );
  });

  test.each([
    [
      'a stash over 5 MB',
      () => padFile(CSV_HEADER, limits.MAX_STASH_FILE_BYTES),
      /5 MB/,
    ],
    [
      'a stash of 10,001 rows',
      () => CSV_HEADER + 'DK,Navy,230,2\n'.repeat(MAX_STASH_FILE_ROWS + 1),
      /10,000 rows/,
    ],
    [
      'a stash of two million rows',
      () => CSV_HEADER + 'a\n'.repeat(2e6),
      /10,000 rows/,
    ],
    [
      'a stash of two million columns',
      () => CSV_HEADER + 'a,'.repeat(2e6),
      /columns/,
    ],
    [
      'a small workbook that unpacks to 480 MB',
      () => createWorkbookWithRows('<row/>'.repeat(8e7)),
      /too large/,
    ],
    [
      'a workbook with a cell in its last row and column',
      () =>
        createWorkbookWithRows(
          '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>',
        ),
      /columns/,
    ],
    [
      'a small workbook of 20,000 very wide rows',
      createWideWorkbook,
      /columns|too large/,
    ],
  ])('that is %s is refused', async (_name, createFile, messagePattern) => {
    const file = createFile();
    await expectRefusal(
      () => user.uploadFile('/stash/import/preview', file, 'file'),
      413,
      messagePattern,
    );
  });
});

test('simultaneous workbooks that exhaust the parser’s heap are refused', async () => {
  const file = createWideWorkbook();
  const responses = await Promise.all(
    [1, 2, 3].map(() => user.uploadFile('/stash/import/preview', file, 'file')),
  );
  expect(responses.map(({ status }) => status)).toEqual([413, 413, 413]);
});

test('a workbook of 10,000 rows and 30 columns is previewed', async () => {
  const otherColumns = Array.from(
    { length: 24 },
    (_, index) => `Extra ${index}`,
  );
  const rows = Array.from({ length: MAX_STASH_FILE_ROWS }, (_, index) => [
    'DK',
    'Navy',
    230,
    2,
    `Yarn ${index}`,
    `Bought at the fair for winter sweater number ${index}`,
    ...otherColumns,
  ]);
  const header = [
    ...CSV_HEADER.trim().split(','),
    'Yarn',
    'Notes',
    ...otherColumns,
  ];
  const file = createWorkbook({ Stash: [header, ...rows] });
  expect(
    (await user.uploadFile('/stash/import/preview', file, 'file')).status,
  ).toBe(200);
});

describe('two simultaneous photos of 64 megapixels', () => {
  test.each([
    ['baseline JPEGs', image => image.jpeg()],
    [
      'progressive JPEGs',
      image => image.jpeg({ progressive: true, chromaSubsampling: '4:4:4' }),
    ],
    ['interlaced PNGs', image => image.png({ progressive: true })],
  ])('that are %s are accepted', async (_format, encode) => {
    const photo = await encode(
      createImage({ width: 8000, height: 8000 }),
    ).toBuffer();
    const responses = await Promise.all(
      [1, 2].map(() => user.uploadFile('/media', photo, 'photo')),
    );
    expect(responses.map(({ status }) => status)).toEqual([201, 201]);
  });
});

test('an upload whose decoder process is killed can be repeated', async () => {
  const photo = await createImage({ width: 8000, height: 8000 })
    .jpeg({ progressive: true })
    .toBuffer();
  const firstUpload = user.uploadFile('/media', photo, 'photo');

  await waitUntil(async () => {
    const { failed } = await execa({
      reject: false,
    })`pkill -KILL --parent ${server.pid} --full decoder-process`;
    return !failed;
  });

  expect((await firstUpload).status).toBe(503);
  expect((await user.uploadFile('/media', photo, 'photo')).status).toBe(201);
});

describe('a request', () => {
  const importYarns = (yarnCount: number, yarn: unknown = buildStashYarn()) =>
    user.post('/stash/import', { yarns: Array(yarnCount).fill(yarn) });

  test.each([
    [
      'a body over 1 MB',
      () => user.patch('/me', { bio: 'x'.repeat(limits.MAX_JSON_BODY_BYTES) }),
      413,
      /1 MB/,
    ],
    [
      'an import over 10 MB',
      () => importYarns(1, 'x'.repeat(limits.MAX_STASH_IMPORT_BODY_BYTES)),
      413,
      /10 MB/,
    ],
    [
      'an import of 10,001 yarns',
      () => importYarns(MAX_STASH_YARNS + 1),
      400,
      /10,?000/,
    ],
    [
      'an import of a million empty yarns',
      () => importYarns(1e6, {}),
      400,
      /10,?000/,
    ],
    [
      'a project of 300,000 empty yarns',
      () =>
        user.patch(`/projects/${records.project.id}`, {
          yarns: Array(3e5).fill({}),
        }),
      400,
      /20/,
    ],
    [
      'a yarn of 300,000 fibers',
      () =>
        importYarns(1, buildStashYarn({ fiber: { ...Array(3e5).fill(1) } })),
      400,
      /8 fibers/,
    ],
    [
      'one character with 400,000 accents',
      () => user.patch('/me', { bio: `e${'\u0301'.repeat(4e5)}` }),
      400,
      /300/,
    ],
    [
      'a page of 101 items',
      () => user.get(`/projects?limit=${MAX_PAGE_SIZE + 1}`),
      400,
      /100/,
    ],
  ])('with %s is refused', (_name, sendRequest, status, messagePattern) =>
    expectRefusal(sendRequest, status, messagePattern),
  );

  test('for a yarn in a full stash is refused', async () => {
    await getBody(importYarns(MAX_STASH_YARNS - 1));
    await expectRefusal(
      () => user.post('/stash', buildStashYarn()),
      409,
      /10,000/,
    );
  });

  test('to join a full KAL is refused', async () => {
    const joinPath = `/kals/${records.kal.id}/join`;
    // The KAL has two members, and the last one joins through the API.
    await deployment.queryRows(
      `with added as (
        insert into users (username, created_at) select 'member_' || generate_series(1, $2), now() returning id)
      insert into kal_members (kal_id, user_id, joined_at) select $1, id, now() from added`,
      [records.kal.id, MAX_KAL_MEMBERS - 3],
    );
    await deployment.queryRows(
      'update kals set progress_histogram = $2 where id = $1',
      [records.kal.id, { 0: MAX_KAL_MEMBERS - 1 }],
    );
    await getBody((await deployment.createUser(server)).post(joinPath));
    const extraUser = await deployment.createUser(server);
    await expectRefusal(() => extraUser.post(joinPath), 409, /5,000/);
  });

  test('of 1 MB on the socket closes it', async () => {
    const { socket, waitForDisconnect } = await connectSocket(user);
    socket.emit('message:send', {
      body: 'x'.repeat(limits.MAX_JSON_BODY_BYTES),
    });
    expect(await waitForDisconnect()).toMatch(/^transport/);
  });
});

describe('a simultaneous burst', () => {
  const EXCESS_COUNT = 5;

  function sendBurst(maxCount: number, sendRequest) {
    return Promise.all(
      Array.from({ length: maxCount + EXCESS_COUNT }, sendRequest),
    );
  }

  async function sendMessage(sender) {
    const { error } = await (
      await connectSocket(sender)
    ).sendMessage({ kalId: records.kal.id, body: 'Hi' });
    return { body: error };
  }

  test.each([
    [
      'publishes',
      async sender =>
        sender.post('/projects', await buildProjectRequest(sender)),
    ],
    [
      'comments',
      sender =>
        sender.post(`/projects/${records.project.id}/comments`, {
          body: 'Lovely',
        }),
    ],
    ['messages', sendMessage],
    [
      'uploads',
      async sender =>
        sender.uploadFile('/media', await createPhoto(), 'photo.jpg'),
    ],
    [
      'failedSignIns',
      sender =>
        sender.post('/auth/login', {
          username: sender.username,
          password: 'wrong-password',
        }),
    ],
  ])('of %s stops at the rate limit', async (limitName, sendRequest) => {
    const sender = await deployment.createUser(server);
    await getBody(sender.post(`/kals/${records.kal.id}/join`));
    const responses = await sendBurst(
      limits.RATE_LIMITS[limitName].maxCount,
      () => sendRequest(sender),
    );
    expect(
      responses.filter(({ body }) => body?.code === 'rate_limited'),
    ).toHaveLength(EXCESS_COUNT);
  });

  test('of code requests stops at the rate limit', async () => {
    const newcomer = await registerUser(server.url, { verified: false });
    const responses = await sendBurst(limits.RATE_LIMITS.codes.maxCount, () =>
      newcomer.post('/auth/code', { email: 'burst@example.com' }),
    );
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(
      EXCESS_COUNT,
    );
  });

  test('of wrong codes gets five tries', async () => {
    const newcomer = await registerUser(server.url, { verified: false });
    await getBody(newcomer.post('/auth/code', { email: 'guess@example.com' }));
    const code =
      mailServer.readCode('guess@example.com') === '000000'
        ? '000001'
        : '000000';
    const responses = await sendBurst(5, () =>
      newcomer.post('/auth/verify', { code }),
    );
    expect(
      responses.filter(({ body }) => /expired/.test(body.message)),
    ).toHaveLength(EXCESS_COUNT);
  });
});
