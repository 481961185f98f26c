import { getHexDeltaE } from '@woolgather/domain/color/distance';
import { projectSummarySchema } from '@woolgather/domain/projects/records';
import { secondsInDay } from 'date-fns/constants';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, test } from 'vitest';
import { FeedService } from '../../server/src/feed/feed.service.ts';
import { projects } from '../../server/src/projects/projects.table.ts';
import { updateUser } from '../../server/src/users/users.queries.ts';
import { getBody } from '../support/api-client.ts';
import {
  buildProjectYarn,
  publishProject,
} from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const viewer = await server.createUser({ premium: true });
let maker;

beforeEach(async () => {
  await server.database.delete(projects);
  maker = await server.createUser();
});

async function listTitles(query = {}, user = viewer) {
  const { items } = await getBody(
    user.get(`/projects?${new URLSearchParams(query)}`),
  );
  return items.map(item => item.title);
}

/** Skips HTTP, so that the calls of one event-loop turn are certain to form a batch. */
function loadPage(user, query = {}) {
  return server.app
    .get(FeedService)
    .listProjects(user, { sort: 'curated', limit: 20, ...query });
}

function updateProject({ id }, changes) {
  return server.database
    .update(projects)
    .set(changes)
    .where(eq(projects.id, id));
}

function publishWithYarns(title, ...yarns) {
  return publishProject(maker, { title, yarns: yarns.map(buildProjectYarn) });
}

describe('order', () => {
  let older;

  beforeEach(async () => {
    older = await publishProject(maker, { title: 'Older' });
    await publishProject(maker, { title: 'Newer' });
  });

  test('an item is the documented summary', async () => {
    const { items } = await getBody(viewer.get('/projects'));
    expect(
      projectSummarySchema.required().validate(items[0]).error,
    ).toBeUndefined();
  });

  test('another user’s like raises a project in the curated order only', async () => {
    await viewer.put(`/projects/${older.id}/like`);
    expect(await listTitles()).toEqual(['Older', 'Newer']);
    expect(await listTitles({ sort: 'newest' })).toEqual(['Newer', 'Older']);
  });

  test('the maker’s own like and comment raise nothing', async () => {
    await maker.put(`/projects/${older.id}/like`);
    await maker.post(`/projects/${older.id}/comments`, { body: 'Mine' });
    expect(await listTitles()).toEqual(['Newer', 'Older']);
  });

  test('featuring raises a project', async () => {
    await updateProject(older, { featured: true });
    expect(await listTitles()).toEqual(['Older', 'Newer']);
  });

  test('tomorrow’s project passes one with a like', async () => {
    await viewer.put(`/projects/${older.id}/like`);
    await server.advanceClock(secondsInDay, maker, viewer);
    await publishProject(maker, { title: 'Tomorrow' });
    expect(await listTitles()).toEqual(['Tomorrow', 'Older', 'Newer']);
  });
});

describe('visibility', () => {
  const concealments = [
    ['the viewer blocks its maker', () => viewer.put(`/blocks/${maker.id}`)],
    ['its maker blocks the viewer', () => maker.put(`/blocks/${viewer.id}`)],
    [
      'its maker is suspended',
      () => updateUser(server.database, maker.id, { suspended: true }),
    ],
    [
      'its maker is deleted',
      () =>
        updateUser(server.database, maker.id, {
          deletedAt: server.clock.now(),
        }),
    ],
    ['it is hidden', project => updateProject(project, { status: 'hidden' })],
  ];

  test.each(concealments)(
    'a project leaves a shared page when %s',
    async (_cause, conceal) => {
      await conceal(await publishProject(maker));
      const pages = await Promise.all([loadPage(viewer), loadPage(viewer)]);
      expect(pages.flatMap(page => page.items)).toEqual([]);
    },
  );

  test.each(concealments)(
    'a project leaves every route when %s',
    async (_cause, conceal) => {
      const project = await publishProject(maker);
      await conceal(project);
      const path = `/projects/${project.id}`;
      const lists = await Promise.all(
        [{}, { sort: 'newest' }, { q: 'hat' }, { ownerId: maker.id }].map(
          query => listTitles(query),
        ),
      );
      const responses = await Promise.all([
        viewer.get(path),
        viewer.delete(path),
        viewer.put(`${path}/like`),
        viewer.get(`${path}/comments`),
        viewer.post(`${path}/comments`, { body: 'Hello' }),
      ]);
      expect(lists.flat()).toEqual([]);
      expect(responses.map(response => response.status)).toEqual(
        Array(5).fill(404),
      );
    },
  );

  test('a hidden project stays in its maker’s own portfolio', async () => {
    await updateProject(await publishProject(maker), { status: 'hidden' });
    const { items } = await getBody(maker.get(`/projects?ownerId=${maker.id}`));
    expect(items).toMatchObject([{ status: 'hidden' }]);
  });
});

