import { read, write } from '@e965/xlsx';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { createWorkbook } from '../../../../test/support/stash-fixtures.ts';
import { FileRefusedError } from './file-errors.ts';
import { parseStashFile } from './parse-stash-file.ts';

function parseRows(content) {
  return parseStashFile(Buffer.from(content)).rows;
}

/** Parses a file of one row, given as cells by header. */
function parseRow(cells) {
  return parseRows(
    Papa.unparse([{ Color: 'Navy', Weight: 'DK', ...cells }]),
  )[0];
}

describe('a hand-kept sheet', () => {
  const SHEET = [
    ['Maker', 'Colour', 'Ply', 'Fibre', 'Metres per ball', 'Balls', 'Lot'],
    [
      'Crème Brûlée',
      'Dusty pink',
      '4 ply',
      'Lambswool 75, nylon 25',
      '1100',
      '2.5',
      '0042',
    ],
    ['Crème Brûlée', 'Navy', '8ply', 'cotton', '105.5', '6', ''],
    ['Oddment', 'Grey', '', '', '', '1', ''],
  ];
  const [HEADER, ...BODY] = SHEET;
  const toCsv = (rows, delimiter = ',') => Papa.unparse(rows, { delimiter });
  const mapCells = convert => SHEET.map(row => row.map(convert));
  const parseYarns = content =>
    parseRows(content).map(({ status, yarn }) => ({ status, ...yarn }));

  test('is read by its usual column names', () => {
    expect(parseYarns(toCsv(SHEET))).toMatchObject([
      {
        status: 'ready',
        brand: 'Crème Brûlée',
        colorName: 'Dusty pink',
        colorGuessed: true,
        weight: 'fingering',
        fiber: { wool: 75, nylon: 25 },
        yardsPerSkein: 1100 / 0.9144,
        skeins: 2.5,
        dyeLot: '0042',
      },
      { status: 'ready', weight: 'dk', fiber: { cotton: 100 } },
      { status: 'incomplete', weight: null, yardsPerSkein: null },
    ]);
  });

  test.each(
    Object.entries({
      semicolons: toCsv(SHEET, ';'),
      tabs: toCsv(SHEET, '\t'),
      'decimal commas and grouping dots': toCsv(
        mapCells(text => text.replace('.', ',').replace('1100', '1.100')),
        ';',
      ),
      'grouping commas': toCsv(mapCells(text => text.replace('1100', '1,100'))),
      'a byte order mark': `\uFEFF${toCsv(SHEET)}`,
      'UTF-16': iconv.encode(toCsv(SHEET, '\t'), 'utf16'),
      'Windows-1252': iconv.encode(toCsv(SHEET), 'win1252'),
      'carriage returns': toCsv(SHEET).replaceAll('\r\n', '\r'),
      'a title': `sep=;\nYarn, wool, and more\n\n${toCsv(SHEET, ';')}`,
      'upper-case headers': toCsv([
        HEADER.map(text => text.toUpperCase()),
        ...BODY,
      ]),
      'padding and no-break spaces': toCsv(
        mapCells(text => ` ${text.replace(' ', '\u00A0')} `),
      ),
      'reversed columns': toCsv(SHEET.map(row => row.toReversed())),
      'a separator after each data row': toCsv([
        HEADER,
        ...BODY.map(row => [...row, '']),
      ]),
      'the .xlsx format': createWorkbook({ Yarn: SHEET }),
      'the .xls format': createWorkbook({ Yarn: SHEET }, 'biff8'),
    }),
  )('gives the same yarns when saved with %s', (_, content) => {
    expect(parseYarns(content)).toEqual(parseYarns(toCsv(SHEET)));
  });

  test('reports a repeated header and a total as skipped lines', () => {
    const content = toCsv([...SHEET, HEADER, ['Total', '', '', '', '', '9.5']]);
    const { rows, skippedLines } = parseStashFile(Buffer.from(content));
    expect(rows).toHaveLength(3);
    expect(skippedLines).toEqual([5, 6]);
  });

  test('as .xlsx is read whole or refused, whichever byte is damaged', () => {
    const file = createWorkbook({ Yarn: SHEET });
    const expected = parseYarns(file);
    fc.assert(
      fc.property(
        fc.integer({ min: 4, max: file.length - 1 }),
        fc.nat(255),
        (offset, byte) => {
          try {
            expect(parseYarns(file.with(offset, byte))).toEqual(expected);
          } catch (error) {
            expect(error).toBeInstanceOf(FileRefusedError);
          }
        },
      ),
    );
  });
});

