import { DateTime } from 'luxon';
import { z } from 'zod';

import { LOCALES } from './members';
import type { Operation } from './operations';
import { truncateText } from './text';

export const EXPORT_FORMATS = ['pdf', 'csv', 'geojson', 'gpx'] as const;
/** At four bytes a character, the whole name stays below the 255 bytes that file systems allow. */
const MAX_FILE_TITLE_LENGTH = 50;

export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const MIME_TYPE_BY_EXPORT_FORMAT: Record<ExportFormat, string> = {
  csv: 'text/csv',
  geojson: 'application/geo+json',
  gpx: 'application/gpx+xml',
  pdf: 'application/pdf',
};

export const exportQuerySchema = z.object({
  format: z.enum(EXPORT_FORMATS),
  locale: z.enum(LOCALES).optional().describe("Defaults to the caller's locale."),
});
export type ExportQuery = z.output<typeof exportQuerySchema>;

/** "2027-01-08-Depo-yangını.pdf": the opening date in `timeZone`, then the title's letters and digits. */
export function buildExportFileName(
  { opened_at, title }: Pick<Operation, 'opened_at' | 'title'>,
  timeZone: string | undefined,
  format: ExportFormat,
): string {
  const date = DateTime.fromISO(opened_at, { zone: timeZone }).toISODate();
  const words = truncateText(title, MAX_FILE_TITLE_LENGTH).match(/[\p{L}\p{N}]+/gu) ?? [];
  return `${[date, ...words].join('-')}.${format}`;
}
