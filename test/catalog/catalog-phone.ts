import type {
  Browser,
  BrowserContextOptions,
  Request,
  Route,
} from '@playwright/test';
import { UPDATE_REQUIRED_CODE } from '@woolgather/domain/app-version';
import { createPhone, type Phone } from '../browser/support/phone.ts';
import type { TestUser } from '../support/api-client.ts';
import type { CatalogScreen } from './catalog-screen.ts';

/** How the API behaves for a session. */
export type NetworkState = 'stalled' | 'failing' | 'offline' | 'outdated';

interface LaunchOptions {
  user?: TestUser;
  network?: NetworkState;
  hasLargeText?: boolean;
}

const API_HANDLERS: Record<NetworkState, (route: Route) => unknown> = {
  stalled: () => {},
  failing: route =>
    route.fulfill({
      status: 500,
      json: { code: 'internal', message: 'Something went wrong. Try again' },
    }),
  offline: route => route.abort(),
  outdated: route =>
    route.fulfill({
      status: 426,
      json: { code: UPDATE_REQUIRED_CODE, message: 'Update the app' },
    }),
};

/** Opens catalog screens one after another, without reloading the app. */
export class CatalogPhone {
  phone: Phone;
  private pendingRequests = new Set<Request>();

  constructor(phone: Phone) {
    this.phone = phone;
  }

  async launchApp({ user, network, hasLargeText = false }: LaunchOptions) {
    const { page } = this.phone;
    await page.addInitScript(
      settings => Object.assign(localStorage, settings),
      { largeText: hasLargeText, airplaneMode: network === 'offline' },
    );
    if (network) {
      await page.route(
        ({ origin, pathname }) =>
          origin === user?.baseUrl && !/^\/(auth|dev|media)\//.test(pathname),
        API_HANDLERS[network],
      );
    }
    if (network !== 'stalled') {
      page.on('request', request => this.pendingRequests.add(request));
    }
    await this.phone.launchApp(user);
  }

  async openScreen(screen: CatalogScreen) {
    const { route, startRoute = route, params, steps = [] } = screen;
    const { page } = this.phone;
    if (!route) {
      return this.waitUntilIdle();
    }
    const didReset = await page.evaluate(resetNavigation, {
      name: startRoute,
      params,
    });
    if (!didReset) {
      await this.phone.getButton('Discard').click();
    }
    // A menu or a confirmation outlives the screen that opened it.
    await page.keyboard.press('Escape');
    await this.waitUntilIdle();
    for (const runStep of steps) {
      await runStep(this.phone);
      await this.waitUntilIdle();
    }
    await page.waitForFunction(
      name => window.navigationRef.getCurrentRoute().name === name,
      route,
    );
  }

  async setColorScheme(colorScheme: 'light' | 'dark') {
    await this.phone.page.emulateMedia({ colorScheme });
    await this.waitUntilIdle();
  }

  /** The stack routes and tabs that are registered for this user. The tabs must be open. */
  listRouteNames(): Promise<string[]> {
    return this.phone.page.evaluate(() => {
      const { routeNames, routes } = window.navigationRef.getRootState();
      return routeNames.flatMap(name =>
        name === 'Tabs' ? routes[0].state.routeNames : name,
      );
    });
  }

  /** Waits until every request has been answered and the page has stopped changing. */
  async waitUntilIdle() {
    do {
      const requests = [...this.pendingRequests];
      this.pendingRequests.clear();
      await Promise.all(requests.map(request => request.response()));
      await this.phone.page.evaluate(waitForStableContent);
    } while (this.pendingRequests.size > 0);
  }
}

/** Runs in the page. Returns false if a form's discard guard prevented the reset. */
async function resetNavigation(route: { name: string; params?: object }) {
  const { navigationRef } = window;
  const { routeNames, routes: previousRoutes } = navigationRef.getRootState();
  const isTab = !routeNames.includes(route.name);
  navigationRef.resetRoot({
    routes: [isTab ? { name: 'Tabs', state: { routes: [route] } } : route],
  });
  document.querySelector('.notification')?.remove();
  await new Promise(requestAnimationFrame);
  return navigationRef.getRootState().routes[0].key !== previousRoutes[0].key;
}

/** Runs in the page. */
async function waitForStableContent() {
  const STABLE_FRAME_COUNT = 4;
  let previousHtml = '';
  for (let frameCount = 0; frameCount < STABLE_FRAME_COUNT; frameCount++) {
    await new Promise(requestAnimationFrame);
    const html = document.body.innerHTML;
    if (html !== previousHtml) {
      previousHtml = html;
      frameCount = 0;
    }
  }
  await Promise.allSettled([...document.images].map(image => image.decode()));
}

export async function createCatalogPhone(
  browser: Browser,
  previewUrl: string,
  options?: BrowserContextOptions,
) {
  return new CatalogPhone(await createPhone(browser, previewUrl, options));
}
