import {
  allocateStash,
  buildShoppingList,
} from '@woolgather/domain/notebook/allocation';
import {
  ENTRY_STATUSES,
  isOpen,
  OPEN_STATUSES,
} from '@woolgather/domain/notebook/statuses';
import { getTotalYards, sumUsedYards } from '@woolgather/domain/stash/quantity';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  queryEntry,
  queryOpenEntries,
} from '../../src/services/notebookEndpoints.ts';
import { queryStash } from '../../src/services/stashEndpoints.ts';
import {
  stepCounter,
  undoCountChange,
} from '../../src/store/notebook/counterThunks.ts';
import {
  selectNotebookEntry,
  selectOpenEntries,
  selectUnsentNotes,
} from '../../src/store/notebook/entrySelectors.ts';
import {
  changeNotebookEntry,
  createNotebookEntry,
} from '../../src/store/notebook/entryThunks.ts';
import {
  addJournalNote,
  keepJournalPhoto,
} from '../../src/store/notebook/journalThunks.ts';
import {
  buyMoreYarn,
  buyNewYarn,
} from '../../src/store/notebook/shoppingThunks.ts';
import { getBody } from '../support/api-client.ts';
import {
  buildReservation,
  createEntry,
  getYarnAmounts,
} from '../support/notebook-fixtures.ts';
import { buildProjectYarn, createPhoto } from '../support/project-fixtures.ts';
import {
  buildStashYarn,
  createStashYarn,
  listStashYarns,
} from '../support/stash-fixtures.ts';
import { createPhoneLauncher } from '../support/test-phones.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const launchPhone = createPhoneLauncher();

async function launchLoadedPhone(user) {
  const phone = await launchPhone(user);
  await phone.openQueries(queryStash(), ...OPEN_STATUSES.map(queryOpenEntries));
  return phone;
}

async function reconnect(...phones) {
  phones.forEach(phone => phone.setOnline(true));
  await Promise.all(phones.map(phone => phone.waitForOutbox()));
}

async function createCountedEntry() {
  const user = await server.createUser();
  const { id, counters } = await createEntry(user, {
    counters: [{ name: 'Rows' }],
  });
  return {
    id,
    user,
    phone: await launchLoadedPhone(user),
    getShownCount: phone =>
      selectNotebookEntry(phone.state, id)?.counters[0].count,
    getStoredCount: async () =>
      (await getBody(user.get(`/notebook/${id}`))).counters[0].count,
    tapCounter(phone, tapCount) {
      for (let index = 0; index < tapCount; index++) {
        phone.dispatch(stepCounter(id, counters[0].id, 1));
      }
    },
  };
}

test('500 taps made offline are sent in one request', async () => {
  const { id, phone, tapCounter, getStoredCount } = await createCountedEntry();
  phone.setOnline(false);
  tapCounter(phone, 500);
  await reconnect(phone);
  expect(await getStoredCount()).toBe(500);
  expect(phone.countRequests(`PATCH /notebook/${id}`)).toBe(1);
});

test('taps from two phones add up, and an undo takes back only its own', async () => {
  const { id, user, phone, tapCounter, getShownCount } =
    await createCountedEntry();
  const otherPhone = await launchLoadedPhone(user);
  phone.setOnline(false);
  tapCounter(phone, 3);
  tapCounter(otherPhone, 4);
  await reconnect(phone, otherPhone);
  phone.dispatch(undoCountChange(id));
  await phone.waitForOutbox();
  await expect
    .poll(() => [phone, otherPhone].map(getShownCount))
    .toEqual([6, 6]);
});

test('a tap whose answer is lost never shows twice', async () => {
  const { phone, tapCounter, getShownCount, getStoredCount } =
    await createCountedEntry();
  const shownCounts = new Set();
  phone.failRequests('PATCH', { isDelivered: true });
  tapCounter(phone, 1);
  phone.store.subscribe(() => shownCounts.add(getShownCount(phone)));
  await phone.waitForOutbox();
  expect([...shownCounts, await getStoredCount()]).toEqual([1, 1]);
});

