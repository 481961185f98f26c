import { secondsInDay } from 'date-fns/constants';
import { getBody } from '../support/api-client.ts';
import {
  createKal,
  getDay,
  insertHostMessages,
  listKalIds,
} from '../support/kal-fixtures.ts';
import { addPattern } from '../support/pattern-fixtures.ts';
import { createStashYarn } from '../support/stash-fixtures.ts';
import { expect, test } from './support/fixtures.ts';
import { chooseHostTool, postMilestone } from './support/flows.ts';

const selectRadio = (phone, name) =>
  phone.page.getByRole('radio', { name }).click();
const fillLength = (phone, color, yards) =>
  phone.page
    .getByRole('group', { name: color })
    .getByRole('textbox', { name: /^Length/ })
    .fill(yards);

test('a host and two members at different clues go from kit to draw', async ({
  server,
  phone: hostPhone,
  addPhone,
}) => {
  test.slow();
  const [host, leader, follower] = await server.createUsers(3);
  const [leaderPhone, followerPhone] = [await addPhone(), await addPhone()];
  const pattern = await addPattern(server, host);
  for (const [colorName, colorHex] of [
    ['Ink', '#232D48'],
    ['Spruce', '#27503F'],
    ['Mist', '#DDD6DE'],
  ]) {
    await createStashYarn(leader, {
      colorName,
      colorHex,
      weight: 'fingering',
      yardsPerSkein: 400,
      skeins: 1,
    });
  }
  let kalId;

  await test.step('the host sets up a yarn list and two weekly clues', async () => {
    await hostPhone.launchApp(host, 'kals');
    await hostPhone.getButton('Start a KAL').click();
    await hostPhone.getField('Name').fill('Lantern mystery');
    await hostPhone.page.getByRole('switch', { name: 'Mystery KAL' }).click();
    await hostPhone.getButton('Create KAL').click();

    await chooseHostTool(hostPhone, 'Yarn list');
    for (const color of ['Color A', 'Color B']) {
      await hostPhone.getButton('Add a color').click();
      await fillLength(hostPhone, color, '300');
    }
    await hostPhone.getButton('A and B').click();
    await hostPhone.getButton(/^Strong contrast/).click();
    await hostPhone.getButton('Save').click();

    await hostPhone.getButton(/^Add a run of clues/).click();
    await hostPhone.getField('How many').fill('2');
    await hostPhone.getButton('Add them').click();
    await selectRadio(hostPhone, 'Clues');
    await hostPhone.getButton(/^Clue 2/).click();
    await hostPhone.getButton('Edit clue').click();
    await hostPhone.getField('Title').fill('The owls');
    await hostPhone.getField('Target').fill('40');
    await expect(
      hostPhone.getText(/comes earlier, and already reaches 50%/),
    ).toBeVisible();
    await hostPhone.getField('Target').fill('100');
    await hostPhone.getButton('Add a PDF or chart').click();
    await hostPhone.getButton(new RegExp(`^${pattern.title}`)).click();
    await hostPhone.getButton('I have the right').click();
    await hostPhone.getButton('Save').click();
    await expect(hostPhone.getButton(/^Open the pattern/)).toBeVisible();
    await hostPhone.getButton('Back').click();
    [kalId] = await listKalIds(host, 'scope=mine');
    await getBody(
      host.patch(`/kals/${kalId}`, { finishByDate: getDay(server, 7) }),
    );
  });

  await test.step('the host views it as a member on the first clue', async () => {
    await chooseHostTool(hostPhone, 'View as a member');
    await selectRadio(hostPhone, /^Clue 1/);
    await expect(hostPhone.getText('Viewing as a member')).toBeVisible();
    await expect(hostPhone.getText('The owls')).toBeHidden();
    await hostPhone.getButton('Close').click();
    await expect(hostPhone.getText('The owls')).toBeVisible();
  });

  await test.step('one member joins with a kit, and one without', async () => {
    await leaderPhone.launchApp(leader, `kals/${kalId}`);
    await leaderPhone.getButton('Pick my kit').click();
    await expect(leaderPhone.getText('As asked')).toBeVisible();
    await leaderPhone.getButton('Join with this kit').click();
    await expect
      .poll(async () => (await getBody(leader.get('/stash'))).items)
      .toContainEqual(
        expect.objectContaining({ colorName: 'Mist', reservedYards: 300 }),
      );

    await followerPhone.launchApp(follower, `kals/${kalId}`);
    await followerPhone.getButton('Join this KAL').click();
    await expect(hostPhone.getText(/3 makers$/)).toBeVisible();
  });

  await test.step('the second clue opens on its day', async () => {
    await leaderPhone.getButton('I finished this clue').click();
    await expect(leaderPhone.getText(/Unlocks in 7 days/)).toBeVisible();
    await expect(hostPhone.getText('1 of 3 reached this')).toBeVisible();
    await server.advanceClock(7 * secondsInDay);
    await server.runSweeps();
    await leaderPhone.getButton(/^Open the pattern/).click();
    await expect(
      leaderPhone.page.getByRole('img', { name: /Part 1/ }),
    ).toBeVisible();
    await leaderPhone.getButton('Back').click();
  });

  await test.step('a photo of it is covered for the member who is behind', async () => {
    await selectRadio(leaderPhone, /^Chat/);
    await leaderPhone.getButton('Add a photo').click();
    await leaderPhone.pickPhotos(leaderPhone.getButton(/^Choose/));
    await expect(leaderPhone.getButton('Topic: Clue 2')).toBeVisible();
    await leaderPhone.getField('Message').fill('It has wings');
    await leaderPhone.getButton('Send').click();

    await selectRadio(followerPhone, 'Chat · 1');
    await expect(
      followerPhone.getText('Clue 2 spoiler · tap to show'),
    ).toBeVisible();
    await expect(followerPhone.getText('It has wings')).toBeHidden();
    await followerPhone.getText('Clue 2 spoiler · tap to show').click();
    await followerPhone.getText('It has wings').click({ delay: 900 });
    await followerPhone.getButton('Reply').click();
    await followerPhone.getField('Message').fill('Lovely! @');
    await followerPhone.getButton(`Mention ${host.username}`).click();
    await followerPhone.getButton('Send').click();
    await expect(
      leaderPhone.getText(`${leader.username}: It has wings`),
    ).toBeVisible();
  });

  await test.step('the prize goes to the member who finished in time', async () => {
    await selectRadio(leaderPhone, 'Progress');
    await leaderPhone.getButton('I finished this clue').click();
    await selectRadio(hostPhone, 'Finished');
    await expect(hostPhone.getText('1 of 3 makers finished')).toBeVisible();
    await server.advanceClock(secondsInDay);
    await hostPhone.restartApp();
    await hostPhone.openLink(`kals/${kalId}/finished`);
    await hostPhone.getButton('Draw a prize').click();
    await hostPhone.getField('Prize').fill('two skeins');
    await hostPhone.getButton('Draw and announce').click();

    await selectRadio(followerPhone, 'Finished');
    await expect(
      followerPhone.getText(`${leader.username} won two skeins`),
    ).toBeVisible();
  });
});

