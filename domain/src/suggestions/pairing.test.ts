import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { pairYarns } from './pairing.ts';
import { keepsLightnessOrder, proposeYarns } from './proposal.ts';
import { fitsInAnyColor } from './rules.ts';
import {
  createInventory,
  createNeed,
  fitsNeed,
  getCoveringDeltaE,
  listAllSupplies,
} from './supplies.ts';

const COLORS = {
  navy: '#1C2233',
  black: '#1B1B1E',
  ink: '#1C2A4D',
  white: '#FAFAF7',
  darkRed: '#8A2030',
  lightRed: '#D0606A',
  darkGreen: '#2F6A35',
  lightGreen: '#6FAE6A',
};

function buildNeed(color, yardsNeeded = 100) {
  return { weight: 'dk', colorHex: COLORS[color], fiber: {}, yardsNeeded };
}

function buildYarn(color, yards = 200) {
  return {
    id: color,
    weight: 'dk',
    colorHex: COLORS[color] ?? null,
    yardsPerSkein: yards,
    skeins: 1,
    reservedYards: 0,
    colorPattern: 'solid',
    fiber: {},
  };
}

function listIds(yarns) {
  return yarns.map(yarn => yarn?.id ?? null);
}

const color = fc.constantFrom(...Object.keys(COLORS));
const length = fc.constantFrom(50, 100, 200);
const needs = fc.array(
  fc.tuple(color, length).map(values => buildNeed(...values)),
  { minLength: 1, maxLength: 4 },
);
const inventories = fc
  .array(fc.tuple(color, length), { maxLength: 6 })
  .map(yarns =>
    createInventory(
      yarns.map((values, index) => ({
        ...buildYarn(...values),
        id: String(index),
      })),
    ),
  );

function canAssignDistinctly(supplies, [need, ...otherNeeds], isAllowed) {
  return (
    !need ||
    supplies.some(
      supply =>
        isAllowed(supply, createNeed(need)) &&
        canAssignDistinctly(
          supplies.filter(other => other !== supply),
          otherNeeds,
          isAllowed,
        ),
    )
  );
}

describe('pairYarns', () => {
  test('gives up the nearest yarn when that lets each need have its own', () => {
    const inventory = createInventory([buildYarn('navy'), buildYarn('ink')]);
    const { stashYarns } = pairYarns(inventory, [
      buildNeed('navy'),
      buildNeed('black'),
    ]);
    expect(listIds(stashYarns)).toEqual(['ink', 'navy']);
  });

  test.each([
    [250, 0],
    [200, 50],
  ])(
    'reports a shared yarn of %i yd with a shortfall of %i yd',
    (yards, shortfallYards) => {
      const yarn = buildYarn('navy', yards);
      const { sharedYarns } = pairYarns(createInventory([yarn]), [
        buildNeed('navy', 150),
        buildNeed('black', 100),
      ]);
      expect(sharedYarns).toEqual([{ yarn, needCount: 2, shortfallYards }]);
    },
  );

  test('shares the yarn that has length to spare', () => {
    const inventory = createInventory([
      buildYarn('navy', 100),
      buildYarn('black', 200),
    ]);
    const { sharedYarns } = pairYarns(
      inventory,
      Array(3).fill(buildNeed('navy')),
    );
    expect(sharedYarns).toMatchObject([
      { yarn: { id: 'black' }, shortfallYards: 0 },
    ]);
  });

  test('leaves a need without a yarn when none covers it', () => {
    const { stashYarns } = pairYarns(createInventory([buildYarn('navy')]), [
      buildNeed('white'),
      buildNeed('navy'),
    ]);
    expect(listIds(stashYarns)).toEqual([null, 'navy']);
  });

  test('uses the required yarn instead of a nearer one', () => {
    const inventory = createInventory([buildYarn('navy'), buildYarn('black')], {
      yarnId: 'black',
    });
    expect(
      listIds(pairYarns(inventory, [buildNeed('navy')]).stashYarns),
    ).toEqual(['black']);
  });

  test('pairs distinct yarns exactly when the stash allows it', () => {
    fc.assert(
      fc.property(inventories, needs, (inventory, projectYarns) => {
        const { stashYarns, sharedYarns } = pairYarns(inventory, projectYarns);
        expect(!stashYarns.includes(null) && sharedYarns.length === 0).toBe(
          canAssignDistinctly(
            listAllSupplies(inventory),
            projectYarns,
            (supply, need) => getCoveringDeltaE(supply, need) < Infinity,
          ),
        );
      }),
      { numRuns: 1000 },
    );
  });
});

describe('proposeYarns', () => {
  test('keeps light and dark in order although the hues then differ', () => {
    const inventory = createInventory([
      buildYarn('lightRed'),
      buildYarn('darkGreen'),
    ]);
    expect(
      listIds(
        proposeYarns(inventory, [
          buildNeed('darkRed'),
          buildNeed('lightGreen'),
        ]),
      ),
    ).toEqual(['darkGreen', 'lightRed']);
  });

  test('reverses light and dark when the lengths allow nothing else', () => {
    const projectYarns = [buildNeed('black', 200), buildNeed('white', 50)];
    const picks = proposeYarns(
      createInventory([buildYarn('white', 200), buildYarn('black', 50)]),
      projectYarns,
    );
    expect(listIds(picks)).toEqual(['white', 'black']);
    expect(keepsLightnessOrder(projectYarns, picks)).toBe(false);
  });

  test('takes a yarn with no color last', () => {
    const inventory = createInventory([
      buildYarn('unknown'),
      buildYarn('white'),
    ]);
    expect(listIds(proposeYarns(inventory, [buildNeed('black')]))).toEqual([
      'white',
    ]);
  });

  test('skips a used-up yarn', () => {
    expect(
      proposeYarns(createInventory([{ ...buildYarn('navy'), skeins: 0 }]), [
        buildNeed('navy'),
      ]),
    ).toEqual([null]);
  });

  test('finds a distinct yarn for every need of an Any color project', () => {
    fc.assert(
      fc.property(inventories, needs, (inventory, projectYarns) => {
        const expected = canAssignDistinctly(
          listAllSupplies(inventory),
          projectYarns,
          fitsNeed,
        );
        const longEnoughPicks = proposeYarns(inventory, projectYarns).filter(
          (yarn, index) =>
            yarn?.yardsPerSkein >= projectYarns[index].yardsNeeded,
        );
        expect(new Set(longEnoughPicks).size === projectYarns.length).toBe(
          expected,
        );
        expect(fitsInAnyColor(inventory, projectYarns.map(createNeed))).toBe(
          expected,
        );
      }),
      { numRuns: 1000 },
    );
  });

  test('always keeps light and dark in order when every yarn is long enough', () => {
    fc.assert(
      fc.property(inventories, needs, (inventory, projectYarns) => {
        const shortYarns = projectYarns.map(yarn => ({
          ...yarn,
          yardsNeeded: 1,
        }));
        expect(
          keepsLightnessOrder(shortYarns, proposeYarns(inventory, shortYarns)),
        ).toBe(true);
      }),
      { numRuns: 1000 },
    );
  });
});
