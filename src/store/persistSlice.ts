import type { Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  persistReducer,
  type MigrationManifest,
  type Storage,
} from 'redux-persist';
import { readText, removeText, writeText } from './storage';
import { reportStorageFailure } from './storageFailure';

interface PersistOptions<State> {
  /** Increment it, and add a migration under the new number, whenever the state's shape changes. */
  version: number;
  migrations?: MigrationManifest;
  /** Top-level fields to keep in memory only. */
  blacklist?: (keyof State & string)[];
}

/** After a failed read redux-persist loads the initial state and writes it over the stored one. This refuses that write. */
function createGuardedStorage(): Storage {
  let hasRead = false;
  return {
    async getItem(key: string) {
      const value = await readText(key);
      hasRead = true;
      return value;
    },
    async setItem(key: string, value: string) {
      if (!hasRead) {
        throw new Error(
          `Refusing to overwrite ${key}, which could not be read`,
        );
      }
      await writeText(key, value);
    },
    removeItem: removeText,
  };
}

/** Stores `slice` under its own key, so that a change to one slice rewrites no other. */
export function persistSlice<State>(
  keyPrefix: string,
  slice: { name: string; reducer: Reducer<State> },
  { version, migrations = {}, blacklist }: PersistOptions<State>,
): Reducer<State> {
  const reducer = persistReducer(
    {
      key: slice.name,
      keyPrefix,
      version,
      blacklist,
      migrate: createMigrate(migrations),
      storage: createGuardedStorage(),
      // A timeout would count a slow read as an empty one.
      timeout: 0,
      writeFailHandler: reportStorageFailure,
    },
    slice.reducer,
  );
  // Hides redux-persist's `_persist` field from selectors.
  return reducer as unknown as Reducer<State>;
}
