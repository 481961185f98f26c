import fc from 'fast-check';
import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import {
  createStashYarn,
  createWorkbook,
  listStashYarns,
} from '../support/stash-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const createUser = () => server.createUser({ verified: false });

const HEADER = 'Brand,Color,Weight,Yards per skein,Skeins';
const NAVY_ROW = 'Hill Farm,Navy,DK,120,3';

function sendFile(user, content) {
  return user.uploadFile('/stash/import/preview', content, 'stash.csv');
}

async function previewRows(user, ...lines) {
  return (await getBody(sendFile(user, lines.join('\n')))).rows;
}

async function previewStatuses(user, ...lines) {
  return (await previewRows(user, ...lines)).map(row => row.status);
}

async function importLines(user, ...lines) {
  const yarns = (await previewRows(user, ...lines)).map(row => row.yarn);
  await getBody(user.post('/stash/import', { yarns }));
  return yarns;
}

describe('POST /stash/import/preview', () => {
  test('reports each row with its line and stores nothing', async () => {
    const user = await createUser();
    const rows = await previewRows(
      user,
      HEADER,
      NAVY_ROW,
      '',
      'A,Red,,90,1',
      'B,Red,DK,90,0',
    );
    expect(rows).toMatchObject([
      { line: 2, status: 'ready', problems: [] },
      {
        line: 4,
        status: 'incomplete',
        problems: ['The yarn weight is missing'],
      },
      { line: 5, status: 'used_up' },
    ]);
    expect(await listStashYarns(user)).toEqual([]);
  });

  test('marks every row of an imported file as a duplicate', async () => {
    const user = await createUser();
    await importLines(user, HEADER, NAVY_ROW, NAVY_ROW);
    expect(await listStashYarns(user)).toHaveLength(2);
    expect(await previewStatuses(user, HEADER, NAVY_ROW, NAVY_ROW)).toEqual([
      'duplicate',
      'duplicate',
    ]);
  });

  test('offers an alike row that was added since the last import', async () => {
    const user = await createUser();
    await importLines(user, HEADER, NAVY_ROW);
    expect(await previewStatuses(user, HEADER, NAVY_ROW, NAVY_ROW)).toEqual([
      'duplicate',
      'ready',
    ]);
  });

  test('recognizes a row whose yarn was edited after the import', async () => {
    const user = await createUser();
    const [{ id }] = await importLines(user, HEADER, NAVY_ROW);
    await getBody(
      user.patch(`/stash/${id}`, {
        colorName: 'Ink',
        weight: 'sport',
        skeins: 1,
      }),
    );
    expect(await previewStatuses(user, HEADER, NAVY_ROW)).toEqual([
      'duplicate',
    ]);
  });

  test('recognizes a yarn that was entered by hand', async () => {
    const user = await createUser();
    await createStashYarn(user, {
      brand: 'HILL FARM',
      colorName: 'navy',
      weight: 'dk',
      yardsPerSkein: 120,
    });
    expect(await previewStatuses(user, HEADER, NAVY_ROW, NAVY_ROW)).toEqual([
      'duplicate',
      'ready',
    ]);
  });

  test('ignores the stashes of other users', async () => {
    await importLines(await createUser(), HEADER, NAVY_ROW);
    expect(await previewStatuses(await createUser(), HEADER, NAVY_ROW)).toEqual(
      ['ready'],
    );
  });
});

