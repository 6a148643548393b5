import { pickRecordingEngagement } from '@domain/engagements';
import { isFixDue, type TimedCoordinates } from '@domain/fixes';
import { getTarget } from '@domain/geo';
import { getNextStatus, type Task } from '@domain/tasks';
import { MINUTE_MS, SECOND_MS, toTimestamp } from '@domain/time';
import { pickCurrentTask } from '@domain/units';
import { postEngagementResponse } from '@/data/services/engagements';
import { postFixes } from '@/data/services/fixes';
import { fetchProfile } from '@/data/services/profile';
import { postTaskStatus } from '@/data/services/tasks';
import type { LocationReading } from '@/platform/location';

import { DeviceReporter } from './deviceReporter';
import type { Fleet } from './fleet';
import { PromptResponder } from './promptResponder';
import { sendReceipts } from './receipts';
import { listOwnEngagements, type SimulatedSession } from './simulatedSession';

const SEEN_DELAY_MS = 2 * SECOND_MS;
const ACCEPT_DELAY_MS = 4 * SECOND_MS;
const DEPARTURE_DELAY_MS = 4 * SECOND_MS;

/** A field member who accepts every offer, drives to the target, and completes the task. */
export class CrewMember {
  private readonly deviceReporter = new DeviceReporter();
  private lastFix: null | TimedCoordinates = null;
  private readonly promptResponder = new PromptResponder();

  constructor(
    readonly email: string,
    private readonly onSceneMinutes: number,
    private readonly fleet: Fleet,
  ) {}

  async runStep(session: SimulatedSession): Promise<void> {
    const { api, memberId, tasks } = session;
    await sendReceipts(session, 'delivered');
    await sendReceipts(session, 'seen', SEEN_DELAY_MS);
    for (const { id, offered_at, state } of listOwnEngagements(session)) {
      if (state === 'offered' && Date.now() - Date.parse(offered_at) >= ACCEPT_DELAY_MS) {
        await postEngagementResponse(api, id, { accept: true });
        this.lastFix = null;
      }
    }
    await this.promptResponder.answerPrompts(session);

    await this.deviceReporter.sendReportIfDue(session);

    const task = pickCurrentTask([...tasks.values()].filter((row) => row.assignee_id === memberId));
    const isEnRoute = task?.status === 'en_route';
    const destination = isEnRoute ? getTarget(task) : null;
    const { hasArrived, reading } = this.fleet.sampleGps({ destination, email: this.email });
    const candidate = { ...reading, recordedAtMs: reading.timestampMs };
    if (hasArrived || isFixDue(this.lastFix, candidate, isEnRoute)) {
      await this.sendFix(session, reading);
    }

    const status = task && getNextStatus(task.status);
    if (status && this.isNextStatusDue(task, hasArrived)) {
      await postTaskStatus(api, task.id, { status });
    }
  }

  private isNextStatusDue({ status, updated_at }: Task, hasArrived: boolean): boolean {
    if (status === 'en_route') {
      return hasArrived;
    }
    const durationMs = status === 'accepted' ? DEPARTURE_DELAY_MS : this.onSceneMinutes * MINUTE_MS;
    return Date.now() - Date.parse(updated_at) >= durationMs;
  }

  private async sendFix(session: SimulatedSession, reading: LocationReading): Promise<void> {
    const engagement = pickRecordingEngagement(listOwnEngagements(session));
    if (engagement === undefined) {
      return;
    }
    const { lat, lng, timestampMs } = reading;
    this.lastFix = { lat, lng, recordedAtMs: timestampMs };
    const { member } = await fetchProfile(session.api);
    if (member.sharing_enabled) {
      await postFixes(session.api, [
        {
          accuracy_m: reading.accuracyMeters,
          engagement_id: engagement.id,
          heading: reading.headingDegrees,
          lat,
          lng,
          recorded_at: toTimestamp(timestampMs),
          speed_mps: reading.speedMetersPerSecond,
        },
      ]);
    }
  }
}
