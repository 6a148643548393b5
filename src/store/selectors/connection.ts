import type { RootState } from '../createStore';
import { selectCurrentMember } from './rows';

/** True while the cache is current and the member may read and write organization data. */
export function selectIsOnlineAndActive(state: RootState): boolean {
  return (
    state.deviceStatus.connection === 'online' && selectCurrentMember(state)?.status === 'active'
  );
}
