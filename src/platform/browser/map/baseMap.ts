import type { TFunction } from 'i18next';
import type { RasterSourceSpecification, StyleSpecification } from 'maplibre-gl';

import { createPlainStyle, getStyleUrl, type MapStyleOptions } from '../../shared/mapStyle';

/** What is drawn under the app's sources. */
export interface BaseMap {
  hasMapboxLogo?: boolean;
  style: StyleSpecification;
  /** Replaces `style` once it has loaded. */
  styleUrl?: string;
}

export interface BaseMapOptions extends MapStyleOptions {
  t: TFunction;
}

export type BaseMapFactory = (options: BaseMapOptions) => BaseMap;

const MAPBOX_STYLE_PREFIX = 'mapbox://styles/';

export function createConfiguredBaseMap(options: BaseMapOptions): BaseMap {
  const style = createPlainStyle(options.colorScheme);
  const styleUrl = getStyleUrl(options);
  if (!styleUrl.startsWith(MAPBOX_STYLE_PREFIX)) {
    return { style, styleUrl };
  }
  const token = options.config.mapbox_token;
  if (token === null) {
    return { style };
  }
  const styleId = styleUrl.slice(MAPBOX_STYLE_PREFIX.length);
  return {
    hasMapboxLogo: true,
    style: {
      ...style,
      layers: [...style.layers, { id: 'mapbox', source: 'mapbox', type: 'raster' }],
      sources: { mapbox: createMapboxSource(styleId, token, options.t) },
    },
  };
}

export function createOpenStreetMapLink(t: TFunction): string {
  return createLink('https://www.openstreetmap.org/copyright', t('mapAttribution.openStreetMap'));
}

function createLink(url: string, label: string): string {
  return `<a href="${url}" target="_blank" rel="noreferrer">${label}</a>`;
}

function createMapboxSource(
  styleId: string,
  token: string,
  t: TFunction,
): RasterSourceSpecification {
  const query = new URLSearchParams({ access_token: token }).toString();
  return {
    attribution: [
      createLink('https://www.mapbox.com/about/maps', '© Mapbox'),
      createOpenStreetMapLink(t),
      createLink('https://apps.mapbox.com/feedback/', t('mapAttribution.improveMap')),
    ].join(' '),
    tiles: [`https://api.mapbox.com/styles/v1/${styleId}/tiles/512/{z}/{x}/{y}{ratio}?${query}`],
    tileSize: 512,
    type: 'raster',
  };
}
