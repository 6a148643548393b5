import type { BackupRequest, BackupRequestInput } from '@domain/backupRequests';

import type { ApiClient } from '../apiClient';

export function postBackupRequest(
  api: ApiClient,
  data: BackupRequestInput,
): Promise<BackupRequest> {
  return api.sendRequest({ data, method: 'post', url: '/backup-requests' });
}

export function postBackupCancellation(api: ApiClient, id: string): Promise<BackupRequest> {
  return api.sendRequest({ method: 'post', url: `/backup-requests/${id}/cancel` });
}
