import { TARGET } from '@test/support/apiClient';
import { createTeam, offerTask, openOperation } from '@test/support/scenarios';

import { expect, expectNoAxeViolations, openScreen, setOffline, test } from './support/fixtures';

const NEW_OPERATION_PATH = '/tasks/new-operation?lat=57.7005&lng=11.9705';

const getButton = (page, name) => page.getByRole('button', { exact: true, name });
const getTitleField = (page) => page.getByRole('textbox', { name: 'Title' });

async function submitDetails(page, title) {
  await getTitleField(page).fill(title);
  await page.getByRole('radio', { name: 'Rescue' }).click();
  await page.getByRole('radio', { name: 'Medium' }).click();
  await getButton(page, 'Choose people').click();
}

test('an operation opened through the form prompts the chosen member', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember({ full_name: 'Mert Işık' });
  const memberPage = await openApp(member, { path: '/tasks' });
  const page = await openApp(organization.admin, { path: '/tasks/operations' });

  await getButton(page, 'New operation').click();
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('57.7005, 11.9705');
  await expectNoAxeViolations(page);
  await submitDetails(page, 'Stuck lift');
  await page.getByLabel('Search by name or team').fill('isik');
  await expect(page.getByRole('checkbox')).toHaveCount(1);
  await page.getByRole('checkbox').click();
  await expectNoAxeViolations(page);
  await getButton(page, 'Page 1 person').click();

  await expect(memberPage.getByRole('dialog')).toContainText('Stuck lift');
  expect(await member.listItems('/operations')).toMatchObject([
    { ...TARGET, priority: 2, type: 'rescue' },
  ]);
});

test('a double-tapped team task becomes one task per active member', async ({
  openApp,
  organization,
}) => {
  const { admin } = organization;
  const { id: team_id } = await createTeam(admin);
  const members = [
    await organization.addMember({ team_id }),
    await organization.addMember({ team_id }),
  ];
  await organization.addMember({ status: 'pending', team_id });
  const operation = await openOperation(admin, { priority: 3, type: 'hazmat' });
  const page = await openApp(admin, { path: '/tasks/new-task' });

  await page.getByRole('button', { name: 'No operation' }).click();
  await page.getByRole('radio', { name: operation.title }).click();
  await getTitleField(page).fill('Close the valve');
  await getButton(page, 'Choose people').click();
  await expect(getButton(page, 'Choose who to page')).toBeDisabled();
  await page.getByRole('checkbox', { name: 'Engine 1' }).click();
  await getButton(page, 'Page 2 people').dblclick();

  await expect(page.getByRole('button', { name: 'Close the valve' })).toHaveCount(2);
  for (const member of members) {
    await expect
      .poll(() => member.listItems('/tasks'))
      .toMatchObject([{ ...TARGET, operation_id: operation.id, priority: 3, type: 'hazmat' }]);
  }
});

for (const { error, invalidLength, validLength } of [
  { error: 'Use at least 3 characters.', invalidLength: 2, validLength: 3 },
  { error: 'Use at most 80 characters.', invalidLength: 81, validLength: 80 },
]) {
  test(`a title can have ${validLength} characters but not ${invalidLength}`, async ({
    openApp,
    organization: { admin },
  }) => {
    const title = 'ş'.repeat(validLength);
    const page = await openApp(admin, { path: NEW_OPERATION_PATH });

    await submitDetails(page, 'ş'.repeat(invalidLength));
    await expect(page.getByText(error)).toBeVisible();
    await submitDetails(page, title);
    await getButton(page, 'Open without paging').click();
    await getButton(page, 'Open operation').click();

    await expect.poll(() => admin.listItems('/operations')).toMatchObject([{ title }]);
  });
}

test('an operation created offline looks unsent, then arrives once', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  const page = await openApp(organization.admin, { path: NEW_OPERATION_PATH });
  await submitDetails(page, 'Stuck lift');
  await setOffline(page, true);
  await page.getByRole('checkbox', { name: member.full_name }).click();
  await getButton(page, 'Page 1 person').click();
  await expect(page.getByText('Not sent yet')).toBeVisible();

  await setOffline(page, false);

  await expect(page.getByText('Awaiting answer')).toBeVisible();
  await expect(page.getByText('Not sent yet')).toBeHidden();
  expect(await member.listItems('/operations')).toHaveLength(1);
});

test('reassigning prompts the new member and shows the new task', async ({
  openApp,
  organization,
}) => {
  const { task } = await offerTask(organization.admin, await organization.addMember());
  const replacement = await organization.addMember({ full_name: 'Mert Işık' });
  const memberPage = await openApp(replacement, { path: '/tasks' });
  const page = await openApp(organization.admin, { path: '/tasks' });

  await page.getByRole('button', { name: task.title }).click();
  await getButton(page, 'Reassign').click();
  await page.getByRole('radio', { name: replacement.full_name }).click();
  await getButton(page, 'Page 1 person').click();

  await expect(memberPage.getByRole('dialog')).toContainText(task.title);
  await expect(getButton(page, 'Reassign')).toBeVisible();
  await expect(page.getByText(replacement.full_name).filter({ visible: true })).toBeVisible();
  expect(await replacement.listItems('/tasks')).toMatchObject([{ reassigned_from: task.id }]);
});

test('editing an operation keeps a concurrent change to another field', async ({
  openApp,
  organization: { admin },
}) => {
  const { id } = await openOperation(admin);
  const page = await openApp(admin, { path: `/tasks/operation/${id}/edit` });
  await getTitleField(page).fill('Depot fire');
  await admin.patch(`/operations/${id}`, { address: 'Pier 4' });

  await getButton(page, 'Save').click();

  await expect
    .poll(() => admin.listItems('/operations'))
    .toMatchObject([{ address: 'Pier 4', title: 'Depot fire' }]);
});

test('editing a task saves its description', async ({ openApp, organization }) => {
  const member = await organization.addMember();
  const { task } = await offerTask(organization.admin, member);
  const page = await openApp(organization.admin, { path: `/tasks/task/${task.id}/edit` });

  await page.getByRole('textbox', { name: 'Description' }).fill('North gate');
  await getButton(page, 'Save').click();

  await expect
    .poll(() => member.listItems('/tasks'))
    .toMatchObject([{ description: 'North gate' }]);
});

test('Back returns to the details, then asks before discarding them', async ({
  openApp,
  organization,
}) => {
  const page = await openApp(organization.admin, { path: NEW_OPERATION_PATH });
  await submitDetails(page, 'Stuck lift');
  await expect(getTitleField(page)).toBeHidden();

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await getButton(page, 'Keep editing').click();
  await expect(getTitleField(page)).toHaveValue('Stuck lift');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();

  await expect(page.getByRole('heading', { name: 'Tasks' })).toBeVisible();
});

test('a field member is told that the forms are not for their role', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  const { id } = await openOperation(organization.admin);
  const { task } = await offerTask(organization.admin, organization.admin);
  const page = await openApp(member, { path: '/tasks/new-operation' });
  await expect(page.getByText('Not for your role')).toBeVisible();

  for (const path of [
    'new-task',
    `operation/${id}/edit`,
    `operation/${id}/add-people`,
    `task/${task.id}/edit`,
    `task/${task.id}/reassign`,
  ]) {
    await openScreen(page, `/tasks/${path}`);
    await expect(page.getByText('Not for your role')).toBeVisible();
  }
});
