import { expect, expectNoAxeViolations, setOffline, test } from './support/fixtures';

test('a critical alert missed offline covers the screen, across a restart, until it is confirmed', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  const memberPage = await openApp(member, { path: '/tasks' });
  await expect(memberPage.getByText('No tasks')).toBeVisible();
  await setOffline(memberPage, true);

  const dispatcherPage = await openApp(organization.admin, { path: '/messages' });
  await dispatcherPage.getByRole('button', { name: 'Alerts' }).click();
  await dispatcherPage.getByRole('button', { name: 'New alert' }).click();
  await dispatcherPage.getByRole('textbox', { name: 'Alert text' }).fill('Evacuate block B');
  await dispatcherPage.getByRole('radio', { name: 'Critical' }).click();
  await dispatcherPage.getByRole('button', { name: 'Send critical alert' }).click();
  await expect.poll(() => member.listItems('/alerts')).toHaveLength(1);

  await setOffline(memberPage, false);
  const dialog = memberPage.getByRole('dialog', { name: 'Critical alert' });
  await expect(dialog).toContainText('Evacuate block B');
  await expect(dispatcherPage.getByRole('dialog')).toBeHidden();
  // A key meant for the screen underneath must not confirm the alert.
  await memberPage.keyboard.press('Enter');
  await memberPage.reload();
  await expect(dialog).toContainText('Evacuate block B');
  await expectNoAxeViolations(memberPage);

  await dialog.getByRole('button', { name: 'I have read this' }).click();
  await expect(dialog).toBeHidden();
  await expect.poll(() => member.get('/sync')).toMatchObject({ body: { alert_receipts: [] } });
});

test('text typed after the alert shortcut goes into the alert', async ({
  openApp,
  organization,
}) => {
  const page = await openApp(organization.admin, { viewport: { height: 900, width: 1440 } });
  const textField = page.getByRole('textbox', { name: 'Alert text' });
  await expect(page.getByText('Nothing needs you')).toBeVisible();

  await page.keyboard.press('a');
  await expect(textField).toBeVisible();
  await page.keyboard.type('no entry');

  await expect(textField).toHaveValue('no entry');
});
