import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupRequest } from '@domain/backupRequests';
import { Card } from '@/components/atoms/Card';
import { IconTile } from '@/components/atoms/IconTile';
import { ListRow } from '@/components/molecules/ListRow';
import { useBackupSummary } from '@/hooks/backup/useBackupSummary';
import { useAppNavigation } from '@/hooks/navigation/useAppNavigation';

type Props = { oldestRequest: BackupRequest; requestCount: number };

export function BackupRequestsLink({ oldestRequest, requestCount }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const summary = useBackupSummary(oldestRequest);
  return (
    <Card onPress={() => navigation.navigate('BackupRequests')} tone="warning">
      <ListRow
        chevron
        leading={<IconTile icon={Users} tone="warning" />}
        subtitle={requestCount === 1 ? summary : t('backup.oldest', { summary })}
        title={t('backup.openCount', { count: requestCount })}
      />
    </Card>
  );
}
