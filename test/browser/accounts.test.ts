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

test('acceptance check 2: registering an existing username shows "Username taken"', async ({
  server,
  phone,
}) => {
  await server.createUser({ username: 'yarnfox1' });
  await phone.launchApp();

  await registerAccount(phone, 'yarnfox1', 'k2togssk');

  await expect(phone.getText('Username taken')).toBeVisible();
});

test('a member adds a recovery address and resets a forgotten password with it', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  const email = 'recovery@example.com';
  await phone.launchApp(user, 'settings');

  await phone.getButton(/^Recovery address/).click();
  await phone.getField('Email address').fill(email);
  await phone.getField('Password').fill(user.password);
  await phone.getButton('Send code').click();
  await expect(phone.getText('Check your email')).toBeVisible();
  await phone.getField('6-digit code').fill(await readCode(server.url, email));
  await phone.getButton('Confirm code').click();
  await phone.getButton('Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await phone.getField('Username').fill(user.username);
  await phone.getButton('Forgot password?').click();
  await phone.getButton('Send code').click();
  await phone.getField('New password').fill('a brand new skein');
  await phone.getField('6-digit code').fill(await readCode(server.url, email));
  await phone.getButton('Save and sign in').click();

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
  const codePush = phone.getButton(/^Notification: .*\d{6}/);
  const [code] = (await codePush.getAttribute('aria-label')).match(/\d{6}/);
  await codePush.click();

  await phone.getButton('Browse for now').click();
  await phone.getButton('Messages').click();
  await expect(phone.getText('Messaging is locked')).toBeVisible();

  await phone.getButton('Verify my account').click();
  await phone.getField('6-digit code').fill(code);
  await phone.getButton('Confirm code').click();
  await expect(phone.getButton('Write a message')).toBeVisible();
});
