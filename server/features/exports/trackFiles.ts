import XmlBuilder from 'fast-xml-builder';
import type { Feature, MultiLineString } from 'geojson';

import { toGeoJsonPosition } from '@domain/geo';

import type { Track } from './tracks';
import type { ExportHeader, TrackPoint } from './types';

/** About 1 cm. Fixed notation, because xsd:decimal has no exponent. */
const GPX_DECIMAL_COUNT = 7;
/** XML 1.0 cannot represent most of these, even as character references. */
const NON_XML_PATTERN = /[\p{Cc}\uFFFE\uFFFF]/gu;

function toGeoJsonFeature({ memberId, name, segments }: Track): Feature<MultiLineString> {
  // RFC 7946 requires two positions in a line.
  const lines = segments.map((points) => (points.length === 1 ? [...points, ...points] : points));
  return {
    geometry: {
      coordinates: lines.map((points) => points.map(toGeoJsonPosition)),
      type: 'MultiLineString',
    },
    properties: {
      member_id: memberId,
      name,
      times: lines.map((points) => points.map(({ recorded_at }) => recorded_at)),
    },
    type: 'Feature',
  };
}

export function renderGeoJson(tracks: readonly Track[]): string {
  return JSON.stringify({ features: tracks.map(toGeoJsonFeature), type: 'FeatureCollection' });
}

function toXmlText(text: string): string {
  return text.replaceAll(NON_XML_PATTERN, ' ');
}

function toGpxPoint({ lat, lng, recorded_at }: TrackPoint): object {
  const longitude = lng.toFixed(GPX_DECIMAL_COUNT);
  return {
    '@_lat': lat.toFixed(GPX_DECIMAL_COUNT),
    // The schema's range includes -180 and excludes 180.
    '@_lon': Number(longitude) === 180 ? `-${longitude}` : longitude,
    time: recorded_at,
  };
}

/** GPX 1.1. The schema prescribes the order of the elements, and so of the keys. */
export function renderGpx(
  { exportedAt, operation }: ExportHeader,
  tracks: readonly Track[],
): string {
  return new XmlBuilder({ ignoreAttributes: false }).build({
    '?xml': { '@_version': '1.0' },
    gpx: {
      '@_creator': 'Kerteriz',
      '@_version': '1.1',
      '@_xmlns': 'http://www.topografix.com/GPX/1/1',
      metadata: { name: toXmlText(operation.title), time: exportedAt },
      trk: tracks.map(({ name, segments }) => ({
        name: toXmlText(name),
        trkseg: segments.map((points) => ({ trkpt: points.map(toGpxPoint) })),
      })),
    },
  });
}
