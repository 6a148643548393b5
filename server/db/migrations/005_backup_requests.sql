CREATE TABLE backup_requests (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  task_id TEXT NOT NULL,
  operation_id TEXT,
  requester_id TEXT NOT NULL,
  count INTEGER NOT NULL CHECK (count BETWEEN 1 AND 10),
  -- Stored, because a requester may not read the tasks that it counts.
  assigned_count INTEGER NOT NULL,
  note TEXT,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  position_source TEXT NOT NULL CHECK (position_source IN ('fix', 'target')),
  position_engagement_id TEXT,
  position_recorded_at TEXT,
  status TEXT NOT NULL CHECK (status IN ('open', 'assigned', 'cancelled')),
  created_at TEXT NOT NULL,
  cancelled_by TEXT,
  cancelled_at TEXT,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, task_id) REFERENCES tasks (org_id, id),
  FOREIGN KEY (org_id, operation_id) REFERENCES operations (org_id, id),
  FOREIGN KEY (org_id, requester_id) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, cancelled_by) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, position_engagement_id) REFERENCES engagements (org_id, id)
) STRICT;
CREATE INDEX backup_requests_by_seq ON backup_requests (org_id, seq);
CREATE INDEX backup_requests_by_age ON backup_requests (org_id, created_at, id);
CREATE INDEX backup_requests_by_status ON backup_requests (org_id, status, created_at, id);
CREATE INDEX backup_requests_by_task ON backup_requests (org_id, task_id, created_at, id);
CREATE INDEX backup_requests_by_requester ON backup_requests (org_id, requester_id, created_at, id);
CREATE INDEX backup_requests_by_requester_seq ON backup_requests (org_id, requester_id, seq);
CREATE INDEX backup_requests_by_engagement ON backup_requests (org_id, position_engagement_id)
  WHERE position_engagement_id IS NOT NULL;
