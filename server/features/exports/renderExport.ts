import { Blob } from 'node:buffer';

import { renderPdf } from './pdf/renderPdf';
import { renderTimelineCsv } from './timelineCsv';
import { renderGeoJson, renderGpx } from './trackFiles';
import { buildTracks } from './tracks';
import type { ExportData, ExportJob } from './types';

/** The main thread copies one part of the Blob at a time. */
const BLOB_PART_BYTES = 1024 * 1024;

async function parsePages<Row>(blobs: readonly Blob[] = []): Promise<Row[]> {
  const pages: Row[][] = [];
  for (const blob of blobs) {
    pages.push(JSON.parse(await blob.text()) as Row[]);
  }
  return pages.flat();
}

async function renderFile(data: ExportData): Promise<Buffer> {
  switch (data.format) {
    case 'csv': {
      return Buffer.from(renderTimelineCsv(data));
    }
    case 'geojson': {
      return Buffer.from(renderGeoJson(buildTracks(data)));
    }
    case 'gpx': {
      return Buffer.from(renderGpx(data, buildTracks(data)));
    }
    case 'pdf': {
      return renderPdf(data);
    }
  }
}

/** Runs in a worker thread. */
export async function renderExport({ header, pages }: ExportJob): Promise<Blob> {
  const bytes = await renderFile({
    ...header,
    engagements: await parsePages(pages.engagements),
    entries: await parsePages(pages.entries),
    pauses: await parsePages(pages.pauses),
    points: await parsePages(pages.points),
    reports: await parsePages(pages.reports),
    tasks: await parsePages(pages.tasks),
  });
  const parts: Buffer[] = [];
  for (let offset = 0; offset < bytes.length; offset += BLOB_PART_BYTES) {
    parts.push(bytes.subarray(offset, offset + BLOB_PART_BYTES));
  }
  return new Blob(parts);
}
