import { useIsFocused } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType, ReactElement, ReactNode } from 'react';

import { RenderBoundary } from '@/components/templates/RenderBoundary';
import { ScreenVisibilityContext } from '@/hooks/navigation/useIsScreenVisible';

import type { ScreenEntry } from './screenEntry';

type Props = { screens: readonly ScreenEntry[] };

const Stack = createNativeStackNavigator();

function ScreenContainer({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScreenVisibilityContext value={useIsFocused()}>
      <RenderBoundary>{children}</RenderBoundary>
    </ScreenVisibilityContext>
  );
}

function renderScreenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ScreenContainer>{children}</ScreenContainer>;
}

/** The map can open another row in the screen that is showing, which must not keep its state. */
function renderRowScreenLayout({
  children,
  route,
}: {
  children: ReactNode;
  route: { params?: object };
}): ReactElement {
  return <ScreenContainer key={JSON.stringify(route.params)}>{children}</ScreenContainer>;
}

export function ScreenStack({ screens }: Props): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {screens.map(({ component, name, path }) => (
        <Stack.Screen
          component={component as ComponentType}
          key={name}
          layout={path.includes(':') ? renderRowScreenLayout : renderScreenLayout}
          name={name}
        />
      ))}
    </Stack.Navigator>
  );
}
