import Papa from 'papaparse';

import { foldCase } from '@domain/text';
import { ApiError } from '@server/core/apiError';

import { parseDegreesCell } from './degrees';
import { checkItemCount, type SourceFile, type SourceItem } from './sourceItems';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_ROW = 100;
const LATITUDE_HEADINGS = ['lat', 'latitude', 'enlem'];
const LONGITUDE_HEADINGS = ['lng', 'lon', 'long', 'longitude', 'boylam'];
/** In order of preference. */
const NAME_HEADINGS = ['name', 'ad', 'isim', 'adi', 'ismi', 'label', 'title'];

interface Header {
  cellCount: number;
  delimiter: string;
  latIndex: number;
  lngIndex: number;
  nameIndex: number | undefined;
  row: number;
}

/** Also drops a unit or a trailing mark, as in "Latitude (°)" and "Name:". */
function normalizeHeading(cell: string): string {
  const [heading = ''] = cell.split(/[(*:[]/, 1);
  return foldCase(heading).trim();
}

function findColumnIndexes(headings: string[], acceptedHeadings: string[]): number[] {
  return headings.flatMap((heading, index) => (acceptedHeadings.includes(heading) ? [index] : []));
}

function parseHeader(cells: string[], row: number, delimiter: string): Header | null {
  const headings = cells.map(normalizeHeading);
  const [latIndex, secondLatIndex] = findColumnIndexes(headings, LATITUDE_HEADINGS);
  const [lngIndex, secondLngIndex] = findColumnIndexes(headings, LONGITUDE_HEADINGS);
  if (latIndex === undefined || lngIndex === undefined) {
    return null;
  }
  if (secondLatIndex !== undefined || secondLngIndex !== undefined) {
    throw new ApiError(
      'layer_duplicate_columns',
      `body: row ${row} has more than one latitude or longitude column`,
      'body',
    );
  }
  const nameIndex = NAME_HEADINGS.map((heading) => headings.indexOf(heading)).find(
    (index) => index >= 0,
  );
  return { cellCount: cells.length, delimiter, latIndex, lngIndex, nameIndex, row };
}

/** The delimiter is the one that yields a header. Title rows and decimal commas defeat Papa's guess. */
function findHeader(text: string): Header {
  for (const delimiter of DELIMITERS) {
    const { data: rows } = Papa.parse<string[]>(text, {
      delimiter,
      fastMode: false,
      preview: MAX_HEADER_ROW,
    });
    for (const [index, cells] of rows.entries()) {
      const header = parseHeader(cells, index + 1, delimiter);
      if (header) {
        return header;
      }
    }
  }
  throw new ApiError(
    'layer_missing_columns',
    `body: expected a header row with a latitude column (${LATITUDE_HEADINGS.join(', ')}) and a longitude column (${LONGITUDE_HEADINGS.join(', ')})`,
    'body',
  );
}

/** An unquoted delimiter shifts the cells after it, and a split decimal comma leaves an integer. */
function hasShiftedCells(cells: string[], { cellCount, latIndex, lngIndex }: Header): boolean {
  const extraCells = cells.slice(cellCount);
  const hasIntegerCoordinate = [latIndex, lngIndex].some((index) =>
    /^-?\d+$/.test(cells[index] ?? ''),
  );
  return extraCells.some(Boolean) || (extraCells.length > 0 && hasIntegerCoordinate);
}

function parseRow(cells: string[], row: number, header: Header): SourceItem {
  const latText = cells[header.latIndex] ?? '';
  const lngText = cells[header.lngIndex] ?? '';
  if (hasShiftedCells(cells, header)) {
    return { cause: 'extra_cells', row };
  }
  if (latText === '' || lngText === '') {
    return { cause: 'missing_coordinates', row };
  }
  return {
    geometry: {
      coordinates: [parseDegreesCell(lngText, 'lng'), parseDegreesCell(latText, 'lat')],
      type: 'Point',
    },
    label: header.nameIndex === undefined ? '' : (cells[header.nameIndex] ?? ''),
    row,
  };
}

export function readCsv(fileText: string): SourceFile {
  // Papa assumes one kind of line ending per file.
  const text = fileText.replaceAll(/\r\n?/g, '\n');
  const header = findHeader(text);
  const items: SourceItem[] = [];
  let row = 0;
  Papa.parse<string[]>(text, {
    delimiter: header.delimiter,
    fastMode: false,
    step: ({ data, errors }) => {
      row += 1;
      const cells = data.map((cell) => cell.trim());
      if (row > header.row && cells.some(Boolean)) {
        items.push(
          errors.length > 0 ? { cause: 'unbalanced_quotes', row } : parseRow(cells, row, header),
        );
        checkItemCount(items.length);
      }
    },
  });
  return {
    items,
    warnings: header.nameIndex === undefined ? [{ cause: 'no_name_column', row: header.row }] : [],
  };
}
