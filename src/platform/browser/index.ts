import { deviceClock } from '../shared/clock';
import { appStateLifecycle } from '../shared/lifecycle';
import { createSocketPushGateway } from '../shared/socketPushGateway';
import { APP_DATABASE_NAME, createStorage } from '../shared/storage';
import type { Platform } from '../types';
import { readBrowserBattery } from './battery';
import { browserConnectivity } from './connectivity';
import { browserFiles } from './files';
import { createBrowserKeyboard } from './keyboard';
import { browserLocation } from './location';
import { createConfiguredBaseMap } from './map/baseMap';
import { createMapView } from './map/createMapView';
import { createBrowserNotifications } from './notifications';
import { createOtherTabs } from './otherTabs';
import { createBrowserPermissions } from './permissions';
import { createBrowserPhotos } from './photos';
import { createBrowserSecrets } from './secrets';

/** Apps on one origin share their session and cache unless their `databaseName` differs. */
export function createBrowserPlatform(databaseName = APP_DATABASE_NAME): Platform {
  return {
    clock: deviceClock,
    connectivity: browserConnectivity,
    createPushGateway: createSocketPushGateway,
    device: {
      createUuid: () => crypto.randomUUID(),
      getLanguageTags: () => navigator.languages,
      kind: 'browser',
      readBattery: readBrowserBattery,
    },
    files: browserFiles,
    foregroundService: null,
    keyboard: createBrowserKeyboard(),
    lifecycle: appStateLifecycle,
    location: browserLocation,
    MapView: createMapView(createConfiguredBaseMap),
    notifications: createBrowserNotifications(),
    offlineMaps: null,
    openMapsApp: null,
    otherTabs: createOtherTabs(databaseName),
    permissions: createBrowserPermissions(),
    photos: createBrowserPhotos(databaseName),
    secrets: createBrowserSecrets(databaseName),
    server: { defaultUrl: location.origin, isEditable: false },
    storage: createStorage(databaseName),
    systemSettings: { isBatteryOptimized: () => Promise.resolve(null), openerByPage: {} },
    textSharing: { copyText: (text) => navigator.clipboard.writeText(text), shareText: null },
  };
}
