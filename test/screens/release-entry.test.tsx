import { beforeAll, expect, jest, test } from '@jest/globals';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { render, screen } from '@testing-library/react-native';
import { AppRegistry, Linking } from 'react-native';
import { reportUncaughtErrors } from '../../src/navigation/errorReports';
import { APP_VERSION } from '../../src/services/appVersion';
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
const handleByDefault = jest.fn();

beforeAll(() => {
  global.XMLHttpRequest = createMemoryXhr(server, API_URL);
  ErrorUtils.setGlobalHandler(handleByDefault);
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

test('a crash is reported at the next launch, without its message', async () => {
  const error = new TypeError('Harbor yoke at 10:30');
  error.stack = `${error}\n    at render (address at index.android.bundle:1:2048)`;
  ErrorUtils.reportFatalError(error);
  await jest.advanceTimersByTimeAsync(0);
  expect(handleByDefault).toHaveBeenCalledWith(error, true);

  const api = { request: jest.fn(async () => {}) };
  reportUncaughtErrors(api, { storage: createAsyncStorage('woolgather') });
  await jest.advanceTimersByTimeAsync(0);
  expect(api.request.mock.lastCall[0].body).toEqual({
    errorName: 'TypeError',
    routeName: 'none',
    platform: 'ios',
    appVersion: APP_VERSION,
    isFatal: true,
    positions: ['1:2048'],
  });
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
