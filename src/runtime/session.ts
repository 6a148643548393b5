import type { i18n as I18n } from 'i18next';

import { createApiClient, type ApiClient, type ApiRequest } from '@/data/apiClient';
import { RequestError, toRequestError } from '@/data/requestError';
import type { PhotoSource } from '@/platform/photos';
import { createSocket } from '@/sockets/createSocket';
import { subscribeToTimeline } from '@/sockets/timelineChanges';
import { selectRows } from '@/store/selectors/rows';

import { startDeviceReports } from './deviceReports';
import { HazardMonitor } from './hazardMonitor';
import { deleteCachedLayers } from './layerCache';
import { Outbox } from './outbox/outbox';
import { OfferReceipts } from './pushes/offerReceipts';
import type { PushInbox } from './pushes/pushInbox';
import { startPushes } from './pushes/startPushes';
import type { SessionContext } from './sessionContext';
import { syncOnNewChannel, uploadReadMarkers } from './sync/channelSync';
import { ClockMonitor } from './sync/clockMonitor';
import { startConnection } from './sync/connection';
import { recordHeartbeats } from './sync/heartbeats';
import { PositionFeed } from './sync/positionFeed';
import { Synchronizer } from './sync/synchronizer';
import { Tracker } from './tracker';

/** Everything that runs while one member is signed in. */
export interface Session {
  api: ApiClient;
  hazardMonitor: HazardMonitor;
  /** `path` is a photo's path on the server. */
  loadRemotePhoto: (path: string) => Promise<PhotoSource>;
  memberId: string;
  offerReceipts: OfferReceipts;
  outbox: Outbox;
  positionFeed: PositionFeed;
  pushInbox: PushInbox;
  stop: () => void;
  /** Returns the function that unsubscribes. */
  subscribeToTimeline: (operationId: string, onChange: () => void) => () => void;
  synchronizer: Synchronizer;
  tracker: Tracker;
}

interface SessionOptions extends Pick<
  SessionContext,
  'clock' | 'memberId' | 'platform' | 'serverUrl' | 'store'
> {
  i18n: I18n;
  onExpired: () => void;
  token: string;
}

export async function startSession({
  i18n,
  onExpired,
  token,
  ...options
}: SessionOptions): Promise<Session> {
  const cleanups: (() => void)[] = [];
  let isStopped = false;

  const handleRequestError = ({ code }: RequestError): void => {
    const isBelievedOnline = options.store.getState().deviceStatus.connection === 'online';
    if (code === 'unauthenticated') {
      onExpired();
    } else if (code === 'member_inactive' || (code === 'no_connection' && isBelievedOnline)) {
      void synchronizer.requestSync();
    }
  };
  const throwIfStopped = (): void => {
    if (isStopped) {
      throw new RequestError('no_connection');
    }
  };
  const client = createApiClient(options.serverUrl, token);
  const api: ApiClient = {
    sendRequest: async <Reply>(request: ApiRequest) => {
      throwIfStopped();
      const reply = await client.sendRequest<Reply>(request).catch((error: unknown) => {
        throwIfStopped();
        handleRequestError(toRequestError(error));
        throw error;
      });
      throwIfStopped();
      return reply;
    },
  };

  const context: SessionContext = {
    ...options,
    addCleanup: (cleanUp) => cleanups.push(cleanUp),
    api,
    socket: createSocket(options.serverUrl, token),
  };
  const synchronizer = new Synchronizer(context);
  const outbox = new Outbox(context, synchronizer);
  // Before the tracker: a queued Leave or switch-off must count from the first moment.
  await outbox.startSending();
  const pushInbox = await startPushes(context, i18n, synchronizer);
  const hazardMonitor = new HazardMonitor(context, i18n, pushInbox);
  const tracker = new Tracker(
    context,
    outbox,
    new ClockMonitor(context, synchronizer),
    hazardMonitor,
  );
  const offerReceipts = new OfferReceipts(context);
  const positionFeed = new PositionFeed(context);
  startDeviceReports(context, tracker);
  recordHeartbeats(context);
  uploadReadMarkers(context);
  syncOnNewChannel(context, synchronizer);
  startConnection(context, synchronizer);
  // Frees the space of deleted layers. If this fails, the next start repeats it.
  deleteCachedLayers(
    options.platform.storage,
    selectRows(options.store.getState(), 'layers'),
  ).catch(() => undefined);

  const loadRemotePhoto = (path: string): Promise<PhotoSource> =>
    options.platform.photos.loadRemoteSource({
      headers: { Authorization: `Bearer ${token}` },
      uri: options.serverUrl + path,
    });
  const stop = (): void => {
    isStopped = true;
    for (const cleanUp of cleanups.splice(0).reverse()) {
      cleanUp();
    }
  };
  return {
    api,
    hazardMonitor,
    loadRemotePhoto,
    memberId: options.memberId,
    offerReceipts,
    outbox,
    positionFeed,
    pushInbox,
    stop,
    subscribeToTimeline: (operationId, onChange) =>
      subscribeToTimeline(context.socket, operationId, onChange),
    synchronizer,
    tracker,
  };
}
