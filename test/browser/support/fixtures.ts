import { posix } from 'node:path';
import { test as baseTest, expect, type BrowserContextOptions, type Page } from '@playwright/test';

import { START } from '@test/support/apiClient';
import { startTestServer } from '@test/support/testServer';

import { setGeolocation, setLocationGranted } from './geolocation';
import { routeWebSockets } from './network';
import { watchPageErrors } from './pageErrors';
import { TEST_BUILD_DIRECTORY } from './testBuild';
import { disableToastPresses } from './toasts';

export { expect };
export { expectNoAxeViolations } from './accessibility';
export { setGeolocation } from './geolocation';
export { clickMapAt, getMapViewport, listMapFeatures, longPressMapAt } from './map';
export { openScreen } from './navigation';
export { setOffline } from './network';

const PHONE_VIEWPORT = { height: 844, width: 390 };

type TestServer = Awaited<ReturnType<typeof startTestServer>>;

interface OpenAppOptions extends Omit<BrowserContextOptions, 'geolocation' | 'permissions'> {
  geolocation?: { accuracyMeters?: number; lat: number; lng: number };
  /** By default, clicks pass through toasts. */
  hasPressableToasts?: boolean;
  hasRealMap?: Fixtures['hasRealMap'];
  isLocationGranted?: boolean;
  /** A screen's address below /app, such as `/tasks`. */
  path?: string;
}

interface Fixtures {
  /**
   * Draws maps with MapLibre, as presses and viewports require. Otherwise a map is blank, and only
   * records its sources. Set it with `test.use({ hasRealMap })`, or in one call of `openApp`.
   */
  hasRealMap: boolean;
  /** Opens the app in a new browser context: signed in as `member`, or signed out without one. */
  openApp: (member?: { locale: string; token: string }, options?: OpenAppOptions) => Promise<Page>;
  organization: Awaited<ReturnType<TestServer['createOrganization']>>;
  server: TestServer;
  /** Passed to `startTestServer`. Set it with `test.use({ serverOptions })`. */
  serverOptions: object;
}

export const test = baseTest.extend<Fixtures>({
  hasRealMap: [false, { option: true }],
  openApp: async ({ browser, hasRealMap: hasRealMapByDefault, server }, provide) => {
    const contexts = [];
    const pageErrors = [];

    await provide(async (member, options = {}) => {
      const {
        geolocation = START,
        hasPressableToasts = false,
        hasRealMap = hasRealMapByDefault,
        isLocationGranted = true,
        path = '/',
        ...overrides
      } = options;
      const context = await browser.newContext({
        baseURL: server.url,
        // Spares the server from compressing the bundle again for each context.
        extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
        locale: member?.locale ?? 'en',
        viewport: PHONE_VIEWPORT,
        ...overrides,
      });
      contexts.push(context);
      watchPageErrors(context, (text) => pageErrors.push(text));
      await routeWebSockets(context);
      // Only the first page load gets the token, so a reload does not undo a sign-out.
      const initialTokens = member ? [member.token] : [];
      await context.exposeFunction('popInitialToken', () => initialTokens.pop());
      await context.addInitScript((isMapBlank) => {
        window.isMapBlank = isMapBlank;
      }, !hasRealMap);
      if (!hasPressableToasts) {
        await disableToastPresses(context);
      }

      const page = await context.newPage();
      await setLocationGranted(page, isLocationGranted);
      await setGeolocation(page, geolocation);
      await page.goto(posix.join('/app', path));
      return page;
    });

    // Copied first: closing a context aborts its pending imports, which the app reports as errors.
    const errorsBeforeClose = [...pageErrors];
    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    expect(errorsBeforeClose, 'uncaught errors and console errors').toEqual([]);
  },
  organization: async ({ server }, provide) => {
    await provide(await server.createOrganization());
  },
  server: async ({ serverOptions }, provide) => {
    const server = await startTestServer({
      webAppDirectory: TEST_BUILD_DIRECTORY,
      ...serverOptions,
    });
    await provide(server);
    await server.stop();
  },
  serverOptions: [{}, { option: true }],
});
