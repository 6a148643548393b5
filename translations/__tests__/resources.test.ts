import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { createI18n } from '..';
import { en } from '../en';
import { tr } from '../tr';

const SOURCE_DIRECTORIES = ['domain', 'server', 'src', 'translations', 'web'];
const PLURAL_SUFFIX_PATTERN = /_(zero|one|other)$/;

function listEntries(resource: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(resource).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listEntries(value, `${prefix}${key}.`),
  );
}

function listKeys(resource: object) {
  return listEntries(resource)
    .map(([key]) => key)
    .sort();
}

function getPlaceholdersByKey(resource: object) {
  return Object.fromEntries(
    listEntries(resource).map(([key, text]) => [key, new Set(text.match(/{{.+?}}/g))]),
  );
}

function readShippedSource() {
  return SOURCE_DIRECTORIES.flatMap((name) => {
    const directory = path.resolve(__dirname, '../..', name);
    return readdirSync(directory, { encoding: 'utf8', recursive: true })
      .filter((filePath) => /\.tsx?$/.test(filePath) && !filePath.includes('__tests__'))
      .map((filePath) => readFileSync(path.join(directory, filePath), 'utf8'));
  }).join('\n');
}

/** One pattern per template literal that starts like a key. A substitution matches one key segment. */
function listKeyPatterns(source: string) {
  return [...source.matchAll(/`(\w+\.(?:[\w.]|\${[^}]+})+)/g)].map(([, template]) => {
    const literalParts = template.split(/\${.+?}/).map((part) => part.replaceAll('.', '[.]'));
    return new RegExp(`^${literalParts.join('[^.]+')}$`);
  });
}

test('every key is used by the shipped source', () => {
  const source = readShippedSource();
  const quotedKeys = new Set(source.match(/(?<=["'])\w+\.[\w.]+(?=["'])/g));
  const keyPatterns = listKeyPatterns(source);

  const unusedKeys = listKeys(en)
    .map((key) => key.replace(PLURAL_SUFFIX_PATTERN, ''))
    .filter((key) => !quotedKeys.has(key) && !keyPatterns.some((pattern) => pattern.test(key)));

  expect(unusedKeys).toEqual([]);
});

test('English and Turkish have the same keys', () => {
  expect(listKeys(tr)).toEqual(listKeys(en));
});

test('each key has the same placeholders in both languages', () => {
  expect(getPlaceholdersByKey(tr)).toEqual(getPlaceholdersByKey(en));
});

test('instances keep their own language', () => {
  const english = createI18n('en');
  const turkish = createI18n('tr');

  expect([english.t('tabs.map'), turkish.t('tabs.map')]).toEqual(['Map', 'Harita']);
});

test.each(['<b>A & B</b>', '$t(common.save)', '{{minutes}}', '{{hours}}', '$& $1 $$'])(
  'interpolates %s as literal text',
  (text) => {
    const { t } = createI18n('en');

    expect(t('formats.hoursAndMinutes', { hours: text, minutes: 5 })).toBe(
      `${text}\u00A0h 5\u00A0min`,
    );
  },
);
