import { ESCALATION_DELAY_MS } from '@domain/paging';

import { createTeam, offerTask, openOperation } from '../support/scenarios';
import { expect, expectNoAxeViolations, setOffline, test } from './support/fixtures';

test('an offer to a member who is offline escalates, and is reassigned to one who is off duty', async ({
  openApp,
  organization,
  server,
}) => {
  const offlineMember = await organization.addMember({ full_name: 'Can Demir' });
  const offDutyMember = await organization.addMember();
  const offlinePage = await openApp(offlineMember, { path: '/tasks' });
  await expect(offlinePage.getByText('No tasks')).toBeVisible();
  await setOffline(offlinePage, true);
  const offDutyPage = await openApp(offDutyMember, { path: '/settings' });
  const page = await openApp(organization.admin, { path: '/tasks' });
  await offDutyPage.getByRole('switch', { name: 'On duty' }).click();

  await offerTask(organization.admin, offlineMember);
  await expect(page.getByText(/Can Demir · sent, 0:\d\d/)).toBeVisible();
  server.clock.advanceTime(ESCALATION_DELAY_MS);
  await page.getByRole('button', { name: 'Needs you' }).click();
  const card = page.getByRole('group', { name: 'Offer not delivered' });
  await card.getByRole('button', { name: 'Page again' }).click();
  await expect(card).toContainText('Paged again');
  await expect(card.getByRole('button', { name: 'Page again' })).toBeEnabled();
  await expectNoAxeViolations(page);

  await card.getByRole('button', { name: 'Reassign' }).click();
  const option = page.getByRole('radio', { name: 'Elif Kaya' });
  await expect(option).toContainText('Connected');
  await option.click();
  await expect(page.getByText('Elif Kaya is off duty, and will be paged anyway.')).toBeVisible();
  await page.getByRole('button', { name: 'Page 1 person' }).click();

  await expect(offDutyPage.getByRole('dialog', { name: 'Water supply' })).toBeVisible();
  await expect(page.getByText('seen in browser').filter({ visible: true })).toBeVisible();
  await expect(card).toBeHidden();
});

test('a dismissed task leaves Needs you', async ({ openApp, organization }) => {
  const member = await organization.addMember();
  const { engagement } = await offerTask(organization.admin, member);
  await member.post(`/engagements/${engagement.id}/respond`, { accept: false });
  const page = await openApp(organization.admin, { path: '/tasks/needs-you' });

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Dismiss' }).click();

  await expect(page.getByText('Nothing needs you')).toBeVisible();
  await expect
    .poll(() => organization.admin.listItems('/tasks'))
    .toMatchObject([{ dismissed_at: expect.any(String) }]);
});

test('a task for a team returns to its operation, which lists one task per member', async ({
  openApp,
  organization: { addMember, admin },
}) => {
  const team = await createTeam(admin);
  await Promise.all(Array.from({ length: 3 }, () => addMember({ team_id: team.id })));
  const operation = await openOperation(admin, { team_ids: [team.id] });
  const page = await openApp(admin, {
    path: `/map/operation/${operation.id}`,
    viewport: { height: 1200, width: 1440 },
  });
  await expect(page.getByText('This operation has no tasks.')).toBeVisible();

  await page.getByRole('button', { name: 'New task' }).first().click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Roof check');
  await page.getByRole('button', { name: 'Choose people' }).click();
  await page.getByRole('checkbox', { name: team.name }).click();
  await page.getByRole('button', { name: 'Page 3 people' }).click();

  await expect(page.getByRole('button', { name: /^Roof check.* sent, / })).toHaveCount(3);
});
