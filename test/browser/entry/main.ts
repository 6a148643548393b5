import { createBrowserPlatform } from '@/platform/browser';

import { mountApp } from '../../../web/mountApp';
import { observeMapView, type MapState } from './observeMapView';

declare global {
  interface Window {
    mapStates: Set<MapState>;
    /** Exposed by the `openApp` fixture. */
    popInitialToken: () => Promise<string | undefined>;
  }
}

async function startApp() {
  window.mapStates = new Set();
  const platform = createBrowserPlatform();
  const token = await window.popInitialToken();
  if (token !== undefined) {
    await platform.secrets.writeToken(token);
  }
  mountApp({ ...platform, MapView: observeMapView(platform.MapView, window.mapStates) });
}

void startApp();
