import { MINUTE_MS } from '@domain/time';

import { START } from '../support/apiClient';
import { buildHazardZoneInput, getPositionOutsideZone, INSIDE_ZONE } from '../support/hazards';
import { createFeature } from '../support/mapFeatures';
import { createAcceptedTask, offerTask, uploadFix } from '../support/scenarios';
import {
  clickMapAt,
  expect,
  listMapFeatures,
  openScreen,
  setGeolocation,
  setOffline,
  test,
} from './support/fixtures';

const MAP_LABEL = 'Command map';

async function openSharingApp(openApp, { addMember, admin }) {
  const member = await addMember();
  const { lat, lng } = getPositionOutsideZone(-400);
  await offerTask(admin, member, { target_lat: lat, target_lng: lng });
  const page = await openApp(member);
  await page.getByRole('button', { name: 'Accept' }).click();
  await expect
    .poll(() => admin.listItems('/units'))
    .toMatchObject([{ device_report: { permission: expect.any(String) }, lat: START.lat }]);
  return page;
}

test('an offline member is warned in a hazard zone, and the dispatcher is told on reconnection', async ({
  openApp,
  organization,
}) => {
  await createFeature(organization.admin, buildHazardZoneInput({ is_hazard: false }));
  const memberPage = await openSharingApp(openApp, organization);
  const page = await openApp(organization.admin, { hasRealMap: true, reducedMotion: 'reduce' });
  await expect(async () => {
    await clickMapAt(page, MAP_LABEL, getPositionOutsideZone(-110));
    await page.getByRole('button', { exact: true, name: 'Edit' }).click({ timeout: 2000 });
  }).toPass();
  await page.getByRole('switch', { name: 'Hazard zone' }).click();
  await page.getByRole('button', { exact: true, name: 'Save' }).click();
  await expect
    .poll(async () => JSON.stringify(await listMapFeatures(memberPage, MAP_LABEL, 'perimeters')))
    .toContain('Hazard zone');

  await setOffline(memberPage, true);
  await setGeolocation(memberPage, INSIDE_ZONE);
  await expect(memberPage.getByText('You have entered “Collapse risk”')).toBeVisible();
  await memberPage.getByRole('button', { name: 'Understood' }).click();
  const banner = memberPage.getByText('You are in or next to a hazard zone: Collapse risk');
  await expect(banner).toBeVisible();

  await setOffline(memberPage, false);
  await openScreen(page, '/tasks/needs-you');
  const card = page.getByLabel('Elif Kaya entered a hazard zone', { exact: true });
  await expect(card).toContainText('Collapse risk · entered at');
  await card.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(card).toBeHidden();
  await setGeolocation(memberPage, START);
  await expect(banner).toBeHidden();
});

test('a unit that is offline for 5 minutes is raised to the dispatcher until it reconnects', async ({
  openApp,
  organization,
  server,
}) => {
  const memberPage = await openSharingApp(openApp, organization);
  const otherMember = await organization.addMember({ full_name: 'Mert Işık' });
  const { engagement } = await createAcceptedTask(organization.admin, otherMember);
  await setOffline(memberPage, true);
  server.clock.advanceTime(5 * MINUTE_MS);
  await uploadFix(server, otherMember, engagement, INSIDE_ZONE);
  await server.runJobs();

  const page = await openApp(organization.admin);
  await page.getByRole('button', { name: 'Units: 2' }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /Elif Kaya.*No contact/ })
    .click();
  await expect(page.getByText(/Last contact .* 5\smin ago/)).toBeVisible();
  await expect(page.getByText(/Battery \d+%/)).toBeVisible();

  await openScreen(page, '/tasks/needs-you');
  const cards = page.getByLabel(/^No contact with \S+ \S+$/);
  await expect(cards).toHaveText([/Elif Kaya/]);
  await setOffline(memberPage, false);
  await expect(cards).toHaveCount(0);
});
