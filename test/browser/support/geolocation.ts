import type { Page } from '@playwright/test';

import { LOOPBACK_PERMISSION } from './network';

/** Moves the position that Chromium's Geolocation API reports. */
export async function setGeolocation(page: Page, { accuracyMeters = 8, lat, lng }) {
  await page.context().setGeolocation({ accuracy: accuracyMeters, latitude: lat, longitude: lng });
}

/** Use this instead of `clearPermissions()`, which would also block the app's WebSocket. */
export async function setLocationGranted(page: Page, isGranted: boolean) {
  const context = page.context();
  await context.clearPermissions();
  await context.grantPermissions([LOOPBACK_PERMISSION, ...(isGranted ? ['geolocation'] : [])]);
}
