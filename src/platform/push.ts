import type { Socket } from 'socket.io-client';

import type { ClientToServerEvents, ServerToClientEvents } from '@domain/events';
import type { Push, PushTarget } from '@domain/pushes';

export type PushMessage = { kind: 'push'; push: Push } | { kind: 'withdrawal'; topic: string };

/** The message is acknowledged once the promise resolves. If it rejects, the message comes again. */
export type PushHandler = (message: PushMessage) => Promise<void>;

export interface PushGateway {
  /** Sets the one handler. Call it before `register`. */
  onMessage: (handler: PushHandler) => void;
  /** Starts delivery to the installation that `token` identifies. */
  register: (token: string) => void;
  unregister: () => void;
}

/** Called once per session, with its socket before that connects. */
export type PushGatewayFactory = (
  socket: Socket<ServerToClientEvents, ClientToServerEvents>,
) => PushGateway;

export type NotificationPermission = 'denied' | 'granted' | 'undetermined' | 'unsupported';

/** The system's notifications, one per push topic. `categoryName` labels the Android channel. */
export interface Notifications {
  cancelNotification: (topic: string) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  /** True while a browser's autoplay policy silences the page. */
  isSoundBlocked: () => boolean;
  /** Rings for a push that the app shows on its own screen. */
  playSound: (push: Push, categoryName: string) => Promise<void>;
  requestPermission: () => Promise<NotificationPermission>;
  showNotification: (push: Push, categoryName: string) => Promise<void>;
  /** Call it once, at startup. It also reports the press that launched the app. */
  watchPresses: (listener: (target: PushTarget) => void) => void;
  watchSoundBlocked: (listener: () => void) => () => void;
}
