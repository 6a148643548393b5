import { submitSignIn } from './support/accountForms';
import { expect, test } from './support/fixtures';

test('the browser’s Back and Forward follow the screens', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin, { path: '/settings' });
  await page.getByRole('button', { name: 'Members' }).click();
  await expect(page).toHaveURL('/app/settings/members');

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await page.goForward();
  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
});

test('a reload keeps the screen and a way back to its tab', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin, { path: '/settings' });
  await page.getByRole('button', { name: 'Members' }).click();
  await expect(page).toHaveURL('/app/settings/members');

  await page.reload();
  await expect(page.getByRole('heading', { name: 'Members' })).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(page).toHaveURL('/app/settings');
});

test('an unknown address opens the first tab', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin, { path: '/unknown' });
  await expect(page.getByRole('tab').first()).toHaveAttribute('aria-selected', 'true');
});

test('the address follows signing in and out', async ({ openApp, organization }) => {
  const page = await openApp(undefined, { path: '/settings' });
  await expect(page).toHaveURL('/app/sign-in');
  await submitSignIn(page, organization.admin.email);
  await expect(page).not.toHaveURL('/app/sign-in');

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/app/sign-in');
});

test('an address opened while signed out opens after signing in', async ({
  openApp,
  organization,
}) => {
  const page = await openApp(undefined, { path: '/settings/privacy' });

  await submitSignIn(page, organization.admin.email);

  await expect(page.getByRole('heading', { name: 'Privacy' })).toBeVisible();
  await expect(page).toHaveURL('/app/settings/privacy');
});

test('Back after a session has ended stays on sign-in', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin, { path: '/settings' });
  await page.getByRole('button', { name: 'Members' }).click();
  await expect(page.getByRole('searchbox')).toBeVisible();
  await organization.admin.post('/auth/logout');
  await expect(page).toHaveURL('/app/sign-in');

  await page.goBack();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('the browser’s Back returns to the previous tab', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin, { path: '/tasks' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page).toHaveURL('/app/settings');

  await page.goBack();
  await expect(page.getByRole('tab', { name: 'Tasks' })).toHaveAttribute('aria-selected', 'true');
});
