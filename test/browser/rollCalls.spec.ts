import { createAcceptedOperation, uploadFix } from '@test/support/scenarios';

import { expect, expectNoAxeViolations, setOffline, test } from './support/fixtures';

test('a roll call reaches a member who was offline, and closing names who is unaccounted for', async ({
  openApp,
  organization,
  server,
}) => {
  const { addMember, admin } = organization;
  const elif = await addMember();
  const can = await addMember({ full_name: 'Can Demir' });
  const mert = await addMember({ full_name: 'Mert Işık' });
  const { engagements, operation } = await createAcceptedOperation(admin, [elif, can, mert]);
  await uploadFix(server, mert, engagements[2]);
  const memberPage = await openApp(elif, { path: '/tasks' });
  await expect(memberPage.getByText('No tasks')).toBeVisible();
  await setOffline(memberPage, true);

  const dispatcherPage = await openApp(admin, { path: `/tasks/operation/${operation.id}` });
  await dispatcherPage.getByRole('button', { exact: true, name: 'Roll call' }).click();
  await dispatcherPage.getByRole('button', { name: 'Record by radio: Can Demir' }).click();
  await dispatcherPage.getByRole('button', { name: 'Is OK' }).click();
  await expect(dispatcherPage.getByText('1 of 3 OK', { exact: true })).toBeVisible();
  await expect(dispatcherPage.getByText('By radio, entered by Deniz Aksoy')).toBeVisible();
  await expect(dispatcherPage.getByText(/^Last position/)).toBeVisible();
  await expectNoAxeViolations(dispatcherPage);
  await mert.patch('/me', { sharing_enabled: false });
  await expect(dispatcherPage.getByText(/^Last position/)).toBeHidden();

  await setOffline(memberPage, false);
  const prompt = memberPage.getByRole('dialog', { name: 'Roll call: are you OK?' });
  await expect(prompt).toBeVisible();
  await memberPage.reload();
  await prompt.getByRole('button', { name: 'I’m OK' }).click();
  await expect(dispatcherPage.getByText('2 of 3 OK', { exact: true })).toBeVisible();

  const [{ id }] = await admin.listItems('/roll-calls');
  await can.post(`/roll-calls/${id}/answer`, { ok: false });
  await dispatcherPage.getByRole('button', { exact: true, name: 'Acknowledge' }).click();
  await dispatcherPage.getByRole('button', { exact: true, name: 'Back' }).click();
  await dispatcherPage.getByRole('button', { name: 'Close operation' }).click();
  await expect(dispatcherPage.getByText('SOS still open: Can Demir')).toBeVisible();
  await expect(dispatcherPage.getByText('No answer to the roll call: Mert Işık')).toBeVisible();
});

test("an evacuation missed offline shows the order in the reader's language, then the roll call", async ({
  openApp,
  organization,
}) => {
  const { addMember, admin } = organization;
  const cagla = await addMember({ full_name: 'Çağla Öz', locale: 'tr' });
  const can = await addMember({ full_name: 'Can Demir' });
  await createAcceptedOperation(admin, [cagla, can]);
  const memberPage = await openApp(cagla, { path: '/tasks' });
  await expect(memberPage.getByText('Görev yok')).toBeVisible();
  await setOffline(memberPage, true);

  const dispatcherPage = await openApp(admin);
  await expect(dispatcherPage.getByText('Warehouse fire').first()).toBeVisible();
  await dispatcherPage.getByRole('button', { name: 'Tools' }).click();
  await dispatcherPage.getByRole('button', { name: 'Evacuate' }).click();
  await dispatcherPage.getByRole('button', { name: 'Send evacuation order' }).click();
  await dispatcherPage.getByRole('button', { name: '0 of 2 confirmed' }).click();
  const unconfirmedPills = dispatcherPage.getByText('Not confirmed', { exact: true });
  await expect(unconfirmedPills).toHaveCount(2);
  const [alert] = await can.listItems('/alerts');
  await can.post(`/alerts/${alert.id}/acknowledge`);
  await expect(unconfirmedPills).toHaveCount(1);

  await setOffline(memberPage, false);
  const order = memberPage.getByRole('dialog', { name: 'Bölgeyi hemen terk edin' });
  await expect(order).toContainText('tehlikeli bölgeyi hemen terk edin');
  await order.getByRole('button', { name: 'Okudum' }).click();
  await expect(unconfirmedPills).toHaveCount(0);
  await memberPage.getByRole('button', { name: 'Henüz çıkmadım' }).click();
  await expect(memberPage.getByRole('dialog')).toBeHidden();
  await memberPage.reload();
  await memberPage.getByRole('button', { name: 'Yardım istiyorum' }).click();
  await expect(memberPage.getByRole('dialog', { name: 'SOS çağrınız' })).toBeVisible();
  await expect.poll(() => admin.listItems('/sos')).toMatchObject([{ member_id: cagla.id }]);
});
