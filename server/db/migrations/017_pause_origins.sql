-- The switch-off that began a pause. started_at is later than tapped_at if stored fixes had to be kept.
ALTER TABLE sharing_pauses ADD COLUMN session_id TEXT;
ALTER TABLE sharing_pauses ADD COLUMN tapped_at TEXT;
