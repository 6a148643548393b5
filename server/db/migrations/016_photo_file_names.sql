-- Lets the cleanup job look up one file at a time.
CREATE INDEX photos_by_file_name ON photos (org_id, file_name);
