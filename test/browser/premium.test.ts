import { getBody } from '../support/api-client.ts';
import { createKal } from '../support/kal-fixtures.ts';
import {
  buildProjectYarn,
  publishProject,
} from '../support/project-fixtures.ts';
import {
  buyProduct,
  createStoreTransaction,
  sendStoreEvent,
} from '../support/purchase-fixtures.ts';
import { expect, test } from './support/fixtures.ts';
import { buyPremium } from './support/flows.ts';

/** Large enough to show nine cards without scrolling. */
const TABLET_VIEWPORT = { width: 1100, height: 1300 };

async function getLatestTransaction(user) {
  const { items } = await getBody(
    user.get(`/dev/store/transactions?userId=${user.id}`),
  );
  return items[0];
}

test('a lock leads to buying, each benefit, a lapse and a renewal', async ({
  server,
  phone,
  page,
  addPhone,
}) => {
  const kal = await createKal(server, { premiumOnly: true });
  const user = await server.createUser();
  const ownProject = await publishProject(user, { title: 'Wool cowl' });
  await Promise.all(Array.from({ length: 6 }, () => publishProject(kal.host)));
  await publishProject(kal.host, {
    title: 'Linen tote',
    patternNotes: 'Cast on 80.',
    yarns: [buildProjectYarn({ fiber: { linen: 100 } })],
  });
  const tablet = await addPhone({ viewport: TABLET_VIEWPORT });
  const tabletAd = tablet.page.getByRole('link', { name: /^Ad from/ });
  const woolProject = phone.getButton(/^Harbor hat by/).first();
  await Promise.all([phone.launchApp(user), tablet.launchApp(user)]);

  await test.step('the lock opens Premium, led by that benefit', async () => {
    await expect(tabletAd).toBeVisible();
    await phone.getButton('Filters').click();
    await phone.getButton('Fiber, needs Premium').click();
    await expect(page.getByRole('listitem').first()).toContainText(
      'Advanced filters',
    );
    await expect(phone.getText('$3.33 a month · save 33%')).toBeVisible();
  });

  await test.step('buying returns to the advanced filters', async () => {
    await buyPremium(phone);
    await page.getByRole('checkbox', { name: 'Linen' }).click();
    await phone.getField('Needle or hook from').fill('4,5');
    await phone.getButton('Show projects').click();
    await expect(woolProject).toBeHidden();
    await expect(phone.getButton('Remove From 4.5 mm')).toBeVisible();
  });

  await test.step('ads vanish on the other device', () =>
    expect(tabletAd).toBeHidden());

  await test.step('a pattern is saved', async () => {
    await phone.getButton(/^Linen tote by/).click();
    await phone.getButton('Save offline').click();
    await phone.getButton('Open saved').click();
    await phone.getButton('Start counting rows').click();
    await phone.getButton('Add one to Rows').click();
  });

  await test.step('a Premium KAL can be joined', async () => {
    await phone.openLink(`kals/${kal.id}`);
    await phone.getButton('Join this KAL').click();
    await expect(phone.getButton('Post a milestone')).toBeVisible();
  });

  await test.step('a like is pushed at once', async () => {
    await getBody(kal.host.put(`/projects/${ownProject.id}/like`));
    await expect(phone.getButton(/^Notification: .*Wool cowl/)).toBeVisible();
  });

  await test.step('a lapse ends each benefit', async () => {
    await sendStoreEvent(user, (await getLatestTransaction(user)).id, 'expire');
    await expect(
      phone.getText('Premium has ended, so its filters were cleared.'),
    ).toBeVisible();
    await expect(
      phone.getText('You can read along. Renew to post again.'),
    ).toBeVisible();
    await expect(tabletAd).toBeVisible();
    await phone.restartApp();
    await phone.openLink('saved');
    await expect(
      phone.getButton(/^Linen tote.*Not on this phone/),
    ).toBeVisible();
  });

  await test.step('renewing brings back the pattern and its row count', async () => {
    await phone.getButton('Renew').click();
    await buyPremium(phone);
    await phone.getButton(/^Linen tote.* KB/).click();
    await expect(phone.getText('Cast on 80.')).toBeVisible();
    await expect(phone.getText('Rows · 1')).toBeVisible();
    await phone.openLink(`kals/${kal.id}`);
    await expect(phone.getButton('Post a milestone')).toBeVisible();
  });
});

test('a subscriber changes plan, cancels and fixes a failed payment', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  const transactionId = await buyProduct(user, 'premium_yearly');
  await phone.launchApp(user, 'settings');
  await phone.getButton(/^Premium/).click();
  await expect(phone.getText(/^Renews on/)).toBeVisible();

  await phone.getButton('Change plan').click();
  await page.getByRole('radio', { name: 'Monthly' }).click();
  await phone.getButton('Continue').click();
  await phone.getButton('Approve').click();
  await expect(phone.getText(/^Changes to Monthly Premium on/)).toBeVisible();

  await phone.getButton('Manage or cancel').click();
  await phone.getButton('Cancel subscription').click();
  await expect(phone.getText(/^Ends on/)).toBeVisible();

  await sendStoreEvent(user, transactionId, 'grace');
  await expect(phone.getText('Your last payment failed')).toBeVisible();
  await phone.getButton('Update').click();
  await phone.getButton('Update payment method').click();
  await expect(phone.getText(/^Renews on/)).toBeVisible();

  await sendStoreEvent(user, transactionId, 'grace');
  await sendStoreEvent(user, transactionId, 'cancel');
  await expect(phone.getText(/^Ends on/)).toBeVisible();
  await expect(phone.getText('Your last payment failed')).toBeHidden();
});

test('an interrupted token pack is credited at launch, and a pending one on approval', async ({
  server,
  phone,
}) => {
  const user = await server.createUser();
  await createStoreTransaction(user, 'tokens_50');
  await phone.launchApp(user, 'settings');
  await phone.getButton('Tokens and purchases').click();
  await expect(phone.getText('50 tokens')).toBeVisible();
  await expect(phone.getText('+50')).toBeVisible();

  await phone.getButton('Get tokens').click();
  await phone.getButton('Buy 200 tokens for $2.99').click();
  await phone.getButton('Leave pending').click();
  await expect(phone.getText('Waiting for approval')).toBeVisible();
  await expect(phone.getText('You have 50 tokens.')).toBeVisible();
  await phone.expectAccessible();

  await sendStoreEvent(user, (await getLatestTransaction(user)).id, 'approve');
  await expect(phone.getText('You have 250 tokens.')).toBeVisible();
  await expect
    .poll(() => getLatestTransaction(user))
    .toMatchObject({ isFinished: true });
});
