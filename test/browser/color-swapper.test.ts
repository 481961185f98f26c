import sharp from 'sharp';
import { getBody } from '../support/api-client.ts';
import { publishProject } from '../support/project-fixtures.ts';
import { publishDrawnProject } from '../support/recolor-fixtures.ts';
import { createStashYarn } from '../support/stash-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

/** A red and denim scarf on a camel floor. */
async function createScarfPhoto() {
  const svg = `<svg width="300" height="400">
    <rect width="300" height="400" fill="#B98B56"/>
    <rect x="110" y="100" width="80" height="100" fill="#C0222F"/>
    <rect x="110" y="200" width="80" height="100" fill="#3F6A9B"/>
  </svg>`;
  return {
    name: 'scarf.png',
    mimeType: 'image/png',
    buffer: await sharp(Buffer.from(svg)).png().toBuffer(),
  };
}

test('a color from a photo is swapped for a stash yarn and noted in a draft', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  await createStashYarn(user, { colorName: 'Lagoon', colorHex: '#227F80' });
  await createStashYarn(user, { colorName: 'Poppy', colorHex: '#C0222F' });
  const listChoices = (name: string) =>
    page.getByRole('radiogroup', { name }).getByRole('radio');
  await phone.launchApp(user, 'stash');

  await phone.getButton('Stash options').click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Color Swapper' })
    .click();
  await phone.getButton('Take or choose a photo').click();
  await phone.pickFiles(
    phone.getButton('Take a photo'),
    await createScarfPhoto(),
  );
  await expect(listChoices('Color to swap')).toHaveText(['Red', 'Denim']);
  const photo = page.getByRole('img', { name: 'Photo to pick colors from' });
  const { width, height } = await photo.boundingBox();
  expect(width / height).toBeCloseTo(3 / 4, 1);
  await photo.click({ position: { x: 30, y: 30 } });
  await expect(page.getByRole('radio', { name: 'Camel' })).toBeChecked();
  await phone.expectAccessible();

  await listChoices('Color to swap').first().click();
  await phone.getButton('Swap it for: Choose').click();
  await page.getByRole('radio', { name: 'Teal' }).click();
  await phone.getButton('Use this color').click();
  await expect(listChoices('Nearest colors')).toHaveText([
    /^Lagoon.*Close match$/,
    /^Poppy.*yd$/,
  ]);

  await listChoices('Nearest colors').first().click();
  await phone.getButton('Apply').click();
  await phone.getButton('Open').click();
  await expect(phone.getField('Pattern notes')).toHaveValue(
    /^Color swap: Red \(#\w{6}\) → Lagoon \(from my stash\)$/,
  );
});

test('a swap from a project starts a draft with the pattern’s credit and the last shade chosen', async ({
  server,
  phone,
  page,
}) => {
  const project = await publishProject(await server.createUser(), {
    patternName: 'Harbor',
  });
  await phone.launchApp(await server.createUser(), `projects/${project.id}`);

  await phone.getButton('More options').click();
  await phone.getButton('Color Swapper').click();
  await page.getByRole('radio', { name: 'Palette suggestions' }).click();
  const suggestions = page
    .getByRole('radiogroup', { name: 'Nearest colors' })
    .getByRole('radio');
  await expect(suggestions).toHaveCount(10);
  for (const suggestion of [suggestions.first(), suggestions.last()]) {
    await suggestion.click();
    await phone.getButton('Apply').click();
  }
  await phone.getButton('Open').click();
  await expect(phone.getField('Pattern name')).toHaveValue('Harbor');
  await expect(phone.getField('Pattern notes')).toHaveValue(
    /^Color swap: [\w ]+ \(#224F7A\) → [\w ]+ \(#\w{6}\)$/,
  );
});

test('a preview follows the member’s yarn into the notebook, until its maker switches it off', async ({
  server,
  phone,
  page,
  addPhone,
}) => {
  const [maker, member] = await server.createUsers(2);
  const { id } = await publishDrawnProject(maker, ['#224F7A']);
  await createStashYarn(member, {
    colorName: 'Pine',
    colorHex: '#2F7D4F',
    skeins: 9,
  });
  await expect
    .poll(
      async () => (await getBody(maker.get(`/projects/${id}`))).recolorable,
      { timeout: 30_000 },
    )
    .toBe(true);
  const waitForPreview = (query: string) =>
    page.waitForResponse(
      response => response.url().includes(query) && response.ok(),
    );
  const preview = page.getByTestId('recolored-photo').filter({ visible: true });
  await phone.launchApp(member, `projects/${id}`);

  await Promise.all([
    waitForPreview('%232F7D4F&size=full'),
    phone.getButton('Make it from my stash').click(),
  ]);
  await Promise.all([
    waitForPreview('grayscale=true'),
    phone.getButton('Check contrast in grayscale').click(),
  ]);
  await phone.getButton('Show the maker’s photo').click();
  await expect(phone.getText('The maker’s photo')).toBeVisible();
  await Promise.all([
    waitForPreview('%232F7D4F&size=thumbnail'),
    phone.getButton('Add to queue').click(),
  ]);
  await expect(preview).toHaveText('Preview');

  const makerPhone = await addPhone();
  await makerPhone.launchApp(maker, `projects/${id}`);
  const toggle = makerPhone.page.getByRole('switch', {
    name: /^Let members preview/,
  });
  await toggle.click();
  await expect(toggle).not.toBeChecked();
  await phone.launchApp(member, `projects/${id}`);
  await phone.getButton('Make it from my stash').click();
  await expect(phone.getText('Preview in your yarn')).toBeVisible();
  await expect(preview).toHaveCount(0);
});
