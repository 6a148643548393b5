import { latitudeSchema, longitudeSchema } from './fields';
import type { Coordinates } from './geo';

export type ParsedCoordinates =
  | { coordinates: Coordinates; error: null }
  | { coordinates: null; error: 'invalid_format' | 'out_of_range' };

const MAX_TEXT_LENGTH = 100;

/** Each captures the latitude, then the longitude. */
const PAIR_PATTERNS = [
  // Decimal points: "41.0082, 28.9784"
  /^([+-]?\d+(?:\.\d+)?)(?: ?[,;] ?| )([+-]?\d+(?:\.\d+)?)$/,
  // Decimal commas: "41,0082; 28,9784"
  /^([+-]?\d+,\d+)(?: ?[,;] ?| )([+-]?\d+,\d+)$/,
];

/** "41,28" can be a pair, or one number with a decimal comma. */
const AMBIGUOUS_PATTERN = /^[+-]?\d+,\d+$/;

function matchPair(text: string): string[] {
  const normalizedText = text
    .replace(/\u2212/g, '-')
    .replace(/[\s()°]+/g, ' ')
    .trim();
  if (normalizedText.length > MAX_TEXT_LENGTH || AMBIGUOUS_PATTERN.test(normalizedText)) {
    return [];
  }
  return PAIR_PATTERNS.flatMap((pattern) => pattern.exec(normalizedText)?.slice(1) ?? []);
}

/** Parses typed or pasted decimal degrees, latitude first. */
export function parseCoordinates(text: string): ParsedCoordinates {
  const [lat, lng] = matchPair(text).map((degrees) => Number(degrees.replace(',', '.')));
  if (lat === undefined || lng === undefined) {
    return { coordinates: null, error: 'invalid_format' };
  }
  return latitudeSchema.safeParse(lat).success && longitudeSchema.safeParse(lng).success
    ? { coordinates: { lat, lng }, error: null }
    : { coordinates: null, error: 'out_of_range' };
}
