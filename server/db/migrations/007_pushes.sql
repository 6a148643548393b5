-- The latest push of each topic for each socket room: one row, however many members the room has.
CREATE TABLE pushes (
  seq INTEGER PRIMARY KEY AUTOINCREMENT,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  topic TEXT NOT NULL,
  room TEXT NOT NULL,
  excluded_member_id TEXT,
  -- The push event by locale. NULL marks a withdrawal.
  content_json TEXT,
  expires_at TEXT NOT NULL,
  UNIQUE (org_id, topic, room)
) STRICT;
CREATE INDEX pushes_by_room ON pushes (org_id, room, seq);
CREATE INDEX pushes_by_expiry ON pushes (org_id, expires_at);
CREATE INDEX pushes_by_live_topic ON pushes (org_id, topic) WHERE content_json IS NOT NULL;

-- The highest pushes.seq that a session has acknowledged in each topic.
CREATE TABLE push_acks (
  org_id TEXT NOT NULL,
  session_id TEXT NOT NULL,
  topic TEXT NOT NULL,
  push_seq INTEGER NOT NULL,
  expires_at TEXT NOT NULL,
  UNIQUE (org_id, session_id, topic),
  FOREIGN KEY (org_id, session_id) REFERENCES sessions (org_id, id) ON DELETE CASCADE
) STRICT;
CREATE INDEX push_acks_by_expiry ON push_acks (org_id, expires_at);
