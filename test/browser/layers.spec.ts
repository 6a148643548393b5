import { HYDRANT_CSV } from '@test/support/layers';

import { expect, listMapFeatures, setOffline, test } from './support/fixtures';

test('a dispatcher previews and imports a CSV, and the layer still shows after an offline reload', async ({
  openApp,
  organization,
}) => {
  const page = await openApp(await organization.addMember({ role: 'dispatcher' }));
  await page.getByRole('button', { name: 'Map layers' }).click();
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Import a map file' }).click(),
  ]);
  await fileChooser.setFiles({
    buffer: Buffer.from(`${HYDRANT_CSV}Well,,\n`),
    mimeType: 'text/csv',
    name: 'export.csv',
  });

  await expect(page.getByText('2 shapes · 1 skipped')).toBeVisible();
  await expect(page.getByText('Row or item 4')).toBeVisible();
  await page.getByRole('textbox', { name: 'Layer name' }).fill('Hydrants');
  await page.getByRole('button', { name: 'Add layer' }).click();
  await expect(page.getByText('Saved for offline use')).toBeVisible();

  await page.getByRole('button', { exact: true, name: 'Back' }).click();
  await expect(page).not.toHaveURL(/layers/);
  await setOffline(page, true);
  await page.reload();
  await expect
    .poll(() => listMapFeatures(page, 'Command map', 'layers'))
    .toMatchObject([{ properties: { label: 'Çarşı' } }, { properties: { label: 'İskele' } }]);
});
