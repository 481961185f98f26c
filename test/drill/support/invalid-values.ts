import fc from 'fast-check';
import { Random } from '../../../bench/data/random.ts';
import { IS_SHORT, SEED } from './drill-options.ts';

const GENERATED_VALUE_COUNT = 8;
const SHORT_SAMPLE_RATE = 0.1;

const WRONG_TYPES = [
  undefined,
  null,
  true,
  [],
  [null],
  [[]],
  {},
  { length: 2 },
  { toString: 1 },
];
const EDGE_NUMBERS = [
  0,
  -1,
  0.5,
  1e-320,
  32_768,
  2 ** 31,
  2 ** 53 - 1,
  -(2 ** 53 - 1),
  1e308,
];
const EDGE_STRINGS = [
  ...[
    '',
    ' ',
    ',',
    'a\0b',
    '\ud800',
    '\u200b',
    '\u0301',
    'a\r\nb',
    '🧶',
    'İß',
    'x'.repeat(6000),
    `e${'\u0301'.repeat(300)}`,
  ],
  ...[
    '%',
    '_',
    '\\',
    `'"`,
    'a & !(b:*',
    '{a,b}',
    '../..',
    '__proto__',
    'constructor',
    'NaN',
    '1e999',
    '#GGGGGG',
  ],
  ...[
    '0000-01-01',
    '0001-01-01',
    '9999-12-31',
    '2027-02-30',
    '2027-02-30T00:00:00Z',
    '9999-12-31T23:59:59-23:59',
    '+25:00',
  ],
  ...[
    '00000000-0000-0000-0000-000000000000',
    'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF',
  ],
];

export const random = new Random(SEED);

/** Values to put in the place of a valid one. */
export function listInvalidValues(): unknown[] {
  const generatedValues = fc.sample(
    fc.oneof(
      fc.jsonValue({ maxDepth: 2 }),
      fc.string({ unit: 'binary' }),
      fc.integer(),
    ),
    {
      seed: random.nextInteger(0, 2 ** 30),
      numRuns: GENERATED_VALUE_COUNT,
    },
  );
  return [
    ...WRONG_TYPES,
    ...EDGE_NUMBERS,
    ...EDGE_STRINGS,
    ...generatedValues,
  ].filter(() => !IS_SHORT || random.nextBoolean(SHORT_SAMPLE_RATE));
}

/** Yields copies of `valid` with the whole, or one field at any depth, replaced. */
export function* generateMutations(valid: unknown): Generator<unknown> {
  yield* listInvalidValues();
  if (typeof valid === 'object' && valid !== null) {
    for (const [key, field] of Object.entries(valid)) {
      for (const mutation of generateMutations(field)) {
        yield Object.assign(structuredClone(valid), { [key]: mutation });
      }
    }
  }
}

/** Yields copies of `bytes` that are cut short, or have random bytes overwritten. */
export function* generateDamagedFiles(bytes: Buffer, fullCount: number) {
  const fileCount = IS_SHORT ? fullCount * SHORT_SAMPLE_RATE : fullCount;
  const pickOffset = () => random.nextInteger(0, bytes.length - 1);
  for (let index = 0; index < fileCount; index++) {
    const copy = Buffer.from(bytes);
    for (
      let byteCount = random.pickItem([1, 4, 40]);
      byteCount > 0;
      byteCount--
    ) {
      copy[pickOffset()] = random.pickItem([
        0,
        0x7f,
        0xff,
        random.nextInteger(0, 0xff),
      ]);
    }
    yield index % 4 === 0 ? bytes.subarray(0, pickOffset()) : copy;
  }
}
