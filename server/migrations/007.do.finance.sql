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
  -- Both date indexes end with the columns that totals read.
  KEY finance_entries_by_date (org_id, period_start, id, store_id, kind, period, amount),
  KEY finance_entries_by_store (org_id, store_id, period_start, id, kind, period, amount),
  KEY finance_entries_by_category (org_id, kind, category, created_at),
  FOREIGN KEY (org_id, store_id) REFERENCES base_stores (org_id, id),
  FOREIGN KEY (org_id, created_by) REFERENCES base_members (org_id, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE VIEW finance_entries AS SELECT * FROM base_finance_entries
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

-- Wage and attendance totals read only this index.
CREATE INDEX shifts_for_totals ON base_shifts (
  org_id, work_date, member_id, store_id, clock_out_store_id, status, closed_stale, hourly_rate,
  duration_minutes, clock_in
);

-- Without the hint, the optimizer reads all of an organisation's shifts for a long range. A query
-- cannot give an index hint through a view, so this view contains it.
CREATE VIEW shifts_for_totals AS
  SELECT org_id, work_date, member_id, store_id, clock_out_store_id, status, closed_stale,
         hourly_rate, duration_minutes, clock_in, id
  FROM base_shifts FORCE INDEX (shifts_for_totals)
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE INDEX deliveries_by_verification ON base_deliveries (org_id, status, verified_at);
