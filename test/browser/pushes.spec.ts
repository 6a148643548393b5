import { randomUUID } from 'node:crypto';

import { createAcceptedTask, offerTask } from '@test/support/scenarios';

import { expect, expectNoAxeViolations, test } from './support/fixtures';

/** Hides the page, and records notifications in `window.notifications`: headless Chromium shows none. */
function moveToBackground(page) {
  return page.evaluate(() => {
    window.notifications = [];
    window.Notification = Object.assign(
      function (title, options) {
        const notification = Object.assign(new EventTarget(), {
          close: () => undefined,
          title,
          ...options,
        });
        window.notifications.push(notification);
        return notification;
      },
      { permission: 'granted' },
    );
    Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
    document.dispatchEvent(new Event('visibilitychange'));
  });
}

test('acceptance check 2: an approved member gets a push and the map opens', async ({
  openApp,
  organization,
}) => {
  const page = await openApp(await organization.addMember({ status: 'pending' }));
  const adminPage = await openApp(organization.admin, { path: '/settings/members' });

  await adminPage.getByRole('button', { name: 'Approve' }).click();

  await expect(page.getByText('Account approved')).toBeVisible();
  await expect(page.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
});

test('a cancellation shows until it is confirmed, also after a reload', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember();
  const { task } = await createAcceptedTask(organization.admin, member);
  await organization.admin.post(`/tasks/${task.id}/status`, { status: 'cancelled' });
  const page = await openApp(member, { path: '/tasks' });
  const prompt = page.getByRole('dialog', { name: 'Task cancelled' });
  await expect(prompt).toContainText('Water supply');
  await expectNoAxeViolations(page);

  await page.reload();
  await prompt.getByRole('button', { name: 'Confirm and view' }).click();

  await expect(prompt).toBeHidden();
  await expect(page).toHaveURL(`/app/tasks/task/${task.id}`);
});

test("a message's toast opens its channel, which then gets no toasts", async ({
  openApp,
  organization,
  server,
}) => {
  const page = await openApp(await organization.addMember(), {
    hasPressableToasts: true,
    path: '/tasks',
  });
  const toast = page.getByRole('button', { name: /^Message · Harbour Fire Brigade/ });
  const getAckedSeq = () => server.db.queryValue('SELECT max(push_seq) FROM main.push_acks');
  const sendMessage = (body) =>
    organization.admin.post(`/channels/${organization.id}/messages`, {
      body,
      client_created_at: server.clock.getTimestamp(),
      id: randomUUID(),
    });

  await sendMessage('Hydrant 4 is dry');
  await toast.click();
  await expect(toast).toBeHidden();
  await expect(page).toHaveURL(`/app/messages/channel/${organization.id}`);
  const firstAckedSeq = getAckedSeq();
  await sendMessage('Use hydrant 5');

  await expect.poll(getAckedSeq).toBeGreaterThan(firstAckedSeq);
  await expect(page.getByText('Use hydrant 5', { exact: true })).toBeVisible();
  expect(await toast.count()).toBe(0);
});

test('in the background, only unmuted categories notify, and a click opens the screen', async ({
  openApp,
  organization,
}) => {
  const { admin } = organization;
  const member = await organization.addMember();
  const page = await openApp(member, { path: '/settings' });
  await page.getByRole('switch', { name: 'New tasks and operations' }).click();
  await moveToBackground(page);

  const { task } = await offerTask(admin, member);
  await admin.patch(`/tasks/${task.id}`, { target_lat: 57.71 });

  await expect
    .poll(() => page.evaluate(() => window.notifications.map(({ title }) => title)))
    .toEqual(['Target moved']);
  await page.evaluate(() => window.notifications[0].dispatchEvent(new Event('click')));
  await expect(page).toHaveURL(`/app/settings/task/${task.id}`);
});
