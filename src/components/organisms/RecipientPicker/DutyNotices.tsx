import Moon from 'lucide-react-native/icons/moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { InfoLine } from '@/components/atoms/InfoLine';
import { Banner } from '@/components/molecules/Banner';
import type { RecipientSelection } from '@/hooks/dispatch/useRecipientSelection';

type Props = { selection: RecipientSelection };

export function DutyNotices({ selection }: Props): ReactElement {
  const { t } = useTranslation();
  const { members, recipients, selectedMemberIds } = selection;
  const teamIds = new Set<null | string>(recipients.team_ids);
  const offDutyMembers = members.filter(({ on_duty }) => !on_duty);
  const named = offDutyMembers.filter(({ id }) => selectedMemberIds.has(id));
  const skipped = offDutyMembers.filter(
    ({ id, team_id }) => teamIds.has(team_id) && !selectedMemberIds.has(id),
  );

  return (
    <>
      {skipped[0] && (
        <InfoLine
          color="mutedText"
          icon={Moon}
          size="small"
          text={t('duty.skipped', { count: skipped.length, name: skipped[0].full_name })}
        />
      )}
      {named[0] && (
        <Banner
          message={t('duty.namedWarning', { count: named.length, name: named[0].full_name })}
          shape="rounded"
          tone="warning"
        />
      )}
    </>
  );
}
