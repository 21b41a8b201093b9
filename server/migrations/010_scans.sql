-- Up Migration

-- Holds neither the photo nor the hint.
CREATE TABLE photo_scans (
  -- Also the id of the scan's quota reservation.
  id uuid PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state text NOT NULL CHECK (state IN ('uploading', 'recognising', 'ready', 'failed', 'timed_out', 'confirmed')),
  items jsonb NOT NULL DEFAULT '[]',
  started_at timestamptz NOT NULL,
  finished_at timestamptz
);
CREATE INDEX ON photo_scans (user_id);
