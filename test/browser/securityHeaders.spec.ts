import sharp from 'sharp';

import { createJpeg } from '../support/reports';
import { submitSignIn } from './support/accountForms';
import { expect, test } from './support/fixtures';
import { watchPageErrors } from './support/pageErrors';
import { buildProductionEntry, PRODUCTION_BUILD_DIRECTORY } from './support/testBuild';

test.use({
  serverOptions: {
    environment: { MAPBOX_TOKEN: 'pk.test' },
    webAppDirectory: PRODUCTION_BUILD_DIRECTORY,
  },
});
test.beforeAll(() => buildProductionEntry());

test('the production build signs in and draws the map with no CSP violation', async ({
  context,
  organization,
  page,
  server,
}) => {
  const errors = [];
  watchPageErrors(context, (text) => errors.push(text));
  // A violation that the page catches, such as a probe for eval, reaches only this event.
  await context.addInitScript(() => {
    addEventListener('securitypolicyviolation', ({ blockedURI, violatedDirective }) => {
      console.error(`${violatedDirective} blocked ${blockedURI}`);
    });
  });
  const tile = await createJpeg({ background: '#00ff00', height: 512, width: 512 });
  await context.route(/mapbox\.com/, (route) =>
    route.fulfill({ body: tile, contentType: 'image/jpeg' }),
  );
  const socketFrames = [];
  page.on('websocket', (socket) => socket.on('framereceived', (frame) => socketFrames.push(frame)));
  await page.goto(server.url);

  await submitSignIn(page, organization.admin.email);

  await expect(async () => {
    const { dominant } = await sharp(await page.locator('canvas').screenshot()).stats();
    expect(dominant.g - dominant.r, 'green tiles cover the map').toBeGreaterThan(100);
  }).toPass();
  expect(page.workers()).not.toHaveLength(0);
  expect(socketFrames).not.toHaveLength(0);
  expect(errors).toEqual([]);
});
