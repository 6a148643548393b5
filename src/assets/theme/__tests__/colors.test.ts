import { MAP_BACKGROUND_COLORS } from '@/platform/shared/mapStyle';

import { COLORS_BY_SCHEME } from '../colors';
import { TEAM_COLORS } from '../teamColors';

const MIN_TEXT_CONTRAST = 4.5;
const TONES = ['accent', 'danger', 'neutral', 'success', 'warning'] as const;

function getChannel(color: string, index: number) {
  return Number.parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
}

/** The WCAG relative luminance of `color` under the translucent `overlay`. */
function getLuminance(color: string, overlay = '#00000000') {
  const alpha = getChannel(overlay, 3);
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = getChannel(overlay, index) * alpha + getChannel(color, index) * (1 - alpha);
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

function getContrast(foreground: string, background: string, overlay?: string) {
  const luminances = [getLuminance(foreground), getLuminance(background, overlay)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(COLORS_BY_SCHEME))('%s theme', (_scheme, colors) => {
  describe.each(['page', 'card'] as const)('on %s', (surface) => {
    test.each(['text', 'mutedText', ...TONES] as const)('%s has enough contrast', (token) => {
      expect(getContrast(colors[token], colors[surface])).toBeGreaterThan(MIN_TEXT_CONTRAST);
    });

    test.each(TONES)('%s has enough contrast over its tint', (tone) => {
      expect(getContrast(colors[tone], colors[surface], colors.tint[tone])).toBeGreaterThan(
        MIN_TEXT_CONTRAST,
      );
    });

    test('controlBorder has a contrast above 3', () => {
      expect(getContrast(colors.controlBorder, colors[surface])).toBeGreaterThan(3);
    });
  });

  test.each(['accentFill', 'dangerFill'] as const)('onFill has enough contrast on %s', (fill) => {
    expect(getContrast(colors.onFill, colors[fill])).toBeGreaterThan(MIN_TEXT_CONTRAST);
  });
});

describe.each(TEAM_COLORS)('team color $name', ({ value }) => {
  test.each(Object.entries(MAP_BACKGROUND_COLORS))(
    'has a contrast above 3 on the %s map',
    (_scheme, background) => {
      expect(getContrast(value, background)).toBeGreaterThan(3);
    },
  );

  test('is too saturated to be mistaken for the stale grey', () => {
    const channels = [0, 1, 2].map((index) => getChannel(value, index));
    expect(Math.max(...channels) - Math.min(...channels)).toBeGreaterThan(0.5);
  });
});
