import { randomUUID } from 'node:crypto';

import { createAcceptedTask, offerTask, uploadFix } from '../support/scenarios';
import { expect, expectNoAxeViolations, setOffline, test } from './support/fixtures';

function getButton(page, name) {
  return page.getByRole('button', { exact: true, name });
}

/** The member accepts a task on its detail screen while a dispatcher watches the list. */
async function openAcceptedTask(openApp, organization) {
  const member = await organization.addMember();
  const { task } = await offerTask(organization.admin, member);
  const memberPage = await openApp(member, { path: `/tasks/task/${task.id}` });
  const dispatcherPage = await openApp(organization.admin, { path: '/tasks' });
  await getButton(memberPage, 'Accept').click();
  const taskCard = getButton(dispatcherPage, /Water supply/);
  await expect(taskCard).toContainText('Accepted');
  return { dispatcherPage, memberPage, taskCard };
}

test('acceptance check 8: On scene shows live, and only Completed follows it', async ({
  openApp,
  organization,
}) => {
  const { memberPage, taskCard } = await openAcceptedTask(openApp, organization);
  await getButton(memberPage, 'En route').click();
  await expect(taskCard).toContainText('En route');

  await getButton(memberPage, 'On scene').click();

  await expect(taskCard).toContainText('On scene');
  await expect(getButton(memberPage, /^(En route|On scene|Completed)$/)).toHaveText(['Completed']);
});

test('a double tap advances the status by one step', async ({ openApp, organization }) => {
  const { memberPage, taskCard } = await openAcceptedTask(openApp, organization);

  await getButton(memberPage, 'En route').dblclick({ delay: 60 });

  await expect(getButton(memberPage, 'On scene')).toBeEnabled();
  await expect(taskCard).toContainText('En route');
});

test('statuses tapped offline arrive after reconnecting', async ({ openApp, organization }) => {
  const { dispatcherPage, memberPage, taskCard } = await openAcceptedTask(openApp, organization);
  await taskCard.click();
  await setOffline(memberPage, true);
  for (const label of ['En route', 'On scene', 'Completed', 'Complete task']) {
    await getButton(memberPage, label).click();
  }
  await expect(memberPage.getByText('Not sent yet').filter({ visible: true })).toBeVisible();

  await setOffline(memberPage, false);

  await expect(dispatcherPage.getByRole('group', { name: 'Status timeline' })).toContainText(
    /En route[\d:]+On scene[\d:]+Completed[\d:]+/,
  );
  await expect(memberPage.getByText('Not sent yet')).toBeHidden();
});

test('a dispatcher sees that the assignee left', async ({ openApp, organization }) => {
  const { dispatcherPage, memberPage, taskCard } = await openAcceptedTask(openApp, organization);
  await taskCard.click();

  await getButton(memberPage, 'Leave task').click();
  await getButton(memberPage.getByRole('dialog'), 'Leave task').click();

  await expect(dispatcherPage.getByText('The assignee left')).toBeVisible();
});

test('a cancelled task moves to the Finished filter', async ({ openApp, organization }) => {
  await offerTask(organization.admin, await organization.addMember());
  const page = await openApp(organization.admin, { path: '/tasks' });
  await getButton(page, /Water supply/).click();

  await getButton(page, 'Cancel task').click();
  await getButton(page.getByRole('dialog'), 'Cancel task').click();
  await getButton(page, 'Back').click();

  await expect(page.getByText('No tasks')).toBeVisible();
  await page.getByRole('radio', { name: 'Finished' }).click();
  await expect(getButton(page, /Water supply/)).toContainText('Cancelled');
});

test('a reassigned task links to its replacement', async ({ openApp, organization }) => {
  const { task } = await offerTask(organization.admin, await organization.addMember());
  const successor = await organization.addMember({ full_name: 'Can Demir' });
  await organization.admin.post(`/tasks/${task.id}/reassign`, {
    assignee_id: successor.id,
    id: randomUUID(),
  });
  const page = await openApp(organization.admin, { path: `/tasks/task/${task.id}` });

  await getButton(page, /Reassigned to.*Can Demir/).click();

  await expect(getButton(page, /Reassigned from.*Elif Kaya/)).toBeVisible();
});

test('an ETA from a stale position is marked as outdated', async ({
  openApp,
  organization,
  server,
}) => {
  const member = await organization.addMember();
  const { engagement } = await createAcceptedTask(organization.admin, member);
  await uploadFix(server, member, engagement);
  server.clock.advanceTime(3 * 60_000);

  const page = await openApp(organization.admin, { path: '/tasks' });

  await expect(getButton(page, /Water supply/)).toContainText('outdated ETA approx.');
});

test('the task list and the task detail have no axe violations', async ({
  openApp,
  organization,
}) => {
  const { dispatcherPage, memberPage } = await openAcceptedTask(openApp, organization);

  await expectNoAxeViolations(dispatcherPage);
  await expectNoAxeViolations(memberPage);
});

test("a wide window shows a task's buttons once", async ({ openApp, organization }) => {
  const member = await organization.addMember();
  const { task } = await createAcceptedTask(organization.admin, member);

  const page = await openApp(member, {
    path: `/tasks/task/${task.id}`,
    viewport: { height: 700, width: 820 },
  });

  await expect(getButton(page, 'Request backup')).toBeEnabled();
  await expect(getButton(page, 'En route')).toHaveCount(1);
});
