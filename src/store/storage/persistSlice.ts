import type { Reducer } from '@reduxjs/toolkit';
import { persistReducer, type Storage } from 'redux-persist';
import type { KeyValueStorage } from '../../device/storage';
import { reportStorageFailure } from './storageFailure';
import { readText, removeTexts, writeTexts } from './textStorage';

export interface AccountStorage {
  storage: KeyValueStorage;
  keyPrefix: string;
}

/** After a failed read redux-persist loads the initial state and writes it over the stored one. This refuses that write. */
function createGuardedStorage(storage: KeyValueStorage): Storage {
  let hasRead = false;
  return {
    async getItem(key: string) {
      const value = await readText(storage, key);
      hasRead = true;
      return value;
    },
    async setItem(key: string, value: string) {
      if (!hasRead) {
        throw new Error(
          `Refusing to overwrite ${key}, which could not be read`,
        );
      }
      await writeTexts(storage, { [key]: value });
    },
    removeItem: (key: string) => removeTexts(storage, [key]),
  };
}

/**
 * Stores `slice` under its own key, so that a change to one slice rewrites no other. The fields in `blacklist` stay in
 * memory. A change of its shape needs a step in `migrations.ts`.
 */
export function persistSlice<State>(
  { storage, keyPrefix }: AccountStorage,
  slice: { name: string; reducer: Reducer<State> },
  blacklist?: (keyof State & string)[],
): Reducer<State> {
  const reducer = persistReducer(
    {
      key: slice.name,
      keyPrefix,
      blacklist,
      storage: createGuardedStorage(storage),
      // A timeout would count a slow read as an empty one.
      timeout: 0,
      writeFailHandler: reportStorageFailure,
    },
    slice.reducer,
  );
  // Hides redux-persist's `_persist` field from selectors.
  return reducer as unknown as Reducer<State>;
}
