import {
  test as base,
  expect,
  type BrowserContextOptions,
} from '@playwright/test';
import { servePreview } from '../../../dev/vite/serve-preview.ts';
import { JobWorker } from '../../../server/src/core/jobs/job-worker.ts';
import { createTestServer } from '../../support/create-test-server.ts';
import { createPhone, type Phone } from './phone.ts';

interface Fixtures {
  /** The real server with its job worker running, on an empty database of this test's own. */
  server: Awaited<ReturnType<typeof createTestServer>>;
  /** Creates a further device. */
  addPhone: (options?: BrowserContextOptions) => Promise<Phone>;
  phone: Phone;
}

/** A test fails if any of its phones logs an error. */
export const test = base.extend<Fixtures>({
  server: async ({}, provide) => {
    const server = await createTestServer();
    await server.app.get(JobWorker).start();
    await provide(server);
    await server.close();
  },

  addPhone: async ({ browser, server }, provide) => {
    const preview = await servePreview(server.url);
    const phones: Phone[] = [];
    await provide(async options => {
      const phone = await createPhone(browser, preview.url, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map(phone => phone.page.context().close()));
    await preview.close();
    expect(phones.flatMap(phone => phone.consoleErrors)).toEqual([]);
  },

  phone: async ({ addPhone }, provide) => provide(await addPhone()),

  page: ({ phone }, provide) => provide(phone.page),
});

export { expect };
