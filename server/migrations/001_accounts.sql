-- Up Migration

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- The WebAuthn user handle. It leaves the server, so it is not the id.
  auth_subject uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  email text UNIQUE,
  created_at timestamptz NOT NULL,
  premium_until timestamptz,
  deleted_requested_at timestamptz,
  -- The highest version in this user's sync ledger.
  sync_version bigint NOT NULL DEFAULT 0
);

CREATE TABLE sessions (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  token_hash bytea NOT NULL UNIQUE,
  created_at timestamptz NOT NULL,
  -- Updated at most once a day.
  last_used_at timestamptz NOT NULL
);
CREATE INDEX ON sessions (user_id);

CREATE TABLE email_codes (
  email_hash bytea PRIMARY KEY,
  code_hash bytea NOT NULL,
  salt bytea NOT NULL,
  expires_at timestamptz NOT NULL,
  attempt_count integer NOT NULL DEFAULT 0
);

CREATE TABLE rate_limits (
  key_hash bytea PRIMARY KEY,
  window_ends_at timestamptz NOT NULL,
  request_count integer NOT NULL
);

CREATE TABLE job_runs (
  name text PRIMARY KEY,
  next_run_at timestamptz NOT NULL
);
