import { beforeEach, describe, expect, test } from 'vitest';
import { projects } from '../../server/src/projects/projects.table.ts';
import { getBody } from '../support/api-client.ts';
import {
  buildProjectRequest,
  buildProjectYarn,
  publishProject,
} from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
let viewer;
let maker;

beforeEach(async () => {
  await server.database.delete(projects);
  [viewer, maker] = await server.createUsers(2);
});

const getJson = (path, query = {}) =>
  getBody(viewer.get(`${path}?${new URLSearchParams(query)}`));
const getTitles = items => items.map(item => item.title);
const listTitles = async query =>
  getTitles((await getJson('/projects', query)).items);

describe('what a project is', () => {
  test('its details come back as they were sent', async () => {
    const details = {
      category: 'hat',
      audience: 'baby',
      techniques: ['cables', 'in_the_round'],
      size: '0–3 months',
      gauge: '22 sts to 10 cm',
      otherNeedlesMm: [3.5],
      finishedOn: '2019-05-04',
    };
    expect(await publishProject(maker, details)).toMatchObject(details);
  });

  test('yarns held together are filed under the weight that they make', async () => {
    const yarns = ['fingering', 'lace'].map(weight =>
      buildProjectYarn({ weight, heldTogether: true }),
    );
    await publishProject(maker, { title: 'Held', yarns, heldWeight: 'dk' });
    expect(await listTitles({ weight: 'dk' })).toEqual(['Held']);
  });

  test('a maker’s yarn names are listed once each, for them alone', async () => {
    await publishProject(maker, {
      yarns: ['Croft', 'Croft', ''].map(name => buildProjectYarn({ name })),
    });
    expect((await getBody(maker.get('/me/used-yarns'))).items).toMatchObject([
      { name: 'Croft' },
    ]);
    expect((await getJson('/me/used-yarns')).items).toEqual([]);
  });

  test.each([
    ['finishedOn', { finishedOn: '2999-01-01' }],
    ['finishedOn', { finishedOn: '2023-02-30' }],
    ['otherNeedlesMm.0', { otherNeedlesMm: [1] }],
    ['category', { category: 'spaceship' }],
  ])('names an invalid %s', async (field, details) => {
    const response = await maker.post(
      '/projects',
      await buildProjectRequest(maker, details),
    );
    expect(Object.keys(response.body.fields)).toEqual([field]);
  });

  test.each(['curated', 'newest'])(
    'past work takes its own date in the %s order',
    async sort => {
      await publishProject(maker, { title: 'New' });
      await publishProject(maker, { title: 'Old', finishedOn: '2019-05-04' });
      await publishProject(maker, {
        title: 'Heirloom',
        finishedOn: '1965-01-01',
      });
      expect(await listTitles({ sort, craft: 'knit' })).toEqual([
        'New',
        'Old',
        'Heirloom',
      ]);
    },
  );

  test('clearing the finishing day returns a project to when it was published', async () => {
    const { id, createdAt } = await publishProject(maker);
    await maker.patch(`/projects/${id}`, { finishedOn: '2019-05-04' });
    await server.advanceClock(60);
    expect(
      await getBody(maker.patch(`/projects/${id}`, { finishedOn: null })),
    ).toMatchObject({ createdAt });
  });
});

describe('search', () => {
  test.each([
    ['mütze', 'Babymütze'],
    ['ไหมพรม', 'หมวกไหมพรมเด็ก'],
  ])('"%s" is found inside "%s"', async (q, title) => {
    await publishProject(maker, { title });
    expect(await listTitles({ q })).toEqual([title]);
  });

  test('says what it searched for instead of a typo', async () => {
    await publishProject(maker, { title: 'Seaway hat' });
    expect(await getJson('/projects', { q: 'saeway hat' })).toMatchObject({
      correctedQuery: 'seaway hat',
      items: [{ title: 'Seaway hat' }],
    });
  });

  test('takes no correction from a blocked maker’s words', async () => {
    await publishProject(maker, { title: 'Seaway hat' });
    await maker.put(`/blocks/${viewer.id}`);
    expect(await getJson('/projects', { q: 'saeway' })).toEqual({
      items: [],
      nextCursor: null,
    });
  });

  test('says which word or filter to drop', async () => {
    await publishProject(maker, { title: 'Seaway hat' });
    await publishProject(maker, { title: 'Dune hat', craft: 'crochet' });
    expect(
      (
        await getJson('/search/relaxations', {
          q: 'seaway hat',
          craft: 'crochet',
        })
      ).items,
    ).toEqual([{ filter: 'q', word: 'seaway', q: 'hat' }, { filter: 'craft' }]);
  });

  test('offers each matching pattern once', async () => {
    const credit = { patternName: 'Seaway', patternDesigner: 'Ida Holm' };
    await publishProject(maker, credit);
    await publishProject(viewer, credit);
    await publishProject(maker, { title: 'Seaway', patternName: 'Dune' });
    expect((await getJson('/search/offers', { q: 'seaway' })).patterns).toEqual(
      [credit],
    );
  });

  test('offers makers by name, but not one who blocked the viewer', async () => {
    await server.createUser({ username: 'Wool_and_Wren' });
    const blocker = await server.createUser({ username: 'wool_and_wren2' });
    await blocker.put(`/blocks/${viewer.id}`);
    expect(
      (await getJson('/search/offers', { q: 'wool & wren' })).makers,
    ).toMatchObject([{ username: 'Wool_and_Wren' }]);
  });
});

