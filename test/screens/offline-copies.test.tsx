import { beforeEach, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { createLink } from '../../src/navigation/links';
import { MemoryServer } from '../memory-api/memory-server';
import { launchApp, pressControl } from './support/launch-app';
import { createTestDevice } from './support/test-device';

let server;
beforeEach(async () => {
  server = new MemoryServer();
  server.createSession('lurker');
  await server.publishProject(server.createSession('oddskein'), {
    title: 'Tidewater blanket',
  });
});

async function blockThenRestartOffline(username) {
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

  screen.unmount();
  const offlineDevice = createTestDevice();
  offlineDevice.connectivity.setOnline(false);
  await launchApp(server, { device: offlineDevice });
}

test('a block removes that member from the offline feed', async () => {
  await blockThenRestartOffline('oddskein');

  await screen.findByText('No connection');
  expect(screen.queryByText('Tidewater blanket')).toBeNull();
});

test('blocking a member who is not in the offline feed keeps it', async () => {
  await blockThenRestartOffline('lurker');

  expect(await screen.findByText('Tidewater blanket')).toBeOnTheScreen();
});
