import { randomUUID } from 'node:crypto';
import { ENTRY_STATUSES, isOpen } from '@woolgather/domain/notebook/statuses';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { getBody } from '../support/api-client.ts';
import {
  buildReservation,
  createEntry,
  getYarnAmounts,
} from '../support/notebook-fixtures.ts';
import {
  buildProjectRequest,
  publishProject,
} from '../support/project-fixtures.ts';
import { createStashYarn } from '../support/stash-fixtures.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const [user, otherUser] = await server.createUsers(2);

/** The stash yarn has 400 yd. */
async function reserveYarn(yards, status = 'active') {
  const yarn = await createStashYarn(user);
  const entry = await createEntry(user, {
    status,
    yarns: [buildReservation(yarn, yards)],
  });
  return {
    yarn,
    entry,
    getAmounts: () => getYarnAmounts(user, yarn),
    changeEntry: change => getBody(user.patch(`/notebook/${entry.id}`, change)),
  };
}

test('more can be set aside than is there', async () => {
  const { getAmounts } = await reserveYarn(950, 'queued');
  expect(await getAmounts()).toEqual({ totalYards: 400, reservedYards: 950 });
});

test('undoing a finish returns only what the stash had', async () => {
  const { getAmounts, changeEntry } = await reserveYarn(950, 'finished');
  expect(await getAmounts()).toEqual({ totalYards: 0, reservedYards: 0 });
  await changeEntry({ status: 'active' });
  expect(await getAmounts()).toEqual({ totalYards: 400, reservedYards: 950 });
});

test('publishing an unfinished entry finishes it at the project’s lengths', async () => {
  const { yarn, entry, getAmounts } = await reserveYarn(300);
  const project = await publishProject(user, {
    notebookEntryId: entry.id,
    deductFromStash: true,
    yarns: [buildReservation(yarn, 250)],
  });
  expect(await getAmounts()).toEqual({ totalYards: 150, reservedYards: 0 });
  expect(await getBody(user.get(`/notebook/${entry.id}`))).toMatchObject({
    status: 'finished',
    publishedProjectId: project.id,
  });
});

test('another member can neither use a yarn nor publish an entry', async () => {
  const { yarn, entry, getAmounts } = await reserveYarn(100);
  for (const status of ['active', 'finished']) {
    await createEntry(otherUser, {
      status,
      yarns: [buildReservation(yarn, 50)],
    });
  }
  await expect(
    publishProject(otherUser, { notebookEntryId: entry.id }),
  ).rejects.toThrow('404');
  expect(await getAmounts()).toEqual({ totalYards: 400, reservedYards: 100 });
});

test('a yarn whose deletion is undone is still set aside', async () => {
  const { yarn, getAmounts } = await reserveYarn(300);
  await getBody(user.delete(`/stash/${yarn.id}`));
  await getBody(user.post('/stash/import', { yarns: [yarn] }));
  expect(await getAmounts()).toEqual({ totalYards: 400, reservedYards: 300 });
});

const INITIAL_YARDS = 2000;

const operationArbitrary = fc.record({
  kind: fc.constantFrom(
    ...['move', 'move', 'move', 'edit', 'edit', 'retry', 'retry'],
    ...['publish', 'delete'],
  ),
  entryIndex: fc.nat(2),
  status: fc.constantFrom(...ENTRY_STATUSES, 'finished'),
  lengths: fc.array(fc.tuple(fc.nat(1), fc.integer({ min: 1, max: 200 })), {
    minLength: 1,
    maxLength: 3,
  }),
  retryIndex: fc.nat(),
});

test('no order of changes and retries on two phones creates or loses yarn', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(operationArbitrary, { minLength: 3, maxLength: 3 }),
      fc.array(fc.tuple(operationArbitrary, operationArbitrary), {
        minLength: 8,
        maxLength: 12,
      }),
      async (creations, steps) => {
        const owner = await server.createUser();
        const projectFields = await buildProjectRequest(owner);
        const yarns = await Promise.all(
          [1, 2].map(() => createStashYarn(owner, { skeins: 10 })),
        );
        const buildYarns = lengths =>
          lengths.map(([index, yards]) =>
            buildReservation(yarns[index], yards),
          );
        // The latest state of each entry, which for a deleted one is its state when it was deleted.
        const entries: ReturnType<typeof JSON.parse>[] = [];
        const sentRequests: [string, string, object?][] = [];

        async function sendRequest(request) {
          sentRequests.push(request);
          const { status, body } = await owner.sendRequest(
            request[0],
            request[1],
            request[2],
          );
          expect([200, 201, 204, 404]).toContain(status);
          return body;
        }

        function buildRequest({
          kind,
          entryIndex,
          status,
          lengths,
          retryIndex,
        }) {
          const entry = entries[entryIndex];
          const path = `/notebook/${entry.id}`;
          const id = randomUUID();
          return {
            move: ['PATCH', path, { changeId: id, status }],
            edit: ['PATCH', path, { changeId: id, yarns: buildYarns(lengths) }],
            delete: ['DELETE', path],
            publish: [
              'POST',
              '/projects',
              {
                ...projectFields,
                id,
                yarns: entry.yarns,
                notebookEntryId: entry.id,
                deductFromStash: true,
              },
            ],
            retry: sentRequests[retryIndex % sentRequests.length],
          }[kind];
        }

        async function runOperations(operations) {
          await Promise.all(operations.map(buildRequest).map(sendRequest));
          const { items } = await getBody(owner.get('/notebook'));
          for (const [index, entry] of entries.entries()) {
            const wasMade =
              entry.status === 'finished' ||
              operations.some(
                ({ kind, entryIndex }) =>
                  kind === 'publish' && entryIndex === index,
              );
            entries[index] = items.find(({ id }) => id === entry.id) ?? {
              ...entry,
              status: wasMade ? 'finished' : 'frogged',
            };
          }
        }

        function sumYards(yarn, isCounted) {
          return entries
            .filter(isCounted)
            .flatMap(entry => entry.yarns)
            .filter(({ stashYarnId }) => stashYarnId === yarn.id)
            .reduce((sum, { yardsNeeded }) => sum + yardsNeeded, 0);
        }

        for (const { status, lengths } of creations) {
          const body = {
            id: randomUUID(),
            title: 'Hat',
            status,
            yarns: buildYarns(lengths),
          };
          entries.push(await sendRequest(['POST', '/notebook', body]));
        }
        for (const pair of steps) {
          // A deletion runs alone, since the state that it deleted can't be read afterwards.
          const hasDeletion = pair.some(({ kind }) => kind === 'delete');
          for (const operations of hasDeletion
            ? [[pair[0]], [pair[1]]]
            : [pair]) {
            await runOperations(operations);
          }
          for (const yarn of yarns) {
            expect(await getYarnAmounts(owner, yarn)).toEqual({
              totalYards:
                INITIAL_YARDS -
                sumYards(yarn, ({ status }) => status === 'finished'),
              reservedYards: sumYards(yarn, isOpen),
            });
          }
        }
      },
    ),
    { numRuns: 10 },
  );
}, 180_000);
