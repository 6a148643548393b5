import fc from 'fast-check';
import { parse as parseCsv } from 'papaparse';

import { serializeCsv } from '../timelineCsv';

const delimiterArbitrary = fc.constantFrom(',', ';');

function createRowArbitrary(characters) {
  return fc.array(fc.string({ unit: fc.constantFrom(...characters) }), { minLength: 2 });
}

test('no cell starts a formula, whichever delimiter the spreadsheet expects', () => {
  const property = fc.property(
    createRowArbitrary('=+-@,;"\t\r\n a'),
    delimiterArbitrary,
    delimiterArbitrary,
    (row, writerDelimiter, delimiter) => {
      const cells = parseCsv<string[]>(serializeCsv([row], writerDelimiter), {
        delimiter,
      }).data.flat();
      expect(cells.filter((cell) => /^[=+\-@]/.test(cell))).toEqual([]);
    },
  );
  fc.assert(property, { numRuns: 1000, seed: 7 });
});

test('text without formula characters is read back unchanged', () => {
  const property = fc.property(
    createRowArbitrary('İığş🔥,;"\n '),
    delimiterArbitrary,
    (row, delimiter) => {
      expect(
        parseCsv(serializeCsv([row], delimiter), { delimiter, newline: '\r\n' }).data[0],
      ).toEqual(row);
    },
  );
  fc.assert(property, { seed: 7 });
});
