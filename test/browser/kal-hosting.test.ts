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

test('edits of a KAL and its step keep what another phone changed meanwhile', async ({
  server,
  phone,
}) => {
  const kal = await createKal(server);
  const step = await kal.addStep(1, { title: 'Collar' });
  await phone.launchApp(kal.host, `kals/${kal.id}/schedule`);

  await chooseHostTool(phone, 'Edit KAL');
  await phone.getField('Name').fill('Spring yoke-along');
  await getBody(kal.host.patch(kal.path, { description: 'Bring cake' }));
  await phone.getButton('Save changes').click();

  await phone.getButton(/^Collar/).click();
  await phone.getButton('Edit step').click();
  await phone.getField('Title').fill('Neckband');
  await getBody(
    kal.host.patch(`${kal.path}/steps/${step.id}`, { notes: 'Cast on 104' }),
  );
  await phone.getButton('Save').click();

  await expect
    .poll(() => kal.getDetail(kal.host))
    .toMatchObject({
      name: 'Spring yoke-along',
      description: 'Bring cake',
      steps: [{ title: 'Neckband', notes: 'Cast on 104' }],
    });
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
