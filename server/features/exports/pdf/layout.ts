import type { TFunction } from 'i18next';
import type { Content, CustomTableLayout, StyleDictionary, TableCell } from 'pdfmake/interfaces';

import type { exportFiles } from '@translations/en/exportFiles';

// Lengths are in points.
export const PAGE_MARGIN = 45;
/** The width of A4 inside the margins. */
const CONTENT_WIDTH = 505;
const CELL_PADDING = 5;
export const EMPTY_CELL = '–';

export const PRINT_COLORS = {
  accent: '#0F3460',
  fill: '#EEF1F7',
  line: '#D5DAE3',
  mutedText: '#5B677B',
  text: '#141938',
};

export const STYLES: StyleDictionary = {
  caption: { color: PRINT_COLORS.mutedText, fontSize: 8 },
  columnHeader: { bold: true, fillColor: PRINT_COLORS.fill, fontSize: 8 },
  heading: {
    bold: true,
    color: PRINT_COLORS.accent,
    fontSize: 13,
    margin: [-CELL_PADDING, 12, 0, 2],
  },
  title: { bold: true, fontSize: 20, margin: [0, 4, 0, 2] },
};

const TABLE_LAYOUT: CustomTableLayout = {
  hLineColor: () => PRINT_COLORS.line,
  hLineWidth: () => 0.5,
  paddingBottom: () => 3,
  paddingLeft: () => CELL_PADDING,
  paddingRight: () => CELL_PADDING,
  paddingTop: () => 4,
  vLineWidth: () => 0,
};

interface TableOptions {
  /** Repeated on each page, below `title`. */
  columns?: (keyof typeof exportFiles.columns)[];
  rows: TableCell[][];
  title: string;
  /** Fixed, because an automatic column would grow past the page to fit a long word. */
  widthPercents: number[];
}

/** The heading is a header row of the table, so a page never ends with it. */
export function buildSection(
  t: TFunction,
  { columns, rows, title, widthPercents }: TableOptions,
): Content {
  const buildSpanningRow = (text: string, style: string): TableCell[] => [
    { border: [false, false, false, false], colSpan: widthPercents.length, style, text },
    ...widthPercents.slice(1).map(() => ''),
  ];
  const headerRows = [buildSpanningRow(title, 'heading')];
  if (columns && rows.length > 0) {
    headerRows.push(
      columns.map((column) => ({
        style: 'columnHeader',
        text: t(`exportFiles.columns.${column}`),
      })),
    );
  }
  const bodyRows =
    rows.length > 0 ? rows : [buildSpanningRow(t('exportFiles.pdf.none'), 'caption')];
  return {
    layout: TABLE_LAYOUT,
    table: {
      body: [...headerRows, ...bodyRows],
      dontBreakRows: true,
      headerRows: headerRows.length,
      keepWithHeaderRows: 1,
      widths: widthPercents.map((percent) => (CONTENT_WIDTH * percent) / 100 - 2 * CELL_PADDING),
    },
  };
}
