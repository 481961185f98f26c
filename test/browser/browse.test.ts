import {
  buildProjectYarn,
  publishProject,
} from '../support/project-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

function getCards(phone) {
  return phone.getButton(/ by fernloop, /);
}

let maker;
let viewer;
let beginnerProject;

test.beforeEach(async ({ server }) => {
  [maker, viewer] = await Promise.all([
    server.createUser({ username: 'fernloop' }),
    server.createUser({ username: 'yarnfox' }),
  ]);
  await publishProject(maker, {
    title: 'Sølje yoke',
    difficulty: 'advanced',
    yarns: [buildProjectYarn({ colorHex: '#C0222F' })],
  });
  beginnerProject = await publishProject(maker, {
    title: 'Garter scarf',
    difficulty: 'beginner',
  });
});

test('acceptance check 5: filtering on beginner shows only beginner cards', async ({
  phone,
  page,
}) => {
  await phone.launchApp(viewer);
  await expect(getCards(phone)).toHaveCount(2);

  await phone.getButton('Filters').click();
  await page.getByRole('checkbox', { name: 'Beginner' }).click();
  await phone.getButton('Show projects').click();

  await expect(getCards(phone)).toHaveText([/Garter scarf/]);
  await phone.getButton('Remove Beginner').click();
  await expect(getCards(phone)).toHaveCount(2);
});

test('search narrows the feed and explains an empty result', async ({
  phone,
  page,
}) => {
  await phone.launchApp(viewer);

  await page.getByRole('searchbox').fill('SOLJE');
  await expect(getCards(phone)).toHaveText([/Sølje yoke/]);

  await page.getByRole('searchbox').fill('teapot');
  await expect(
    phone.getText('No projects match — loosen filters.'),
  ).toBeVisible();
  await phone.getButton('Clear filters').click();
  await expect(getCards(phone)).toHaveCount(2);
});

test('the cached feed shows under an "Offline" banner after a restart', async ({
  phone,
}) => {
  await phone.launchApp(viewer);
  await expect(getCards(phone)).toHaveCount(2);

  await phone.goOffline();
  await phone.restartApp();

  await expect(phone.getText('Offline')).toBeVisible();
  await expect(getCards(phone)).toHaveCount(2);
  await publishProject(maker);
  await phone.goOnline();
  await expect(getCards(phone)).toHaveCount(3);
  await expect(phone.getText('Offline')).toBeHidden();
});

test('a like on the project shows on its card, and a failed change is rolled back', async ({
  phone,
  page,
}) => {
  const heart = page.getByRole('checkbox', { name: 'Like Garter scarf' });
  await phone.launchApp(viewer);
  await phone.getButton(/^Garter scarf by/).click();
  await expect(phone.getButton('More options')).toBeVisible();

  await heart.click();
  await expect
    .poll(
      async () =>
        (await maker.get(`/projects/${beginnerProject.id}`)).body.likeCount,
    )
    .toBe(1);
  await phone.getButton('Back').click();
  await expect(heart).toHaveText('1');

  await phone.goOffline();
  await heart.click();
  await expect(phone.getText('No connection')).toBeVisible();
  await expect(heart).toBeChecked();
});

test('reopening a project shows a like that another device removed', async ({
  phone,
  page,
}) => {
  const heart = page.getByRole('checkbox', { name: 'Like Garter scarf' });
  await phone.launchApp(viewer);
  const likeResponse = page.waitForResponse(
    response =>
      response.request().method() === 'PUT' && response.url().endsWith('/like'),
  );
  await heart.click();
  await likeResponse;
  await viewer.delete(`/projects/${beginnerProject.id}/like`);

  await phone.getButton(/^Garter scarf by/).click();

  await expect(phone.getButton('More options')).toBeVisible();
  await expect(heart).not.toBeChecked();
});

test('a member posts a comment and the maker deletes it', async ({
  phone,
  addPhone,
}) => {
  await phone.launchApp(viewer, `projects/${beginnerProject.id}`);
  await phone.getButton('0 comments').click();
  await phone.getField('Add a comment').fill('Such even stitches');
  await phone.getButton('Post comment').click();
  await expect(phone.getButton('Options for yarnfox’s comment')).toBeVisible();

  const makerPhone = await addPhone();
  await makerPhone.launchApp(maker, `projects/${beginnerProject.id}`);
  await makerPhone.getButton('Options for yarnfox’s comment').click();
  await makerPhone.getButton('Delete comment').click();
  await makerPhone.getButton('Delete').click();

  await expect(makerPhone.getButton('0 comments')).toBeVisible();
  await expect(makerPhone.getText('Such even stitches')).toBeHidden();
});

test('a project that its maker deletes leaves the feed', async ({ phone }) => {
  await phone.launchApp(maker);
  await phone.getButton(/^Garter scarf by/).click();

  await phone.getButton('More options').click();
  await phone.getButton('Delete project').click();
  await phone.getButton('Delete').click();

  await expect(getCards(phone)).toHaveText([/Sølje yoke/]);
});
