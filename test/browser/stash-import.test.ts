import { readFile } from 'node:fs/promises';
import { listStashYarns } from '../support/stash-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

function createCsvFile(...lines: string[]) {
  return {
    name: 'yarn.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(lines.join('\n')),
  };
}

test('a member fixes and imports a sheet, confirms its colors and exports it', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  const getRadio = (name: string) =>
    page.getByRole('radio', { name, exact: true });
  const chooseFile = file =>
    phone.pickFiles(phone.getButton('Choose a file'), file);
  await phone.launchApp(user, 'stash');
  await phone.getButton('Import a stash').click();

  await test.step('a file without a header says which columns it needs', async () => {
    await chooseFile(createCsvFile('Navy;8 ply;120;6'));
    await phone.getText(/name these columns: Weight/).waitFor();
    await phone.expectAccessible();
  });

  await test.step('one row is fixed and one is skipped', async () => {
    await chooseFile(
      createCsvFile(
        'Yarn;Colour;Ply;Yards per ball;Balls',
        'Écume;Navy;8 ply;120;6',
        'Écume;Rust;8 ply;120;1',
        'Oddment;153;;90;0,5',
      ),
    );
    await phone.getButton(/^Rust/).click();
    await phone.getButton('Skip row').click();
    await getRadio('1 Incomplete').click();
    await phone.expectAccessible();
    await phone.getButton(/The yarn weight is missing/).click();
    await getRadio('Aran 10 ply').click();
    await phone.getButton('Keep row').click();
    await phone.getButton('Import 2 yarns').click();
    await expect(phone.getText('2 colors to confirm')).toBeVisible();
  });

  await test.step('colors are confirmed one after another', async () => {
    await phone.getButton('Review').click();
    await expect(getRadio('Our guess')).toBeChecked();
    await phone.getButton('Looks right').click();
    await getRadio('Sage').click();
    await phone.getButton('Looks right').click();
    await expect(phone.getText('2 yarns')).toBeVisible();
    await expect(phone.getButton('Review')).toBeHidden();
    const yarns = await listStashYarns(user);
    expect(
      yarns.map(yarn => [yarn.colorName, yarn.colorHex, yarn.weight]).sort(),
    ).toEqual([
      ['153', '#9CAF8F', 'aran'],
      ['Navy', '#1C2A4D', 'dk'],
    ]);
  });

  await test.step('importing the export adds nothing', async () => {
    await phone.getButton('Stash options').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      phone.getButton(/^Export as CSV/).click(),
    ]);
    const csv = await readFile(await download.path(), 'utf8');
    expect(csv).toMatch(/^\uFEFFBrand,/);
    await phone.getButton('Import a stash').click();
    await chooseFile(createCsvFile(csv));
    await expect(getRadio('2 Already imported')).toBeChecked();
    await expect(phone.getButton('Nothing to import')).toBeDisabled();
  });
});
