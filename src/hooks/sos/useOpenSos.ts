import type { Sos } from '@domain/sos';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';
import { selectOpenSos } from '@/store/selectors/sos';

export function useOpenSos(): { ownSos: Sos | undefined; receivedSos: Sos[] } {
  const memberId = useStoreSelector((state) => state.session.memberId);
  const openSos = useStoreSelector(selectOpenSos);
  return {
    ownSos: openSos.find(({ member_id }) => member_id === memberId),
    receivedSos: openSos.filter(({ member_id }) => member_id !== memberId),
  };
}
