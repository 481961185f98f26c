import {
  buildProjectYarn,
  publishProject,
} from '../support/project-fixtures.ts';
import { createStashYarn } from '../support/stash-fixtures.ts';
import { expect, test } from './support/fixtures.ts';
import { addPhotos } from './support/publish-form.ts';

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

  await expect(phone.getText('Harbor hat')).toBeVisible();
  await expect(phone.getText('Close match')).toBeVisible();
  await expect(phone.getText('Uses 350 yd of your 400 yd')).toBeVisible();
  await expect(phone.getText('Red mittens')).toBeHidden();

  await phone.getText('Harbor hat').click();
  await expect(phone.getText('In stash')).toBeVisible();
});

test('an imported yarn leads to a suggestion, a draft, a published project and a deduction', async ({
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
  await phone.getButton('Publish a project').click();
  await phone.getField('Title').fill('Earlier draft');
  await phone.restartApp();

  await phone.openTab('Stash');
  await phone.getButton('Import a stash').click();
  await phone.pickFiles(phone.getButton('Choose a file'), {
    name: 'stash.csv',
    mimeType: 'text/csv',
    buffer,
  });
  await phone.getButton('Import 1 yarn').click();
  await phone.getButton('Suggest projects').click();
  await expect(
    phone.getText(/Uses 350 yd of your 400 yd\s+Color guessed/),
  ).toBeVisible();

  await phone.getButton('Make Watch cap from my stash').click();
  await phone.getButton('Start a draft').click();
  await phone.getField('Title').fill('My watch cap');
  await addPhotos(phone, 1);
  await phone.getButton('Publish').click();
  await expect(phone.getText('By Ada Quill')).toBeVisible();

  await phone.restartApp();
  await phone.openTab('Stash');
  await expect(phone.getButton(/^Navy.*50 yd.*0\.25 skeins/)).toBeVisible();
  await phone.openTab('Profile');
  await expect(phone.getText('Earlier draft')).toBeVisible();
});

test('an empty mode offers the next, where the member replaces the missing yarn', async ({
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
    skeins: 1,
  });
  await publishProject(maker, {
    title: 'Striped cowl',
    yarns: [buildProjectYarn(), RED_YARN],
  });

  await phone.launchApp(user, 'suggestions');
  await phone.getButton('Try “One yarn short”').click();
  await expect(phone.getText('Rowanberry')).toBeVisible();
  await expect(phone.getText('90 yd · Worsted')).toBeVisible();

  await phone.getButton('Make Striped cowl from my stash').click();
  await expect(phone.getText('In your yarn')).toBeVisible();
  await phone.getButton(/^Rose/).click();
  await page.getByRole('radio', { name: 'Fleece' }).click();
  await phone.getButton('Start a draft').click();

  await expect(phone.getField('Title')).toHaveValue('Striped cowl');
  await expect(phone.getText('Fleece')).toBeVisible();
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
  await expect(
    phone.getText('Together they need 30 yd more than you have.'),
  ).toBeVisible();
  await expect(phone.getText('Red basket')).toBeHidden();

  await phone.getButton('Remove With Midnight').click();
  await phone.getButton('Filters').click();
  await page.getByRole('checkbox', { name: 'Crochet' }).click();
  await phone.getButton('Show projects').click();
  await expect(phone.getText('Red basket')).toBeVisible();
  await expect(phone.getText('Two blues')).toBeHidden();
});

test('suggestions for one yarn widen to the whole stash once publishing uses it up', async ({
  server,
  phone,
}) => {
  const [maker, user] = await server.createUsers(2);
  await createStashYarn(user, { colorName: 'Midnight' });
  await createStashYarn(user, {
    colorName: 'Red',
    colorHex: RED_YARN.colorHex,
    yardsPerSkein: RED_YARN.yardsNeeded,
    skeins: 1,
  });
  await publishProject(maker, { title: 'Harbor hat' });
  await publishProject(maker, { title: 'Red basket', yarns: [RED_YARN] });
  await phone.launchApp(user, 'stash');
  await phone.getButton(/^Red.*90 yd/).click();
  await phone.getButton('What can I make with this?').click();
  await phone.getButton('Make Red basket from my stash').click();
  await phone.getButton('Start a draft').click();
  await addPhotos(phone, 1);

  await phone.getButton('Publish').click();
  await phone.getButton('Back').click();

  await expect(phone.getButton('Make Harbor hat from my stash')).toBeVisible();
});
