-- Up Migration

CREATE EXTENSION IF NOT EXISTS fuzzystrmatch;

CREATE TABLE foods (
  id text COLLATE "C" PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('common', 'plain', 'dish', 'product')),
  publisher text NOT NULL CHECK (publisher IN ('ciqual', 'fineli', 'usda', 'fndds', 'openfoodfacts')),
  source_ref text NOT NULL,
  name text NOT NULL,
  localized_names jsonb NOT NULL,
  synonyms jsonb NOT NULL,
  brand text,
  barcode text COLLATE "C" CHECK (length(barcode) = 14),
  unit text NOT NULL CHECK (unit IN ('g', 'ml')),
  kcal_per_100 double precision NOT NULL CHECK (kcal_per_100 >= 0),
  protein_per_100 double precision NOT NULL CHECK (protein_per_100 BETWEEN 0 AND 100),
  carbs_per_100 double precision NOT NULL CHECK (carbs_per_100 BETWEEN 0 AND 100),
  fat_per_100 double precision NOT NULL CHECK (fat_per_100 BETWEEN 0 AND 100),
  fiber_per_100 double precision,
  sugars_per_100 double precision,
  saturated_fat_per_100 double precision,
  salt_per_100 double precision,
  serving_g double precision CHECK (serving_g > 0),
  portions jsonb NOT NULL,
  picture text NOT NULL,
  popularity integer NOT NULL CHECK (popularity >= 0),
  search_words tsvector NOT NULL,
  -- Each tier has its own index, so millions of rarely scanned products do not slow the others.
  search_tier text NOT NULL GENERATED ALWAYS AS (
    CASE WHEN kind <> 'product' THEN 'generic' WHEN popularity >= 20 THEN 'popular' ELSE 'other' END
  ) STORED
);
CREATE INDEX ON foods (barcode) WHERE barcode IS NOT NULL;
CREATE INDEX foods_generic_words_idx ON foods USING gin (search_words) WHERE search_tier = 'generic';
CREATE INDEX foods_popular_words_idx ON foods USING gin (search_words) WHERE search_tier = 'popular';
CREATE INDEX foods_other_words_idx ON foods USING gin (search_words) WHERE search_tier = 'other';

-- The dictionary for typo correction.
CREATE MATERIALIZED VIEW food_words AS
SELECT word COLLATE "C" AS word,
       count(*)::integer AS food_count,
       bool_or(search_tier = 'generic') AS is_generic,
       bool_or(kind = 'common') AS is_common
FROM foods, unnest(tsvector_to_array(search_words)) AS word
WHERE search_tier <> 'other'
GROUP BY 1;
CREATE UNIQUE INDEX ON food_words (word);
CREATE INDEX food_words_common_idx ON food_words (word) WHERE is_common;
