// A double of the offlineManager of @rnmapbox/maps, together with its native tile store.

/** By name. A pack's `counts` are undefined until the tile store has created its region. */
export const nativePacks = new Map();

function toPack(nativePack) {
  const { metadata, name } = nativePack.options;
  return {
    metadata: { ...metadata, name },
    name,
    resume: async () => {
      nativePack.loadCount += 1;
    },
    status: async () => {
      if (nativePack.counts === undefined) {
        throw new Error(`Tile region ${name} does not exist`);
      }
      const { completedResourceCount, requiredResourceCount } = nativePack.counts;
      return {
        ...nativePack.counts,
        percentage: (100 * completedResourceCount) / requiredResourceCount,
        state: completedResourceCount === requiredResourceCount ? 'complete' : 'unknown',
      };
    },
  };
}

export const offlineManager = {
  createPack: async (options, onProgress, onError) => {
    if (nativePacks.has(options.name)) {
      throw new Error(`Pack name ${options.name} is in use`);
    }
    if (options.minZoom === undefined || options.maxZoom === undefined) {
      throw new Error('The native modules require minZoom and maxZoom');
    }
    nativePacks.set(options.name, { loadCount: 1, onError, onProgress, options });
  },
  deletePack: async (name) => void nativePacks.delete(name),
  getPacks: async () => [...nativePacks.values()].map(toPack),
  subscribe: async (name, onProgress, onError) => {
    Object.assign(nativePacks.get(name), { onError, onProgress });
  },
  unsubscribe: (name) => {
    Object.assign(nativePacks.get(name) ?? {}, { onError: undefined, onProgress: undefined });
  },
};