describe('where a project leads', () => {
  const credit = { patternName: 'Gran’s Seaway', patternDesigner: 'Ida Holm' };
  const withYards = yardsNeeded => ({
    yarns: [buildProjectYarn({ yardsNeeded })],
  });

  async function publishVersions() {
    const project = await publishProject(maker, {
      ...credit,
      category: 'hat',
      patternUrl: 'https://shop.example/seaway',
    });
    await publishProject(viewer, {
      title: 'By credit',
      category: 'hat',
      size: 'M',
      patternName: "gran's seaway",
      patternDesigner: 'IDA HOLM',
      ...withYards(200),
    });
    await publishProject(viewer, {
      title: 'By link',
      patternUrl: 'http://www.shop.example/seaway/?utm_source=mail',
      ...withYards(260),
    });
    await publishProject(viewer, {
      ...credit,
      title: 'Namesake',
      category: 'hat',
      patternDesigner: 'Bo Lund',
    });
    return project;
  }

  test('the same pattern is the same credit or link, with sizes and yarns', async () => {
    const { id } = await publishVersions();
    expect(
      (await getJson('/projects', { samePatternAs: id })).items,
    ).toMatchObject([
      { title: 'By link', size: '', yarns: [{ yardsNeeded: 260 }] },
      { title: 'By credit', size: 'M', yarns: [{ yardsNeeded: 200 }] },
    ]);
  });

  test('a designer or a home page alone is no pattern', async () => {
    const fields = { patternDesigner: 'Ida Holm', patternUrl: 'shop.example' };
    const { id } = await publishProject(maker, fields);
    await publishProject(viewer, fields);
    expect(await listTitles({ samePatternAs: id })).toEqual([]);
  });

  test('it has the range of lengths, more by its maker and more like it', async () => {
    const { id } = await publishVersions();
    await publishProject(maker, { title: 'Own', category: 'hat' });
    expect(await getJson(`/projects/${id}/related`)).toMatchObject({
      samePattern: { projectCount: 2, minYards: 200, maxYards: 260 },
      byMaker: [{ title: 'Own' }],
      similar: [{ title: 'Namesake' }],
    });
  });

  test('a blocked maker’s project leads nowhere', async () => {
    const { id } = await publishProject(maker, credit);
    await viewer.put(`/blocks/${maker.id}`);
    expect((await viewer.get(`/projects?samePatternAs=${id}`)).status).toBe(
      404,
    );
    expect((await viewer.get(`/projects/${id}/related`)).status).toBe(404);
  });

  test('a portfolio lists its categories and filters by them', async () => {
    await publishProject(maker, { title: 'Bear', category: 'toy' });
    await publishProject(maker);
    expect(await getJson(`/users/${maker.username}`)).toMatchObject({
      projectCount: 2,
      categories: [{ category: 'toy', projectCount: 1 }],
    });
    expect(await listTitles({ ownerId: maker.id, category: 'toy' })).toEqual([
      'Bear',
    ]);
  });
});

describe('follows', () => {
  beforeEach(() => getBody(viewer.put(`/follows/${maker.id}`)));

  test('following twice counts once', async () => {
    await getBody(viewer.put(`/follows/${maker.id}`));
    expect(await getJson(`/users/${maker.username}`)).toMatchObject({
      followed: true,
      followerCount: 1,
      followingCount: 0,
    });
  });

  test('each list has the other user', async () => {
    expect(
      (await getJson(`/follows/${maker.id}/followers`)).items,
    ).toMatchObject([{ id: viewer.id, followed: false }]);
    expect(
      (await getJson(`/follows/${viewer.id}/following`)).items,
    ).toMatchObject([{ id: maker.id, followed: true }]);
  });

  test('unfollowing empties the Following feed', async () => {
    await publishProject(maker);
    expect(await listTitles({ following: true })).toHaveLength(1);
    await viewer.delete(`/follows/${maker.id}`);
    expect(await listTitles({ following: true })).toEqual([]);
  });

  test('a block ends the follows both ways for good', async () => {
    await maker.put(`/follows/${viewer.id}`);
    await maker.put(`/blocks/${viewer.id}`);
    expect((await viewer.put(`/follows/${maker.id}`)).status).toBe(404);
    await maker.delete(`/blocks/${viewer.id}`);
    expect(await getJson(`/users/${maker.username}`)).toMatchObject({
      followerCount: 0,
      followingCount: 0,
    });
  });

  test('a blocked follower leaves the count and the list alike', async () => {
    const other = await server.createUser();
    await other.put(`/follows/${maker.id}`);
    await other.put(`/blocks/${viewer.id}`);
    expect((await getJson(`/users/${maker.username}`)).followerCount).toBe(1);
    expect(
      (await getJson(`/follows/${maker.id}/followers`)).items,
    ).toHaveLength(1);
  });

  test('a user cannot follow themselves', async () => {
    expect((await viewer.put(`/follows/${viewer.id}`)).body.code).toBe(
      'self_follow',
    );
  });
});
