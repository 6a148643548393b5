import { randomUUID } from 'node:crypto';

import { sendMessage } from '@test/support/messages';
import { createAcceptedOperation, offerTask } from '@test/support/scenarios';

import {
  expect,
  expectNoAxeViolations,
  listMapFeatures,
  openScreen,
  setOffline,
  test,
} from './support/fixtures';

const SOS_BUTTON = { exact: true, name: 'SOS' };
const ALARM = { name: 'SOS from Elif Kaya' };

test('a held SOS alarms the dispatcher and a colleague who was offline, until it is cleared', async ({
  openApp,
  organization,
}) => {
  const sender = await organization.addMember({ full_name: 'Elif Kaya' });
  const colleague = await organization.addMember();
  const dispatcher = await organization.addMember({ full_name: 'Deniz Aksoy', role: 'dispatcher' });
  await createAcceptedOperation(dispatcher, [sender, colleague]);
  const colleaguePage = await openApp(colleague, { path: '/tasks' });
  await expect(colleaguePage.getByText('No tasks')).toBeVisible();
  await setOffline(colleaguePage, true);
  const dispatcherPage = await openApp(dispatcher);
  const senderPage = await openApp(sender, { path: '/reports' });

  await senderPage.getByRole('button', SOS_BUTTON).hover();
  await senderPage.mouse.down();
  const ownDialog = senderPage.getByRole('dialog', { name: 'Your SOS' });
  await expect(ownDialog).toContainText('SOS sent, not acknowledged yet');
  await senderPage.mouse.up();
  await ownDialog.getByRole('button', { name: 'Share from this device' }).click();

  await expect(dispatcherPage.getByRole('dialog', ALARM)).toContainText('Last position');
  await dispatcherPage.getByRole('button', { name: 'Acknowledge' }).click();
  await expect(ownDialog).toContainText('SOS acknowledged by Deniz Aksoy');
  await expect.poll(() => listMapFeatures(dispatcherPage, 'Command map', 'sos')).toHaveLength(1);

  await setOffline(colleaguePage, false);
  await expect(colleaguePage.getByRole('dialog', ALARM)).toContainText(
    'Acknowledged by Deniz Aksoy',
  );

  await dispatcherPage.getByRole('button', { exact: true, name: 'View' }).click();
  await dispatcherPage.getByRole('button', { name: 'Clear SOS' }).click();
  await dispatcherPage.getByRole('dialog').getByRole('button', { name: 'Clear SOS' }).click();
  await expect(senderPage.getByText('Cleared by Deniz Aksoy')).toBeVisible();
  await expect(colleaguePage.getByRole('dialog')).toBeHidden();
});

test('an SOS raised offline by keyboard, over an offer, survives a restart and is sent on reconnecting', async ({
  openApp,
  organization,
}) => {
  const { admin } = organization;
  const member = await organization.addMember();
  await offerTask(admin, member);
  const page = await openApp(member, { path: '/tasks' });
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByRole('button', { name: 'Accept' })).toBeVisible();
  await setOffline(page, true);

  await dialog.getByRole('button', SOS_BUTTON).press('Enter');
  await dialog.getByRole('button', { name: 'Send SOS now' }).press('Enter');
  await dialog.getByRole('button', { name: 'Share my position' }).click();
  await expect(dialog.getByRole('button', { name: 'Share my position' })).toBeHidden();
  await page.reload();
  await expect(dialog).toContainText('SOS not sent yet');
  await expectNoAxeViolations(page);

  await setOffline(page, false);
  await expect(dialog).toContainText('SOS sent');
  await expect.poll(() => admin.listItems('/units')).toMatchObject([{ lat: expect.any(Number) }]);

  await dialog.getByRole('button', { name: 'Withdraw SOS' }).click();
  await expect(dialog).toContainText('Withdraw your SOS?');
  await dialog.getByRole('button', { name: 'Withdraw SOS' }).click();
  await expect.poll(() => admin.listItems('/sos')).toMatchObject([{ cleared_by: member.id }]);
  expect(await admin.listItems('/units')).toEqual([]);
});

test('every address of an SOS task opens the SOS screen', async ({ openApp, organization }) => {
  const { admin } = organization;
  const [sosId, taskId] = [randomUUID(), randomUUID()];
  await admin.post('/sos', { id: sosId });
  await admin.post(`/sos/${sosId}/share`, { engagement_id: randomUUID(), task_id: taskId });
  const page = await openApp(admin, { path: '/tasks' });
  await page.getByRole('button', { name: 'Close' }).click();

  for (const suffix of ['', '/edit', '/reassign', '/request-backup']) {
    await openScreen(page, `/tasks/task/${taskId}${suffix}`);
    await expect(page.getByRole('group', { name: 'Your SOS' }), suffix).toBeVisible();
  }
});

test('a toast leaves the SOS banner uncovered', async ({ openApp, organization }) => {
  const member = await organization.addMember();
  await member.post('/sos', { id: randomUUID() });
  const page = await openApp(member, { path: '/tasks' });
  await page.getByRole('button', { name: 'Close' }).click();

  await sendMessage(organization.admin, organization.id);

  const toast = page.getByRole('button', { name: /^Message ·/ });
  const bannerBox = await page.getByRole('button', { name: 'View' }).boundingBox();
  await expect
    .poll(async () => (await toast.boundingBox()).y)
    .toBeGreaterThan(bannerBox.y + bannerBox.height);
});
