import type { ReactElement, ReactNode } from 'react';
import { StatusBar } from 'react-native';

import type { ColorScheme } from '@/assets/theme/colors';
import { ColorSchemeContext } from '@/hooks/theme/useAppearance';

type Props = {
  children: ReactNode;
  colorScheme: ColorScheme;
};

export function ColorSchemeProvider({ children, colorScheme }: Props): ReactElement {
  return (
    <ColorSchemeContext value={colorScheme}>
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </ColorSchemeContext>
  );
}
