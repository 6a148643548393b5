export type ColorScheme = 'dark' | 'light';

/** The meaning of a color. `colors[tone]` is its text shade, `colors.tint[tone]` its faint fill. */
export type Tone = 'accent' | 'danger' | 'neutral' | 'success' | 'warning';

/** The tokens that text and icons may use. */
export type ForegroundColor = 'mutedText' | 'onFill' | 'text' | Tone;

export interface ThemeColors extends Record<Tone, string> {
  /** A background for `onFill` text. */
  accentFill: string;
  /** For lines and map shapes, not for text. */
  accentMark: string;
  card: string;
  /** The outline of inputs and secondary buttons: 3:1 against `page` and `card`. */
  controlBorder: string;
  dangerFill: string;
  dangerMark: string;
  line: string;
  mutedText: string;
  onFill: string;
  page: string;
  scrim: string;
  /** The marker of a unit whose position is old or not shared. */
  stale: string;
  text: string;
  tint: Record<Tone, string>;
}

export const COLORS_BY_SCHEME: Record<ColorScheme, ThemeColors> = {
  dark: {
    accent: '#8CA3F5',
    accentFill: '#4A68DC',
    accentMark: '#5C7AEA',
    card: '#16213E',
    controlBorder: '#63738D',
    danger: '#FF7A8F',
    dangerFill: '#D92D20',
    dangerMark: '#E94560',
    line: '#2C3E50',
    mutedText: '#B0BEC5',
    neutral: '#B0BEC5',
    onFill: '#FFFFFF',
    page: '#1A1A2E',
    scrim: '#05060FB3',
    stale: '#7B8794',
    success: '#34D399',
    text: '#FFFFFF',
    tint: {
      accent: '#8CA3F524',
      danger: '#FF7A8F24',
      neutral: '#B0BEC524',
      success: '#34D39924',
      warning: '#FBBF2424',
    },
    warning: '#FBBF24',
  },
  light: {
    accent: '#0F3460',
    accentFill: '#0F3460',
    accentMark: '#0F3460',
    card: '#FFFFFF',
    controlBorder: '#838C9C',
    danger: '#B42318',
    dangerFill: '#D92D20',
    dangerMark: '#E94560',
    line: '#E0E0E0',
    mutedText: '#5B677B',
    neutral: '#4B566A',
    onFill: '#FFFFFF',
    page: '#F9F7FF',
    scrim: '#14193880',
    stale: '#7B8794',
    success: '#05603A',
    text: '#141938',
    tint: {
      accent: '#4A68DC14',
      danger: '#E9456014',
      neutral: '#5B677B14',
      success: '#34D39924',
      warning: '#FBBF242E',
    },
    warning: '#93370D',
  },
};
