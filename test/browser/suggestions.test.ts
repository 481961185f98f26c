import { getBody } from '../support/api-client.ts';
import {
  buildProjectYarn,
  publishProject,
} from '../support/project-fixtures.ts';
import { createStashYarn, listStashYarns } from '../support/stash-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

const RED_YARN = buildProjectYarn({
  colorHex: '#C0222F',
  colorName: 'Rowanberry',
  yardsNeeded: 90,
});

test('acceptance check 6: a project that the stash covers is suggested', async ({
  server,
  phone,
}) => {
  const [maker, user] = await server.createUsers(2);
  await createStashYarn(user, {
    weight: 'worsted',
    colorHex: '#1F4E79',
    skeins: 2,
    yardsPerSkein: 200,
  });
  await publishProject(maker, {
    title: 'Harbor hat',
    yarns: [
      buildProjectYarn({
        weight: 'worsted',
        colorHex: '#224F7A',
        yardsNeeded: 350,
      }),
    ],
  });
  await publishProject(maker, { title: 'Red mittens', yarns: [RED_YARN] });

  await phone.launchApp(user);
  await phone.openTab('Stash');
  await phone.getButton('Suggest projects').click();

  await expect(phone.getButton('Make Harbor hat from my stash')).toBeVisible();
  await expect(phone.getButton('Harbor hat In Midnight')).toBeVisible();
  await expect(phone.getText('Close match')).toBeVisible();
  await expect(phone.getText('Wool · 350 yd of your 400 yd')).toBeVisible();
  await expect(phone.getButton('Make Red mittens from my stash')).toBeHidden();

  await phone.getButton(/Harbor hat Knit/).click();
  await phone.getButton(/^In stash: Midnight/).click();
  await expect(phone.getButton('What can I make with this?')).toBeVisible();
});

