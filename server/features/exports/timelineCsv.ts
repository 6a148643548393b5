import { unparse } from 'papaparse';

import type { Locale } from '@domain/members';
import { describeTimelineEntry } from '@translations/timelineEntries';

import { createLocalization } from './localization';
import type { ExportData } from './types';

/** Without it, Excel decodes the file with the system's legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Excel splits at the system's list separator, which is a semicolon where decimals use a comma. */
const DELIMITER_BY_LOCALE: Record<Locale, string> = { en: ',', tr: ';' };
const COLUMNS = ['time', 'utcOffset', 'member', 'task', 'event'] as const;

/** Papa Parse's own pattern misses a formula that spans lines. */
const LEADING_FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]/;
/** A spreadsheet that expects another delimiter ignores the quotes, and starts a cell here. */
const EMBEDDED_FORMULA_PATTERN = /[,;\t\r\n](?="*[=+\-@＝＋－＠])/g;

export function serializeCsv(rows: readonly string[][], delimiter: string): string {
  const escapedRows = rows.map((row) =>
    row.map((cell) => cell.replaceAll(EMBEDDED_FORMULA_PATTERN, '$& ')),
  );
  const csv = unparse(escapedRows, { delimiter, escapeFormulae: LEADING_FORMULA_PATTERN });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

export function renderTimelineCsv(data: ExportData): string {
  const { getMemberName, t, toLocalTime } = createLocalization(data);
  const header = COLUMNS.map((column) => t(`exportFiles.columns.${column}`));
  const rows = data.entries.map((entry) => {
    const time = toLocalTime(entry.occurred_at);
    const memberId = entry.member_id ?? entry.actor_id;
    return [
      time.toFormat('yyyy-MM-dd HH:mm:ss'),
      time.toFormat("'UTC'ZZ"),
      memberId === null ? '' : getMemberName(memberId),
      entry.task_title ?? '',
      describeTimelineEntry(t, entry, getMemberName),
    ];
  });
  return serializeCsv([header, ...rows], DELIMITER_BY_LOCALE[data.locale]);
}
