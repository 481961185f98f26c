import { describe, expect, test } from 'vitest';
import { queryStash, stashEndpoints } from '../../src/services/stashEndpoints';
import { getBody } from '../support/api-client.ts';
import {
  buildProjectYarn,
  publishProject,
} from '../support/project-fixtures.ts';
import {
  buildStashYarn,
  createStashYarn,
  listStashYarns,
} from '../support/stash-fixtures.ts';
import { createPhoneLauncher } from '../support/test-phones.ts';
import { startTestServer } from '../support/test-server.ts';

const server = await startTestServer();
const launchPhone = createPhoneLauncher();

async function openStash() {
  const user = await server.createUser();
  const yarns = [1, 2].map(skeins =>
    buildStashYarn({ skeins, colorGuessed: true, weightGuessed: true }),
  );
  await getBody(user.post('/stash/import', { yarns }));
  const phone = await launchPhone(user);
  await phone.openQueries(queryStash());
  await phone.waitUntilSettled();
  const listShownYarns = () => phone.getData(queryStash()).items;
  const expectCurrentStash = async () =>
    expect
      .poll(listShownYarns, { timeout: 10_000 })
      .toEqual(await listStashYarns(user));
  return { user, phone, id: listShownYarns()[0].id, expectCurrentStash };
}

describe('a second phone', () => {
  test.each(
    Object.entries({
      'a new yarn': user => user.post('/stash', buildStashYarn()),
      'an edit': (user, id) => user.patch(`/stash/${id}`, { dyeLot: '7' }),
      'a deletion': (user, id) => user.delete(`/stash/${id}`),
      'a bulk edit': (user, id) =>
        user.post('/stash/bulk-update', {
          ids: [id],
          changes: { weight: 'dk', colorGuessed: false },
        }),
      'a bulk deletion': (user, id) =>
        user.post('/stash/bulk-delete', { ids: [id] }),
      'a deduction': (user, id) =>
        publishProject(user, {
          deductFromStash: true,
          yarns: [buildProjectYarn({ stashYarnId: id })],
        }),
    }),
  )('shows %s without a request', async (_, changeStash) => {
    const { user, phone, id, expectCurrentStash } = await openStash();
    const previousYarns = await listStashYarns(user);
    const requestCount = phone.countRequests('GET /stash/all');

    await changeStash(user, id);

    expect(await listStashYarns(user)).not.toEqual(previousYarns);
    await expectCurrentStash();
    expect(phone.countRequests('GET /stash/all')).toBe(requestCount);
  });

  test('shows an import', async () => {
    const { user, expectCurrentStash } = await openStash();
    await getBody(user.post('/stash/import', { yarns: [buildStashYarn()] }));
    await expectCurrentStash();
  });

  test('catches up after a reconnection', async () => {
    const { user, phone, expectCurrentStash } = await openStash();
    phone.setOnline(false);
    await createStashYarn(user);
    phone.setOnline(true);
    await expectCurrentStash();
  });
});

test('bulk changes leave another member’s yarns alone', async () => {
  const { phone } = await openStash();
  const owner = await server.createUser();
  const yarn = await createStashYarn(owner);
  const { updateStashYarns, deleteStashYarns } = stashEndpoints.endpoints;

  await phone.runMutation(updateStashYarns, {
    ids: [yarn.id],
    changes: { brand: 'Mine' },
  });
  await phone.runMutation(deleteStashYarns, { ids: [yarn.id] });

  expect(await listStashYarns(owner)).toEqual([yarn]);
});
