import { getBody } from '../support/api-client.ts';
import {
  buildProjectYarn,
  publishProject,
} from '../support/project-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

test('a project leads to another maker’s version, whom the member follows', async ({
  server,
  phone,
}) => {
  const [maker, visitor] = await server.createUsers(2);
  const otherMaker = await server.createUser({ username: 'oddskein' });
  const pattern = {
    patternName: 'Quay hat',
    patternDesigner: 'Ada Marsh',
    category: 'hat',
  };
  const { id } = await publishProject(maker, pattern);
  const yarns = [buildProjectYarn({ yardsNeeded: 180 })];
  await publishProject(otherMaker, {
    ...pattern,
    title: 'Small quay',
    size: 'Child',
    yarns,
  });
  await publishProject(otherMaker, { title: 'Bed socks', category: 'socks' });
  await phone.launchApp(visitor, `projects/${id}`);

  await expect(phone.getText('1 other project took 180 yd.')).toBeVisible();
  await phone.getText('oddskein · Child · 180 yd').click();
  await phone.getButton('Made by oddskein').click();
  await phone.page.getByRole('checkbox', { name: 'Socks · 1' }).click();
  await expect(phone.getButton(/ by oddskein, /)).toHaveCount(1);
  await phone.getButton('Follow oddskein').click();
  await expect
    .poll(async () => (await getBody(visitor.get('/users/oddskein'))).followed)
    .toBe(true);
  await phone.getButton('1 follower').click();

  await expect(phone.getText(visitor.username)).toBeVisible();
});

test('the maker answers a question, and the asker finds the answer from Activity', async ({
  server,
  phone,
}) => {
  const maker = await server.createUser({ username: 'fernloop' });
  const asker = await server.createUser({ username: 'oddskein' });
  const { id } = await publishProject(maker);
  await asker.post(`/projects/${id}/comments`, { body: 'Which cast-on?' });
  await phone.launchApp(maker, `projects/${id}`);

  await phone.getButton('Reply to oddskein').click();
  await phone.getField('Add a comment').fill('Tubular, @od');
  await phone.getButton('Mention oddskein').click();
  await phone.getButton('Post comment').click();
  await expect(phone.getText('oddskein: Which cast-on?').last()).toBeVisible();

  await phone.launchApp(asker, 'activity');
  await phone.getText('fernloop replied to you: Tubular, @oddskein').click();
  await expect(
    phone.page.getByRole('link', { name: '@oddskein' }).last(),
  ).toBeVisible();
});
