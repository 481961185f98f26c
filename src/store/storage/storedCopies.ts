import type { Store } from '@reduxjs/toolkit';
import { removeExcessCopies, type Copies } from '../cache/copiesSlice';
import type { AccountStorage } from './persistSlice';
import { listKeys, readTexts, removeTexts, writeTexts } from './textStorage';

// Each copy has its own row, so that a like does not serialize the whole stash as a persisted slice would.

function getCopyKeyPrefix({ keyPrefix }: AccountStorage): string {
  return `${keyPrefix}copy:`;
}

// The server still has the data, so a failure is not worth interrupting the user.
function logFailure(error: unknown): Copies {
  console.warn('Reading or writing a saved query failed', error);
  return {};
}

async function readCopies(account: AccountStorage): Promise<Copies> {
  const { storage } = account;
  const prefix = getCopyKeyPrefix(account);
  const keys = await listKeys(storage, prefix);
  const storedCopies = Object.entries(await readTexts(storage, keys)).map(
    ([key, text]) => [key.slice(prefix.length), JSON.parse(text)],
  );
  const copies = removeExcessCopies(
    Object.fromEntries(storedCopies),
    Date.now(),
  );
  const excessKeys = keys.filter(key => !(key.slice(prefix.length) in copies));
  if (excessKeys.length > 0) {
    await removeTexts(storage, excessKeys);
  }
  return copies;
}

export function loadCopies(account: AccountStorage): Promise<Copies> {
  return readCopies(account).catch(logFailure);
}

async function writeDifference(
  account: AccountStorage,
  previous: Copies,
  copies: Copies,
): Promise<void> {
  const prefix = getCopyKeyPrefix(account);
  const changedRows = Object.entries(copies)
    .filter(([key, entry]) => entry !== previous[key])
    .map(([key, entry]) => [prefix + key, JSON.stringify(entry)]);
  await writeTexts(account.storage, Object.fromEntries(changedRows));
  const removedKeys = Object.keys(previous).filter(key => !(key in copies));
  if (removedKeys.length > 0) {
    await removeTexts(
      account.storage,
      removedKeys.map(key => prefix + key),
    );
  }
}

/** Writes each change of the copies. Changes made during a write share the next. Returns the function that stops it. */
export function startCopyWriter(
  store: Store<{ copies: Copies }>,
  account: AccountStorage,
): () => Promise<unknown> {
  let queuedCopies = store.getState().copies;
  let writtenCopies = queuedCopies;
  let lastWrite: Promise<unknown> = Promise.resolve();

  async function writeQueuedCopies(): Promise<void> {
    const previous = writtenCopies;
    writtenCopies = queuedCopies;
    if (previous !== writtenCopies) {
      await writeDifference(account, previous, writtenCopies);
    }
  }

  const unsubscribe = store.subscribe(() => {
    if (store.getState().copies !== queuedCopies) {
      queuedCopies = store.getState().copies;
      lastWrite = lastWrite.then(writeQueuedCopies).catch(logFailure);
    }
  });
  return () => {
    unsubscribe();
    return lastWrite;
  };
}
