CREATE TABLE layers (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  name TEXT NOT NULL,
  count INTEGER NOT NULL,
  content_id TEXT NOT NULL,
  created_by TEXT NOT NULL,
  created_at TEXT NOT NULL,
  deleted_at TEXT,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, created_by) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX layers_by_seq ON layers (org_id, seq);
CREATE INDEX layers_by_age ON layers (org_id, deleted_at, created_at, id);

-- A layer's gzipped GeoJSON, split so that no single read or commit blocks the event loop.
CREATE TABLE layer_chunks (
  org_id TEXT NOT NULL REFERENCES organizations (id),
  content_id TEXT NOT NULL,
  chunk_index INTEGER NOT NULL,
  created_at TEXT NOT NULL,
  bytes BLOB NOT NULL,
  PRIMARY KEY (org_id, content_id, chunk_index)
) STRICT;
