import { preferencesActions, type Preferences } from '@/store/slices/preferences';

import { useAppSelector } from '../runtime/useAppSelector';
import { useRuntime } from '../runtime/useRuntime';

export function usePreferences(): {
  changePreferences: (patch: Partial<Preferences>) => void;
  preferences: Preferences;
} {
  const { store } = useRuntime();
  return {
    changePreferences: (patch) => store.dispatch(preferencesActions.changed(patch)),
    preferences: useAppSelector((state) => state.preferences),
  };
}
