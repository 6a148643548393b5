import { offerTask, openOperation } from '@test/support/scenarios';

import { expect, setOffline, test } from './support/fixtures';

const LONG_TITLE =
  'Değirmenyanı Mahallesi üst yolundaki evlerin çevresinde savunma hattı oluşturun';

test('the next status stays on the map of a small offline phone with long titles', async ({
  openApp,
  organization,
}) => {
  const member = await organization.addMember({ locale: 'tr' });
  const operation = await openOperation(organization.admin, { title: LONG_TITLE });
  await offerTask(organization.admin, member, { operation_id: operation.id, title: LONG_TITLE });
  const page = await openApp(member, { viewport: { height: 640, width: 360 } });
  await page.getByRole('button', { name: 'Kabul et' }).click();

  await setOffline(page, true);

  await expect(page.getByText(/^Çevrimdışı/)).toBeVisible();
  await expect(page.getByRole('button', { exact: true, name: 'Yolda' })).toBeInViewport({
    ratio: 1,
  });
});
