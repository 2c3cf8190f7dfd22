-- The language of the account's mail: that of its first invitation, until its app reports one.
ALTER TABLE accounts ADD COLUMN language ENUM('en', 'es') NOT NULL DEFAULT 'en';

-- The inviter's choice, which also applies to a corrected address. Copying the language of the
-- mistyped address's account instead would reveal that the account existed.
ALTER TABLE base_members ADD COLUMN invitation_language ENUM('en', 'es') NOT NULL DEFAULT 'en';

CREATE OR REPLACE VIEW members AS SELECT * FROM base_members
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;
