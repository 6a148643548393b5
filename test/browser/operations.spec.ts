import { START } from '@test/support/apiClient';
import {
  createAcceptedOperation,
  createAcceptedTask,
  offerTask,
  openOperation,
} from '@test/support/scenarios';

import { expect, expectNoAxeViolations, setGeolocation, test } from './support/fixtures';

const getButton = (scope, name) => scope.getByRole('button', { exact: true, name });

async function confirmAction(page, name) {
  await getButton(page, name).click();
  await getButton(page.getByRole('dialog'), name).click();
}

test('acceptance check 6: closing an operation ends the engagement and no further fixes arrive', async ({
  openApp,
  organization,
}) => {
  const { admin } = organization;
  const member = await organization.addMember();
  const operation = await openOperation(admin, { member_ids: [member.id] });
  const listFixes = () => admin.listItems(`/fixes?member_id=${member.id}`);
  const dispatcherPage = await openApp(admin, { path: `/tasks/operation/${operation.id}` });
  const memberPage = await openApp(member, { path: '/tasks/operations' });
  await memberPage.clock.install();
  await getButton(memberPage, 'Accept').click();
  await expect.poll(listFixes).not.toHaveLength(0);

  await confirmAction(dispatcherPage, 'Close operation');

  await getButton(
    memberPage.getByRole('dialog', { name: 'Operation closed' }),
    'Understood',
  ).click();
  await expect(memberPage.getByText('Closed', { exact: true })).toBeVisible();
  expect(await admin.listItems('/engagements')).toMatchObject([{ state: 'ended' }]);
  const fixesAtClose = await listFixes();
  const requestPaths = [];
  memberPage.on('request', (request) => requestPaths.push(new URL(request.url()).pathname));
  await setGeolocation(memberPage, { ...START, lat: START.lat + 0.01 });
  await memberPage.clock.fastForward('01:05');
  await memberPage.waitForTimeout(1000);
  expect(requestPaths).not.toContain('/fixes');
  expect(await listFixes()).toEqual(fixesAtClose);
});

test('closing names the number of unfinished tasks', async ({ openApp, organization }) => {
  const { admin } = organization;
  const member = await organization.addMember();
  const { id } = await openOperation(admin);
  await offerTask(admin, member, { operation_id: id });
  const { task } = await createAcceptedTask(admin, member, { operation_id: id });
  await member.post(`/tasks/${task.id}/status`, { status: 'completed' });
  const page = await openApp(admin, { path: `/tasks/operation/${id}` });

  await getButton(page, 'Close operation').click();

  await expect(page.getByRole('dialog')).toContainText('This cancels 1 unfinished task.');
});

test('a member leaves, and the dispatcher sees it', async ({ openApp, organization }) => {
  const member = await organization.addMember();
  const { operation } = await createAcceptedOperation(organization.admin, [member]);
  const path = `/tasks/operation/${operation.id}`;
  const dispatcherPage = await openApp(organization.admin, { path });
  const memberPage = await openApp(member, { path });

  await confirmAction(memberPage, 'Leave operation');

  await expect(dispatcherPage.getByText('Left', { exact: true })).toBeVisible();
  await expect(getButton(memberPage, 'Leave operation')).toBeHidden();
});

test('the dispatcher sees why a member declined', async ({ openApp, organization }) => {
  const member = await organization.addMember();
  const { id } = await openOperation(organization.admin, { member_ids: [member.id] });
  const [offer] = await member.listItems('/engagements');
  await member.post(`/engagements/${offer.id}/respond`, { accept: false, reason: 'Off shift' });

  const page = await openApp(organization.admin, { path: `/tasks/operation/${id}` });

  await expect(page.getByText(/ · Off shift$/)).toBeVisible();
  await expectNoAxeViolations(page);
});

test('the list shows open operations by priority, then closed ones', async ({
  openApp,
  organization: { admin },
}) => {
  await openOperation(admin, { priority: 1, title: 'Incident A' });
  await openOperation(admin, { priority: 3, title: 'Incident B' });
  const closed = await openOperation(admin, { priority: 1, title: 'Incident C' });
  await admin.post(`/operations/${closed.id}/close`);

  const page = await openApp(admin, { path: '/tasks/operations' });

  await expect(page.getByRole('button', { name: /Incident/ })).toContainText([
    'Incident A',
    'Incident B',
    'Incident C',
  ]);
  await expectNoAxeViolations(page);
});

test('adding people pages only those not yet in the operation', async ({
  openApp,
  organization,
}) => {
  const { admin } = organization;
  const engaged = await organization.addMember();
  const added = await organization.addMember({ full_name: 'Mert Işık' });
  const { id } = await openOperation(admin, { member_ids: [engaged.id] });
  const page = await openApp(admin, { path: `/tasks/operation/${id}` });

  await getButton(page, 'Add people').click();
  await page.getByRole('checkbox', { name: added.full_name }).click();
  await expect(page.getByRole('checkbox', { name: engaged.full_name })).toBeHidden();
  await getButton(page, 'Page 1 person').click();

  await expect.poll(() => added.listItems('/engagements')).toMatchObject([{ operation_id: id }]);
});
