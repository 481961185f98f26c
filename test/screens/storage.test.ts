import { afterEach, expect, jest, test } from '@jest/globals';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { createAppStore } from '../../src/store/createAppStore';
import { preferencesChanged } from '../../src/store/preferencesSlice';
import { readText, writeText } from '../../src/store/storage';

const storage = createAsyncStorage('woolgather');

afterEach(() => jest.restoreAllMocks());

function openStore() {
  return createAppStore({}, { viewer: { id: 'user-1' } }, () => next => next);
}

async function savePreferences(preferences) {
  const { store, persistor } = await openStore();
  store.dispatch(preferencesChanged(preferences));
  await persistor.flush();
}

test('long text is stored as valid UTF-8 rows under 2 MB', async () => {
  const text = `a${'🧶'.repeat(1_000_000)}`;
  await writeText('long', text);

  for (const row of Object.values(
    await storage.getMany(await storage.getAllKeys()),
  )) {
    expect(Buffer.byteLength(row)).toBeLessThan(2_000_000);
    expect(row.isWellFormed()).toBe(true);
  }
  expect((await readText('long')) === text).toBe(true);
});

test('short text replaces long text', async () => {
  await writeText('key', 'a'.repeat(1_500_000));
  await writeText('key', 'b');

  expect(await readText('key')).toBe('b');
});

test('a slice that could not be read is not overwritten', async () => {
  await savePreferences({ lengthUnit: 'm' });

  jest.spyOn(console, 'error').mockImplementation(() => {});
  const getItem = jest
    .spyOn(storage, 'getItem')
    .mockRejectedValue(new Error('database is locked'));
  await savePreferences({ theme: 'dark' });
  getItem.mockRestore();

  const { store } = await openStore();
  expect(store.getState().preferences.lengthUnit).toBe('m');
});
