-- Times are ISO 8601 in UTC with milliseconds, so text order is time order.
-- Every table has org_id and every foreign key includes it: a row cannot refer across organizations.

CREATE TABLE organizations (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL UNIQUE CHECK (org_id = id),
  seq INTEGER NOT NULL,
  name TEXT NOT NULL,
  join_code TEXT NOT NULL UNIQUE,
  time_zone TEXT NOT NULL DEFAULT 'UTC',
  home_lat REAL,
  home_lng REAL,
  home_zoom REAL,
  created_at TEXT NOT NULL
) STRICT;

CREATE TABLE sync_states (
  org_id TEXT PRIMARY KEY REFERENCES organizations (id) DEFERRABLE INITIALLY DEFERRED,
  epoch TEXT NOT NULL,
  last_seq INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE teams (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  seq INTEGER NOT NULL,
  name TEXT NOT NULL,
  color TEXT NOT NULL,
  station_lat REAL,
  station_lng REAL,
  created_by TEXT NOT NULL,
  created_at TEXT NOT NULL,
  deleted_at TEXT,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, created_by) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX teams_by_seq ON teams (org_id, seq);

CREATE TABLE members (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL REFERENCES organizations (id),
  seq INTEGER NOT NULL,
  team_id TEXT,
  full_name TEXT NOT NULL,
  email TEXT UNIQUE,
  role TEXT NOT NULL CHECK (role IN ('field', 'dispatcher', 'admin')),
  status TEXT NOT NULL CHECK (status IN ('pending', 'active', 'rejected', 'suspended')),
  status_reason TEXT,
  sharing_enabled INTEGER NOT NULL DEFAULT 1,
  sharing_device_id TEXT,
  on_duty INTEGER NOT NULL DEFAULT 1,
  locale TEXT NOT NULL,
  push_token TEXT,
  created_at TEXT NOT NULL,
  deleted_at TEXT,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, team_id) REFERENCES teams (org_id, id)
) STRICT;
CREATE INDEX members_by_seq ON members (org_id, seq);
CREATE INDEX members_by_team ON members (org_id, team_id);

CREATE TABLE passwords (
  member_id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  password_hash TEXT NOT NULL,
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
) STRICT;

