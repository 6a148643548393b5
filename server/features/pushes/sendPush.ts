import { randomUUID } from 'node:crypto';

import type { Timestamp } from '@domain/fields';
import type { Push, PushText } from '@domain/pushes';
import { DAY_MS, toTimestamp } from '@domain/time';
import { rooms } from '@server/core/audience';
import type { WriteContext } from '@server/core/context';
import { runAsSystem } from '@server/core/transactions';

import { formatPushTexts, type PushTextFormatter } from './pushTexts';

interface PushRequest extends Pick<Push, 'category' | 'target' | 'topic'> {
  /** Called once per language, not per recipient. */
  formatText: PushTextFormatter;
  /** No notification switch mutes it. */
  isMandatory?: boolean;
  /** Rings even while the app is in the foreground. */
  isUrgent?: boolean;
  /** How long the push waits for a session that is offline. */
  lifetimeMs?: number;
  /** Socket rooms. Membership is read at delivery, so a member who has lost access gets nothing. */
  recipientRooms: readonly string[];
  /** Pushes of one write that have the same key share their text, which is formatted once. */
  textCacheKey?: string;
}

type PushRow = {
  content_json: null | string;
  excluded_member_id: null | string;
  expires_at: Timestamp;
  room: string;
  topic: string;
};

function storePushRow(context: WriteContext, row: PushRow, isUrgent = false): void {
  context.db.execute(
    `INSERT OR REPLACE INTO main.pushes (org_id, topic, room, excluded_member_id, content_json, expires_at)
     VALUES (@org_id, @topic, @room, @excluded_member_id, @content_json, @expires_at)`,
    { ...row, org_id: context.orgId },
  );
  context.runAfterCommit(() => context.services.events.emit('pushStored', row.room, isUrgent));
}

/**
 * Sends a push to every session in `recipientRooms`, except the caller's own. To ring again, call
 * it again with the same `topic`: the new push replaces the previous one.
 */
export function sendPush(
  context: WriteContext,
  {
    formatText,
    isMandatory = false,
    isUrgent = false,
    lifetimeMs = DAY_MS,
    recipientRooms,
    textCacheKey,
    ...fields
  }: PushRequest,
): void {
  const push: Omit<Push, keyof PushText> = {
    ...fields,
    expires_at: toTimestamp(Date.parse(context.now) + lifetimeMs),
    id: randomUUID(),
    is_mandatory: isMandatory,
    is_urgent: isUrgent,
    sent_at: context.now,
  };
  const texts = formatPushTexts(context, textCacheKey ?? push.id, formatText);
  const pushByLocale = Object.fromEntries(
    texts.map(([locale, text]) => [locale, { ...push, ...text }]),
  );
  const row = {
    content_json: JSON.stringify(pushByLocale),
    excluded_member_id: context.caller?.id ?? null,
    expires_at: push.expires_at,
    topic: push.topic,
  };
  // The same transaction may have made the caller inactive.
  runAsSystem(context, () => {
    for (const room of recipientRooms) {
      storePushRow(context, { ...row, room }, isUrgent);
    }
  });
}

/** Makes the push of `topic` obsolete for all its recipients, or only for `memberId`. */
export function withdrawPush(context: WriteContext, topic: string, memberId?: string): void {
  runAsSystem(context, () => {
    const liveRows = context.db.queryRows<PushRow>(
      // One member's withdrawal is one row, however many rooms the push has.
      `SELECT * FROM pushes WHERE topic = ? AND content_json IS NOT NULL
       ${memberId === undefined ? '' : 'LIMIT 1'}`,
      topic,
    );
    for (const row of liveRows) {
      const room = memberId === undefined ? row.room : rooms.forActiveMember(memberId);
      storePushRow(context, { ...row, content_json: null, excluded_member_id: null, room });
    }
  });
}
