import { afterEach, expect, jest, test } from '@jest/globals';
import { AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import { createNativeNotifications } from '../../src/device/native/nativeNotifications';
import { MemoryRealtime } from '../memory-api/memory-realtime';
import { MemoryServer } from '../memory-api/memory-server';
import { launchApp, pressControl } from './support/launch-app';
import { nativeModules } from './support/native-modules';
import { createTestDevice } from './support/test-device';

// Notifee reads the platform once, on import. Android has the channels, so the tests load it as that.
jest.mock('@notifee/react-native', () => {
  require('./support/native-modules');
  const ReactNative = require('react-native');
  jest.spyOn(ReactNative.AppRegistry, 'registerHeadlessTask');
  const platform = jest.replaceProperty(ReactNative.Platform, 'OS', 'android');
  const library = jest.requireActual('@notifee/react-native');
  platform.restore();
  return library;
});

const notifee = nativeModules.NotifeeApiModule;
const [, getBackgroundTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
const ACTIVITY_NOTIFICATION = { data: { url: 'woolgather://activity' } };

afterEach(() => jest.clearAllMocks());

function createDevice(authorizationStatus = AuthorizationStatus.AUTHORIZED) {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus });
  return {
    ...createTestDevice(),
    notifications: createNativeNotifications(),
    push: {
      register: jest.fn(async () => 'token'),
      unregister: jest.fn(async () => {}),
      onMessage: jest.fn(() => () => {}),
    },
  };
}

function launchSignedIn(device, path?, realtime?) {
  const server = new MemoryServer();
  server.routes['PUT /me/push-token'] = () => {};
  return launchApp(server, {
    session: server.createSession('yarnfox'),
    device,
    path,
    realtime,
  });
}

test.each([
  ['like', 'high', 'priority'],
  ['like', 'normal', 'digest'],
  ['message', 'high', 'messages'],
  ['code', 'high', 'codes'],
])(
  'a %s push of %s priority is shown on the %s channel',
  async (kind, priority, channelId) => {
    const { device } = await launchSignedIn(createDevice());
    const [deliverPush] = device.push.onMessage.mock.lastCall;
    await act(async () =>
      deliverPush({ title: 'Title', body: 'Body', priority, data: { kind } }),
    );

    expect(notifee.displayNotification.mock.lastCall).toMatchObject([
      { android: { channelId } },
    ]);
    expect(
      notifee.createChannels.mock.lastCall[0].map(channel => channel.id),
    ).toContain(channelId);
  },
);

test('a member’s markup stays text on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await createNativeNotifications().show({
    title: '<b>Socks</b>',
    body: 'k & p <3',
    channel: 'messages',
  });
  platform.restore();

  expect(notifee.displayNotification.mock.lastCall).toMatchObject([
    { title: '&lt;b>Socks&lt;/b>', body: 'k &amp; p &lt;3' },
  ]);
});

test('a press that arrives before the app has mounted opens its screen', async () => {
  const device = createDevice();
  await getBackgroundTask()({
    type: EventType.PRESS,
    detail: { notification: ACTIVITY_NOTIFICATION },
  });
  await launchSignedIn(device);

  expect(
    await screen.findByRole('heading', { name: 'Activity' }),
  ).toBeOnTheScreen();
});

test('the notification that launched the app opens its screen', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({
    notification: ACTIVITY_NOTIFICATION,
  });
  await launchSignedIn(createDevice());

  expect(
    await screen.findByRole('heading', { name: 'Activity' }),
  ).toBeOnTheScreen();
});

test.each([
  ['without a push service', () => ({ ...createDevice(), push: null })],
  ['that the push service also delivers', createDevice],
])(
  'an event from the socket is shown once on a phone %s',
  async (_name, create) => {
    const realtime = new MemoryRealtime();
    const { device } = await launchSignedIn(create(), undefined, realtime);
    const content = {
      title: 'Title',
      body: 'Body',
      priority: 'high',
      data: { kind: 'like', eventId: 'first' },
    };
    await act(async () => {
      realtime.emit('push:new', content);
      device.push?.onMessage.mock.lastCall[0](content);
    });

    expect(notifee.displayNotification).toHaveBeenCalledTimes(1);
  },
);

test('without permission no token is registered, and Settings says so', async () => {
  const { device } = await launchSignedIn(
    createDevice(AuthorizationStatus.DENIED),
    'settings',
  );
  await pressControl('Notifications');

  expect(
    await screen.findByText('Notifications are off on this phone'),
  ).toBeOnTheScreen();
  expect(device.push.register).not.toHaveBeenCalled();
});

test('signing out invalidates the token and clears the shown notifications', async () => {
  const { device } = await launchSignedIn(createDevice(), 'settings');
  await pressControl('Sign out');
  await pressControl('Sign out');

  await waitFor(() => expect(device.push.unregister).toHaveBeenCalled());
  expect(notifee.cancelDisplayedNotifications).toHaveBeenCalled();
});
