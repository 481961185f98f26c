import { randomUUID } from 'node:crypto';
import { MAX_KAL_MEMBERS } from '@woolgather/domain/kals/requests';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import {
  buildKalRequest,
  createKal,
  getDay,
  listKalIds,
} from '../support/kal-fixtures.ts';
import { recountKalMembers } from '../support/kal-histogram.ts';
import { publishProject, uploadPhoto } from '../support/project-fixtures.ts';
import { createStashYarn } from '../support/stash-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const outsider = await server.createUser();

describe('creating', () => {
  test('the host is the first member', async () => {
    const host = await server.createUser();
    const { status, body } = await host.post('/kals', buildKalRequest(server));
    expect(status).toBe(201);
    expect(body).toMatchObject({
      hostId: host.id,
      status: 'active',
      craft: 'knit',
      memberCount: 1,
      membership: { progress: 0 },
    });
  });

  test('simultaneous retries create one KAL', async () => {
    const host = await server.createUser();
    const id = randomUUID();
    await Promise.all(
      [1, 2, 3].map(() =>
        getBody(host.post('/kals', buildKalRequest(server, { id }))),
      ),
    );
    expect(await listKalIds(host, 'scope=mine')).toEqual([id]);
  });

  test('the id of another host’s KAL is refused', async () => {
    const { id } = await createKal(server);
    expect(
      (await outsider.post('/kals', buildKalRequest(server, { id }))).body.code,
    ).toBe('id_conflict');
  });

  test.each([
    ['name', { name: 'x'.repeat(61) }],
    ['startDate', { startDate: '2027-02-30' }],
    ['endDate', { startDate: getDay(server, 9), endDate: getDay(server, 8) }],
    ['endDate', { endDate: getDay(server, -2) }],
    ['timeZone', { timeZone: 'Mars/Olympus' }],
    ['projectId', { projectId: randomUUID() }],
    ['coverUrl', { coverUrl: 'https://example.com/a.jpg' }],
  ])('an invalid %s is named: %j', async (field, overrides) => {
    const { status, body } = await outsider.post(
      '/kals',
      buildKalRequest(server, overrides),
    );
    expect(status).toBe(400);
    expect(body.fields).toHaveProperty(field);
  });

  test('an unverified user cannot host', async () => {
    const user = await server.createUser({ verified: false });
    expect((await user.post('/kals', buildKalRequest(server))).body.code).toBe(
      'unverified',
    );
  });

  test('only a Premium user can host a Premium KAL', async () => {
    const { body } = await outsider.post(
      '/kals',
      buildKalRequest(server, { premiumOnly: true }),
    );
    expect(body.code).toBe('premium_required');
  });
});

