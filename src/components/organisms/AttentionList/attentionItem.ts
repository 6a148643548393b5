import type { ReactElement } from 'react';

import type { Timestamp } from '@domain/fields';

/** Most urgent first. */
const ATTENTION_KINDS = [
  'sos',
  'hazard',
  'roll_call',
  'lost_contact',
  'undelivered_offer',
  'unanswered_offer',
  'unconfirmed_alert',
  'declined_task',
  'backup',
] as const;

/** Something that a dispatcher must act on. */
export interface AttentionItem {
  card: ReactElement;
  /** Unique among the items of its kind. */
  id: string;
  kind: (typeof ATTENTION_KINDS)[number];
  since: Timestamp;
}

/** By kind, then oldest first. */
export function compareByUrgency(a: AttentionItem, b: AttentionItem): number {
  return (
    ATTENTION_KINDS.indexOf(a.kind) - ATTENTION_KINDS.indexOf(b.kind) ||
    Date.parse(a.since) - Date.parse(b.since)
  );
}

export function getAttentionTone(kind: AttentionItem['kind']): 'danger' | 'warning' {
  return ATTENTION_KINDS.indexOf(kind) <= ATTENTION_KINDS.indexOf('undelivered_offer')
    ? 'danger'
    : 'warning';
}