describe('a refused file', async () => {
  const user = await createUser();
  const workbook = createWorkbook({
    Yarn: [HEADER.split(','), NAVY_ROW.split(',')],
  });

  function createOversizedArchive() {
    const sheet = Buffer.alloc(30 * 1024 * 1024, ' ');
    return zipSync(
      { ...unzipSync(workbook), 'xl/worksheets/sheet1.xml': sheet },
      { level: 1 },
    );
  }

  test.each([
    ['has no header', () => 'a,b\n1,2', 400, /Weight, Color, Yards per skein/],
    ['is empty', () => '', 400, /No header row/],
    [
      'has an unclosed quote',
      () => `${HEADER}\n"A,Red\n${NAVY_ROW}`,
      400,
      /Row 2/,
    ],
    [
      'is a truncated workbook',
      () => workbook.subarray(0, 900),
      415,
      /damaged/,
    ],
    ['exceeds 5 MB', () => 'x'.repeat(5 * 1024 * 1024 + 1), 413, /5 MB/],
    [
      'exceeds 10,000 rows',
      () => HEADER + `\n${NAVY_ROW}`.repeat(10_001),
      413,
      /10,000 rows/,
    ],
    [
      'exceeds 256 columns',
      () => HEADER + ',x'.repeat(300),
      413,
      /256 columns/,
    ],
    ['unpacks to 30 MB', createOversizedArchive, 413, /too large/],
  ])(
    'that %s gets a message that names the cause',
    async (_, createContent, status, message) => {
      expect(await sendFile(user, createContent())).toMatchObject({
        status,
        body: { message: expect.stringMatching(message) },
      });
    },
  );
});

describe('GET /stash/export', () => {
  const text = fc
    .array(
      fc.constantFrom(
        'a',
        'é',
        '🧶',
        '0',
        ' ',
        ',',
        ';',
        '"',
        "'",
        '=',
        '-',
        '@',
        '\n',
        'red',
        '?',
      ),
      { maxLength: 6 },
    )
    .map(parts => parts.join('').trim());
  const color = fc.oneof(
    fc.record({ colorHex: fc.constant(null), colorName: text }),
    fc.record({
      colorHex: fc.stringMatching(/^#[0-9A-F]{6}$/),
      colorName: text.filter(Boolean),
      colorGuessed: fc.boolean(),
    }),
  );
  const amount = fc.oneof(
    fc.constant(1.094),
    fc.double({ min: 0.1, max: 999, noNaN: true }),
  );
  const details = fc.record({
    weight: fc.constantFrom('lace', 'dk', 'super_bulky'),
    fiber: fc.constantFrom(
      {},
      { wool: 66.5, silk: 33.5 },
      { lambswool: 80, 'nylon 6,6 "eco"': 20 },
    ),
    yardsPerSkein: amount,
    gramsPerSkein: fc.option(amount),
    skeins: fc.oneof(fc.constantFrom(0, 1e-7), amount),
    brand: text,
    name: text,
    dyeLot: text,
    location: text,
    notes: text,
  });
  const yarns = fc
    .sample(fc.tuple(color, details), 200)
    .map(([yarnColor, yarn]) => ({
      ...yarnColor,
      ...yarn,
      usedUp: yarn.skeins === 0,
    }));

  async function createExport() {
    const user = await createUser();
    await getBody(user.post('/stash/import', { yarns }));
    return { user, csv: await getBody(user.get('/stash/export')) };
  }

  async function listComparableYarns(user) {
    const omitted = { id: null, ownerId: null, updatedAt: null };
    return (await listStashYarns(user))
      .map(yarn => JSON.stringify({ ...yarn, ...omitted }))
      .sort();
  }

  test('imports into another account unchanged', async () => {
    const { user, csv } = await createExport();
    const recipient = await createUser();
    await importLines(recipient, csv);
    expect(await listComparableYarns(recipient)).toEqual(
      await listComparableYarns(user),
    );
  });

  test('holds only duplicates for its own account', async () => {
    const { user, csv } = await createExport();
    expect(await previewStatuses(user, csv)).toEqual(
      yarns.map(() => 'duplicate'),
    );
  });

  test('escapes text that a spreadsheet would run as a formula', async () => {
    const user = await createUser();
    await createStashYarn(user, {
      brand: '=1+1',
      name: '+1',
      dyeLot: '-1',
      notes: '@SUM(A1)\nx',
    });
    const { data } = Papa.parse(await getBody(user.get('/stash/export')), {
      header: true,
    });
    expect(data[0]).toMatchObject({
      Brand: "'=1+1",
      Yarn: "'+1",
      'Dye lot': "'-1",
      Notes: "'@SUM(A1)\nx",
    });
  });
});
