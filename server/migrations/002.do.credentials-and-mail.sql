-- These tables are global: a credential is read before its organisation is known.
CREATE TABLE auth_sessions (
  id CHAR(36) COLLATE ascii_bin NOT NULL PRIMARY KEY,
  account_id CHAR(36) COLLATE ascii_bin NOT NULL,
  org_id CHAR(36) COLLATE ascii_bin NOT NULL,
  member_id CHAR(36) COLLATE ascii_bin NOT NULL,
  -- NULL until the first refresh.
  last_used_token_hash CHAR(64) COLLATE ascii_bin NULL,
  created_at DATETIME(3) NOT NULL,
  expires_at DATETIME(3) NOT NULL,
  KEY auth_sessions_by_expiry (expires_at),
  FOREIGN KEY (account_id) REFERENCES accounts (id),
  FOREIGN KEY (org_id, member_id) REFERENCES base_members (org_id, id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE refresh_tokens (
  token_hash CHAR(64) COLLATE ascii_bin NOT NULL PRIMARY KEY,
  auth_session_id CHAR(36) COLLATE ascii_bin NOT NULL,
  -- The token that was exchanged for this one; NULL for the token issued at sign-in.
  parent_token_hash CHAR(64) COLLATE ascii_bin NULL,
  created_at DATETIME(3) NOT NULL,
  FOREIGN KEY (auth_session_id) REFERENCES auth_sessions (id) ON DELETE CASCADE
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE email_tokens (
  token_hash CHAR(64) COLLATE ascii_bin NOT NULL PRIMARY KEY,
  kind ENUM('invitation', 'reset') NOT NULL,
  account_id CHAR(36) COLLATE ascii_bin NOT NULL,
  -- The inviting organisation; NULL for a reset.
  org_id CHAR(36) COLLATE ascii_bin NULL,
  expires_at DATETIME(3) NOT NULL,
  KEY email_tokens_by_expiry (expires_at),
  FOREIGN KEY (account_id) REFERENCES accounts (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

CREATE TABLE mail_queue (
  id BIGINT UNSIGNED NOT NULL AUTO_INCREMENT PRIMARY KEY,
  kind ENUM('invitation', 'reset') NOT NULL,
  account_id CHAR(36) COLLATE ascii_bin NOT NULL,
  -- The inviting organisation; NULL for a reset.
  org_id CHAR(36) COLLATE ascii_bin NULL,
  status ENUM('pending', 'sent', 'failed') NOT NULL DEFAULT 'pending',
  failure_count INT UNSIGNED NOT NULL DEFAULT 0,
  next_attempt_at DATETIME(3) NOT NULL,
  created_at DATETIME(3) NOT NULL,
  KEY mail_queue_by_due_time (status, next_attempt_at),
  FOREIGN KEY (account_id) REFERENCES accounts (id)
) DEFAULT CHARSET = utf8mb4 COLLATE = utf8mb4_unicode_ci;

-- The columns and their order are those that rate-limiter-flexible requires.
CREATE TABLE rate_limits (
  `key` VARCHAR(255) COLLATE ascii_bin NOT NULL PRIMARY KEY,
  points INT NOT NULL DEFAULT 0,
  expire BIGINT UNSIGNED NULL
);
