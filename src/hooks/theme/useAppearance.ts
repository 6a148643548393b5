import { createContext, useContext } from 'react';

import { COLORS_BY_SCHEME, type ColorScheme, type ThemeColors } from '@/assets/theme/colors';

interface Theme {
  colors: ThemeColors;
  colorScheme: ColorScheme;
}

export const ColorSchemeContext = createContext<ColorScheme>('dark');

export function useAppearance(): Theme {
  const colorScheme = useContext(ColorSchemeContext);
  return { colors: COLORS_BY_SCHEME[colorScheme], colorScheme };
}
