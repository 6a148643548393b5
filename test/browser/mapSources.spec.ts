import { getTarget, toGeoJsonPosition } from '@domain/geo';

import { START, TARGET } from '../support/apiClient';
import { createAcceptedOperation, createAcceptedTask, uploadFix } from '../support/scenarios';
import { expect, listMapFeatures, test } from './support/fixtures';

const MAP_LABEL = 'Command map';

test.use({ hasRealMap: true });

test('a fix changes the identity of the units source only', async ({
  openApp,
  organization,
  server,
}) => {
  const member = await organization.addMember();
  const { engagements } = await createAcceptedOperation(organization.admin, [member]);
  await uploadFix(server, member, engagements[0]);
  const page = await openApp(organization.admin);
  await expect.poll(() => listMapFeatures(page, MAP_LABEL, 'units')).toHaveLength(1);
  const initialSources = await page.evaluateHandle(() => [...window.mapStates][0].sources);

  await uploadFix(server, member, engagements[0], { lat: 57.695 });

  await expect
    .poll(() => listMapFeatures(page, MAP_LABEL, 'units'))
    .toMatchObject([{ geometry: { coordinates: [START.lng, 57.695] } }]);
  const changedSourceIds = await initialSources.evaluate((sources) =>
    [...window.mapStates][0].sources
      .filter((source) => !sources.includes(source))
      .map(({ id }) => id),
  );
  expect(changedSourceIds).toEqual(['units']);
});

test.describe('with a road ETA', () => {
  const ROAD_PATH = [START, { lat: 57.7, lng: 11.96 }, getTarget(TARGET)];
  const estimate = {
    distanceMeters: 1800,
    durationSeconds: 180,
    isApproximate: false,
    path: ROAD_PATH,
  };
  test.use({ serverOptions: { router: { findRoute: () => Promise.resolve(estimate) } } });

  test("the map draws the route of the member's own task", async ({
    openApp,
    organization,
    server,
  }) => {
    const member = await organization.addMember();
    const { engagement } = await createAcceptedTask(organization.admin, member);
    await uploadFix(server, member, engagement);

    const page = await openApp(member);

    await expect
      .poll(() => listMapFeatures(page, MAP_LABEL, 'route'))
      .toMatchObject([{ geometry: { coordinates: ROAD_PATH.map(toGeoJsonPosition) } }]);
  });
});
