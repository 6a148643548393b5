import { expect, setOffline, test } from './support/fixtures';

let firstTab, secondTab;
test.beforeEach(async ({ openApp, organization }) => {
  firstTab = await openApp(await organization.addMember(), { path: '/settings' });
  await expect(firstTab.getByRole('switch', { name: 'Location sharing' })).toBeChecked();
  secondTab = await firstTab.context().newPage();
  await secondTab.goto('/app/settings');
  await expect(secondTab.getByRole('switch', { name: 'Location sharing' })).toBeChecked();
  await setOffline(firstTab, true);
});

test('switching sharing off while offline applies in the other tab', async () => {
  await firstTab.getByRole('switch', { name: 'Location sharing' }).click();
  await expect(secondTab.getByRole('switch', { name: 'Location sharing' })).not.toBeChecked();
});

test('signing out while offline signs the other tab out', async () => {
  await firstTab.getByRole('button', { name: 'Sign out' }).click();
  await firstTab.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(secondTab.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});
