import Shield from 'lucide-react-native/icons/shield';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/atoms/Avatar';
import { Card } from '@/components/atoms/Card';
import { InfoLine } from '@/components/atoms/InfoLine';
import { ListRow } from '@/components/molecules/ListRow';
import { useOrganizationName } from '@/hooks/auth/useOrganizationName';
import { useRow } from '@/hooks/rows/useRows';
import { useCurrentMember } from '@/hooks/session/useCurrentMember';

export function ProfileSection(): null | ReactElement {
  const { t } = useTranslation();
  const member = useCurrentMember();
  const team = useRow('teams', member?.team_id);
  const organizationName = useOrganizationName();
  if (member === undefined) {
    return null;
  }
  const affiliation = [t(`labels.role.${member.role}`), team?.name, organizationName]
    .filter(Boolean)
    .join(' · ');
  return (
    <Card>
      <ListRow
        leading={<Avatar name={member.full_name} ringColor={team?.color} />}
        subtitle={member.email}
        title={member.full_name}
      />
      <InfoLine color="mutedText" icon={Shield} size="small" text={affiliation} />
    </Card>
  );
}
