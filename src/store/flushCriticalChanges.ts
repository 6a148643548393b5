import type { AppStore, RootState } from './createStore';
import { selectSharingState } from './selectors/sharing';

function listCriticalValues(state: RootState): unknown[] {
  return [
    // A restart must not resume tracking that has stopped, or bring back a cache that was dropped.
    selectSharingState(state),
    state.cache.replica.epoch,
    // Offline, a restart can only show what is on disk. Off screen, timers may stop.
    state.deviceStatus.connection === 'offline',
    state.deviceStatus.isForeground,
    // These cannot be fetched again while offline.
    state.cache.replica.rows.layers,
    state.hazards.stays,
    state.layers.enabledIds,
    state.session.clockOffsetMs,
  ];
}

/** The persisted slices are written on a timer, but at once after a change that must survive a kill. */
export function flushCriticalChanges(store: AppStore): void {
  let flushedValues = listCriticalValues(store.getState());
  store.subscribe(() => {
    const values = listCriticalValues(store.getState());
    if (values.some((value, index) => value !== flushedValues[index])) {
      flushedValues = values;
      void store.flushState();
    }
  });
}
