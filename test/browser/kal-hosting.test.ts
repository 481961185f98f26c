import { getBody } from '../support/api-client.ts';
import { createKal } from '../support/kal-fixtures.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { expect, test } from './support/fixtures.ts';
import { chooseHostTool } from './support/flows.ts';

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
