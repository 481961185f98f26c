import { readFile } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import PdfKit from 'pdfkit';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { Random } from '../../bench/data/random.ts';
import { getBody } from '../support/api-client.ts';
import {
  createPdf,
  downloadBytes,
  uploadPattern,
} from '../support/pattern-fixtures.ts';
import { waitUntil } from '../support/wait-until.ts';
import { setUpDrill } from './support/drill-deployment.ts';
import { IS_SHORT, SEED } from './support/drill-options.ts';

const DAMAGED_FILE_COUNT = IS_SHORT ? 10 : 80;
const RECOVERY_TIMEOUT_MS = 300_000;

const { deployment } = await setUpDrill();
const api = await deployment.startProcess({ RUN_WORKER: 'false' });
const worker = await deployment.startProcess({ RUN_API: 'false' });
const user = await deployment.createUser(api);
await deployment.queryRows(
  `update users set premium_until = now() + interval '1 year'`,
);

const getFile = ({ id }) => getBody(user.get(`/pattern-files/${id}`));

async function waitForOutcome(file) {
  await waitUntil(
    async () => (await getFile(file)).status !== 'processing',
    RECOVERY_TIMEOUT_MS,
    200,
  );
  return getFile(file);
}

async function renderPdf(bytes) {
  return waitForOutcome(await getBody(uploadPattern(user, bytes)));
}

function waitForPage(file, pageNumber) {
  return waitUntil(
    async () => (await getFile(file)).renderedPageCount >= pageNumber,
    RECOVERY_TIMEOUT_MS,
  );
}

test('a damaged PDF is drawn whole, or fails with a reason', async () => {
  const random = new Random(SEED);
  const pdf = await createPdf({ pageCount: 3 });
  const pickOffset = () => random.nextInteger(10, pdf.length - 1);
  for (let index = 0; index < DAMAGED_FILE_COUNT; index++) {
    const offset = pickOffset();
    const file = await renderPdf(
      index % 2 === 0
        ? pdf.subarray(0, offset)
        : Buffer.from(pdf).fill(
            index,
            offset,
            Math.min(offset + 40, pdf.length),
          ),
    );
    expect(file).toMatchObject(
      file.status === 'ready'
        ? { renderedPageCount: file.pageCount }
        : { reason: expect.stringContaining('damaged') },
    );
  }
});

test.each([
  [14_400, 14_400],
  [1_000_000, 200],
])(
  'a page of %i by %i points is drawn within 3,600 pixels',
  async (...size) => {
    const { id } = await renderPdf(await createPdf({ size }));
    const image = await downloadBytes(user, `/pattern-files/${id}/pages/1`);
    expect((await sharp(image).metadata()).width).toBe(3600);
  },
);

test('a page too slow to draw fails, and the next file is drawn', async () => {
  const pdf = new PdfKit().fillOpacity(0.5);
  for (let index = 0; index < 100_000; index++) {
    pdf.circle(300, 400, 400).fill();
  }
  pdf.end();
  expect((await renderPdf(await buffer(pdf))).failure).toBe('too_complex');
  expect((await renderPdf(await createPdf())).status).toBe('ready');
});

test(
  '200 pages are each drawn once, although the renderer and then the worker are killed',
  async () => {
    const file = await getBody(
      uploadPattern(user, await createPdf({ pageCount: 200 })),
    );
    await waitForPage(file, 10);
    const children = await readFile(
      `/proc/${worker.pid}/task/${worker.pid}/children`,
      'utf8',
    );
    process.kill(Number(children.match(/\d+/)[0]), 'SIGKILL');
    await waitForPage(file, 60);
    await worker.stop('SIGKILL');
    expect((await getFile(file)).status).toBe('processing');
    await worker.start();

    expect((await waitForOutcome(file)).status).toBe('ready');
    const pages = await deployment.queryRows(
      `select number from pattern_pages where file_id = $1 and content ->> 'text' ~ ('Part ' || number || '\\s')`,
      [file.id],
    );
    expect(pages).toHaveLength(200);
  },
  2 * RECOVERY_TIMEOUT_MS,
);

test('no server process crashed', () => {
  expect(deployment.listCrashLogs()).toEqual([]);
});
