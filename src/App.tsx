import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ColorSchemeProvider } from '@/components/templates/ColorSchemeProvider';
import { RenderBoundary } from '@/components/templates/RenderBoundary';
import { useSessionQueryClient } from '@/hooks/requests/useSessionQueryClient';
import { RuntimeContext } from '@/hooks/runtime/useRuntime';
import { usePreferences } from '@/hooks/session/usePreferences';
import { RootNavigator } from '@/navigation/RootNavigator';
import type { Runtime } from '@/runtime/types';

type Props = { runtime: Runtime };

function AppContent(): ReactElement {
  const queryClient = useSessionQueryClient();
  const { preferences } = usePreferences();
  return (
    <QueryClientProvider client={queryClient}>
      <ColorSchemeProvider colorScheme={preferences.colorScheme}>
        <RenderBoundary>
          <RootNavigator />
        </RenderBoundary>
      </ColorSchemeProvider>
    </QueryClientProvider>
  );
}

export function App({ runtime }: Props): ReactElement {
  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={runtime.store}>
        <I18nextProvider i18n={runtime.i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <AppContent />
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}
