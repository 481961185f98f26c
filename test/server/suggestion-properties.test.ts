import { randomUUID } from 'node:crypto';
import { convertHexToLab, getDeltaE } from '@woolgather/domain/color/distance';
import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  getCoverColumns,
  getYarnColumns,
} from '../../server/src/projects/project-contents.ts';
import {
  projects as projectsTable,
  projectYarns,
} from '../../server/src/projects/projects.table.ts';
import { recordChange } from '../../server/src/suggestions/index/change-log.ts';
import { stashYarns } from '../../server/src/stash/stash.table.ts';
import { getBody } from '../support/api-client.ts';
import {
  BLUE,
  JUST_INSIDE_BLUE,
  JUST_OUTSIDE_BLUE,
  listAllSuggestions,
} from '../support/suggestion-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

// Few distinct values, so that colors, lengths and publishing times tie often.
const weight = fc.constantFrom('dk', 'dk', 'dk', 'worsted');
const presetColor = fc.constantFrom(
  JUST_INSIDE_BLUE,
  JUST_OUTSIDE_BLUE,
  '#224F7A',
  '#000000',
  '#404040',
  '#C0222F',
);
const colorNearBlue = fc
  .tuple(
    fc.integer({ min: 0, max: 70 }),
    fc.integer({ min: 58, max: 98 }),
    fc.integer({ min: 95, max: 145 }),
  )
  .map(channels => `#${Buffer.from(channels).toString('hex')}`);
const colorHex = fc.oneof(fc.constant(BLUE), presetColor, colorNearBlue);
const projectFields = fc.record({
  craft: fc.constantFrom('knit', 'crochet'),
  difficulty: fc.constantFrom('easy', 'advanced'),
  category: fc.constantFrom('hat', 'socks', null),
  engagementCount: fc.constantFrom(0, 0, 3, 5000),
  featured: fc.constantFrom(false, false, false, true),
  needleMm: fc.integer({ min: 2, max: 25 }),
  yarns: fc.array(
    fc.record({
      weight,
      colorHex,
      fiber: fc.constantFrom(
        {},
        { cotton: 100 },
        { yak: 100 },
        { possum: 100 },
      ),
      yardsNeeded: fc.constantFrom(20, 110, 110.01, 200 / 0.9144, 400),
    }),
    { minLength: 1, maxLength: 4 },
  ),
});
const stashYarn = fc
  .tuple(
    fc.record({
      weight,
      colorHex: fc.option(colorHex, { freq: 12 }),
      reservedYards: fc.constantFrom(0, 0, 0, 290),
    }),
    fc.constantFrom(
      [25, 1],
      [100, 1.1],
      [109.99, 1],
      [100 / 0.9144, 2],
      [200, 2],
      [200, 5],
    ),
  )
  .map(([yarn, [yardsPerSkein, skeins]]) => ({
    ...yarn,
    yardsPerSkein,
    skeins,
  }));

const START_MS = Date.UTC(2025, 0);
const server = await startTestServer();

/** Ten projects share each publishing time. Stored directly, since it takes over a thousand to fill several blocks of the index. */
async function insertProjects(count) {
  const ownerId = (await server.createUser()).id;
  const samples = fc
    .sample(fc.noBias(projectFields), count)
    .map((fields, index) => ({
      ...fields,
      ...getYarnColumns(fields.yarns),
      ...getCoverColumns([{ key: 'cover.jpg', width: 1, height: 1 }]),
      id: randomUUID(),
      ownerId,
      title: 'Sample',
      createdAt: new Date(
        START_MS - (Math.floor(index / 10) * millisecondsInDay) / 2,
      ),
    }));
  const rows = await server.database
    .insert(projectsTable)
    .values(samples)
    .returning();
  await server.database
    .insert(projectYarns)
    .values(
      samples.flatMap(({ id, yarns }) =>
        yarns.map((yarn, position) => ({ ...yarn, projectId: id, position })),
      ),
    );
  return samples.map((sample, index) => ({ ...sample, ...rows[index] }));
}

const projects = await insertProjects(1600);
const [blockedProject] = await insertProjects(200);
// The index is still one block, which any change reads again whole.
await recordChange(server.database, blockedProject.id);
const viewer = await server.createUser({ premium: true });
await getBody(viewer.put(`/blocks/${blockedProject.ownerId}`));

const LAST_PAGE_SIZE = 60;

async function insertStash(yarns) {
  const createdAt = new Date();
  await server.database.delete(stashYarns);
  return server.database
    .insert(stashYarns)
    .values(
      yarns.map(yarn => ({
        ...yarn,
        ownerId: viewer.id,
        createdAt,
        updatedAt: createdAt,
      })),
    )
    .returning();
}

function isLongEnough(yarn, need) {
  return (
    yarn.weight === need.weight &&
    Math.round((yarn.yardsPerSkein * yarn.skeins - yarn.reservedYards) * 100) >=
      Math.round(need.yardsNeeded * 100)
  );
}

