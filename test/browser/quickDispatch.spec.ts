import { randomUUID } from 'node:crypto';

import { getSuccessBody, START, TARGET } from '@test/support/apiClient';
import { createAcceptedTask, createTeam } from '@test/support/scenarios';

import { expect, expectNoAxeViolations, longPressMapAt, test } from './support/fixtures';

async function addStationMember({ addMember, admin }, fullName, latitude) {
  const station = { name: `Station ${latitude}`, station_lat: latitude, station_lng: START.lng };
  const team = await createTeam(admin, station);
  return addMember({ full_name: fullName, team_id: team.id });
}

test('a swapped coordinate is corrected and sent to the suggested unit', async ({
  openApp,
  organization,
}) => {
  const member = await addStationMember(organization, 'Can Demir', START.lat);
  const page = await openApp(organization.admin, { path: '/tasks/new-task' });

  await page.getByRole('textbox', { name: 'Title' }).fill('Roof check');
  await page.getByRole('textbox', { name: 'Coordinates' }).fill('11,9705 57,7005');
  await page.getByRole('button', { name: 'Swap' }).click();
  const suggestion = page.getByRole('checkbox', { name: 'Can Demir' });
  await expect(suggestion).toContainText('approx. 2 min · from station');
  await suggestion.click();
  await expectNoAxeViolations(page);
  await page.getByRole('button', { exact: true, name: 'Send' }).click();

  await expect
    .poll(() => member.listItems('/tasks'))
    .toMatchObject([{ ...TARGET, title: 'Roof check' }]);
});

test('a double-tapped "Assign nearest" offers one backup task', async ({
  openApp,
  organization,
}) => {
  const { admin } = organization;
  const nearMember = await addStationMember(organization, 'Can Demir', START.lat);
  await addStationMember(organization, 'Mert Işık', 57.6);
  const requester = await organization.addMember();
  const { task } = await createAcceptedTask(admin, requester);
  getSuccessBody(
    await requester.post('/backup-requests', { count: 2, id: randomUUID(), task_id: task.id }),
  );
  const page = await openApp(admin, { path: '/tasks' });

  await page.getByRole('button', { name: 'Needs you' }).click();
  await expect(page.getByText('Can Demir approx. 2 min')).toBeVisible();
  await page.getByRole('button', { name: 'Assign nearest' }).dblclick();

  await expect(page.getByText('Backup: 1 of 2')).toBeVisible();
  await expect(page.getByText('Mert Işık approx. 17 min')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Assign nearest' })).toBeEnabled();
  const tasks = await admin.listItems('/tasks');
  expect(tasks.filter(({ backup_of }) => backup_of === task.id)).toMatchObject([
    { assignee_id: nearMember.id },
  ]);
});

test('the console dispatches in four clicks without scrolling', async ({
  openApp,
  organization,
}) => {
  const { admin } = organization;
  const member = await addStationMember(organization, 'Can Demir', START.lat);
  getSuccessBody(
    await admin.patch('/organization', { home_lat: START.lat, home_lng: START.lng, home_zoom: 14 }),
  );
  const page = await openApp(admin, { hasRealMap: true, viewport: { height: 900, width: 1440 } });

  await longPressMapAt(page, 'Command map', START);
  await page.getByRole('button', { name: 'New task here' }).click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Roof check');
  const suggestion = page.getByRole('checkbox', { name: 'Can Demir' });
  await expect(suggestion).toBeInViewport({ ratio: 1 });
  await suggestion.click();
  await page.getByRole('button', { exact: true, name: 'Send' }).click();

  await expect.poll(() => member.listItems('/tasks')).toMatchObject([{ title: 'Roof check' }]);
});
