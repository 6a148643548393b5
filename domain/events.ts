import type { ErrorBody } from './errors';
import type { FixFrame } from './fixFrames';
import type { Message, MessageInput } from './messages';
import type { CollectionName, EVENT_BY_COLLECTION, RowByCollection } from './sync';

type RowEvents = {
  [Name in CollectionName as (typeof EVENT_BY_COLLECTION)[Name]]: (
    row: RowByCollection[Name],
  ) => void;
};

export interface ServerToClientEvents extends RowEvents {
  fix: (frame: FixFrame) => void;
}

export interface ClientToServerEvents {
  'fix:pause': () => void;
  /** The ack means that frames flow again, so that a `GET /units` after it misses nothing. */
  'fix:resume': (acknowledge?: () => void) => void;
  'message:send': (input: MessageInput, acknowledge?: (reply: ErrorBody | Message) => void) => void;
}
