import { parseConfig } from '@server/config';
import { createSmtpMailer } from '@server/mail/smtpMailer';
import { createAcceptedTask } from '@test/support/scenarios';
import { startSmtpServer } from '@test/support/smtpServer';
import { PASSWORD } from '@test/support/testServer';

import { test as baseTest, expect } from './support/fixtures';

const NEW_PASSWORD = 'yeni şifre 2027';

const test = baseTest.extend<{ smtp: Awaited<ReturnType<typeof startSmtpServer>> }>({
  smtp: async ({ server }, provide) => {
    const smtp = await startSmtpServer();
    server.services.mailer = createSmtpMailer(parseConfig(smtp.environment));
    await provide(smtp);
    await smtp.stop();
  },
});

test('a member who forgot their password signs in with a mailed code', async ({
  openApp,
  organization,
  smtp,
}) => {
  const { email } = await organization.addMember({ status: 'pending' });
  const page = await openApp();
  await page.getByRole('button', { name: 'Forgot password' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(` ${email} `);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByRole('textbox', { name: 'Sign-in code' }).fill(await smtp.waitForCode(email));
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Save and sign in' }).click();
  await expect(page.getByText('Waiting for approval')).toBeVisible();
});

test('a member changes their password after mistyping the current one', async ({
  openApp,
  organization,
}) => {
  const page = await openApp(await organization.addMember(), { path: '/settings/account' });
  await page.getByRole('textbox', { name: 'Current password' }).fill('mistyped');
  await page.getByRole('textbox', { name: 'New password' }).fill(NEW_PASSWORD);
  await page.getByRole('button', { name: 'Change password' }).click();
  await expect(page.getByText('This is not your current password.')).toBeVisible();
  await page.getByRole('textbox', { name: 'Current password' }).fill(PASSWORD);
  await page.getByRole('button', { name: 'Change password' }).click();
  await expect(page.getByText('Your password was changed.')).toBeVisible();
});

test('a deleted account shows as a former member in the record', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  const { task } = await createAcceptedTask(organization.admin, member);
  const dispatcher = await organization.addMember({
    full_name: 'Can Demir',
    locale: 'tr',
    role: 'dispatcher',
  });
  const dispatcherPage = await openApp(dispatcher, { path: `/tasks/task/${task.id}` });
  const page = await openApp(member, { path: '/settings/account' });
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByRole('button', { name: 'Delete permanently' }).click();
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(
    dispatcherPage.getByText('Eski üye').filter({ visible: true }).first(),
  ).toBeVisible();
});
