import { randomUUID } from 'node:crypto';
import { readingSchema } from '@woolgather/domain/readings/records';
import { describe, expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import { createEntry } from '../support/notebook-fixtures.ts';
import { buildMark, uploadPattern } from '../support/pattern-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const [owner, stranger] = await server.createUsers(2);
const file = await getBody(uploadPattern(owner));

async function startReading(patternFileId = file.id) {
  const entry = await createEntry(owner, { patternFileId });
  const path = `/readings/${patternFileId}?entryId=${entry.id}`;
  return { entry, path, change: body => getBody(owner.patch(path, body)) };
}

function buildPosition(page, savedAt) {
  return { page, zoom: 2, x: 0.5, y: 0.5, savedAt };
}

describe('a reading', () => {
  test('keeps the marks of two phones', async () => {
    const { change } = await startReading();
    const marks = [buildMark(), buildMark()];
    await Promise.all(marks.map(mark => change({ savedMarks: [mark] })));
    const reading = await change({ savedMarks: [marks[0]] });
    expect(readingSchema.validate(reading).error).toBeUndefined();
    expect(reading.marks).toHaveLength(2);
  });

  test('keeps the later position when an earlier one arrives last', async () => {
    const { change } = await startReading();
    await change({ position: buildPosition(5, '2020-02-02T00:00:00Z') });
    const reading = await change({
      position: buildPosition(2, '2020-02-01T00:00:00Z'),
    });
    expect(reading.position.page).toBe(5);
  });

  test('is not held in place by a phone whose clock is ahead', async () => {
    const { change } = await startReading();
    await change({ position: buildPosition(5, '2099-01-01T00:00:00Z') });
    const reading = await change({ position: buildPosition(6, new Date()) });
    expect(reading.position.page).toBe(6);
  });

  test('starts empty when the pattern is knitted again', async () => {
    await (await startReading()).change({ savedMarks: [buildMark()] });
    const { path } = await startReading();
    expect((await getBody(owner.get(path))).marks).toEqual([]);
  });

  test('can be neither read nor changed by another member', async () => {
    const { path, change } = await startReading();
    await change({ savedMarks: [buildMark()] });
    expect((await getBody(stranger.get(path))).marks).toEqual([]);
    expect((await stranger.patch(path, {})).status).toBe(404);
  });

  test('names its limit of marks', async () => {
    const { path, change } = await startReading();
    await change({
      savedMarks: Array.from({ length: 300 }, () => buildMark()),
    });
    const { body } = await owner.patch(path, { savedMarks: [buildMark()] });
    expect(body.message).toContain('300');
  });
});

describe('an entry', () => {
  test('cannot take another member’s file', async () => {
    const { status } = await stranger.post('/notebook', {
      title: 'Hat',
      patternFileId: file.id,
    });
    expect(status).toBe(404);
  });

  test('outlives its file', async () => {
    const { id } = await getBody(uploadPattern(owner));
    const { entry } = await startReading(id);
    await getBody(owner.delete(`/pattern-files/${id}`));
    expect(await getBody(owner.get(`/notebook/${entry.id}`))).toMatchObject({
      patternFileId: null,
    });
  });

  test('started offline is kept if its file was deleted meanwhile', async () => {
    const entry = await createEntry(owner, { patternFileId: randomUUID() });
    expect(entry.patternFileId).toBeNull();
  });
});
