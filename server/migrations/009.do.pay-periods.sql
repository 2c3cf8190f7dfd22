-- One row for each closing. A reopened row stays as history, and closing the range again adds a row.
CREATE TABLE base_pay_periods (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  from_date DATE NOT NULL,
  to_date DATE NOT NULL,
  status ENUM('closed', 'reopened') NOT NULL DEFAULT 'closed',
  closed_by CHAR(36) COLLATE ascii_bin NOT NULL,
  closed_at DATETIME(3) NOT NULL,
  reopened_by CHAR(36) COLLATE ascii_bin NULL,
  reopened_at DATETIME(3) NULL,
  reopen_reason VARCHAR(1000) NULL,
  PRIMARY KEY (org_id, id),
  KEY pay_periods_by_date (org_id, to_date, id),
  FOREIGN KEY (org_id, closed_by) REFERENCES base_members (org_id, id),
  FOREIGN KEY (org_id, reopened_by) REFERENCES base_members (org_id, id),
  CHECK (to_date >= from_date)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE VIEW pay_periods AS SELECT * FROM base_pay_periods
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

-- Finds a range's shifts at a zero rate without reading the others.
CREATE INDEX shifts_by_rate ON base_shifts (org_id, hourly_rate, work_date);
