-- Up Migration

-- One row. The restore procedure replaces its value.
CREATE TABLE sync_epoch (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  epoch uuid NOT NULL DEFAULT gen_random_uuid()
);
INSERT INTO sync_epoch DEFAULT VALUES;

-- The ledger. A record's data is in the table of its type; tombstones are never purged.
CREATE TABLE sync_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  id text NOT NULL,
  updated_at bigint NOT NULL,
  version bigint NOT NULL,
  is_deleted boolean NOT NULL,
  PRIMARY KEY (user_id, type, id),
  UNIQUE (user_id, version)
);
