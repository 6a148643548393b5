import { useRows } from '@/hooks/rows/useRows';
import { useHasRole } from '@/hooks/session/useCurrentMember';

/** The number of requests to join that the reader can answer. */
export function usePendingMemberCount(): number {
  const members = useRows('members');
  return useHasRole('admin') ? members.filter(({ status }) => status === 'pending').length : 0;
}
