CREATE TABLE reports (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  operation_id TEXT,
  author_id TEXT NOT NULL,
  body TEXT NOT NULL,
  lat REAL,
  lng REAL,
  position_source TEXT CHECK (position_source IN ('member', 'pin', 'target')),
  position_engagement_id TEXT,
  photo_paths TEXT NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, operation_id) REFERENCES operations (org_id, id),
  FOREIGN KEY (org_id, author_id) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, position_engagement_id) REFERENCES engagements (org_id, id)
) STRICT;
CREATE INDEX reports_by_seq ON reports (org_id, seq);
CREATE INDEX reports_by_age ON reports (org_id, created_at, id);
CREATE INDEX reports_by_operation ON reports (org_id, operation_id, created_at, id);
CREATE INDEX reports_by_engagement ON reports (org_id, position_engagement_id)
  WHERE position_engagement_id IS NOT NULL;

-- The bytes are in DATA_DIR/photos/<org_id>/<file_name>.
CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  file_name TEXT NOT NULL,
  is_attached INTEGER NOT NULL DEFAULT 0,
  uploaded_by TEXT NOT NULL,
  uploaded_at TEXT NOT NULL,
  FOREIGN KEY (org_id, uploaded_by) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX photos_by_attachment ON photos (org_id, is_attached, uploaded_at);
