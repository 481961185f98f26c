import { expect, test as base } from '@playwright/test';
import {
  servePreview,
  type PreviewServer,
} from '../../dev/vite/serve-preview.ts';
import {
  createCatalogPhone,
  type CatalogPhone,
} from '../catalog/catalog-phone.ts';
import { createCommunity, type Community } from '../catalog/community.ts';
import { SESSION_FACTORIES } from '../catalog/sessions.ts';
import { listViolations } from './support/axe.ts';

// A theme changes only colors, so the other rules run once.
const COLOR_RULE_IDS = ['color-contrast', 'link-in-text-block'];
const SCREEN_TIMEOUT_MS = 10_000;

let community: Community;
let preview: PreviewServer;

const test = base.extend<{ catalogPhone: CatalogPhone }>({
  catalogPhone: async ({ browser }, provide) => {
    const catalogPhone = await createCatalogPhone(browser, preview.url);
    await provide(catalogPhone);
    await catalogPhone.phone.page.context().close();
    expect(catalogPhone.phone.consoleErrors).toEqual([]);
  },
});

test.beforeAll(async () => {
  community = await createCommunity();
  preview = await servePreview(community.server.url);
});

test.afterAll(async () => {
  await preview.close();
  await community.server.close();
});

for (const [sessionName, createSession] of Object.entries(SESSION_FACTORIES)) {
  test(`the ${sessionName} screens meet WCAG A and AA in both themes`, async ({
    catalogPhone,
  }) => {
    const { page } = catalogPhone.phone;
    const session = await createSession(community);
    test.setTimeout(
      test.info().timeout + session.screens.length * SCREEN_TIMEOUT_MS,
    );
    await catalogPhone.launchApp(session);

    for (const [index, screen] of session.screens.entries()) {
      await test.step(screen.name, async () => {
        await expect
          .soft(catalogPhone.openScreen(screen), screen.name)
          .resolves.toBeUndefined();
        expect.soft(await listViolations(page), screen.name).toEqual([]);
        // The next screen opens in the theme that this one ends in.
        await catalogPhone.setColorScheme(index % 2 === 0 ? 'dark' : 'light');
        expect
          .soft(await listViolations(page, COLOR_RULE_IDS), screen.name)
          .toEqual([]);
      });
    }
  });
}

test('the catalog has a screen for every registered route', async ({
  catalogPhone,
}) => {
  await catalogPhone.phone.launchApp();
  const guestRoutes = await catalogPhone.listRouteNames();
  await catalogPhone.phone.launchApp(await community.signIn('moderator'));
  const moderatorRoutes = await catalogPhone.listRouteNames();

  const sessions = await Promise.all(
    Object.values(SESSION_FACTORIES).map(createSession =>
      createSession(community),
    ),
  );
  const catalogRoutes = sessions.flatMap(({ screens }) =>
    screens.flatMap(screen => screen.route ?? []),
  );

  expect(new Set(catalogRoutes)).toEqual(
    new Set([...guestRoutes, ...moderatorRoutes]),
  );
});
