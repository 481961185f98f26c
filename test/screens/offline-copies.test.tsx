import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createLink } from '../../src/navigation/links';
import { ApiError, NETWORK_ERROR_CODE } from '../../src/services/errors';
import { MemoryRealtime } from '../memory-api/memory-realtime';
import { MemoryServer } from '../memory-api/memory-server';
import { throwError } from '../memory-api/state';
import { launchApp, pressControl } from './support/launch-app';
import { createTestDevice } from './support/test-device';

let server;
beforeEach(async () => {
  server = new MemoryServer();
  await server.publishProject(server.createSession('oddskein'), {
    title: 'Tidewater blanket',
  });
  await server.publishProject(server.createSession('fernloop'), {
    title: 'Ember beanie',
  });
});

async function blockWithoutRefetch(username) {
  const { device } = await launchApp(server, {
    session: server.createSession('yarnfox'),
  });
  await screen.findByText('Tidewater blanket');
  act(() => device.incomingLinks.emit(createLink(`users/${username}`)));
  await pressControl('Share, report or block');
  await pressControl(`Block ${username}`);
  // The feed is never refetched, as when the signal drops just after the block.
  server.routes['GET /projects'] = () => new Promise(() => {});
  await pressControl('Block');
  await screen.findByText(`You blocked ${username}`);
}

async function restartOffline() {
  screen.unmount();
  const offlineDevice = createTestDevice();
  offlineDevice.connectivity.setOnline(false);
  await launchApp(server, { device: offlineDevice });
}

test('a block removes that member from the feed before it is refetched', async () => {
  await blockWithoutRefetch('oddskein');

  await screen.findByText('Ember beanie');
  expect(screen.queryByText('Tidewater blanket')).toBeNull();
});

test('a saved feed says so when the server fails at launch', async () => {
  await launchApp(server, { session: server.createSession('yarnfox') });
  await screen.findByText('Tidewater blanket');
  screen.unmount();
  server.routes['GET /projects'] = () =>
    throwError(503, 'unavailable', 'Try again soon');
  await launchApp(server);

  expect(await screen.findByText('Couldn’t refresh')).toBeOnTheScreen();
  expect(screen.getByText('Tidewater blanket')).toBeOnTheScreen();
});

test('a block removes only that member from the offline feed', async () => {
  await blockWithoutRefetch('oddskein');
  await restartOffline();

  await screen.findByText('Ember beanie');
  expect(screen.queryByText('Tidewater blanket')).toBeNull();
});

test('a feed that could not be reached loads when the socket connects', async () => {
  const realtime = new MemoryRealtime();
  const listProjects = jest
    .spyOn(server.routes, 'GET /projects')
    .mockRejectedValue(
      new ApiError({ code: NETWORK_ERROR_CODE, message: 'Timeout' }),
    );
  await launchApp(server, {
    session: server.createSession('yarnfox'),
    realtime,
  });
  await screen.findByText('No connection');

  listProjects.mockRestore();
  act(() => realtime.connect());

  expect(await screen.findByText('Tidewater blanket')).toBeOnTheScreen();
});
