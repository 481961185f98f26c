import { basename } from 'node:path';
import { buffer, json } from 'node:stream/consumers';
import { unzipSync } from 'fflate';
import { publishProject } from '../support/project-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

test('a member exports their data, then deletes the account', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser({ premium: true });
  const { cover } = await publishProject(user, { title: 'Ember beanie' });
  await phone.launchApp(user, 'settings');

  const downloadData = async buttonName => {
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      phone.getButton(buttonName).click(),
    ]);
    return download.createReadStream();
  };
  expect(await json(await downloadData(/^Export my data/))).toMatchObject({
    projects: [{ title: 'Ember beanie' }],
    drafts: [],
  });
  const archive = unzipSync(
    await buffer(await downloadData(/^Save a full archive/)),
  );
  expect(Object.keys(archive)).toContain(`media/${basename(cover.url)}`);

  await phone.getButton('Delete account').click();
  await expect(phone.getText('You have Premium')).toBeVisible();
  await phone.getField('Password').fill(user.password);
  await phone.getButton('Delete my account').click();
  await phone.getButton('Delete for good').click();

  await expect(phone.getText('Your account has been deleted')).toBeVisible();
  expect((await user.get('/me')).status).toBe(401);
});
