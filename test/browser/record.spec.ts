import { MINUTE_MS } from '@domain/time';
import { createAcceptedTask, openOperation, uploadFix } from '@test/support/scenarios';

import { expect, test } from './support/fixtures';

let admin, member, operation, task;
test.beforeEach(async ({ organization, server }) => {
  admin = organization.admin;
  member = await organization.addMember();
  operation = await openOperation(admin);
  const assignment = await createAcceptedTask(admin, member, {
    operation_id: operation.id,
    title: 'Roof',
  });
  task = assignment.task;
  await uploadFix(server, member, assignment.engagement);
});

test('a status recorded by radio names the dispatcher', async ({ openApp }) => {
  const page = await openApp(admin, { path: `/tasks/task/${task.id}` });
  await page.getByRole('button', { name: 'Record status by radio' }).click();
  await page.getByRole('radio', { name: 'On scene' }).click();
  await page.getByRole('button', { exact: true, name: 'Save' }).click();
  await expect(page.getByText('By radio, entered by Deniz Aksoy')).toBeVisible();
});

test('the record shows a new entry without a reload', async ({ openApp }) => {
  const page = await openApp(admin, { path: `/tasks/operation/${operation.id}` });
  await page.getByRole('button', { name: 'Incident record' }).click();
  await expect(page.getByText('Elif Kaya accepted “Roof”')).toBeVisible();
  await member.post(`/tasks/${task.id}/status`, { status: 'completed' });
  await expect(page.getByText('Elif Kaya completed “Roof”')).toBeVisible();
});

test('the replay plays from a time chosen by keyboard to the end', async ({ openApp, server }) => {
  server.clock.advanceTime(MINUTE_MS);
  await admin.post(`/operations/${operation.id}/close`);
  const page = await openApp(admin, { path: `/tasks/operation/${operation.id}/replay` });
  const slider = page.getByRole('slider', { name: 'Replay time' });
  await slider.press('Home');
  await slider.press('PageUp');
  await expect(slider).toHaveAttribute('aria-valuenow', '10');
  await page.getByRole('button', { exact: true, name: 'Play' }).click();
  await expect(page.getByText('Operation closed by Deniz Aksoy')).toBeVisible();
});
