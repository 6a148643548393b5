import type { Socket } from 'socket.io-client';

import type { ClientToServerEvents, ServerToClientEvents } from '@domain/events';
import { PUSH_CATEGORIES, type Push, type PushTarget } from '@domain/pushes';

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

/** `alarm` takes the urgent pushes of the categories that otherwise have the default sound. */
export const NOTIFICATION_CHANNELS = [...PUSH_CATEGORIES, 'alarm'] as const;

export type NotificationChannel = (typeof NOTIFICATION_CHANNELS)[number];

/** Texts in the member's language. */
export interface NotificationLabels {
  accept: string;
  decline: string;
  getChannelName: (channel: NotificationChannel) => string;
}

export const NOTIFICATION_ACTION_KINDS = ['accept', 'decline', 'stop_sharing'] as const;

/** A press on a button of the notification that `topic` identifies. */
export interface NotificationAction {
  kind: (typeof NOTIFICATION_ACTION_KINDS)[number];
  topic: string;
}

/** The system may suspend the process once the promise resolves. */
export type NotificationActionHandler = (action: NotificationAction) => Promise<void>;

/** The system's notifications, one per push topic. */
export interface Notifications {
  cancelNotification: (topic: string) => Promise<void>;
  getPermission: () => Promise<NotificationPermission>;
  /** True while a browser's autoplay policy silences the page. */
  isSoundBlocked: () => boolean;
  /** Rings for a push that the app shows on its own screen. */
  playSound: (push: Push, labels: NotificationLabels) => Promise<void>;
  /** Names the channels and buttons, on systems that have them. */
  registerLabels?: (labels: NotificationLabels) => Promise<void>;
  requestPermission: () => Promise<NotificationPermission>;
  showNotification: (push: Push, labels: NotificationLabels) => Promise<void>;
  /** Call it once, at startup. It also reports the press that launched the app. */
  watchPresses: (onOpen: (target: PushTarget) => void, onAction: NotificationActionHandler) => void;
  watchSoundBlocked: (listener: () => void) => () => void;
}
