import { afterEach, expect, jest, test } from '@jest/globals';
import notifee, { AuthorizationStatus, EventType } from '@notifee/react-native';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createNativeNotifications } from '../../src/device/native/nativeNotifications';
import { MemoryServer } from '../memory-api/memory-server';
import { launchApp, pressControl } from './support/launch-app';
import { createTestDevice } from './support/test-device';

jest.mock('@notifee/react-native', () =>
  require('@notifee/react-native/jest-mock'),
);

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

function launchSignedIn(device, path?) {
  const server = new MemoryServer();
  server.routes['PUT /me/push-token'] = () => {};
  return launchApp(server, {
    session: server.createSession('yarnfox'),
    device,
    path,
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
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({
    type: EventType.PRESS,
    detail: { notification: { data: { url: 'woolgather://activity' } } },
  });
  await launchSignedIn(device);

  expect(
    await screen.findByRole('heading', { name: 'Activity' }),
  ).toBeOnTheScreen();
});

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
