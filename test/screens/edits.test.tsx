import { beforeEach, expect, jest, test } from '@jest/globals';
import { screen, waitFor } from '@testing-library/react-native';
import { MemoryServer } from '../memory-api/memory-server';
import { fillField, launchApp, pressControl } from './support/launch-app';

let server;
let session;
beforeEach(() => {
  server = new MemoryServer();
  session = server.createSession('yarnfox');
});

test('saving the bio sends no other field', async () => {
  const handleUpdate = jest.spyOn(server.routes, 'PATCH /me');
  await launchApp(server, { session, path: 'profile' });
  await pressControl('Edit profile');
  await fillField('Bio', 'Socks, mostly');

  await pressControl('Save');

  await waitFor(() => expect(handleUpdate).toHaveBeenCalled());
  expect(handleUpdate.mock.lastCall[0].body).toEqual({ bio: 'Socks, mostly' });
});

test('an edit that is being sent says so on the profile, where it can be cancelled', async () => {
  const { id } = await server.publishProject(session);
  server.routes['PATCH /projects/:id'] = () => new Promise(() => {});
  await launchApp(server, { session, path: `projects/${id}` });
  await pressControl('More options');
  await pressControl('Edit project');
  await fillField('Title', 'Watch cap');
  await pressControl('Save changes');
  await pressControl('Close');
  await pressControl('Back');
  await pressControl('Profile', 'tab');
  await screen.findByText('Saving…');

  await pressControl('Cancel sending Watch cap');

  expect(screen.getByText('Cancelling…')).toBeOnTheScreen();
});
