import '../../../web/configureZod';

import {
  DETAIL_SCREENS,
  INACTIVE_MEMBER_SCREENS,
  SIGNED_OUT_SCREENS,
  TABS,
} from '@/navigation/screens';
import { createBrowserPlatform } from '@/platform/browser';

import { mountApp } from '../../../web/mountApp';
import { BlankMapView } from './BlankMapView';
import { observeMapView, type MapState } from './observeMapView';

declare global {
  interface Window {
    /** Set by the `openApp` fixture. */
    isMapBlank?: boolean;
    mapStates: Set<MapState>;
    /** Exposed by the `openApp` fixture. */
    popInitialToken: () => Promise<string | undefined>;
    screenPaths: Record<'active' | 'inactive' | 'signedOut', string[]>;
  }
}

async function startApp() {
  window.mapStates = new Set();
  window.screenPaths = {
    active: [...TABS.map(({ path }) => path), ...DETAIL_SCREENS.map(({ path }) => `tasks/${path}`)],
    inactive: INACTIVE_MEMBER_SCREENS.map(({ path }) => path),
    signedOut: SIGNED_OUT_SCREENS.map(({ path }) => path),
  };
  const platform = createBrowserPlatform();
  const token = await window.popInitialToken();
  if (token !== undefined) {
    await platform.secrets.writeToken(token);
  }
  const MapView = window.isMapBlank ? BlankMapView : platform.MapView;
  mountApp({ ...platform, MapView: observeMapView(MapView, window.mapStates) });
}

void startApp();
