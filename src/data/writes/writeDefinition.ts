import type { Author, Timestamp } from '@domain/fields';
import type { RowBatch } from '@domain/sync';
import type { RowTables } from '@/types/rows';

import type { ApiClient } from '../apiClient';

/**
 * Highest first. An `sos` write aborts other uploads, retries without backoff, and is sent even if
 * the device cannot store it.
 */
export const WRITE_PRIORITIES = ['sos', 'urgent', 'position', 'normal', 'bulk'] as const;
export type WritePriority = (typeof WRITE_PRIORITIES)[number];

/**
 * Everything that the Outbox needs to know about one kind of write. Payloads are stored on devices,
 * so a released payload type may gain optional fields but must not change otherwise.
 * An attached fix belongs in the payload's top-level `fix`, which the Outbox checks for consent.
 */
export interface WriteDefinition<Payload> {
  /** Lays the expected result over a draft of the server's rows, unless they already contradict it. */
  applyOverlay?: (
    rows: RowTables,
    payload: Payload,
    origin: { author: Author; queuedAt: Timestamp },
  ) => void;
  /** For a write that creates a row: true if the server's `rows` contain it. */
  hasCreatedRow?: (rows: RowTables, payload: Payload) => boolean;
  /** True if the server also changes rows that its reply does not carry, so a sync must follow. */
  hasSideEffects?: boolean;
  /** True for offers and alerts, which ask their author again before going out late. */
  isTimeSensitive?: boolean;
  /** The rows that this write changes. It waits for earlier writes that change any of them. */
  listChangedIds: (payload: Payload) => string[];
  /** Photos on this device. They are uploaded one by one, at `bulk` priority, before the write. */
  listPhotoIds?: (payload: Payload) => string[];
  /** Further rows whose earlier writes must go first. */
  listReferencedIds?: (payload: Payload) => (null | string | undefined)[];
  priority: WritePriority;
  /** Resolves with the stored rows. */
  sendWrite: (api: ApiClient, payload: Payload) => Promise<RowBatch>;
  /** True if the write can stop position sharing. It then applies even if it cannot be stored. */
  withdrawsConsent?: (payload: Payload) => boolean;
}
