import {
  getStateFromPath,
  type LinkingOptions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';

import { LINKING } from './linking';
import { TABS } from './screens';

/** `LINKING`, except that a link into the tabs waits until an active member has signed in. */
export function useLinking(
  navigation: NavigationContainerRef<ParamListBase>,
  isMemberActive: boolean,
): LinkingOptions<ParamListBase> {
  const pendingStateRef = useRef<ReturnType<typeof getStateFromPath>>(undefined);

  useEffect(() => {
    if (isMemberActive && pendingStateRef.current) {
      navigation.resetRoot(pendingStateRef.current);
      pendingStateRef.current = undefined;
    }
  }, [isMemberActive, navigation]);

  return useMemo(
    () => ({
      ...LINKING,
      getStateFromPath: (path, config): ReturnType<typeof getStateFromPath> => {
        const state = getStateFromPath(path, config);
        if (isMemberActive || !TABS.some((tab) => tab.path === state?.routes[0]?.name)) {
          return state;
        }
        pendingStateRef.current = state;
        return undefined;
      },
    }),
    [isMemberActive],
  );
}
