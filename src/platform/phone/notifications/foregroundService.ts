import notifee, {
  AndroidForegroundServiceType,
  AndroidImportance,
  AuthorizationStatus,
  type Notification,
} from '@notifee/react-native';

import type { ForegroundService, ForegroundServiceState } from '../../foregroundService';
import type { Lifecycle } from '../../types';
import { buildAndroidAction, buildAndroidContent } from './content';

type ServiceType = ForegroundServiceState['type'];

/** The id of the channel and the notification. A running service ignores any other notification id. */
const SERVICE_ID = 'service';
/** Notifee resolves before the service has stopped, and a start during `stopSelf` crashes. */
const RESTART_DELAY_MS = 500;

const ANDROID_TYPES: Record<ServiceType, AndroidForegroundServiceType> = {
  connection: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
  location: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
};

function buildServiceNotification(state: ForegroundServiceState, type: ServiceType): Notification {
  const content = buildAndroidContent(state, {
    actions:
      state.type === 'location' ? [buildAndroidAction('stop_sharing', state.stopSharingLabel)] : [],
    asForegroundService: true,
    autoCancel: false,
    channelId: SERVICE_ID,
    // Notifee calls `startForeground` again when this changes, which replaces the previous type.
    foregroundServiceTypes: [ANDROID_TYPES[type]],
    ongoing: true,
    onlyAlertOnce: true,
  });
  return { ...content, id: SERVICE_ID };
}

async function isServiceNotificationRemoved(): Promise<boolean> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const notifications = await notifee.getDisplayedNotifications();
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    !notifications.some(({ id }) => id === SERVICE_ID)
  );
}

/** Android only. Call it at startup, outside React. */
export function createForegroundService(lifecycle: Lifecycle): ForegroundService {
  let requestedState: ForegroundServiceState | null = null;
  let runningType: null | ServiceType = null;
  let lastJob = Promise.resolve();

  // The pending runner keeps JavaScript timers running off screen. It never resolves, because its
  // completion would also demote a service that has been started since.
  notifee.registerForegroundService(() => new Promise(() => undefined));

  const stopService = async (): Promise<void> => {
    if (runningType !== null) {
      await notifee.stopForegroundService();
      runningType = null;
      await new Promise<void>((resolve) => setTimeout(resolve, RESTART_DELAY_MS));
    }
  };

  const applyRequestedState = async (): Promise<void> => {
    if (requestedState !== null) {
      const name = requestedState.channelName;
      await notifee.createChannel({ id: SERVICE_ID, importance: AndroidImportance.LOW, name });
    }
    // Read after the await, during which consent or visibility may have changed.
    const state = requestedState;
    const isForeground = lifecycle.isForeground();
    if (state === null) {
      await stopService();
    } else if (isForeground || runningType !== null) {
      // In the background, starting the service or adding the location type can crash natively.
      const type = isForeground || runningType === 'location' ? state.type : 'connection';
      await notifee.displayNotification(buildServiceNotification(state, type));
      runningType = type;
    }
  };

  // If the system has ended the service, Notifee skips `startForeground` until it is stopped.
  const recoverService = async (): Promise<void> => {
    if ((await isServiceNotificationRemoved()) && lifecycle.isForeground()) {
      await stopService();
    }
  };

  const enqueueJob = (runJob: () => Promise<void>): void => {
    // After a failure, the next change or return to the foreground applies the state again.
    lastJob = lastJob.then(runJob).catch(() => undefined);
  };

  lifecycle.watchForeground((isForeground) => {
    if (isForeground) {
      enqueueJob(recoverService);
      enqueueJob(applyRequestedState);
    }
  });
  return {
    setServiceState: (state) => {
      requestedState = state;
      enqueueJob(applyRequestedState);
    },
  };
}
