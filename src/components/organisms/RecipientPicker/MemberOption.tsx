import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { truncateLabel } from '@domain/text';
import { Avatar } from '@/components/atoms/Avatar';
import { Pill } from '@/components/atoms/Pill';
import { CheckRow } from '@/components/molecules/CheckRow';
import type { RankedMember } from '@/hooks/dispatch/rankMembers';
import { toggleMember } from '@/hooks/dispatch/recipientSelection';
import type { RecipientSelection } from '@/hooks/dispatch/useRecipientSelection';
import { useSuggestionSummary } from '@/hooks/dispatch/useSuggestionSummary';
import { useRow } from '@/hooks/rows/useRows';

type Props = {
  /** Undefined while presence is unknown. */
  isConnected: boolean | undefined;
  isSingleChoice: boolean;
  member: RankedMember;
  selection: RecipientSelection;
};

export function MemberOption({
  isConnected,
  isSingleChoice,
  member,
  selection,
}: Props): ReactElement {
  const { t } = useTranslation();
  const team = useRow('teams', member.team_id);
  const unit = useRow('units', member.id);
  const operation = useRow('operations', unit?.operation_ids[0]);
  const { members, recipients, selectedMemberIds, setRecipients } = selection;
  const travelSummary = useSuggestionSummary(member.suggestion);
  const isBusy = unit !== undefined || member.suggestion?.busy === true;
  const details = [
    team ? truncateLabel(team.name) : t('recipients.noTeam'),
    isConnected !== undefined &&
      t(isConnected ? 'recipients.connected' : 'recipients.disconnected'),
    truncateLabel(unit?.task_title ?? operation?.title ?? ''),
  ]
    .filter(Boolean)
    .join(' · ');

  function selectMember(): void {
    setRecipients(
      isSingleChoice
        ? { member_ids: [member.id], team_ids: [] }
        : toggleMember(recipients, member, members),
    );
  }

  return (
    <CheckRow
      checked={selectedMemberIds.has(member.id)}
      leading={<Avatar name={member.full_name} ringColor={team?.color} />}
      onPress={selectMember}
      role={isSingleChoice ? 'radio' : 'checkbox'}
      subtitle={travelSummary ? `${travelSummary}\n${details}` : details}
      title={member.full_name}
      trailing={
        <>
          {!member.on_duty && <Pill label={t('duty.off')} />}
          {isBusy && <Pill label={t('recipients.busy')} tone="warning" />}
        </>
      }
    />
  );
}
