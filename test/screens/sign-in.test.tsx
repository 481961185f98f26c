import { beforeEach, expect, jest, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { MemoryServer } from '../memory-api/memory-server';
import { throwError } from '../memory-api/state';
import { TEST_PASSWORD } from '../support/api-client';
import { fillField, launchApp, pressControl } from './support/launch-app';
import { createTestDevice } from './support/test-device';

let server;
let session;
beforeEach(() => {
  server = new MemoryServer();
  session = server.createSession('yarnfox');
});

async function signIn(username, password = TEST_PASSWORD) {
  await fillField('Username', username);
  await fillField('Password', password);
  await pressControl('Sign in');
}

test('a wrong password shows the message and keeps the username', async () => {
  await launchApp(server);
  await signIn('yarnfox', 'not-the-password');

  expect(
    await screen.findByText('Wrong username or password'),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('yarnfox');
});

test('signing in offline shows "No connection"', async () => {
  const { device } = await launchApp(server);
  act(() => device.connectivity.setOnline(false));
  await signIn('yarnfox');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('an unverified account signs in to Verify', async () => {
  server.createSession('newcomer', { verified: false });
  await launchApp(server);
  await signIn('newcomer');

  expect(
    await screen.findByRole('heading', { name: 'Verify' }),
  ).toBeOnTheScreen();
});

test('Register names the rule beside each invalid field', async () => {
  await launchApp(server);
  await pressControl('Create account');
  await fillField('Username', 'yarn fox');
  await fillField('Password', 'short');
  await pressControl('I accept the guidelines and terms', 'checkbox');
  await pressControl('Create account');

  expect(
    await screen.findByText('Use 3–20 letters, digits or underscores'),
  ).toBeOnTheScreen();
  expect(screen.getByText('Use at least 8 characters')).toBeOnTheScreen();
});

test('launching offline keeps the member signed in', async () => {
  const device = createTestDevice();
  device.connectivity.setOnline(false);
  await launchApp(server, { session, device, path: 'profile' });

  expect(
    await screen.findByRole('heading', { name: 'yarnfox' }),
  ).toBeOnTheScreen();
});

test('a revoked session returns to Sign in and says so', async () => {
  server.state.accountsByToken.clear();
  await launchApp(server, { session });

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
});

test('a suspension returns to Sign in with the reason', async () => {
  server.routes['GET /me'] = () =>
    throwError(403, 'suspended', 'This account is suspended');
  await launchApp(server, { session });

  expect(
    await screen.findByText('This account is suspended'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

test('each account on a phone keeps its own local data', async () => {
  async function switchAccount(username) {
    await pressControl('Sign out');
    await pressControl('Sign out');
    await signIn(username);
    await pressControl('Profile', 'tab');
    await pressControl('Settings');
  }
  server.createSession('fernloop');
  await launchApp(server, { session, path: 'settings' });
  await pressControl('Meters', 'radio');

  await switchAccount('fernloop');
  expect(screen.getByRole('radio', { name: 'Yards' })).toBeChecked();

  await switchAccount('yarnfox');
  expect(screen.getByRole('radio', { name: 'Meters' })).toBeChecked();
});

test.each(['nowhere/1', 'users/%E0%A4%A', '//', 'users'])(
  'the link "%s" leaves the app on its first tab',
  async path => {
    await launchApp(server, { session, path });

    expect(screen.getAllByRole('tab')[0]).toBeSelected();
  },
);

test.each([
  [true, 1],
  [false, 0],
])(
  'with a platform provider available: %s, Sign in has %i Apple buttons',
  async (available, count) => {
    server.routes['GET /auth/platform'] = () => ({ available });
    await launchApp(server);
    await act(() => jest.runOnlyPendingTimersAsync());

    expect(
      screen.queryAllByRole('button', { name: 'Sign in with Apple' }),
    ).toHaveLength(count);
  },
);
