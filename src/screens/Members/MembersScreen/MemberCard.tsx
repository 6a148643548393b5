import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Member } from '@domain/members';
import { Avatar } from '@/components/atoms/Avatar';
import { Card } from '@/components/atoms/Card';
import { ListRow } from '@/components/molecules/ListRow';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';
import { useRow } from '@/hooks/rows/useRows';

import { MemberStatusPill } from '../MemberStatusPill';

type Props = { member: Member };

export function MemberCard({ member }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const team = useRow('teams', member.team_id);
  const isActive = member.status === 'active';

  return (
    <Card onPress={() => navigation.navigate('Member', { memberId: member.id })}>
      <ListRow
        chevron={isActive}
        leading={<Avatar name={member.full_name} ringColor={team?.color} />}
        maxTitleLines={2}
        subtitle={`${t(`labels.role.${member.role}`)} · ${team?.name ?? t('members.noTeam')}`}
        title={member.full_name}
        trailing={!isActive && <MemberStatusPill status={member.status} />}
      />
    </Card>
  );
}