describe('listing', () => {
  test('search ignores case, accents and word order', async () => {
    const kal = await createKal(server, { name: 'Sølje mittens' });
    expect(await listKalIds(outsider, 'q=MITTENS+solje')).toEqual([kal.id]);
  });

  test('search knows word forms and synonyms', async () => {
    const kal = await createKal(server, { name: 'Steeked jumpers' });
    expect(await listKalIds(outsider, 'q=steeks+sweater')).toEqual([kal.id]);
  });

  test.each(['%', '_', '\\', ':*'])('search gives %s no meaning', async q => {
    await createKal(server);
    expect(await listKalIds(outsider, new URLSearchParams({ q }))).toEqual([]);
  });

  test('status and craft filters combine', async () => {
    const kal = await createKal(server, {
      craft: 'crochet',
      startDate: getDay(server, 5),
    });
    await createKal(server, { craft: 'crochet' });
    expect(await listKalIds(outsider, 'craft=crochet&status=upcoming')).toEqual(
      [kal.id],
    );
  });

  test('Discover lists a closed KAL only on request', async () => {
    const kal = await createKal(server);
    await kal.host.post(`${kal.path}/close`);
    expect(await listKalIds(outsider, 'scope=discover')).not.toContain(kal.id);
    expect(await listKalIds(outsider, 'status=closed')).toContain(kal.id);
  });

  test('My KALs pages from the latest end to the earliest', async () => {
    const host = await server.createUser();
    const endDates = [9, 30, 15].map(offset => getDay(server, offset));
    for (const endDate of endDates) {
      await host.post('/kals', buildKalRequest(server, { endDate }));
    }
    const first = await getBody(host.get('/kals?scope=mine&limit=2'));
    const second = await getBody(
      host.get(`/kals?scope=mine&cursor=${first.nextCursor}`),
    );
    expect([...first.items, ...second.items].map(kal => kal.endDate)).toEqual(
      endDates.sort().reverse(),
    );
  });

  test('a project lists its KALs', async () => {
    const project = await publishProject(outsider);
    const kal = await createKal(server, { projectId: project.id });
    expect(await listKalIds(outsider, `projectId=${project.id}`)).toEqual([
      kal.id,
    ]);
  });

  test.each([
    [2, true],
    [1, false],
  ])(
    'a stash of %d × 200 yd covers a 350 yd target: %s',
    async (skeins, expected) => {
      const yarn = { weight: 'worsted', fiber: { wool: 100 } };
      const project = await publishProject(outsider, {
        yarns: [{ ...yarn, colorHex: '#224F7A', yardsNeeded: 350 }],
      });
      const kal = await createKal(server, { projectId: project.id });
      const user = await server.createUser();
      await getBody(
        user.post('/stash', {
          ...yarn,
          colorHex: '#1F4E79',
          colorName: 'Midnight',
          yardsPerSkein: 200,
          skeins,
        }),
      );
      expect((await kal.getDetail(user)).coveredByStash).toBe(expected);
      expect(
        (await user.get(`/kals?projectId=${project.id}`)).body.items,
      ).toMatchObject([{ coveredByStash: expected }]);
    },
  );

  test('yarn that is set aside covers a target only when counted in', async () => {
    const project = await publishProject(outsider);
    const kal = await createKal(server, { projectId: project.id });
    const user = await server.createUser();
    const yarns = [
      { ...project.yarns[0], stashYarnId: (await createStashYarn(user)).id },
    ];
    await getBody(
      user.post('/notebook', { title: 'Hat', status: 'queued', yarns }),
    );
    expect(await kal.getDetail(user)).toMatchObject({
      coveredByStash: false,
      coveredWithReserved: true,
    });
  });

  test('a KAL outlives its target project', async () => {
    const project = await publishProject(outsider);
    const kal = await createKal(server, { projectId: project.id });
    await outsider.delete(`/projects/${project.id}`);
    expect((await kal.getDetail(kal.member)).project).toBeNull();
  });
});

describe('joining', () => {
  test('joining twice counts once', async () => {
    const kal = await createKal(server);
    expect((await kal.member.post(`${kal.path}/join`)).body.memberCount).toBe(
      2,
    );
  });

  test('the last place goes to one of two simultaneous joiners', async () => {
    const kal = await createKal(server);
    await server.database.execute(sql`
      with created as (
        insert into users (username, created_at)
        select 'filler_' || index, now() from generate_series(1, ${MAX_KAL_MEMBERS - 4}) index returning id)
      insert into kal_members (kal_id, user_id, joined_at) select ${kal.id}, id, now() from created`);
    await recountKalMembers(server.database, kal.id);
    await kal.addMember();
    const joiners = await server.createUsers(2);
    const responses = await Promise.all(
      joiners.map(user => user.post(`${kal.path}/join`)),
    );
    expect(responses.map(({ body }) => body.code ?? 'joined').sort()).toEqual([
      'joined',
      'kal_full',
    ]);
  });

  test('a member who leaves takes their milestones out of the timeline', async () => {
    const kal = await createKal(server);
    await kal.postMilestone(kal.member, 40);
    await kal.member.post(`${kal.path}/leave`);
    expect(await kal.listItems(kal.host, 'milestones')).toEqual([]);
  });

  test('joining again restores progress', async () => {
    const kal = await createKal(server);
    await kal.postMilestone(kal.member, 40);
    await kal.member.post(`${kal.path}/leave`);
    expect(
      (await kal.member.post(`${kal.path}/join`)).body.membership.progress,
    ).toBe(40);
  });

  test('the host cannot leave', async () => {
    const kal = await createKal(server);
    expect((await kal.host.post(`${kal.path}/leave`)).body.code).toBe(
      'host_cannot_leave',
    );
  });

  test('members are found by part of their username', async () => {
    const kal = await createKal(server);
    const user = await kal.addMember({ username: 'Purl_Jam' });
    expect(await kal.listItems(kal.host, 'members?q=l_j')).toMatchObject([
      { userId: user.id },
    ]);
  });
});

