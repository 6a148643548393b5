import fc from 'fast-check';
import { DateTime, FixedOffsetZone } from 'luxon';

import { createTextSchema, timestampSchema } from '../fields';

fc.configureGlobal({ numRuns: 300, seed: 1 });

describe('createTextSchema', () => {
  const texts = fc.string({ unit: 'grapheme' });
  const longTextSchema = createTextSchema(0, 1000);

  test('limits count an emoji or a decomposed letter as one character', () => {
    const characterLists = fc.array(fc.constantFrom('a', 'ğ', '🚒', 's\u0327'));
    fc.assert(
      fc.property(characterLists, (characters) => {
        const { success } = createTextSchema(3, 6).safeParse(` ${characters.join('')}\n`);
        expect(success).toBe(characters.length >= 3 && characters.length <= 6);
      }),
    );
  });

  test('both normalization forms give the same value', () => {
    fc.assert(
      fc.property(
        texts,
        (text) => longTextSchema.parse(text.normalize('NFD')) === longTextSchema.parse(text),
      ),
    );
  });

  test('NUL or a lone surrogate is refused at any index', () => {
    fc.assert(
      fc.property(
        texts,
        fc.constantFrom('\0', '\uD83D', '\uDE92'),
        texts,
        (prefix, codeUnit, suffix) => !longTextSchema.safeParse(prefix + codeUnit + suffix).success,
      ),
    );
  });

  test('a long run of combining marks is refused as too big', () => {
    const { error } = longTextSchema.safeParse(`a${'\u0301\u0327'.repeat(120_000)}`);
    expect(error.issues).toMatchObject([{ code: 'too_big', maximum: 1000 }]);
  });
});

describe('timestampSchema', () => {
  test('any offset gives the same instant in UTC', () => {
    fc.assert(
      fc.property(
        fc.integer({ max: 4e12, min: 0 }),
        fc.integer({ max: 840, min: -720 }),
        (epochMs, offsetMinutes) => {
          const localTime = DateTime.fromMillis(epochMs, {
            zone: FixedOffsetZone.instance(offsetMinutes),
          });
          expect(timestampSchema.parse(localTime.toISO())).toBe(new Date(epochMs).toISOString());
        },
      ),
    );
  });

  test.each([
    '2027-01-08T10:00:00Z',
    '2027-01-08T10:00:00.000123+00:00',
    '2027-01-08T13:00:00+0300',
    '2027-01-08T07:00:00-03',
  ])('%s is 10:00 UTC', (value) => {
    expect(timestampSchema.parse(value)).toBe('2027-01-08T10:00:00.000Z');
  });

  test.each([
    '9999-12-31T23:59:59-00:01',
    '0000-01-01T00:00:00+00:01',
    '2027-01-08T10:00:00+24:00',
    '2027-01-08T23:59:60Z',
    '2027-01-08',
    '',
  ])('%j is refused', (value) => {
    expect(timestampSchema.safeParse(value).success).toBe(false);
  });
});
