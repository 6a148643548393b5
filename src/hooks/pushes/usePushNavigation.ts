import {
  StackActions,
  type NavigationContainerRef,
  type ParamListBase,
} from '@react-navigation/native';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';

import type { PushTarget } from '@domain/pushes';
import { pushesActions } from '@/store/slices/pushes';

import { useRuntime } from '../runtime/useRuntime';
import { useStoreSelector } from '../runtime/useStoreSelector';
import { displayToast } from '../toasts/displayToast';
import { useOpenPushTarget } from './useOpenPushTarget';

type Navigation = NavigationContainerRef<ParamListBase>;

function isTargetOpen(navigation: Navigation, target: PushTarget): boolean {
  const route = navigation.isReady() ? navigation.getCurrentRoute() : undefined;
  return route?.name === target.screen && shallowEqual(route.params, target.params);
}

/** Opens the screen of a pressed notification. After a cold start it waits for `canNavigate`. */
export function usePushNavigation(navigation: Navigation, canNavigate: boolean): void {
  const { store } = useRuntime();
  const target = useStoreSelector((state) => state.pushes.pendingTarget);
  useEffect(() => {
    if (target === null || !canNavigate) {
      return;
    }
    store.dispatch(pushesActions.changed({ pendingTarget: null }));
    if (isTargetOpen(navigation, target)) {
      return;
    }
    if (target.screen === 'Channel') {
      // A thread stays open, so in the current tab it would hide the map and the next status.
      navigation.navigate('messages', { ...target, initial: false });
    } else {
      // `navigate` would reuse an open screen of the same name, with the text typed into it.
      navigation.dispatch(StackActions.push(target.screen, target.params));
    }
  }, [canNavigate, navigation, store, target]);
}

/** Shows a toast for each push that arrives in the foreground, except in the channel being read. */
export function usePushToasts(navigation: Navigation): void {
  const { store } = useRuntime();
  const openTarget = useOpenPushTarget();
  const push = useStoreSelector((state) => state.pushes.pendingToast);
  useEffect(() => {
    if (push === null) {
      return;
    }
    store.dispatch(pushesActions.changed({ pendingToast: null }));
    const { body, category, is_urgent, target, title } = push;
    if (category === 'message' && target !== null && isTargetOpen(navigation, target)) {
      return;
    }
    displayToast({
      message: body,
      onPress:
        target === null
          ? undefined
          : () => {
              openTarget(target);
            },
      title,
      tone: is_urgent ? 'danger' : 'accent',
    });
  }, [navigation, openTarget, push, store]);
}
