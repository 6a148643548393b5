-- Only a member's newest code is valid. Older rows remain to count toward the request limit.
CREATE TABLE sign_in_codes (
  id INTEGER PRIMARY KEY,
  org_id TEXT NOT NULL,
  member_id TEXT NOT NULL,
  code_hash TEXT NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  created_at TEXT NOT NULL,
  revoked_at TEXT,
  FOREIGN KEY (org_id, member_id) REFERENCES members (org_id, id)
) STRICT;
CREATE INDEX sign_in_codes_by_member ON sign_in_codes (org_id, member_id);
