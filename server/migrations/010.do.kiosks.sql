CREATE TABLE base_kiosks (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  store_id CHAR(36) COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  credential_hash CHAR(64) COLLATE ascii_bin NOT NULL,
  created_by CHAR(36) COLLATE ascii_bin NOT NULL,
  created_at DATETIME(3) NOT NULL,
  last_seen_at DATETIME(3) NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE KEY kiosks_by_credential (org_id, credential_hash),
  FOREIGN KEY (org_id, store_id) REFERENCES base_stores (org_id, id),
  FOREIGN KEY (org_id, created_by) REFERENCES base_members (org_id, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

-- In a kiosk's clock session, manager_id is the member who created the kiosk. Deleting a kiosk
-- deletes its sessions, so the code on its screen stops working at once.
ALTER TABLE base_clock_sessions
  ADD COLUMN kiosk_id CHAR(36) COLLATE ascii_bin NULL,
  ADD FOREIGN KEY (org_id, kiosk_id) REFERENCES base_kiosks (org_id, id) ON DELETE CASCADE;

CREATE VIEW kiosks AS SELECT * FROM base_kiosks
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE OR REPLACE VIEW clock_sessions AS SELECT * FROM base_clock_sessions
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;
