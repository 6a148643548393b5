import type { i18n as I18n } from 'i18next';

import type { Clock } from '@domain/time';
import type { Platform } from '@/platform/types';
import type { AppStore } from '@/store/createStore';

import type { SessionManager } from './sessionManager';

/** The part of the app that runs without React, and so also with no screen mounted. */
export interface Runtime {
  /** The server's time, for every stamp and every age. */
  clock: Clock;
  /** Follows the member's language. */
  i18n: I18n;
  platform: Platform;
  /** Resolves once stored state is loaded and the stored session, if any, is running. */
  ready: Promise<void>;
  sessions: SessionManager;
  store: AppStore;
}
