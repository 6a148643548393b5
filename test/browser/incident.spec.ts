import { readFile } from 'node:fs/promises';

import { START } from '@test/support/apiClient';
import { extractPdfText } from '@test/support/exports';
import { createJpeg } from '@test/support/reports';
import { createTeam } from '@test/support/scenarios';

import { expect, test } from './support/fixtures';

const DESK_VIEWPORT = { height: 900, width: 1440 };
const OPERATION_TITLE = 'Depo yangını';
const TASK_TITLE = 'Çatıyı soğut';
const REPORT_BODY = 'Çatı çöktü, iki kişi dışarıda';

function getButton(container, name) {
  return container.getByRole('button', { exact: true, name });
}

function getTaskCard(page) {
  return getButton(page, new RegExp(`^${TASK_TITLE}`));
}

function getField(page, name) {
  return page.getByRole('textbox', { name });
}

async function openOperationAtCoordinates(page, coordinateText) {
  await getButton(page, 'New').click();
  await getField(page, 'Coordinates').fill(coordinateText);
  await getField(page, 'Title').fill(OPERATION_TITLE);
  await page.getByRole('radio', { name: 'Fire' }).click();
  await page.getByRole('radio', { name: 'High' }).click();
  await getButton(page, 'Choose people').click();
  await getButton(page, 'Open without paging').click();
  await getButton(page, 'Open operation').click();
}

async function dispatchSuggestedUnit(page, memberName) {
  // The map has a button of the same name.
  const operationActions = getButton(page, 'Add people').locator('..');
  await getButton(operationActions, 'New task').click();
  await getField(page, 'Title').fill(TASK_TITLE);
  await page
    .getByRole('checkbox', { name: memberName })
    .filter({ hasText: 'from station' })
    .click();
  await getButton(page, 'Send').click();
}

async function recordStatusByRadio(page, statusLabel) {
  await getTaskCard(page).click();
  await getButton(page, 'Record status by radio').click();
  await page.getByRole('radio', { name: statusLabel }).click();
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').click();
}

async function sendPhotoReport(page) {
  await page.getByRole('tab', { name: 'Reports' }).click();
  await getButton(page, 'New report').click();
  await getField(page, 'What happened?').fill(REPORT_BODY);
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photos').click();
  const chooser = await chooserPromise;
  await chooser.setFiles({ buffer: await createJpeg(), mimeType: 'image/jpeg', name: 'roof.jpg' });
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeAttached();
  await getButton(page, 'Send report').click();
}

async function downloadReport(page) {
  await getButton(page, /^Incident record/).click();
  const downloadPromise = page.waitForEvent('download', { timeout: 60_000 });
  await getButton(page, 'Report (PDF)').click();
  const download = await downloadPromise;
  return readFile(await download.path());
}

test('an incident runs from a pasted coordinate to its PDF report', async ({
  openApp,
  organization: { addMember, admin },
}) => {
  const team = await createTeam(admin, { station_lat: START.lat, station_lng: START.lng });
  const member = await addMember({ full_name: 'Mert Işık', team_id: team.id });
  const memberPage = await openApp(member, { path: '/tasks' });
  const deskPage = await openApp(admin, { viewport: DESK_VIEWPORT });
  const listEntryKinds = async () => {
    const [operation] = await admin.listItems('/operations');
    const entries = await admin.listItems(`/operations/${operation.id}/timeline`);
    return entries.map(({ kind }) => kind);
  };
  const taskCard = getTaskCard(deskPage);

  await openOperationAtCoordinates(deskPage, `57°42'01.8"K 11°58'13.8"D`);
  await dispatchSuggestedUnit(deskPage, member.full_name);
  await getButton(memberPage.getByRole('dialog', { name: TASK_TITLE }), 'Accept').click();
  await getTaskCard(memberPage).click();
  await getButton(memberPage, 'En route').click();
  await expect(taskCard).toContainText('En route');
  await recordStatusByRadio(deskPage, 'On scene');
  await sendPhotoReport(memberPage);
  await expect.poll(listEntryKinds).toContain('report_sent');
  await memberPage.getByRole('tab', { name: 'Tasks' }).click();
  await getButton(memberPage, 'Completed').click();
  await getButton(memberPage, 'Complete task').click();
  await expect(taskCard).toContainText('Completed');
  await getButton(deskPage, 'Close operation').click();
  await getButton(deskPage.getByRole('dialog'), 'Close operation').click();
  await expect.poll(listEntryKinds).toContain('operation_closed');
  const pdfBytes = await downloadReport(deskPage);

  const pdfText = await extractPdfText(pdfBytes);
  for (const expectedText of [
    OPERATION_TITLE,
    '57.70050, 11.97050',
    `Mert Işık is en route for “${TASK_TITLE}”`,
    `Mert Işık is on scene for “${TASK_TITLE}” · By radio, entered by Deniz Aksoy`,
    `Mert Işık completed “${TASK_TITLE}”`,
    'Operation closed by Deniz Aksoy',
    REPORT_BODY,
  ]) {
    expect(pdfText).toContain(expectedText);
  }
  expect(pdfBytes.includes('/DCTDecode'), 'an embedded JPEG').toBe(true);
});
