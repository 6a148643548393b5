import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/atoms/AppText';
import { Avatar } from '@/components/atoms/Avatar';
import { Card } from '@/components/atoms/Card';
import { ErrorState } from '@/components/molecules/ErrorState';
import { ListRow } from '@/components/molecules/ListRow';
import { SkeletonList } from '@/components/molecules/SkeletonList';
import { useRowDetail } from '@/hooks/rows/useRowDetail';
import { useRow } from '@/hooks/rows/useRows';

import { MemberStatusPill } from '../MemberStatusPill';
import { RoleAndTeamForm } from './RoleAndTeamForm';
import { StatusActions } from './StatusActions';

type Props = { memberId: string };

export function MemberDetails({ memberId }: Props): ReactElement {
  const { t } = useTranslation();
  const { error, refetch, row: member } = useRowDetail('members', memberId);
  const team = useRow('teams', member?.team_id);

  if (member === undefined) {
    return error ? (
      <ErrorState message={t(`errors.${error.code}`)} onRetry={refetch} />
    ) : (
      <SkeletonList />
    );
  }
  return (
    <>
      <Card>
        <ListRow
          leading={<Avatar name={member.full_name} ringColor={team?.color} />}
          subtitle={member.email}
          title={member.full_name}
          trailing={<MemberStatusPill status={member.status} />}
        />
        {member.status_reason ? (
          <AppText color="mutedText">
            {t('members.statusReason', { reason: member.status_reason })}
          </AppText>
        ) : null}
      </Card>
      <RoleAndTeamForm member={member} />
      <StatusActions member={member} />
    </>
  );
}
