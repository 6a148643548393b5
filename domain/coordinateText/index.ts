import { parseDegrees } from './degrees';
import { parseMgrs, parseUtm } from './grids';
import { parseLink } from './links';
import { createFailure, type ParsedCoordinates } from './result';

const MAX_TEXT_LENGTH = 4000;

/** Parses a typed or pasted point: degrees, UTM, MGRS, a geo: URI or a map link. All are WGS 84. */
export function parseCoordinates(text: string): ParsedCoordinates {
  if (text.length > MAX_TEXT_LENGTH) {
    return createFailure('invalid_format');
  }
  // Text copied from a page can hold zero-width spaces and direction marks.
  const line = text.replaceAll(/[\s\u200B\u200E\u200F\u202A-\u202E]+/g, ' ').trim();
  return parseLink(line) ?? parseUtm(line) ?? parseMgrs(line) ?? parseDegrees(line);
}
