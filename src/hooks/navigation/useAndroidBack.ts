import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenVisible } from './useIsScreenVisible';

/** Makes Android's back button call `onBack` instead of leaving the screen or the app. */
export function useAndroidBack(onBack: () => void, isEnabled = true): void {
  const isVisible = useIsScreenVisible();
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isVisible) {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isVisible]);
}
