import type { Member } from '@domain/members';
import type { Suggestion } from '@domain/suggestions';

const NEAREST_COUNT = 3;

export interface RankedMember extends Member {
  /** Undefined unless the member has an ETA. */
  suggestion?: Suggestion;
}

/** Members with an ETA take the order of `suggestions`. The rest follow in their given order. */
export function rankMembers(
  members: readonly Member[],
  suggestions: null | readonly Suggestion[],
): Record<'nearest' | 'others', RankedMember[]> {
  const membersById = new Map(members.map((member) => [member.id, member]));
  const ranked = (suggestions ?? []).flatMap((suggestion) => {
    const member = membersById.get(suggestion.member_id);
    return member?.on_duty && suggestion.from !== null ? [{ ...member, suggestion }] : [];
  });
  const rankedIds = new Set(ranked.map(({ id }) => id));
  return {
    nearest: ranked.slice(0, NEAREST_COUNT),
    others: [...ranked.slice(NEAREST_COUNT), ...members.filter(({ id }) => !rankedIds.has(id))],
  };
}
