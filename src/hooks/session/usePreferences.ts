import { preferencesActions, type Preferences } from '@/store/slices/preferences';

import { useRuntime } from '../runtime/useRuntime';
import { useStoreSelector } from '../runtime/useStoreSelector';

export function usePreferences(): {
  changePreferences: (patch: Partial<Preferences>) => void;
  preferences: Preferences;
} {
  const { store } = useRuntime();
  return {
    changePreferences: (patch) => store.dispatch(preferencesActions.changed(patch)),
    preferences: useStoreSelector((state) => state.preferences),
  };
}
