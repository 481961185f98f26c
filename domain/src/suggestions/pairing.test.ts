import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { sumUsedYards } from '../stash/quantity.ts';
import { getFiberKind } from '../yarn/fiber-kinds.ts';
import { needsNoWarning } from './best.ts';
import { getPlannedEntry } from './entry-yarns.ts';
import { listYarnOptions } from './options.ts';
import { coversProject, pairYarns } from './pairing.ts';
import { pickYarns } from './picks.ts';
import { planYarns } from './plan.ts';
import { keepsLightnessOrder, proposeYarns } from './proposal.ts';
import { fitsInAnyColor, matchProject } from './rules.ts';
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
const WOOL = { wool: 100 };
const COTTON = { cotton: 100 };

function buildNeed(color, yardsNeeded = 100, fields = {}) {
  return {
    weight: 'dk',
    colorHex: COLORS[color],
    fiber: WOOL,
    yardsNeeded,
    ...fields,
  };
}

function buildYarn(color, yards = 200, fields = {}) {
  return {
    id: color,
    weight: 'dk',
    colorHex: COLORS[color] ?? null,
    colorName: color,
    colorPattern: 'solid',
    fiber: WOOL,
    yardsPerSkein: yards,
    skeins: 1,
    reservedYards: 0,
    ...fields,
  };
}

function createPlan(stash, projectYarns, mode) {
  const inventory = createInventory(stash);
  return planYarns(
    inventory,
    projectYarns,
    pickYarns(inventory, projectYarns, mode),
  );
}

