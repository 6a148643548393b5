import { parseUrl } from 'query-string';

import { parseDegrees } from './degrees';
import { createFailure, type ParsedCoordinates } from './result';

interface MapLink {
  /** The host and path, or a geo: URI without its query. Percent-decoded. */
  address: string;
  fragment: string;
  getParameter: (name: string) => string;
}

/**
 * Lists the parts of a link that may hold "latitude,longitude", pins first. A link with a route or
 * with search text never yields its viewport, which can be far from the location that it names.
 */
type ListPointTexts = (link: MapLink) => string[];

const LINK_PATTERN = /\b(?:geo: ?|https?:\/\/|(?:[a-z]{1,20}\.){1,3}[a-z]{2,6}\/)(?:, |\S)+/i;
const SHORT_LINK_PATTERN =
  /\b(?:goo\.gl|g\.co|share\.google|maps\.apple\/p|(?:osm|openstreetmap)\.org\/go|(?:maps|harita)\/-)\//i;

/** Joins the capture groups of the last match with a comma. */
function findLastPair(text: string, pattern: RegExp): string {
  return [...text.matchAll(pattern)].pop()?.slice(1).join(',') ?? '';
}

/** Turns "lng,lat" or "lng,lat,style" into "lat,lng". */
function reversePair(text: string): string {
  return text.split(',').slice(0, 2).reverse().join(',');
}

/** Turns "loc:41.1,28.9(Gate)" into "41.1,28.9". */
function stripLabel(text: string): string {
  return text.replaceAll(/^loc:|\(.*/g, '');
}

const listGeoUriPoints: ListPointTexts = ({ address, getParameter }) => {
  const pair = findLastPair(address, /^geo: ?([^,]+),([^,;]+)/gi);
  // "geo:0,0?q=…" is the convention for a URI whose location is in its query.
  return [stripLabel(getParameter('q')), /[1-9]/.test(pair) ? pair : ''];
};

const listGooglePoints: ListPointTexts = ({ address, getParameter }) => {
  if (address.includes('/maps/dir/') || getParameter('daddr') !== '') {
    return [
      getParameter('destination'),
      getParameter('daddr'),
      findLastPair(address, /\/([^/@]+)\/?(?:@.*)?$/g),
      // "!1m" starts each stop, so a pair before one is not the destination's.
      reversePair(findLastPair(address, /!2m2!1d([\d.-]+)!2d([\d.-]+)(?=!|$)(?!.*!1m)/g)),
    ];
  }
  const searchText =
    findLastPair(address, /\/(?:place|search)\/([^/@]+)/g) ||
    stripLabel(getParameter('q')) ||
    getParameter('query');
  const viewport =
    ['viewpoint', 'll', 'center'].map(getParameter).find(Boolean) ??
    findLastPair(address, /@([\d.-]+),([\d.-]+)/g);
  return [findLastPair(address, /!3d([\d.-]+)!4d([\d.-]+)/g), searchText || viewport];
};

const listApplePoints: ListPointTexts = ({ getParameter }) => {
  const destination = getParameter('destination') || getParameter('daddr');
  if (destination !== '') {
    return [destination];
  }
  // With `ll`, `q` is only the pin's label.
  const searchText = getParameter('q') || getParameter('query');
  return [getParameter('coordinate'), getParameter('ll'), searchText || getParameter('center')];
};

const listOpenStreetMapPoints: ListPointTexts = ({ fragment, getParameter }) => {
  if (getParameter('to') !== '') {
    return [getParameter('to')];
  }
  if (getParameter('route') !== '') {
    return getParameter('route').split(';').slice(-1);
  }
  return [
    `${getParameter('mlat')},${getParameter('mlon')}`,
    `${getParameter('lat')},${getParameter('lon')}`,
    getParameter('query') || findLastPair(fragment, /map=[\d.]+\/([\d.-]+)\/([\d.-]+)/g),
  ];
};

/** Yandex puts the longitude first, except in a route and in search text. */
const listYandexPoints: ListPointTexts = ({ getParameter }) => {
  if (getParameter('rtext') !== '') {
    return getParameter('rtext').split('~').slice(-1);
  }
  return [
    reversePair(getParameter('whatshere[point]')),
    reversePair(getParameter('poi[point]')),
    ...getParameter('pt').split('~').map(reversePair),
    getParameter('text') || reversePair(getParameter('ll')),
  ];
};

const PROVIDERS: readonly { listPointTexts: ListPointTexts; pattern: RegExp }[] = [
  { listPointTexts: listGeoUriPoints, pattern: /^geo:/i },
  { listPointTexts: listGooglePoints, pattern: /^(?:\w+\.)?google\./i },
  { listPointTexts: listApplePoints, pattern: /^maps\.apple\b/i },
  { listPointTexts: listOpenStreetMapPoints, pattern: /^(?:www\.)?(?:openstreetmap|osm)\.org/i },
  { listPointTexts: listYandexPoints, pattern: /^(?:\w+\.)?yandex\./i },
];

/** Returns null if the path's percent-encoding is malformed. */
function splitLink(linkText: string): MapLink | null {
  const { fragmentIdentifier, query, url } = parseUrl(linkText, { parseFragmentIdentifier: true });
  try {
    return {
      address: decodeURIComponent(url.replace(/^https?:\/\//i, '').replaceAll('+', ' ')),
      fragment: fragmentIdentifier ?? '',
      getParameter: (name) => [query[name]].flat()[0] ?? '',
    };
  } catch {
    return null;
  }
}

function listLinkPoints(link: MapLink): string[] {
  return PROVIDERS.find(({ pattern }) => pattern.test(link.address))?.listPointTexts(link) ?? [];
}

/** Reads the link's own text and never requests it. Returns null if `text` contains no link. */
export function parseLink(text: string): null | ParsedCoordinates {
  const linkText = LINK_PATTERN.exec(text)?.[0];
  if (linkText === undefined) {
    return null;
  }
  if (SHORT_LINK_PATTERN.test(linkText)) {
    return createFailure('short_link');
  }
  const link = splitLink(linkText);
  const pointTexts = link ? listLinkPoints(link) : [];
  // In a link, "41,28" is a pair and never one number with a decimal comma.
  const results = pointTexts.map((pair) => parseDegrees(pair.replace(/^(-?\d+),(\d+)$/, '$1 $2')));
  return results.find(({ error }) => error === null) ?? createFailure('link_without_point');
}
