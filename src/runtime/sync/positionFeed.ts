import type { ContactFrame } from '@domain/contact';
import { decodeFixFrame, type FixFrame } from '@domain/fixFrames';
import { SECOND_MS, toTimestamp } from '@domain/time';
import { fetchUnits } from '@/data/services/units';
import type { Unsubscribe } from '@/platform/types';
import type { RootState } from '@/store/createStore';
import { selectIsOnlineAndActive } from '@/store/selectors/connection';
import { selectLiveUnits, selectUnitsByNumber } from '@/store/selectors/units';
import { cacheActions } from '@/store/slices/cache';
import { liveContactsActions, type LiveContact } from '@/store/slices/liveContacts';
import { livePositionsActions, type LivePosition } from '@/store/slices/livePositions';
import { watchSelector } from '@/store/watchSelector';

import { repeatDuringSession, type SessionContext } from '../sessionContext';

const CACHE_INTERVAL_MS = 30 * SECOND_MS;

function selectCanShowFrames(state: RootState): boolean {
  return selectIsOnlineAndActive(state) && state.deviceStatus.isForeground;
}

/** Receives `fix` and `contact` frames only while a screen that shows positions is visible. */
export class PositionFeed {
  private viewerCount = 0;

  constructor(private readonly context: SessionContext) {
    const { addCleanup, socket, store } = context;
    socket.on('fix', (frame) => {
      this.applyFrame(frame);
    });
    socket.on('contact', (frame) => {
      this.applyContactFrame(frame);
    });
    // The server starts every socket with frames on.
    socket.on('connect', () => {
      this.updateSubscription();
    });
    addCleanup(
      watchSelector(store, selectCanShowFrames, () => {
        this.updateSubscription();
      }),
    );
    repeatDuringSession(context, CACHE_INTERVAL_MS, () => {
      this.movePositionsToCache();
    });
  }

  addViewer(): Unsubscribe {
    this.changeViewerCount(1);
    return () => {
      this.changeViewerCount(-1);
    };
  }

  private applyContactFrame(frame: ContactFrame): void {
    const { store } = this.context;
    const unitsByNumber = selectUnitsByNumber(store.getState());
    const contacts: Record<string, LiveContact> = {};
    for (const [unitNumber, contactAtMs, report] of frame) {
      const unit = unitsByNumber.get(unitNumber);
      if (unit?.sharing_enabled) {
        contacts[unit.id] = { contact_at: toTimestamp(contactAtMs), device_report: report };
      }
    }
    store.dispatch(liveContactsActions.received(contacts));
  }

  private applyFrame(frame: FixFrame): void {
    const { store } = this.context;
    const unitsByNumber = selectUnitsByNumber(store.getState());
    const positions: Record<string, LivePosition> = {};
    for (const { lat, lng, recordedAtMs, unitNumber } of decodeFixFrame(frame)) {
      const unit = unitsByNumber.get(unitNumber);
      // A sync can overtake a frame, and may already have told us that sharing is off.
      if (unit?.sharing_enabled) {
        positions[unit.id] = { lat, lng, recorded_at: toTimestamp(recordedAtMs), seq: unit.seq };
      }
    }
    store.dispatch(livePositionsActions.received(positions));
  }

  private changeViewerCount(difference: number): void {
    const hadViewers = this.viewerCount > 0;
    this.viewerCount += difference;
    if (hadViewers !== this.viewerCount > 0) {
      this.updateSubscription();
    }
  }

  private movePositionsToCache(): void {
    const { store } = this.context;
    store.dispatch(cacheActions.rowsReceived({ units: selectLiveUnits(store.getState()) }));
    store.dispatch(livePositionsActions.cleared());
  }

  private updateSubscription(): void {
    const { api, socket, store } = this.context;
    if (this.viewerCount === 0 || !selectCanShowFrames(store.getState())) {
      this.movePositionsToCache();
      if (socket.connected) {
        socket.emit('fix:pause');
      }
      return;
    }
    socket.emit('fix:resume', () => {
      fetchUnits(api).then(
        ({ items }) => store.dispatch(cacheActions.replyRowsReceived({ units: items })),
        // Cached positions keep showing with their true age, and the next frames replace them.
        () => undefined,
      );
    });
  }
}
