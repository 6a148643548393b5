import { createAcceptedTask, uploadFix } from '../support/scenarios';
import { expect, expectNoAxeViolations, setOffline, test } from './support/fixtures';

test('acceptance check 9: a request for 2 reaches the dispatcher, and assigning offers a linked task', async ({
  openApp,
  organization,
  server,
}) => {
  const member = await organization.addMember();
  const backupMember = await organization.addMember({ full_name: 'Can Demir' });
  const { engagement, task } = await createAcceptedTask(organization.admin, member);
  await uploadFix(server, member, engagement);
  const memberPage = await openApp(member);
  const dispatcherPage = await openApp(organization.admin, { path: '/tasks' });
  const backupPage = await openApp(backupMember, { path: '/tasks' });

  await memberPage.getByRole('button', { exact: true, name: 'Backup' }).click();
  await memberPage.getByRole('button', { name: 'Increase' }).click();
  await memberPage.getByRole('textbox', { name: 'Note' }).fill('Heavy smoke <b>upstairs</b>');
  await memberPage.getByRole('button', { name: 'Send request' }).click();

  await dispatcherPage.getByRole('button', { name: 'Needs you' }).click();
  const requestCard = dispatcherPage.getByRole('group', { name: /^Backup: \d/ });
  await expect(requestCard).toContainText('Backup: 0 of 2');
  await expect(requestCard).toContainText('Elif Kaya');
  await expect(requestCard).toContainText('1.2 km from the target');
  await expectNoAxeViolations(dispatcherPage);
  await requestCard.getByRole('button', { exact: true, name: 'Assign' }).click();
  await dispatcherPage.getByRole('checkbox', { name: 'Can Demir' }).click();
  await dispatcherPage.getByRole('button', { name: 'Page 1 person' }).click();

  await expect(backupPage.getByRole('dialog', { name: 'Backup: Water supply' })).toContainText(
    'Heavy smoke <b>upstairs</b>',
  );
  await expect(requestCard).toContainText('Backup: 1 of 2');
  await expect(memberPage.getByRole('group', { name: 'Backup request' })).toContainText('1 of 2');
  expect(await backupMember.listItems('/tasks')).toMatchObject([
    { backup_of: task.id, status: 'offered' },
  ]);
});

test('a request double-tapped offline arrives once and leaves the status alone', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  const { task } = await createAcceptedTask(organization.admin, member);
  const page = await openApp(member, { path: `/tasks/task/${task.id}` });
  await page.getByRole('button', { name: 'Request backup' }).click();
  await setOffline(page, true);

  await page.getByRole('button', { name: 'Send request' }).dblclick({ delay: 60 });

  const requestCard = page.getByRole('group', { name: 'Backup request' });
  await expect(requestCard).toContainText('Not sent yet');
  await setOffline(page, false);
  await expect(requestCard).not.toContainText('Not sent yet');
  expect(await member.listItems('/backup-requests')).toHaveLength(1);
  await expect(page.getByRole('button', { exact: true, name: 'En route' })).toBeVisible();
});