test('an entry started, counted, journaled and finished offline survives a restart', async () => {
  const user = await server.createUser();
  const phone = await launchLoadedPhone(user);
  phone.setOnline(false);
  const id = phone.dispatch(
    createNotebookEntry({ title: 'Socks', status: 'active' }),
  );
  phone.dispatch(
    stepCounter(id, selectOpenEntries(phone.state)[0].counters[0].id, 1),
  );
  phone.device.files.contents.set('picked', await createPhoto());
  const file = await phone.dispatch(
    keepJournalPhoto({ uri: 'picked', name: 'heel.jpg', type: 'image/jpeg' }),
  );
  phone.dispatch(
    addJournalNote(id, {
      body: 'Heel',
      file,
      createdAt: new Date().toISOString(),
    }),
  );
  phone.dispatch(changeNotebookEntry(id, { status: 'finished' }));
  await phone.restartApp();

  const expected = {
    status: 'finished',
    counters: [{ count: 1 }],
    photo: expect.any(Object),
  };
  expect(selectNotebookEntry(phone.state, id)).toMatchObject(expected);
  expect(selectUnsentNotes(phone.state, id)).toMatchObject([{ body: 'Heel' }]);
  await reconnect(phone);
  expect(await getBody(user.get(`/notebook/${id}`))).toMatchObject({
    ...expected,
    photo: { width: 96 },
  });
});

test('lines ticked off offline leave the list at once, and reach the stash once', async () => {
  const user = await server.createUser();
  const yarn = await createStashYarn(user);
  await createEntry(user, {
    status: 'queued',
    yarns: [
      buildProjectYarn({ yardsNeeded: 350 }),
      buildReservation(yarn, 500),
    ],
  });
  const phone = await launchLoadedPhone(user);
  phone.setOnline(false);
  await phone.restartApp();
  const listLines = () =>
    buildShoppingList(
      allocateStash(
        selectOpenEntries(phone.state),
        phone.getData(queryStash()).items,
      ),
    );

  phone.dispatch(buyNewYarn(listLines()[0], buildStashYarn()));
  phone.dispatch(buyMoreYarn(yarn, 1));
  expect(listLines()).toEqual([]);

  phone.failRequests('P', { count: 3, isDelivered: true });
  await reconnect(phone);
  expect(await listStashYarns(user)).toMatchObject([
    { skeins: 2, reservedYards: 350 },
    { skeins: 3, reservedYards: 500 },
  ]);
});

test('two phones that move and edit an entry, online or not, end with the server’s stash', async () => {
  const user = await server.createUser();
  const yarn = await createStashYarn(user);
  const entry = await createEntry(user, {
    yarns: [buildReservation(yarn, 100)],
  });
  const phones = [await launchLoadedPhone(user), await launchLoadedPhone(user)];
  await Promise.all(
    phones.map(phone => phone.openQueries(queryEntry(entry.id))),
  );
  const stepArbitrary = fc.record({
    phoneIndex: fc.nat(1),
    isOnline: fc.boolean(),
    change: fc.oneof(
      fc.record({ status: fc.constantFrom(...ENTRY_STATUSES, 'finished') }),
      fc.nat(600).map(yardsNeeded => ({
        editedYarns: [{ id: entry.yarns[0].id, yardsNeeded }],
      })),
    ),
  });

  function getShownAmounts(phone) {
    const [shown] = phone.getData(queryStash()).items;
    return {
      totalYards: Math.round(getTotalYards(shown)),
      reservedYards: shown.reservedYards,
    };
  }

  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 6 }), async steps => {
      for (const { phoneIndex, isOnline, change } of steps) {
        phones[phoneIndex].setOnline(isOnline);
        phones[phoneIndex].dispatch(changeNotebookEntry(entry.id, change));
        expect(
          getShownAmounts(phones[phoneIndex]).totalYards,
        ).toBeLessThanOrEqual(400);
      }
      await reconnect(...phones);
      const stored = await getBody(user.get(`/notebook/${entry.id}`));
      const yards = sumUsedYards(stored.yarns, yarn.id);
      const expected = {
        totalYards:
          stored.status === 'finished' ? Math.max(400 - yards, 0) : 400,
        reservedYards: isOpen(stored) ? yards : 0,
      };
      expect(await getYarnAmounts(user, yarn)).toEqual(expected);
      await expect
        .poll(() => phones.map(getShownAmounts), { timeout: 10_000 })
        .toEqual([expected, expected]);
    }),
    { numRuns: 4, endOnFailure: true },
  );
}, 180_000);
