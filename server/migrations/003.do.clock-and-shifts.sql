CREATE TABLE base_clock_sessions (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  store_id CHAR(36) COLLATE ascii_bin NOT NULL,
  manager_id CHAR(36) COLLATE ascii_bin NOT NULL,
  secret BINARY(32) NOT NULL,
  started_at DATETIME(3) NOT NULL,
  -- Each token request moves this forward, so it lies in the future while the session is active.
  ended_at DATETIME(3) NOT NULL,
  PRIMARY KEY (org_id, id),
  KEY clock_sessions_by_store (org_id, store_id, ended_at),
  FOREIGN KEY (org_id, store_id) REFERENCES base_stores (org_id, id),
  FOREIGN KEY (org_id, manager_id) REFERENCES base_members (org_id, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE base_shifts (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  member_id CHAR(36) COLLATE ascii_bin NOT NULL,
  store_id CHAR(36) COLLATE ascii_bin NOT NULL,
  -- Set only when the member clocked out at a store other than store_id.
  clock_out_store_id CHAR(36) COLLATE ascii_bin NULL,
  clock_in DATETIME(3) NOT NULL,
  clock_out DATETIME(3) NULL,
  work_date DATE NOT NULL,
  duration_minutes INT UNSIGNED NULL,
  -- The member's pay rate on work_date.
  hourly_rate DECIMAL(10, 2) NOT NULL,
  source ENUM('qr', 'manual') NOT NULL,
  status ENUM('open', 'closed', 'confirmed', 'void') NOT NULL,
  -- The member scanned a code from their own clock session.
  own_station BOOLEAN NOT NULL DEFAULT FALSE,
  -- The shift was stale when it closed at the current time, and no owner has reviewed it since.
  closed_stale BOOLEAN NOT NULL DEFAULT FALSE,
  edited BOOLEAN NOT NULL DEFAULT FALSE,
  confirmed_by CHAR(36) COLLATE ascii_bin NULL,
  confirmed_at DATETIME(3) NULL,
  -- NULL unless the shift is open, so shifts_one_open_per_member ignores all other shifts.
  open_marker TINYINT AS (IF(status = 'open', 1, NULL)) STORED,
  PRIMARY KEY (org_id, id),
  UNIQUE KEY shifts_one_open_per_member (org_id, open_marker, member_id),
  -- The date and store indexes end with the columns that totals read.
  KEY shifts_by_date (
    org_id, work_date, clock_in, id, member_id, store_id, status, hourly_rate, duration_minutes
  ),
  KEY shifts_by_store (
    org_id, store_id, work_date, clock_in, id, member_id, clock_out_store_id, status, closed_stale,
    duration_minutes
  ),
  KEY shifts_by_member (org_id, member_id, work_date, clock_in, id),
  KEY shifts_by_clock_out_store (org_id, clock_out_store_id, work_date, clock_in, id),
  KEY shifts_by_status (org_id, status, work_date, clock_in, id),
  KEY shifts_by_closed_stale (org_id, closed_stale, work_date, clock_in, id),
  KEY shifts_by_clock_out (org_id, clock_out),
  KEY shifts_by_member_clock_out (org_id, member_id, clock_out),
  FOREIGN KEY (org_id, member_id) REFERENCES base_members (org_id, id),
  FOREIGN KEY (org_id, store_id) REFERENCES base_stores (org_id, id),
  FOREIGN KEY (org_id, clock_out_store_id) REFERENCES base_stores (org_id, id),
  FOREIGN KEY (org_id, confirmed_by) REFERENCES base_members (org_id, id),
  CHECK (clock_out >= clock_in)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE base_shift_audits (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  shift_id CHAR(36) COLLATE ascii_bin NOT NULL,
  actor_id CHAR(36) COLLATE ascii_bin NOT NULL,
  action ENUM('create', 'edit', 'force_out', 'void') NOT NULL,
  reason VARCHAR(1000) NOT NULL,
  before_state JSON NULL,
  after_state JSON NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (org_id, id),
  KEY shift_audits_by_shift (org_id, shift_id, id),
  FOREIGN KEY (org_id, shift_id) REFERENCES base_shifts (org_id, id),
  FOREIGN KEY (org_id, actor_id) REFERENCES base_members (org_id, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

-- Accepted scans. The primary key lets a member use each token window once.
CREATE TABLE base_clock_scans (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  member_id CHAR(36) COLLATE ascii_bin NOT NULL,
  token_window BIGINT UNSIGNED NOT NULL,
  -- The client's idempotency key, if it sent one.
  scan_id CHAR(36) COLLATE ascii_bin NULL,
  store_id CHAR(36) COLLATE ascii_bin NOT NULL,
  shift_id CHAR(36) COLLATE ascii_bin NOT NULL,
  action ENUM('clock_in', 'clock_out') NOT NULL,
  scanned_at DATETIME(3) NOT NULL,
  PRIMARY KEY (org_id, member_id, token_window),
  UNIQUE KEY clock_scans_by_scan_id (org_id, member_id, scan_id),
  KEY clock_scans_by_store (org_id, store_id, scanned_at),
  FOREIGN KEY (org_id, member_id) REFERENCES base_members (org_id, id),
  FOREIGN KEY (org_id, store_id) REFERENCES base_stores (org_id, id),
  FOREIGN KEY (org_id, shift_id) REFERENCES base_shifts (org_id, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE VIEW clock_sessions AS SELECT * FROM base_clock_sessions
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE VIEW shifts AS SELECT * FROM base_shifts
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

-- Without these hints, the optimizer reads from the newest shift back to a page's date range instead
-- of starting there. A query cannot give an index hint through a view.
CREATE VIEW shifts_by_date AS SELECT * FROM base_shifts FORCE INDEX (shifts_by_date)
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE VIEW shifts_by_status AS SELECT * FROM base_shifts FORCE INDEX (shifts_by_status)
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE VIEW shift_audits AS SELECT * FROM base_shift_audits
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE VIEW clock_scans AS SELECT * FROM base_clock_scans
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;