describe('a Ravelry export', () => {
  const HEADER = [
    'Color family',
    'Weight',
    'Meters/skein',
    'Yards/skein',
    'Skeins',
    'Remaining skeins',
    'Remaining yards',
    'Price paid',
  ];
  const createRow = (skeins, yards) => [
    'Blue',
    'Aran (8 wpi)',
    91.4,
    100,
    4,
    skeins,
    yards,
    '$5',
  ];
  const file = parseStashFile(
    createWorkbook(
      {
        'In stash': [
          HEADER,
          createRow(2.5, 250),
          createRow(0, 0),
          createRow(-0.2, -20),
        ],
        'Will trade or sell': [HEADER, createRow(4, 400)],
        'Traded, sold, gifted': [HEADER, createRow(4, 400)],
        Needles: [
          ['Size', 'Length'],
          [4.5, 80],
        ],
      },
      'biff8',
    ),
  );

  test('counts what remains, not what was bought', () => {
    expect(file.rows[0].yarn).toMatchObject({
      yardsPerSkein: 100,
      skeins: 2.5,
    });
  });

  test('offers only the yarn that is still owned', () => {
    expect(
      file.rows.map(({ sheet, line, status }) => [sheet, line, status]),
    ).toEqual([
      ['In stash', 2, 'ready'],
      ['In stash', 3, 'used_up'],
      ['In stash', 4, 'used_up'],
      ['Will trade or sell', 2, 'ready'],
      ['Traded, sold, gifted', 2, 'used_up'],
    ]);
  });

  test('names the sheets and columns that were not read', () => {
    expect(file).toMatchObject({
      skippedSheets: ['Needles'],
      skippedColumns: ['Price paid'],
    });
  });
});

describe('quantities', () => {
  test.each([
    [{ Length: '220 yds (200 m)', Qty: '3 balls' }, 220, 3],
    [{ Length: '100g/91.44m', Qty: '1 1/2' }, 100, 1.5],
    [{ Length: '91.44', Unit: 'metres', Qty: '2½' }, 100, 2.5],
    [{ 'Yardage (m)': '91.44', 'No. of skeins': '~2' }, 100, 2],
    [{ yardsPerSkein: '2.2E+02', skeins: '1' }, 220, 1],
    [{ 'Total yards': '600', Skeins: '3' }, 200, 3],
    [{ 'Total yards': '600' }, 600, 1],
    [{ Yards: '420', Grams: '100', Skeins: '2', 'Grams left': '80' }, 420, 0.8],
    [{ Yards: '420', Skeins: '2', 'Skeins left': '' }, 420, 2],
  ])('%j is %d yd × %d', (cells, yardsPerSkein, skeins) => {
    expect(parseRow(cells)).toMatchObject({
      status: 'ready',
      yarn: { yardsPerSkein: expect.closeTo(yardsPerSkein), skeins },
    });
  });

  test.each([
    [
      { Yards: '1.094', Skeins: '1' },
      'Yards: “1.094” could mean 1094 or about 1',
    ],
    [{ Length: '200', Skeins: '1' }, 'Length: “200” needs a unit (yd or m)'],
    [{ Yards: '200', Skeins: '2-3' }, 'Skeins: “2-3” isn’t a number of skeins'],
    [
      { Yards: '200', Skeins: '4', 'Skeins left': 'some' },
      'Skeins left: “some” isn’t a number of skeins',
    ],
    [
      { Yards: '200', Skeins: '4', 'Total yards': '200' },
      'The number of skeins and the total length disagree',
    ],
    [
      { Yards: '200', Skeins: '1000' },
      'Skeins: Enter more than 0 and at most 999 skeins',
    ],
  ])('%j is incomplete', (cells, problem) => {
    expect(parseRow(cells)).toMatchObject({
      status: 'incomplete',
      problems: [problem],
    });
  });

  test.each(['0', '-1', '−0.5', '(0.5)', '0.5-'])(
    '%s skeins is used up',
    skeins => {
      expect(parseRow({ Yards: '200', Skeins: skeins }).status).toBe('used_up');
    },
  );

  test('takes the unit from a row under the header', () => {
    const rows = parseRows('Weight,Length,Balls\n,(m),\nDK,91.44,1');
    expect(rows).toMatchObject([
      { yarn: { yardsPerSkein: expect.closeTo(100) } },
    ]);
  });

  test('an unquoted separator makes its row incomplete', () => {
    const rows = parseRows('Weight,Yards,Skeins,Lot\nDK,200,2,\nLace,1,094,2,');
    expect(rows.map(row => row.status)).toEqual(['ready', 'incomplete']);
  });
});

