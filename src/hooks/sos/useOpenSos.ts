import type { Sos } from '@domain/sos';
import { useAppSelector } from '@/hooks/runtime/useAppSelector';
import { selectOpenSos } from '@/store/selectors/sos';

export function useOpenSos(): { ownSos: Sos | undefined; receivedSos: Sos[] } {
  const memberId = useAppSelector((state) => state.session.memberId);
  const openSos = useAppSelector(selectOpenSos);
  return {
    ownSos: openSos.find(({ member_id }) => member_id === memberId),
    receivedSos: openSos.filter(({ member_id }) => member_id !== memberId),
  };
}
