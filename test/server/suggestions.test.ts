import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { runTransaction } from '../../server/src/core/database/transactions.ts';
import {
  projects,
  projectYarns,
} from '../../server/src/projects/projects.table.ts';
import { recordChange } from '../../server/src/suggestions/index/change-log.ts';
import { updateUser } from '../../server/src/users/users.queries.ts';
import { getBody } from '../support/api-client.ts';
import {
  buildProjectYarn,
  publishProject,
} from '../support/project-fixtures.ts';
import { buildStashYarn, createStashYarn } from '../support/stash-fixtures.ts';
import {
  BLUE,
  JUST_INSIDE_BLUE,
  JUST_OUTSIDE_BLUE,
  listAllSuggestions,
} from '../support/suggestion-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const RED = '#C0222F';
const server = await startTestServer();
let maker;
let viewer;
let blueYarn;

beforeEach(async () => {
  await server.database.delete(projects);
  [maker, viewer] = await server.createUsers(2);
  blueYarn = await createStashYarn(viewer, {
    weight: 'worsted',
    colorHex: BLUE,
    yardsPerSkein: 200,
    skeins: 2,
  });
});

function publishWithYarns(title, ...yarns) {
  return publishProject(maker, {
    title,
    yarns: yarns.map(yarn => buildProjectYarn(yarn)),
  });
}

async function listTitles(query = {}) {
  return (await listAllSuggestions(viewer, query)).map(
    ({ project }) => project.title,
  );
}

async function listBest(query = '') {
  return (await getBody(viewer.get(`/stash/suggestions/best?${query}`))).items;
}

describe('Best for my stash', () => {
  test.each([{ colorPattern: 'variegated' }, { fiber: {} }])(
    'does not use a yarn with %j',
    async changes => {
      await publishWithYarns('Hat', {});
      await getBody(viewer.patch(`/stash/${blueYarn.id}`, changes));
      expect(await listBest()).toEqual([]);
    },
  );

  test('leaves out a Ready project whose colors would share one yarn', async () => {
    await publishWithYarns('Hat', {}, { colorHex: BLUE });
    expect(await listTitles()).toEqual(['Hat']);
    expect(await listBest()).toEqual([]);
  });

  test('keeps to yarnId', async () => {
    const { id } = await createStashYarn(viewer, { weight: 'lace' });
    await publishWithYarns('Hat', {});
    await publishWithYarns('Shawl', { weight: 'lace' });
    expect(await listBest(`yarnId=${id}`)).toMatchObject([
      { project: { title: 'Shawl' } },
    ]);
  });
});

describe('Ready', () => {
  test('returns the project with its yarns and average ΔE', async () => {
    const project = await publishWithYarns('Hat', {
      colorHex: '#224F7A',
      yardsNeeded: 350,
    });
    expect(await listAllSuggestions(viewer)).toMatchObject([
      {
        project: { id: project.id, yarns: project.yarns },
        averageDeltaE: expect.closeTo(0.553, 2),
      },
    ]);
  });

  test('stops at ΔE 20', async () => {
    await publishWithYarns('Inside', { colorHex: JUST_INSIDE_BLUE });
    await publishWithYarns('Outside', { colorHex: JUST_OUTSIDE_BLUE });
    expect(await listTitles()).toEqual(['Inside']);
  });

  test('compares lengths to a hundredth of a yard', async () => {
    await publishWithYarns('Exact', { yardsNeeded: 400 });
    await publishWithYarns('Too long', { yardsNeeded: 400.01 });
    expect(await listTitles()).toEqual(['Exact']);
  });

  test('accepts the longest yarn that a stash can hold', async () => {
    await createStashYarn(viewer, { yardsPerSkein: 100_000, skeins: 999 });
    await publishWithYarns('Marquee', { yardsNeeded: 100_000 });
    expect(await listTitles()).toEqual(['Marquee']);
  });

  test('follows an edit of the project’s yarns', async () => {
    const project = await publishWithYarns('Hat', { colorHex: RED });
    await getBody(
      maker.patch(`/projects/${project.id}`, { yarns: [buildProjectYarn()] }),
    );
    expect(await listTitles()).toEqual(['Hat']);
  });

  test('lists a project once after an edit moves it to another date', async () => {
    const project = await publishWithYarns('Hat', {});
    await listTitles();
    await getBody(
      maker.patch(`/projects/${project.id}`, { finishedOn: '2020-03-01' }),
    );
    expect(await listTitles()).toEqual(['Hat']);
  });

  test('follows an edit that commits after a later one', async () => {
    const { id } = await publishWithYarns('Slow', { colorHex: RED });
    await runTransaction(server.database, async transaction => {
      await transaction.update(projectYarns).set({ colorHex: BLUE });
      await recordChange(transaction, id);
      await publishWithYarns('Quick', {});
      await listTitles();
    });
    expect(await listTitles()).toEqual(['Slow', 'Quick']);
  });

  test('lists a project that was restored', async () => {
    await publishWithYarns('Hat', {});
    await server.database.update(projects).set({ status: 'hidden' });
    await listTitles();
    await server.database.update(projects).set({ status: 'published' });
    expect(await listTitles()).toEqual(['Hat']);
  });

  test('follows a deduction from the stash', async () => {
    await publishProject(viewer, {
      yarns: [buildProjectYarn({ stashYarnId: blueYarn.id })],
      deductFromStash: true,
    });
    expect(await listTitles()).toEqual([]);
  });

  test('does not reveal which stash yarn the maker used', async () => {
    await publishWithYarns('Hat', {
      stashYarnId: (await createStashYarn(maker)).id,
    });
    expect(await listAllSuggestions(viewer)).toMatchObject([
      { project: { yarns: [{ stashYarnId: null }] } },
    ]);
  });
});

