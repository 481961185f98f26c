import { expect, test } from './support/fixtures.ts';

test('a first platform sign-in picks a username, and the next one goes straight to Home', async ({
  server,
  phone,
  page,
}) => {
  async function signInWithPlatform() {
    await phone.getButton('Sign in with Apple').click();
    await phone.getButton('Continue').click();
  }
  await server.createUser({ username: 'yarnfox1' });
  await phone.launchApp();

  await signInWithPlatform();
  await page.getByRole('checkbox', { name: 'I accept' }).click();
  await phone.getField('Username').fill('yarnfox1');
  await phone.getButton('Create account').click();
  await expect(phone.getText('Username taken')).toBeVisible();
  await phone.getField('Username').fill('private_purl');
  await phone.getButton('Create account').click();

  await phone.openTab('Profile');
  await phone.getButton('Settings').click();
  await phone.getButton('Sign out').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();
  await signInWithPlatform();

  await phone.openTab('Profile');
  await expect(phone.getText('private_purl')).toBeVisible();
  await expect(phone.getText('You’re not verified yet')).toHaveCount(0);
});
