import { expect, type Page } from '@playwright/test';

const LOADING_SELECTOR = ':is([aria-busy="true"], [role="progressbar"]:not([aria-valuenow]))';

/** Shows the screen at `path`, an address below /app, without a page load. Waits for its content. */
export async function openScreen(page: Page, path: string) {
  const url = new URL(`/app${path}`, page.url()).href;
  await page.evaluate(async (nextUrl) => {
    history.pushState(null, '', nextUrl);
    dispatchEvent(new PopStateEvent('popstate'));
    // React Navigation writes the entry's state and address once it has rendered the screen.
    while (history.state === null) {
      await new Promise(requestAnimationFrame);
    }
  }, url);
  await expect(page).toHaveURL(url);
  await expect(page.locator(LOADING_SELECTOR).filter({ visible: true })).toHaveCount(0);
}
