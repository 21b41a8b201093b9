-- Up Migration

CREATE TABLE profiles (
  user_id uuid PRIMARY KEY REFERENCES users ON DELETE CASCADE,
  id text NOT NULL CHECK (id = 'profile'),
  sex text NOT NULL CHECK (sex IN ('female', 'male')),
  birth_date date NOT NULL,
  height_cm double precision NOT NULL CHECK (height_cm BETWEEN 100 AND 250),
  goal text NOT NULL CHECK (goal IN ('lose', 'keep', 'gain')),
  weekly_rate_kg double precision NOT NULL CHECK (weekly_rate_kg BETWEEN 0 AND 1),
  activity_level text NOT NULL CHECK (activity_level IN ('sedentary', 'light', 'active', 'very_active')),
  time_zone text NOT NULL,
  display_name text,
  consent jsonb,
  units jsonb NOT NULL,
  goal_weight_kg double precision CHECK (goal_weight_kg BETWEEN 25 AND 350),
  suggestion_answered_on date
);

CREATE TABLE targets (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The date from which the row applies, as YYYY-MM-DD.
  id text NOT NULL,
  kcal integer NOT NULL CHECK (kcal >= 1200),
  protein_g integer NOT NULL CHECK (protein_g >= 0),
  carbs_g integer NOT NULL CHECK (carbs_g >= 0),
  fat_g integer NOT NULL CHECK (fat_g >= 0),
  water_ml integer NOT NULL CHECK (water_ml > 0),
  adjust_for_activity boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE water_logs (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  date date NOT NULL,
  ml integer NOT NULL CHECK (ml BETWEEN 50 AND 2000),
  at timestamptz NOT NULL,
  PRIMARY KEY (user_id, id)
);
CREATE INDEX ON water_logs (user_id, date);

CREATE TABLE weight_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  date date NOT NULL,
  kg double precision NOT NULL CHECK (kg BETWEEN 25 AND 350),
  origin text NOT NULL CHECK (origin IN ('manual', 'health_connect')),
  source_app text,
  PRIMARY KEY (user_id, id),
  UNIQUE (user_id, date)
);