CREATE TABLE sessions (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  token_hash TEXT NOT NULL UNIQUE,
  created_at TEXT NOT NULL,
  renewed_at TEXT NOT NULL,
  -- True for the session that uploaded the member's newest fix.
  is_recording INTEGER NOT NULL DEFAULT FALSE,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX sessions_by_member ON sessions (org_id, member_id);

CREATE TABLE idempotency_keys (
  org_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  request_key TEXT NOT NULL,
  result_json TEXT NOT NULL,
  created_at TEXT NOT NULL,
  UNIQUE (org_id, member_id, request_key),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX idempotency_keys_by_age ON idempotency_keys (org_id, created_at);
-- The replies that an account deletion may have to rewrite.
CREATE INDEX idempotency_keys_with_personal_data ON idempotency_keys (org_id)
  WHERE coalesce(result_json ->> 'full_name', result_json ->> 'lat') IS NOT NULL;

CREATE TABLE operations (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  title TEXT NOT NULL,
  type TEXT NOT NULL,
  priority INTEGER NOT NULL CHECK (priority BETWEEN 1 AND 3),
  target_lat REAL NOT NULL,
  target_lng REAL NOT NULL,
  address TEXT,
  status TEXT NOT NULL CHECK (status IN ('open', 'closed')),
  opened_by TEXT NOT NULL,
  opened_at TEXT NOT NULL,
  closed_at TEXT,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, opened_by) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX operations_by_seq ON operations (org_id, seq);
CREATE INDEX operations_by_age ON operations (org_id, opened_at, id);
CREATE INDEX operations_by_status ON operations (org_id, status, opened_at, id);

CREATE TABLE tasks (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  operation_id TEXT,
  assignee_id TEXT NOT NULL,
  title TEXT NOT NULL,
  description TEXT,
  type TEXT NOT NULL,
  priority INTEGER NOT NULL CHECK (priority BETWEEN 1 AND 3),
  target_lat REAL NOT NULL,
  target_lng REAL NOT NULL,
  address TEXT,
  status TEXT NOT NULL CHECK (
    status IN ('offered', 'accepted', 'declined', 'en_route', 'on_scene', 'completed', 'cancelled')
  ),
  eta_seconds INTEGER,
  eta_distance_m INTEGER,
  eta_approx INTEGER,
  eta_updated_at TEXT,
  backup_of TEXT,
  backup_request_id TEXT,
  reassigned_from TEXT UNIQUE,
  sos_id TEXT,
  created_by TEXT NOT NULL,
  created_at TEXT NOT NULL,
  accepted_at TEXT,
  en_route_at TEXT,
  on_scene_at TEXT,
  finished_at TEXT,
  en_route_recorded_by TEXT,
  on_scene_recorded_by TEXT,
  completed_recorded_by TEXT,
  dismissed_at TEXT,
  updated_at TEXT NOT NULL,
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, operation_id) REFERENCES operations (org_id, id),
  FOREIGN KEY (org_id, assignee_id) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, created_by) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, en_route_recorded_by) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, on_scene_recorded_by) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, completed_recorded_by) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, backup_of) REFERENCES tasks (org_id, id),
  FOREIGN KEY (org_id, sos_id) REFERENCES sos (org_id, id),
  FOREIGN KEY (org_id, backup_request_id) REFERENCES backup_requests (org_id, id),
  FOREIGN KEY (org_id, reassigned_from) REFERENCES tasks (org_id, id)
) STRICT;
CREATE INDEX tasks_by_seq ON tasks (org_id, seq);
CREATE INDEX tasks_by_age ON tasks (org_id, created_at, id);
-- A filter's index ends with the sort columns. Otherwise SQLite walks tasks_by_age to avoid a sort.
CREATE INDEX tasks_by_assignee ON tasks (org_id, assignee_id, created_at, id);
CREATE INDEX tasks_by_assignee_seq ON tasks (org_id, assignee_id, seq);
CREATE INDEX tasks_by_assignee_status ON tasks (org_id, assignee_id, status, created_at, id);
CREATE INDEX tasks_by_operation ON tasks (org_id, operation_id, created_at, id);
CREATE INDEX tasks_by_status ON tasks (org_id, status, created_at, id);
CREATE INDEX tasks_by_backup_request ON tasks (org_id, backup_request_id);
CREATE INDEX tasks_by_finish ON tasks (org_id, finished_at, assignee_id);
CREATE INDEX tasks_undismissed ON tasks (org_id, operation_id, status)
  WHERE status = 'declined' AND dismissed_at IS NULL;

-- Apart from tasks, so that the geometry is not broadcast with every ETA.
CREATE TABLE task_routes (
  task_id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  path_json TEXT NOT NULL,
  FOREIGN KEY (org_id, task_id) REFERENCES tasks (org_id, id)
) STRICT;

CREATE TABLE engagements (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  member_id TEXT NOT NULL,
  operation_id TEXT,
  task_id TEXT UNIQUE,
  state TEXT NOT NULL CHECK (state IN ('offered', 'accepted', 'declined', 'ended')),
  decline_reason TEXT,
  end_reason TEXT,
  offered_at TEXT NOT NULL,
  delivered_at TEXT,
  delivered_device TEXT,
  seen_at TEXT,
  seen_device TEXT,
  escalated_at TEXT,
  paged_again_at TEXT,
  responded_at TEXT,
  accepted_at TEXT,
  ended_at TEXT,
  CHECK (operation_id IS NOT NULL OR task_id IS NOT NULL),
  UNIQUE (org_id, id),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, operation_id) REFERENCES operations (org_id, id),
  FOREIGN KEY (org_id, task_id) REFERENCES tasks (org_id, id)
) STRICT;
CREATE INDEX engagements_by_seq ON engagements (org_id, seq);
CREATE INDEX engagements_by_age ON engagements (org_id, offered_at, id);
CREATE INDEX engagements_by_member ON engagements (org_id, member_id, offered_at, id);
CREATE INDEX engagements_by_member_seq ON engagements (org_id, member_id, seq);
CREATE INDEX engagements_by_member_state ON engagements (org_id, member_id, state, offered_at, id);
CREATE INDEX engagements_by_operation ON engagements (org_id, operation_id, offered_at, id);
CREATE INDEX engagements_by_state ON engagements (org_id, state, offered_at, id);

