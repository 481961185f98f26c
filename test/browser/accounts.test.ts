import { expect, test } from './support/fixtures.ts';

async function register(phone, username, password) {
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
  await phone.expectAccessible();

  await register(phone, 'yarnfox1', 'k2togssk');

  await expect(phone.getText('Username taken')).toBeVisible();
  await phone.expectAccessible();
});
