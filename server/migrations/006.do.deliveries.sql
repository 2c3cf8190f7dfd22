-- The row is also the lock that serializes an organisation's delivery submissions.
CREATE TABLE base_delivery_counters (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL PRIMARY KEY,
  last_number INT UNSIGNED NOT NULL DEFAULT 0,
  FOREIGN KEY (org_id) REFERENCES base_organisations (org_id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

-- A draft exists only on the device, so the first stored status is 'submitted'.
CREATE TABLE base_deliveries (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  -- The client generates the id, and it is the submission's idempotency key.
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  number INT UNSIGNED NOT NULL,
  store_id CHAR(36) COLLATE ascii_bin NOT NULL,
  created_by CHAR(36) COLLATE ascii_bin NOT NULL,
  corrects_delivery_id CHAR(36) COLLATE ascii_bin NULL,
  status ENUM('submitted', 'verified', 'discrepancy') NOT NULL,
  note VARCHAR(1000) NOT NULL,
  submitted_at DATETIME(3) NOT NULL,
  -- The date of submitted_at at the store.
  delivery_date DATE NOT NULL,
  verified_by CHAR(36) COLLATE ascii_bin NULL,
  verified_at DATETIME(3) NULL,
  line_count SMALLINT UNSIGNED NOT NULL,
  -- Lines that are flagged, or whose received quantity differs from the sent quantity.
  discrepancy_count SMALLINT UNSIGNED NOT NULL DEFAULT 0,
  -- Lines whose received quantity is less than the sent quantity.
  shortage_count SMALLINT UNSIGNED NOT NULL DEFAULT 0,
  -- Digests of the requests' content, which tell a repeated request from a conflicting one.
  submission_hash CHAR(64) COLLATE ascii_bin NOT NULL,
  verification_hash CHAR(64) COLLATE ascii_bin NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE KEY deliveries_by_number (org_id, number),
  -- Each list index ends with the other filter columns, so that a page's ids come from it alone.
  KEY deliveries_by_date
    (org_id, delivery_date, number, store_id, created_by, status, line_count, discrepancy_count),
  KEY deliveries_by_store (org_id, store_id, delivery_date, number, created_by, status, line_count),
  KEY deliveries_by_creator (org_id, created_by, delivery_date, number, store_id, status),
  KEY deliveries_by_status (org_id, status, delivery_date, number, store_id, created_by),
  FOREIGN KEY (org_id, store_id) REFERENCES base_stores (org_id, id),
  FOREIGN KEY (org_id, created_by) REFERENCES base_members (org_id, id),
  FOREIGN KEY (org_id, verified_by) REFERENCES base_members (org_id, id),
  FOREIGN KEY (org_id, corrects_delivery_id) REFERENCES base_deliveries (org_id, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE base_delivery_lines (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  delivery_id CHAR(36) COLLATE ascii_bin NOT NULL,
  line_index SMALLINT UNSIGNED NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  barcode VARCHAR(200) COLLATE utf8mb4_bin NOT NULL,
  product_name VARCHAR(200) NULL,
  unit ENUM('pcs', 'kg', 'l', 'box', 'pack') NOT NULL,
  -- 0 for an unlisted item that the verifier added.
  qty_sent DECIMAL(12, 3) NOT NULL CHECK (qty_sent >= 0),
  -- NULL until the delivery is verified.
  qty_received DECIMAL(12, 3) NULL CHECK (qty_received >= 0),
  flagged BOOLEAN NOT NULL DEFAULT FALSE,
  flag_note VARCHAR(1000) NOT NULL DEFAULT '',
  PRIMARY KEY (org_id, delivery_id, line_index),
  FOREIGN KEY (org_id, delivery_id) REFERENCES base_deliveries (org_id, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

-- The name and unit that the organisation last used for each barcode.
CREATE TABLE base_products (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  barcode VARCHAR(200) COLLATE utf8mb4_bin NOT NULL,
  name VARCHAR(200) NULL,
  unit ENUM('pcs', 'kg', 'l', 'box', 'pack') NOT NULL,
  last_used_at DATETIME(3) NOT NULL,
  PRIMARY KEY (org_id, barcode),
  KEY products_by_last_use (org_id, last_used_at, barcode),
  FOREIGN KEY (org_id) REFERENCES base_organisations (org_id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE VIEW delivery_counters AS SELECT * FROM base_delivery_counters
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE VIEW deliveries AS SELECT * FROM base_deliveries
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

-- Without the hint, the optimizer skip-scans another index and sorts all rows after a deep page.
CREATE VIEW deliveries_by_date AS SELECT * FROM base_deliveries FORCE INDEX (deliveries_by_date)
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE VIEW delivery_lines AS SELECT * FROM base_delivery_lines
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE VIEW products AS SELECT * FROM base_products
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;
