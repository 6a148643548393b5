import { useEffect } from 'react';

import { preferencesActions } from '@/store/slices/preferences';

import { useAppNavigation } from '../navigation/useAppNavigation';
import { useIsScreenVisible } from '../navigation/useIsScreenVisible';
import { useIsPhone } from '../runtime/useIsPhone';
import { useRuntime } from '../runtime/useRuntime';
import { useStoreSelector } from '../runtime/useStoreSelector';

/** Opens the readiness screen once per phone, after the first sync. An offer's prompt shows over it. */
export function useOpenReadinessOnce(): void {
  const { store } = useRuntime();
  const navigation = useAppNavigation();
  const isVisible = useIsScreenVisible();
  const isDue = useStoreSelector(
    ({ cache, preferences }) => !preferences.hasSeenReadiness && cache.replica.lastSyncAt !== null,
  );
  const shouldOpen = useIsPhone() && isDue && isVisible;

  useEffect(() => {
    if (shouldOpen) {
      store.dispatch(preferencesActions.changed({ hasSeenReadiness: true }));
      navigation.navigate('Readiness');
    }
  }, [navigation, shouldOpen, store]);
}
