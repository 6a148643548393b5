import { en } from '@translations/en';
import { LANGUAGE_NAMES } from '@translations/languageNames';
import { tr } from '@translations/tr';
import { offerTask } from '@test/support/scenarios';

import { expect, expectNoAxeViolations, openScreen, test } from './support/fixtures';
import { listScreens, seedTurkishIncident } from './support/screenTour';

// Placeholders, e-mail addresses, links and time zone names are in no language.
const UNTRANSLATED_PATTERN = /\{\{.*?\}\}|\S*[@/]\S*/g;

function listWords(text) {
  if (typeof text !== 'string') {
    return Object.values(text).flatMap(listWords);
  }
  return (
    text
      .replaceAll(UNTRANSLATED_PATTERN, ' ')
      .toLowerCase()
      .match(/[\p{L}\p{M}\d]{2,}/gu) ?? []
  );
}

const TURKISH_WORDS = new Set(listWords([tr, LANGUAGE_NAMES]));
const ENGLISH_WORDS = new Set(
  listWords(en).filter((word) => !TURKISH_WORDS.has(word) && !/\d/.test(word)),
);

function listEnglishWords(text) {
  return listWords(text).filter((word) => ENGLISH_WORDS.has(word));
}

/** Visible text, and what only a screen reader gets. */
function readPageText(page) {
  return page.evaluate(() => [
    document.body.innerText,
    ...['aria-label', 'placeholder', 'alt', 'title'].flatMap((name) =>
      [...document.querySelectorAll(`[${name}]`)].map((element) => element.getAttribute(name)),
    ),
  ]);
}

const TOURS = [
  { area: 'active', viewer: 'admin' },
  { area: 'active', viewer: 'member' },
  { area: 'inactive', viewer: 'applicant' },
  { area: 'signedOut', viewer: 'visitor' },
] as const;

for (const { area, viewer } of TOURS) {
  test(`acceptance check 10: every screen of a Turkish ${viewer} is in Turkish and passes axe`, async ({
    openApp,
    server,
  }) => {
    test.slow();
    const incident = await seedTurkishIncident(server);
    const page = await openApp(incident[viewer], {
      hasRealMap: true,
      locale: 'tr',
      viewport: { height: 740, width: 360 },
    });

    for (const { path, pattern } of await listScreens(page, area, incident.params)) {
      await test.step(pattern, async () => {
        await openScreen(page, path);
        expect.soft(listEnglishWords(await readPageText(page))).toEqual([]);
        await expectNoAxeViolations(page);
      });
    }
  });
}

test('acceptance check 10: the prompt and its push are in Turkish', async ({ openApp, server }) => {
  const { admin, member } = await seedTurkishIncident(server);
  const page = await openApp(member, { path: '/tasks' });
  const socket = await server.connectSocket(await server.signInMember(member));

  await offerTask(admin, member, { title: 'Çatı kontrolü' });

  await expect(page.getByRole('button', { name: 'Kabul et' })).toBeVisible();
  await expect.poll(() => JSON.stringify(socket.listEvents('push'))).toContain('Çatı kontrolü');
  const pushTexts = socket.listEvents('push').map(({ body, title }) => [title, body]);
  expect(listEnglishWords([pushTexts, await readPageText(page)])).toEqual([]);
});
