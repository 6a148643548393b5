import { randomInt } from 'node:crypto';

import { SECOND_MS } from '@domain/time';
import { postAlertAcknowledgement } from '@/data/services/alerts';
import { postRollCallAnswer } from '@/data/services/rollCalls';
import { fetchSyncPage } from '@/data/services/sync';

import type { SimulatedSession } from './simulatedSession';

const MIN_POLL_INTERVAL_MS = 3 * SECOND_MS;
const MAX_POLL_INTERVAL_MS = 8 * SECOND_MS;

/** Confirms alerts and answers roll calls. Random intervals spread the members' answers out. */
export class PromptResponder {
  private cursor: null | string = null;
  private nextPollAtMs = 0;

  async answerPrompts({ api }: SimulatedSession): Promise<void> {
    if (Date.now() < this.nextPollAtMs) {
      return;
    }
    this.nextPollAtMs = Date.now() + randomInt(MIN_POLL_INTERVAL_MS, MAX_POLL_INTERVAL_MS);
    const page = await fetchSyncPage(api, this.cursor);
    for (const { acknowledged_at, alert_id } of page.alert_receipts ?? []) {
      if (acknowledged_at === null) {
        await postAlertAcknowledgement(api, alert_id, {});
      }
    }
    for (const { ok, roll_call_id } of page.roll_call_answers ?? []) {
      if (ok === null) {
        await postRollCallAnswer(api, roll_call_id, { ok: true });
      }
    }
    this.cursor = page.cursor;
  }
}
