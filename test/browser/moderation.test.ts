import { reportTarget } from '../support/moderation-fixtures.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

async function createReportedProject(server, reportCount) {
  const owner = await server.createUser({ username: 'oddskein' });
  const project = await publishProject(owner, { title: 'Tidewater blanket' });
  await reportTarget(await server.createUsers(reportCount), 'project', project);
  return { owner, project };
}

test('a moderator restores a project that three reports hid, then features it', async ({
  server,
  phone,
}) => {
  const { owner, project } = await createReportedProject(server, 3);
  await phone.launchApp(await server.createUser({ moderator: true }));

  await phone.openTab('Moderation');
  await expect(phone.getText('3 reports')).toBeVisible();
  await expect(phone.getText('Hidden')).toBeVisible();
  await phone.getButton('Dismiss').click();
  await expect(phone.getText('No open reports')).toBeVisible();

  await phone.openTab('Home');
  await phone.getText('Tidewater blanket').click();
  await phone.getButton('More options').click();
  await phone.getButton('Feature in the feed').click();
  await expect(phone.getText('Project featured')).toBeVisible();
  expect((await owner.get(`/projects/${project.id}`)).body.featured).toBe(true);
});

test('a suspension signs the member out until a moderator undoes it', async ({
  server,
  phone,
  page,
  addPhone,
}) => {
  const { owner } = await createReportedProject(server, 1);
  const ownerPhone = await addPhone();
  await ownerPhone.launchApp(owner);
  await expect(
    ownerPhone.page.getByRole('tab', { name: 'Moderation' }),
  ).toHaveCount(0);
  await phone.launchApp(
    await server.createUser({ moderator: true }),
    'moderation',
  );

  await phone.getButton('Suspend').click();
  await phone.getButton('Suspend member').click();
  await expect(ownerPhone.getText('This account is suspended')).toBeVisible();
  await ownerPhone.getButton('Contact us').click();
  await expect(ownerPhone.getText(/^Write to hello@/)).toBeVisible();

  await page.getByRole('radio', { name: 'Action log' }).click();
  await phone.getButton('Undo: Member suspended').click();
  await expect(phone.getText('Undone')).toBeVisible();
  await phone.expectAccessible();
  await owner.startSession();
  expect((await owner.get('/me')).status).toBe(200);
});
