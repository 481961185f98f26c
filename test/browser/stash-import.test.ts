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

test('a member matches, fixes and imports a sheet, completes its yarns, and imports it again', async ({
  server,
  phone,
  page,
}) => {
  const user = await server.createUser();
  const getRadio = (name: string) =>
    page.getByRole('radio', { name, exact: true });
  const chooseFile = file =>
    phone.pickFiles(phone.getButton('Choose a file'), file);
  async function openImport() {
    await phone.getButton('Stash options').click();
    await phone.getButton(/^Import a stash/).click();
  }
  await phone.launchApp(user, 'stash');
  await openImport();

  await test.step('a sheet without a header is matched, and its missing length is filled in', async () => {
    await chooseFile(
      createCsvFile(
        'Écume;Navy;8 ply;6',
        'Écume;Rust;8 ply;1',
        'Oddment;153;;0,5',
      ),
    );
    for (const [column, field] of [
      [/^Column A/, 'Yarn name'],
      [/^Column B/, 'Color name'],
      [/^Column D/, 'Skeins'],
    ] as const) {
      await phone.getButton(column).click();
      await getRadio(field).click();
    }
    await phone.getButton(/^Column D.*Skeins/).waitFor();
    await phone.expectAccessible();
    await phone.getButton(/^Fill in missing values/).click();
    await phone.getField('Length per skein').fill('120');
    await phone.getButton('Fill in').click();
    await phone.getText('2 of 3 rows complete').waitFor();
    await phone.getButton('Check the yarns').click();
  });

  await test.step('one row is skipped, and one is fixed across a restart', async () => {
    await phone.getButton(/^Rust/).click();
    await phone.getButton('Skip row').click();
    await getRadio('1 Incomplete').click();
    await phone.getButton(/The yarn weight is missing/).click();
    await getRadio('Aran 10 ply').click();
    await phone.restartApp();
    await phone.openTab('Stash');
    await phone.getButton('Continue').click();
    await expect(getRadio('Aran 10 ply')).toBeChecked();
    await phone.getButton('Keep row').click();
    await phone.getButton('Import 2 yarns').click();
  });

  await test.step('a line gets its fiber', async () => {
    await phone.getButton('Add fibers').click();
    const cotton = page
      .getByRole('radiogroup', { name: 'Écume' })
      .getByRole('radio', { name: 'Cotton' });
    await cotton.click();
    await expect(cotton).toBeChecked();
    await phone.getButton('Back').click();
  });

  await test.step('colors are corrected and confirmed in a grid', async () => {
    await phone.getButton('Confirm 2 colors').click();
    await phone.getButton(/^153.*No color yet$/).click();
    await getRadio('Sage').click();
    await phone.getButton('Looks right').click();
    await phone.getButton('These look right').click();
    await expect(phone.getText('2 yarns')).toBeVisible();
    await expect(phone.getButton(/^Confirm/)).toBeHidden();
    const yarns = await listStashYarns(user);
    expect(
      yarns.map(yarn => [yarn.colorName, yarn.colorHex, yarn.weight]).sort(),
    ).toEqual([
      ['153', '#9CAF8F', 'aran'],
      ['Navy', '#1C2A4D', 'dk'],
    ]);
  });

  await test.step('an edited export updates its yarn and adds none', async () => {
    await phone.getButton('Stash options').click();
    const [download] = await Promise.all([
      page.waitForEvent('download'),
      phone.getButton(/^Export as CSV/).click(),
    ]);
    const csv = await readFile(await download.path(), 'utf8');
    expect(csv).toMatch(/^\uFEFFBrand,/);
    await openImport();
    await chooseFile(createCsvFile(csv.replace(',120,,6,', ',120,,4,')));
    await expect(getRadio('1 Already imported')).toBeVisible();
    await expect(
      page.getByRole('checkbox', { name: /Skeins: 6 → 4/ }),
    ).toBeChecked();
    await phone.getButton('Update 1 yarn').click();
    await expect(phone.getButton(/^Navy.*480 yd/)).toBeVisible();
    expect(await listStashYarns(user)).toHaveLength(2);
  });
});