test('an imported yarn leads to a suggestion that asks for its fiber, and on to the notebook', async ({
  server,
  phone,
}) => {
  const [maker, user] = await server.createUsers(2);
  await publishProject(maker, {
    title: 'Watch cap',
    patternName: 'Night Watch',
    patternDesigner: 'Ada Quill',
    yarns: [buildProjectYarn({ colorHex: '#1C2A4D', yardsNeeded: 350 })],
  });
  const buffer = Buffer.from(
    'Yarn,Color,Weight,Yards per skein,Skeins\nQuayside,Navy,Worsted,200,2\n',
  );

  await phone.launchApp(user);
  await phone.openTab('Stash');
  await phone.getButton('Import from Ravelry or a spreadsheet').click();
  await phone.pickFiles(phone.getButton('Choose a file'), {
    name: 'stash.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await phone.getButton('Import 1 yarn').click();
  await phone.getButton('Suggest projects').click();
  await expect(
    phone.getText('350 yd of your 400 yd · Color guessed'),
  ).toBeVisible();
  await expect(
    phone.getText('Check its fiber: the maker used wool'),
  ).toBeVisible();

  await phone.getButton('Make Watch cap from my stash').click();
  await phone.getButton('Cast on').click();
  await expect
    .poll(() => listStashYarns(user))
    .toMatchObject([{ reservedYards: 350 }]);
});

test('an empty mode offers the next, where the member resizes and replaces the missing yarn', async ({
  server,
  phone,
  page,
}) => {
  const [maker, user] = await server.createUsers(2);
  await createStashYarn(user, { colorName: 'Midnight' });
  await createStashYarn(user, {
    colorName: 'Rose',
    colorHex: '#D4688B',
    skeins: 1,
  });
  await createStashYarn(user, {
    colorName: 'Fleece',
    colorHex: '#EFE6D2',
    weight: 'sport',
  });
  await publishProject(maker, {
    title: 'Striped cowl',
    yarns: [buildProjectYarn(), RED_YARN],
  });

  await phone.launchApp(user, 'suggestions');
  await phone.getButton('Try “One yarn short”').click();
  await expect(phone.getText('Rowanberry')).toBeVisible();
  await expect(phone.getText('90 yd · Worsted · Wool')).toBeVisible();

  await phone.getButton('Make Striped cowl from my stash').click();
  await phone.getButton(/^Rowanberry.*To buy/).click();
  await page.getByRole('radio', { name: /^Fleece.*Held double/ }).click();
  await expect(phone.getText(/Swatch first/)).toBeVisible();
  await page.getByRole('radio', { name: 'My own' }).click();
  await phone.getField('Length of the main yarn').fill('420');
  await phone.getButton('Use these lengths').click();
  await expect(phone.getText('20 yd short')).toBeVisible();
  await phone.expectAccessible();
  await phone.getButton('Add to queue').click();

  await expect
    .poll(() => listStashYarns(user))
    .toMatchObject([
      { colorName: 'Fleece', reservedYards: 216 },
      { colorName: 'Rose', reservedYards: 0 },
      { colorName: 'Midnight', reservedYards: 420 },
    ]);
});

test('suggestions for one yarn show its shortfall and follow the filters', async ({
  server,
  phone,
  page,
}) => {
  const [maker, user] = await server.createUsers(2);
  await createStashYarn(user, { colorName: 'Midnight' });
  await createStashYarn(user, {
    colorName: 'Red',
    colorHex: RED_YARN.colorHex,
  });
  await publishProject(maker, {
    title: 'Two blues',
    yarns: [
      buildProjectYarn(),
      buildProjectYarn({ colorHex: '#1C4060', yardsNeeded: 80 }),
    ],
  });
  await publishProject(maker, {
    title: 'Red basket',
    craft: 'crochet',
    yarns: [RED_YARN],
  });

  await phone.launchApp(user);
  await phone.openTab('Stash');
  await phone.getButton(/^Midnight/).click();
  await phone.getButton('What can I make with this?').click();
  await expect(phone.getText('30 yd short')).toBeVisible();
  await expect(phone.getButton('Make Red basket from my stash')).toBeHidden();

  await phone.getButton('Remove With Midnight').click();
  await phone.getButton('Filters').click();
  await page.getByRole('checkbox', { name: 'Crochet' }).click();
  await phone.getButton('Show projects').click();
  await expect(phone.getButton('Make Red basket from my stash')).toBeVisible();
  await expect(phone.getText('Two blues')).toHaveCount(0);

  await page.getByRole('checkbox', { name: 'Socks' }).click();
  await expect(phone.getText('Nothing is ready to start')).toBeVisible();
});

test('yarn that is set aside counts only once the member includes it', async ({
  server,
  phone,
  page,
}) => {
  const [maker, user] = await server.createUsers(2);
  const yarn = await createStashYarn(user);
  await publishProject(maker, { title: 'Harbor hat' });
  await getBody(
    user.post('/notebook', {
      title: 'Mittens',
      status: 'queued',
      yarns: [buildProjectYarn({ stashYarnId: yarn.id })],
    }),
  );
  await phone.launchApp(user, 'suggestions');
  await expect(phone.getText('Nothing is ready to start')).toBeVisible();

  await page
    .getByRole('switch', { name: 'Include yarn that is set aside' })
    .click();

  await expect(phone.getText('Wool · 350 yd of your 400 yd')).toBeVisible();
});

test('the last suggestions show after a restart with no signal', async ({
  server,
  phone,
}) => {
  const [maker, user] = await server.createUsers(2);
  await createStashYarn(user, {
    colorHex: RED_YARN.colorHex,
    weight: RED_YARN.weight,
  });
  await publishProject(maker, { title: 'Red mittens', yarns: [RED_YARN] });
  const card = phone.getButton('Make Red mittens from my stash');
  await phone.launchApp(user, 'stash');
  await phone.getButton('Suggest projects').click();
  await card.waitFor();

  await phone.goOffline();
  await phone.restartApp();
  await phone.openTab('Stash');
  await phone.getButton('Suggest projects').click();

  await expect(card).toBeVisible();
});
