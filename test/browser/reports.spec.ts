import { API_REPLY_HEADER } from '@domain/apiReplies';

import {
  createJpeg,
  createReport,
  createRotatedJpeg,
  describeJpeg,
  downloadPhoto,
  UPRIGHT_JPEG_DESCRIPTION,
} from '../support/reports';
import { openOperation } from '../support/scenarios';
import { clickMapAt, expect, expectNoAxeViolations, setOffline, test } from './support/fixtures';

const BODY = 'Çatı çöktü 🔥 <b>İki</b> kişi dışarıda';

function getButton(page, name) {
  return page.getByRole('button', { exact: true, name });
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

async function choosePhotos(page, buffers) {
  const chooserPromise = page.waitForEvent('filechooser');
  await getButton(page, 'Choose photos').click();
  const chooser = await chooserPromise;
  await chooser.setFiles(
    buffers.map((buffer, index) => ({ buffer, mimeType: 'image/jpeg', name: `${index}.jpg` })),
  );
}

async function readImageBytes(container, name) {
  const dataUrl = await container.getByRole('img', { name }).getAttribute('src');
  return Buffer.from(dataUrl.split(',')[1], 'base64');
}

test('acceptance check 7: a message and a report with 2 photos sent offline each arrive once', async ({
  openApp,
  organization,
}) => {
  const channelName = /Harbour Fire Brigade/;
  const authorPage = await openApp(await organization.addMember(), { path: '/messages' });
  const readerPage = await openApp(organization.admin, { path: '/reports' });
  await getButton(authorPage, channelName).click();
  await setOffline(authorPage, true);
  await authorPage.getByRole('textbox', { name: 'Message' }).fill('Photos follow');
  await getButton(authorPage, 'Send').click();
  await openTab(authorPage, 'Reports');
  await getButton(authorPage, 'New report').click();
  await authorPage.getByLabel('What happened?').fill(BODY);
  await choosePhotos(authorPage, [
    await createJpeg({ width: 41 }),
    await createJpeg({ width: 42 }),
  ]);
  await getButton(authorPage, 'Send report').click();
  await expect(getButton(authorPage, /Çatı çöktü/)).toContainText('Not sent yet');
  await authorPage.reload();
  await expect(getButton(authorPage, /Çatı çöktü/)).toContainText('Not sent yet');

  await setOffline(authorPage, false);

  await expect(getButton(authorPage, /Çatı çöktü/)).not.toContainText(/Not sent yet|Sending/);
  await expect(readerPage.getByText(BODY)).toHaveCount(1);
  await readerPage.getByText(BODY).click();
  await getButton(readerPage, 'Photo 1 of 2').click();
  const viewer = readerPage.getByRole('dialog', { name: 'Photos' });
  await expect(viewer.getByRole('img', { name: 'Photo 1 of 2' })).toHaveJSProperty(
    'naturalWidth',
    41,
  );
  await getButton(viewer, 'Next photo').click();
  await expect(viewer.getByRole('img', { name: 'Photo 2 of 2' })).toHaveJSProperty(
    'naturalWidth',
    42,
  );
  await getButton(viewer, 'Close').click();
  await openTab(readerPage, 'Messages');
  // The second match is the toast.
  await getButton(readerPage, channelName).first().click();
  await expect(
    readerPage.getByText('Photos follow', { exact: true }).filter({ visible: true }),
  ).toHaveCount(1);
});

test('the device makes a rotated photo upright, 1600 px and free of EXIF', async ({
  openApp,
  organization,
  server,
}) => {
  const page = await openApp(organization.admin, { path: '/reports/new-report' });
  await page.getByLabel('What happened?').fill(BODY);
  await choosePhotos(page, [await createRotatedJpeg()]);
  const deviceBytes = await readImageBytes(page, 'Photo 1 of 1');
  expect(await describeJpeg(deviceBytes)).toEqual(UPRIGHT_JPEG_DESCRIPTION);

  await getButton(page, 'Send report').click();

  await expect.poll(() => organization.admin.listItems('/reports')).toHaveLength(1);
  const [report] = await organization.admin.listItems('/reports');
  const { bytes } = await downloadPhoto(server, organization.admin, report.photo_paths[0]);
  expect(bytes.equals(deviceBytes)).toBe(true);
});

test('a draft keeps its text, operation and photo across a reload', async ({
  openApp,
  organization,
}) => {
  await openOperation(organization.admin);
  await openOperation(organization.admin, { priority: 3, title: 'Stuck lift' });
  const page = await openApp(organization.admin, { path: '/reports/new-report' });
  await getButton(page, /Warehouse fire/).click();
  await page.getByRole('radio', { name: 'Stuck lift' }).click();
  await page.getByLabel('What happened?').fill(BODY);
  await choosePhotos(page, [await createJpeg()]);
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toBeAttached();
  await expectNoAxeViolations(page);

  await page.reload();

  await expect(page.getByLabel('What happened?')).toHaveValue(BODY);
  await expect(getButton(page, /Stuck lift/)).toBeVisible();
  await expect(page.getByRole('img', { name: 'Photo 1 of 1' })).toHaveJSProperty(
    'naturalWidth',
    40,
  );
});

test('a report opens from the command map, and its author moves the pin', async ({
  openApp,
  organization,
}) => {
  const operation = await openOperation(organization.admin);
  const report = await createReport(organization.admin, { operation_id: operation.id });
  const page = await openApp(organization.admin, { hasRealMap: true });
  await expect(async () => {
    await clickMapAt(page, 'Command map', report);
    await expect(getButton(page, /^Report Deniz/)).toBeVisible({ timeout: 2000 });
  }).toPass();
  await getButton(page, /^Report Deniz/).click();
  await expect(page.getByText('Target point, not your position')).toBeVisible();

  await getButton(page, 'Move pin').click();
  await page.getByRole('dialog').getByRole('textbox').fill('57.71, 11.98');
  await getButton(page, 'Save').click();

  await expect(page.getByText('Pin placed by you')).toBeVisible();
  await expect
    .poll(() => organization.admin.listItems('/reports'))
    .toMatchObject([{ lat: 57.71, lng: 11.98 }]);
});

test('a refused report replaces the empty state', async ({ openApp, organization }) => {
  const page = await openApp(await organization.addMember(), { path: '/reports/new-report' });
  await page.route('/reports', (route) =>
    route.fulfill({
      headers: { [API_REPLY_HEADER]: '1' },
      json: { error: { code: 'invalid_input', message: 'Refused' } },
      status: 400,
    }),
  );

  await page.getByRole('textbox', { name: 'What happened?' }).fill(BODY);
  await getButton(page, 'Send report').click();

  await expect(page.getByText('Report not sent')).toBeVisible();
  await expect(page.getByText('No reports')).toBeHidden();
});
