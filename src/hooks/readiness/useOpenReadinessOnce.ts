import { useEffect } from 'react';

import { preferencesActions } from '@/store/slices/preferences';

import { useOffers } from '../engagements/useOffers';
import { useOwnAssignment } from '../map/useOwnAssignment';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { useIsScreenVisible } from '../navigation/useIsScreenVisible';
import { useAppSelector } from '../runtime/useAppSelector';
import { useRuntime } from '../runtime/useRuntime';

/** Opens the readiness screen once per phone, at a time when the member has no offer or engagement. */
export function useOpenReadinessOnce(): void {
  const { platform, store } = useRuntime();
  const navigation = useAppNavigation();
  const isVisible = useIsScreenVisible();
  const hasOffer = useOffers().length > 0;
  const { isEngaged } = useOwnAssignment();
  // Before the first sync, offers and engagements are not known yet.
  const isDue = useAppSelector(
    ({ cache, preferences }) => !preferences.hasSeenReadiness && cache.replica.lastSyncAt !== null,
  );
  const shouldOpen =
    platform.device.kind === 'phone' && isDue && isVisible && !hasOffer && !isEngaged;

  useEffect(() => {
    if (shouldOpen) {
      store.dispatch(preferencesActions.changed({ hasSeenReadiness: true }));
      navigation.navigate('Readiness');
    }
  }, [navigation, shouldOpen, store]);
}
