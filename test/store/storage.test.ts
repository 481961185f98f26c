import { millisecondsInDay } from 'date-fns/constants';
import { describe, expect, test, vi } from 'vitest';
import { createEntry } from '../../src/services/cache/query.ts';
import { addCopies } from '../../src/store/cache/copiesSlice.ts';
import { preferencesChanged } from '../../src/store/preferencesSlice.ts';
import { readText, writeTexts } from '../../src/store/storage/textStorage.ts';
import { HeadlessPhone } from '../support/headless-phone.ts';
import { createMemoryStorage } from '../support/memory-device.ts';

describe('text', () => {
  const storage = createMemoryStorage();

  test('long text is stored as valid UTF-8 rows under 2 MB', async () => {
    const text = `a${'🧶'.repeat(1_000_000)}`;
    await writeTexts(storage, { long: text });

    for (const row of storage.rows.values()) {
      expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
      expect(row.isWellFormed()).toBe(true);
    }
    expect((await readText(storage, 'long')) === text).toBe(true);
  });

  test('short text replaces long text', async () => {
    await writeTexts(storage, { key: 'a'.repeat(1_500_000) });
    await writeTexts(storage, { key: 'b' });

    expect(await readText(storage, 'key')).toBe('b');
  });
});

describe('slices', () => {
  async function savePreferences(phone, preferences) {
    await phone.launchApp();
    phone.dispatch(preferencesChanged(preferences));
    await phone.closeApp();
  }

  test('a slice that could not be read is not overwritten', async () => {
    const phone = new HeadlessPhone('');
    await savePreferences(phone, { lengthUnit: 'm' });

    vi.spyOn(console, 'error').mockImplementation(() => {});
    const { storage } = phone.device;
    const { getMany } = storage;
    storage.getMany = keys =>
      keys.includes('account:guest:preferences')
        ? Promise.reject(new Error('database is locked'))
        : getMany(keys);
    await savePreferences(phone, { theme: 'dark' });
    storage.getMany = getMany;

    await phone.launchApp();
    expect(phone.state.preferences.lengthUnit).toBe('m');
  });

  test('storage of a later version is refused and left as it is', async () => {
    const phone = new HeadlessPhone('');
    await writeTexts(phone.device.storage, { version: '99' });

    await expect(phone.launchApp()).rejects.toThrow('version 99');
    expect([...phone.device.storage.rows.values()]).toEqual(['1', '99']);
  });
});

describe('copies of server data', () => {
  const createProjectEntry = result => createEntry({ kind: 'project' }, result);
  const createRecords = count =>
    Array.from({ length: count }, (_value, id) => ({ id }));

  test('a paged list keeps its first 100 items', () => {
    const feed = createProjectEntry({
      items: createRecords(600),
      nextCursor: 'next',
    });
    expect(addCopies({}, { feed }).feed.result).toEqual({
      items: createRecords(100),
      nextCursor: null,
    });
  });

  test('a kind keeps 30 records, which evict no list', () => {
    const feed = {
      ...createProjectEntry({ items: [] }),
      fetchedAtMs: Date.now() - 1000,
    };
    const projects = Object.fromEntries(
      createRecords(50).map(record => [record.id, createProjectEntry(record)]),
    );
    const keys = Object.keys(addCopies({ feed }, projects));
    expect(keys).toHaveLength(31);
    expect(keys).toContain('feed');
  });

  test('a copy is dropped after 30 days', () => {
    const old = {
      ...createProjectEntry({}),
      fetchedAtMs: Date.now() - 30 * millisecondsInDay,
    };
    expect(addCopies({ old }, {})).toEqual({});
  });
});
