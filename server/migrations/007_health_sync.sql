-- Up Migration

CREATE TABLE health_syncs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  enabled boolean NOT NULL,
  read jsonb NOT NULL,
  write jsonb NOT NULL,
  last_sync_at timestamptz,
  PRIMARY KEY (user_id, id)
);
