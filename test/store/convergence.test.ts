import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  cacheChanged,
  expireQueries,
} from '../../src/services/cache/changes.ts';
import { serializeParams } from '../../src/services/queryParams.ts';
import { connectivityChanged } from '../../src/store/connectionSlice.ts';
import { writeRetried } from '../../src/store/outbox/outboxSlice.ts';
import { getBody } from '../support/api-client.ts';
import { throwNetworkError } from '../support/headless-phone.ts';
import { startTestServer } from '../support/test-server.ts';
import { COMMANDS, createScenario } from './support/two-member-scenario.ts';

const server = await startTestServer();

const commandArbitrary = fc.record({
  name: fc.constantFrom(...Object.keys(COMMANDS)),
  phoneIndex: fc.nat(2),
  choice: fc.nat(1),
});
const faultArbitrary = fc.constantFrom(
  'none',
  'none',
  'none',
  'delay',
  'delay',
  'drop',
  'lostAnswer',
);

/** Gives each request the next of `faults`, in a cycle. */
function createInterceptor(faults) {
  let requestCount = 0;
  return async (_name, send) => {
    const fault = faults[requestCount++ % faults.length];
    if (fault === 'drop') {
      throwNetworkError();
    }
    const response = await send();
    if (fault === 'lostAnswer') {
      throwNetworkError();
    }
    return fault === 'delay' ? setTimeout(60, response) : response;
  };
}

async function waitUntilSettled(actors) {
  for (const { phone } of actors) {
    phone.intercept = (_name, send) => send();
    // On a slow machine a message can reach its timeout, and then waits for a tap.
    for (const write of phone.state.outbox.writes.filter(
      ({ failure }) => !failure,
    )) {
      phone.dispatch(writeRetried(write));
    }
    if (phone.device.connectivity.isOnline()) {
      // Ends the backoffs without reconnecting the socket, which would fetch everything again.
      phone.dispatch(connectivityChanged(true));
    } else {
      phone.setOnline(true);
    }
  }
  await Promise.all(actors.map(({ phone }) => phone.waitForOutbox()));
  for (const { phone } of actors) {
    // No event reports these, so they are learned when their screen is next opened. The lists of projects are not.
    const { projectIds } = actors[0];
    phone.dispatch(
      cacheChanged([
        ...projectIds.map(id => expireQueries('project', id)),
        ...['comment', 'stashYarn', 'wallet'].map(kind => expireQueries(kind)),
      ]),
    );
  }
  await Promise.all(actors.map(({ phone }) => phone.waitUntilSettled()));
}

function fetchResult(user, { url, params }) {
  return getBody(
    user.get(`${url}?${new URLSearchParams(serializeParams(params))}`),
  );
}

async function runScenario(commands, faults) {
  const { actors, model, readServerState } = await createScenario(server);
  try {
    const intercept = createInterceptor(faults);
    actors.forEach(({ phone }) => (phone.intercept = intercept));
    for (const { name, phoneIndex, choice } of commands) {
      await COMMANDS[name](actors[phoneIndex], model, {
        choice,
        text: `${phoneIndex} ${randomUUID()}`,
      });
      await setTimeout(10);
    }
    await waitUntilSettled(actors);

    expect(await readServerState()).toEqual(model);
    for (const { phone, user, queries } of actors) {
      expect(phone.state.outbox.writes).toEqual([]);
      for (const query of queries) {
        const expected = await fetchResult(user, query);
        // The last events may still be on their way.
        await expect
          .poll(() => phone.getData(query), { message: query.url })
          .toMatchObject(expected);
      }
    }
  } finally {
    await Promise.all(actors.map(({ phone }) => phone.closeApp()));
  }
}

test('three phones on a faulty network end equal to the server, with no change lost, doubled or reordered', async () => {
  await fc.assert(
    fc.asyncProperty(
      fc.array(commandArbitrary, { minLength: 80, maxLength: 80 }),
      fc.array(faultArbitrary, { minLength: 53, maxLength: 53 }),
      runScenario,
    ),
    { numRuns: 3, endOnFailure: true, unbiased: true },
  );
}, 240_000);
