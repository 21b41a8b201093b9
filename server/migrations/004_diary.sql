-- Up Migration

CREATE TABLE diary_entries (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  date date NOT NULL,
  meal text NOT NULL CHECK (meal IN ('breakfast', 'lunch', 'dinner', 'snacks')),
  food_id text,
  recipe_id text,
  grams double precision CHECK (grams BETWEEN 1 AND 5000),
  ml double precision CHECK (ml BETWEEN 1 AND 5000),
  kcal double precision NOT NULL CHECK (kcal >= 0),
  protein double precision NOT NULL CHECK (protein >= 0),
  carbs double precision NOT NULL CHECK (carbs >= 0),
  fat double precision NOT NULL CHECK (fat >= 0),
  origin text NOT NULL CHECK (origin IN ('photo', 'barcode', 'search', 'recipe', 'manual', 'health_connect')),
  ai_confidence double precision CHECK (ai_confidence BETWEEN 0 AND 1),
  created_at timestamptz NOT NULL,
  name text,
  brand text,
  picture text,
  food_source text,
  per_100 jsonb,
  portion jsonb,
  source_app text,
  PRIMARY KEY (user_id, id),
  CHECK (grams IS NULL OR ml IS NULL)
);
CREATE INDEX ON diary_entries (user_id, date);

CREATE TABLE favorite_foods (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  food jsonb NOT NULL,
  PRIMARY KEY (user_id, id)
);
