import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Team } from '@domain/teams';
import { Avatar } from '@/components/atoms/Avatar';
import { Pill } from '@/components/atoms/Pill';
import { CheckRow } from '@/components/molecules/CheckRow';
import { resolveMemberIds, toggleTeam } from '@/hooks/dispatch/recipientSelection';
import type { RecipientSelection } from '@/hooks/dispatch/useRecipientSelection';
import { useRows } from '@/hooks/rows/useRows';

type Props = { selection: RecipientSelection; team: Team };

export function TeamOption({ selection, team }: Props): ReactElement {
  const { t } = useTranslation();
  const units = useRows('units');
  const { members, recipients, setRecipients } = selection;
  const memberIds = resolveMemberIds({ member_ids: [], team_ids: [team.id] }, members);
  const busyCount = units.filter(({ member_id }) => memberIds.has(member_id)).length;
  const offDutyCount = members.filter(
    ({ on_duty, team_id }) => !on_duty && team_id === team.id,
  ).length;

  return (
    <CheckRow
      checked={recipients.team_ids.includes(team.id)}
      leading={<Avatar name={team.name} ringColor={team.color} />}
      onPress={() => {
        setRecipients(toggleTeam(recipients, team.id, members));
      }}
      subtitle={[
        t('recipients.memberCount', { count: memberIds.size + offDutyCount }),
        offDutyCount > 0 && t('duty.offCount', { offDutyCount }),
      ]
        .filter(Boolean)
        .join(' · ')}
      title={team.name}
      trailing={
        busyCount > 0 && <Pill label={t('recipients.busyCount', { busyCount })} tone="warning" />
      }
    />
  );
}
