-- Up Migration

-- pg_dump stores a materialized view's query and not its row, so every restored dump gets a new epoch.
CREATE MATERIALIZED VIEW sync_epoch AS SELECT gen_random_uuid() AS epoch;

-- The ledger. A record's data is in the table of its type; tombstones are never purged.
CREATE TABLE sync_records (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  type text NOT NULL,
  id text NOT NULL,
  updated_at bigint NOT NULL,
  version bigint NOT NULL,
  is_deleted boolean NOT NULL,
  -- The length of the record's data as JSON, which bounds the size of a page.
  json_length integer NOT NULL,
  PRIMARY KEY (user_id, type, id),
  UNIQUE (user_id, version)
);
