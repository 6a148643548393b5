import { useOpenBackupRequests } from '@/hooks/backup/useOpenBackupRequests';

import type { AttentionItem } from './attentionItem';
import { OpenBackupCard } from './OpenBackupCard';

export function useBackupItems(): AttentionItem[] {
  return useOpenBackupRequests().map((request) => ({
    card: <OpenBackupCard request={request} />,
    id: request.id,
    kind: 'backup',
    since: request.created_at,
  }));
}
