import { secondsInDay } from 'date-fns/constants';
import { getBody } from '../support/api-client.ts';
import { createKal, listKalIds } from '../support/kal-fixtures.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { expect, test } from './support/fixtures.ts';
import { chooseHostTool, postMilestone } from './support/flows.ts';

test('a host runs a mystery KAL', async ({ server, phone, page, addPhone }) => {
  const [host, member] = await server.createUsers(2);
  await phone.launchApp(host, 'kals');
  await phone.getButton('Start a KAL').click();
  await phone.getField('Name').fill('Lantern mystery');
  await page.getByRole('switch', { name: 'Mystery KAL' }).click();
  await phone.getButton('Create KAL').click();

  await chooseHostTool(phone, 'Clues');
  for (const [index, notes] of ['Cast on three', 'Work the owls'].entries()) {
    await phone.getButton('Add a clue').click();
    await phone.getField('Notes').fill(notes);
    await phone.getButton('Save').click();
    await expect(phone.getButton(`Edit Clue ${index + 1}`)).toBeVisible();
  }
  await phone.expectAccessible();

  const [kalId] = await listKalIds(host, 'scope=mine');
  for (const note of ['It has ears', 'It has wings']) {
    await getBody(
      host.post(`/kals/${kalId}/milestones`, { percent: 50, note }),
    );
  }
  const memberPhone = await addPhone();
  await memberPhone.launchApp(member, `kals/${kalId}`);
  await memberPhone.getButton('Join this KAL').click();
  await postMilestone(memberPhone, 25);
  await expect(phone.getText('2 of 2 reached this')).toBeVisible();

  await memberPhone.getButton('Spoiler · tap to show').first().click();
  await expect(memberPhone.getText(/^It has (ears|wings)$/)).toHaveCount(1);
  await memberPhone.getButton('More options').click();
  await memberPhone.getButton('Show all spoilers').click();
  await expect(memberPhone.getText(/^It has (ears|wings)$/)).toHaveCount(2);

  await memberPhone.getButton(/^Next: Clue 2.*you’re all caught up/).click();
  await memberPhone.getButton(/^Clue 1/).click();
  await expect(memberPhone.getText('Cast on three')).toBeVisible();
  await expect(memberPhone.getText('Work the owls')).toBeHidden();
  await server.advanceClock(7 * secondsInDay);
  await server.runSweeps();
  await expect(memberPhone.getText('Work the owls')).toBeVisible();
});

test('a host pins an announcement, removes a member and hands over', async ({
  server,
  phone,
}) => {
  const kal = await createKal(server);
  const successor = await kal.addMember();
  await phone.launchApp(kal.host, `kals/${kal.id}`);

  await chooseHostTool(phone, 'Pin an announcement');
  await phone.getField('Announcement').fill('Sleeve week');
  await phone.getButton('Pin and notify').click();
  await expect(phone.getText(/^Pinned by the host/)).toBeVisible();

  await chooseHostTool(phone, 'Manage makers');
  await phone.getText(kal.member.username).click();
  await phone.getButton('Remove from KAL').click();
  await phone.getButton('Remove').click();
  await expect(phone.getText('2 makers')).toBeVisible();

  await phone.getText(successor.username).click();
  await phone.getButton('Make host').click();
  await phone.getButton('Hand over').click();
  await expect(phone.getText('Sleeve week')).toBeVisible();
  await expect(phone.getButton('Host tools')).toBeHidden();
});

test('a KAL started from a project keeps the picked day and time zone', async ({
  server,
  addPhone,
}) => {
  const host = await server.createUser();
  const project = await publishProject(host);
  const phone = await addPhone({ timezoneId: 'Pacific/Auckland' });
  await phone.launchApp(host, `projects/${project.id}`);
  await phone.getButton(/^Start a KAL/).click();
  await phone.getField('Name').fill('Hat-along');
  await phone.getButton(/^Ends/).click();
  await phone.getButton('Next').click();
  await phone.getButton('15').click();
  await phone.getButton('Time zone: Auckland').click();
  await phone.page.getByRole('searchbox').fill('norway');
  await phone.getButton(/^Oslo/).click();
  await phone.getButton('Create KAL').click();
  await expect(phone.getButton('Host tools')).toBeVisible();

  await phone.getButton('Back').click();
  await expect(phone.getButton(/^Hat-along/)).toBeVisible();
  expect((await getBody(host.get('/kals?scope=mine'))).items).toMatchObject([
    {
      projectId: project.id,
      timeZone: 'Europe/Oslo',
      endDate: expect.stringMatching(/-15$/),
    },
  ]);
});
