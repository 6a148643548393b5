import { useDeleteOfflineAreas } from '@/hooks/offlineMaps/useDeleteOfflineAreas';
import { useOnlineWrite, type OnlineWrite } from '@/hooks/requests/useOnlineWrite';
import { useRuntime } from '@/hooks/runtime/useRuntime';

export function useAccountDeletion(): OnlineWrite<undefined> {
  const { sessions } = useRuntime();
  const deleteOfflineAreas = useDeleteOfflineAreas();
  return useOnlineWrite(async () => {
    await sessions.deleteAccount();
    await deleteOfflineAreas();
    return {};
  });
}
