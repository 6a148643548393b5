import type { ContactFrame } from './contact';
import type { ErrorBody } from './errors';
import type { EtaUpdate } from './etaFrames';
import type { FixFrame } from './fixFrames';
import type { Message, MessageInput } from './messages';
import type { Push } from './pushes';
import type { CollectionName, EVENT_BY_COLLECTION, RowByCollection } from './sync';

type RowEvents = {
  [Name in CollectionName as (typeof EVENT_BY_COLLECTION)[Name]]: (
    row: RowByCollection[Name],
  ) => void;
};

export interface ServerToClientEvents extends RowEvents {
  /** Paused and resumed together with `fix`. */
  contact: (frame: ContactFrame) => void;
  /** Replaces `task:update` and `unit:change` for ETAs when more than a few change per second. */
  eta: (updates: EtaUpdate[]) => void;
  fix: (frame: FixFrame) => void;
  /** Sent again on each connect until the session acks it. So is `push:withdraw`. */
  push: (push: Push, acknowledge: () => void) => void;
  'push:withdraw': (withdrawal: Pick<Push, 'topic'>, acknowledge: () => void) => void;
  /** To dispatchers: the operation's timeline has new entries to fetch. */
  'timeline:change': (change: { operation_id: string }) => void;
}

export interface ClientToServerEvents {
  'fix:pause': () => void;
  /** The ack means that frames flow again, so that a `GET /units` after it misses nothing. */
  'fix:resume': (acknowledge?: () => void) => void;
  'message:send': (input: MessageInput, acknowledge?: (reply: ErrorBody | Message) => void) => void;
  /** Stores the installation's UUID as the member's `push_token`. */
  'push:register': (token: string, acknowledge?: (isStored: boolean) => void) => void;
}
