import { secondsInDay } from 'date-fns/constants';
import { publishProject, uploadPhoto } from '../support/project-fixtures.ts';
import { buildStashYarn } from '../support/stash-fixtures.ts';
import { expect, test } from './support/fixtures.ts';
import {
  addPhotos,
  addTypedYarn,
  fillProjectDetails,
} from './support/publish-form.ts';

const TITLE = 'First snow mittens';
const CARD_NAME = /^First snow mittens by /;
const DRAFT_ROW_NAME = /^First snow mittens Draft/;

async function fillNewDraft(phone, unit) {
  await phone.getButton('Publish a project').click();
  await addPhotos(phone, 2);
  await fillProjectDetails(phone, TITLE);
  await addTypedYarn(phone, unit);
}

async function publishDraft(phone) {
  await phone.getButton('Publish').click();
  await expect(phone.getButton('More options')).toBeVisible();
}

/** Publishes the project and opens its edit form. Returns the photos' URLs. */
async function editProjectWithTwoPhotos(phone, user) {
  const photoUrls = [
    (await uploadPhoto(user)).url,
    (await uploadPhoto(user, { color: '#B0502B' })).url,
  ];
  const project = await publishProject(user, { photoUrls });
  await phone.launchApp(user, `projects/${project.id}`);
  await phone.getButton('More options').click();
  await phone.getButton('Edit project').click();
  return photoUrls;
}

async function getOnlyProject(user) {
  const { items } = (await user.get('/projects')).body;
  expect(items).toHaveLength(1);
  return (await user.get(`/projects/${items[0].id}`)).body;
}

test('acceptance check 3: a project with 2 photos and needle size 4.5 appears in the feed and on the profile', async ({
  server,
  phone,
}) => {
  await phone.launchApp(await server.createUser());
  await fillNewDraft(phone, 'Meters');
  await phone.expectAccessible();

  await publishDraft(phone);

  await expect(phone.getText('1 / 2')).toBeVisible();
  await expect(phone.getText('4.5 mm · US 7')).toBeVisible();
  await expect(phone.getText('Worsted · 100% wool · 1,094 m')).toBeVisible();
  await phone.getButton('Back').click();
  await expect(phone.getButton(CARD_NAME)).toBeVisible();
  await phone.openTab('Profile');
  await expect(phone.getButton('Settings')).toBeVisible();
  await expect(phone.getButton(CARD_NAME)).toBeVisible();
  await expect(phone.getButton(DRAFT_ROW_NAME)).toBeHidden();
});

test('a project is published with its proposed kind, details, grams and held yarns', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  await user.post(
    '/stash',
    buildStashYarn({
      brand: 'Skerry Mill',
      name: 'Croft',
      colorName: 'Gorse',
      yardsPerSkein: 200,
      gramsPerSkein: 50,
      skeins: 3,
    }),
  );
  await phone.launchApp(user);
  await fillNewDraft(phone);

  await phone.getButton('From my stash').click();
  await page.getByRole('dialog').getByText('Gorse').click();
  await page.getByRole('radio', { name: 'Grams' }).click();
  await phone.getField('Weight in grams').fill('75');
  await phone.getField('Yarn name').fill('sker');
  await phone.getButton('Skerry Mill Croft').click();
  await phone.getField('Color name').fill('Peat');
  await phone.getButton('Add yarn').click();
  await page.getByRole('switch', { name: /^Yarns held together/ }).click();
  await page.getByRole('radio', { name: /^Bulky/ }).click();
  await phone.getButton(/^More details/).click();
  await page.getByRole('checkbox', { name: 'Child' }).click();
  await page.getByRole('checkbox', { name: 'Cables' }).click();
  await phone.getField('Size made').fill('6 years');
  await phone.getButton('Add a size').click();
  await phone.getText('4.0 mm · US 6').click();
  await publishDraft(phone);

  await expect(phone.getText('Child · 6 years')).toBeVisible();
  expect(await getOnlyProject(user)).toMatchObject({
    category: 'mittens',
    techniques: ['cables'],
    otherNeedlesMm: [4],
    yarnWeight: 'bulky',
    // The second yarn was retyped as another color, so it is not the stash's.
    yarns: [
      {},
      { name: 'Skerry Mill Croft', yardsNeeded: 300, stashYarnId: null },
    ],
  });
});

