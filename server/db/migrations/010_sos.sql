CREATE TABLE sos (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  member_id TEXT NOT NULL,
  operation_ids TEXT NOT NULL,
  recipient_ids TEXT NOT NULL,
  lat REAL,
  lng REAL,
  position_engagement_id TEXT,
  position_recorded_at TEXT,
  raised_at TEXT NOT NULL,
  acknowledged_by TEXT,
  acknowledged_at TEXT,
  cleared_by TEXT,
  cleared_at TEXT,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, acknowledged_by) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, cleared_by) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, position_engagement_id) REFERENCES engagements (org_id, id)
) STRICT;
CREATE INDEX sos_by_seq ON sos (org_id, seq);
CREATE INDEX sos_by_age ON sos (org_id, raised_at, id);
CREATE INDEX sos_by_clearance ON sos (org_id, cleared_at, member_id, raised_at);
