import { createSelector } from '@reduxjs/toolkit';
import type { i18n as I18n } from 'i18next';

import type { ForegroundService, ForegroundServiceState } from '@/platform/foregroundService';
import type { AppStore, RootState } from '@/store/createStore';
import { selectCurrentMember } from '@/store/selectors/rows';
import {
  selectAcceptedEngagements,
  selectEngagementSubject,
  selectSharingState,
} from '@/store/selectors/sharing';
import { watchSelector } from '@/store/watchSelector';

function selectServiceType(state: RootState): ForegroundServiceState['type'] | null {
  if (state.session.phase !== 'signed_in') {
    return null;
  }
  if (selectSharingState(state) === 'sharing') {
    return 'location';
  }
  const status = selectCurrentMember(state)?.status;
  // A pending member is waiting for the approval push.
  const expectsPushes = status === 'active' || status === 'pending';
  return expectsPushes && state.preferences.isReachableInBackground ? 'connection' : null;
}

function selectEngagementTitles(state: RootState): string {
  return selectAcceptedEngagements(state)
    .flatMap((engagement) => selectEngagementSubject(state, engagement)?.title ?? [])
    .join(', ');
}

const selectServiceStatus = createSelector(
  [
    selectServiceType,
    selectEngagementTitles,
    (state: RootState) => state.deviceStatus.connection,
    (state: RootState) => state.deviceStatus.gps,
  ],
  (type, titles, connection, gps) => ({ connection, gps, titles, type }),
);

function buildServiceState(state: RootState, i18n: I18n): ForegroundServiceState | null {
  const { connection, gps, titles, type } = selectServiceStatus(state);
  if (type === null) {
    return null;
  }
  const commonFields = {
    channelName: i18n.t('background.channelName'),
    stopSharingLabel: i18n.t('background.stopSharing'),
    type,
  };
  if (type === 'connection') {
    const title = i18n.t(`background.connection.${connection}`);
    return { ...commonFields, body: i18n.t('background.notSharing'), title };
  }
  const body =
    gps === 'ok'
      ? i18n.t(connection === 'online' ? 'background.sharing' : 'background.recordingOffline')
      : i18n.t(`sharing.gps.${gps}`);
  return { ...commonFields, body, title: titles };
}

/** Keeps the service's type and notification in step with the store and the member's language. */
export function bindForegroundService(
  service: ForegroundService,
  store: AppStore,
  i18n: I18n,
): void {
  const updateService = (): void => {
    service.setServiceState(buildServiceState(store.getState(), i18n));
  };
  watchSelector(store, selectServiceStatus, updateService);
  i18n.on('languageChanged', updateService);
}
