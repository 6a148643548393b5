import { gpx, kml } from '@tmcw/togeojson';
import { DOMParser, onErrorStopParsing, type Document, type Element } from '@xmldom/xmldom';

import type { SkipCause } from '@domain/layers';

import { isDecimalNumber } from './degrees';
import {
  checkItemCount,
  createMalformedError,
  type SourceFile,
  type SourceItem,
} from './sourceItems';

const FEATURE_TAGS = ['Placemark', 'rte', 'trk', 'wpt'];
const FEATURE_TAG_PATTERN = new RegExp(String.raw`<(${FEATURE_TAGS.join('|')})[\s/>]`, 'g');
const CAUSE_BY_UNSUPPORTED_TAG = new Map<string, SkipCause>([
  ['GroundOverlay', 'image_overlay'],
  ['NetworkLink', 'network_link'],
  ['PhotoOverlay', 'image_overlay'],
]);

function parseDocument(text: string): Document {
  try {
    return new DOMParser({ locator: false, onError: onErrorStopParsing }).parseFromString(
      text.trim(),
      'text/xml',
    );
  } catch {
    throw createMalformedError('well-formed XML');
  }
}

/** KML separates positions by white space, but Google Earth also accepts it around a comma. */
function splitKmlPositions({ textContent }: Element): string[] {
  return (textContent ?? '')
    .replaceAll(/\s+/g, ' ')
    .replaceAll(/ ?, ?/g, ',')
    .split(' ')
    .filter(Boolean);
}

/** The positions that `element` itself holds, each as its unparsed numbers. */
function listPositionTexts(element: Element): string[][] {
  switch (element.localName) {
    case 'coord':
      return [(element.textContent ?? '').trim()].filter(Boolean).map((text) => text.split(/\s+/));
    case 'coordinates':
      return splitKmlPositions(element).map((position) => position.split(','));
    case 'rtept':
    case 'trkpt':
    case 'wpt':
      return [['lon', 'lat'].map((name) => (element.getAttribute(name) ?? '').trim())];
    default:
      return [];
  }
}

function isValidPosition(numberTexts: string[]): boolean {
  return [2, 3].includes(numberTexts.length) && numberTexts.every(isDecimalNumber);
}

/** togeojson drops or truncates what it cannot read, so each element is validated and converted alone. */
function parseElement(xmlDocument: Document, element: Element, row: number): SourceItem {
  const cause = CAUSE_BY_UNSUPPORTED_TAG.get(element.tagName);
  if (cause) {
    return { cause, row };
  }
  const container = xmlDocument.createElement('container');
  container.appendChild(element.cloneNode(true));
  const descendants = [...container.getElementsByTagName('*')];
  if (!descendants.flatMap(listPositionTexts).every(isValidPosition)) {
    return { cause: 'invalid_coordinate', row };
  }
  for (const coordinates of descendants.filter(({ tagName }) => tagName === 'coordinates')) {
    coordinates.textContent = splitKmlPositions(coordinates).join(' ');
  }
  const featureDocument = xmlDocument.implementation.createDocument(null, '');
  featureDocument.appendChild(container);
  const [feature] = (element.tagName === 'Placemark' ? kml(featureDocument) : gpx(featureDocument))
    .features;
  const name: unknown = feature?.properties?.name;
  return { geometry: feature?.geometry, label: typeof name === 'string' ? name : '', row };
}

/** Reads GPX and KML documents, numbering their features consecutively. */
export function readXml(texts: string[]): SourceFile {
  // Counted in the text, because building the DOM of an oversized file takes seconds.
  checkItemCount(texts.flatMap((text) => text.match(FEATURE_TAG_PATTERN) ?? []).length);
  const items: SourceItem[] = [];
  for (const text of texts) {
    const xmlDocument = parseDocument(text);
    for (const element of xmlDocument.getElementsByTagName('*')) {
      if (FEATURE_TAGS.includes(element.tagName) || CAUSE_BY_UNSUPPORTED_TAG.has(element.tagName)) {
        items.push(parseElement(xmlDocument, element, items.length + 1));
      }
    }
  }
  return { items };
}