const labsByHex = {};

function getLab(hex) {
  return (labsByHex[hex] ??= convertHexToLab(hex));
}

function getDistance(yarn, need) {
  const deltaE =
    yarn.colorHex && isLongEnough(yarn, need)
      ? getDeltaE(getLab(yarn.colorHex), getLab(need.colorHex))
      : Infinity;
  return deltaE <= 20 ? deltaE : Infinity;
}

function hasDistinctYarns(stash, [need, ...otherNeeds], requiredYarn) {
  return need
    ? stash.some(
        yarn =>
          isLongEnough(yarn, need) &&
          hasDistinctYarns(
            stash.filter(other => other !== yarn),
            otherNeeds,
            requiredYarn,
          ),
      )
    : !stash.includes(requiredYarn);
}

/** Infinity when the project does not qualify. */
function getExpectedAverage(mode, stash, needs, requiredYarn) {
  if (mode === 'any_color') {
    return hasDistinctYarns(stash, needs, requiredYarn) ? null : Infinity;
  }
  const getNearest = need =>
    Math.min(...stash.map(yarn => getDistance(yarn, need)));
  const covered = needs.filter(need => getNearest(need) < Infinity);
  if (needs.length - covered.length !== (mode === 'ready' ? 0 : 1)) {
    return Infinity;
  }
  const totals = covered.map(requiredNeed =>
    covered.reduce(
      (sum, need) =>
        sum +
        (requiredYarn && need === requiredNeed
          ? getDistance(requiredYarn, need)
          : getNearest(need)),
      0,
    ),
  );
  return Number((Math.min(...totals) / covered.length).toFixed(9));
}

function listExpected(
  mode,
  stash,
  requiredYarn,
  { craft, category, difficulty, fiber, needleMin = 0, yardsMax = Infinity },
) {
  return projects
    .filter(project => (craft ?? project.craft) === project.craft)
    .filter(
      project => (difficulty ?? project.difficulty) === project.difficulty,
    )
    .filter(project => (category ?? project.category) === project.category)
    .filter(project => project.needleMm >= needleMin)
    .filter(project => project.totalYards <= yardsMax)
    .filter(({ yarns }) => !fiber || yarns.some(yarn => fiber in yarn.fiber))
    .sort(
      (first, second) =>
        (mode === 'ready'
          ? second.createdAt - first.createdAt
          : second.curatedScore - first.curatedScore) ||
        (first.id < second.id ? 1 : -1),
    )
    .map(({ id, yarns }) => ({
      id,
      averageDeltaE: getExpectedAverage(mode, stash, yarns, requiredYarn),
    }))
    .filter(({ averageDeltaE }) => averageDeltaE !== Infinity)
    .sort((first, second) =>
      mode === 'ready' ? first.averageDeltaE - second.averageDeltaE : 0,
    );
}

test.each(['ready', 'one_short', 'any_color'])(
  'the pages of %s equal a brute-force reading of the rule',
  async mode => {
    const scenario = fc.record({
      yarns: fc
        .constantFrom(8, 8, 8, mode === 'any_color' ? 8 : 40)
        .chain(maxLength =>
          fc.array(stashYarn, { minLength: 1, maxLength, size: 'max' }),
        ),
      hasRequiredYarn: fc.constantFrom(false, false, true),
      filters: fc.constantFrom(
        {},
        {},
        {},
        {},
        { craft: 'crochet', difficulty: 'easy' },
        { needleMin: 24 },
        { category: 'hat', needleMin: 22 },
        { fiber: 'cotton', yardsMax: 110 },
        { fiber: 'yak' },
      ),
      // Short pages rule most projects out early, and put cursors inside ties.
      pageSizes: fc.array(fc.integer({ min: 1, max: 4 }), {
        minLength: 3,
        maxLength: 3,
      }),
    });
    let resultCount = 0;

    await fc.assert(
      fc.asyncProperty(
        fc.noBias(scenario),
        async ({ yarns, hasRequiredYarn, filters, pageSizes }) => {
          const stash = await insertStash(yarns);
          const requiredYarn = hasRequiredYarn ? stash[0] : undefined;

          const suggestions = await listAllSuggestions(
            viewer,
            { mode, yarnId: requiredYarn?.id, ...filters },
            [...pageSizes, LAST_PAGE_SIZE],
          );

          expect(
            suggestions.map(({ project, averageDeltaE }) => ({
              id: project.id,
              averageDeltaE,
            })),
          ).toEqual(
            listExpected(mode, stash, requiredYarn, filters).slice(
              0,
              pageSizes.reduce((sum, size) => sum + size, LAST_PAGE_SIZE),
            ),
          );
          resultCount += suggestions.length;
        },
      ),
      { numRuns: mode === 'ready' ? 50 : 20 },
    );
    expect(resultCount).toBeGreaterThan(100);
  },
);
