import { DEVICE_REPORT_INTERVAL_MS, type DeviceReport } from '@domain/contact';
import { SECOND_MS } from '@domain/time';
import { putDeviceReport } from '@/data/services/units';
import type { RootState } from '@/store/createStore';
import { selectIsOnlineAndActive } from '@/store/selectors/connection';
import { selectRow } from '@/store/selectors/rows';
import { selectIsRecordingDevice, selectSharingState } from '@/store/selectors/sharing';
import { watchSelector } from '@/store/watchSelector';

import { repeatDuringSession, type SessionContext } from './sessionContext';
import type { Tracker } from './tracker';

/** How often the state is compared with the last report. It also limits the rate when GPS flaps. */
const POLL_INTERVAL_MS = 5 * SECOND_MS;
/** Half a poll early, so that timer jitter cannot delay a report by a whole poll. */
const REPORT_DUE_AFTER_MS = DEVICE_REPORT_INTERVAL_MS - POLL_INTERVAL_MS / 2;

/** The server must know of the consent too, or it would discard the report. */
function selectCanReport(state: RootState): boolean {
  return (
    selectIsOnlineAndActive(state) &&
    selectIsRecordingDevice(state) &&
    Boolean(selectRow(state, 'units', state.session.memberId)?.sharing_started_at)
  );
}

function getGpsState(state: RootState, tracker: Tracker): DeviceReport['gps'] {
  if (selectSharingState(state) !== 'sharing') {
    return 'off';
  }
  const { gps } = state.deviceStatus;
  // Indoors, readings can stop without an error.
  return gps === 'ok' && tracker.findLatestFix() === null ? 'unavailable' : gps;
}

/** Reports bypass the Outbox: only the current state matters, so none is stored or sent late. */
export function startDeviceReports(context: SessionContext, tracker: Tracker): void {
  const { addCleanup, api, clock, platform, store } = context;
  let lastSent: null | { json: string; sentAtMs: number } = null;
  let isSending = false;

  const sendReportIfDue = async (): Promise<void> => {
    const battery = await platform.device.readBattery().catch(() => null);
    const state = store.getState();
    const report: DeviceReport = {
      battery,
      gps: getGpsState(state, tracker),
      permission: state.deviceStatus.locationPermission ?? 'undetermined',
    };
    const candidate = { json: JSON.stringify(report), sentAtMs: clock.now() };
    const isDue =
      candidate.json !== lastSent?.json ||
      Math.abs(candidate.sentAtMs - lastSent.sentAtMs) >= REPORT_DUE_AFTER_MS;
    // Consent may have ended while the battery was being read.
    if (isDue && selectCanReport(state)) {
      const { is_stored } = await putDeviceReport(api, report);
      lastSent = is_stored ? candidate : null;
    }
  };

  const pollState = (): void => {
    if (!selectCanReport(store.getState())) {
      lastSent = null;
    } else if (!isSending) {
      isSending = true;
      // After a failure the report is still due, so the next poll retries.
      void Promise.allSettled([sendReportIfDue()]).then(() => {
        isSending = false;
      });
    }
  };

  addCleanup(watchSelector(store, selectCanReport, pollState));
  repeatDuringSession(context, POLL_INTERVAL_MS, pollState);
}
