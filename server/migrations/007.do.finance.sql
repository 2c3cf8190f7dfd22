CREATE TABLE base_finance_entries (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  -- If the client generated the id, it is the request's idempotency key.
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  store_id CHAR(36) COLLATE ascii_bin NOT NULL,
  kind ENUM('sale', 'expense') NOT NULL,
  period ENUM('day', 'week') NOT NULL,
  period_start DATE NOT NULL,
  amount DECIMAL(12, 2) NOT NULL CHECK (amount >= 0),
  category VARCHAR(200) NOT NULL,
  created_by CHAR(36) COLLATE ascii_bin NOT NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (org_id, id),
  KEY finance_entries_by_date (org_id, period_start, id, store_id, kind, period),
  KEY finance_entries_by_store (org_id, store_id, period_start, id, kind, period),
  -- The totals indexes are in grouping order, so that a sum needs no temporary table.
  KEY finance_entries_for_store_totals (org_id, period, store_id, kind, period_start, amount),
  KEY finance_entries_for_date_totals (org_id, period, period_start, kind, store_id, amount),
  KEY finance_entries_by_category (org_id, kind, category, created_at),
  FOREIGN KEY (org_id, store_id) REFERENCES base_stores (org_id, id),
  FOREIGN KEY (org_id, created_by) REFERENCES base_members (org_id, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE VIEW finance_entries AS SELECT * FROM base_finance_entries
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

-- Without the hints, the optimizer reads all of an organisation's entries for a long range.
CREATE VIEW finance_entries_for_store_totals AS
  SELECT * FROM base_finance_entries FORCE INDEX (finance_entries_for_store_totals)
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE VIEW finance_entries_for_date_totals AS
  SELECT * FROM base_finance_entries FORCE INDEX (finance_entries_for_date_totals)
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

-- Two rollups of the closed and confirmed shifts. See src/modules/shifts/totalsRepository.ts.
-- The columns are signed, because a write inserts a difference. A row may have a shift_count of 0.
CREATE TABLE base_daily_store_totals (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  work_date DATE NOT NULL,
  store_id CHAR(36) COLLATE ascii_bin NOT NULL,
  shift_count INT NOT NULL,
  duration_minutes BIGINT NOT NULL,
  -- The sum of duration_minutes * hourly_rate.
  rate_minutes DECIMAL(20, 2) NOT NULL,
  PRIMARY KEY (org_id, work_date, store_id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE base_monthly_member_totals (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  month_start DATE NOT NULL,
  member_id CHAR(36) COLLATE ascii_bin NOT NULL,
  store_id CHAR(36) COLLATE ascii_bin NOT NULL,
  hourly_rate DECIMAL(10, 2) NOT NULL,
  shift_count INT NOT NULL,
  duration_minutes BIGINT NOT NULL,
  PRIMARY KEY (org_id, month_start, member_id, store_id, hourly_rate)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE VIEW daily_store_totals AS SELECT * FROM base_daily_store_totals
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE VIEW monthly_member_totals AS SELECT * FROM base_monthly_member_totals
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE INDEX deliveries_by_verification ON base_deliveries (org_id, status, verified_at);
