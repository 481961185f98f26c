import { getBody } from '../support/api-client.ts';
import { createEntry, getYarnAmounts } from '../support/notebook-fixtures.ts';
import {
  buildProjectYarn,
  publishProject,
} from '../support/project-fixtures.ts';
import { createStashYarn, listStashYarns } from '../support/stash-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

async function listEntries(user) {
  return (await getBody(user.get('/notebook'))).items;
}

test('a suggestion is queued, knitted offline, weighed, finished and published', async ({
  server,
  phone,
  page,
}) => {
  test.slow();
  const [maker, user] = await server.createUsers(2);
  const yarn = await createStashYarn(user, { gramsPerSkein: 100 });
  await publishProject(maker, { patternName: 'Night Watch', category: 'hat' });
  const expectStash = (totalYards, reservedYards) =>
    expect
      .poll(() => getYarnAmounts(user, yarn))
      .toEqual({ totalYards, reservedYards });

  await test.step('queue', async () => {
    await phone.launchApp(user, 'suggestions');
    await phone
      .getButton(/ from my stash$/)
      .first()
      .click();
    await phone.getButton(/^Add to queue/).click();
    await expect(phone.getText('350 yd set aside')).toBeVisible();
    await expectStash(400, 350);
  });

  await test.step('cast on, with a goal and a reminder', async () => {
    await phone.getButton('Cast on').click();
    await phone.getButton('Edit Rows: 0').click();
    await phone.getField('Goal').fill('10');
    await page.getByRole('switch', { name: /progress bar/ }).click();
    await phone.getButton('Add a reminder').click();
    await phone.getField('Remind me to').fill('Decrease');
    await phone.getField('Starting on row').fill('5');
    await phone.getButton('Done').click();
    await phone.getButton('Save counter').click();
    await expect(page.locator('body[data-awake]')).toBeAttached();
  });

  await test.step('count offline across a restart', async () => {
    await phone.goOffline();
    await phone.getButton('Add one to Rows').click({ clickCount: 3 });
    await expect(phone.getText('Decrease in 2 rows')).toBeVisible();
    await phone.restartApp();
    await phone.getButton('Add one to Rows of Harbor hat').dblclick();
    await phone.getButton('Harbor hat, Row 5 · Decrease').click();
    await expect(phone.getText('This row: Decrease')).toBeVisible();
  });

  await test.step('write in the journal and weigh, still offline', async () => {
    await phone.getButton('Add a note').click();
    await phone.getField('Note').fill('A surprise for Dad');
    await phone.getButton('Add a photo').click();
    await phone.pickPhotos(phone.getButton('Choose from library'));
    await phone.getButton('Change photo').waitFor();
    await phone.getButton('Save note').click();
    await phone.getButton('Weigh').click();
    await phone.getField('On the scale').fill('20');
    await phone.getField('Plus whole skeins').fill('1');
    await phone.getButton('Save weight').click();
    await expect(phone.getButton(/about 40 g left/)).toBeVisible();
    await phone.goOnline();
    await expect
      .poll(() => listEntries(user))
      .toMatchObject([{ progress: 50, counters: [{ count: 5 }] }]);
    await expectStash(400, 350);
  });

  await test.step('finish by weighing what is left', async () => {
    await phone.getButton('Finish').click();
    await phone.getButton('Weigh what’s left').click();
    await phone.getField('What’s left').fill('45');
    await phone.getButton('Use this amount').click();
    await phone.getButton('Mark as finished').click();
    await expect(phone.getText('310 yd used')).toBeVisible();
    await expectStash(90, 0);
  });

  await test.step('publish', async () => {
    await phone.getButton('Publish').click();
    await phone.getButton('Continue to the draft').click();
    await expect(phone.getField('Title')).toHaveValue('Harbor hat');
    await phone.getButton('Publish').click();
    await expect(phone.getButton('Make this')).toBeVisible();
    const [entry] = await listEntries(user);
    expect(
      await getBody(maker.get(`/projects/${entry.publishedProjectId}`)),
    ).toMatchObject({
      patternName: 'Night Watch',
      category: 'hat',
      patternNotes: '',
      totalYards: 310,
    });
    await expectStash(90, 0);
  });
});

test('a queue is filled, reordered and shopped for', async ({
  server,
  phone,
  page,
}) => {
  const [maker, user] = await server.createUsers(2);
  const project = await publishProject(maker, {
    yarns: [buildProjectYarn({ colorName: 'Navy' })],
  });
  await createEntry(user, { title: 'Socks', status: 'queued' });

  await phone.launchApp(user, `projects/${project.id}`);
  await phone.getButton('Make this').click();
  await phone.getButton(/^Add to queue/).click();
  await phone.getButton('Back').click();
  await phone.openTab('Profile');
  await phone.getButton(/^Notebook/).click();

  await phone.getButton('Reorder Harbor hat').hover();
  const row = phone.getButton(/^Harbor hat/);
  const { x, y, width } = await row.boundingBox();
  await page.mouse.down();
  await expect
    .poll(async () => (await row.boundingBox()).width)
    .toBeGreaterThan(width);
  await page.mouse.move(x + width, y - 40, { steps: 10 });
  await page.mouse.up();
  await expect
    .poll(() => listEntries(user))
    .toMatchObject([{ title: 'Harbor hat' }, { title: 'Socks' }]);

  await phone.getButton('Reorder Socks').click({ delay: 400 });
  await phone.getButton('Move up').click();
  await expect
    .poll(async () => (await listEntries(user))[0].title)
    .toBe('Socks');

  await phone.getButton('Shopping list · 1').click();
  await page.getByRole('checkbox', { name: /^350 yd of Navy/ }).click();
  await phone.getField('Length per skein').fill('200');
  await phone.getField('Skeins bought').fill('2');
  await phone.getButton('Add to my stash').click();
  await expect(phone.getText('Nothing to buy')).toBeVisible();
  await expect
    .poll(() => listStashYarns(user))
    .toMatchObject([{ colorName: 'Navy', skeins: 2, reservedYards: 350 }]);
});

test('past work needs only titles, and a move is undone', async ({
  server,
  phone,
}) => {
  const user = await server.createUser({ verified: false });
  await phone.launchApp(user, 'notebook');
  await phone.getButton('Add to your notebook').click();
  await phone.getButton(/^Past work/).click();
  await phone.getButton('Choose photos').click();
  await phone.pickPhotos(phone.getButton('Choose from library'), 2);
  await phone.getField('Title of photo 1').fill('First scarf');
  await phone.getField('Title of photo 2').fill('Wedding shawl');
  await phone.getButton('Add 2 finished entries').click();

  await phone.getButton(/^First scarf/).click();
  await phone.getButton('Entry options').click();
  await phone.getButton(/^Frog it/).click();
  await phone.getButton('Take it up again').waitFor();
  await phone.getButton('Undo').click();

  await expect(phone.getButton('Publish')).toBeVisible();
  const expected = {
    status: 'finished',
    finishedOn: null,
    photo: { url: expect.any(String) },
  };
  await expect
    .poll(() => listEntries(user))
    .toMatchObject([expected, expected]);
});
