import { drawPatternPdf } from '../../dev/seed/patterns/draw-pattern-pdf.ts';
import { HARBOR_LIGHTS } from '../../dev/seed/patterns/harbor-lights.ts';
import { getBody } from '../support/api-client.ts';
import { createEntry } from '../support/notebook-fixtures.ts';
import { createPdf } from '../support/pattern-fixtures.ts';
import { buyProduct, sendStoreEvent } from '../support/purchase-fixtures.ts';
import { expect, test } from './support/fixtures.ts';

const getBar = ({ page }) => page.getByRole('slider', { name: 'Row bar' });
const getChartPage = ({ page }) => page.getByRole('img', { name: /^Yoke/ });

function choosePdf(phone, name, buffer) {
  return phone.pickFiles(phone.getButton(/^Choose a PDF/), {
    name,
    mimeType: 'application/pdf',
    buffer,
  });
}

function expectRow(phone, row) {
  return expect(getBar(phone)).toHaveAttribute(
    'aria-valuetext',
    `Row ${row} of 14`,
  );
}

/** Converts fractions of the chart's page to a point on the screen. */
async function getPoint(phone, x, y): Promise<[number, number]> {
  const box = await getChartPage(phone).boundingBox();
  return [box.x + x * box.width, box.y + y * box.height];
}

async function dragBetween({ page: { mouse } }, start, end) {
  await mouse.move(...start);
  await mouse.down();
  await mouse.move(...end, { steps: 6 });
  await mouse.up();
}

test('a chart is followed offline, on a second phone, and through a lapse and a renewal', async ({
  server,
  phone,
  page,
  addPhone,
}) => {
  test.slow();
  const user = await server.createUser();
  const transactionId = await buyProduct(user, 'premium_monthly');
  const entry = await createEntry(user, { status: 'active' });
  const entryPath = `notebook/${entry.id}`;
  const countRow = () => phone.getButton('Add one to Chart').click();

  async function reopenReader() {
    await phone.restartApp();
    await phone.openLink(entryPath);
    await phone.getButton(/^Harbor Lights/).click();
  }

  await test.step('add a PDF to the entry', async () => {
    await phone.launchApp(user, entryPath);
    await phone.getButton(/^Add the pattern/).click();
    await phone.getButton('Add a PDF or photos').click();
    await choosePdf(
      phone,
      'Harbor_Lights.pdf',
      await drawPatternPdf(HARBOR_LIGHTS),
    );
    await expect(page.getByRole('dialog')).toHaveCount(0);
    await phone.getButton(/^Harbor Lights.*3 pages$/).click();
    await phone.getButton('Next page').click();
    await expect(phone.getText('Page 2 of 3 · saved offline')).toBeVisible();
  });

  await test.step('mark the page', async () => {
    await phone.getButton('Highlight').click();
    await page.mouse.click(...(await getPoint(phone, 0.73, 0.11)));
    await expect(page.getByTestId('highlight')).toHaveCount(2);
    await phone.getButton('Done').click();
    await phone.getButton('Note').click();
    await page.mouse.click(...(await getPoint(phone, 0.4, 0.3)));
    await phone.getField('Note').fill('Loose floats');
    await phone.getButton('Save note').click();
    await phone.getButton('Pin').click();
    await dragBetween(
      phone,
      await getPoint(phone, 0.05, 0.69),
      await getPoint(phone, 0.85, 0.76),
    );
    await expect(
      page.getByRole('img', { name: 'Pinned from page 2' }),
    ).toBeVisible();
  });

  await test.step('drag the bar to row 12, link it and count', async () => {
    await phone.getButton('Row bar').click();
    await expectRow(phone, 1);
    await dragBetween(
      phone,
      await getPoint(phone, 0.2, 0.64),
      await getPoint(phone, 0.2, 0.29),
    );
    await expectRow(phone, 12);
    await phone.getButton('Link a counter').click();
    await page.getByRole('radio', { name: 'A new counter' }).click();
    await phone.getButton('Save').click();
    await countRow();
    await expectRow(phone, 13);
  });

  await test.step('carry on offline, past the end of the repeat', async () => {
    await phone.goOffline();
    await countRow();
    await reopenReader();
    await expectRow(phone, 14);
    await expect(getChartPage(phone).locator('img')).toHaveJSProperty(
      'naturalWidth',
      1259,
    );
    await countRow();
    await expectRow(phone, 1);
    await page.mouse.dblclick(...(await getPoint(phone, 0.5, 0.5)));
    await phone.goOnline();
  });

  await test.step('a second phone opens at the same place and zoom', async () => {
    const { patternFileId } = await getBody(user.get(`/${entryPath}`));
    const readingPath = `/readings/${patternFileId}?entryId=${entry.id}`;
    await expect
      .poll(async () => (await getBody(user.get(readingPath))).position.zoom)
      .toBeGreaterThan(2);
    const secondPhone = await addPhone();
    await secondPhone.launchApp(user, entryPath);
    await secondPhone.getButton(/Carry on at page 2/).click();
    await expectRow(secondPhone, 1);
    const { x, y, width } = await getChartPage(phone).boundingBox();
    await expect
      .poll(() => getChartPage(secondPhone).boundingBox())
      .toMatchObject({
        x: expect.closeTo(x, -1),
        y: expect.closeTo(y, -1),
        width: expect.closeTo(width, -1),
      });
  });

  await test.step('after a lapse the pages are missing offline, and counting goes on', async () => {
    await sendStoreEvent(user, transactionId, 'expire');
    await phone.restartApp();
    await expect(phone.getText(/^Your Premium has ended/)).toBeVisible();
    await phone.goOffline();
    await reopenReader();
    await expect(
      phone.getText(/^Premium keeps patterns on your phone/),
    ).toBeVisible();
    await countRow();
  });

  await test.step('a renewal brings everything back', async () => {
    await buyProduct(user, 'premium_monthly');
    await phone.goOnline();
    await expect(phone.getText('Page 2 of 3 · saved offline')).toBeVisible();
    await expectRow(phone, 2);
    await expect(page.getByTestId('highlight')).toHaveCount(2);
    await expect(phone.getButton('Your note: Loose floats')).toBeAttached();
    await expect(phone.getButton('Unpin')).toBeVisible();
  });
});

