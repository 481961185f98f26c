import { sendDirectMessage } from '../support/conversation-fixtures.ts';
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
  await expect(phone.getText('Under review')).toBeVisible();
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

test('a removal reads truly to the maker and to others, and a moderator can reopen it', async ({
  server,
  phone,
  page,
  addPhone,
}) => {
  const { owner, project } = await createReportedProject(server, 1);
  const memberPhone = await addPhone();
  await phone.launchApp(
    await server.createUser({ moderator: true }),
    'moderation',
  );

  await phone.getButton('Hide').click();
  await expect(phone.getText('Suspend oddskein as well?')).toBeVisible();
  await page.getByRole('radio', { name: 'Action log' }).click();
  await phone.getButton(/^Content hidden/).click();
  await expect(phone.getButton('View photo 1')).toBeVisible();
  await expect(phone.getButton('Suspend')).toBeVisible();

  await memberPhone.launchApp(owner, `projects/${project.id}`);
  await expect(memberPhone.getText(/^A moderator removed this/)).toBeVisible();
  await memberPhone.openLink('activity');
  await memberPhone.getText(/A moderator removed your project/).click();
  await expect(memberPhone.getText('No spam or scams')).toBeVisible();
  await expect(memberPhone.getText('How to appeal')).toBeVisible();

  await memberPhone.launchApp(
    await server.createUser(),
    `projects/${project.id}`,
  );
  await expect(memberPhone.getText('A moderator removed it.')).toBeVisible();
});

test('a member who sent abuse and then blocked is reported with the messages', async ({
  server,
  phone,
  page,
}) => {
  const [sender, recipient] = await server.createUsers(2);
  await sendDirectMessage(sender, recipient, 'Your knitting is awful');
  await sender.put(`/blocks/${recipient.id}`);
  await phone.launchApp(recipient, 'messages');

  await phone.getButton('Report a member').click();
  await phone.getButton(`Report ${sender.username}`).click();
  await page.getByRole('radio', { name: 'Harassment or hate' }).click();
  await expect(
    page.getByRole('checkbox', { name: 'Include our recent messages' }),
  ).toBeChecked();
  await phone.getButton('Send report').click();
  await expect(phone.getText(/^Report sent/)).toBeVisible();

  await phone.launchApp(
    await server.createUser({ moderator: true }),
    'moderation',
  );
  await expect(phone.getText('Your knitting is awful')).toBeVisible();
});

test('a moderator’s new filter term holds a project', async ({
  server,
  phone,
}) => {
  await phone.launchApp(
    await server.createUser({ moderator: true }),
    'moderation',
  );
  await phone.getButton('Word filter').click();
  await phone.getField('Word, phrase or link').fill('https://spam.example/a');
  await phone.getButton('Add to the filter').click();
  await expect(phone.getText('spam.example')).toBeVisible();

  const project = await publishProject(await server.createUser(), {
    patternNotes: 'See www.spam.example',
  });
  expect(project.status).toBe('hidden');
  await phone.getButton('Remove spam.example').click();
  await expect(phone.getText('Nothing is filtered yet')).toBeVisible();
});
