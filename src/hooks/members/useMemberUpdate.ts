import type { MemberPatch } from '@domain/members';
import { patchMember } from '@/data/services/members';
import { useOnlineWrite, type OnlineWrite } from '@/hooks/requests/useOnlineWrite';

export function useMemberUpdate(memberId: string): OnlineWrite<MemberPatch> {
  return useOnlineWrite(async (api, patch: MemberPatch) => ({
    members: [await patchMember(api, memberId, patch)],
  }));
}
