import { beforeEach, expect, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import {
  getAccountKeyPrefix,
  listKeys,
} from '../../src/store/storage/textStorage';
import { MemoryServer } from '../memory-api/memory-server';
import { throwInvalid } from '../memory-api/state';
import { fillField, launchApp, pressControl } from './support/launch-app';

let server;
beforeEach(() => {
  server = new MemoryServer();
});

async function openDeleteAccount(userFields = {}) {
  const session = server.createSession('yarnfox', userFields);
  const { device } = await launchApp(server, { session, path: 'settings' });
  await pressControl('Delete account');
  return { device, userId: session.user.id };
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

test('deleting the account erases its data on the phone', async () => {
  server.routes['DELETE /me'] = () => {};
  const { device, userId } = await openDeleteAccount({ hasPassword: false });
  await confirmDeletion();

  await waitFor(() => expect(device.files.remove).toHaveBeenCalledWith(userId));
  expect(await listKeys(device.storage, getAccountKeyPrefix(userId))).toEqual(
    [],
  );
});

test('a refused deletion keeps the data on the phone', async () => {
  server.routes['DELETE /me'] = () =>
    throwInvalid({ password: 'Wrong password' });
  const { device, userId } = await openDeleteAccount();
  await fillField('Password', 'not-the-password');
  await confirmDeletion();

  await screen.findByText('Wrong password');
  expect(
    await listKeys(device.storage, getAccountKeyPrefix(userId)),
  ).not.toEqual([]);
});
