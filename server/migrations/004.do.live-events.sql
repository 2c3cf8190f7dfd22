-- The counter is not a column of base_organisations, because foreign key checks hold shared locks on
-- that row and would deadlock with the increment.
CREATE TABLE base_live_event_versions (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL PRIMARY KEY,
  version BIGINT UNSIGNED NOT NULL DEFAULT 0,
  FOREIGN KEY (org_id) REFERENCES base_organisations (org_id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

-- member_id, store_id and second_store_id determine who receives the event.
CREATE TABLE base_live_events (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  version BIGINT UNSIGNED NOT NULL,
  type VARCHAR(40) COLLATE ascii_bin NOT NULL,
  record_id CHAR(36) COLLATE ascii_bin NOT NULL,
  member_id CHAR(36) COLLATE ascii_bin NOT NULL,
  store_id CHAR(36) COLLATE ascii_bin NULL,
  second_store_id CHAR(36) COLLATE ascii_bin NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (org_id, version),
  FOREIGN KEY (org_id) REFERENCES base_live_event_versions (org_id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE VIEW live_event_versions AS SELECT * FROM base_live_event_versions
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE VIEW live_events AS SELECT * FROM base_live_events
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;
