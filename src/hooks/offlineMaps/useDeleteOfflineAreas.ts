import { useOfflineMaps } from './useOfflineMaps';

/** For the end of a session: saved areas carry the titles and locations of operations. */
export function useDeleteOfflineAreas(): () => Promise<void> {
  const offlineMaps = useOfflineMaps();
  return async () => {
    if (offlineMaps !== null) {
      for (const { id } of await offlineMaps.listAreas()) {
        await offlineMaps.deleteArea(id);
      }
    }
  };
}
