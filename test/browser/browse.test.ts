import { getBody } from '../support/api-client.ts';
import {
  buildProjectYarn,
  publishProject,
} from '../support/project-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

function getCards(phone) {
  return phone.getButton(/ by fernloop, /);
}

/** The list recycles its cells, so their order in the document is not their order on the screen. */
function getFirstCardName(phone) {
  return getCards(phone).evaluateAll(cards => {
    const getOffset = card =>
      card.getBoundingClientRect().x + card.getBoundingClientRect().y;
    return (
      cards.sort((first, second) => getOffset(first) - getOffset(second))[0]
        ?.ariaLabel ?? ''
    );
  });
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

test('craft, weight and swatch filters combine', async ({ phone, page }) => {
  const matchingYarn = { weight: 'lace', colorHex: '#B5502D' };
  for (const [title, craft, yarn] of [
    ['Rust doily', 'crochet', matchingYarn],
    ['Other craft', 'knit', matchingYarn],
    ['Other weight', 'crochet', { ...matchingYarn, weight: 'bulky' }],
    ['Other color', 'crochet', { ...matchingYarn, colorHex: '#1F4FB5' }],
  ]) {
    await publishProject(maker, {
      title,
      craft,
      yarns: [buildProjectYarn(yarn)],
    });
  }
  await phone.launchApp(viewer);

  await phone.getButton('Filters').click();
  for (const name of ['Crochet', /^Lace.*ply/, 'Rust']) {
    await page.getByRole('dialog').getByRole('checkbox', { name }).click();
  }
  await expect(phone.getText('1 project matches')).toBeVisible();
  await phone.getButton('Show projects').click();

  await expect(getCards(phone)).toHaveText([/Rust doily/]);
});

test('Newest puts a new project before a better liked one', async ({
  phone,
  page,
}) => {
  await publishProject(maker, { title: 'Latest socks' });
  await viewer.put(`/projects/${beginnerProject.id}/like`);
  await phone.launchApp(viewer);
  await expect.poll(() => getFirstCardName(phone)).toMatch(/^Garter scarf/);

  await page.getByRole('radio', { name: 'Newest' }).click();

  await expect.poll(() => getFirstCardName(phone)).toMatch(/^Latest socks/);
});

test('search corrects a typo, says what to drop, offers a maker and is remembered', async ({
  phone,
  page,
}) => {
  const searchField = page.getByRole('searchbox');
  await phone.launchApp(viewer);

  await searchField.fill('SOJLE');
  await expect(phone.getText('Showing results for “solje”')).toBeVisible();
  await expect(getCards(phone)).toHaveText([/Sølje yoke/]);

  await searchField.fill('teapot scarves');
  await phone.getButton('Search without “teapot”').click();
  await expect(getCards(phone)).toHaveText([/Garter scarf/]);

  await searchField.fill('fern');
  await phone.getButton(/^fernloop Maker/).click();
  await phone.getButton('Back').click();
  await searchField.fill('');
  await phone.getButton('fern').click();
  await expect(searchField).toHaveValue('fern');
});

test('Following and a kind chip narrow the feed, and an empty result says which filter to drop', async ({
  phone,
  page,
}) => {
  await publishProject(viewer, { title: 'Own hat', category: 'hat' });
  await viewer.put(`/follows/${maker.id}`);
  await phone.launchApp(viewer);

  await page.getByRole('checkbox', { name: 'Hats' }).click();
  await expect(phone.getButton(/^Own hat by /)).toBeVisible();
  await page.getByRole('radio', { name: 'Following' }).click();
  await expect(
    phone.getText('No projects match — loosen filters.'),
  ).toBeVisible();
  await phone.getButton('Show any kind').click();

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

test('a like on the project shows on its card, and an offline change stays', async ({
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
  await expect(heart).not.toBeChecked();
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

test('a reported comment reaches the moderators', async ({
  server,
  phone,
  page,
}) => {
  const comment = await getBody(
    maker.post(`/projects/${beginnerProject.id}/comments`, {
      body: 'Buy my yarn',
    }),
  );
  await phone.launchApp(viewer, `projects/${beginnerProject.id}`);

  await phone.getButton('Options for fernloop’s comment').click();
  await phone.getButton('Report comment').click();
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await phone.getButton('Send report').click();
  await phone.getText(/^Report sent/).waitFor();
  const moderator = await server.createUser({ moderator: true });
  expect((await moderator.get('/moderation/reports')).body.items).toMatchObject(
    [{ targetType: 'comment', targetId: comment.id }],
  );
});

test('blocking a maker from their project empties the feed of their work', async ({
  phone,
  page,
}) => {
  await phone.launchApp(viewer);
  await phone.getButton(/^Garter scarf by/).click();

  await phone.getButton('More options').click();
  await expect(phone.getButton('Report project')).toBeVisible();
  await phone.getButton('Block fernloop').click();
  await phone.getButton('Block').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(getCards(phone)).toHaveCount(0);
});

test('a project that its maker deletes leaves the feed', async ({ phone }) => {
  await phone.launchApp(maker);
  await phone.getButton(/^Garter scarf by/).click();

  await phone.getButton('More options').click();
  await phone.getButton('Delete project').click();
  await phone.getButton('Delete').click();

  await expect(getCards(phone)).toHaveText([/Sølje yoke/]);
});

test('the like button is dimmed while it is pressed', async ({ addPhone }) => {
  const phone = await addPhone({ reducedMotion: 'no-preference' });
  await phone.launchApp(viewer);
  const button = phone.page.getByRole('checkbox', { name: /^Like Garter/ });
  await button.hover();

  await phone.page.mouse.down();
  await expect(button).toHaveCSS('opacity', '0.75');
  await phone.page.mouse.up();

  await expect(button).toHaveCSS('transition-duration', /^0.26s/);
  await expect(button).toHaveCSS('opacity', '1');
});