describe('hosting', () => {
  test('a host extends the end date', async () => {
    const kal = await createKal(server);
    const endDate = getDay(server, 40);
    expect((await kal.host.patch(kal.path, { endDate })).body.endDate).toBe(
      endDate,
    );
  });

  test('the start cannot move into the future once there are milestones', async () => {
    const kal = await createKal(server);
    await kal.postMilestone(kal.member, 10);
    expect(
      (await kal.host.patch(kal.path, { startDate: getDay(server, 5) })).body
        .fields,
    ).toHaveProperty('startDate');
  });

  test('a KAL that others have joined cannot become Premium only', async () => {
    const kal = await createKal(server, { premiumOnly: true });
    await kal.host.patch(kal.path, { premiumOnly: false });
    expect(
      (await kal.host.patch(kal.path, { premiumOnly: true })).body.code,
    ).toBe('kal_has_members');
  });

  test('a step must fall within the KAL’s dates', async () => {
    const kal = await createKal(server);
    await expect(kal.addStep(25)).rejects.toThrow('within the KAL’s dates');
  });

  test('new dates cannot leave a step out', async () => {
    const kal = await createKal(server);
    await kal.addStep(15, { title: 'Sleeves' });
    expect(
      (await kal.host.patch(kal.path, { endDate: getDay(server, 10) })).body
        .fields.endDate,
    ).toContain('Sleeves');
  });

  test('the host sees how many have reached each step', async () => {
    const kal = await createKal(server);
    await kal.addStep(9, { targetPercent: 80 });
    await kal.addStep(2, { targetPercent: 30 });
    await kal.postMilestone(kal.host, 30);
    await kal.postMilestone(kal.member, 85);
    expect((await kal.getDetail(kal.host)).steps).toMatchObject([
      { reachedCount: 2 },
      { reachedCount: 1 },
    ]);
  });

  test('a host cannot edit the step of another KAL', async () => {
    const [kal, otherKal] = [await createKal(server), await createKal(server)];
    const step = await otherKal.addStep(2);
    expect(
      (await kal.host.patch(`${kal.path}/steps/${step.id}`, { title: 'Mine' }))
        .status,
    ).toBe(404);
  });

  test('members see the pinned announcement', async () => {
    const kal = await createKal(server);
    await kal.host.put(`${kal.path}/announcement`, {
      body: 'Row 12 has an erratum',
    });
    expect((await kal.getDetail(kal.member)).announcement.body).toBe(
      'Row 12 has an erratum',
    );
  });

  test('handing over moves the host’s rights', async () => {
    const kal = await createKal(server);
    await kal.host.put(`${kal.path}/host`, { userId: kal.member.id });
    expect((await kal.host.post(`${kal.path}/close`)).status).toBe(403);
    expect((await kal.member.post(`${kal.path}/close`)).status).toBe(200);
  });

  test('a new host keeps the previous host’s cover photo', async () => {
    const kal = await createKal(server);
    const coverUrl = (await uploadPhoto(kal.host)).url;
    await kal.host.patch(kal.path, { coverUrl });
    await kal.host.put(`${kal.path}/host`, { userId: kal.member.id });
    expect((await kal.member.patch(kal.path, { coverUrl })).body.coverUrl).toBe(
      coverUrl,
    );
  });

  test('only a verified member can take over', async () => {
    const kal = await createKal(server);
    for (const user of [outsider, await kal.addMember({ verified: false })]) {
      expect(
        (await kal.host.put(`${kal.path}/host`, { userId: user.id })).body.code,
      ).toBe('ineligible_host');
    }
  });

  test('a KAL can be deleted only while the host is alone in it', async () => {
    const kal = await createKal(server);
    expect((await kal.host.delete(kal.path)).body.code).toBe('kal_has_members');
    await kal.member.post(`${kal.path}/leave`);
    await kal.host.delete(kal.path);
    expect((await kal.host.get(kal.path)).status).toBe(404);
  });
});