describe('simultaneous requests', () => {
  test('each viewer gets their own likes', async () => {
    const project = await publishProject(maker);
    await viewer.put(`/projects/${project.id}/like`);
    const pages = await Promise.all([loadPage(viewer), loadPage(maker)]);
    expect(pages.map(({ items }) => items[0].liked)).toEqual([true, false]);
  });

  test('a block either way hides the maker from that viewer only', async () => {
    await publishProject(maker);
    const [blocker, blocked] = await server.createUsers(2);
    await blocker.put(`/blocks/${maker.id}`);
    await maker.put(`/blocks/${blocked.id}`);
    const pages = await Promise.all(
      [blocker, blocked, viewer].map(user => loadPage(user)),
    );
    expect(pages.map(({ items }) => items.length)).toEqual([0, 0, 1]);
  });

  test.each(['curated', 'newest'])(
    'each cursor gets its own %s page',
    async sort => {
      await publishProject(maker, { title: 'Older' });
      await server.advanceClock(1);
      await publishProject(maker, { title: 'Newer' });
      const { nextCursor } = await loadPage(viewer, { sort, limit: 1 });

      const pages = await Promise.all(
        [undefined, nextCursor, undefined, nextCursor].map(cursor =>
          loadPage(viewer, { sort, limit: 1, cursor }),
        ),
      );

      expect(pages.map(({ items }) => items[0].title)).toEqual([
        'Newer',
        'Older',
        'Newer',
        'Older',
      ]);
    },
  );
});

describe('search', () => {
  async function filterMatchingQueries(queries) {
    const results = await Promise.all(queries.map(q => listTitles({ q })));
    return queries.filter((_query, index) => results[index].length > 0);
  }

  test.each([
    [
      'ignores case and accents',
      'Sølje Écume',
      ['solje', 'ECUME', 'e\u0301cume', 'SØLJE'],
    ],
    [
      'takes word beginnings in any order',
      'Striped socks',
      ['sock', 'socks stri', 's'],
    ],
    [
      'takes joined words either way',
      'Gran’s T-shirt',
      ["gran's", 'grans', 'tshirt', 't shirt'],
    ],
    [
      'reads other scripts and emoji',
      'Шапка 手編みセーター 🧶',
      ['шапка', 'セーター', '🧶'],
    ],
  ])('%s', async (_rule, title, queries) => {
    await publishProject(maker, { title });
    expect(await filterMatchingQueries(queries)).toEqual(queries);
  });

  test('covers the pattern and the yarns', async () => {
    await publishProject(maker, {
      patternName: 'Seaway',
      patternDesigner: 'Ingrid Holm',
      yarns: [buildProjectYarn({ name: 'Léttlopi', colorName: 'Glacier' })],
    });
    const queries = ['seaway', 'holm', 'lettlopi', 'glacier wool hat'];
    expect(await filterMatchingQueries(queries)).toEqual(queries);
  });

  test('needs every word', async () => {
    await publishProject(maker, { title: 'Harbor hat' });
    expect(await listTitles({ q: 'harbor socks' })).toEqual([]);
  });

  test('gives punctuation no meaning', async () => {
    await publishProject(maker, { title: 'Harbor hat' });
    expect(
      await filterMatchingQueries([
        '%',
        '_',
        '\\',
        '!socks',
        "hat' | 'socks",
        ':*',
      ]),
    ).toEqual([]);
  });

  test('follows an edit', async () => {
    const { id } = await publishProject(maker, { title: 'Harbor hat' });
    await maker.patch(`/projects/${id}`, { title: 'Meadow cowl' });
    expect(await filterMatchingQueries(['harbor', 'meadow'])).toEqual([
      'meadow',
    ]);
  });
});

describe('filters', () => {
  test('a swatch matches up to ΔE 20', async () => {
    expect(getHexDeltaE('#000000', '#303030')).toBeLessThan(20);
    expect(getHexDeltaE('#000000', '#313131')).toBeGreaterThan(20);
    await publishWithYarns('Inside', { colorHex: '#303030' });
    await publishWithYarns('Outside', { colorHex: '#313131' });
    expect(await listTitles({ palette: '#000000' })).toEqual(['Inside']);
  });

  test('wool includes its kinds, in any of the yarns', async () => {
    await publishWithYarns(
      'Trimmed',
      { fiber: { silk: 100 } },
      { fiber: { 'Superwash Merino': 100 } },
    );
    await publishWithYarns('Plain', { fiber: { cotton: 100 } });
    expect(await listTitles({ fiber: 'Wool' })).toEqual(['Trimmed']);
  });

  test('two 100 m yarns lie in a range of exactly 200 m', async () => {
    const yardsNeeded = 100 / 0.9144;
    await publishWithYarns('Metric', { yardsNeeded }, { yardsNeeded });
    expect(
      await listTitles({ yardsMin: 200 / 0.9144, yardsMax: 200 / 0.9144 }),
    ).toEqual(['Metric']);
  });

  test('empty parameters filter nothing and need no Premium', async () => {
    await publishProject(maker);
    expect(
      await listTitles(
        { q: ' ', palette: '', fiber: '', needleMin: '' },
        maker,
      ),
    ).toHaveLength(1);
  });

  test('accepts an upper bound beyond every project', async () => {
    expect(
      (await viewer.get('/projects?needleMax=100&yardsMax=9999999')).status,
    ).toBe(200);
  });

  test.each([
    'fiber=wool',
    'needleMin=0',
    'needleMax=5',
    'yardsMin=0',
    'yardsMax=400',
  ])('%s needs Premium', async query => {
    expect((await maker.get(`/projects?${query}`)).body.code).toBe(
      'premium_required',
    );
  });

  test.each([
    ['palette', 'palette=111111,222222,333333,444444'],
    ['needleMax', 'needleMin=5&needleMax=4'],
    ['difficulty', 'difficulty=heroic'],
    ['q', 'q=%00'],
    ['cursor', 'cursor=e30'],
  ])('names an invalid %s', async (field, query) => {
    expect((await viewer.get(`/projects?${query}`)).body.fields).toHaveProperty(
      field,
    );
  });
});
