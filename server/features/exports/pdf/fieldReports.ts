import { readFile } from 'node:fs/promises';
import type { Column, Content, TableCell } from 'pdfmake/interfaces';
import sharp from 'sharp';

import { PHOTO_QUALITY_PERCENT } from '@domain/photos';
import { findReportCoordinates } from '@domain/reports';

import type { ReportWithPhotos } from '../types';
import { buildSection } from './layout';
import { formatEventTime, type PdfContext } from './sections';
import { buildMultilineText, buildText } from './text';

const PHOTOS_PER_ROW = 2;
const PHOTO_WIDTH = 242;
const PHOTO_HEIGHT = 200;
const PHOTO_GAP = 10;
/** About 300 dpi at the printed size. */
const PHOTO_SIDE_PIXELS = 1000;

async function readPhotoAsDataUrl(filePath: string): Promise<string> {
  const bytes = await sharp(await readFile(filePath), { failOn: 'error' })
    .resize(PHOTO_SIDE_PIXELS, PHOTO_SIDE_PIXELS, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: PHOTO_QUALITY_PERCENT })
    .toBuffer();
  return `data:image/jpeg;base64,${bytes.toString('base64')}`;
}

async function buildPhoto({ t }: PdfContext, filePath: string, number: number): Promise<Column> {
  try {
    return {
      fit: [PHOTO_WIDTH, PHOTO_HEIGHT],
      image: await readPhotoAsDataUrl(filePath),
      width: PHOTO_WIDTH,
    };
  } catch {
    return {
      style: 'caption',
      text: t('exportFiles.pdf.missingPhoto', { number }),
      width: PHOTO_WIDTH,
    };
  }
}

async function buildPhotoRows(
  context: PdfContext,
  filePaths: readonly string[],
): Promise<TableCell[][]> {
  const photos = await Promise.all(
    filePaths.map((filePath, index) => buildPhoto(context, filePath, index + 1)),
  );
  const rows: TableCell[][] = [];
  for (let index = 0; index < photos.length; index += PHOTOS_PER_ROW) {
    const columns = photos.slice(index, index + PHOTOS_PER_ROW);
    rows.push([
      { border: [false, false, false, false], columnGap: PHOTO_GAP, columns, marginBottom: 4 },
    ]);
  }
  return rows;
}

function describePosition({ formatCoordinates, t }: PdfContext, report: ReportWithPhotos): string {
  if (report.position_source === null) {
    return t('reports.position.none');
  }
  const coordinates = findReportCoordinates(report);
  return coordinates === null
    ? t('reports.position.deleted')
    : `${t(`reports.position.forReader.${report.position_source}`)}: ${formatCoordinates(coordinates)}`;
}

function buildReportText(context: PdfContext, report: ReportWithPhotos): TableCell {
  const time = formatEventTime(context, report.created_at);
  return {
    border: [false, true, false, false],
    margin: [0, 4],
    stack: [
      buildText(`${time} · ${context.getMemberName(report.author_id)}`, { bold: true }),
      { marginBottom: 4, style: 'caption', text: describePosition(context, report) },
      buildMultilineText(report.body),
    ],
  };
}

export async function buildFieldReportsSection(context: PdfContext): Promise<Content> {
  const { reports, t } = context;
  const rows: TableCell[][] = [];
  // One report at a time, so that few full-size photos are in memory.
  for (const report of reports) {
    const photoRows = await buildPhotoRows(context, report.photoFilePaths);
    rows.push([buildReportText(context, report)], ...photoRows);
  }
  return buildSection(t, { rows, title: t('exportFiles.pdf.fieldReports'), widthPercents: [100] });
}
