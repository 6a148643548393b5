/** A device's disk. It outlives the app's processes, each of which opens its own adapter. */
export function createMemoryStorage() {
  const entries = new Map();
  let capacity = Infinity;
  const getUsedSize = () => [...entries.values()].reduce((size, { length }) => size + length, 0);

  return {
    entries,
    /** Every write fails, whatever is deleted. */
    failWrites: () => {
      capacity = 0;
    },
    /** Leaves `freeSize` characters of space. Deleting an entry frees its size. */
    fillUp: (freeSize = 0) => {
      capacity = getUsedSize() + freeSize;
    },
    freeSpace: () => {
      capacity = Infinity;
    },
    /** Once `isProcessAlive` returns false, the adapter's writes have no effect. */
    openAdapter: (isProcessAlive) => {
      const removeMany = async (keys) => {
        if (isProcessAlive()) {
          keys.forEach((key) => entries.delete(key));
        }
      };
      const setMany = async (valueByKey: Record<string, string>) => {
        if (!isProcessAlive()) {
          return;
        }
        const newEntries = Object.entries(valueByKey);
        const growth = newEntries.reduce(
          (size, [key, value]) => size + value.length - (entries.get(key)?.length ?? 0),
          0,
        );
        if (capacity !== Infinity && getUsedSize() + growth > capacity) {
          throw new Error(`Adding ${growth} characters exceeds the capacity of ${capacity}`);
        }
        newEntries.forEach(([key, value]) => entries.set(key, value));
      };
      return {
        getAllKeys: async () => [...entries.keys()],
        getItem: async (key) => entries.get(key) ?? null,
        getMany: async (keys) =>
          Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
        removeItem: (key) => removeMany([key]),
        removeMany,
        setItem: (key, value) => setMany({ [key]: value }),
        setMany,
      };
    },
  };
}
