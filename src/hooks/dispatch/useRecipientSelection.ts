import { weakMapMemoize } from '@reduxjs/toolkit';
import { useState } from 'react';

import type { Member } from '@domain/members';
import type { Recipients } from '@domain/operations';
import type { Team } from '@domain/teams';
import { useRows } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';

import { NO_RECIPIENTS, resolveMemberIds } from './recipientSelection';

export interface RecipientSelection {
  /** The members who can be selected, in the reader's sort order. */
  members: readonly Member[];
  recipients: Recipients;
  /** Everyone who will be paged, by name or through their team. */
  selectedMemberIds: ReadonlySet<string>;
  setRecipients: (recipients: Recipients) => void;
  /** The teams of `members`, in the reader's sort order. */
  teams: readonly Team[];
}

// Memoized outside the hook, so that opening a form does not sort every member again.
const sortActiveMembers = weakMapMemoize(
  (members: readonly Member[], compareNames: (a: string, b: string) => number): readonly Member[] =>
    members
      .filter(({ status }) => status === 'active')
      .sort((a, b) => compareNames(a.full_name, b.full_name)),
);

/** The state of a `RecipientPicker`. A member or team that becomes unavailable is deselected. */
export function useRecipientSelection(
  excludedMemberIds: readonly string[] = [],
): RecipientSelection {
  const { compareNames } = useFormatters();
  const allMembers = useRows('members');
  const allTeams = useRows('teams');
  const [chosen, setRecipients] = useState(NO_RECIPIENTS);

  const activeMembers = sortActiveMembers(allMembers, compareNames);
  const excludedIds = new Set(excludedMemberIds);
  const members = activeMembers.filter(({ id }) => !excludedIds.has(id));
  const memberIds = new Set(members.map(({ id }) => id));
  const teamIds = new Set(members.map(({ team_id }) => team_id));
  const recipients = {
    member_ids: chosen.member_ids.filter((id) => memberIds.has(id)),
    team_ids: chosen.team_ids.filter((id) => teamIds.has(id)),
  };

  return {
    members,
    recipients,
    selectedMemberIds: resolveMemberIds(recipients, members),
    setRecipients,
    teams: allTeams
      .filter(({ id }) => teamIds.has(id))
      .sort((a, b) => compareNames(a.name, b.name)),
  };
}
