import type { ClientConfig } from '@domain/clientConfig';
import type { Timestamp } from '@domain/fields';
import type { AreaBounds } from '@domain/offlineAreas';

export interface AreaLabel {
  id: string;
  savedAt: Timestamp;
  title: string;
}

export interface OfflineArea extends AreaLabel {
  /** From 0 to 1. */
  progress: number;
  sizeBytes: number;
  /** `incomplete`: the download failed, or the process ended before it finished. */
  status: 'complete' | 'downloading' | 'incomplete';
}

export interface OfflineMaps {
  /** Takes an id from `listAreas`. Also cancels the area's download. */
  deleteArea: (id: string) => Promise<void>;
  /** Newest first. */
  listAreas: (config: ClientConfig) => Promise<OfflineArea[]>;
  /** Takes an id from `listAreas`. */
  resumeArea: (id: string) => Promise<void>;
  /** Resolves once the download has started, for the styles of both color schemes. */
  saveArea: (label: AreaLabel, bounds: AreaBounds, config: ClientConfig) => Promise<void>;
}
