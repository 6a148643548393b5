import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { BackupRequest } from '@domain/backupRequests';
import { EmptyState } from '@/components/molecules/EmptyState';
import { VirtualList } from '@/components/molecules/VirtualList';
import { BackupRequestCard } from '@/components/organisms/BackupRequestCard';
import { AppScreen } from '@/components/templates/AppScreen';
import { useOpenBackupRequests } from '@/hooks/backup/useOpenBackupRequests';

import { DispatcherGate } from '../DispatcherGate';

function renderRequest({ item }: { item: BackupRequest }): ReactElement {
  return <BackupRequestCard placement="list" request={item} />;
}

export function BackupRequestsScreen(): ReactElement {
  const { t } = useTranslation();
  const requests = useOpenBackupRequests();
  const title = t('backup.title');
  return (
    <DispatcherGate title={title}>
      <AppScreen scrollable={false} title={title}>
        <VirtualList
          data={requests}
          ListEmptyComponent={
            <EmptyState hint={t('backup.emptyHint')} icon={Users} title={t('backup.empty')} />
          }
          renderItem={renderRequest}
        />
      </AppScreen>
    </DispatcherGate>
  );
}
