import { publishProject } from '../support/project-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

test('a comment written offline on a project that is then deleted stays readable in Settings', async ({
  server,
  phone,
}) => {
  const [maker, visitor] = await server.createUsers(2);
  const { id } = await publishProject(maker);
  await phone.launchApp(visitor, `projects/${id}/comments`);
  await expect(phone.getText('No comments yet')).toBeVisible();
  await phone.goOffline();
  await phone.getField('Add a comment').fill('Which cast-on is that?');
  await phone.getButton('Post comment').click();
  await expect(
    phone.getText('Will be sent when you’re back online').last(),
  ).toBeVisible();

  await maker.delete(`/projects/${id}`);
  await phone.goOnline();
  await expect(phone.getText(/^Not sent: .* Settings/)).toBeVisible();
  await phone.openLink('settings');
  await phone.getButton(/^Not sent yet/).click();

  await expect(phone.getText('Which cast-on is that?')).toBeVisible();
  await phone.expectAccessible();
});
