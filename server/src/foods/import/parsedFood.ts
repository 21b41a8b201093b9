import type { FoodUnit, NutrientsPer100, Portion } from '@sorrel/domain';
import type { FoodKind } from '../catalogFood.ts';
import type { DownloadFile } from './files/downloadFiles.ts';

export type SkipReason =
  | 'archived'
  | 'duplicate or older revision'
  | 'energy contradicts macronutrients'
  | 'impossible values'
  | 'invalid barcode'
  | 'malformed row'
  | 'missing macronutrient'
  | 'no energy'
  | 'no name';

/** `undefined` is unknown. Carbohydrate excludes fiber. */
export type ParsedNutrients = Record<keyof NutrientsPer100, number | undefined>;

/** A publisher's row in our units, before cleaning and validation. */
export type ParsedFood = {
  /** Identifies the food within its publisher, in every edition. Defaults to `sourceRef`. */
  stableKey?: string;
  sourceRef: string;
  kind: Exclude<FoodKind, 'common'>;
  name: string;
  localizedNames?: Record<string, string>;
  /** Selects the picture when the name does not. */
  category?: string;
  brand?: string;
  barcode?: string;
  unit?: FoodUnit;
  nutrients: ParsedNutrients;
  servingG?: number;
  portions?: Portion[];
  popularity?: number;
};

export type ParsedRow = ParsedFood | SkipReason;

/** Throws when a file is wrong or truncated. */
export type FoodParser = (
  files: DownloadFile[],
  databaseUrl: string,
) => AsyncIterable<ParsedRow>;
