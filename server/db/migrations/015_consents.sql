-- Each switch-on, and each Accept made with sharing on. A withdrawal that arrives late ends at the next one.
CREATE TABLE consents (
  id INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  -- No foreign key, because a consent outlasts its session.
  session_id TEXT NOT NULL,
  consented_at TEXT NOT NULL,
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX consents_by_member ON consents (org_id, member_id, consented_at);

-- The stored replies that hold a copy of a fix.
CREATE INDEX idempotency_keys_by_position_row ON idempotency_keys (org_id, result_json ->> 'id')
  WHERE result_json ->> 'position_engagement_id' IS NOT NULL;
