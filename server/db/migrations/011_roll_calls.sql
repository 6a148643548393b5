CREATE TABLE roll_calls (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  operation_id TEXT NOT NULL,
  alert_id TEXT,
  started_by TEXT NOT NULL,
  started_at TEXT NOT NULL,
  ended_at TEXT,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, operation_id) REFERENCES operations (org_id, id),
  FOREIGN KEY (org_id, alert_id) REFERENCES alerts (org_id, id),
  FOREIGN KEY (org_id, started_by) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX roll_calls_by_seq ON roll_calls (org_id, seq);
CREATE INDEX roll_calls_by_age ON roll_calls (org_id, started_at, id);
CREATE INDEX roll_calls_by_operation ON roll_calls (org_id, operation_id, started_at, id);
CREATE UNIQUE INDEX roll_calls_open ON roll_calls (org_id, operation_id) WHERE ended_at IS NULL;

-- Apart from roll_calls, so that an answer is broadcast only to its member and the dispatchers.
CREATE TABLE roll_call_answers (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  roll_call_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  ok INTEGER CHECK (ok IN (0, 1)),
  answered_at TEXT,
  recorded_by TEXT,
  UNIQUE (org_id, roll_call_id, member_id),
  FOREIGN KEY (org_id, roll_call_id) REFERENCES roll_calls (org_id, id),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, recorded_by) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX roll_call_answers_by_seq ON roll_call_answers (org_id, seq);
