import fc from 'fast-check';

import { foldCase, matchesSearch, truncateLabel } from '../text';

fc.configureGlobal({ numRuns: 500, seed: 1 });

const turkishTexts = fc.string({ unit: fc.constantFrom(...'aAçÇğĞıIiİöÖşŞüÜ ') });

test.each(['en', 'tr'])('folding ignores a change of case in locale %s', (locale) => {
  fc.assert(
    fc.property(turkishTexts, (text) => {
      expect(foldCase(text.toLocaleUpperCase(locale))).toBe(foldCase(text));
      expect(foldCase(text.toLocaleLowerCase(locale))).toBe(foldCase(text));
    }),
  );
});

test('a text matches any of its substrings, in upper case and decomposed', () => {
  fc.assert(
    fc.property(turkishTexts, turkishTexts, turkishTexts, (prefix, query, suffix) =>
      matchesSearch(prefix + query + suffix, query.toLocaleUpperCase('tr').normalize('NFD')),
    ),
  );
});

test.each([
  ['isil', true],
  ['celik IŞIL', true],
  ['isil kaya', false],
])('the query %j matches "Işıl Çelik": %s', (query, isMatch) => {
  expect(matchesSearch('Işıl Çelik', query)).toBe(isMatch);
});

test('a label at the limit is unchanged', () => {
  expect(truncateLabel('ğ'.repeat(28))).toBe('ğ'.repeat(28));
});

test('a longer label ends in an ellipsis', () => {
  expect(truncateLabel('Fire in the old paper mill behind the station')).toBe(
    'Fire in the old paper mill…',
  );
});

test('truncation never splits a surrogate pair', () => {
  expect(truncateLabel('🔥'.repeat(29))).toBe(`${'🔥'.repeat(27)}…`);
});
