CREATE TABLE features (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  operation_id TEXT,
  kind TEXT NOT NULL CHECK (kind IN ('marker', 'perimeter')),
  label TEXT NOT NULL,
  icon TEXT,
  is_hazard INTEGER NOT NULL DEFAULT 0,
  -- JSON: [[lat, lng], ...]
  coords TEXT NOT NULL,
  address TEXT,
  created_by TEXT NOT NULL,
  created_at TEXT NOT NULL,
  deleted_at TEXT,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, operation_id) REFERENCES operations (org_id, id),
  FOREIGN KEY (org_id, created_by) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX features_by_seq ON features (org_id, seq);
CREATE INDEX features_by_age ON features (org_id, deleted_at, created_at, id);
