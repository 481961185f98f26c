import { beforeEach, expect, test } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { MemoryServer } from '../memory-api/memory-server';
import { fillField, launchApp, pressControl } from './support/launch-app';

let server;
let session;
beforeEach(() => {
  server = new MemoryServer();
  session = server.createSession('yarnfox');
});

async function startEditingUnverified() {
  await launchApp(server, {
    session: server.createSession('newcomer', { verified: false }),
    path: 'profile',
  });
  await pressControl('Edit profile');
}

test('an action that needs verification continues after the code is confirmed', async () => {
  await startEditingUnverified();
  await fillField('Email address', 'new@example.com');
  await pressControl('Send code');
  await fillField('6-digit code', server.readCode('new@example.com'));
  await pressControl('Confirm code');
  await pressControl('Keep this address');

  expect(await screen.findByLabelText('Bio')).toBeOnTheScreen();
});

test('an action that needs verification is dropped by "Browse for now"', async () => {
  await startEditingUnverified();
  await pressControl('Browse for now');

  expect(await screen.findByText('You’re not verified yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Bio')).toBeNull();
});

test('a failed save keeps the typed bio', async () => {
  const { device } = await launchApp(server, { session, path: 'profile' });
  await pressControl('Edit profile');
  await fillField('Bio', 'Socks, mostly.');
  act(() => device.connectivity.setOnline(false));
  await pressControl('Save');

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
  expect(screen.getByLabelText('Bio')).toHaveDisplayValue('Socks, mostly.');
});

test('a report carries the member, the reason and the note', async () => {
  const { user } = server.createSession('spammer');
  await launchApp(server, { session, path: 'users/spammer' });
  await pressControl('Share, report or block');
  await pressControl('Report member');
  await pressControl('Spam or scam', 'radio');
  await fillField('Details', 'Sells sunglasses');
  await pressControl('Send report');

  await screen.findByText(/Report sent/);
  expect(server.state.reports).toMatchObject([
    {
      targetType: 'user',
      targetId: user.id,
      reason: 'spam',
      note: 'Sells sunglasses',
    },
  ]);
});

test('a half-written report survives a restart', async () => {
  server.createSession('spammer');
  async function openReport(options) {
    await launchApp(server, { ...options, path: 'users/spammer' });
    await pressControl('Share, report or block');
    await pressControl('Report member');
  }
  await openReport({ session });
  await fillField('Details', 'Sells sunglasses');

  screen.unmount();
  await openReport({});

  expect(await screen.findByDisplayValue('Sells sunglasses')).toBeOnTheScreen();
});

test('a link to an unknown member says that the profile is unavailable', async () => {
  await launchApp(server, { session, path: 'users/nobody' });

  expect(
    await screen.findByText('This profile isn’t available'),
  ).toBeOnTheScreen();
});

test('a shared profile link opens that profile', async () => {
  const { device } = await launchApp(server, { session, path: 'profile' });
  await pressControl('Share profile');
  await pressControl('Settings');
  const [[{ url }]] = device.sharing.shareLink.mock.calls;
  act(() => device.incomingLinks.emit(url));

  expect(
    await screen.findByRole('heading', { name: 'yarnfox' }),
  ).toBeOnTheScreen();
});

test('reopening Verify waits for the code already sent', async () => {
  await startEditingUnverified();
  await fillField('Email address', 'new@example.com');
  await pressControl('Send code');
  await screen.findByLabelText('6-digit code');
  await pressControl('Browse for now');
  await pressControl('Verify');

  expect(
    await screen.findByText('We sent a code to new@example.com.'),
  ).toBeOnTheScreen();
});

test('a link to a second profile stacks on the first', async () => {
  server.createSession('fernloop');
  server.createSession('oddskein');
  const { device } = await launchApp(server, {
    session,
    path: 'users/fernloop',
  });
  act(() => device.incomingLinks.emit('woolgather://users/oddskein'));
  await screen.findByRole('heading', { name: 'oddskein' });
  await pressControl('Back');

  expect(
    await screen.findByRole('heading', { name: 'fernloop' }),
  ).toBeOnTheScreen();
});

test('a save that ends after its screen was left closes no other screen', async () => {
  let finishSave;
  server.routes['PATCH /me'] = () =>
    new Promise(resolve => (finishSave = resolve));
  await launchApp(server, { session, path: 'profile' });
  await pressControl('Edit profile');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Settings');

  await act(async () => finishSave(session.user));

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});
