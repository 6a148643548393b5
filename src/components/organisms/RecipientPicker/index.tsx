import Users from 'lucide-react-native/icons/users';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Coordinates } from '@domain/geo';
import type { Team } from '@domain/teams';
import { matchesSearch } from '@domain/text';
import { SectionTitle } from '@/components/atoms/SectionTitle';
import { EmptyState } from '@/components/molecules/EmptyState';
import { SearchField } from '@/components/molecules/SearchField';
import { VirtualList } from '@/components/molecules/VirtualList';
import { rankMembers, type RankedMember } from '@/hooks/dispatch/rankMembers';
import { useConnectedMemberIds } from '@/hooks/dispatch/useConnectedMemberIds';
import type { RecipientSelection } from '@/hooks/dispatch/useRecipientSelection';
import { useSuggestions } from '@/hooks/dispatch/useSuggestions';
import { useRowTable } from '@/hooks/rows/useRows';

import { DutyNotices } from './DutyNotices';
import { MemberOption } from './MemberOption';
import { TeamOption } from './TeamOption';

type Props = {
  /** `single` lists no teams, and selects one member. */
  mode?: 'multiple' | 'single';
  selection: RecipientSelection;
  /** Ranks the members by their ETA to this point, while online. */
  target?: Coordinates;
};

type PickerItem = { heading: string; id: string } | RankedMember | Team;

function buildSection(heading: string, items: readonly PickerItem[]): PickerItem[] {
  return items.length === 0 ? [] : [{ heading, id: heading }, ...items];
}

/** Contains its own list, so its screen must not scroll. */
export function RecipientPicker({ mode = 'multiple', selection, target }: Props): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const teamsById = useRowTable('teams');
  const connectedMemberIds = useConnectedMemberIds();
  const { suggestions } = useSuggestions(target ?? null);

  const teams =
    mode === 'single' ? [] : selection.teams.filter(({ name }) => matchesSearch(name, query));
  const members =
    query === ''
      ? selection.members
      : selection.members.filter(({ full_name, team_id }) => {
          const team = team_id === null ? undefined : teamsById[team_id];
          return matchesSearch(`${full_name} ${team?.name ?? ''}`, query);
        });
  const { nearest, others } = rankMembers(members, suggestions);

  function renderItem({ item }: { item: PickerItem }): ReactElement {
    if ('heading' in item) {
      return <SectionTitle title={item.heading} />;
    }
    return 'full_name' in item ? (
      <MemberOption
        isConnected={connectedMemberIds?.has(item.id)}
        isSingleChoice={mode === 'single'}
        member={item}
        selection={selection}
      />
    ) : (
      <TeamOption selection={selection} team={item} />
    );
  }

  return (
    <>
      <SearchField label={t('recipients.search')} onChangeText={setQuery} value={query} />
      <VirtualList
        data={[
          ...buildSection(t('suggestions.title'), nearest),
          ...buildSection(t('recipients.teams'), teams),
          ...buildSection(t('recipients.members'), others),
        ]}
        ListEmptyComponent={
          <EmptyState
            hint={t(query === '' ? 'recipients.emptyHint' : 'recipients.noMatchHint')}
            icon={Users}
            title={t('recipients.empty')}
          />
        }
        renderItem={renderItem}
      />
      <DutyNotices selection={selection} />
    </>
  );
}
