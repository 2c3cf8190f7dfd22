-- The time of the last "Sign out everywhere". A phone that was signed in to another organisation at
-- that time cannot switch to this membership without the password.
ALTER TABLE base_members ADD COLUMN sessions_revoked_at DATETIME(3) NULL;

CREATE OR REPLACE VIEW members AS SELECT * FROM base_members
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;
