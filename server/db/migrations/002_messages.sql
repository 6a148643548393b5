CREATE TABLE channels (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  seq INTEGER NOT NULL,
  kind TEXT NOT NULL CHECK (kind IN ('org', 'team', 'operation')),
  ref_id TEXT,
  name TEXT NOT NULL,
  revision INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  closed_at TEXT,
  deleted_at TEXT,
  CHECK (id = coalesce(ref_id, org_id)),
  UNIQUE (org_id, id)
) STRICT;
CREATE INDEX channels_by_seq ON channels (org_id, seq);
CREATE INDEX channels_by_age ON channels (org_id, created_at, id);
CREATE INDEX channels_by_closing ON channels (org_id, closed_at);

CREATE TABLE messages (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  channel_id TEXT NOT NULL,
  ordinal INTEGER NOT NULL,
  sender_id TEXT NOT NULL,
  body TEXT NOT NULL,
  sent_at TEXT NOT NULL,
  client_created_at TEXT NOT NULL,
  FOREIGN KEY (org_id, channel_id) REFERENCES channels (org_id, id),
  FOREIGN KEY (org_id, sender_id) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX messages_by_seq ON messages (org_id, seq);
CREATE UNIQUE INDEX messages_by_channel ON messages (org_id, channel_id, ordinal);

CREATE TABLE read_markers (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  member_id TEXT NOT NULL,
  channel_id TEXT NOT NULL,
  ordinal INTEGER NOT NULL,
  UNIQUE (org_id, member_id, channel_id),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, channel_id) REFERENCES channels (org_id, id)
) STRICT;
CREATE INDEX read_markers_by_seq ON read_markers (org_id, seq);

-- Decides access to an operation's channel.
CREATE INDEX engagements_accepted ON engagements (org_id, member_id, operation_id)
WHERE accepted_at IS NOT NULL;
