import { getBody } from '../support/api-client.ts';
import {
  buildStashYarn,
  createStashYarn,
  listStashYarns,
} from '../support/stash-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

test('a member logs a leftover, another color of it, and more of the same lot despite lost answers', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  async function chooseColor(name: string) {
    await phone.getButton('Color: Choose').click();
    await page.getByRole('radio', { name }).click();
    await phone.getButton('Use this color').click();
  }

  await phone.launchApp(user, 'stash');
  await expect(phone.getText('Log your first yarn')).toBeVisible();
  await phone.getButton('Log a yarn').click();
  await chooseColor('Navy');
  await expect(phone.getField('Color name')).toHaveValue('Navy');
  await page.getByRole('radio', { name: 'Fingering 4 ply' }).click();
  await phone.getText('75% wool, 25% nylon').click();
  await phone.getField('Length per skein').fill('420');
  await phone.getButton('Weigh a leftover').click();
  await phone.getField('A full skein').fill('113');
  await phone.getField('What’s left').fill('80');
  await expect(phone.getText('297 yd · 0.71 skeins')).toBeVisible();
  await phone.getButton('Use this amount').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await phone.getButton('Save + another color').click();

  await chooseColor('Mustard');
  await phone.getButton('Save + another color').click();

  await chooseColor('Navy');
  await page.route(
    '**/additions/*',
    route => route.fetch().then(() => route.abort()),
    { times: 3 },
  );
  await phone.getButton('Save yarn').click();
  await phone.getButton('Add 1 skein to it').click();
  await phone.getText('No connection').waitFor();
  await phone.getButton('Save yarn').click();
  await phone.getButton('Add 1 skein to it').click();

  await expect(phone.getText('2 yarns')).toBeVisible();
  await expect(phone.getButton(/^Navy.*717 yd/)).toBeVisible();
  expect(await listStashYarns(user)).toMatchObject([
    {
      colorName: 'Mustard',
      skeins: 1,
      yardsPerSkein: 420,
      fiber: { wool: 75, nylon: 25 },
    },
    { colorName: 'Navy', skeins: 1 + 80 / 113 },
  ]);
});

test('an edit keeps a guessed color a guess, and a deletion can be undone', async ({
  server,
  phone,
}) => {
  const user = await server.createUser();
  await getBody(
    user.post('/stash/import', {
      yarns: [buildStashYarn({ colorGuessed: true })],
    }),
  );
  await phone.launchApp(user, 'stash');

  await phone.getButton(/^Midnight/).click();
  await phone.getButton('Edit yarn').click();
  await phone.getField('Skeins').fill('3,5');
  await phone.getText('100% merino').click();
  await phone.getButton('Save changes').click();
  await expect(phone.getText('3.5 skeins')).toBeVisible();

  await phone.getButton('Yarn options').click();
  await phone.getButton('Delete yarn').click();
  await expect(phone.getText('Log your first yarn')).toBeVisible();
  await phone.getButton('Undo').click();

  await expect(
    phone.getButton(/^Midnight.*Color guessed.*700 yd/),
  ).toBeVisible();
  expect((await listStashYarns(user))[0].fiber).toEqual({ merino: 100 });
});

test('the stash can be searched and filtered offline after a restart', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  await createStashYarn(user, { name: 'Sølje' });
  await createStashYarn(user, {
    name: 'Sølje',
    colorName: 'Poppy',
    weight: 'lace',
  });
  await createStashYarn(user, { name: 'Tweed', weight: 'lace' });
  await phone.launchApp(user, 'stash');
  await expect(phone.getText('3 yarns')).toBeVisible();

  await phone.goOffline();
  await phone.restartApp();
  await phone.openTab('Stash');
  await page
    .getByRole('searchbox', { name: 'Search your stash' })
    .fill('solje');
  await expect(phone.getText('2 of 3 yarns')).toBeVisible();
  await phone.getButton('Filter and sort').click();
  await page.getByRole('checkbox', { name: 'Lace' }).click();
  await phone.getButton('Show 1 yarn').click();
  await expect(phone.getButton(/Sølje/)).toHaveText(/^Poppy/);
});