describe('colors and fiber', () => {
  const QUANTITY = { Yards: '200', Skeins: '1' };

  test('a hex column is not a guess', () => {
    expect(parseRow({ ...QUANTITY, Hex: '1f4e79' }).yarn).toMatchObject({
      colorHex: '#1F4E79',
      colorGuessed: false,
    });
  });

  test('a six-digit shade number is not a hex color', () => {
    expect(parseRow({ ...QUANTITY, Color: '370010' })).toMatchObject({
      status: 'ready',
      yarn: { colorHex: null },
    });
  });

  test('unreadable fiber is kept in the notes', () => {
    const { status, yarn } = parseRow({ ...QUANTITY, Fiber: 'Cotton, silk' });
    expect([status, yarn.fiber, yarn.notes]).toEqual([
      'ready',
      {},
      'Fiber: Cotton, silk',
    ]);
  });
});

describe('workbook cells', () => {
  const HEADER = ['Brand', 'Weight', 'Yards', 'Skeins', 'Lot'];

  test('a number keeps its stored value, and a dye lot its displayed zeros', () => {
    const row = [
      'A',
      'DK',
      200,
      { t: 'n', v: 1.25, z: '0' },
      { t: 'n', v: 417, z: '0000' },
    ];
    const [{ yarn }] = parseRows(createWorkbook({ Yarn: [HEADER, row] }));
    expect(yarn).toMatchObject({ skeins: 1.25, dyeLot: '0417' });
  });

  test('a merged cell applies to each of its rows', () => {
    const workbook = read(
      createWorkbook({
        Yarn: [HEADER, ['A', 'DK', 200, 1], [null, 'DK', 90, 1]],
      }),
    );
    workbook.Sheets.Yarn['!merges'] = [
      { s: { r: 1, c: 0 }, e: { r: 2, c: 0 } },
    ];
    const rows = parseRows(write(workbook, { type: 'buffer' }));
    expect(rows.map(row => row.yarn.brand)).toEqual(['A', 'A']);
  });

  test('one long text shared by many rows counts once for each', () => {
    const rows = Array(200).fill(['x'.repeat(30_000), 'DK', 200, 1]);
    expect(() =>
      parseRows(createWorkbook({ Yarn: [HEADER, ...rows] })),
    ).toThrow(/too large/);
  });
});

test('reads the first version of our own export', () => {
  const [{ yarn }] = parseRows(
    'Brand,Yarn,Color name,Color hex,Color guessed,Weight,Fiber,Yards per skein,Grams per skein,Skeins,Dye lot,Stored in,Notes,Photo URL,Added (UTC)\r\n' +
      'Hill Farm,Big,Moss,#5B7233,yes,Super bulky,"80% ""lambswool"", 20% ""nylon""",87.4890,100,2.5,0417,Chest,\'-1 swatch,https://example.com/media/a.jpg,2027-01-02T03:04:05.678Z\r\n',
  );
  expect(yarn).toEqual({
    brand: 'Hill Farm',
    name: 'Big',
    colorName: 'Moss',
    colorHex: '#5B7233',
    colorGuessed: true,
    weight: 'super_bulky',
    fiber: { lambswool: 80, nylon: 20 },
    yardsPerSkein: 87.489,
    gramsPerSkein: 100,
    skeins: 2.5,
    usedUp: false,
    dyeLot: '0417',
    location: 'Chest',
    notes: '-1 swatch',
    photoUrl: 'https://example.com/media/a.jpg',
    createdAt: '2027-01-02T03:04:05.678Z',
  });
});
