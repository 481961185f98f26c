import { getBody } from '../support/api-client.ts';
import {
  buildStashYarn,
  createStashYarn,
  listStashYarns,
} from '../support/stash-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

test('a server’s field error is scrolled into view', async ({
  server,
  phone,
  page,
}) => {
  await server.createUser({ username: 'yarnfox1' });
  await phone.launchApp();
  await phone.getButton('Create account').click();
  await phone.getField('Username').fill('yarnfox1');
  await phone.getField('Password').fill('k2togssk');
  await phone.getButton('Privacy policy').scrollIntoViewIfNeeded();
  await expect(phone.getField('Username')).not.toBeInViewport();
  await page.getByRole('checkbox', { name: 'I accept' }).click();

  await phone.getButton('Create account').click();

  await expect(phone.getText('Username taken')).toBeInViewport();
});

test('a double tap confirms only the color that was shown', async ({
  server,
  phone,
}) => {
  const user = await server.createUser();
  const yarns = [3, 2, 1].map(skeins =>
    buildStashYarn({ skeins, colorGuessed: true }),
  );
  await getBody(user.post('/stash/import', { yarns }));
  await phone.launchApp(user, 'stash');
  await phone.getButton('Review').click();

  await phone.getButton('Looks right').dblclick({ delay: 40 });

  await expect(phone.getButton('Looks right')).toBeEnabled();
  await expect(phone.getText('2 of 3')).toBeVisible();
});

test('two quick deletions are undone one after the other', async ({
  server,
  phone,
}) => {
  const user = await server.createUser();
  await createStashYarn(user);
  await createStashYarn(user, { colorName: 'Poppy' });
  await phone.launchApp(user, 'stash');
  for (const name of ['Midnight', 'Poppy']) {
    await phone.getButton(new RegExp(`^${name}`)).click();
    await phone.getButton('Yarn options').click();
    await phone.getButton('Delete yarn').click();
    await phone.getText(`${name} deleted`).waitFor();
  }

  await phone.getButton('Undo').click();
  await phone.getText('Midnight deleted').waitFor();
  await phone.getButton('Undo').click();

  await expect.poll(() => listStashYarns(user)).toHaveLength(2);
});