function listWarningTypes(plan) {
  return plan
    .flatMap(substitute => substitute?.warnings ?? [])
    .map(({ type }) => type);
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
    const stashYarns = pairYarns(inventory, [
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
      const projectYarns = [buildNeed('navy', 150), buildNeed('black', 100)];
      expect(createPlan([yarn], projectYarns, 'ready')).toMatchObject([
        { yarn, shortfallYards: 0 },
        { yarn, shortfallYards },
      ]);
      expect(coversProject(createInventory([yarn]), projectYarns)).toBe(
        shortfallYards === 0,
      );
    },
  );

  test('shares the yarn that has length to spare', () => {
    const plan = createPlan(
      [buildYarn('navy', 100), buildYarn('black', 200)],
      Array(3).fill(buildNeed('navy')),
      'ready',
    );
    expect(listWarningTypes(plan)).toEqual([]);
  });

  test('leaves a need without a yarn when none covers it', () => {
    const stashYarns = pairYarns(createInventory([buildYarn('navy')]), [
      buildNeed('white'),
      buildNeed('navy'),
    ]);
    expect(listIds(stashYarns)).toEqual([null, 'navy']);
  });

  test('uses the required yarn instead of a nearer one', () => {
    const inventory = createInventory([buildYarn('navy'), buildYarn('black')], {
      yarnId: 'black',
    });
    expect(listIds(pairYarns(inventory, [buildNeed('navy')]))).toEqual([
      'black',
    ]);
  });

  test('pairs distinct yarns exactly when the stash allows it', () => {
    fc.assert(
      fc.property(inventories, needs, (inventory, projectYarns) => {
        const stashYarns = pairYarns(inventory, projectYarns);
        expect(
          !stashYarns.includes(null) &&
            new Set(stashYarns).size === stashYarns.length,
        ).toBe(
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

test.each([
  [{ 'superwash merino': 75, nylon: 25 }, 'animal'],
  [{ acrylic: 80, wool: 20 }, 'synthetic'],
  [{ 'bamboo silk': 100 }, 'plant'],
  [{ wool: 30, alpaca: 30, cotton: 40 }, 'animal'],
  [{ mystery: 90, wool: 10 }, null],
  [{}, null],
])('%j is of kind %s', (fiber, expected) => {
  expect(getFiberKind(fiber)).toBe(expected);
});

describe.each(['ready', 'any_color'])('picks for %s', mode => {
  function listPickIds(stash, projectYarns) {
    return listIds(pickYarns(createInventory(stash), projectYarns, mode));
  }

  test.each([{ fiber: COTTON }, { fiber: {} }, { colorPattern: 'speckled' }])(
    'pass over the nearest color if it has %j',
    fields => {
      expect(
        listPickIds(
          [buildYarn('navy', 200, fields), buildYarn('black')],
          [buildNeed('navy')],
        ),
      ).toEqual(['black']);
    },
  );

  test('keep to one yarn line before the nearest color', () => {
    const stash = [
      buildYarn('navy', 200, { name: 'Croft' }),
      buildYarn('black', 200, { name: 'Quayside' }),
      buildYarn('white', 200, { name: 'quayside' }),
    ];
    expect(listPickIds(stash, [buildNeed('navy'), buildNeed('white')])).toEqual(
      ['black', 'white'],
    );
  });

  test('do not use two lots of one colorway for two colors', () => {
    const stash = [
      buildYarn('navy'),
      buildYarn('navy', 150, { id: 'second', dyeLot: 'B' }),
      buildYarn('black'),
    ];
    expect(
      listPickIds(stash, [buildNeed('navy'), buildNeed('ink')]).sort(),
    ).toEqual(['black', 'navy']);
  });

  test('leave out a length that is set aside', () => {
    expect(
      listPickIds(
        [buildYarn('navy', 200, { reservedYards: 101 })],
        [buildNeed('navy')],
      ),
    ).toEqual([null]);
  });
});

describe('planYarns', () => {
  test.each([
    [{}, []],
    [{ fiber: { alpaca: 100 } }, []],
    [{ fiber: COTTON }, ['unlike_fiber']],
    [{ fiber: {} }, ['unknown_fiber']],
    [{ colorPattern: 'variegated' }, ['multicolor']],
    [{ colorPattern: 'variegated', brand: 'Skerry', name: 'Croft' }, []],
  ])(
    'a yarn with %j in the place of Skerry Croft warns of %j',
    (fields, expected) => {
      const need = buildNeed('navy', 100, {
        name: 'Skerry Croft',
        colorName: 'Navy',
      });
      expect(
        listWarningTypes(
          createPlan([buildYarn('navy', 200, fields)], [need], 'ready'),
        ),
      ).toEqual(expected);
    },
  );

  test('warns of cotton beside wool where the maker named no fiber', () => {
    const plan = createPlan(
      [buildYarn('navy'), buildYarn('white', 200, { fiber: COTTON })],
      ['navy', 'white'].map(name => buildNeed(name, 100, { fiber: {} })),
      'ready',
    );
    expect(listWarningTypes(plan)).toEqual(['mixed_fibers']);
  });

  test.each([
    ['A', []],
    ['B', ['mixed_lots']],
  ])(
    'adds up an entry of lot A and one of lot %s, with warnings %j',
    (dyeLot, expected) => {
      const plan = createPlan(
        [
          buildYarn('navy', 70, { dyeLot: 'A' }),
          buildYarn('navy', 60, { id: 'second', dyeLot }),
        ],
        [buildNeed('navy')],
        undefined,
      );
      expect(plan).toMatchObject([
        { availableYards: 130, portions: [{ yards: 70 }, { yards: 30 }] },
      ]);
      expect(listWarningTypes(plan)).toEqual(expected);
    },
  );

  test.each([
    [200, { strandCount: 2, neededYards: 200 }],
    [199, null],
  ])('%i yd of fingering for 100 yd of DK gives %j', (yards, expected) => {
    expect(
      createPlan(
        [buildYarn('navy', yards, { weight: 'fingering' })],
        [buildNeed('navy')],
        undefined,
      ),
    ).toMatchObject([expected]);
  });
});

test('options list the right weight and length first, whatever their color', () => {
  const inventory = createInventory([
    buildYarn('navy', 900, { weight: 'bulky' }),
    buildYarn('black', 50),
    buildYarn('ink', 400, { weight: 'fingering' }),
    buildYarn('white'),
  ]);
  expect(
    listYarnOptions(inventory, buildNeed('navy')).map(({ yarn, fit }) => [
      yarn.id,
      fit,
    ]),
  ).toEqual([
    ['white', 'enough'],
    ['ink', 'held_double'],
    ['black', 'short'],
    ['navy', 'other_weight'],
  ]);
});

describe('with any stash', () => {
  const fiber = fc.constantFrom(WOOL, WOOL, WOOL, COTTON, {});
  const line = fc.constantFrom(
    { name: 'Croft' },
    { name: 'Quayside' },
    { name: '' },
    { name: 'Drover', weight: 'fingering' },
    { name: 'Deckchair', fiber: COTTON },
    { name: 'Oddment', fiber: {} },
    { name: 'Confetti', colorPattern: 'speckled' },
  );
  const yarnFields = fc
    .tuple(line, fc.noShrink(fc.uuid()), fc.constantFrom('A', 'B'))
    .map(([fields, id, dyeLot]) => ({ ...fields, id, dyeLot }));
  const stashes = fc.array(
    fc.tuple(color, length, yarnFields).map(values => buildYarn(...values)),
    { maxLength: 10 },
  );
  const designs = fc.array(
    fc
      .tuple(color, length, fc.record({ fiber }))
      .map(values => buildNeed(...values)),
    { minLength: 1, maxLength: 3 },
  );
  const modes = fc.constantFrom('ready', 'one_short', 'any_color');

  function checkPlans(checkPlan) {
    fc.assert(
      fc.property(fc.noBias(stashes), designs, modes, (stash, yarns, mode) => {
        const rule = [mode, createInventory(stash), yarns.map(createNeed)];
        checkPlan(createPlan(stash, yarns, mode), { stash, yarns, mode, rule });
      }),
      { numRuns: 300 },
    );
  }

  test('a suggestion has a yarn to buy only in One yarn short, and then exactly one', () => {
    checkPlans((plan, { mode, rule }) => {
      fc.pre(matchProject(...rule) !== null);
      expect(plan.filter(substitute => !substitute)).toHaveLength(
        mode === 'one_short' ? 1 : 0,
      );
    });
  });

  test('a project that the server calls best shows no warning', () => {
    checkPlans((plan, { rule }) => {
      fc.pre(needsNoWarning(...rule));
      expect(listWarningTypes(plan)).toEqual([]);
    });
  });

  test('the entry sets aside no more of a yarn than there is, unless the plan is short', () => {
    checkPlans((plan, { stash, yarns }) => {
      const entry = getPlannedEntry({ owner: {}, yarns }, plan);
      const isOverdrawn = stash.some(
        yarn => sumUsedYards(entry.yarns, yarn.id) > yarn.yardsPerSkein,
      );
      expect(isOverdrawn).toBe(listWarningTypes(plan).includes('short'));
    });
  });
});
