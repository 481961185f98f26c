import { read, write } from '@e965/xlsx';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, test } from 'vitest';
import { createWorkbook } from '../../../../test/support/stash-fixtures.ts';
import { FileRefusedError } from './file-errors.ts';
import { parseStashFile } from './parse-stash-file.ts';

function parseRows(content, layout?) {
  return parseStashFile(Buffer.from(content), layout).rows;
}

/** Parses a file of one row, given as cells by header. */
function parseRow(cells, defaults?) {
  return parseRows(Papa.unparse([{ Color: 'Navy', Weight: 'DK', ...cells }]), {
    defaults,
  })[0];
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
    'Has photo',
  ];
  const createRow = (skeins, yards) => [
    'Blue',
    'Aran (8 wpi)',
    91.4,
    100,
    4,
    skeins,
    yards,
    'yes',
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
      skippedColumns: ['Has photo'],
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
    [{ yardage: '125 yards per 50g', quantity: '250g' }, 125, 5],
    [{ yardage: '100g 91.44m', quantity: '1,250 kg' }, 100, 12.5],
    [{ Length: '50 g = ca. 91.44 m', Amount: '6' }, 100, 6],
    [{ Length: '200 yd / 4 oz', Amount: '1 lb' }, 200, 4],
    [{ Length: '400 yd/100 g', Grams: '50', Balls: '3' }, 200, 3],
    [{ 'Yards per 100g': '400', Quantity: '300', Unit: 'g' }, 400, 3],
    [{ 'yd/100 g': '400', Grams: '50', Balls: '3' }, 200, 3],
    [{ Amount: '3 x 200 yd' }, 200, 3],
    [{ Yards: '200', Amount: '500 yd' }, 200, 2.5],
    [{ yardage_per_skein: '200', num_skeins: '2' }, 200, 2],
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
    [
      { 'Yards per 100g': '400', Skeins: '3' },
      'The length is for 100 g, so the grams per skein are needed too',
    ],
    [
      { Yards: '200', Amount: '300 g' },
      'The amount is 300 g, so the grams per skein are needed too',
    ],
    [{ Amount: '600g' }, 'The length of a skein is missing'],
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
    const rows = parseRows('Weight,Length,Balls,Price\n,(m),,€\nDK,91.44,1,5');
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

describe('a missing weight', () => {
  test.each([
    [{ Yarn: 'Everyday DK', Length: '400 m / 100 g' }, 'dk'],
    [{ Yarn: 'Cordonnet size 40', Length: '230 m / 20 g' }, 'thread'],
    [{ Yarn: 'Merino Light', Length: '385 m / 100 g' }, 'fingering'],
    [{ Yarn: '220', Length: '50 g = 125 m' }, 'dk'],
    [{ Weight: '100', Meters: '80' }, 'super_bulky'],
  ])('is guessed from %j as %s', (cells, weight) => {
    expect(parseRow({ Weight: '', Skeins: '1', ...cells })).toMatchObject({
      status: 'ready',
      yarn: { weight, weightGuessed: true },
    });
  });

  test('does not keep a used-up row from being stored', () => {
    expect(parseRow({ Weight: '', Status: 'Used up' })).toMatchObject({
      status: 'used_up',
      problems: [],
      yarn: { yardsPerSkein: 0, skeins: 0, weightGuessed: true },
    });
  });
});

describe('purchases', () => {
  test('are read from database-style headers', () => {
    const { yarn } = parseRow({
      yarn_company_name: 'Hill Farm',
      purchase_price: 'C$10.00',
      store_name: 'Wool Shed',
      purchased_at: '2024-03-09 10:15:00',
    });
    expect(yarn).toMatchObject({
      brand: 'Hill Farm',
      price: 'C$10.00',
      shop: 'Wool Shed',
      purchasedOn: '2024-03-09',
    });
  });

  test.each(['9.3.24', '9 March 2024', 'Mar 9, 2024', '09-Mar-24', '45360'])(
    'read the date %s',
    text => {
      expect(parseRow({ Bought: text }).yarn.purchasedOn).toBe('2024-03-09');
    },
  );

  test('take the order of day and month from the rest of the column', () => {
    const [row] = parseRows(
      'Yarn,Color,Bought\nA,Red,01/02/2024\nB,Red,25/02/2024',
    );
    expect(row.yarn.purchasedOn).toBe('2024-02-01');
  });

  test('keep an ambiguous date in the notes', () => {
    expect(parseRow({ Bought: '01/02/2024' }).yarn).toMatchObject({
      purchasedOn: null,
      notes: 'Bought: 01/02/2024',
    });
  });

  test('read a workbook’s date cell whatever its format', () => {
    const rows = [
      ['Yarn', 'Color', 'Bought'],
      ['A', 'Red', { t: 'n', v: 45323, z: 'm/d/yy' }],
    ];
    expect(parseRows(createWorkbook({ Yarn: rows }))[0].yarn.purchasedOn).toBe(
      '2024-02-01',
    );
  });
});

describe('a sheet without the usual headers', () => {
  const BODY = 'Dunkelblau;50 g = 125 m;6\nGrün;100 g = 420 m;1,5';
  const columns = [
    { index: 0, field: 'colorName' },
    { index: 2, field: 'total count' },
  ];

  test('lists its columns with samples, and what their cells show them to be', () => {
    const { sheets } = parseStashFile(
      Buffer.from(`Wolle\nFarbe;Lauflänge;Anzahl\n${BODY}`),
    );
    expect(sheets).toMatchObject([
      {
        hasHeader: true,
        isRecognized: false,
        rowCount: 2,
        columns: [
          { header: 'Farbe', field: null, samples: ['Dunkelblau', 'Grün'] },
          { header: 'Lauflänge', field: 'skein length' },
          { header: 'Anzahl', field: null },
        ],
      },
    ]);
  });

  test.each([BODY, `Farbe;Lauflänge;Anzahl\n${BODY}`])(
    'is read by the member’s matches',
    content => {
      expect(
        parseRows(content, { sheets: [{ index: 0, columns }] }),
      ).toMatchObject([
        { status: 'ready', yarn: { colorName: 'Dunkelblau', skeins: 6 } },
        { status: 'ready', yarn: { colorName: 'Grün', skeins: 1.5 } },
      ]);
    },
  );
});

describe('the member’s layout', () => {
  test('ignores a column', () => {
    const [row] = parseRows('Brand,Color,Weight\nA,Red,DK', {
      sheets: [{ index: 0, columns: [{ index: 0, field: null }] }],
    });
    expect(row.yarn.brand).toBe('');
  });

  test('fills only what a row lacks', () => {
    const defaults = { weight: 'aran', gramsPerSkein: 50, brand: 'Hill Farm' };
    expect(
      parseRow({ Yards: '200', Amount: '300 g' }, defaults).yarn,
    ).toMatchObject({ weight: 'dk', skeins: 6, brand: 'Hill Farm' });
  });

  test('does not replace an unreadable value', () => {
    expect(
      parseRow({ Yards: '200', Skeins: '2-3' }, { skeins: 1 }).status,
    ).toBe('incomplete');
  });
});

describe('a workbook with a shortlist', () => {
  const HEADER = ['Yarn', 'Color', 'Weight', 'Yards', 'Skeins'];
  const workbook = createWorkbook({
    Shortlist: [HEADER.slice(0, 3), ['Tweed', 'Navy', 'DK']],
    Chest: [
      HEADER,
      ['Tweed', 'Navy', 'DK', 120, 3],
      ['Tweed', 'Navy', 'DK', 120, 3],
    ],
    Attic: [HEADER, ['Tweed', 'Navy', 'DK', 120, 1]],
  });

  test('offers each yarn once', () => {
    expect(parseRows(workbook).map(row => [row.sheet, row.status])).toEqual([
      ['Shortlist', 'duplicate'],
      ['Chest', 'ready'],
      ['Chest', 'ready'],
      ['Attic', 'ready'],
    ]);
  });

  test('reads only the chosen sheets', () => {
    const sheets = [0, 1].map(index => ({ index, isIncluded: false }));
    expect(parseRows(workbook, { sheets })).toMatchObject([{ sheet: 'Attic' }]);
  });
});

test.each([0, 300_000])(
  'unmarked UTF-8 keeps its only accent, after %d plain characters',
  length => {
    const rows = parseRows(
      `Color,Weight,Skeins,Other\nRed,DK,1,${'x'.repeat(length)}\nCrème,DK,1,`,
    );
    expect(rows[1].yarn.colorName).toBe('Crème');
  },
);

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
  expect(yarn).toMatchObject({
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
