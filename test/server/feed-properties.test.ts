import { convertHexToLab, getDeltaE } from '@woolgather/domain/color/distance';
import { NAMED_COLORS, SWATCH_COLORS } from '@woolgather/domain/color/names';
import { CRAFTS } from '@woolgather/domain/projects/crafts';
import { DIFFICULTIES } from '@woolgather/domain/projects/difficulties';
import { FEED_SORTS } from '@woolgather/domain/projects/filters';
import { foldText } from '@woolgather/domain/validation/text';
import { YARN_WEIGHTS } from '@woolgather/domain/yarn/weights';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { loadDataset } from '../../bench/data/dataset-loader.ts';
import { ITEM_WORDS } from '../../bench/data/vocabulary.ts';
import { SCAN_ROW_COUNT } from '../../server/src/feed/filtered-feed.ts';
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

const visibleProjects = rows
  .filter(
    row =>
      row.status === 'published' &&
      !row.suspended &&
      row.owner_id !== blockedId,
  )
  .map(row => ({
    ...row,
    labs: row.palette.map(convertHexToLab),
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

function matchesQuery(project, query) {
  const {
    craft = CRAFTS,
    difficulty = DIFFICULTIES,
    weight = YARN_WEIGHTS,
    palette = [],
    q = '',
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
    q
      .split(' ')
      .every(prefix => project.words.some(word => word.startsWith(prefix))) &&
    palette
      .map(convertHexToLab)
      .every(swatch => project.labs.some(lab => getDeltaE(swatch, lab) <= 20))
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
    q: fc.constantFrom(...ITEM_WORDS, 'baby s', 'sol', 've', 'lace sh'),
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

test.each(FEED_SORTS)(
  'filtered %s pages equal a brute-force reading of the rules',
  async sort => {
    await fc.assert(
      fc.asyncProperty(
        fc.array(filterArbitrary, { minLength: 2, maxLength: 3 }),
        fc.integer({ min: 30, max: 100 }),
        async (filters, limit) => {
          const query = Object.assign({ sort, limit }, ...filters);
          fc.pre(
            !(
              query.needleMin > query.needleMax ||
              query.yardsMin > query.yardsMax
            ),
          );
          expect(await listAllIds(query)).toEqual(listExpectedIds(query));
        },
      ),
      { numRuns: 60 },
    );
  },
);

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
