import { json } from 'node:stream/consumers';
import { publishProject } from '../support/project-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

test('a member exports their data, then deletes the account', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser({ premium: true });
  await publishProject(user, { title: 'Ember beanie' });
  await phone.launchApp(user, 'settings');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    phone.getButton('Export my data').click(),
  ]);
  expect(await json(await download.createReadStream())).toMatchObject({
    projects: [{ title: 'Ember beanie' }],
  });

  await phone.getButton('Delete account').click();
  await expect(phone.getText('You have Premium')).toBeVisible();
  await phone.getField('Password').fill(user.password);
  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete for good').click();

  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  expect((await user.get('/me')).status).toBe(401);
});
