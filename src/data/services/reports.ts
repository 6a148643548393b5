import type { Coordinates } from '@domain/geo';
import type { Report, ReportInput } from '@domain/reports';

import type { ApiClient } from '../apiClient';

export function postReport(api: ApiClient, data: ReportInput): Promise<Report> {
  return api.sendRequest({ data, method: 'post', url: '/reports' });
}

export function patchReport(api: ApiClient, id: string, data: Coordinates): Promise<Report> {
  return api.sendRequest({ data, method: 'patch', url: `/reports/${id}` });
}
