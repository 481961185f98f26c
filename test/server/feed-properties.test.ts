import { NAMED_COLORS, SWATCH_COLORS } from '@woolgather/domain/color/names';
import { listSwatchNames } from '@woolgather/domain/color/swatches';
import { AUDIENCES } from '@woolgather/domain/projects/audiences';
import { CATEGORIES } from '@woolgather/domain/projects/categories';
import { CRAFTS } from '@woolgather/domain/projects/crafts';
import { DIFFICULTIES } from '@woolgather/domain/projects/difficulties';
import { FEED_SORTS } from '@woolgather/domain/projects/filters';
import { TECHNIQUES } from '@woolgather/domain/projects/techniques';
import { foldText } from '@woolgather/domain/validation/text';
import { YARN_WEIGHTS } from '@woolgather/domain/yarn/weights';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadDataset } from '../../bench/data/dataset-loader.ts';
import {
  IndexRebuilder,
  isIndexCurrent,
} from '../../server/src/core/jobs/index-rebuilder.ts';
import { SCAN_ROW_COUNT } from '../../server/src/feed/filtered-feed.ts';
import { PROJECT_INDEX } from '../../server/src/feed/project-search.table.ts';
import { projects } from '../../server/src/projects/projects.table.ts';
import { getBody } from '../support/api-client.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();

// Most projects lie beyond the scanned rows, so the inverted index is used. Those of one day tie on time.
await loadDataset(
  server.database,
  fc.readConfigureGlobal().seed,
  3 * SCAN_ROW_COUNT,
);
await server.database.update(projects).set({
  createdAt: sql`date_trunc('day', created_at, 'UTC')`,
  featured: sql`id::text < '4'`,
});

const { rows } = await server.database.execute(sql`
  select projects.*, suspended, extract(epoch from projects.created_at) as time,
    (select json_agg(project_yarns) from project_yarns where project_id = projects.id) as yarns
  from projects join users on users.id = owner_id`);

const viewer = await server.createUser({ premium: true });
const blockedId = rows[0].owner_id;
await viewer.put(`/blocks/${blockedId}`);

const followedIds = [...new Set(rows.slice(0, 40).map(row => row.owner_id))];
await Promise.all(followedIds.map(id => viewer.put(`/follows/${id}`)));

const visibleProjects = rows
  .filter(
    row =>
      row.status === 'published' &&
      !row.suspended &&
      row.owner_id !== blockedId,
  )
  .map(row => ({
    ...row,
    swatches: row.palette.flatMap(listSwatchNames),
    fibers: row.yarns.flatMap(yarn => Object.keys(yarn.fiber)),
    words: foldText(
      [
        row.title,
        row.pattern_name,
        row.pattern_designer,
        row.yarns.map(yarn => [
          yarn.name,
          yarn.color_name,
          Object.keys(yarn.fiber),
        ]),
      ].join(),
    ).split(/[ ,]/),
  }));

const hasWord = (project, ...words) =>
  words.some(word => project.words.includes(word));

/** What each search text means for the generated projects. */
const TEXT_RULES = {
  jumpers: project => hasWord(project, 'sweater', 'pullover'),
  'baby hats': project =>
    (project.audience === 'baby' || hasWord(project, 'baby')) &&
    hasWord(project, 'hat', 'beanie', 'balaclava'),
  cables: project =>
    project.techniques.includes('cables') || hasWord(project, 'cabled'),
  'crocheted in 4ply': project =>
    project.craft === 'crochet' && project.yarn_weight === 'fingering',
  cosy: project => hasWord(project, 'cozy'),
  vintge: project => hasWord(project, 'vintage'),
  sol: project => project.words.some(word => word.startsWith('sol')),
};

function matchesQuery(project, query) {
  const {
    craft = CRAFTS,
    difficulty = DIFFICULTIES,
    weight = YARN_WEIGHTS,
    palette = [],
    q,
    category,
    audience,
    technique,
    following,
    fiber,
  } = query;
  const {
    needleMin = 0,
    needleMax = Infinity,
    yardsMin = 0,
    yardsMax = Infinity,
  } = query;
  return (
    craft.includes(project.craft) &&
    difficulty.includes(project.difficulty) &&
    weight.includes(project.yarn_weight) &&
    project.needle_mm >= needleMin &&
    project.needle_mm <= needleMax &&
    project.total_yards >= yardsMin &&
    project.total_yards <= yardsMax &&
    (!fiber || fiber.some(name => project.fibers.includes(name))) &&
    (!category || category.includes(project.category)) &&
    (!audience || audience.includes(project.audience)) &&
    (!technique || technique.some(name => project.techniques.includes(name))) &&
    (!following || followedIds.includes(project.owner_id)) &&
    (!q || TEXT_RULES[q](project)) &&
    palette.every(hex =>
      listSwatchNames(hex).some(name => project.swatches.includes(name)),
    )
  );
}

function listExpectedIds(query) {
  const column = query.sort === 'newest' ? 'time' : 'curated_score';
  return visibleProjects
    .filter(project => matchesQuery(project, query))
    .sort(
      (first, second) =>
        second[column] - first[column] || (first.id < second.id ? 1 : -1),
    )
    .map(project => project.id);
}

