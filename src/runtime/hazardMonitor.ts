import { createSelector } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';

import type { FixInput } from '@domain/fixes';
import { isClearOfZone, isHazardZone, isInsideZone } from '@domain/hazards';
import type { MapFeature } from '@domain/mapFeatures';
import { DAY_MS, toTimestamp } from '@domain/time';
import type { RootState } from '@/store/createStore';
import { selectRows } from '@/store/selectors/rows';
import { selectIsRecordingDevice } from '@/store/selectors/sharing';
import { hazardsActions } from '@/store/slices/hazards';

import type { PushInbox } from './pushes/pushInbox';
import type { SessionContext } from './sessionContext';

export const selectMonitoredZones = createSelector(
  [(state: RootState) => selectRows(state, 'features'), selectIsRecordingDevice],
  (features, isRecordingDevice) => (isRecordingDevice ? features.filter(isHazardZone) : []),
);

function getWarningTopic(zoneId: string): string {
  return `hazard-warning:${zoneId}`;
}

/** Warns the member on entering a cached hazard zone. It needs no connection and no screen. */
export class HazardMonitor {
  constructor(
    private readonly context: SessionContext,
    private readonly i18n: I18n,
    private readonly pushInbox: PushInbox,
  ) {}

  confirmWarning(zoneId: string): Promise<void> {
    this.context.store.dispatch(hazardsActions.warningConfirmed(zoneId));
    return this.pushInbox.dismissTopic(getWarningTopic(zoneId));
  }

  /** Returns true if a stay started or ended. Without a `fix`, a stay ends only with its zone or with consent. */
  updateStays(fix: FixInput | null): boolean {
    const { store } = this.context;
    const previousZoneIds = store.getState().hazards.stays.map(({ zoneId }) => zoneId);
    const currentZones = selectMonitoredZones(store.getState()).filter((zone) =>
      previousZoneIds.includes(zone.id)
        ? fix === null || !isClearOfZone(zone, fix)
        : fix !== null && isInsideZone(zone, fix),
    );
    const enteredZones = currentZones.filter(({ id }) => !previousZoneIds.includes(id));
    const exitedZoneIds = previousZoneIds.filter((zoneId) =>
      currentZones.every(({ id }) => id !== zoneId),
    );
    for (const zoneId of exitedZoneIds) {
      store.dispatch(hazardsActions.stayEnded(zoneId));
      void this.pushInbox.dismissTopic(getWarningTopic(zoneId));
    }
    for (const zone of enteredZones) {
      store.dispatch(hazardsActions.stayStarted(zone.id));
      this.raiseAlarm(zone);
    }
    return enteredZones.length + exitedZoneIds.length > 0;
  }

  private raiseAlarm({ id, label }: MapFeature): void {
    const { clock, platform } = this.context;
    this.pushInbox
      .receivePush({
        body: this.i18n.t('hazards.warning.body', { label }),
        category: 'alert',
        expires_at: toTimestamp(clock.now() + DAY_MS),
        id: platform.device.createUuid(),
        is_mandatory: true,
        is_urgent: true,
        sent_at: toTimestamp(clock.now()),
        target: null,
        title: this.i18n.t('hazards.warning.title'),
        topic: getWarningTopic(id),
      })
      // A push that cannot be stored is still presented.
      .catch(() => undefined);
  }
}
