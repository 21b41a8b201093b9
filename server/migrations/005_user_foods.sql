-- Up Migration

CREATE TABLE custom_foods (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  name text NOT NULL,
  brand text,
  barcode text CHECK (barcode ~ '^\d{14}$'),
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
  picture text,
  corrected_food_id text,
  is_per_serving boolean NOT NULL,
  PRIMARY KEY (user_id, id)
);

CREATE TABLE recipes (
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  id text NOT NULL,
  name text NOT NULL,
  servings integer NOT NULL CHECK (servings >= 1),
  ingredients jsonb NOT NULL,
  steps jsonb NOT NULL,
  cooked_weight_g double precision CHECK (cooked_weight_g > 0),
  PRIMARY KEY (user_id, id)
);
