import type { ComponentType } from 'react';

import type { Battery } from '@domain/contact';
import type { Coordinates } from '@domain/geo';
import type { Clock } from '@domain/time';

import type { Files } from './files';
import type { ForegroundService } from './foregroundService';
import type { LocationProvider, Permissions } from './location';
import type { MapViewProps } from './map';
import type { OfflineMaps } from './offlineMaps';
import type { Photos } from './photos';
import type { Notifications, PushGatewayFactory } from './push';
import type { SystemSettings } from './systemSettings';

export type Unsubscribe = () => void;

/** Durable key-value storage. A write that is not stored rejects. */
export interface KeyValueStorage {
  getAllKeys: () => Promise<string[]>;
  getItem: (key: string) => Promise<null | string>;
  getMany: (keys: string[]) => Promise<Record<string, null | string>>;
  removeItem: (key: string) => Promise<void>;
  removeMany: (keys: string[]) => Promise<void>;
  setItem: (key: string, value: string) => Promise<void>;
  /** One transaction: it stores every entry or none. */
  setMany: (entries: Record<string, string>) => Promise<void>;
}

/** Holds the session token apart from ordinary app data. */
export interface SecretStorage {
  deleteToken: () => Promise<void>;
  readToken: () => Promise<null | string>;
  writeToken: (token: string) => Promise<void>;
}

export interface Connectivity {
  /** Reports changes in whether `serverUrl` looks reachable. A hint to retry, never a gate. */
  watchNetwork: (serverUrl: string, listener: (isReachable: boolean) => void) => Unsubscribe;
}

export interface Lifecycle {
  isForeground: () => boolean;
  watchForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export interface Keyboard {
  /**
   * Calls `listener` for `key` (a lowercase character, or `escape`), except in a text field or under
   * a dialog. Only the latest listener of a key is called.
   */
  watchKey: (key: string, listener: () => void) => Unsubscribe;
}

export type TabEvent = 'signedOut' | 'withdrawalQueued';

/** A browser's tabs share one session and storage, but each has its own tracker. */
export interface OtherTabs {
  sendEvent: (event: TabEvent) => void;
  watchEvent: (event: TabEvent, listener: () => void) => Unsubscribe;
}

export interface Device {
  createUuid: () => string;
  /** BCP 47 tags, most preferred first. */
  getLanguageTags: () => readonly string[];
  kind: 'browser' | 'phone';
  /** Resolves null where the system does not expose the battery. */
  readBattery: () => Promise<Battery | null>;
}

export interface ServerAddress {
  /** The origin to use until the member gives another. Null if they must give one. */
  defaultUrl: null | string;
  isEditable: boolean;
}

export interface TextSharing {
  copyText: (text: string) => Promise<void>;
  /** Opens the system's share sheet. Null where there is none. */
  shareText: ((text: string) => Promise<void>) | null;
}

/** Everything that the app needs from a device. Each entry point passes in its own adapters. */
export interface Platform {
  clock: Clock;
  connectivity: Connectivity;
  createPushGateway: PushGatewayFactory;
  device: Device;
  files: Files;
  /** Null except on Android. */
  foregroundService: ForegroundService | null;
  /** Null on a phone. */
  keyboard: Keyboard | null;
  lifecycle: Lifecycle;
  location: LocationProvider;
  MapView: ComponentType<MapViewProps>;
  notifications: Notifications;
  /** Null in a browser. */
  offlineMaps: null | OfflineMaps;
  /** Rejects if no maps app is installed. Null in a browser. */
  openMapsApp: ((target: Coordinates) => Promise<void>) | null;
  /** Null on a phone. */
  otherTabs: null | OtherTabs;
  permissions: Permissions;
  photos: Photos;
  secrets: SecretStorage;
  server: ServerAddress;
  storage: KeyValueStorage;
  systemSettings: SystemSettings;
  textSharing: TextSharing;
}
