import Dms from 'geodesy/dms.js';

import { createFailure, validatePoint, type ParsedCoordinates } from './result';

interface Angle {
  /** Degrees, then minutes and seconds if given. Unsigned. */
  components: string[];
  /** N, S, E, W or an empty string. */
  direction: string;
  hasDegreeSign: boolean;
  isDirectionFirst: boolean;
  isNegative: boolean;
}

const MAX_PAIR_LENGTH = 100;

const REPLACEMENTS: readonly [RegExp, string][] = [
  [/^(?:LAT|LATITUDE|ENLEM)\b[:= ]*(.+)\b(?:LNG|LONG?|LONGITUDE|BOYLAM)\b[:= ]*/, '$1 '],
  [/[()[\]:]/g, ' '],
  [/[\u2212\u2013]/g, '-'],
  [/ ?[°º˚]/g, '°'],
  [/[′’‘´`]/g, "'"],
  [/[″”“]|''/g, '"'],
  [/NORTH|KUZEY|K/g, 'N'],
  [/EAST|DO[GĞ]U|D/g, 'E'],
  [/SOUTH|G[UÜ]NEY|G/g, 'S'],
  [/WEST|BATI|B/g, 'W'],
  [/([NSEW])(?: - |-)(?=\d.*[NSEW]$)/, '$1 '],
];

const TOKEN_PATTERN = /[+-]?\d+(?:\.\d+)?[°'"]?|\S/g;
/** Only the last component of an angle can have a fraction. */
const ANGLE_PATTERN =
  /^(?:([NSEW]) )?([+-]?)([\d.]+°?|\d+°? [\d.]+'?|\d+°? \d+'? [\d.]+"?)(?: ([NSEW]))?$/;
/** "41,28" can be a pair or one number, and "41,5,28" can be either of two pairs. */
const AMBIGUOUS_COMMA_PATTERN = /^[+-]?\d+(?:,\d+){1,2}$/;

function normalizeSymbols(text: string): string {
  let normalizedText = text.toUpperCase();
  for (const [pattern, replacement] of REPLACEMENTS) {
    normalizedText = normalizedText.replace(pattern, replacement);
  }
  return normalizedText.trim();
}

function splitTokens(text: string): string[] {
  const textWithPoints = text.includes('.') ? text : text.replaceAll(/(\d+),(\d+)/g, '$1.$2');
  return textWithPoints.match(TOKEN_PATTERN) ?? [];
}

function matchAngle(text: string): Angle | null {
  const [, prefix = '', sign, magnitude, suffix = ''] = ANGLE_PATTERN.exec(text) ?? [];
  if (magnitude === undefined || (prefix !== '' && suffix !== '')) {
    return null;
  }
  return {
    components: magnitude.replaceAll(/[°'"]/g, '').split(' '),
    direction: prefix + suffix,
    hasDegreeSign: magnitude.includes('°'),
    isDirectionFirst: prefix !== '',
    isNegative: sign === '-',
  };
}

/** Direction letters, a degree sign or equal lengths must mark where the second angle starts. */
function isPair(first: Angle, second: Angle): boolean {
  if (first.direction === '' && second.direction === '') {
    return second.hasDegreeSign || first.components.length === second.components.length;
  }
  return (
    first.direction !== '' &&
    second.direction !== '' &&
    first.isDirectionFirst === second.isDirectionFirst
  );
}

function findAnglePair(tokens: readonly string[]): [Angle, Angle] | null {
  for (let index = 1; index < tokens.length; index += 1) {
    const firstText = tokens.slice(0, index).join(' ');
    const secondText = tokens.slice(index).join(' ');
    const first = matchAngle(firstText);
    const second = matchAngle(secondText.replace(/^[,;/] /, ''));
    if (first && second && isPair(first, second)) {
      return [first, second];
    }
  }
  return null;
}

function hasValidMinutes({ components: [, minutes = '0', seconds = '0'] }: Angle): boolean {
  // Map apps round 59.96" up to 60.0" without carrying.
  return Number(minutes) < 60 && Number(seconds) <= 60;
}

function isLongitude({ direction }: Angle): boolean {
  return direction === 'E' || direction === 'W';
}

function hasConflictingDirections(first: Angle, second: Angle): boolean {
  return (
    first.direction !== '' &&
    (first.isNegative || second.isNegative || isLongitude(first) === isLongitude(second))
  );
}

function toDecimalDegrees({ components, direction, isNegative }: Angle): number {
  return Dms.parse(`${isNegative ? '-' : ''}${components.join(' ')}${direction}`);
}

/** Decimal degrees, DM or DMS. Latitude comes first unless direction letters say otherwise. */
export function parseDegrees(text: string): ParsedCoordinates {
  if (text.length > MAX_PAIR_LENGTH) {
    return createFailure('invalid_format');
  }
  const normalizedText = normalizeSymbols(text);
  if (AMBIGUOUS_COMMA_PATTERN.test(normalizedText)) {
    return createFailure('ambiguous_comma');
  }
  const pair = findAnglePair(splitTokens(normalizedText));
  if (pair === null) {
    return createFailure('invalid_format');
  }
  const [first, second] = pair;
  if (!hasValidMinutes(first) || !hasValidMinutes(second)) {
    return createFailure('invalid_minutes');
  }
  if (hasConflictingDirections(first, second)) {
    return createFailure('conflicting_directions');
  }
  const [latitude, longitude] = isLongitude(first) ? [second, first] : pair;
  return validatePoint({ lat: toDecimalDegrees(latitude), lng: toDecimalDegrees(longitude) });
}