test('a host is asked before passing the clues or ending the mystery, and extends it in a tap', async ({
  server,
  phone,
  page,
}) => {
  const kal = await createKal(server, {
    mystery: true,
    endDate: getDay(server, 2),
  });
  await kal.addStep(1);
  await phone.launchApp(kal.host, `kals/${kal.id}`);

  await phone.getButton('Add 4 weeks').click();
  await postMilestone(phone, 20);
  await phone.getButton('Post anyway').click();
  await chooseHostTool(phone, 'Edit KAL');
  await page.getByRole('switch', { name: 'Mystery KAL' }).click();
  await phone.getButton('Switch Mystery off').click();
  await phone.getButton('Save changes').click();
  await expect
    .poll(() => kal.getDetail(kal.host))
    .toMatchObject({
      endDate: getDay(server, 30),
      mystery: false,
      membership: { progress: 20 },
    });
});

test('a chat with 130 unread messages opens at the first, and marks only what was seen', async ({
  server,
  phone,
}) => {
  const kal = await createKal(server);
  await insertHostMessages(server, kal, 130);
  const getReadSequence = async () =>
    (await kal.getDetail(kal.member)).membership.lastReadSequence;
  await phone.launchApp(kal.member, `kals/${kal.id}/chat`);

  await expect(phone.getText('Message 1')).toBeInViewport();
  await expect.poll(getReadSequence).toBeGreaterThan(0);
  expect(await getReadSequence()).toBeLessThan(20);

  await phone.getButton('Go to the latest message').click();
  await expect(phone.getText('Message 130')).toBeInViewport();
  await expect.poll(getReadSequence).toBe(130);
});
