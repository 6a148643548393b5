import { createI18n } from '..';
import { en } from '../en';
import { tr } from '../tr';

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

    expect(t('formats.hoursAndMinutes', { hours: text, minutes: 5 })).toBe(`${text} h 5 min`);
  },
);
