import { offlineManager } from '@rnmapbox/maps';

import type { ClientConfig } from '@domain/clientConfig';
import { toGeoJsonPosition } from '@domain/geo';

import type { AreaLabel, OfflineArea, OfflineMaps } from '../../offlineMaps';
import { getStyleUrl } from '../../shared/mapStyle';
import { initializeMapbox } from './initializeMapbox';
import { PackDownloads, type Pack, type PackState } from './packDownloads';

/** An area has one pack per style, each with this metadata. */
interface PackMetadata extends AreaLabel {
  packCount: number;
}

// Optional in the library's types, but both native modules require them.
const ZOOM_RANGE = { maxZoom: 16, minZoom: 6 };

function getMetadata(pack: Pack): PackMetadata {
  return pack.metadata as PackMetadata;
}

function filterAreaPacks(packs: Pack[], areaId: string): Pack[] {
  return packs.filter((pack) => getMetadata(pack).id === areaId);
}

function getAreaStatus(states: PackState[], packCount: number): OfflineArea['status'] {
  if (states.some(({ status }) => status === 'downloading')) {
    return 'downloading';
  }
  const completeCount = states.filter(({ status }) => status === 'complete').length;
  return completeCount === packCount ? 'complete' : 'incomplete';
}

function toArea({ id, packCount, savedAt, title }: PackMetadata, states: PackState[]): OfflineArea {
  return {
    id,
    progress: states.reduce((sum, { progress }) => sum + progress, 0) / packCount,
    savedAt,
    sizeBytes: states.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0),
    status: getAreaStatus(states, packCount),
    title,
  };
}

function listStyleUrls(config: ClientConfig): string[] {
  const colorSchemes = ['dark', 'light'] as const;
  return [...new Set(colorSchemes.map((colorScheme) => getStyleUrl({ colorScheme, config })))];
}

export function createPhoneOfflineMaps(): OfflineMaps {
  const downloads = new PackDownloads();
  let initializedToken: null | string | undefined;

  // Once per token: `listAreas` is polled, and Android's telemetry call builds a MapView.
  const ensureInitialized = async ({ mapbox_token }: ClientConfig): Promise<void> => {
    if (mapbox_token !== initializedToken) {
      await initializeMapbox(mapbox_token);
      initializedToken = mapbox_token;
    }
  };

  const deleteArea = async (id: string): Promise<void> => {
    for (const pack of filterAreaPacks(await offlineManager.getPacks(), id)) {
      await downloads.deletePack(pack);
    }
  };

  return {
    deleteArea,
    listAreas: async (config) => {
      await ensureInitialized(config);
      const packs = await offlineManager.getPacks();
      const metadataById = new Map(packs.map((pack) => [getMetadata(pack).id, getMetadata(pack)]));
      const areas: OfflineArea[] = [];
      for (const [id, metadata] of metadataById) {
        const states = filterAreaPacks(packs, id).map((pack) => downloads.readPackState(pack));
        areas.push(toArea(metadata, await Promise.all(states)));
      }
      return areas.sort((a, b) => Date.parse(b.savedAt) - Date.parse(a.savedAt));
    },
    resumeArea: async (id) => {
      for (const pack of filterAreaPacks(await offlineManager.getPacks(), id)) {
        await downloads.resumePack(pack);
      }
    },
    saveArea: async (label, { northEast, southWest }, config) => {
      await ensureInitialized(config);
      const styleUrls = listStyleUrls(config);
      try {
        for (const [index, styleURL] of styleUrls.entries()) {
          await downloads.createPack({
            ...ZOOM_RANGE,
            bounds: [toGeoJsonPosition(northEast), toGeoJsonPosition(southWest)],
            metadata: { ...label, packCount: styleUrls.length },
            name: `${label.id}-${index}`,
            styleURL,
          });
        }
      } catch (error) {
        await deleteArea(label.id);
        throw error;
      }
    },
  };
}
