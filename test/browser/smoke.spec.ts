import { expect, setOffline, test } from './support/fixtures';

test('a stored session opens the tabs', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin);

  await expect(page.getByRole('tab', { selected: true }).last()).toBeVisible();
});

test('the app restarts without a network', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin);
  const selectedTab = page.getByRole('tab', { selected: true }).last();
  await expect(selectedTab).toBeVisible();

  await setOffline(page, true);
  await page.reload();

  await expect(selectedTab).toBeVisible();
});

test('the app syncs when the network returns', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin);
  await expect(page.getByRole('tab', { selected: true }).last()).toBeVisible();
  await setOffline(page, true);
  const syncResponse = page.waitForResponse(/\/sync\b/);

  await setOffline(page, false);

  expect((await syncResponse).status()).toBe(200);
});
