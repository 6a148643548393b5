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

test('a tap on a toast opens its screen', async ({ openApp, organization }) => {
  const member = await organization.addMember();
  const { engagement, task } = await offerTask(organization.admin, member);
  const page = await openApp(organization.admin, { path: '/tasks' });

  await member.post(`/engagements/${engagement.id}/respond`, { accept: false });
  await page.getByRole('button', { name: /Elif Kaya declined/ }).click();

  await expect(page).toHaveURL(`/app/tasks/task/${task.id}`);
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
