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
  await offerTask(organization.admin, member, {
    address: LONG_TITLE.repeat(3).slice(0, 200),
    operation_id: operation.id,
    title: LONG_TITLE,
  });
  const page = await openApp(member, { viewport: { height: 640, width: 360 } });
  await page.getByRole('button', { name: 'Kabul et' }).click();

  await setOffline(page, true);
  for (const name of ['Yolda', 'Olay yerinde']) {
    await page.getByRole('button', { exact: true, name }).click();
  }
  await expect(page.getByText(/^Çevrimdışı/)).toBeVisible();
  const nextStatusButton = page.getByRole('button', { exact: true, name: 'Tamamlandı' });
  await expect(nextStatusButton).toBeInViewport({ ratio: 1 });

  // The address replaces "Not sent yet".
  await setOffline(page, false);
  await expect(page.getByText(LONG_TITLE.repeat(2))).toBeVisible();
  await expect(nextStatusButton).toBeInViewport({ ratio: 1 });
});

test('a title of one long word wraps inside the prompt', async ({ openApp, organization }) => {
  const member = await organization.addMember();
  const title = LONG_TITLE.replaceAll(' ', '');
  await offerTask(organization.admin, member, { title });

  const page = await openApp(member, { path: '/tasks', viewport: { height: 640, width: 360 } });

  await expect(page.getByRole('heading', { name: title })).toBeInViewport({ ratio: 1 });
});