-- The intervals in which a member had sharing switched off.
CREATE TABLE sharing_pauses (
  id INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  started_at TEXT NOT NULL,
  ended_at TEXT,
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX sharing_pauses_by_member ON sharing_pauses (member_id, ended_at);

CREATE TABLE fixes (
  id INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  engagement_id TEXT NOT NULL,
  lat REAL NOT NULL,
  lng REAL NOT NULL,
  accuracy_m REAL NOT NULL,
  heading REAL,
  speed_mps REAL,
  recorded_at TEXT NOT NULL,
  UNIQUE (member_id, recorded_at),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id),
  FOREIGN KEY (org_id, engagement_id) REFERENCES engagements (org_id, id)
) STRICT;

-- The ended engagements that may still have fixes, so that retention never rescans history.
CREATE TABLE fix_deletions (
  engagement_id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  ended_at TEXT NOT NULL,
  FOREIGN KEY (org_id, engagement_id) REFERENCES engagements (org_id, id)
) STRICT;
CREATE INDEX fix_deletions_by_end ON fix_deletions (org_id, ended_at);

CREATE TABLE units (
  id TEXT PRIMARY KEY,
  org_id TEXT NOT NULL,
  seq INTEGER NOT NULL,
  member_id TEXT NOT NULL CHECK (member_id = id),
  unit_number INTEGER NOT NULL,
  sharing_enabled INTEGER NOT NULL,
  operation_ids TEXT NOT NULL,
  task_id TEXT,
  task_title TEXT,
  task_status TEXT,
  eta_seconds INTEGER,
  eta_distance_m INTEGER,
  eta_approx INTEGER,
  eta_updated_at TEXT,
  lat REAL,
  lng REAL,
  recorded_at TEXT,
  sharing_started_at TEXT,
  -- Not indexed, because every fix changes it.
  contact_at TEXT,
  contact_lost_at TEXT,
  -- JSON: the latest DeviceReport
  device_report TEXT,
  deleted_at TEXT,
  CHECK (sharing_started_at IS NOT NULL OR coalesce(contact_at, contact_lost_at, device_report) IS NULL),
  UNIQUE (org_id, unit_number),
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX units_by_seq ON units (org_id, seq);

-- The raised texts are the FixDropReason values that POST /fixes reports.
CREATE TRIGGER fixes_require_consent BEFORE INSERT ON fixes
BEGIN
  SELECT CASE
    WHEN engagements.accepted_at IS NULL THEN RAISE(ABORT, 'not_engaged')
    WHEN NEW.recorded_at < engagements.accepted_at OR NEW.recorded_at > engagements.ended_at
      THEN RAISE(ABORT, 'outside_engagement')
    WHEN NOT members.sharing_enabled OR EXISTS (
      SELECT 1 FROM sharing_pauses
      WHERE member_id = NEW.member_id AND ended_at > NEW.recorded_at AND started_at < NEW.recorded_at
    ) THEN RAISE(ABORT, 'sharing_off')
  END
  FROM members
  LEFT JOIN engagements ON engagements.id = NEW.engagement_id AND engagements.member_id = members.id
  WHERE members.id = NEW.member_id;
END;

CREATE TRIGGER members_keep_last_admin BEFORE UPDATE OF role, status ON members
WHEN OLD.role = 'admin' AND OLD.status = 'active'
  AND (NEW.role <> 'admin' OR NEW.status <> 'active')
  AND NOT EXISTS (
    SELECT 1 FROM members
    WHERE org_id = OLD.org_id AND id <> OLD.id AND role = 'admin' AND status = 'active'
  )
BEGIN
  SELECT RAISE(ABORT, 'last_admin');
END;
