import { randomInt } from 'node:crypto';

import { DEVICE_REPORT_INTERVAL_MS, type DeviceReport } from '@domain/contact';
import { putDeviceReport } from '@/data/services/units';

import type { SimulatedSession } from './simulatedSession';

/** A simulated member's phone. The server discards its reports while they have sharing off. */
export class DeviceReporter {
  private lastSentAtMs = 0;
  private readonly report: DeviceReport = {
    battery: { is_charging: false, percent: randomInt(45, 96) },
    gps: 'ok',
    permission: 'background',
  };

  async sendReportIfDue({ api, engagements, memberId }: SimulatedSession): Promise<void> {
    const isEngaged = [...engagements.values()].some(
      ({ member_id, state }) => member_id === memberId && state === 'accepted',
    );
    if (isEngaged && Date.now() - this.lastSentAtMs >= DEVICE_REPORT_INTERVAL_MS) {
      await putDeviceReport(api, this.report);
      this.lastSentAtMs = Date.now();
    }
  }
}
