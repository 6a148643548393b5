import { readFile } from 'node:fs/promises';
import type { Font } from 'fontkit';
import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';

import { createLocalization } from '../localization';
import type { ExportData } from '../types';
import { buildFieldReportsSection } from './fieldReports';
import { PAGE_MARGIN, PRINT_COLORS, STYLES } from './layout';
import {
  buildPeopleSection,
  buildSummarySection,
  buildTasksSection,
  buildTimelineSection,
  type PdfContext,
} from './sections';
import { buildText } from './text';

/** Roboto covers Latin, Greek and Cyrillic. Any other character prints as an empty box. */
const FONT_FILES = {
  bold: require.resolve('pdfmake/fonts/Roboto/Roboto-Medium.ttf'),
  normal: require.resolve('pdfmake/fonts/Roboto/Roboto-Regular.ttf'),
};
const MISSING_GLYPH_ID = 0;
const FOOTER_HEIGHT = 56;
const SIGNATURE_LINE = '_'.repeat(36);

async function printDocument(definition: TDocumentDefinitions): Promise<Buffer> {
  // Only this format needs pdfmake, and tsx cannot `require` its ESM-only dependencies.
  const { default: pdfmake } = await import('pdfmake');
  pdfmake.setFonts({ Roboto: FONT_FILES });
  pdfmake.setUrlAccessPolicy(() => false);
  pdfmake.setLocalAccessPolicy((filePath) => Object.values(FONT_FILES).includes(filePath));
  return pdfmake.createPdf(definition).getBuffer();
}

async function hasMissingGlyph(content: Content): Promise<boolean> {
  const { create: createFont } = await import('fontkit');
  const font = createFont(await readFile(FONT_FILES.normal)) as Font;
  const text = JSON.stringify(content, (key, value: unknown) => (key === 'image' ? null : value));
  return font
    .glyphsForString([...new Set(text)].join(''))
    .some(({ id }) => id === MISSING_GLYPH_ID);
}

function buildTitle({ operation, organizationName, t, timeZone }: PdfContext): Content {
  return [
    buildText(`${organizationName} · ${t('exportFiles.pdf.title')}`, {
      bold: true,
      color: PRINT_COLORS.accent,
      fontSize: 11,
    }),
    buildText(operation.title, { style: 'title' }),
    { style: 'caption', text: t('exportFiles.pdf.timeZone', { timeZone }) },
  ];
}

function buildSignature({
  exportedAt,
  exportedBy,
  formatDateTime,
  getMemberName,
  t,
}: PdfContext): Content {
  return {
    columns: [
      buildText(
        t('exportFiles.pdf.preparedBy', {
          name: getMemberName(exportedBy),
          time: formatDateTime(exportedAt),
        }),
      ),
      { alignment: 'right', text: `${t('exportFiles.pdf.signature')} ${SIGNATURE_LINE}` },
    ],
    marginTop: 32,
  };
}

function buildFooter({ operation, t }: PdfContext, number: number, total: number): Content {
  return {
    columns: [
      { ...buildText(operation.title), width: '80%' },
      { alignment: 'right', text: t('exportFiles.pdf.page', { number, total }), width: '20%' },
    ],
    margin: [PAGE_MARGIN, 16, PAGE_MARGIN, 0],
    style: 'caption',
  };
}

export async function renderPdf(data: ExportData): Promise<Buffer> {
  const context = { ...data, ...createLocalization(data) };
  const title = buildTitle(context);
  const sections = [
    buildSummarySection(context),
    buildPeopleSection(context),
    buildTasksSection(context),
    buildTimelineSection(context),
    await buildFieldReportsSection(context),
    buildSignature(context),
  ];
  const glyphNote = (await hasMissingGlyph([title, sections]))
    ? buildText(context.t('exportFiles.pdf.missingGlyphs'), { style: 'caption' })
    : [];
  return printDocument({
    content: [title, glyphNote, ...sections],
    defaultStyle: { color: PRINT_COLORS.text, fontSize: 9, lineHeight: 1.15 },
    footer: (pageNumber, pageCount) => buildFooter(context, pageNumber, pageCount),
    info: { author: data.organizationName, creator: 'Kerteriz', title: data.operation.title },
    language: data.locale,
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN, PAGE_MARGIN, FOOTER_HEIGHT],
    pageSize: 'A4',
    styles: STYLES,
  });
}