describe.each([
  ['ready', [{}]],
  ['one_short', [{}, { colorHex: RED }]],
  ['any_color', [{ colorHex: RED }]],
])('mode %s', (mode, yarns) => {
  test.each([
    [
      'is hidden',
      project =>
        server.database
          .update(projects)
          .set({ status: 'hidden' })
          .where(eq(projects.id, project.id)),
    ],
    [
      'has a suspended maker',
      () => updateUser(server.database, maker.id, { suspended: true }),
    ],
    [
      'has a maker who blocks the viewer',
      () => getBody(maker.put(`/blocks/${viewer.id}`)),
    ],
  ])('drops a project that %s', async (_description, hideProject) => {
    const project = await publishWithYarns('Hat', ...yarns);
    expect(await listTitles({ mode })).toEqual(['Hat']);
    await hideProject(project);
    expect(await listTitles({ mode })).toEqual([]);
  });

  test('counts a reserved length only with includeReserved', async () => {
    await publishWithYarns('Hat', ...yarns);
    await getBody(
      viewer.post('/notebook', {
        title: 'Mittens',
        status: 'queued',
        yarns: [
          buildProjectYarn({ stashYarnId: blueYarn.id, yardsNeeded: 51 }),
        ],
      }),
    );
    expect(await listTitles({ mode })).toEqual([]);
    expect(await listTitles({ mode, includeReserved: true })).toEqual(['Hat']);
  });

  test('gives Best for my stash a project of like fiber', async () => {
    await publishWithYarns('Hat', ...yarns);
    await publishWithYarns(
      'Dishcloth',
      ...yarns.map(yarn => ({ ...yarn, fiber: { cotton: 100 } })),
    );
    expect(await listBest()).toMatchObject([
      { project: { title: 'Hat' }, mode },
    ]);
  });

  test('is empty for an empty stash', async () => {
    await publishWithYarns('Hat', ...yarns);
    expect(await listAllSuggestions(maker, { mode })).toEqual([]);
  });
});

test('Any color follows the curated feed, where likes count', async () => {
  const liked = await publishWithYarns('Liked', { colorHex: RED });
  await publishWithYarns('Newer', {});
  await getBody(viewer.put(`/projects/${liked.id}/like`));
  expect(await listTitles({ mode: 'any_color' })).toEqual(['Liked', 'Newer']);
});

test('a yarn with no color counts for Any color only', async () => {
  await getBody(
    viewer.post('/stash/import', {
      yarns: [buildStashYarn({ weight: 'lace', colorHex: null })],
    }),
  );
  await publishWithYarns('Shawl', { weight: 'lace' });
  expect(await listTitles({ mode: 'ready' })).toEqual([]);
  expect(await listTitles({ mode: 'any_color' })).toEqual(['Shawl']);
});

test('another member’s yarnId answers 404', async () => {
  expect(
    (await maker.get(`/stash/suggestions?yarnId=${blueYarn.id}`)).status,
  ).toBe(404);
});

test('advanced filters need Premium', async () => {
  expect(await viewer.get('/stash/suggestions?fiber=wool')).toMatchObject({
    status: 403,
    body: { code: 'premium_required' },
  });
});

test.each([
  'mode=almost',
  'yarnId=1',
  'cursor=e30',
  'mode=any_color&cursor=e30',
  'limit=101',
])('%s answers 400', async query => {
  expect((await viewer.get(`/stash/suggestions?${query}`)).status).toBe(400);
});
