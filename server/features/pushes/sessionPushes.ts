import type { Timestamp } from '@domain/fields';
import type { ReadContext, WriteContext } from '@server/core/context';

/** The latest push or withdrawal of one topic, as it applies to one session. */
export interface SessionPush {
  expires_at: Timestamp;
  is_due: 0 | 1;
  /** The event in the member's language. Null for a withdrawal. */
  push_json: null | string;
  seq: number;
  topic: string;
}

/**
 * Oldest first, and empty if the session has ended. Of what was sent before the session began,
 * only unanswered offers are due.
 */
export function listSessionPushes(
  { db, now }: ReadContext,
  sessionId: string,
  sessionRooms: Iterable<string>,
  afterSeq: number,
): SessionPush[] {
  return db.queryRows<SessionPush>(
    `SELECT latest.seq, latest.topic, latest.expires_at, content_json ->> members.locale AS push_json,
            latest.seq > coalesce((
              SELECT push_seq FROM push_acks WHERE session_id = @sessionId AND topic = latest.topic
            ), 0)
            AND latest.expires_at > @now
            AND excluded_member_id IS NOT members.id
            AND (content_json IS NULL
              OR content_json ->> '$.en.category' = 'assignment'
              OR content_json ->> '$.en.sent_at' >= sessions.created_at) AS is_due
     FROM (
       SELECT max(seq) AS seq, topic, excluded_member_id, content_json, expires_at
       FROM json_each(@roomsJson) AS rooms CROSS JOIN pushes ON pushes.room = rooms.value
       WHERE seq > @afterSeq
       GROUP BY topic
     ) AS latest
     CROSS JOIN sessions ON sessions.id = @sessionId
     CROSS JOIN members ON members.id = sessions.member_id
     ORDER BY latest.seq`,
    { afterSeq, now, roomsJson: JSON.stringify([...sessionRooms]), sessionId },
  );
}

/** Does nothing if the session has ended meanwhile. */
export function recordAck(
  { db }: WriteContext,
  sessionId: string,
  { expires_at, seq, topic }: SessionPush,
): void {
  db.execute(
    `INSERT INTO main.push_acks (org_id, session_id, topic, push_seq, expires_at)
     SELECT org_id, id, @topic, @seq, @expires_at FROM sessions WHERE id = @sessionId
     ON CONFLICT DO UPDATE SET push_seq = @seq, expires_at = @expires_at WHERE push_seq < @seq`,
    { expires_at, seq, sessionId, topic },
  );
}
