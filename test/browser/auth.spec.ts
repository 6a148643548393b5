import { submitRegistration, submitSignIn } from './support/accountForms';
import { expect, expectNoAxeViolations, setOffline, test } from './support/fixtures';

test('acceptance check 1: a new user registers and waits, and the admin sees the request', async ({
  openApp,
  organization,
}) => {
  const adminPage = await openApp(organization.admin, { path: '/settings' });
  const page = await openApp();
  await page.getByRole('button', { name: 'Create an account' }).click();
  await submitRegistration(page, organization.join_code.toLowerCase());

  await expect(page.getByRole('heading', { name: 'Waiting for approval' })).toBeVisible();
  await expect(page.getByText(organization.name)).toBeVisible();
  await expect(adminPage.getByRole('tab', { name: 'Settings' })).toContainText('1');
  await adminPage.getByRole('button', { name: 'Members 1 request is waiting' }).click();
  await expect(adminPage.getByRole('group', { name: 'İpek Şahin' })).toContainText(
    'ipek@example.org',
  );
  await expectNoAxeViolations(page);
  await expectNoAxeViolations(adminPage);
});

test('a wrong password is reported at the password field', async ({ openApp, organization }) => {
  const page = await openApp();
  await submitSignIn(page, organization.admin.email, 'incorrect password');

  await expect(page.getByRole('alert')).toHaveText('Wrong email or password.');
  await expect(page.getByRole('textbox', { name: 'Password' })).toHaveAttribute(
    'aria-invalid',
    'true',
  );
  await expectNoAxeViolations(page);
});

test('an unknown organization code is reported at its field', async ({ openApp }) => {
  const page = await openApp(undefined, { path: '/register' });
  await submitRegistration(page, 'UNKNOWN');

  await expect(page.getByRole('alert')).toContainText('Unknown organization code');
  await expect(page.getByRole('textbox', { name: 'Organization code' })).toBeFocused();
  await expectNoAxeViolations(page);
});

test('"No connection" keeps the form for another attempt', async ({ openApp, organization }) => {
  const page = await openApp();
  await setOffline(page, true);
  await submitSignIn(page, organization.admin.email);
  await expect(page.getByRole('alert')).toHaveText('No connection');

  await setOffline(page, false);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('the language switch also translates validation errors', async ({ openApp }) => {
  const page = await openApp();
  await submitSignIn(page, 'ipek');
  await expect(page.getByRole('alert')).toContainText('valid email');

  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect(page.getByRole('alert')).toContainText('e-posta');
  await expect(page.locator('html')).toHaveAttribute('lang', 'tr');
});

test('a revoked session leads to sign-in with a note', async ({ openApp, organization }) => {
  const page = await openApp(organization.admin, { path: '/settings' });
  await expect(page.getByText(organization.name)).toBeVisible();

  await organization.admin.post('/auth/logout');
  await expect(page.getByText('Your session has ended')).toBeVisible();
});

test('Refresh tells an unchanged status from a failed request', async ({
  openApp,
  organization,
}) => {
  const page = await openApp(await organization.addMember({ status: 'pending' }));
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByText('No change yet')).toBeVisible();

  await setOffline(page, true);
  await page.getByRole('button', { name: 'Refresh' }).click();
  await expect(page.getByRole('alert')).toHaveText('No connection');
});
