import { API_REPLY_HEADER } from '@domain/apiReplies';

import { fillChannel, sendMessage } from '../support/messages';
import { openOperation } from '../support/scenarios';
import { expect, expectNoAxeViolations, setOffline, test } from './support/fixtures';

const getButton = (page, name) => page.getByRole('button', { exact: true, name });
const getField = (page) => page.getByRole('textbox', { name: 'Message' });
const getStateIcon = (page, name) => page.getByRole('img', { exact: true, name });
const getBubble = (page, body) => page.getByText(body, { exact: true });

function openChannel(openApp, member) {
  return openApp(member, { path: `/messages/channel/${member.org_id}` });
}

/** Sends "Copy", and answers its first request with a refusal. */
async function sendRefusedMessage(page) {
  const refusal = {
    headers: { [API_REPLY_HEADER]: '1' },
    json: { error: { code: 'forbidden', message: 'Refused' } },
    status: 403,
  };
  await page.route('**/channels/*/messages', (route) => route.fulfill(refusal), { times: 1 });
  await getField(page).fill('Copy');
  await getButton(page, 'Send').click();
  await expect(page.getByText('Not sent. You do not have permission')).toBeVisible();
}

test('a message sent with Enter is unread for another member until they open it', async ({
  openApp,
  organization,
}) => {
  const body = 'İkmal <b>hazır</b> 🚒';
  const senderPage = await openChannel(openApp, organization.admin);
  const readerPage = await openApp(await organization.addMember(), { path: '/messages' });
  const tab = readerPage.getByRole('tab', { name: /Messages/ });

  await getField(senderPage).fill(body);
  await getField(senderPage).press('Enter');
  await expect(tab).toHaveText('1Messages');
  // The second match is the toast.
  await getButton(readerPage, /Harbour Fire Brigade/)
    .first()
    .click();

  await expect(getBubble(readerPage, body)).toBeVisible();
  await expect(tab).toHaveText('Messages');
  await expect(getButton(readerPage, 'Copy that')).toBeEnabled();
  await expectNoAxeViolations(readerPage);
});

test('a quick reply tapped twice offline shows one clock, then one check', async ({
  openApp,
  organization,
}) => {
  const page = await openChannel(openApp, organization.admin);
  await getField(page).waitFor();
  await setOffline(page, true);

  await getButton(page, 'On my way').dblclick({ delay: 60 });
  await expect(getStateIcon(page, 'Not sent yet')).toHaveCount(1);
  await setOffline(page, false);

  await expect(getStateIcon(page, 'Not sent yet')).toHaveCount(0);
  await expect(getStateIcon(page, 'Sent')).toHaveCount(1);
});

test('a draft over 2,000 characters is kept across a reload but cannot be sent', async ({
  openApp,
  organization,
}) => {
  const page = await openChannel(openApp, organization.admin);
  await getField(page).fill('a'.repeat(2000));
  await expect(getButton(page, 'Send')).toBeEnabled();

  await getField(page).press('a');
  await expect(getButton(page, 'Send')).toBeDisabled();
  await page.reload();

  await expect(page.getByText('Too long to send: 2001 / 2000')).toBeVisible();
});

test('a refused message can be sent again', async ({ openApp, organization }) => {
  const page = await openChannel(openApp, organization.admin);
  await sendRefusedMessage(page);
  await getButton(page, 'Try again').click();
  await expect(getStateIcon(page, 'Sent')).toBeVisible();
});

test('a refused message can be discarded', async ({ openApp, organization }) => {
  const page = await openChannel(openApp, organization.admin);
  await sendRefusedMessage(page);
  await getButton(page, 'Discard').click();
  await getButton(page.getByRole('dialog'), 'Discard').click();
  await expect(page.getByText('Write the first one below.')).toBeVisible();
});

test('scrolling up loads the history to its first message', async ({
  openApp,
  organization,
  server,
}) => {
  await fillChannel(server, organization.admin, organization.id, 90);
  const page = await openChannel(openApp, await organization.addMember());
  await getBubble(page, 'Update 90').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -3000);
    await expect(getBubble(page, 'Update 1')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });
});

test('the message being read stays on screen as older and newer ones arrive', async ({
  openApp,
  organization,
  server,
}) => {
  await fillChannel(server, organization.admin, organization.id, 90);
  const page = await openChannel(openApp, await organization.addMember());
  await getBubble(page, 'Update 90').hover();
  await expect(getButton(page, 'Copy that')).toBeEnabled();
  await Promise.all([page.waitForResponse(/before_ordinal=71/), page.mouse.wheel(0, -5000)]);

  await sendMessage(organization.admin, organization.id, { body: 'Latest' });

  await expect(page.getByRole('tab', { name: /Messages/ })).toHaveText('1Messages');
  await expect(getBubble(page, 'Update 74')).toBeInViewport();
  await getButton(page, 'Jump to latest').click();
  await expect(getBubble(page, 'Latest')).toBeInViewport();
});

test('an operation links to its channel', async ({ openApp, organization }) => {
  const { id } = await openOperation(organization.admin);
  const { body } = await sendMessage(organization.admin, id);
  const page = await openApp(organization.admin, { path: `/tasks/operation/${id}` });
  await getButton(page, 'Messages').click();
  await expect(getBubble(page, body)).toBeVisible();
});
