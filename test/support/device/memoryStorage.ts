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
    /** Leaves no free space. Deleting an entry frees its size. */
    fillUp: () => {
      capacity = getUsedSize();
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
      return {
        getAllKeys: async () => [...entries.keys()],
        getItem: async (key) => entries.get(key) ?? null,
        getMany: async (keys) =>
          Object.fromEntries(keys.map((key) => [key, entries.get(key) ?? null])),
        removeItem: (key) => removeMany([key]),
        removeMany,
        setItem: async (key, value) => {
          if (!isProcessAlive()) {
            return;
          }
          const growth = value.length - (entries.get(key)?.length ?? 0);
          if (capacity !== Infinity && getUsedSize() + growth > capacity) {
            throw new Error(`Writing ${key} exceeds the capacity of ${capacity} characters`);
          }
          entries.set(key, value);
        },
      };
    },
  };
}
