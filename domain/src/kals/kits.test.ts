import fc from 'fast-check';
import { expect, test } from 'vitest';
import { convertHexToLab } from '../color/distance.ts';
import { listFittingYarns, meetsContrast, proposeKits } from './kits.ts';
import { CONTRAST_LEVELS } from './supplies.ts';

const [NAVY, PINE, RED, GOLD, CREAM] = [
  '#1F3A5F',
  '#2F5D45',
  '#9E2438',
  '#D9B44A',
  '#F1EBDD',
];
const NEED = { weight: 'fingering' as const, yardsNeeded: 400, note: '' };
const HIGH_CONTRAST = {
  yarns: [NEED, NEED],
  contrasts: [{ firstIndex: 0, secondIndex: 1, level: 'high' as const }],
};

const buildYarn = (colorHex: string, fields = {}) => ({
  id: colorHex,
  weight: NEED.weight,
  colorHex,
  yardsPerSkein: 420,
  skeins: 1,
  reservedYards: 0,
  ...fields,
});
const countYarns = (kit: unknown[] = []) => kit.filter(Boolean).length;

test('a strong contrast needs a light and a dark, not two hues', () => {
  const [kit] = proposeKits(
    HIGH_CONTRAST,
    [RED, PINE, CREAM].map(hex => buildYarn(hex)),
  );
  expect(kit).toMatchObject([{ id: RED }, { id: CREAM }]);
});

test.each([
  ['set aside', { reservedYards: 100 }],
  ['of another weight', { weight: 'dk' }],
])('a yarn that is %s leaves its color open', (_title, fields) => {
  expect(
    proposeKits(HIGH_CONTRAST, [buildYarn(NAVY), buildYarn(CREAM, fields)]),
  ).toMatchObject([[{ id: NAVY }, null]]);
});

test('every kit is valid, and the first is as full as any assignment', () => {
  const pairs = fc.subarray([
    { firstIndex: 0, secondIndex: 1 },
    { firstIndex: 2, secondIndex: 0 },
    { firstIndex: 1, secondIndex: 2 },
  ]);
  const levels = fc.array(fc.constantFrom(...CONTRAST_LEVELS), {
    minLength: 3,
  });
  const lengths = fc.array(fc.constantFrom(200, 400), { minLength: 5 });
  fc.assert(
    fc.property(
      fc.shuffledSubarray([NAVY, PINE, RED, GOLD, CREAM]),
      lengths,
      lengths,
      pairs,
      levels,
      (hexes, owned, needed, indexPairs, pairLevels) => {
        const stash = hexes.map((hex, index) =>
          buildYarn(hex, { yardsPerSkein: owned[index] }),
        );
        const yarns = needed
          .slice(0, 3)
          .map(yardsNeeded => ({ ...NEED, yardsNeeded }));
        const contrasts = indexPairs.map((pair, index) => ({
          ...pair,
          level: pairLevels[index],
        }));
        const isValid = kit =>
          new Set(kit.filter(Boolean)).size === countYarns(kit) &&
          contrasts.every(
            ({ firstIndex, secondIndex, level }) =>
              !kit[firstIndex] ||
              !kit[secondIndex] ||
              meetsContrast(
                convertHexToLab(kit[firstIndex].id),
                convertHexToLab(kit[secondIndex].id),
                level,
              ),
          );
        const assignments = yarns.reduce<unknown[][]>(
          (partialKits, need) =>
            partialKits.flatMap(kit =>
              [null, ...listFittingYarns(need, stash)].map(yarn => [
                ...kit,
                yarn,
              ]),
            ),
          [[]],
        );

        const kits = proposeKits({ yarns, contrasts }, stash);
        expect(kits.every(isValid)).toBe(true);
        expect(countYarns(kits[0])).toBe(
          Math.max(...assignments.filter(isValid).map(countYarns)),
        );
      },
    ),
  );
});
