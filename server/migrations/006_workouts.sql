-- Up Migration

CREATE TABLE workouts (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  state text NOT NULL CHECK (state IN ('planned', 'in_progress', 'done', 'skipped')),
  date date NOT NULL,
  title text NOT NULL,
  exercises jsonb NOT NULL,
  duration_min integer NOT NULL CHECK (duration_min >= 0),
  kcal_burned integer NOT NULL CHECK (kcal_burned >= 0),
  program_id text,
  origin text NOT NULL CHECK (origin IN ('manual', 'coach', 'program', 'health_connect')),
  started_at timestamptz,
  source_app text,
  plan jsonb,
  notes text,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON workouts (user_id, date);

CREATE TABLE custom_exercises (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  name text NOT NULL,
  category text NOT NULL CHECK (category IN ('strength', 'cardio', 'mobility')),
  measure text NOT NULL CHECK (measure IN ('load_reps', 'reps', 'seconds', 'load_seconds')),
  primary_muscles jsonb NOT NULL,
  equipment jsonb NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE programs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  name text NOT NULL,
  weeks integer NOT NULL CHECK (weeks >= 1),
  days jsonb NOT NULL,
  start_date date,
  run_count integer NOT NULL CHECK (run_count >= 0),
  PRIMARY KEY (user_id, id)
);
