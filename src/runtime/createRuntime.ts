import type { i18n as I18n } from 'i18next';

import type { Locale } from '@domain/members';
import { createI18n } from '@translations/index';
import type { Platform } from '@/platform/types';
import { createStore, type AppStore, type RootState } from '@/store/createStore';
import { flushCriticalChanges } from '@/store/flushCriticalChanges';
import { selectLocale } from '@/store/selectors/locale';
import { deviceStatusActions } from '@/store/slices/deviceStatus';
import { sessionActions } from '@/store/slices/session';
import { watchSelector } from '@/store/watchSelector';

import { bindForegroundService } from './foregroundService';
import { bindNotifications } from './pushes/bindNotifications';
import { createServerClock } from './serverClock';
import { SessionManager } from './sessionManager';
import type { Runtime } from './types';

/** Permissions can change in the system settings, so they are read again on each return. */
async function handleForegroundChange(
  { permissions }: Platform,
  store: AppStore,
  isForeground: boolean,
): Promise<void> {
  store.dispatch(deviceStatusActions.changed({ isForeground }));
  store.dispatch(
    deviceStatusActions.changed({ locationPermission: await permissions.getLocationPermission() }),
  );
}

async function startRuntime(
  platform: Platform,
  store: AppStore,
  sessions: SessionManager,
): Promise<void> {
  platform.lifecycle.watchForeground(
    (isForeground) => void handleForegroundChange(platform, store, isForeground),
  );
  await Promise.allSettled([
    store.rehydrated,
    handleForegroundChange(platform, store, platform.lifecycle.isForeground()),
  ]);
  flushCriticalChanges(store);
  if (store.getState().session.deviceId === '') {
    store.dispatch(sessionActions.deviceIdCreated(platform.device.createUuid()));
  }
  // If the session cannot be restored, signing in again is the way forward. The Outbox is kept.
  await sessions.restoreSession().catch(() => store.dispatch(sessionActions.ended('expired')));
}

function createStoreI18n({ device }: Platform, store: AppStore): I18n {
  const languageTags = device.getLanguageTags();
  const selectLanguage = (state: RootState): Locale => selectLocale(state, languageTags);
  const i18n = createI18n(selectLanguage(store.getState()));
  watchSelector(store, selectLanguage, (locale) => void i18n.changeLanguage(locale));
  return i18n;
}

export function createRuntime(platform: Platform): Runtime {
  const store = createStore(platform.storage);
  const clock = createServerClock(platform.clock, store);
  const i18n = createStoreI18n(platform, store);
  const sessions = new SessionManager(platform, store, clock, i18n);
  const ready = startRuntime(platform, store, sessions);
  const runtime = { clock, i18n, platform, ready, sessions, store };
  bindNotifications(runtime);
  if (platform.foregroundService) {
    bindForegroundService(platform.foregroundService, store, i18n);
  }
  return runtime;
}
