import { randomUUID } from 'node:crypto';
import {
  journalNoteSchema,
  notebookEntrySchema,
} from '@woolgather/domain/notebook/records';
import { describe, expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import { createEntry } from '../support/notebook-fixtures.ts';
import {
  buildProjectYarn,
  publishProject,
  uploadPhoto,
} from '../support/project-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';
import { connectSocket } from '../support/test-socket.ts';

const server = await startTestServer();
const [user, maker] = await server.createUsers(2);

const getEntry = entry => getBody(user.get(`/notebook/${entry.id}`));
const changeEntry = (entry, change) =>
  getBody(user.patch(`/notebook/${entry.id}`, change));

describe('an entry', () => {
  test('needs only a title, from an unverified member too', async () => {
    const newcomer = await server.createUser({ verified: false });
    expect(await newcomer.post('/notebook', { title: 'Socks' })).toMatchObject({
      status: 201,
      body: { title: 'Socks', status: 'queued', yarns: [], counters: [] },
    });
  });

  test('answers 404 to another member on every route', async () => {
    const entry = await createEntry(user, { counters: [{ name: 'Rows' }] });
    const path = `/notebook/${entry.id}`;
    const note = await getBody(user.post(`${path}/notes`, { body: 'Mine' }));
    const responses = await Promise.all([
      maker.get(path),
      maker.patch(path, { title: 'Theirs' }),
      maker.delete(path),
      maker.get(`${path}/notes`),
      maker.post(`${path}/notes`, { body: 'Theirs' }),
      maker.patch(`${path}/notes/${note.id}`, { body: 'Theirs' }),
      maker.delete(`${path}/notes/${note.id}`),
      maker.post(`${path}/counters`, { name: 'Theirs' }),
      maker.post(`/counters/${entry.counters[0].id}/changes`, {
        id: randomUUID(),
        delta: 1,
      }),
    ]);
    expect(responses.filter(({ status }) => status !== 404)).toEqual([]);
  });

  test('keeps what it took from a project after that is deleted', async () => {
    const details = {
      patternName: 'Harbor',
      patternDesigner: 'Ina Skerry',
      category: 'hat',
      needleMm: 4,
      otherNeedlesMm: [3.5],
      yarns: [buildProjectYarn()],
    };
    const project = await publishProject(maker, details);
    const entry = await createEntry(user, { sourceProjectId: project.id });
    expect(notebookEntrySchema.validate(entry).error).toBeUndefined();
    expect(entry.sourceProject.cover).toEqual(project.cover);

    await getBody(maker.delete(`/projects/${project.id}`));
    expect(await getEntry(entry)).toMatchObject({
      ...details,
      sourceProject: null,
    });
  });

  test('shows and copies nothing of a blocker’s project', async () => {
    const blocker = await server.createUser();
    const { id: sourceProjectId } = await publishProject(blocker);
    const entry = await createEntry(user, { sourceProjectId });
    await getBody(blocker.put(`/blocks/${user.id}`));
    expect((await getEntry(entry)).sourceProject).toBeNull();
    expect(
      (await user.post('/notebook', { title: 'Hat', sourceProjectId })).status,
    ).toBe(404);
  });

  test('started offline is kept although its source has gone', async () => {
    const fields = {
      sourceProjectId: randomUUID(),
      yarns: [buildProjectYarn()],
    };
    expect(await createEntry(user, fields)).toMatchObject(fields);
  });

  test('is not brought back by a late retry of its creation', async () => {
    const { id, title } = await createEntry(user);
    await getBody(user.delete(`/notebook/${id}`));
    expect((await user.post('/notebook', { id, title })).status).toBe(404);
  });

  test('ignores the retry of a change that another phone has since undone', async () => {
    const entry = await createEntry(user);
    const change = { changeId: randomUUID(), status: 'paused' };
    await changeEntry(entry, change);
    await changeEntry(entry, { status: 'active' });
    expect((await changeEntry(entry, change)).status).toBe('active');
  });

  test('keeps the edits that two phones make to one yarn', async () => {
    const entry = await createEntry(user, { yarns: [buildProjectYarn()] });
    const [{ id }] = entry.yarns;
    const weighings = [{ grams: 80, progress: 20 }];
    await Promise.all([
      changeEntry(entry, { editedYarns: [{ id, yardsNeeded: 90 }] }),
      changeEntry(entry, { editedYarns: [{ id, weighings }] }),
    ]);
    expect((await getEntry(entry)).yarns).toEqual([
      { ...entry.yarns[0], yardsNeeded: 90, weighings },
    ]);
  });

  test('reaches its owner’s other phone', async () => {
    const socket = await connectSocket(user);
    const entry = await createEntry(user);
    expect(await socket.waitForEvent('notebook:entry')).toEqual(entry);
    socket.close();
  });
});

describe('the list', async () => {
  const owner = await server.createUser();
  for (const fields of [
    { title: 'Old shawl', status: 'finished', finishedOn: '1998-05-01' },
    { title: 'Second in line', status: 'queued' },
    { title: 'First in line', status: 'queued', queuePosition: 0.5 },
    { title: 'Crème shawl', status: 'finished', finishedOn: '2021-05-01' },
    { title: 'Socks', status: 'active', recipient: 'Dad' },
  ]) {
    await createEntry(owner, fields);
  }

  test('pages through the needles, the queue and the latest finishes', async () => {
    const titles: string[] = [];
    let cursor = '';
    do {
      const page = await getBody(
        owner.get(`/notebook?limit=2&cursor=${cursor}`),
      );
      titles.push(...page.items.map(entry => entry.title));
      cursor = page.nextCursor;
    } while (cursor);
    expect(titles).toEqual([
      'Socks',
      'First in line',
      'Second in line',
      'Crème shawl',
      'Old shawl',
    ]);
  });

  test.each([
    ['q=shawl+CREME', ['Crème shawl']],
    ['q=dad', ['Socks']],
    ['q=%25', []],
    ['status=active,paused', ['Socks']],
  ])('filtered by %s holds %j', async (query, expected) => {
    const { items } = await getBody(owner.get(`/notebook?${query}`));
    expect(items.map(entry => entry.title)).toEqual(expected);
  });

  test('is counted by status', async () => {
    expect(await getBody(owner.get('/notebook/counts'))).toEqual({
      active: 1,
      paused: 0,
      queued: 2,
      finished: 2,
      frogged: 0,
    });
  });
});

describe('a counter', () => {
  const createCounter = (entry, fields) =>
    getBody(user.post(`/notebook/${entry.id}/counters`, fields));
  const changeCount = (counter, delta, id = randomUUID()) =>
    getBody(user.post(`/counters/${counter.id}/changes`, { id, delta }));

  test('adds up simultaneous taps, and counts a retried one once', async () => {
    const entry = await createEntry(user);
    const counter = await createCounter(entry, { name: 'Rows' });
    const ids = [randomUUID(), randomUUID(), randomUUID()];
    await Promise.all([...ids, ...ids].map(id => changeCount(counter, 2, id)));
    expect((await getEntry(entry)).counters).toMatchObject([
      { id: counter.id, name: 'Rows', count: 6 },
    ]);
  });

  test('moves a linked counter, and the progress that its goal drives', async () => {
    const entry = await createEntry(user);
    const body = await createCounter(entry, {
      name: 'Body',
      goal: 80,
      drivesProgress: true,
    });
    const chart = await createCounter(entry, {
      name: 'Chart',
      linkedCounterId: body.id,
    });
    await changeCount(chart, 20);
    expect(await getEntry(entry)).toMatchObject({
      progress: 25,
      counters: [{ count: 20 }, { count: 20 }],
    });
  });

  test('is refused as the thirteenth', async () => {
    const counters = Array.from({ length: 12 }, () => ({ name: 'Rows' }));
    const { id } = await createEntry(user, { counters });
    expect(
      (await user.post(`/notebook/${id}/counters`, { name: 'More' })).body
        .message,
    ).toBe('Add at most 12 counters');
  });
});

describe('the journal', () => {
  test('lists a note written offline once, at its own time', async () => {
    const path = `/notebook/${(await createEntry(user)).id}/notes`;
    const offlineNote = {
      id: randomUUID(),
      body: 'Cast on',
      createdAt: '2020-01-01T10:00:00.000Z',
    };
    await getBody(user.post(path, { body: 'Turned the heel' }));
    await Promise.all([1, 2].map(() => getBody(user.post(path, offlineNote))));
    expect((await getBody(user.get(path))).items).toMatchObject([
      { body: 'Turned the heel' },
      offlineNote,
    ]);
  });

  test('gives the entry its latest photo', async () => {
    const entry = await createEntry(user);
    const path = `/notebook/${entry.id}/notes`;
    const photo = await uploadPhoto(user);
    const note = await getBody(user.post(path, { photoUrl: photo.url }));
    expect(journalNoteSchema.validate(note).error).toBeUndefined();
    expect((await getEntry(entry)).photo).toEqual(photo);

    await getBody(user.delete(`${path}/${note.id}`));
    expect((await getEntry(entry)).photo).toBeNull();
  });

  test('refuses a note with neither text nor photo', async () => {
    const { id } = await createEntry(user);
    expect(
      (await user.post(`/notebook/${id}/notes`, { body: ' ' })).body.fields,
    ).toEqual({ body: 'Write a note or add a photo' });
  });
});
