import { describe, expect, test, vi } from 'vitest';
import { queryOpenEntries } from '../../src/services/notebookEndpoints.ts';
import { queryReading } from '../../src/services/readingEndpoints.ts';
import {
  changeNotebookEntry,
  createNotebookEntry,
} from '../../src/store/notebook/entryThunks.ts';
import { uploadPattern } from '../../src/store/patterns/fileThunks.ts';
import {
  saveFileOffline,
  syncOfflineFiles,
} from '../../src/store/patterns/offlineFileThunks.ts';
import { saveReadingChange } from '../../src/store/patterns/readingThunks.ts';
import { selectSavedFile } from '../../src/store/savedPatternsSlice.ts';
import { getBody } from '../support/api-client.ts';
import { createEntry } from '../support/notebook-fixtures.ts';
import {
  addPattern,
  buildMark,
  createPdf,
} from '../support/pattern-fixtures.ts';
import { createPhoneLauncher } from '../support/test-phones.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const launchPhone = createPhoneLauncher();

async function startKnitting() {
  const user = await server.createUser({ premium: true });
  const file = await addPattern(
    server,
    user,
    await createPdf({ pageCount: 2 }),
  );
  const entry = await createEntry(user, {
    status: 'active',
    patternFileId: file.id,
  });
  const phone = await launchPhone(user);
  await phone.openQueries(queryOpenEntries('active'));
  return {
    user,
    file,
    entry,
    phone,
    storedFiles: phone.device.files.contents,
    getCopy: () => selectSavedFile(phone.state, file.id)?.copy,
    async frogEntry() {
      phone.dispatch(changeNotebookEntry(entry.id, { status: 'frogged' }));
      await phone.waitForOutbox();
      await phone.dispatch(syncOfflineFiles());
    },
  };
}

describe('an offline copy', () => {
  test('of an active entry’s file has the size that was shown', async () => {
    const { phone, file, getCopy } = await startKnitting();
    await phone.dispatch(syncOfflineFiles());
    expect(getCopy().byteCount).toBe(file.renderedByteCount);
  });

  test('keeps nothing if its last page fails', async () => {
    vi.spyOn(console, 'warn').mockImplementation(() => {});
    const { phone, file, storedFiles } = await startKnitting();
    phone.failRequests(`GET /pattern-files/${file.id}/pages/2/content`);
    await expect(phone.dispatch(saveFileOffline(file))).rejects.toThrow(
      'nothing was saved',
    );
    expect(storedFiles.size).toBe(0);
  });

  test('goes when its entry is no longer active', async () => {
    const { phone, frogEntry, storedFiles } = await startKnitting();
    await phone.dispatch(syncOfflineFiles());
    await frogEntry();
    expect(storedFiles.size).toBe(0);
  });

  test('outlasts its entry if it was requested', async () => {
    const { phone, file, frogEntry, getCopy } = await startKnitting();
    await phone.dispatch(saveFileOffline(file, { isRequested: true }));
    await frogEntry();
    expect(getCopy()).toBeDefined();
  });

  test('goes when another phone deletes the file', async () => {
    const { user, phone, file, getCopy, storedFiles } = await startKnitting();
    await phone.dispatch(saveFileOffline(file, { isRequested: true }));
    await getBody(user.delete(`/pattern-files/${file.id}`));
    await phone.waitUntil(() => !getCopy());
    expect(storedFiles.size).toBe(0);
  });
});

test('an upload whose answer is lost adds one file', async () => {
  const user = await server.createUser();
  const phone = await launchPhone(user);
  phone.device.files.contents.set('picked', await createPdf());
  phone.failRequests('POST /pattern-files', { isDelivered: true });
  await phone.dispatch(
    uploadPattern('Sølje.pdf', [
      { uri: 'picked', name: 'document', type: 'application/pdf' },
    ]),
  );
  expect((await getBody(user.get('/pattern-files'))).items).toMatchObject([
    { title: 'Sølje' },
  ]);
});

test('marks made offline for a new entry survive a restart, and reach another phone in one request', async () => {
  const { user, phone, file } = await startKnitting();
  const [kept, restored, removed] = [1, 2, 3].map(() => buildMark());
  phone.setOnline(false);
  const entryId = phone.dispatch(
    createNotebookEntry({ title: 'Second hat', patternFileId: file.id }),
  );
  const key = { documentId: file.id, entryId };
  const otherPhone = await launchPhone(user);
  await otherPhone.openQueries(queryReading(key));
  for (const change of [
    { savedMarks: [kept, restored, removed] },
    { removedIds: [restored.id, removed.id] },
    { savedMarks: [restored] },
  ]) {
    phone.dispatch(saveReadingChange(key, change));
  }

  await phone.restartApp();
  phone.setOnline(true);
  await otherPhone.waitUntil(
    () => otherPhone.getData(queryReading(key)).revision,
  );
  await phone.waitForOutbox();

  expect(otherPhone.getData(queryReading(key)).marks).toEqual([kept, restored]);
  expect(phone.countRequests(`PATCH /readings/${file.id}`)).toBe(1);
});

test('a download renews an expired token', async () => {
  const { phone, file, getCopy } = await startKnitting();
  phone.intercept = (name, send) => {
    if (name.endsWith('/pages/2')) {
      server.clock.advanceSeconds(2 * 3600);
    }
    return send();
  };
  await phone.dispatch(saveFileOffline(file));
  expect(getCopy().byteCount).toBe(file.renderedByteCount);
});
