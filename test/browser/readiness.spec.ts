import { expect, setOffline, test } from './support/fixtures';

test('a test page from the server shows on the readiness screen', async ({
  openApp,
  organization,
}) => {
  const page = await openApp(await organization.addMember(), { path: '/settings' });
  await page.getByRole('button', { name: 'Readiness check' }).click();

  await page.getByRole('button', { name: 'Send a test page' }).click();

  await expect(page.getByText('It reached this device.')).toBeVisible();
});

test('the connection check fails while offline', async ({ openApp, organization }) => {
  const page = await openApp(await organization.addMember(), { path: '/settings/readiness' });
  await expect(page.getByLabel('Server connection')).toContainText('Ready');

  await setOffline(page, true);

  await expect(page.getByLabel('Server connection')).toContainText('Not ready');
});
