import { getBody } from '../support/api-client.ts';
import { publishProject, uploadPhoto } from '../support/project-fixtures.ts';
import { buyProduct, sendStoreEvent } from '../support/purchase-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

const ROWS = Array.from(
  { length: 40 },
  (_, index) => `Row ${index + 1}: k2, p2 to the end.`,
);

/** Launches the app as a subscriber, on the detail screen of a project with two photos. */
async function openProject(server, phone) {
  const [owner, subscriber] = await server.createUsers(2);
  const transactionId = await buyProduct(subscriber, 'premium_monthly');
  const photos = await Promise.all([
    uploadPhoto(owner, { width: 90 }),
    uploadPhoto(owner, { width: 100 }),
  ]);
  const project = await publishProject(owner, {
    title: 'Sølje hat',
    patternNotes: ROWS.join('\n'),
    photoUrls: photos.map(photo => photo.url),
  });
  await phone.launchApp(subscriber, `projects/${project.id}`);
  return { owner, subscriber, project, transactionId };
}

function getLine(page, name) {
  return page.getByRole('checkbox', { name, exact: true });
}

async function startCounting(phone) {
  await phone.getButton('Start counting rows').click();
  await phone.getButton('Add one to Rows').click();
}

test('acceptance check 12: a saved pattern opens in airplane mode after a restart', async ({
  server,
  phone,
  page,
}) => {
  await openProject(server, phone);
  await phone.getButton('Save offline').click();
  await expect(phone.getButton('Open saved')).toBeVisible();

  await phone.goOffline();
  await phone.restartApp();
  await phone.getButton('Saved patterns').click();
  await page.getByRole('searchbox').fill('solje');
  await expect(phone.getText(/^Offline · \d+ KB$/)).toHaveCount(2);
  await phone.getButton(/^Sølje hat/).click();

  await expect(getLine(page, ROWS[0])).toBeVisible();
  await expect(phone.getButton('Photo 1 of 2').locator('img')).toHaveJSProperty(
    'naturalWidth',
    90,
  );
  await phone.getButton('Photo 2 of 2').click();
  const photo = page.getByRole('img', { name: 'Photo 2 of 2' });
  await expect(photo).toHaveJSProperty('naturalWidth', 100);
  await expect(photo).toBeInViewport({ ratio: 1 });
  await page.mouse.dblclick(200, 400);
  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(800);
  await phone.getButton('Next photo').click();
  await expect(page.getByRole('img', { name: 'Photo 1 of 2' })).toBeInViewport({
    ratio: 1,
  });
});

test('the reader keeps its line, text size and counters through a restart and an update', async ({
  server,
  phone,
  page,
}) => {
  const { owner, project } = await openProject(server, phone);
  await phone.getButton('Save offline').click();
  await phone.getButton('Open saved').click();
  await getLine(page, ROWS[29]).click();
  await phone.getButton('Larger text').click({ clickCount: 4 });
  await expect(getLine(page, ROWS[29])).toBeInViewport();
  await startCounting(phone);
  await getBody(
    owner.patch(`/projects/${project.id}`, {
      patternNotes: ['Errata', ...ROWS].join('\n'),
    }),
  );

  await phone.restartApp();
  await phone.openLink('saved');
  await phone.getButton(/^Sølje hat.*Update available/).click();
  await expect(getLine(page, ROWS[29])).toBeInViewport();
  await phone.getButton('Update').click();

  await expect(getLine(page, 'Errata')).toBeAttached();
  await expect(getLine(page, ROWS[29])).toBeChecked();
  await expect(phone.getText(ROWS[29])).toHaveCSS('font-size', '36px');
  await expect(phone.getText('Rows · 1')).toBeVisible();
});

test('a copy outlives its project, and a block only hides it', async ({
  server,
  phone,
  page,
}) => {
  const { owner, subscriber, project } = await openProject(server, phone);
  await phone.getButton('Save offline').click();
  await expect(phone.getButton('Open saved')).toBeVisible();

  await getBody(owner.delete(`/projects/${project.id}`));
  await Promise.all([
    page.waitForResponse('**/saved-patterns/check'),
    phone.restartApp(),
  ]);
  await phone.openLink('saved');
  await phone.getButton(/^Sølje hat/).click();
  await getLine(page, ROWS[0]).click();
  await startCounting(phone);

  await getBody(owner.put(`/blocks/${subscriber.id}`));
  await phone.restartApp();
  await phone.openLink('saved');
  await expect(phone.getText('No saved patterns yet')).toBeVisible();
  await expect(page.getByText(/no longer available/)).toHaveCount(0);

  await getBody(owner.delete(`/blocks/${subscriber.id}`));
  await phone.restartApp();
  await phone.openLink('saved');
  // Home's card for the entry is named "Sølje hat, Row 1".
  await phone.getButton(/^Sølje hat(?!, Row)/).click();
  await expect(getLine(page, ROWS[0])).toBeChecked();
  await expect(phone.getText('Rows · 1')).toBeVisible();
});

test('after a lapse, a deleted project is no reason to renew', async ({
  server,
  phone,
}) => {
  const { owner, subscriber, project, transactionId } = await openProject(
    server,
    phone,
  );
  await phone.getButton('Save offline').click();
  await expect(phone.getButton('Open saved')).toBeVisible();
  await sendStoreEvent(subscriber, transactionId, 'expire');
  await getBody(owner.delete(`/projects/${project.id}`));

  await phone.restartApp();
  await phone.openLink('saved');
  await expect(phone.getText('No longer published')).toBeVisible();
  await expect(phone.getButton('Renew')).toBeHidden();
});
