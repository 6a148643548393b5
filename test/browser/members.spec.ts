import { createTeam } from '@test/support/scenarios';

import { expect, expectNoAxeViolations, test } from './support/fixtures';

test('approval opens the app for the waiting member', async ({ openApp, organization }) => {
  const page = await openApp(await organization.addMember({ status: 'pending' }));
  const adminPage = await openApp(organization.admin, { path: '/settings/members' });

  await adminPage.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('a rejected applicant sees the reason', async ({ openApp, organization }) => {
  const page = await openApp(await organization.addMember({ status: 'pending' }));
  const adminPage = await openApp(organization.admin, { path: '/settings/members' });

  await adminPage.getByRole('button', { name: 'Reject' }).click();
  await adminPage.getByRole('textbox', { name: 'Reason' }).fill('Not on the roster');
  await adminPage.getByRole('dialog').getByRole('button', { name: 'Reject' }).click();
  await expect(page.getByRole('heading', { name: 'Your request was rejected' })).toBeVisible();
  await expect(page.getByText('Reason: Not on the roster')).toBeVisible();
});

test('suspension shows the waiting screen until reinstatement', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  const page = await openApp(member, { path: '/settings' });
  await expect(page.getByRole('tablist')).toBeVisible();
  const adminPage = await openApp(organization.admin, { path: `/settings/members/${member.id}` });

  await adminPage.getByRole('button', { name: 'Suspend' }).click();
  await adminPage.getByRole('textbox', { name: 'Reason' }).fill('Lost phone');
  await adminPage.getByRole('dialog').getByRole('button', { name: 'Suspend' }).click();
  await expect(page.getByRole('heading', { name: 'Your account is suspended' })).toBeVisible();
  await expect(page.getByText('Reason: Lost phone')).toBeVisible();

  await adminPage.getByRole('button', { name: 'Reinstate' }).click();
  await expect(page.getByRole('tablist')).toBeVisible();
});

test('an admin changes a role and a team', async ({ openApp, organization }) => {
  const team = await createTeam(organization.admin);
  const member = await organization.addMember();
  const page = await openApp(organization.admin, { path: `/settings/members/${member.id}` });

  await page.getByRole('radio', { name: 'Dispatcher' }).click();
  await page.getByRole('radio', { name: team.name }).click();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Changes saved.')).toBeVisible();
  const { body } = await member.get('/me');
  expect(body.member).toMatchObject({ role: 'dispatcher', team_id: team.id });
});

test('the last admin is told why they cannot step down', async ({
  openApp,
  organization: { admin },
}) => {
  const page = await openApp(admin, { path: `/settings/members/${admin.id}` });

  await page.getByRole('radio', { name: 'Field member' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('alert')).toContainText('The organization needs an admin');
});

test('search ignores accents, and sorts matches in the reader’s language', async ({
  openApp,
  organization,
}) => {
  await organization.addMember({ full_name: 'Çağla Öztürk' });
  await organization.addMember({ full_name: 'Cem Öztürk' });
  const admin = await organization.addMember({ locale: 'tr', role: 'admin' });
  const page = await openApp(admin, { path: '/settings/members' });

  await page.getByRole('searchbox').fill('OZTURK');
  const rows = page.getByRole('button', { name: 'Ekibi yok' });
  await expect(rows).toHaveCount(2);
  // Recycled rows are not in document order.
  const firstBox = await rows.filter({ hasText: 'Cem' }).boundingBox();
  const secondBox = await rows.filter({ hasText: 'Çağla' }).boundingBox();
  expect(firstBox.y).toBeLessThan(secondBox.y);
});

test('a field member cannot open Members by its address', async ({ openApp, organization }) => {
  const page = await openApp(await organization.addMember(), { path: '/settings/members' });
  await expect(page.getByText('For admins only')).toBeVisible();
});