test('a locked PDF opens with its password, and is then found, renamed, exported and deleted', async ({
  server,
  phone,
  page,
}) => {
  await phone.launchApp(await server.createUser(), 'notebook');
  await phone.getText(/^Patterns/).click();
  await phone.getButton('Add a pattern').click();
  await choosePdf(
    phone,
    'hat.pdf',
    await createPdf({ text: 'Brioche.', userPassword: 'purl' }),
  );
  await phone.getField('PDF password').fill('knit');
  await phone.getButton('Open').click();
  await expect(
    phone.getText('That password doesn’t open this PDF'),
  ).toBeVisible();
  await phone.getField('PDF password').fill('purl');
  await phone.getButton('Open').click();
  await phone.getButton('Show as large text').click();
  await expect(page.getByRole('checkbox', { name: 'Brioche.' })).toBeVisible();

  await phone.getButton('Back').click();
  await page.getByRole('searchbox').fill('brioche');
  await phone.getButton('Options for hat').click();
  await phone.getButton('Rename').click();
  await phone.getField('Title').fill('Ribbed hat');
  await phone.getButton('Save').click();
  await phone.getButton('Options for Ribbed hat').click();
  const download = page.waitForEvent('download');
  await phone.getButton(/^Export the original/).click();
  expect((await download).suggestedFilename()).toBe('Ribbed hat.pdf');
  await phone.getButton('Options for Ribbed hat').click();
  await phone.getButton('Delete').click();
  await page
    .getByRole('dialog', { name: /^Delete/ })
    .getByRole('button', { name: 'Delete' })
    .click();
  await expect(phone.getText('No patterns match')).toBeVisible();
});
