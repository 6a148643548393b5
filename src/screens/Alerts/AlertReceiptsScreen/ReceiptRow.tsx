import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AlertReceipt } from '@domain/alerts';
import { Avatar } from '@/components/atoms/Avatar';
import { Pill } from '@/components/atoms/Pill';
import { ListRow } from '@/components/molecules/ListRow';
import { useRow } from '@/hooks/rows/useRows';
import { useFormatters } from '@/hooks/text/useFormatters';

type Props = { name: string; receipt: AlertReceipt };

export function ReceiptRow({ name, receipt: { acknowledged_at, member_id } }: Props): ReactElement {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const member = useRow('members', member_id);
  const team = useRow('teams', member?.team_id);

  return (
    <ListRow
      leading={<Avatar name={name} ringColor={team?.color} />}
      subtitle={[team?.name, acknowledged_at && formatClockTime(acknowledged_at)]
        .filter(Boolean)
        .join(' · ')}
      title={name}
      trailing={
        acknowledged_at === null ? (
          <Pill label={t('alerts.receipts.unconfirmed')} tone="warning" />
        ) : (
          <Pill label={t('alerts.receipts.confirmed')} tone="success" />
        )
      }
    />
  );
}
