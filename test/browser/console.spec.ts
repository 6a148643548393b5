import { SECOND_MS } from '@domain/time';

import { START } from '../support/apiClient';
import { createAcceptedTask, openOperation, uploadFix } from '../support/scenarios';
import {
  expect,
  expectNoAxeViolations,
  getMapViewport,
  listMapFeatures,
  test,
} from './support/fixtures';

const MAP_LABEL = 'Command map';
const DESK_VIEWPORT = { height: 900, width: 1440 };

test.use({ hasRealMap: true });

test('a unit found by keyboard is followed with its trail', async ({
  openApp,
  organization,
  server,
}) => {
  const { addMember, admin } = organization;
  await openOperation(admin);
  await createAcceptedTask(admin, await addMember({ full_name: 'Can Demir' }));
  const member = await addMember({ full_name: 'Mert Işık' });
  const { engagement } = await createAcceptedTask(admin, member);
  const moveUnit = (stepCount) => {
    server.clock.advanceTime(10 * SECOND_MS);
    return uploadFix(server, member, engagement, {
      lat: START.lat,
      lng: START.lng + stepCount * 0.002,
    });
  };
  const getCenterLng = async () => (await getMapViewport(page, MAP_LABEL)).center.lng;
  const countTrailPoints = async () => {
    const features = await listMapFeatures(page, MAP_LABEL, 'trail');
    return features.find(({ geometry }) => geometry.type === 'LineString')?.geometry.coordinates
      .length;
  };
  await moveUnit(0);
  await moveUnit(1);
  const page = await openApp(admin, { viewport: DESK_VIEWPORT });
  await expect(page.getByRole('button', { name: /^Can Demir/ })).toBeVisible();

  await page.keyboard.press('/');
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('mert isik');
  await expect(page.getByRole('button', { name: /^Can Demir/ })).toBeHidden();
  await page.getByRole('button', { name: /^Mert Işık/ }).press('Enter');
  await expect.poll(countTrailPoints).toBe(2);
  const initialLng = await getCenterLng();
  await moveUnit(2);

  await expect.poll(countTrailPoints).toBe(3);
  await expect.poll(getCenterLng).toBeCloseTo(initialLng + 0.002, 4);
  await expectNoAxeViolations(page);
});

test('a form opened from the map keeps its text across Escape and a change of layout', async ({
  openApp,
  organization: { admin },
}) => {
  await openOperation(admin);
  const page = await openApp(admin, { viewport: DESK_VIEWPORT });
  await expect.poll(() => listMapFeatures(page, MAP_LABEL, 'operations')).toHaveLength(1);
  await getMapViewport(page, MAP_LABEL);
  await page.mouse.click(600, 300);
  await page.getByRole('button', { name: 'New task here' }).click();
  const titleField = page.getByRole('textbox', { name: 'Title' });
  await titleField.pressSequentially('Pump 2 on map?');
  await expect(page.getByRole('button', { name: /SOS/ })).toHaveCount(1);

  await page.keyboard.press('Escape');
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.keyboard.press('Escape');
  await page.setViewportSize({ height: 844, width: 390 });

  await expect(page.getByRole('complementary')).toBeHidden();
  await expect(titleField).toHaveValue('Pump 2 on map?');
});

test('a pasted coordinate zooms the map in when there is no home view', async ({
  openApp,
  organization: { admin },
}) => {
  const page = await openApp(admin, { path: '/map/new-task', viewport: DESK_VIEWPORT });
  await getMapViewport(page, MAP_LABEL);

  await page.getByRole('textbox', { name: 'Coordinates' }).fill('57.7005, 11.9705');

  await expect.poll(() => getMapViewport(page, MAP_LABEL)).toMatchObject({ zoom: 15 });
});
