import type { Locator, Page } from '@playwright/test';

import { fromLatLngPair } from '@domain/geo';

import { getSuccessBody, START } from '../support/apiClient';
import {
  buildCorners,
  buildMarkerInput,
  buildPerimeterInput,
  createFeature,
} from '../support/mapFeatures';
import { openOperation } from '../support/scenarios';
import {
  clickMapAt,
  expect,
  expectNoAxeViolations,
  getMapViewport,
  listMapFeatures,
  longPressMapAt,
  setOffline,
  test,
} from './support/fixtures';

const MAP_LABEL = 'Command map';
const CORNERS = buildCorners(4).map(fromLatLngPair);

test.use({ hasRealMap: true });

// An otherwise empty map centers on the last operation.
test.beforeEach(async ({ organization: { admin } }) => {
  const { id } = await openOperation(admin, { target_lat: START.lat, target_lng: START.lng });
  getSuccessBody(await admin.post(`/operations/${id}/close`));
});

async function openMap(openApp, member): Promise<Page> {
  const page = await openApp(member, { reducedMotion: 'reduce' });
  await expect.poll(async () => (await getMapViewport(page, MAP_LABEL)).zoom).toBeGreaterThan(10);
  // A press stops the automatic camera moves, which would shift the presses that follow.
  await page.mouse.click(10, 150);
  return page;
}

function getButton(scope: Locator | Page, name: string) {
  return scope.getByRole('button', { exact: true, name });
}

async function startTool(page: Page, name: string) {
  await getButton(page, 'Tools').click();
  await page.getByRole('dialog').getByRole('button', { name }).click();
}

async function clickMapUntilVisible(page: Page, coordinates, expectedElement: Locator) {
  await expect(async () => {
    await clickMapAt(page, MAP_LABEL, coordinates);
    await expect(expectedElement).toBeVisible({ timeout: 2000 });
  }).toPass();
}

function matchGeoJsonPosition({ lat, lng }) {
  return [expect.closeTo(lng, 3), expect.closeTo(lat, 3)];
}

test('acceptance check 12: a perimeter cannot be saved with 2 points; with 4 it appears for all members', async ({
  openApp,
  organization,
}) => {
  const memberPage = await openMap(openApp, await organization.addMember());
  const page = await openMap(openApp, await organization.addMember({ role: 'dispatcher' }));
  await startTool(page, 'Draw perimeter');

  await clickMapAt(page, MAP_LABEL, CORNERS[0]);
  await clickMapAt(page, MAP_LABEL, CORNERS[1]);
  await expect(page.getByText(/^2 points/)).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();

  await clickMapAt(page, MAP_LABEL, CORNERS[2]);
  await clickMapAt(page, MAP_LABEL, CORNERS[3]);
  await getButton(page, 'Save').click();
  await page.getByRole('textbox', { name: 'Label' }).fill('Hot zone');
  await getButton(page.getByRole('dialog'), 'Save').click();

  await expect
    .poll(async () => await listMapFeatures(memberPage, MAP_LABEL, 'perimeters'))
    .toMatchObject([
      { geometry: { coordinates: [[...CORNERS, CORNERS[0]].map(matchGeoJsonPosition)] } },
      { properties: { label: 'Hot zone' } },
    ]);
});

test('a dispatcher adds a marker offline, then edits, moves and deletes it', async ({
  openApp,
  organization: { admin },
}) => {
  const page = await openMap(openApp, admin);
  const sheet = page.getByRole('dialog');
  const listMarkers = () => listMapFeatures(page, MAP_LABEL, 'markers');
  await setOffline(page, true);

  await longPressMapAt(page, MAP_LABEL, START);
  await sheet.getByRole('radio', { name: 'Hydrant' }).click();
  await sheet.getByRole('textbox', { name: 'Address' }).fill('Storgatan 31');
  await expectNoAxeViolations(page);
  await getButton(sheet, 'Save').click();
  await expect
    .poll(listMarkers)
    .toMatchObject([{ properties: { label: 'Hydrant\nNot sent yet' } }]);
  await setOffline(page, false);
  await expect.poll(listMarkers).toMatchObject([{ properties: { label: 'Hydrant' } }]);

  await clickMapUntilVisible(page, START, page.getByRole('group', { name: 'Hydrant' }));
  await getButton(page, 'Edit').click();
  await sheet.getByRole('textbox', { name: 'Label' }).fill('North gate');
  await getButton(sheet, 'Save').click();
  await expect
    .poll(() => admin.listItems('/features'))
    .toMatchObject([{ address: 'Storgatan 31', icon: 'hydrant', label: 'North gate' }]);

  await getButton(page, 'Move').click();
  await clickMapAt(page, MAP_LABEL, CORNERS[1]);
  await getButton(page, 'Save').click();
  await expect
    .poll(listMarkers)
    .toMatchObject([{ geometry: { coordinates: matchGeoJsonPosition(CORNERS[1]) } }]);

  await getButton(page, 'Delete').click();
  await getButton(sheet, 'Delete').click();
  await expect.poll(() => admin.listItems('/features')).toEqual([]);
});

test('cancelling a perimeter asks only while it has points', async ({ openApp, organization }) => {
  const page = await openMap(openApp, organization.admin);
  await startTool(page, 'Draw perimeter');
  await clickMapAt(page, MAP_LABEL, START);

  await getButton(page, 'Cancel').click();
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Undo').click();
  await getButton(page, 'Cancel').click();

  await expect(getButton(page, 'Tools')).toBeVisible();
});

test('"New task here" opens the form with the pressed point', async ({ openApp, organization }) => {
  const page = await openMap(openApp, organization.admin);

  await longPressMapAt(page, MAP_LABEL, START);
  await getButton(page, 'New task here').click();

  await expect(page.getByRole('textbox', { name: 'Coordinates' })).toHaveValue(
    /^57\.693\d+, 11\.95[56]\d+$/,
  );
});

test('a press on a marker inside a perimeter opens the marker', async ({
  openApp,
  organization,
}) => {
  await createFeature(organization.admin, buildPerimeterInput());
  await createFeature(organization.admin, buildMarkerInput());
  const page = await openMap(openApp, await organization.addMember());

  await clickMapUntilVisible(page, START, page.getByRole('group', { name: 'North gate' }));

  await expect(page.getByRole('dialog')).toBeHidden();
});