async function listAllIds(query) {
  const ids = [];
  let cursor = '';
  while (cursor !== null) {
    const page = await getBody(
      viewer.get(`/projects?${new URLSearchParams({ ...query, cursor })}`),
    );
    ids.push(...page.items.map(item => item.id));
    cursor = page.nextCursor;
  }
  return ids;
}

function defineSubset(name, values, maxLength) {
  return fc.record({
    [name]: fc.subarray([...values], { minLength: 1, maxLength }),
  });
}

function defineRange(name, bound) {
  return fc.oneof(
    fc.record({ [`${name}Min`]: bound }),
    fc.record({ [`${name}Max`]: bound }),
    fc.tuple(bound, bound).map(bounds => ({
      [`${name}Min`]: Math.min(...bounds),
      [`${name}Max`]: Math.max(...bounds),
    })),
  );
}

const filterArbitrary = fc.oneof(
  defineSubset('craft', CRAFTS, 1),
  defineSubset('category', CATEGORIES, 3),
  defineSubset('audience', AUDIENCES, 2),
  defineSubset('technique', TECHNIQUES, 2),
  fc.constant({ following: true }),
  defineSubset('difficulty', DIFFICULTIES, 2),
  defineSubset('weight', YARN_WEIGHTS, 2),
  defineSubset(
    'palette',
    SWATCH_COLORS.map(color => color.hex),
    3,
  ),
  defineSubset(
    'palette',
    NAMED_COLORS.map(color => color.hex),
    2,
  ),
  defineSubset('fiber', ['cotton', 'silk', 'cashmere', 'linen', 'yak'], 2),
  defineRange(
    'needle',
    fc.integer({ min: 40, max: 240 }).map(twentieths => twentieths / 20),
  ),
  defineRange(
    'yards',
    fc.integer({ min: 0, max: 4000 }).map(halves => halves / 2),
  ),
  fc.record({
    q: fc.constantFrom(...Object.keys(TEXT_RULES)),
  }),
);

test.each(FEED_SORTS)(
  'the %s feed pages through ties without a gap or a repeat',
  async sort => {
    expect(await listAllIds({ sort, limit: 97 })).toEqual(
      listExpectedIds({ sort }),
    );
  },
);

async function assertPagesEqualBruteForce(
  numRuns,
  prepareRun = async () => {},
) {
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...FEED_SORTS),
      fc.array(filterArbitrary, { minLength: 2, maxLength: 3 }),
      fc.integer({ min: 30, max: 100 }),
      async (sort, filters, limit) => {
        const query = Object.assign({ sort, limit }, ...filters);
        fc.pre(
          !(
            query.needleMin > query.needleMax || query.yardsMin > query.yardsMax
          ),
        );
        await prepareRun();
        expect(await listAllIds(query)).toEqual(listExpectedIds(query));
      },
    ),
    { numRuns },
  );
}

test('filtered pages equal a brute-force reading of the rules', () =>
  assertPagesEqualBruteForce(80));

test.each(FEED_SORTS)(
  'the %s Following feed equals brute force',
  async sort => {
    const query = { sort, following: true, limit: 60 };
    expect(await listAllIds(query)).toEqual(listExpectedIds(query));
  },
);

test.each(Object.keys(TEXT_RULES))(
  'a search for "%s" equals brute force',
  async q => {
    expect(await listAllIds({ q, limit: 100 })).toEqual(listExpectedIds({ q }));
  },
);

test('a small count is exact', async () => {
  expect(await getBody(viewer.get('/search/count?category=toy'))).toEqual({
    count: listExpectedIds({ category: ['toy'] }).length,
    isExact: true,
  });
});

test('a large count is estimated within a half', async () => {
  const { count } = await getBody(viewer.get('/search/count?craft=knit'));
  expect(count / listExpectedIds({ craft: ['knit'] }).length).toBeCloseTo(1, 0);
});

test('pages equal brute force during a rebuild', async () => {
  // The outdated rows lack the keys of periods and of several columns.
  await server.database.execute(sql`
    update project_search set keys = array_to_tsvector(array(
      select key from unnest(tsvector_to_array(keys)) as key where key !~ '^=(day|needle|yards|difficulty):'));
    update index_versions set version = 0`);
  let runCount = 0;
  await assertPagesEqualBruteForce(24, async () => {
    if (runCount++ % 4 === 3) {
      await server.app.get(IndexRebuilder).rebuildNextBatch(PROJECT_INDEX.name);
    }
  });
  expect(await isIndexCurrent(server.database, PROJECT_INDEX)).toBe(false);
});

test('pages equal brute force after the worker has finished the rebuild', async () => {
  await server.runJobs();
  expect(await isIndexCurrent(server.database, PROJECT_INDEX)).toBe(true);
  await assertPagesEqualBruteForce(24);
});

test('a filter that excludes nothing finds the oldest project past years of blocked ones', async () => {
  const user = await server.createUser({ premium: true });
  const oldestId = listExpectedIds({ sort: 'newest' }).at(-1);
  await server.database.execute(
    sql`update projects set owner_id = ${user.id} where id = ${oldestId}`,
  );
  await server.database.execute(sql`
    insert into blocks (blocker_id, blocked_id, created_at)
    select ${user.id}, id, created_at from users where id not in (${user.id}, ${viewer.id})`);
  expect((await user.get('/projects?yardsMin=0')).body.items).toMatchObject([
    { id: oldestId },
  ]);
});
