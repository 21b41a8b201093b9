-- Up Migration

CREATE TABLE groups (
  id uuid PRIMARY KEY,
  name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 40),
  invite_code text NOT NULL UNIQUE CHECK (char_length(invite_code) = 8),
  created_at timestamptz NOT NULL
);

CREATE TABLE memberships (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The member with the lowest value is the owner, so a group always has exactly one.
  join_order bigint GENERATED ALWAYS AS IDENTITY,
  joined_at timestamptz NOT NULL,
  share_flags jsonb NOT NULL CHECK (share_flags ?& ARRAY['weight', 'workouts', 'streak']),
  PRIMARY KEY (group_id, user_id)
);
CREATE INDEX ON memberships (user_id);

-- Encouragement only. Progress items are derived from members' logs on each read.
CREATE TABLE group_posts (
  group_id uuid NOT NULL,
  -- Sorted bytewise, as the server sorts the ids of progress items.
  id text COLLATE "C" NOT NULL,
  user_id uuid NOT NULL,
  text text NOT NULL CHECK (char_length(text) BETWEEN 1 AND 140),
  at timestamptz NOT NULL,
  PRIMARY KEY (group_id, id),
  FOREIGN KEY (group_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON group_posts (group_id, at, id);
CREATE INDEX ON group_posts (user_id);

CREATE TABLE group_reactions (
  group_id uuid NOT NULL,
  -- The id of a post or of a progress item.
  item_id text NOT NULL,
  user_id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('biceps', 'fire', 'clap', 'party', 'heart')),
  author_id uuid NOT NULL,
  at timestamptz NOT NULL,
  PRIMARY KEY (group_id, item_id, user_id, type),
  FOREIGN KEY (group_id, user_id) REFERENCES memberships ON DELETE CASCADE,
  FOREIGN KEY (group_id, author_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON group_reactions (user_id);

-- Holds a copy of the reported text, which outlasts the post and the group.
CREATE TABLE group_reports (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  item_id text NOT NULL,
  group_id uuid REFERENCES groups ON DELETE SET NULL,
  author_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  text text,
  reason text NOT NULL CHECK (reason IN ('harassment', 'harmful_advice', 'spam', 'other')),
  at timestamptz NOT NULL,
  PRIMARY KEY (user_id, item_id)
);
CREATE INDEX ON group_reports (group_id);
CREATE INDEX ON group_reports (author_id);

CREATE TABLE user_blocks (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  blocked_user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  at timestamptz NOT NULL,
  PRIMARY KEY (user_id, blocked_user_id),
  CHECK (user_id <> blocked_user_id)
);
CREATE INDEX ON user_blocks (blocked_user_id);

CREATE TABLE challenges (
  group_id uuid NOT NULL REFERENCES groups ON DELETE CASCADE,
  id uuid NOT NULL,
  type text NOT NULL CHECK (type IN ('workouts', 'log_days', 'water_days')),
  target integer NOT NULL CHECK (target >= 1),
  start_date date NOT NULL,
  end_date date NOT NULL CHECK (end_date >= start_date),
  PRIMARY KEY (group_id, id)
);

CREATE TABLE challenge_participants (
  group_id uuid NOT NULL,
  challenge_id uuid NOT NULL,
  user_id uuid NOT NULL,
  joined_at timestamptz NOT NULL,
  PRIMARY KEY (group_id, challenge_id, user_id),
  FOREIGN KEY (group_id, challenge_id) REFERENCES challenges ON DELETE CASCADE,
  FOREIGN KEY (group_id, user_id) REFERENCES memberships ON DELETE CASCADE
);
CREATE INDEX ON challenge_participants (user_id);

-- The SQL form of `listCountedWorkouts`. It visits a user's finished workouts in order of
-- precedence, and skips each import that overlaps a workout that is already counted.
CREATE FUNCTION list_counted_workouts(member_id uuid, start_date date, end_date date)
RETURNS SETOF workouts LANGUAGE plpgsql STABLE AS $$
DECLARE
  workout workouts;
  workout_time tstzrange;
  counted_time tstzmultirange := '{}';
BEGIN
  FOR workout IN
    SELECT * FROM workouts
    WHERE user_id = member_id AND state = 'done' AND date BETWEEN start_date - 1 AND end_date + 1
    ORDER BY origin = 'health_connect', kcal_burned DESC, started_at, id
  LOOP
    IF workout.started_at IS NOT NULL THEN
      -- duration_min is rounded, so an overlap of up to 30 seconds is ignored.
      workout_time := tstzrange(
        workout.started_at,
        workout.started_at + make_interval(secs => greatest(workout.duration_min * 60 - 30, 1)));
      CONTINUE WHEN workout.origin = 'health_connect' AND counted_time && workout_time;
      counted_time := counted_time + multirange(workout_time);
    END IF;
    IF workout.date BETWEEN start_date AND end_date THEN
      RETURN NEXT workout;
    END IF;
  END LOOP;
END $$;
