import type { Food, FoodPublisher, FoodSource } from '@sorrel/domain';
import { uniq } from 'es-toolkit';

export const DEFAULT_LANGUAGE = 'en';

/** Every kind except `product` is a generic food. */
export type FoodKind = 'common' | 'plain' | 'dish' | 'product';

/** A row of the `foods` table. `name` is English where the publisher has an English name. */
export type CatalogFood = Omit<Food, 'source' | 'publisher' | 'searchTerms'> & {
  kind: FoodKind;
  publisher: FoodPublisher;
  /** By ISO 639-1 code. */
  localizedNames: Record<string, string>;
  synonyms: string[];
  /** For a product, the number of people who scanned it; for a staple, its rank from the bottom. */
  popularity: number;
};

const SOURCES_BY_PUBLISHER: Record<FoodPublisher, FoodSource> = {
  ciqual: 'eu_official',
  fineli: 'eu_official',
  usda: 'us',
  fndds: 'us',
  openfoodfacts: 'product',
};

/** Returns the API's form of a catalog food, named in `language` where possible. */
export function localizeFood(catalogFood: CatalogFood, language: string): Food {
  const {
    kind,
    localizedNames,
    synonyms,
    popularity: _popularity,
    ...food
  } = catalogFood;
  const name = localizedNames[language] ?? food.name;
  return {
    ...food,
    name,
    source:
      kind === 'product' ? 'product' : SOURCES_BY_PUBLISHER[food.publisher],
    searchTerms: uniq([
      food.name,
      ...synonyms,
      ...Object.values(localizedNames),
    ]).filter(term => term !== name),
  };
}
