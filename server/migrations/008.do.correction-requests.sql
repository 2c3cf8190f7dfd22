CREATE TABLE base_correction_requests (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  member_id CHAR(36) COLLATE ascii_bin NOT NULL,
  kind ENUM('shift_edit', 'missed_shift') NOT NULL,
  -- For a missed shift, NULL until the approval creates the shift.
  shift_id CHAR(36) COLLATE ascii_bin NULL,
  store_id CHAR(36) COLLATE ascii_bin NOT NULL,
  clock_in DATETIME(3) NOT NULL,
  clock_out DATETIME(3) NOT NULL,
  work_date DATE NOT NULL,
  reason VARCHAR(1000) NOT NULL,
  status ENUM('pending', 'approved', 'rejected') NOT NULL DEFAULT 'pending',
  -- The shift as it was when the request was reviewed.
  before_state JSON NULL,
  review_note VARCHAR(1000) NULL,
  reviewed_by CHAR(36) COLLATE ascii_bin NULL,
  reviewed_at DATETIME(3) NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (org_id, id),
  KEY correction_requests_by_status (org_id, status, id),
  KEY correction_requests_by_member (org_id, member_id, id),
  FOREIGN KEY (org_id, member_id) REFERENCES base_members (org_id, id),
  FOREIGN KEY (org_id, shift_id) REFERENCES base_shifts (org_id, id),
  FOREIGN KEY (org_id, store_id) REFERENCES base_stores (org_id, id),
  FOREIGN KEY (org_id, reviewed_by) REFERENCES base_members (org_id, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE VIEW correction_requests AS SELECT * FROM base_correction_requests
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;
