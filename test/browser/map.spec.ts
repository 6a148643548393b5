import type { Page } from '@playwright/test';

import { getTarget } from '@domain/geo';
import { MINUTE_MS } from '@domain/time';

import { START, TARGET } from '../support/apiClient';
import {
  createAcceptedOperation,
  createAcceptedTask,
  createTeam,
  offerTask,
  openOperation,
  uploadFix,
} from '../support/scenarios';
import {
  clickMapAt,
  expect,
  expectNoAxeViolations,
  getMapViewport,
  listMapFeatures,
  setGeolocation,
  setOffline,
  test,
} from './support/fixtures';

const MAP_LABEL = 'Command map';

test.use({ hasRealMap: true });

function listUnitFeatures(page: Page) {
  return listMapFeatures(page, MAP_LABEL, 'units');
}

async function openUnitCard(page: Page, fullName: string) {
  await page.getByRole('button', { name: /^Units/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: fullName }).click();
  return page.getByRole('group', { name: fullName });
}

async function addUnit(server, organization, fixOverrides = {}) {
  const member = await organization.addMember();
  const { engagement } = await createAcceptedTask(organization.admin, member);
  await uploadFix(server, member, engagement, fixOverrides);
  return member;
}

async function isInViewport(page: Page, { lat, lng }) {
  const { northEast, southWest } = await getMapViewport(page, MAP_LABEL);
  return lat > southWest.lat && lat < northEast.lat && lng > southWest.lng && lng < northEast.lng;
}

async function panMapEast(page: Page) {
  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(20, 400, { steps: 5 });
  await page.mouse.up();
}

test('acceptance check 4: after Accept, the dispatcher map shows the unit with the current time', async ({
  openApp,
  organization,
}) => {
  const team = await createTeam(organization.admin);
  const member = await organization.addMember({ team_id: team.id });
  const dispatcherPage = await openApp(organization.admin);
  const memberPage = await openApp(member);
  await offerTask(organization.admin, member);

  await memberPage.getByRole('button', { exact: true, name: 'Accept' }).click();

  await expect
    .poll(() => listUnitFeatures(dispatcherPage))
    .toMatchObject([
      {
        geometry: { coordinates: [START.lng, START.lat] },
        properties: { color: team.color, label: 'Elif K.' },
      },
    ]);
  const card = await openUnitCard(dispatcherPage, 'Elif Kaya');
  const [unit] = await organization.admin.listItems('/units');
  await expect(card).toContainText(
    new RegExp(`Last position ${unit.recorded_at.slice(11, 16)} · (just now|\\d+\\ss ago)`),
  );
});

test('acceptance check 5: switching sharing off stops uploads, and the card shows "Sharing off"', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  await offerTask(organization.admin, member);
  const dispatcherPage = await openApp(organization.admin);
  const memberPage = await openApp(member, { path: '/settings' });
  await memberPage.clock.install();
  await memberPage.getByRole('button', { exact: true, name: 'Accept' }).click();
  const card = await openUnitCard(dispatcherPage, 'Elif Kaya');
  await expect(card).toContainText('Last position');

  await memberPage.getByRole('switch', { name: 'Location sharing' }).click();

  await expect(card).toContainText('Sharing off');
  expect(await listUnitFeatures(dispatcherPage)).toEqual([]);
  const requestUrls = [];
  memberPage.on('request', (request) => requestUrls.push(request.url()));
  await setGeolocation(memberPage, getTarget(TARGET));
  // Longer than the slowest fix cadence.
  await memberPage.clock.runFor(2 * MINUTE_MS);
  expect(requestUrls.filter((url) => url.endsWith('/fixes'))).toEqual([]);
});

test('shows cached units under the offline banner after a reload', async ({
  openApp,
  organization,
  server,
}) => {
  await addUnit(server, organization);
  const page = await openApp(organization.admin);
  await expect.poll(() => listUnitFeatures(page)).toHaveLength(1);
  await setOffline(page, true);
  await expect(page.getByText(/^Offline/)).toBeVisible();

  await page.reload();

  await expect(page.getByText(/^Offline — last sync \d\d:\d\d$/)).toBeVisible();
  expect(await listUnitFeatures(page)).toMatchObject([{ properties: { label: 'Elif K.' } }]);
});

test('a press on a unit opens its card', async ({ openApp, organization, server }) => {
  await addUnit(server, organization);
  const page = await openApp(organization.admin);
  const card = page.getByRole('group', { name: 'Elif Kaya' });

  await expect(async () => {
    await clickMapAt(page, MAP_LABEL, START);
    await expect(card).toBeVisible({ timeout: 2000 });
  }).toPass();

  await expect(card).toContainText(/Water supply.*Accepted.*1\.2\skm · ETA approx\. 2\smin/);
});

test('a press on overlapping features lists each of them', async ({
  openApp,
  organization,
  server,
}) => {
  await addUnit(server, organization, getTarget(TARGET));
  const page = await openApp(organization.admin);
  const sheet = page.getByRole('dialog', { name: 'At this spot' });

  await expect(async () => {
    await clickMapAt(page, MAP_LABEL, getTarget(TARGET));
    await expect(sheet).toBeVisible({ timeout: 2000 });
  }).toPass();

  await expect(sheet.getByRole('button')).toContainText(['Elif Kaya', 'Water supply']);
});

test('a panned map stays where it is until the member re-centers', async ({
  openApp,
  organization,
  server,
}) => {
  await addUnit(server, organization);
  const page = await openApp(organization.admin, { reducedMotion: 'reduce' });
  await expect.poll(async () => (await getMapViewport(page, MAP_LABEL)).zoom).toBeGreaterThan(10);
  await panMapEast(page);
  await expect.poll(() => isInViewport(page, START)).toBe(false);

  await openOperation(organization.admin);
  await expect(page.getByRole('button', { name: 'Warehouse fire' })).toBeVisible();
  expect(await isInViewport(page, START)).toBe(false);

  await page.getByRole('button', { name: 'Re-center the map' }).click();
  await expect.poll(() => isInViewport(page, START)).toBe(true);
});

test("the banner shows the member's own operation before a more urgent one", async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  await createAcceptedOperation(organization.admin, [member], { priority: 3, title: 'Stuck lift' });
  await openOperation(organization.admin, { priority: 1 });

  const page = await openApp(member);

  await expect(page.getByRole('button', { name: 'Stuck lift' })).toContainText('1 unit');
});

test("the map, a member's task and a unit card have no axe violations", async ({
  openApp,
  organization,
  server,
}) => {
  const page = await openApp(await addUnit(server, organization));
  await expect(page.getByRole('button', { exact: true, name: 'En route' })).toBeEnabled();
  await expectNoAxeViolations(page);

  await expect(await openUnitCard(page, 'Elif Kaya')).toBeVisible();
  await expectNoAxeViolations(page);
});
