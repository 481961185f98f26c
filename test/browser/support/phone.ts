import {
  expect,
  type Browser,
  type BrowserContextOptions,
  type Locator,
  type Page,
} from '@playwright/test';
import {
  setDeviceSetting,
  type DeviceSetting,
} from '../../../dev/preview/device/deviceSettings.ts';
import { createLaunchUrl } from '../../../dev/preview/launchUrl.ts';
import { getBody, type TestUser } from '../../support/api-client.ts';
import { listViolations } from './axe.ts';
import { createPhotoFiles } from './photo-files.ts';

/** One device with its own storage, running the app. */
export class Phone {
  page: Page;
  consoleErrors: string[] = [];

  constructor(page: Page) {
    this.page = page;
    page.on('pageerror', error =>
      this.consoleErrors.push(error.stack || String(error)),
    );
    page.on('console', message => {
      // Chromium logs every refused request, including those that the app handles.
      if (
        message.type() === 'error' &&
        !/^(Failed to load resource|WebSocket connection)/.test(message.text())
      ) {
        this.consoleErrors.push(message.text());
      }
    });
  }

  /** Starts the app, signed in as `user` if given. `path` is a link without its scheme, such as `projects/<id>`. */
  async launchApp(user?: TestUser, path?: string) {
    const session =
      user &&
      (await getBody(
        user.post('/auth/login', {
          username: user.username,
          password: user.password,
        }),
      ));
    await this.page.goto(createLaunchUrl({ session, path }));
    await this.waitForLaunch();
  }

  async restartApp() {
    // redux-persist writes on a timer, and a reload aborts an unfinished IndexedDB transaction.
    await this.page.evaluate(waitForStorageWrites);
    await this.page.reload();
    await this.waitForLaunch();
  }

  openLink(path: string) {
    return this.page.evaluate(
      link => window.postMessage({ link }),
      `woolgather://${path}`,
    );
  }

  setDeviceSetting(name: DeviceSetting, isEnabled: boolean) {
    return this.page.evaluate(setDeviceSetting, { name, isEnabled });
  }

  /** Cuts the API, the socket and remote pictures. It lasts across `restartApp`. */
  async goOffline() {
    const { origin } = new URL(this.page.url());
    await this.page.route(
      url => url.protocol === 'http:' && url.origin !== origin,
      route => route.abort(),
    );
    await this.setDeviceSetting('airplaneMode', true);
  }

  async goOnline() {
    await this.page.unrouteAll();
    await this.setDeviceSetting('airplaneMode', false);
  }

  // Covered screens stay mounted, so these locators match only what is on top.

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string | RegExp) {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  getText(text: string | RegExp) {
    return this.page.getByText(text, { exact: true }).filter({ visible: true });
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  /** Presses `trigger` and answers the system picker that it opens. */
  async pickFiles(
    trigger: Locator,
    files: Parameters<Locator['setInputFiles']>[0],
  ) {
    const [chooser] = await Promise.all([
      this.page.waitForEvent('filechooser'),
      trigger.click(),
    ]);
    await chooser.setFiles(files);
  }

  async pickPhotos(trigger: Locator, count = 1) {
    await this.pickFiles(trigger, await createPhotoFiles(count));
  }

  /** For a state that the screen catalog does not reach. */
  async expectAccessible() {
    expect(await listViolations(this.page)).toEqual([]);
  }

  private waitForLaunch() {
    return this.page.locator('body[data-ready]').waitFor();
  }
}

/** Runs in the page. A read transaction completes only after the writes started before it. */
async function waitForStorageWrites() {
  await new Promise(resolve =>
    requestAnimationFrame(() => requestAnimationFrame(resolve)),
  );
  const request = indexedDB.open('woolgather');
  await new Promise(resolve => (request.onsuccess = resolve));
  const transaction = request.result.transaction(
    request.result.objectStoreNames,
  );
  await new Promise(resolve => (transaction.oncomplete = resolve));
}

export async function createPhone(
  browser: Browser,
  previewUrl: string,
  options: BrowserContextOptions = {},
) {
  const context = await browser.newContext({
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    ...options,
  });
  return new Phone(await context.newPage());
}