test('a yarn completes from the stash, has several colors, and keeps the photo that its color came from', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  const line = {
    brand: 'Hill Farm',
    name: 'Tweed',
    weight: 'dk',
    fiber: { alpaca: 100 },
    yardsPerSkein: 191,
    gramsPerSkein: 50,
  };
  await createStashYarn(user, line);
  await phone.launchApp(user, 'stash');
  await phone.getButton('Add a yarn').click();

  await phone.getField('Brand').fill('hil');
  await phone.getButton('Hill Farm Tweed · DK').click();
  await phone.getButton('Color: Choose').click();
  await page.getByRole('radio', { name: 'Photo' }).click();
  await phone.getButton('Take or choose a photo').click();
  await phone.pickPhotos(phone.getButton('Take a photo'));
  // A tap counts only once the photo's pixels have been read.
  await expect(async () => {
    await page.getByRole('img', { name: 'Photo to pick colors from' }).click();
    expect(await phone.getField('Color code').inputValue()).toMatch(/^#/);
  }).toPass();
  await phone.getButton('Use this color').click();
  await page.getByRole('radio', { name: 'Speckled' }).click();
  await phone.getButton('Add a color').click();
  await page.getByRole('radio', { name: 'Navy' }).click();
  await phone.getButton('Use this color').click();
  await phone.getButton('Save yarn').click();

  await expect(phone.getText('2 yarns')).toBeVisible();
  expect((await listStashYarns(user))[0]).toMatchObject({
    ...line,
    colorPattern: 'speckled',
    extraColorHexes: ['#1C2A4D'],
    photoUrl: expect.any(String),
  });
});

test('a member filters the stash, moves what is shown, and undoes deleting it', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  await createStashYarn(user);
  await createStashYarn(user, { colorName: 'Poppy' });
  await createStashYarn(user, { colorName: 'Straw', fiber: { cotton: 100 } });
  await phone.launchApp(user, 'stash');
  await phone.getButton('Filter and sort').click();
  await page.getByRole('checkbox', { name: 'Wool' }).click();
  await phone.getButton('Show 2 yarns').click();
  async function selectAll() {
    await phone.getButton('Stash options').click();
    await phone.getButton(/^Select yarns/).click();
    await phone.getButton('Select all').click();
  }

  await selectAll();
  await phone.getButton('Edit').click();
  await phone.getField('Kept in').fill('Attic');
  await phone.getButton('Save changes').click();
  await selectAll();
  await phone.getButton('Delete').click();
  await phone.getButton('Delete 2 yarns').click();
  await phone.getText('0 of 1 yarn').waitFor();
  await phone.getButton('Undo').click();

  await phone.getText('2 of 3 yarns').waitFor();
  expect((await listStashYarns(user)).map(yarn => yarn.location)).toEqual([
    '',
    'Attic',
    'Attic',
  ]);
});

test('a yarn corrected after a lost response is stored once, as corrected', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  await phone.launchApp(user, 'stash');
  await phone.getButton('Log a yarn').click();
  await phone.getButton('Color: Choose').click();
  await page.getByRole('radio', { name: 'Navy' }).click();
  await phone.getButton('Use this color').click();
  await page.getByRole('radio', { name: 'Fingering 4 ply' }).click();
  await phone.getField('Length per skein').fill('420');
  await page.route(
    '**/stash',
    route => route.fetch().then(() => route.abort()),
    { times: 3 },
  );
  await phone.getButton('Save yarn').click();
  await expect(phone.getText('No connection')).toBeVisible();

  await phone.getField('Skeins').fill('3');
  await phone.getButton('Save yarn').click();

  await expect(phone.getText('Navy is in your stash')).toBeVisible();
  expect(await listStashYarns(user)).toMatchObject([{ skeins: 3 }]);
});
