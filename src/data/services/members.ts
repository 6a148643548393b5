import type { Member, MemberPatch } from '@domain/members';

import type { ApiClient } from '../apiClient';

export function patchMember(api: ApiClient, id: string, data: MemberPatch): Promise<Member> {
  return api.sendRequest({ data, method: 'patch', url: `/members/${id}` });
}
