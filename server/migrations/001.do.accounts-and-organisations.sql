-- Row-level policy: each tenant table is named base_<name> and has a view <name> that exposes only
-- the rows of the organisation in connection_scope. See src/db/transaction.ts.
CREATE TABLE connection_scope (
  connection_id BIGINT UNSIGNED NOT NULL PRIMARY KEY,
  org_id CHAR(36) COLLATE ascii_bin NOT NULL
);

CREATE TABLE accounts (
  id CHAR(36) COLLATE ascii_bin NOT NULL PRIMARY KEY,
  email VARCHAR(254) COLLATE utf8mb4_bin NOT NULL,
  -- NULL until the first invitation is accepted.
  password_hash VARCHAR(255) COLLATE ascii_bin NULL,
  created_at DATETIME(3) NOT NULL,
  UNIQUE KEY accounts_by_email (email)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE base_organisations (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL PRIMARY KEY,
  name VARCHAR(200) NOT NULL,
  currency CHAR(3) COLLATE ascii_bin NOT NULL,
  -- 0 is Sunday, 6 is Saturday.
  week_starts_on TINYINT UNSIGNED NOT NULL DEFAULT 1,
  created_at DATETIME(3) NOT NULL
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE base_members (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  account_id CHAR(36) COLLATE ascii_bin NOT NULL,
  display_name VARCHAR(200) NOT NULL,
  role ENUM('owner', 'manager', 'employee') NOT NULL,
  active BOOLEAN NOT NULL DEFAULT TRUE,
  -- NULL until the member has used the invitation link.
  accepted_at DATETIME(3) NULL,
  last_signed_in_at DATETIME(3) NULL,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE KEY members_by_account (account_id, org_id),
  KEY members_by_name (org_id, display_name, id),
  FOREIGN KEY (org_id) REFERENCES base_organisations (org_id),
  FOREIGN KEY (account_id) REFERENCES accounts (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE base_pay_rates (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  member_id CHAR(36) COLLATE ascii_bin NOT NULL,
  -- A member's first rate has the minimum date, so that it covers all earlier work dates.
  effective_from DATE NOT NULL,
  hourly_rate DECIMAL(10, 2) NOT NULL CHECK (hourly_rate BETWEEN 0 AND 10000),
  PRIMARY KEY (org_id, member_id, effective_from),
  FOREIGN KEY (org_id, member_id) REFERENCES base_members (org_id, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE base_stores (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  id CHAR(36) COLLATE ascii_bin NOT NULL,
  name VARCHAR(200) NOT NULL,
  address VARCHAR(1000) NOT NULL,
  timezone VARCHAR(64) COLLATE ascii_bin NOT NULL,
  store_code VARCHAR(32) COLLATE ascii_bin NOT NULL,
  archived BOOLEAN NOT NULL DEFAULT FALSE,
  created_at DATETIME(3) NOT NULL,
  PRIMARY KEY (org_id, id),
  UNIQUE KEY stores_by_code (store_code),
  KEY stores_by_name (org_id, name, id),
  FOREIGN KEY (org_id) REFERENCES base_organisations (org_id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE base_store_assignments (
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  member_id CHAR(36) COLLATE ascii_bin NOT NULL,
  store_id CHAR(36) COLLATE ascii_bin NOT NULL,
  PRIMARY KEY (org_id, member_id, store_id),
  FOREIGN KEY (org_id, member_id) REFERENCES base_members (org_id, id),
  FOREIGN KEY (org_id, store_id) REFERENCES base_stores (org_id, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE VIEW organisations AS SELECT * FROM base_organisations
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE VIEW members AS SELECT * FROM base_members
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE VIEW pay_rates AS SELECT * FROM base_pay_rates
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE VIEW stores AS SELECT * FROM base_stores
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;

CREATE VIEW store_assignments AS SELECT * FROM base_store_assignments
  WHERE org_id = (SELECT org_id FROM connection_scope WHERE connection_id = CONNECTION_ID())
  WITH CHECK OPTION;
