import { expect, expectNoAxeViolations, getMapViewport, test } from './support/fixtures';

test('an admin creates, renames and deletes a team', async ({
  openApp,
  organization: { admin },
}) => {
  const page = await openApp(admin, { path: '/settings/teams' });
  await page.getByRole('button', { name: 'New team' }).click();
  await page.getByRole('textbox', { name: 'Team name' }).fill('Ladder 1');
  await page.getByRole('radio', { name: 'Green' }).click();
  await page.getByRole('switch', { name: 'Station' }).click();
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('57.69, 11.95');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('button', { name: /Ladder 1.*Station set/ }).click();
  expect(await admin.listItems('/teams')).toMatchObject([
    { color: '#149644', station_lat: 57.69, station_lng: 11.95 },
  ]);

  await page.getByRole('textbox', { name: 'Team name' }).fill('Ladder 2');
  await page.getByRole('button', { exact: true, name: 'Save' }).click();
  await page.getByRole('button', { name: /Ladder 2.*Station set/ }).click();

  await page.getByRole('button', { name: 'Delete team' }).click();
  await page.getByRole('button', { exact: true, name: 'Delete' }).click();
  await expect(page.getByText('No teams yet')).toBeVisible();
});

test('the invite link opens Register with the current join code', async ({
  openApp,
  organization,
}) => {
  const page = await openApp(organization.admin, { path: '/settings/organization' });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await expect(page.getByRole('button', { name: 'Copy invite link' })).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Replace code' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Replace code' }).click();
  await expect(page.getByText(organization.join_code)).toHaveCount(0);
  await page.getByRole('button', { name: 'Copy invite link' }).click();
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const applicantPage = await openApp(undefined, { path: link.split('/app')[1] });
  const { body } = await organization.admin.get('/me');
  await expect(applicantPage.getByRole('textbox', { name: 'Organization code' })).toHaveValue(
    body.organization.join_code,
  );
});

test('an admin sets the name, time zone and home view', async ({
  openApp,
  organization: { admin },
}) => {
  const page = await openApp(admin, { hasRealMap: true, path: '/settings/organization' });
  await page.getByRole('textbox', { name: 'Organization name' }).fill('İzmir İtfaiyesi');
  await page.getByRole('button', { exact: true, name: 'Save' }).click();

  await page.getByRole('button', { name: /^Time zone/ }).click();
  await page.getByPlaceholder('Search for a city').fill('İzmir');
  await page.getByRole('radio', { name: 'Europe/Istanbul' }).click();

  await page.getByRole('button', { name: /^Home view/ }).click();
  const { center, zoom } = await getMapViewport(page, 'Home view');
  await page.getByRole('button', { name: 'Use this view' }).click();
  await expect(page.getByText('Shown when nothing is under way')).toBeVisible();

  const { body } = await admin.get('/me');
  expect(body.organization).toMatchObject({
    home_lat: center.lat,
    home_lng: center.lng,
    home_zoom: zoom,
    name: 'İzmir İtfaiyesi',
    time_zone: 'Europe/Istanbul',
  });
});
