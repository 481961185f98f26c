import { publishProject } from '../support/project-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

test('a comment reaches the bell, Activity and a digest, and opens the comments', async ({
  server,
  phone,
}) => {
  const owner = await server.createUser();
  const actor = await server.createUser({ username: 'fernloop' });
  const project = await publishProject(owner, { title: 'Harbor yoke' });
  const tokenRegistration = phone.page.waitForResponse('**/me/push-token');
  await phone.launchApp(owner);
  await tokenRegistration;

  await actor.put(`/projects/${project.id}/like`);
  await actor.post(`/projects/${project.id}/comments`, {
    body: 'Those floats!',
  });
  await expect(phone.getButton('Activity, 2 unread')).toBeVisible();

  await server.advanceClock(15 * 60);
  await server.runSweeps();
  await phone.getButton(/^Notification: 2 updates for you/).click();
  await expect(phone.getText('fernloop liked your project')).toBeVisible();

  await phone.getButton('Back').click();
  await phone.getButton('Activity').click();
  await phone.getText('fernloop commented: Those floats!').click();
  await expect(
    phone.page.getByRole('dialog').getByText('Those floats!'),
  ).toBeVisible();
});

test('a switch in the notification settings is stored on the server', async ({
  server,
  phone,
}) => {
  const user = await server.createUser();
  await phone.launchApp(user, 'settings');
  await phone.getButton('Notifications').click();
  await phone.page.getByRole('switch', { name: 'Likes' }).click();

  await expect
    .poll(async () => (await user.get('/notifications/settings')).body)
    .toEqual({ disabledCategories: ['likes'] });
});
