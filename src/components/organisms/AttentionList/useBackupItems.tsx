import { BackupRequestCard } from '@/components/organisms/BackupRequestCard';
import { useOpenBackupRequests } from '@/hooks/backup/useOpenBackupRequests';

import type { AttentionItem } from './attentionItem';

export function useBackupItems(): AttentionItem[] {
  return useOpenBackupRequests().map((request) => ({
    card: <BackupRequestCard placement="list" request={request} />,
    id: request.id,
    kind: 'backup',
    since: request.created_at,
  }));
}
