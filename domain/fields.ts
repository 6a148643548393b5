import { z } from 'zod';

export const idSchema = z.guid().toLowerCase().meta({ id: 'Uuid' });
export const nullableIdSchema = idSchema.nullable().meta({ id: 'NullableUuid' });
export const latitudeSchema = z.number().min(-90).max(90).meta({ id: 'Latitude' });
export const longitudeSchema = z.number().min(-180).max(180).meta({ id: 'Longitude' });

/** A stored time. A request's time goes through `timestampSchema`. */
export const utcTimestampSchema = z.iso.datetime({ precision: 3 }).meta({
  id: 'Timestamp',
  description: 'UTC with milliseconds, so that string order is time order.',
});
export type Timestamp = z.output<typeof utcTimestampSchema>;
export const nullableTimestampSchema = utcTimestampSchema
  .nullable()
  .meta({ id: 'NullableTimestamp' });

/** Columns shared by every row that is replicated to devices. */
export const syncedRowSchema = z.object({
  id: idSchema,
  org_id: idSchema,
  seq: z.int().meta({
    id: 'Seq',
    description:
      "The organization's sequence number at the row's last change. The higher value wins.",
  }),
});

export interface SyncedRow extends z.output<typeof syncedRowSchema> {
  /** Set on tombstones: rows that devices must stop showing. */
  deleted_at?: null | Timestamp;
}

/** The `seq` of a row that the server has not stored yet. */
export const UNSYNCED_SEQ = 0;

/** The member who creates a row. */
export interface Author {
  id: string;
  org_id: string;
}

/** ISO 8601 also writes the offset +03:00 as +0300 and +03. */
function expandUtcOffset(value: string): string {
  return value.replace(/([+-]\d{2})$/, '$1:00').replace(/([+-]\d{2})(\d{2})$/, '$1:$2');
}

/** `value` is valid ISO 8601. One that is already normalized skips `toISOString`, which is slow. */
function normalizeTimestamp(value: string): Timestamp {
  return /\.\d{3}Z$/.test(value) ? value : new Date(value).toISOString();
}

export const timestampSchema = z
  .string()
  .overwrite(expandUtcOffset)
  .pipe(z.iso.datetime({ offset: true }))
  .transform(normalizeTimestamp)
  // Other years are written with a sign, which breaks the string order.
  .refine((timestamp) => /^\d{4}-/.test(timestamp), 'Expected a UTC year from 0000 to 9999')
  .meta({ format: 'date-time' });

/** SQLite's text functions stop at NUL, and UTF-8 cannot encode a lone surrogate. */
const STORABLE_TEXT_PATTERN = /^[^\0\uD800-\uDFFF]*$/u;
/** NFC composes at most four code points, of up to two code units each, into one. */
const MAX_CODE_UNITS_PER_CHARACTER = 8;

/** Trimmed, NFC-normalized text. Length counts code points, so an emoji is one character. */
export function createTextSchema(minimum: number, maximum: number): z.ZodString {
  // Normalization is quadratic in a run of combining marks, so text that cannot fit skips it.
  const normalizeText = (text: string): string =>
    text.length > maximum * MAX_CODE_UNITS_PER_CHARACTER ? text : text.normalize('NFC');
  return z
    .string()
    .trim()
    .overwrite(normalizeText)
    .check(({ issues, value: input }) => {
      const length = countCharacters(input);
      if (length < minimum) {
        issues.push({ code: 'too_small', inclusive: true, input, minimum, origin: 'string' });
      } else if (length > maximum) {
        issues.push({ code: 'too_big', inclusive: true, input, maximum, origin: 'string' });
      }
    })
    .refine((text) => STORABLE_TEXT_PATTERN.test(text), 'Expected no NUL and no lone surrogate')
    .meta({ minLength: minimum, maxLength: maximum });
}

export function countCharacters(text: string): number {
  return Array.from(text).length;
}

const DEFAULT_PAGE_SIZE = 200;
export const MAX_PAGE_SIZE = 1000;

export const pageQuerySchema = z.object({
  after: z.string().max(200).optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(DEFAULT_PAGE_SIZE),
});
export type PageQuery = z.output<typeof pageQuerySchema>;

const nextPageCursorSchema = z
  .string()
  .nullable()
  .meta({ id: 'NextPageCursor', description: 'Pass it as `after`. Null on the last page.' });

export interface Page<Item> {
  items: Item[];
  next: z.output<typeof nextPageCursorSchema>;
}

export function createPageSchema<Item>(itemSchema: z.core.$ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(itemSchema), next: nextPageCursorSchema });
}
