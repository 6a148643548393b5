import { useOnlineWrite, type OnlineWrite } from '@/hooks/requests/useOnlineWrite';
import { useRuntime } from '@/hooks/runtime/useRuntime';

export function useAccountDeletion(): OnlineWrite<undefined> {
  const { sessions } = useRuntime();
  return useOnlineWrite(async () => {
    await sessions.deleteAccount();
    return {};
  });
}
