import { readCode } from '../support/api-client.ts';
import { expect, test } from './support/fixtures.ts';
import { signIn } from './support/flows.ts';

async function registerAccount(phone, username, password) {
  await phone.getButton('Create account').click();
  await phone.getField('Username').fill(username);
  await phone.getField('Password').fill(password);
  await expect(phone.getButton('Create account')).toBeDisabled();
  await phone.page.getByRole('checkbox', { name: 'I accept' }).click();
  await phone.getButton('Create account').click();
}

async function readPushedCode(phone) {
  const codePush = phone.getButton(/^Notification: .*\d{6}/);
  const [code] = (await codePush.getAttribute('aria-label')).match(/\d{6}/);
  await codePush.click();
  return code;
}

async function confirmCode(phone, code) {
  await phone.getField('6-digit code').fill(code);
  await phone.getButton('Confirm code').click();
}

async function confirmSignOut({ page }) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
}

async function openForgotPassword(phone, username) {
  await phone.getField('Username').fill(username);
  await phone.getButton('Forgot password?').click();
}

/** The server receives the next request to `url`, and the app never gets the response. */
function dropNextAnswer(page, url) {
  return page.route(url, route => route.fetch().then(() => route.abort()), {
    times: 1,
  });
}

test('acceptance check 2: registering an existing username shows "Username taken"', async ({
  server,
  phone,
}) => {
  await server.createUser({ username: 'yarnfox1' });
  await phone.launchApp();

  await registerAccount(phone, 'yarnfox1', 'k2togssk');

  await expect(phone.getText('Username taken')).toBeVisible();
});

test('a member who takes every default can reset a forgotten password, despite lost answers and restarts', async ({
  server,
  phone,
  page,
}) => {
  const email = 'recovery@example.com';
  await phone.launchApp();
  for (const path of ['register', 'verify', 'reset']) {
    await dropNextAnswer(page, `${server.url}/auth/${path}`);
  }

  await registerAccount(phone, 'yarnfox1', 'k2togssk');
  await confirmCode(phone, await readPushedCode(phone));
  await phone.getField('Email address').fill(email);
  await phone.getButton('Send code').click();
  await expect(phone.getText('Check your email')).toBeVisible();
  await confirmCode(phone, await readCode(server.url, email));
  await expect(phone.getText('Recovery address saved')).toBeVisible();
  await phone.openLink('settings');
  await phone.getButton('Sign out').click();
  await confirmSignOut(phone);

  await openForgotPassword(phone, 'yarnfox1');
  await phone.getButton('Send code').click();
  await expect(phone.getText('No code?')).toBeVisible();
  await phone.restartApp();
  await openForgotPassword(phone, 'yarnfox1');
  await phone.getButton('I already have a code').click();
  await phone.getField('New password').fill('a brand new skein');
  await phone.getField('6-digit code').fill(await readCode(server.url, email));
  await phone.getButton('Save and sign in').click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('a mailed code outlives a restart, and its address is kept', async ({
  server,
  phone,
}) => {
  const user = await server.createUser({ verified: false });
  const email = 'newcomer@example.com';
  await phone.launchApp(user, 'profile');
  await phone.getButton('Verify').click();
  await phone.getButton('Use email instead').click();
  await phone.getField('Email address').fill(email);
  await phone.getButton('Send code').click();
  await expect(phone.getText('Check your email')).toBeVisible();

  await phone.restartApp();
  await phone.openTab('Profile');
  await phone.getButton('Verify').click();
  await expect(phone.getText(`We sent a code to ${email}.`)).toBeVisible();
  await confirmCode(phone, await readCode(server.url, email));
  await phone.getButton('Keep this address').click();

  expect((await user.get('/me')).body).toMatchObject({ verified: true, email });
});

test('a member with no recovery address is warned, and signs in again despite a stranger’s guesses', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  await phone.launchApp(user, 'settings');
  await expect(phone.getText('You have no recovery address')).toBeVisible();
  await phone.getButton('Sign out').click();
  await expect(phone.getText('Are you sure of your password?')).toBeVisible();
  await confirmSignOut(phone);

  const guess = { username: user.username, password: 'wrong' };
  await Promise.all(
    Array.from({ length: 10 }, () => server.guest.post('/auth/login', guess)),
  );
  await signIn(phone, user);

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('changing the password signs the other device out', async ({
  server,
  phone,
  addPhone,
}) => {
  const user = await server.createUser();
  const otherPhone = await addPhone();
  await otherPhone.launchApp(user);
  await phone.launchApp(user, 'settings');

  await phone.getButton('Change password').click();
  await phone.getField('Current password').fill('not my password');
  await phone.getField('New password').fill('a brand new skein');
  await phone.getButton('Save password').click();
  await expect(phone.getText('Wrong password')).toBeVisible();
  await phone.getField('Current password').fill(user.password);
  await phone.getButton('Save password').click();
  await expect(phone.getText('Password changed')).toBeVisible();

  await otherPhone.openLink('profile');
  await expect(otherPhone.getText(/^You were signed out/)).toBeVisible();
});

test('a link opened while signed out opens after signing in', async ({
  server,
  phone,
}) => {
  await server.createUser({ username: 'fernloop' });
  await phone.launchApp(undefined, 'users/fernloop');

  await signIn(phone, await server.createUser());

  await expect(
    phone.getText('fernloop hasn’t published a project yet.'),
  ).toBeVisible();
});

test('the session and preferences survive a restart offline', async ({
  server,
  phone,
  page,
}) => {
  await phone.launchApp(await server.createUser(), 'settings');
  await page.getByRole('radio', { name: 'Dark' }).click();

  await phone.goOffline();
  await phone.restartApp();
  await phone.openTab('Profile');
  await expect(phone.getText('No connection')).toBeVisible();
  await phone.getButton('Settings').click();

  await expect(page.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

test('acceptance check 1: messaging is locked until a new account confirms its code', async ({
  phone,
}) => {
  await phone.launchApp();
  await registerAccount(phone, 'yarnfox1', 'k2togssk');
  await expect(
    phone.page.getByRole('heading', { name: 'Verify' }),
  ).toBeVisible();
  const code = await readPushedCode(phone);

  await phone.getButton('Browse for now').click();
  await phone.getButton('Messages').click();
  await expect(phone.getText('Messaging is locked')).toBeVisible();

  await phone.getButton('Verify my account').click();
  await confirmCode(phone, code);
  await phone.getButton('Go without one').click();
  await phone.getButton('I understand the risk').click();
  await expect(phone.getButton('Write a message')).toBeVisible();
});
