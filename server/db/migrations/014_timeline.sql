CREATE TABLE timeline_entries (
  id INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL,
  operation_id TEXT NOT NULL,
  kind TEXT NOT NULL,
  actor_id TEXT,
  member_id TEXT,
  previous_member_id TEXT,
  task_id TEXT,
  task_title TEXT,
  text TEXT,
  count INTEGER,
  occurred_at TEXT NOT NULL,
  received_at TEXT NOT NULL,
  FOREIGN KEY (org_id, operation_id) REFERENCES operations (org_id, id),
  FOREIGN KEY (org_id, actor_id) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, previous_member_id) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, task_id) REFERENCES tasks (org_id, id)
) STRICT;
CREATE INDEX timeline_entries_by_occurrence ON timeline_entries (org_id, operation_id, occurred_at);
CREATE INDEX timeline_entries_by_arrival ON timeline_entries (org_id, operation_id);

CREATE TRIGGER timeline_entries_refuse_update BEFORE UPDATE ON timeline_entries
BEGIN
  SELECT RAISE(ABORT, 'timeline_entries is append-only');
END;

CREATE TRIGGER timeline_entries_refuse_delete BEFORE DELETE ON timeline_entries
BEGIN
  SELECT RAISE(ABORT, 'timeline_entries is append-only');
END;
