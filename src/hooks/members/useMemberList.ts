import { useMemo } from 'react';

import type { Member } from '@domain/members';
import { matchesSearch } from '@domain/text';
import { useRows, useRowTable } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';

/** Members whose name, email or team matches `query`: requests, oldest first, then the rest by name. */
export function useMemberList(query: string): Member[] {
  const members = useRows('members');
  const teams = useRowTable('teams');
  const { compareNames } = useFormatters();

  return useMemo(() => {
    const matches = members.filter(({ email, full_name, team_id }) =>
      matchesSearch([full_name, email, team_id && teams[team_id]?.name].join(' '), query),
    );
    const applicants = matches
      .filter(({ status }) => status === 'pending')
      .sort((a, b) => Date.parse(a.created_at) - Date.parse(b.created_at));
    const others = matches
      .filter(({ status }) => status !== 'pending')
      .sort((a, b) => compareNames(a.full_name, b.full_name));
    return [...applicants, ...others];
  }, [compareNames, members, query, teams]);
}
