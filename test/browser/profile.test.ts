import { publishProject } from '../support/project-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

test('a member sets a photo, and keeps it while editing the bio', async ({
  server,
  phone,
}) => {
  const user = await server.createUser();
  await phone.launchApp(user, 'profile');
  await expect(phone.getText('Your portfolio starts here')).toBeVisible();

  await phone.getButton('Edit profile').click();
  await phone.getButton('Add a photo').click();
  await phone.pickPhotos(phone.getButton('Take a photo'));
  await expect(phone.getButton('Remove photo')).toBeVisible();
  await phone.getButton('Save').click();

  await phone.getButton('Edit profile').click();
  await phone.getField('Bio').fill('Socks, mostly.');
  await phone.getButton('Save').click();

  await expect(phone.getButton('Edit profile')).toBeVisible();
  await expect(phone.getText('Socks, mostly.')).toBeVisible();
  expect((await user.get('/me')).body.avatarUrl).toContain(server.url);
});

test('a member reports and blocks a maker, then unblocks them in Settings', async ({
  server,
  phone,
  page,
}) => {
  await publishProject(await server.createUser({ username: 'oddskein' }), {
    title: 'Tidewater blanket',
  });
  await phone.launchApp(await server.createUser(), 'users/oddskein');
  await expect(phone.getText(/^1 project/)).toBeVisible();
  await expect(phone.getText('Tidewater blanket')).toBeVisible();

  await phone.getButton('Share, report or block').click();
  await phone.getButton('Report member').click();
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await phone.getButton('Send report').click();
  await phone.getText(/^Report sent/).waitFor();

  await phone.getButton('Share, report or block').click();
  await phone.getButton('Block oddskein').click();
  await phone.getButton('Block').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(phone.getText('Tidewater blanket')).toHaveCount(0);

  await phone.openLink('settings');
  await phone.getButton('Blocked members').click();
  await phone.getButton('Unblock oddskein').click();
  await phone.getButton('Unblock').click();
  await expect(phone.getText('You haven’t blocked anyone')).toBeVisible();
  await phone.getButton('Back').click();
  await phone.getButton('Back').click();
  await expect(phone.getText('Tidewater blanket')).toBeVisible();
});
