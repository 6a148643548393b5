import { selectCurrentMember } from '@/store/selectors/rows';

import { useStoreSelector } from '../runtime/useStoreSelector';

type AppArea = 'active' | 'inactive' | 'signed_out' | 'starting';

/** Which set of screens the member may see. */
export function useAppArea(): AppArea {
  return useStoreSelector((state) => {
    const { phase } = state.session;
    if (phase === 'signed_in') {
      return selectCurrentMember(state)?.status === 'active' ? 'active' : 'inactive';
    }
    return phase === 'starting' ? 'starting' : 'signed_out';
  });
}
