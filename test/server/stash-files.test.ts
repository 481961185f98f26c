import { COLOR_PATTERNS } from '@woolgather/domain/stash/color-patterns';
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

describe('a second import', () => {
  test('offers what the file has changed, and applies it once', async () => {
    const user = await createUser();
    await importLines(user, HEADER, NAVY_ROW);
    const lines = [HEADER, 'Hill Farm,Navy,DK,120,1'];
    const [{ yarn, update }] = await previewRows(user, ...lines);
    expect(update).toEqual({
      changes: { skeins: 1 },
      previous: { skeins: 3 },
      hasConflict: false,
    });

    await getBody(
      user.post('/stash/import', {
        yarns: [],
        updates: [{ ...yarn, changes: update.changes }],
      }),
    );

    expect(await listStashYarns(user)).toMatchObject([{ skeins: 1 }]);
    expect((await previewRows(user, ...lines))[0].update).toBeUndefined();
  });

  test('does not offer to undo an edit that the member made since', async () => {
    const user = await createUser();
    const [{ id }] = await importLines(user, HEADER, NAVY_ROW);
    await getBody(user.patch(`/stash/${id}`, { skeins: 2 }));
    expect(
      (await previewRows(user, HEADER, NAVY_ROW))[0].update,
    ).toBeUndefined();
  });

  test.each([
    ['another date', '3,2024-06-01', '3,2020-01-01'],
    ['no dates', '5,', '3,'],
  ])(
    'offers a yarn that was used up and bought again, with %s',
    async (_, newPurchase, oldPurchase) => {
      const user = await createUser();
      const header = `${HEADER},Purchase date,Status`;
      const createRow = (purchase, status) =>
        `Hill Farm,Navy,DK,120,${purchase},${status}`;
      const [{ id }] = await importLines(
        user,
        header,
        createRow(oldPurchase, 'In stash'),
      );

      const rows = await previewRows(
        user,
        header,
        createRow(newPurchase, 'In stash'),
        createRow(oldPurchase, 'All used up'),
      );

      expect(rows).toMatchObject([
        { status: 'ready', yarn: { id: expect.not.stringMatching(id) } },
        { yarn: { id }, update: { changes: { skeins: 0 } } },
      ]);
    },
  );

  test('offers a purchase of another day as a new yarn', async () => {
    const user = await createUser();
    const header = `${HEADER},Bought`;
    await importLines(user, header, `${NAVY_ROW},2020-01-01`);
    expect(
      await previewStatuses(user, header, `${NAVY_ROW},2024-06-01`),
    ).toEqual(['ready']);
  });

  test('offers a dye lot that was filled in as a change', async () => {
    const user = await createUser();
    await importLines(user, HEADER, NAVY_ROW);
    const [{ update }] = await previewRows(
      user,
      `${HEADER},Lot`,
      `${NAVY_ROW},0417`,
    );
    expect(update.changes).toEqual({ dyeLot: '0417' });
  });

  test('recognizes rows that were completed with defaults', async () => {
    const user = await createUser();
    const content = `${HEADER}\n,Navy,,,3`;
    const layout = JSON.stringify({
      defaults: { brand: 'Hill Farm', weight: 'dk', yardsPerSkein: 120 },
    });
    const { rows } = await getBody(
      user.uploadFile(
        `/stash/import/preview?layout=${encodeURIComponent(layout)}`,
        content,
        'stash.csv',
      ),
    );
    await getBody(user.post('/stash/import', { yarns: [rows[0].yarn] }));
    expect(await previewStatuses(user, content)).toEqual(['duplicate']);
  });

  test('can’t update another member’s yarn', async () => {
    const [user, owner] = [await createUser(), await createUser()];
    const yarn = await createStashYarn(owner);
    await getBody(
      user.post('/stash/import', {
        yarns: [],
        updates: [{ id: yarn.id, changes: { skeins: 0 } }],
      }),
    );
    expect(await listStashYarns(owner)).toEqual([yarn]);
  });
});

test('a used-up row with no length is stored, and needs one to get skeins again', async () => {
  const user = await createUser();
  const [{ id }] = await importLines(user, HEADER, 'Hill Farm,Navy,DK,,0');
  expect(await user.patch(`/stash/${id}`, { skeins: 1 })).toMatchObject({
    status: 400,
    body: { fields: { yardsPerSkein: expect.any(String) } },
  });
  expect(
    await getBody(
      user.put(`/stash/${id}/additions/${id}`, {
        skeins: 2,
        yardsPerSkein: 90,
      }),
    ),
  ).toMatchObject({ skeins: 2, yardsPerSkein: 90 });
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
    ['is empty', () => '', 400, /is empty/],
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
    weight: fc.constantFrom('thread', 'lace', 'dk', 'super_bulky'),
    weightGuessed: fc.boolean(),
    colorPattern: fc.constantFrom(...COLOR_PATTERNS),
    extraColorHexes: fc.constantFrom([], ['#E8862E', '#000000']),
    price: text,
    shop: text,
    purchasedOn: fc.constantFrom(null, '2024-02-01'),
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
    const rows = await previewRows(user, csv);
    expect(rows.map(row => [row.status, row.update])).toEqual(
      yarns.map(() => ['duplicate', undefined]),
    );
  });

  test.each([
    ['with ids', csv => csv],
    ['of version 1', csv => csv.replace('Woolgather ID', 'Unknown')],
  ])(
    '%s recognizes a yarn whose lot and color were edited since',
    async (_, convert) => {
      const user = await createUser();
      const { id } = await createStashYarn(user, { dyeLot: '1' });
      const csv = convert(await getBody(user.get('/stash/export')));
      await getBody(
        user.patch(`/stash/${id}`, {
          dyeLot: '2',
          colorName: 'Ink',
          colorHex: '#000000',
        }),
      );
      expect(await previewRows(user, csv)).toMatchObject([
        {
          status: 'duplicate',
          yarn: { id },
          update: { changes: { dyeLot: '1' }, hasConflict: true },
        },
      ]);
    },
  );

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
