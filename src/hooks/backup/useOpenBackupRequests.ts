import { useMemo } from 'react';

import type { BackupRequest } from '@domain/backupRequests';

import { useRows } from '../rows/useRows';

/** Oldest first. */
export function useOpenBackupRequests(): readonly BackupRequest[] {
  const requests = useRows('backup_requests');
  return useMemo(
    () =>
      requests
        .filter(({ status }) => status === 'open')
        .sort((a, b) => Date.parse(a.created_at) - Date.parse(b.created_at)),
    [requests],
  );
}
