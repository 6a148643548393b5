import { createI18n } from '@translations/index';

import { createConfiguredBaseMap } from '../baseMap';

function createBaseMap(config, locale = 'en') {
  return createConfiguredBaseMap({
    colorScheme: 'dark',
    config: { map_style_url: null, mapbox_token: null, ...config },
    t: createI18n(locale).t,
  });
}

describe('createConfiguredBaseMap', () => {
  it('requests nothing without a token or a style URL', () => {
    const { style, styleUrl } = createBaseMap({});

    expect(style.sources).toEqual({});
    expect(styleUrl).toBeUndefined();
  });

  it('uses Mapbox raster tiles with a token', () => {
    expect(createBaseMap({ mapbox_token: 'pk.test' }).style.sources.mapbox.tiles).toEqual([
      'https://api.mapbox.com/styles/v1/mapbox/dark-v11/tiles/512/{z}/{x}/{y}{ratio}?access_token=pk.test',
    ]);
  });

  it('prefers the style URL to Mapbox', () => {
    const url = 'https://maps.example/style.json';
    const { style, styleUrl } = createBaseMap({ map_style_url: url, mapbox_token: 'pk.test' });

    expect(styleUrl).toBe(url);
    expect(style.sources).toEqual({});
  });

  it('translates the attribution', () => {
    const { style } = createBaseMap({ mapbox_token: 'pk.test' }, 'tr');

    expect(style.sources.mapbox.attribution).toContain('Bu haritayı iyileştir');
  });
});
