CREATE TABLE alerts (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  channel_id TEXT NOT NULL,
  team_id TEXT,
  operation_id TEXT,
  operation_title TEXT,
  level TEXT NOT NULL CHECK (level IN ('info', 'warning', 'critical')),
  body TEXT NOT NULL,
  sent_by TEXT NOT NULL,
  sent_at TEXT NOT NULL,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, channel_id) REFERENCES channels (org_id, id),
  FOREIGN KEY (org_id, team_id) REFERENCES teams (org_id, id),
  FOREIGN KEY (org_id, operation_id) REFERENCES operations (org_id, id),
  FOREIGN KEY (org_id, sent_by) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX alerts_by_seq ON alerts (org_id, seq);
CREATE INDEX alerts_by_age ON alerts (org_id, sent_at, id);

-- Apart from alerts, so that an acknowledgement is not broadcast to every other recipient.
CREATE TABLE alert_receipts (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  alert_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  acknowledged_at TEXT,
  UNIQUE (org_id, alert_id, member_id),
  FOREIGN KEY (org_id, alert_id) REFERENCES alerts (org_id, id),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
) STRICT;
-- No index starts with member_id: each alert would rewrite one of its pages per recipient.
CREATE INDEX alert_receipts_by_seq ON alert_receipts (org_id, seq, member_id);

CREATE TABLE alert_tallies (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  sent_by TEXT NOT NULL,
  recipient_count INTEGER NOT NULL,
  acknowledged_count INTEGER NOT NULL DEFAULT 0,
  FOREIGN KEY (org_id, id) REFERENCES alerts (org_id, id),
  FOREIGN KEY (org_id, sent_by) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX alert_tallies_by_seq ON alert_tallies (org_id, seq);
CREATE INDEX alert_tallies_by_sender ON alert_tallies (org_id, sent_by, seq);
CREATE INDEX alert_tallies_incomplete ON alert_tallies (org_id, id)
  WHERE acknowledged_count < recipient_count;
