-- Up Migration

CREATE TABLE quota_reservations (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  kind text NOT NULL CHECK (kind IN ('photoScans', 'coachSessions')),
  -- The period's last date and its end instant, in the user's time zone at the time of use.
  period_end_date date NOT NULL,
  period_ends_at timestamptz NOT NULL,
  -- Null once committed. A reservation that a crash left uncommitted stops counting at this time.
  expires_at timestamptz
);
CREATE INDEX ON quota_reservations (user_id, period_end_date);
