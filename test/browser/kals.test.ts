import { getBody } from '../support/api-client.ts';
import { createKal, listKalIds } from '../support/kal-fixtures.ts';
import { createEntry } from '../support/notebook-fixtures.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { buyProduct, sendStoreEvent } from '../support/purchase-fixtures.ts';
import { expect, test } from './support/fixtures.ts';
import {
  buyPremium,
  chooseHostTool,
  postMilestone,
  signIn,
} from './support/flows.ts';
import type { Phone } from './support/phone.ts';
import { addPhotos } from './support/publish-form.ts';

function getSegment(phone: Phone, name: string) {
  return phone.page.getByRole('radio', { name });
}

test('acceptance check 7: a lower milestone is rejected, and 100 % shows the completion banner', async ({
  server,
  phone,
}) => {
  const kal = await createKal(server);
  await kal.postMilestone(kal.member, 40);
  await phone.launchApp(kal.member, `kals/${kal.id}`);

  await postMilestone(phone, 30);
  await expect(phone.getText(/You’re already at 40%/)).toBeVisible();
  expect(await kal.listItems(kal.member, 'milestones')).toHaveLength(1);

  await phone.getField('Progress').fill('100');
  await phone.getButton('Post milestone').click();
  await expect(
    phone.getText('Congratulations, you finished!'),
  ).toBeInViewport();
  await expect(phone.getButton('Publish project')).toBeVisible();
});

test('acceptance check 8: a Premium KAL opens the Premium screen instead of joining', async ({
  server,
  phone,
  page,
}) => {
  await createKal(server, { name: 'Lace circle', premiumOnly: true });
  const user = await server.createUser();
  await phone.launchApp(user, 'kals');
  await phone.getButton('Find a KAL').click();
  await expect(phone.getButton(/^Lace circle.*Premium/)).toBeVisible();

  await phone.getButton(/^Lace circle/).click();
  await expect(
    page.getByRole('heading', { name: 'Woolgather Premium' }),
  ).toBeVisible();
  await expect(phone.getText('Lace circle is a Premium KAL.')).toBeVisible();
  expect(await listKalIds(user, 'scope=mine')).toEqual([]);

  await buyPremium(phone);
  await phone.getButton('Join this KAL').click();
  await expect(phone.getButton('Post a milestone')).toBeVisible();
});

test('a Premium KAL is read-only from a lapse until the member renews', async ({
  server,
  phone,
}) => {
  const kal = await createKal(server, { premiumOnly: true });
  const user = await server.createUser();
  const transactionId = await buyProduct(user, 'premium_monthly');
  await getBody(user.post(`${kal.path}/join`));
  await phone.launchApp(user, `kals/${kal.id}/chat`);
  await expect(phone.getField('Message')).toBeVisible();

  await sendStoreEvent(user, transactionId, 'expire');
  await expect(phone.getText('Your Premium has ended')).toBeVisible();
  await expect(phone.getField('Message')).toBeHidden();

  await phone.getButton('Renew').click();
  await buyPremium(phone);
  await expect(phone.getField('Message')).toBeVisible();
});

test('two phones see each other’s chat, milestone, cheer and closing live', async ({
  server,
  addPhone,
}) => {
  const kal = await createKal(server);
  const [hostPhone, memberPhone] = [await addPhone(), await addPhone()];
  await hostPhone.launchApp(kal.host, `kals/${kal.id}`);
  await memberPhone.launchApp(kal.member, `kals/${kal.id}`);

  await postMilestone(memberPhone, 42);
  await expect(
    hostPhone.getText(`${kal.member.username} reached 42%`),
  ).toBeVisible();
  await expect(
    hostPhone.page.getByRole('progressbar', { name: 'The group’s progress' }),
  ).toHaveAttribute('aria-valuenow', '21');
  await hostPhone.page.getByRole('checkbox', { name: 'Cheer' }).click();
  for (const { page } of [memberPhone, hostPhone]) {
    await expect(
      page.getByRole('checkbox', { name: 'Cheer, 1 cheer' }),
    ).toBeVisible();
  }

  await getSegment(memberPhone, 'Chat').click();
  await memberPhone.getField('Message').fill('Is a steek scary?');
  await memberPhone.getButton('Send').click();
  await getSegment(hostPhone, 'Chat · 1').click();
  await expect(hostPhone.getText('Is a steek scary?')).toBeVisible();

  await chooseHostTool(hostPhone, 'Close KAL');
  await hostPhone.getButton('Close for everyone').click();
  await expect(memberPhone.getText('This KAL is closed')).toBeVisible();
  await expect(memberPhone.getField('Message')).toBeHidden();
});

test('a finisher publishes into the Finished gallery', async ({
  server,
  phone,
}) => {
  const project = await publishProject(await server.createUser());
  const kal = await createKal(server, { projectId: project.id });
  await kal.postMilestone(kal.member, 100);
  await phone.launchApp(kal.member, `kals/${kal.id}/finished`);

  await phone.getButton('Publish project').click();
  await addPhotos(phone, 1);
  await phone.getField('Title').fill('My first hat');
  await phone.getButton('Publish').click();
  await phone.getButton('Back').click();
  await expect(phone.getButton(/^My first hat by/)).toBeVisible();
});

test('a finisher with a notebook entry is led to it, not to a separate draft', async ({
  server,
  phone,
}) => {
  const kal = await createKal(server);
  await createEntry(kal.member, { kalId: kal.id });
  await kal.postMilestone(kal.member, 100);
  await phone.launchApp(kal.member, `kals/${kal.id}`);

  await phone.getButton('Finish my entry').click();

  await expect(phone.getButton('Entry options')).toBeVisible();
});

test('a finisher who closes Publish returns to the same draft', async ({
  server,
  phone,
}) => {
  const kal = await createKal(server);
  await kal.postMilestone(kal.member, 100);
  await phone.launchApp(kal.member, `kals/${kal.id}`);
  await phone.getButton('Publish project').click();
  await phone.getField('Title').fill('My first hat');

  await phone.getButton('Close').click();
  await phone.getButton('Publish project').click();

  await expect(phone.getField('Title')).toHaveValue('My first hat');
});

test('a shared link opens the KAL after signing in, and its steps then open offline', async ({
  server,
  phone,
}) => {
  const kal = await createKal(server);
  const step = await kal.addStep(2);
  await phone.launchApp(undefined, `kals/${kal.id}`);
  await signIn(phone, kal.member);
  await expect(phone.getButton('Post a milestone')).toBeVisible();

  await phone.goOffline();
  await phone.restartApp();
  await phone.openLink(`kals/${kal.id}/schedule`);
  await phone.getButton(new RegExp(`^${step.title}`)).click();
  await expect(phone.getText(step.notes)).toBeVisible();
});
