import { getHexDeltaE } from '@woolgather/domain/color/distance';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ProjectsService } from '../../server/src/projects/projects.service.ts';
import { stashYarns } from '../../server/src/stash/stash.table.ts';
import { getBody } from '../support/api-client.ts';
import { uploadPhoto } from '../support/project-fixtures.ts';
import { listStashYarns } from '../support/stash-fixtures.ts';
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
    fc.record({ weight, colorHex: fc.option(colorHex, { freq: 12 }) }),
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

let currentTime = Date.UTC(2025, 0);
const server = await startTestServer({
  clock: { now: () => new Date(currentTime) },
});

async function publishProjects(count) {
  const maker = await server.createUser();
  const photoUrls = [(await uploadPhoto(maker)).url];
  const published = [];
  for (const fields of fc.sample(fc.noBias(projectFields), count)) {
    currentTime += published.length % 10 === 0 ? 3_600_000 : 0;
    published.push(
      await server.app
        .get(ProjectsService)
        .publishProject(maker, { title: 'Sample', photoUrls, ...fields }),
    );
  }
  return published;
}

const projects = await publishProjects(300);
const [blockedProject] = await publishProjects(40);
const viewer = await server.createUser({ premium: true });
await getBody(viewer.put(`/blocks/${blockedProject.ownerId}`));

function isLongEnough(yarn, need) {
  return (
    yarn.weight === need.weight &&
    Math.round(yarn.yardsPerSkein * yarn.skeins * 100) >=
      Math.round(need.yardsNeeded * 100)
  );
}

function getDistance(yarn, need) {
  const deltaE =
    yarn.colorHex && isLongEnough(yarn, need)
      ? getHexDeltaE(yarn.colorHex, need.colorHex)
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
  { craft, difficulty, fiber, needleMin = 0, yardsMax = Infinity },
) {
  return projects
    .filter(project => (craft ?? project.craft) === project.craft)
    .filter(
      project => (difficulty ?? project.difficulty) === project.difficulty,
    )
    .filter(project => project.needleMm >= needleMin)
    .filter(project => project.totalYards <= yardsMax)
    .filter(({ yarns }) => !fiber || yarns.some(yarn => fiber in yarn.fiber))
    .sort(
      (first, second) =>
        second.curatedScore - first.curatedScore ||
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
      yarns: fc.array(stashYarn, { minLength: 1, maxLength: 8 }),
      hasRequiredYarn: fc.constantFrom(false, false, true),
      filters: fc.constantFrom(
        {},
        {},
        {},
        {},
        { craft: 'crochet', difficulty: 'easy' },
        { needleMin: 24 },
        { fiber: 'cotton', yardsMax: 110 },
        { fiber: 'yak' },
      ),
      // Short pages end the search at a small radius, and put cursors inside ties.
      pageSizes: fc.array(fc.integer({ min: 1, max: 4 }), {
        minLength: 6,
        maxLength: 6,
      }),
    });
    let resultCount = 0;

    await fc.assert(
      fc.asyncProperty(
        fc.noBias(scenario),
        async ({ yarns, hasRequiredYarn, filters, pageSizes }) => {
          await server.database.delete(stashYarns);
          await getBody(
            viewer.post('/stash/import', {
              yarns: yarns.map((yarn, index) => ({
                ...yarn,
                name: `Yarn ${index}`,
              })),
            }),
          );
          const stash = await listStashYarns(viewer);
          const requiredYarn = stash.find(
            yarn => hasRequiredYarn && yarn.name === 'Yarn 0',
          );

          const suggestions = await listAllSuggestions(
            viewer,
            {
              mode,
              yarnId: requiredYarn?.id,
              ...filters,
            },
            pageSizes,
          );

          expect(
            suggestions.map(({ project, averageDeltaE }) => ({
              id: project.id,
              averageDeltaE,
            })),
          ).toEqual(listExpected(mode, stash, requiredYarn, filters));
          resultCount += suggestions.length;
        },
      ),
      { numRuns: mode === 'ready' ? 60 : 25 },
    );
    expect(resultCount).toBeGreaterThan(100);
  },
);
