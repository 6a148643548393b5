import type { Sos } from '@domain/sos';
import { useStoreSelector } from '@/hooks/runtime/useStoreSelector';

import { useOpenSos } from './useOpenSos';

/** The next open SOS of `origin` whose prompt has not been closed on this device. */
export function usePromptedSos(origin: 'own' | 'received'): Sos | undefined {
  const { ownSos, receivedSos } = useOpenSos();
  const dismissedIds = useStoreSelector((state) => state.sos.dismissedIds);
  const candidates = origin === 'own' ? [ownSos] : receivedSos;
  return candidates.find((sos) => sos && !dismissedIds.includes(sos.id));
}
