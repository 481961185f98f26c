import sharp from 'sharp';
import { publishProject } from '../support/project-fixtures.ts';
import { createStashYarn } from '../support/stash-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

/** A red and denim scarf on a camel floor. */
async function createScarfPhoto() {
  const svg = `<svg width="400" height="300">
    <rect width="400" height="300" fill="#B98B56"/>
    <rect x="100" y="110" width="100" height="80" fill="#C0222F"/>
    <rect x="200" y="110" width="100" height="80" fill="#3F6A9B"/>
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
  await page
    .getByRole('img', { name: 'Photo to pick colors from' })
    .click({ position: { x: 30, y: 30 } });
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
    'Color swap: Red → Lagoon (from my stash)',
  );
});

test('a swap from a project starts a draft with the pattern’s credit', async ({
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
  await suggestions.last().click();
  await phone.getButton('Apply').click();
  await phone.getButton('Open').click();
  await expect(phone.getField('Pattern name')).toHaveValue('Harbor');
});
