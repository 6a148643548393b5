import { randomUUID } from 'node:crypto';
import { expect, type Page } from '@playwright/test';

import { getSuccessBody } from '@test/support/apiClient';
import { buildMarkerInput, buildPerimeterInput, createFeature } from '@test/support/mapFeatures';
import { sendMessage } from '@test/support/messages';
import { createJpeg, createReport, uploadPhoto } from '@test/support/reports';
import { createAcceptedTask, createTeam, openOperation, uploadFix } from '@test/support/scenarios';

/** Gives every screen something to show, in Turkish. `params` has a value for each path parameter. */
export async function seedTurkishIncident(server, organization?) {
  const { addMember, admin: founder } =
    organization ?? (await server.createOrganization('Menteşe İtfaiyesi'));
  const team = await createTeam(founder, { name: 'Söndürme 1' });
  const addTurkishMember = (full_name, fields) =>
    addMember({ full_name, locale: 'tr', team_id: team.id, ...fields });
  const admin = await addTurkishMember('Ayşe Yıldız', { role: 'admin' });
  const member = await addTurkishMember('Çağla Öz', {});
  const applicant = await addTurkishMember('Onur Polat', { status: 'pending' });

  const operation = await openOperation(admin, { title: 'Depo yangını' });
  const taskFields = { operation_id: operation.id, title: 'Su ikmali' };
  const { engagement, task } = await createAcceptedTask(admin, member, taskFields);
  await uploadFix(server, member, engagement);
  await createFeature(admin, buildMarkerInput({ address: null, label: 'Yangın musluğu' }));
  await createFeature(admin, buildPerimeterInput({ label: 'Sıcak bölge' }));
  await sendMessage(member, operation.id, { body: 'Rüzgâr batıya döndü.' });
  const alert = getSuccessBody(
    await admin.post('/alerts', { body: 'Yol kapalı', id: randomUUID(), level: 'warning' }),
  );
  const request = getSuccessBody(
    await member.post('/backup-requests', { count: 2, id: randomUUID(), task_id: task.id }),
  );
  const photoId = randomUUID();
  await uploadPhoto(server, member, await createJpeg(), photoId);
  const report = await createReport(member, {
    body: 'Zemin kat arandı.',
    operation_id: operation.id,
    photo_ids: [photoId],
  });

  const params = {
    alertId: alert.id,
    channelId: operation.id,
    memberId: member.id,
    operationId: operation.id,
    reportId: report.id,
    requestId: request.id,
    taskId: task.id,
    teamId: team.id,
  };
  return { admin, applicant, member, params };
}

/** Waits for the app to load, then returns the path pattern and address of each screen of `area`. */
export async function listScreens(page: Page, area: keyof Window['screenPaths'], params) {
  await expect(page.getByRole('button').first()).toBeVisible();
  // The first sync and the map's code arrive after the first screen.
  await page.waitForLoadState('networkidle');
  const patterns = await page.evaluate((name) => window.screenPaths[name], area);
  return patterns.map((pattern) => ({
    path: `/${pattern}`.replaceAll(/:(\w+)/g, (_match, name) => {
      expect(params, `a seeded value for ${pattern}`).toHaveProperty(name);
      return params[name];
    }),
    pattern,
  }));
}
