import { getBody } from '../support/api-client.ts';
import { publishProject, uploadPhoto } from '../support/project-fixtures.ts';
import { buyProduct } from '../support/purchase-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

const ROWS = Array.from(
  { length: 40 },
  (_, index) => `Row ${index + 1}: k2, p2 to the end.`,
);

/** Launches the app as a subscriber, on the detail screen of a project with two photos. */
async function openProject(server, phone) {
  const [owner, subscriber] = await server.createUsers(2);
  await buyProduct(subscriber, 'premium_monthly');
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
  return { owner, subscriber, project };
}

function getLine(page, name) {
  return page.getByRole('checkbox', { name, exact: true });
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
  await expect(phone.getText(/^1 pattern · \d+ KB$/)).toBeVisible();
  await phone.getButton(/^Sølje hat/).click();

  await expect(getLine(page, ROWS[0])).toBeVisible();
  await expect(phone.getButton('Photo 1 of 2').locator('img')).toHaveJSProperty(
    'naturalWidth',
    90,
  );
  await phone.getButton('Photo 2 of 2').click();
  await expect(
    page.getByRole('img', { name: 'Photo 2 of 2' }),
  ).toHaveJSProperty('naturalWidth', 100);
});

test('the reader keeps its line, text size and counters through a restart and an update', async ({
  server,
  phone,
  page,
}) => {
  const { owner, project } = await openProject(server, phone);
  await phone.getButton('Save offline').click();
  await phone.getButton('Open saved').click();
  await phone.getButton('Larger text').click();
  await getLine(page, ROWS[29]).click();
  await phone.getButton('Add counter').click();
  await phone.getField('Name').fill('Decreases');
  await phone.getField('Count').fill('6');
  await phone.getButton('Save counter').click();
  await phone.getButton('Add one to Decreases').click();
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
  await expect(phone.getText(ROWS[29])).toHaveCSS('font-size', '24px');
  await expect(phone.getButton('Edit Decreases: 7')).toBeVisible();
});

test('a copy outlives its project, and goes with a block', async ({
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
  await expect(getLine(page, ROWS[0])).toBeVisible();

  await getBody(owner.put(`/blocks/${subscriber.id}`));
  await phone.restartApp();
  await phone.openLink('saved');
  await expect(phone.getText('No saved patterns yet')).toBeVisible();
});
