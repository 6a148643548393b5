-- The next step for each unanswered offer.
CREATE TABLE offer_deadlines (
  org_id TEXT NOT NULL,
  engagement_id TEXT NOT NULL,
  step TEXT NOT NULL CHECK (step IN ('ring', 'escalate')),
  due_at TEXT NOT NULL,
  PRIMARY KEY (org_id, engagement_id),
  FOREIGN KEY (org_id, engagement_id) REFERENCES engagements (org_id, id)
) STRICT, WITHOUT ROWID;
CREATE INDEX offer_deadlines_by_due_time ON offer_deadlines (org_id, due_at);

-- The one e-mail about each undelivered offer.
CREATE TABLE offer_mails (
  org_id TEXT NOT NULL,
  engagement_id TEXT NOT NULL,
  -- NULL once the mail server has accepted it.
  due_at TEXT,
  attempt_count INTEGER NOT NULL DEFAULT 0,
  PRIMARY KEY (org_id, engagement_id),
  FOREIGN KEY (org_id, engagement_id) REFERENCES engagements (org_id, id)
) STRICT, WITHOUT ROWID;
CREATE INDEX offer_mails_by_due_time ON offer_mails (org_id, due_at);
