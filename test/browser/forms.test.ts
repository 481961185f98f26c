import { Settings } from '../../server/src/core/settings.ts';
import { getBody } from '../support/api-client.ts';
import { createKal } from '../support/kal-fixtures.ts';
import { createEntry } from '../support/notebook-fixtures.ts';
import {
  buildStashYarn,
  createStashYarn,
  listStashYarns,
} from '../support/stash-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

test('a server’s field error is scrolled into view', async ({
  server,
  phone,
  page,
}) => {
  await server.createUser({ username: 'yarnfox1' });
  await phone.launchApp();
  await phone.getButton('Create account').click();
  await phone.getField('Username').fill('yarnfox1');
  await phone.getField('Password').fill('k2togssk');
  await phone.getButton('Privacy policy').scrollIntoViewIfNeeded();
  await expect(phone.getField('Username')).not.toBeInViewport();
  await page.getByRole('checkbox', { name: 'I accept' }).click();

  await phone.getButton('Create account').click();

  await expect(phone.getText('Username taken')).toBeInViewport();
});

test('registering succeeds although its first answer is lost', async ({
  phone,
  page,
}) => {
  await page.route(
    '**/auth/register',
    async route => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await phone.launchApp();
  await phone.getButton('Create account').click();
  await phone.getField('Username').fill('yarnfox1');
  await phone.getField('Password').fill('k2togssk');
  await page.getByRole('checkbox', { name: 'I accept' }).click();

  await phone.getButton('Create account').click();

  await expect(phone.getButton('Browse for now')).toBeVisible();
});

test('a double tap confirms only the colors that were shown', async ({
  server,
  phone,
}) => {
  const user = await server.createUser();
  const yarns = Array.from({ length: 70 }, (_, index) =>
    buildStashYarn({ colorName: `Shade ${index}`, colorGuessed: true }),
  );
  await getBody(user.post('/stash/import', { yarns }));
  await phone.launchApp(user, 'stash');
  await phone.getButton('Confirm 70 colors').click();
  const button = phone.getButton('These look right');
  await expect(button).toBeEnabled();
  const tiles = phone.getButton(/^Shade.*guessed$/);
  await expect(tiles.last()).toBeInViewport({ ratio: 1 });
  const shownNames = await tiles.allTextContents();

  await button.dblclick({ delay: 40 });

  await phone.getButton('Previous colors').waitFor();
  await expect(button).toBeEnabled();
  const confirmedYarns = (await listStashYarns(user)).filter(
    yarn => !yarn.colorGuessed,
  );
  expect(confirmedYarns.map(yarn => yarn.colorName).sort()).toEqual(
    shownNames.sort(),
  );
});

test('two quick deletions are undone one after the other', async ({
  server,
  phone,
}) => {
  const user = await server.createUser();
  await createStashYarn(user);
  await createStashYarn(user, { colorName: 'Poppy' });
  await phone.launchApp(user, 'stash');
  for (const name of ['Midnight', 'Poppy']) {
    await phone.getButton(new RegExp(`^${name}`)).click();
    await phone.getButton('Yarn options').click();
    await phone.getButton('Delete yarn').click();
    await phone.getText(`${name} deleted`).waitFor();
  }

  await phone.getButton('Undo').click();
  await phone.getText('Midnight deleted').waitFor();
  await phone.getButton('Undo').click();

  await expect.poll(() => listStashYarns(user)).toHaveLength(2);
});

test('a half-typed milestone survives a restart and the closing of its KAL', async ({
  server,
  phone,
}) => {
  const kal = await createKal(server);
  await phone.launchApp(kal.member, `kals/${kal.id}`);
  await phone.getButton('Post a milestone').click();
  await phone.getField('Note').fill('Sleeve island');

  await phone.restartApp();
  await phone.openLink(`kals/${kal.id}`);
  await phone.getButton('Continue your milestone').click();
  await expect(phone.getField('Note')).toHaveValue('Sleeve island');

  await getBody(kal.host.post(`${kal.path}/close`));
  await phone.getButton('See your unposted milestone').click();
  await expect(
    phone.page.getByRole('dialog', { name: 'Your unposted milestone' }),
  ).toContainText('Sleeve island');
});

test('a half-typed counter survives a restart', async ({ server, phone }) => {
  const user = await server.createUser();
  const path = `notebook/${(await createEntry(user)).id}`;
  await phone.launchApp(user, path);
  await phone.getButton('Add a counter').click();
  await phone.getField('Name').fill('Left sleeve');

  await phone.restartApp();
  await phone.openLink(path);
  await phone.getButton('Add a counter').click();

  await expect(phone.getField('Name')).toHaveValue('Left sleeve');
});

test('an app that is too old asks for an update, and stays signed in', async ({
  server,
  phone,
}) => {
  const settings = server.app.get(Settings);
  settings.minAppVersion = '99.0.0';

  await phone.launchApp(await server.createUser());

  await expect(phone.getButton('Update Woolgather')).toBeVisible();
  await phone.expectAccessible();
  settings.minAppVersion = undefined;
  await phone.getButton('Try again').click();
  await expect(phone.getButton('Publish a project').first()).toBeVisible();
});

test('past work keeps its titles and photos when the app is killed', async ({
  server,
  phone,
}) => {
  async function openPastWork() {
    await phone.openLink('notebook');
    await phone.getButton('Add to your notebook').click();
    await phone.getButton(/^Past work/).click();
  }
  const user = await server.createUser();
  await phone.launchApp(user);
  await openPastWork();
  await phone.getButton('Choose photos').click();
  await phone.pickPhotos(phone.getButton('Choose from library'));
  await phone.getField('Title of photo 1').fill('First scarf');

  await phone.restartApp();
  await openPastWork();
  await phone.getButton('Add 1 finished entry').click();

  await expect
    .poll(async () => (await getBody(user.get('/notebook'))).items)
    .toMatchObject([
      { title: 'First scarf', photo: { url: expect.any(String) } },
    ]);
});
