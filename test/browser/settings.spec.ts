import { en } from '@translations/en';
import { createAcceptedTask } from '@test/support/scenarios';

import { expect, expectNoAxeViolations, setOffline, test } from './support/fixtures';

async function disableSharingOffline(page) {
  const sharingSwitch = page.getByRole('switch', { name: 'Location sharing' });
  await expect(sharingSwitch).toBeChecked();
  await setOffline(page, true);
  await sharingSwitch.click();
}

test('a sharing change made offline shows as unsent until it is sent', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  const page = await openApp(member, { path: '/settings' });
  await disableSharingOffline(page);
  await expect(page.getByText('Applied on this device. Not sent yet.')).toBeVisible();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Unsent items' }).click();
  await expect(page.getByRole('group', { name: 'Location sharing: off' })).toContainText('Waiting');
  await expectNoAxeViolations(page);

  await setOffline(page, false);
  await expect(page.getByText('What you do offline waits here')).toBeVisible();
  const { body } = await member.get('/me');
  expect(body.member.sharing_enabled).toBe(false);
});

test('a double tap leaves sharing off', async ({ openApp, organization }) => {
  const page = await openApp(await organization.addMember(), { path: '/settings' });
  const sharingSwitch = page.getByRole('switch', { name: 'Location sharing' });

  await sharingSwitch.dblclick({ delay: 50 });
  await expect(sharingSwitch).toBeEnabled();
  await expect(sharingSwitch).not.toBeChecked();
});

test('language and theme survive a restart', async ({ openApp, organization }) => {
  const member = await organization.addMember();
  const page = await openApp(member, { path: '/settings' });
  await page.getByRole('radio', { name: 'Light' }).click();
  await page.getByRole('radio', { name: 'Türkçe' }).click();
  await expect.poll(() => member.get('/me')).toMatchObject({ body: { member: { locale: 'tr' } } });

  await page.reload();
  await expect(page.getByRole('radio', { name: 'Açık' })).toBeChecked();
});

test('signing out first names the unsent items that would be lost', async ({
  openApp,
  organization,
}) => {
  const page = await openApp(await organization.addMember(), { path: '/settings' });
  await disableSharingOffline(page);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByRole('dialog')).toContainText('1 unsent item will be lost.');
  await expect(page.getByRole('dialog')).toContainText('Location sharing: off');
  await page.getByRole('button', { name: 'Discard and sign out' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test('a refused item gives the reason, and can only be discarded if that is final', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  const { task } = await createAcceptedTask(organization.admin, member);
  const page = await openApp(member, { path: `/tasks/task/${task.id}` });
  await expect(page.getByRole('button', { name: 'En route' })).toBeVisible();
  await setOffline(page, true);
  await page.getByRole('button', { name: 'En route' }).click();
  await member.post(`/tasks/${task.id}/status`, { status: 'on_scene' });
  await setOffline(page, false);

  await page.getByRole('button', { name: 'Review' }).click();
  const item = page.getByRole('group', { name: 'Task status: En route' });
  await expect(item).toContainText(en.errors.status_backward);
  await expect(item.getByRole('button')).toHaveText(['Discard']);
  await item.getByRole('button', { name: 'Discard' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Discard' }).click();
  await expect(page.getByText('What you do offline waits here')).toBeVisible();
});
