-- A trigger also sees the rows that a cascade removes, so no deletion path can miss a file.
CREATE FUNCTION record_file_deletions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  INSERT INTO pending_file_deletions (file_key)
  SELECT unnest(ARRAY[file_key, thumbnail_key]) FROM deleted_rows
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END
$$;
--> statement-breakpoint
CREATE TRIGGER record_photo_file_deletions AFTER DELETE ON photos
REFERENCING OLD TABLE AS deleted_rows
FOR EACH STATEMENT EXECUTE FUNCTION record_file_deletions();
--> statement-breakpoint
CREATE TRIGGER record_artefact_file_deletions AFTER DELETE ON artefacts
REFERENCING OLD TABLE AS deleted_rows
FOR EACH STATEMENT EXECUTE FUNCTION record_file_deletions();
