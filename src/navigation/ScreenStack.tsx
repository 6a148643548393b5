import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { ScreenVisibilityContext } from '@/hooks/navigation/useIsScreenVisible';

import type { ScreenEntry } from './screenEntry';

type Props = { screens: readonly ScreenEntry[] };

const Stack = createNativeStackNavigator();

function ScreenVisibilityProvider({ children }: { children: ReactNode }): ReactElement {
  return <ScreenVisibilityContext value={useIsFocused()}>{children}</ScreenVisibilityContext>;
}

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenVisibilityProvider>{children}</ScreenVisibilityProvider>;
}

export function ScreenStack({ screens }: Props): ReactElement {
  return (
    <Stack.Navigator screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      {screens.map(({ component, name }) => (
        <Stack.Screen component={component as ComponentType} key={name} name={name} />
      ))}
    </Stack.Navigator>
  );
}
