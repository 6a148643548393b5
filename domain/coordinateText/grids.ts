import Utm from 'geodesy/utm.js';
import { forward as formatMgrs, inverse as getMgrsBounds, toPoint as getMgrsCenter } from 'mgrs';

import { fromGeoJsonPosition, type GeoJsonPosition } from '../geo';
import { createFailure, validatePoint, type ParsedCoordinates } from './result';

/** Captures the zone, the band, the easting and the northing. */
const UTM_PATTERN =
  /^(?:UTM:? ?)?(?:ZONE )?(\d\d?)(?: ?([A-Z])[ ,]*|[ ,]+)(?:[ED]:? ?)?(\d{6,7}(?:[.,]\d{1,3})?)(?: ?M)?(?: ?[ED])?[ ,;/]+(?:[NK]:? ?)?(\d{1,8}(?:[.,]\d{1,3})?)(?: ?M)?(?: ?[NK])?$/;
/** Captures the zone, the band, the 100 km square and one or two groups of digits. */
const MGRS_PATTERN = /^(?:MGRS:? ?)?(\d\d?) ?([A-Z]) ?([A-Z]{2}) ?(\d+)(?: (\d+))?$/;

const BAND_LETTERS = 'CDEFGHJKLMNPQRSTUVWX';
const BAND_HEIGHT_DEGREES = 8;
const BAND_TOLERANCE_DEGREES = 0.01;
const MIN_UTM_LATITUDE = -80;
const MAX_UTM_LATITUDE = 84;
/** From a 1 km square to a 1 m square. */
const MGRS_DIGIT_COUNTS = new Set([4, 6, 8, 10]);

function isInBand(latitude: number, band: string): boolean {
  const south = MIN_UTM_LATITUDE + BAND_LETTERS.indexOf(band) * BAND_HEIGHT_DEGREES;
  const north = band === 'X' ? MAX_UTM_LATITUDE : south + BAND_HEIGHT_DEGREES;
  return latitude >= south - BAND_TOLERANCE_DEGREES && latitude <= north + BAND_TOLERANCE_DEGREES;
}

function parseMeters(text: string): number {
  return Number(text.replace(',', '.'));
}

/**
 * The letter is a latitude band, so 35S lies between 32° and 40° north. N is also accepted as the
 * hemisphere, since both readings give the same point. Returns null if `text` is not UTM.
 */
export function parseUtm(text: string): null | ParsedCoordinates {
  const [, zone, band, easting, northing] = UTM_PATTERN.exec(text.toUpperCase()) ?? [];
  if (easting === undefined || northing === undefined) {
    return null;
  }
  if (band === undefined) {
    return createFailure('missing_band');
  }
  if (!BAND_LETTERS.includes(band)) {
    return createFailure('invalid_grid');
  }
  try {
    const hemisphere = band >= 'N' ? 'N' : 'S';
    const utm = new Utm(Number(zone), hemisphere, parseMeters(easting), parseMeters(northing));
    const { lat, lon } = utm.toLatLon();
    return band === 'N' || isInBand(lat, band)
      ? validatePoint({ lat, lng: lon })
      : createFailure('band_mismatch');
  } catch {
    return createFailure('invalid_grid');
  }
}

/** The library also converts a square that its zone and band do not contain, to a point elsewhere. */
function isInSquare(reference: string, squareId: string): boolean {
  const [west, south, east, north] = getMgrsBounds(reference);
  const corners: GeoJsonPosition[] = [
    [west, south],
    [west, north],
    [east, south],
    [east, north],
  ];
  return corners.some(
    (corner) => formatMgrs(corner, 0).padStart(squareId.length, '0') === squareId,
  );
}

/** Gives the center of the referenced square. Returns null if `text` is not MGRS. */
export function parseMgrs(text: string): null | ParsedCoordinates {
  const [, zone, band = '', square = '', firstGroup = '', secondGroup = ''] =
    MGRS_PATTERN.exec(text.toUpperCase()) ?? [];
  if (zone === undefined) {
    return null;
  }
  const digits = firstGroup + secondGroup;
  const hasUnequalGroups = secondGroup !== '' && firstGroup.length !== secondGroup.length;
  if (hasUnequalGroups || !MGRS_DIGIT_COUNTS.has(digits.length)) {
    return createFailure('uneven_digits');
  }
  const squareId = zone.padStart(2, '0') + band + square;
  const reference = squareId + digits;
  try {
    return isInSquare(reference, squareId)
      ? validatePoint(fromGeoJsonPosition(getMgrsCenter(reference)))
      : createFailure('invalid_grid');
  } catch {
    return createFailure('invalid_grid');
  }
}
