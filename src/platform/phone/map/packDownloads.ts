import { offlineManager } from '@rnmapbox/maps';

import type { OfflineArea } from '../../offlineMaps';

export type Pack = Awaited<ReturnType<typeof offlineManager.getPacks>>[number];

export type PackState = Pick<OfflineArea, 'progress' | 'sizeBytes' | 'status'>;

type PackOptions = Parameters<typeof offlineManager.createPack>[0];

interface ResourceCounts {
  completedResourceCount: number;
  completedResourceSize: number;
  requiredResourceCount: number;
}

interface Download {
  counts?: ResourceCounts;
  hasFailed: boolean;
}

type PackListeners = [
  onProgress: (pack: Pack, counts: ResourceCounts) => void,
  onError: () => void,
];

// The library's own `state` and `percentage` are "complete" and NaN for 0 of 0 resources.
function getProgress(counts: ResourceCounts | undefined): number {
  return counts?.requiredResourceCount
    ? counts.completedResourceCount / counts.requiredResourceCount
    : 0;
}

/** Tracks this process's downloads, because a pack's stored status cannot tell running from failed. */
export class PackDownloads {
  private readonly downloadByName = new Map<string, Download>();

  createPack(options: PackOptions): Promise<void> {
    return offlineManager.createPack(options, ...this.trackDownload(options.name));
  }

  async deletePack(pack: Pack): Promise<void> {
    const name = pack.name as string;
    await offlineManager.deletePack(name);
    offlineManager.unsubscribe(name);
    this.downloadByName.delete(name);
  }

  async readPackState(pack: Pack): Promise<PackState> {
    const download = this.downloadByName.get(pack.name as string);
    // iOS throttles all packs' events together and can drop the last, so the stored status decides
    // completion. Reading it rejects until the tile store has created the region.
    const storedCounts = await pack.status().catch(() => undefined);
    const isStored = getProgress(storedCounts) === 1;
    const counts = isStored ? storedCounts : (download?.counts ?? storedCounts);
    const totals = { progress: getProgress(counts), sizeBytes: counts?.completedResourceSize ?? 0 };
    // On iOS the style can fail although every tile is stored.
    if (download?.hasFailed) {
      return { ...totals, status: 'incomplete' };
    }
    if (isStored) {
      return { ...totals, status: 'complete' };
    }
    return { ...totals, status: download ? 'downloading' : 'incomplete' };
  }

  async resumePack(pack: Pack): Promise<void> {
    const name = pack.name as string;
    try {
      await offlineManager.subscribe(name, ...this.trackDownload(name));
      await pack.resume();
    } catch (error) {
      this.downloadByName.delete(name);
      throw error;
    }
  }

  private trackDownload(name: string): PackListeners {
    const download: Download = { hasFailed: false };
    this.downloadByName.set(name, download);
    return [
      (_pack, counts) => {
        download.counts = counts;
      },
      () => {
        download.hasFailed = true;
      },
    ];
  }
}
