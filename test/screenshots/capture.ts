import { chromium } from '@playwright/test';
import buildPreview from '../../dev/vite/build-preview.ts';
import { servePreview } from '../../dev/vite/serve-preview.ts';
import { getLaunchOptions } from '../browser/support/chromium.ts';
import {
  createCatalogPhone,
  type CatalogPhone,
} from '../catalog/catalog-phone.ts';
import { createCommunity } from '../catalog/community.ts';
import type { CatalogSession } from '../catalog/sessions.ts';
import type { Variant } from './variants.ts';

const ACTION_TIMEOUT_MS = 15_000;

/** Builds the preview and starts a seeded server and a browser. */
export async function startCaptureEnvironment() {
  const [community] = await Promise.all([createCommunity(), buildPreview()]);
  const preview = await servePreview(community.server.url);
  const browser = await chromium.launch({
    ...getLaunchOptions(),
    handleSIGINT: false,
  });
  // The capture in progress then fails, so that `close` still drops the database.
  process.once('SIGINT', () => browser.close());

  return {
    community,

    async launchPhone(
      session: CatalogSession,
      { insets, hasLargeText, ...contextOptions }: Variant,
    ) {
      const catalogPhone = await createCatalogPhone(
        browser,
        preview.url,
        contextOptions,
      );
      const { page } = catalogPhone.phone;
      page.setDefaultTimeout(ACTION_TIMEOUT_MS);
      const devTools = await page.context().newCDPSession(page);
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await catalogPhone.launchApp({ ...session, hasLargeText });
      return catalogPhone;
    },

    async close() {
      await browser.close();
      await preview.close();
      await community.server.close();
    },
  };
}

export type CaptureEnvironment = Awaited<
  ReturnType<typeof startCaptureEnvironment>
>;

/** Runs in the page. Scrolls the uppermost scroll view by nearly its height, and returns whether it moved. */
function scrollToNextPage() {
  const OVERLAP = 48;
  let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
  while (element && getComputedStyle(element).overflowY !== 'auto') {
    element = element.parentElement;
  }
  if (!element) {
    return false;
  }
  const previousOffset = element.scrollTop;
  element.scrollTop += element.clientHeight - OVERLAP;
  return element.scrollTop - previousOffset > OVERLAP;
}

/** Captures up to `maxPageCount` screenfuls of the open screen, and returns their paths. */
export async function capturePages(
  catalogPhone: CatalogPhone,
  pathPrefix: string,
  maxPageCount: number,
) {
  const { page } = catalogPhone.phone;
  const paths = [`${pathPrefix}.png`];
  await page.screenshot({ path: paths[0] });
  while (
    paths.length < maxPageCount &&
    (await page.evaluate(scrollToNextPage))
  ) {
    await catalogPhone.waitUntilIdle();
    const path = `${pathPrefix}.${paths.length + 1}.png`;
    await page.screenshot({ path });
    paths.push(path);
  }
  return paths;
}
