import { beforeAll, expect, jest, test } from '@jest/globals';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { writeStoredSession } from '../../src/store/storage/storedSession';
import { MemoryServer } from '../memory-api/memory-server';
import { TEST_PASSWORD } from '../support/api-client';
import { createMemoryXhr } from './support/memory-xhr';
import { API_URL, nativeModules } from './support/native-modules';
import { fillField, pressControl } from './support/launch-app';

jest.mock('socket.io-client', () => {
  const { io } = jest.requireActual('socket.io-client');
  return { io: (url, options) => io(url, { ...options, autoConnect: false }) };
});

const server = new MemoryServer();
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

beforeAll(() => {
  global.XMLHttpRequest = createMemoryXhr(server, API_URL);
  global.fetch = jest.fn(async () => ({ ok: true }));
  require('../../index');
});

function launchReleaseApp(link = null) {
  Linking.getInitialURL.mockResolvedValue(link);
  const [[, getRoot]] = registerComponent.mock.calls;
  const Root = getRoot();
  render(<Root />);
}

test('the entry registers the component that the native projects start', () => {
  expect(registerComponent).toHaveBeenCalledWith(
    'Woolgather',
    expect.any(Function),
  );
});

test('a first launch hides the splash and shows Sign in', async () => {
  launchReleaseApp();

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
  expect(nativeModules.RNBootSplash.hide).toHaveBeenCalled();
});

test('connectivity is checked against the configured server only', async () => {
  launchReleaseApp();
  await screen.findByRole('button', { name: 'Sign in' });

  const urls = new Set(global.fetch.mock.calls.map(([url]) => url));
  expect([...urls]).toEqual([`${API_URL}/health`]);
});

test('signing in loads the feed from the configured server', async () => {
  await server.publishProject(server.createSession('yarnfox'), {
    title: 'Harbor yoke',
  });
  launchReleaseApp();
  await fillField('Username', 'yarnfox');
  await fillField('Password', TEST_PASSWORD);
  await pressControl('Sign in');

  expect(await screen.findByText('Harbor yoke')).toBeOnTheScreen();
});

test('a launch link opens the project in the native pager', async () => {
  const session = server.createSession('fernloop');
  const project = await server.publishProject(session);
  await writeStoredSession(createAsyncStorage('woolgather'), session);
  launchReleaseApp(`woolgather://projects/${project.id}`);

  expect(
    await screen.findByRole('button', { name: 'Photo 1 of 1' }),
  ).toBeOnTheScreen();
});
