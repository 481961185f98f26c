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

  test('pages that share a statement each follow their own viewer’s blocks and likes', async () => {
    const [blocker, liker] = await server.createUsers(2);
    const { id } = await publishProject(maker);
    await blocker.put(`/blocks/${maker.id}`);
    await liker.put(`/projects/${id}/like`);
    const pages = await Promise.all(
      [liker, blocker, viewer, blocker, liker].map(user =>
        server.app
          .get(FeedService)
          .listProjects(user, { sort: 'curated', limit: 20 }),
      ),
    );
    expect(pages.map(page => page.items.map(item => item.liked))).toEqual([
      [true],
      [],
      [false],
      [],
      [true],
    ]);
  });

  test('a hidden project stays in its maker’s own portfolio', async () => {
    await updateProject(await publishProject(maker), { status: 'hidden' });
    const { items } = await getBody(maker.get(`/projects?ownerId=${maker.id}`));
    expect(items).toMatchObject([{ status: 'hidden' }]);
  });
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
  test.each([
    ['Red', '#C0222F', '#FF0000', '#E8802A'],
    ['Blush', '#EDBDBF', '#FFC0CB', '#D9CDB4'],
    ['Sage', '#9CAF8F', '#A0B294', '#A3A5A4'],
    ['Denim', '#3F6A9B', '#0000FF', '#62408A'],
  ])(
    '%s finds its own shades only',
    async (_name, palette, inside, outside) => {
      await publishWithYarns('Inside', { colorHex: inside });
      await publishWithYarns('Outside', { colorHex: outside });
      expect(await listTitles({ palette })).toEqual(['Inside']);
    },
  );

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
    ['q', 'q=a%00'],
    ['cursor', 'cursor=e30'],
  ])('names an invalid %s', async (field, query) => {
    expect((await viewer.get(`/projects?${query}`)).body.fields).toHaveProperty(
      field,
    );
  });
});
