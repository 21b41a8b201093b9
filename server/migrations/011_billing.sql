-- Up Migration

CREATE TABLE play_purchases (
  purchase_token text PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  state text NOT NULL CHECK (state IN (
    'pending', 'active', 'paused', 'in_grace_period', 'on_hold', 'canceled', 'expired', 'pending_purchase_canceled'
  )),
  product_id text NOT NULL,
  base_plan_id text,
  expires_at timestamptz,
  is_auto_renewing boolean NOT NULL,
  -- The older token that this purchase revokes. It may never have been sent to this server.
  replaced_purchase_token text,
  created_at timestamptz NOT NULL,
  -- Null once the state is final.
  next_check_at timestamptz
);
CREATE INDEX ON play_purchases (user_id);
CREATE INDEX ON play_purchases (replaced_purchase_token);
CREATE INDEX ON play_purchases (next_check_at);