test('acceptance check 4: needle size 30 disables Publish and shows the range', async ({
  server,
  phone,
}) => {
  await phone.launchApp(await server.createUser());
  await phone.getButton('Publish a project').click();

  await phone.getField('Needle size').fill('30');

  await expect(phone.getText('Enter 2.0–25.0 mm')).toBeVisible();
  await expect(phone.getButton('Publish')).toBeDisabled();
  await phone.getField('Needle size').fill('4,5');
  await expect(phone.getButton('Publish')).toBeEnabled();
});

test('the 11th publish in an hour shows "Try again later" and keeps the draft', async ({
  server,
  phone,
}) => {
  const user = await server.createUser();
  await Promise.all(Array.from({ length: 10 }, () => publishProject(user)));
  await phone.launchApp(user);
  await fillNewDraft(phone);

  await phone.getButton('Publish').click();

  await expect(phone.getText('Try again later')).toBeVisible();
  await phone.getButton('Close').click();
  await phone.openTab('Profile');
  await expect(phone.getButton(DRAFT_ROW_NAME)).toBeVisible();
});

test('a draft keeps its photos across a restart and publishes after its uploads expired', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  await phone.launchApp(user);
  const firstUpload = page.waitForResponse(
    response =>
      response.url().includes('/media?') &&
      response.request().method() === 'POST',
  );
  await fillNewDraft(phone);
  const { url: expiredUrl } = await (await firstUpload).json();
  await server.advanceClock(2 * secondsInDay, user);
  await server.runSweeps();

  await phone.restartApp();
  await phone.openTab('Profile');
  await phone.getButton(DRAFT_ROW_NAME).click();

  await expect(phone.getButton('Photo 2 of 2').locator('img')).toHaveJSProperty(
    'naturalWidth',
    640,
  );
  await publishDraft(phone);
  const { photos } = await getOnlyProject(user);
  expect(photos).toHaveLength(2);
  expect(photos.map(photo => photo.url)).not.toContain(expiredUrl);
});

test('publishing again after a lost response stores one project with the latest changes', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  await phone.launchApp(user);
  await fillNewDraft(phone);
  await page.route(
    '**/projects',
    route => route.fetch().then(() => route.abort()),
    { times: 3 },
  );
  await phone.getButton('Publish').click();
  await expect(phone.getText('No connection')).toBeVisible();

  await phone.getField('Title').fill('Second snow mittens');
  await publishDraft(phone);

  expect((await getOnlyProject(user)).title).toBe('Second snow mittens');
});

test('a denied camera permission links to settings and leaves the library working', async ({
  server,
  phone,
}) => {
  await phone.launchApp(await server.createUser());
  await phone.setDeviceSetting('cameraDenied', true);
  await phone.getButton('Publish a project').click();

  await phone.getButton('Add photos').click();
  await phone.getButton('Take a photo').click();

  await expect(phone.getText('Camera access is off')).toBeVisible();
  await phone.getButton('Open Settings').click();
  await expect(phone.getText('System settings')).toBeVisible();
  await phone.getButton('Done').click();
  await addPhotos(phone, 1);
  await expect(phone.getButton('Photo 1 of 1')).toBeVisible();
});

test('the maker edits the title and changes the cover', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  const photoUrls = await editProjectWithTwoPhotos(phone, user);

  await phone.getField('Title').fill(TITLE);
  await phone.getButton('Photo 2 of 2').click();
  await phone.getButton('Make cover').click();
  await phone.getButton('Save changes').click();

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
  expect((await getOnlyProject(user)).cover.url).toBe(photoUrls[1]);
});

test('dragging a photo after a long press reorders it', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  const photoUrls = await editProjectWithTwoPhotos(phone, user);
  await phone.getButton('Save changes').waitFor();
  const tile = phone.getButton('Photo 2 of 2');
  await tile.hover();
  const { x, y, width } = await tile.boundingBox();

  await page.mouse.down();
  await expect
    .poll(async () => (await tile.boundingBox()).width)
    .toBeGreaterThan(width);
  await page.mouse.move(x - width / 2, y + width / 2, { steps: 5 });
  await page.mouse.up();
  await phone.getButton('Save changes').click();

  await expect
    .poll(async () => (await getOnlyProject(user)).cover.url)
    .toBe(photoUrls[1]);
});
