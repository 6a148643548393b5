import { createAcceptedTask, offerTask } from '../support/scenarios';
import { expect, expectNoAxeViolations, test } from './support/fixtures';

test('acceptance check 3: a declined task leaves no position fixes', async ({
  openApp,
  organization,
  server,
}) => {
  const member = await organization.addMember();
  const memberPage = await openApp(member, { path: '/tasks' });
  const dispatcherPage = await openApp(organization.admin, { path: '/tasks' });
  await expect(memberPage.getByText('No tasks')).toBeVisible();

  await offerTask(organization.admin, member);
  await memberPage
    .getByRole('dialog', { name: 'Water supply' })
    .getByRole('button', { name: 'Decline' })
    .click();
  await memberPage.getByRole('textbox', { name: 'Reason (optional)' }).fill('Pump failure');
  await memberPage.getByRole('button', { exact: true, name: 'Decline' }).click();

  await dispatcherPage.getByRole('button', { name: /Water supply.*Declined/ }).click();
  await expect(dispatcherPage.getByText('Pump failure', { exact: true })).toBeVisible();
  expect(server.db.queryRows('SELECT * FROM main.fixes')).toEqual([]);
});

test('an acceptance without location permission is recorded and shows a banner', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  const { task } = await offerTask(organization.admin, member);
  const memberPage = await openApp(member, {
    isLocationGranted: false,
    path: `/tasks/task/${task.id}`,
  });
  const dispatcherPage = await openApp(organization.admin, { path: '/tasks' });

  await memberPage.getByRole('button', { name: 'Accept' }).click();

  await expect(memberPage.getByText('Your position cannot be shared')).toBeVisible();
  await expect(
    dispatcherPage.getByRole('button', { name: /Water supply.*Accepted/ }),
  ).toBeVisible();
});

test('a double tap answers only the most urgent of two offers', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  await offerTask(organization.admin, member, { priority: 3, title: 'Roof check' });
  const urgent = await offerTask(organization.admin, member, { priority: 1, title: 'Gas valve' });
  const page = await openApp(member, { path: '/tasks' });
  await expect(page.getByText('1 of 2')).toBeVisible();

  await page.getByRole('button', { name: 'Accept' }).dblclick({ delay: 60 });

  await expect(page.getByRole('dialog', { name: 'Roof check' })).toBeVisible();
  await expect
    .poll(() => member.listItems('/engagements?state=accepted'))
    .toMatchObject([{ id: urgent.engagement.id }]);
});

test('the prompt appears over an open sheet and returns to it', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  const { task } = await createAcceptedTask(organization.admin, member);
  const page = await openApp(member, { path: `/tasks/task/${task.id}` });
  await page.getByRole('button', { name: 'Leave task' }).click();

  await offerTask(organization.admin, member, { title: 'Gas valve' });
  await page.getByRole('button', { name: 'Accept' }).click();

  await expect(page.getByRole('dialog', { name: 'Leave this task?' })).toBeVisible();
});

test('the prompt says that no position is shared while sharing is off', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  await member.patch('/me', { sharing_enabled: false });
  await offerTask(organization.admin, member);

  const page = await openApp(member, { path: '/tasks' });

  await expect(page.getByText('Accepting shares no position until you turn it on')).toBeVisible();
});

test('the prompt has no axe violations', async ({ openApp, organization }) => {
  const member = await organization.addMember();
  await offerTask(organization.admin, member);
  const page = await openApp(member, { path: '/tasks' });
  await expect(page.getByRole('dialog', { name: 'Water supply' })).toBeVisible();

  await expectNoAxeViolations(page);
});

test('Enter after accepting one offer does not answer the next', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  await offerTask(organization.admin, member);
  await offerTask(organization.admin, member, { title: 'Roof check' });
  const page = await openApp(member, { path: '/tasks' });
  const nextPrompt = page.getByRole('dialog', { name: 'Roof check' });
  await page.getByRole('button', { name: 'Accept' }).press('Enter');
  await expect(nextPrompt).toBeVisible();

  await page.keyboard.press('Enter');

  await expect(nextPrompt.locator(':focus')).toContainText('New task');
  await expect.poll(() => member.listItems('/engagements?state=offered')).toHaveLength(1);
});
