import { Platform as NativePlatform } from 'react-native';

import appConfig from '../../../app.json';
import { deviceClock } from '../shared/clock';
import { appStateLifecycle } from '../shared/lifecycle';
import { createSocketPushGateway } from '../shared/socketPushGateway';
import { APP_DATABASE_NAME, createStorage } from '../shared/storage';
import type { Platform } from '../types';
import { phoneConnectivity } from './connectivity';
import { phoneDevice } from './device';
import { phoneFiles } from './files';
import { createPhoneLocation } from './location';
import { createPhoneOfflineMaps } from './map/offlineMaps';
import { PhoneMapView } from './map/PhoneMapView';
import { openMapsApp } from './mapsApp';
import { createPhoneNotifications } from './notifications';
import { createForegroundService } from './notifications/foregroundService';
import { createAndroidPermissions } from './permissions/android';
import { iosPermissions } from './permissions/ios';
import { phonePhotos } from './photos';
import { createPhoneSecrets } from './secrets';
import { androidSystemSettings, iosSystemSettings } from './systemSettings';
import { phoneTextSharing } from './textSharing';

export function createPhonePlatform(): Platform {
  // The adapters' own state, which signing out does not clear.
  const installationStorage = createStorage(`${APP_DATABASE_NAME}-installation`);
  const serverUrl = appConfig.serverUrl as null | string;

  return {
    clock: deviceClock,
    connectivity: phoneConnectivity,
    createPushGateway: createSocketPushGateway,
    device: phoneDevice,
    files: phoneFiles,
    foregroundService:
      NativePlatform.OS === 'android' ? createForegroundService(appStateLifecycle) : null,
    keyboard: null,
    lifecycle: appStateLifecycle,
    location: createPhoneLocation(),
    MapView: PhoneMapView,
    notifications: createPhoneNotifications(installationStorage),
    offlineMaps: createPhoneOfflineMaps(),
    openMapsApp,
    otherTabs: null,
    permissions:
      NativePlatform.OS === 'ios' ? iosPermissions : createAndroidPermissions(installationStorage),
    photos: phonePhotos,
    secrets: createPhoneSecrets(installationStorage),
    server: { defaultUrl: serverUrl, isEditable: serverUrl === null },
    storage: createStorage(APP_DATABASE_NAME),
    systemSettings: NativePlatform.OS === 'ios' ? iosSystemSettings : androidSystemSettings,
    textSharing: phoneTextSharing,
  };
}
