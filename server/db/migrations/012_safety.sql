-- The bounding box of each current hazard zone, so that a distant fix needs no geometry.
CREATE TABLE hazard_zones (
  org_id TEXT NOT NULL,
  feature_id TEXT NOT NULL,
  -- When the zone became a hazard with its present outline. Earlier fixes are not tested.
  marked_at TEXT NOT NULL,
  south REAL NOT NULL,
  north REAL NOT NULL,
  west REAL NOT NULL,
  east REAL NOT NULL,
  PRIMARY KEY (org_id, feature_id),
  FOREIGN KEY (org_id, feature_id) REFERENCES features (org_id, id)
) STRICT, WITHOUT ROWID;

CREATE TABLE hazard_entries (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  feature_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  entered_at TEXT NOT NULL,
  ended_at TEXT,
  acknowledged_at TEXT,
  FOREIGN KEY (org_id, feature_id) REFERENCES features (org_id, id),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX hazard_entries_by_seq ON hazard_entries (org_id, seq);
CREATE INDEX hazard_entries_by_age ON hazard_entries (org_id, entered_at, id);
CREATE INDEX hazard_entries_by_end ON hazard_entries (org_id, ended_at);
CREATE INDEX hazard_entries_by_member ON hazard_entries (org_id, member_id, feature_id, ended_at);
