import type { DeviceReport, DeviceReportResult } from '@domain/contact';
import type { Page } from '@domain/fields';
import type { Unit } from '@domain/units';

import type { ApiClient } from '../apiClient';

export function fetchUnits(api: ApiClient): Promise<Page<Unit>> {
  return api.sendRequest({ url: '/units' });
}

export function putDeviceReport(api: ApiClient, report: DeviceReport): Promise<DeviceReportResult> {
  return api.sendRequest({ data: report, method: 'put', url: '/device-report' });
}
