import {
  applyAmount,
  convertCustomFood,
  convertRecipeToFood,
  type Food,
  getFoodKind,
  getLoggedFood,
  type IdentifiedEntry,
  type MeasuredFood,
} from '@sorrel/domain';
import { compact, uniqBy } from 'es-toolkit';
import { sortByName } from '../../helpers/sortByName.helper';
import type { StoredRecord } from '../RecordStore';
import { FoodCache } from './FoodCache';

type OwnRecords = {
  customFoods: readonly StoredRecord<'custom_food'>[];
  recipes: readonly StoredRecord<'recipe'>[];
};

/** The foods that this phone knows, where the user's own take precedence over the catalog's. */
export class FoodLibrary {
  /** Sorted by name. */
  readonly customFoods: Food[];
  /** Only recipes that have a serving to log. */
  readonly recipeFoods: Food[];
  /** Also maps the id of a corrected catalog food to its correction. */
  private readonly ownFoodsById = new Map<string, Food>();

  constructor(
    { customFoods, recipes }: OwnRecords,
    readonly cache: FoodCache,
  ) {
    const foods = customFoods.map(record => {
      const food = convertCustomFood(record.id, record);
      if (record.correctedFoodId !== null) {
        this.ownFoodsById.set(record.correctedFoodId, food);
      }
      return food;
    });
    this.customFoods = sortByName(foods);
    this.recipeFoods = recipes
      .map(recipe => convertRecipeToFood(recipe.id, recipe))
      .filter(food => food.servingG !== null);
    for (const food of [...this.customFoods, ...this.recipeFoods]) {
      this.ownFoodsById.set(food.id, food);
    }
  }

  findOwnFood(id: string): Food | null {
    return this.ownFoodsById.get(id) ?? null;
  }

  findFood(id: string): Food | null {
    return this.findOwnFood(id) ?? this.cache.getFood(id);
  }

  findByBarcode(gtin: string): Food | null {
    return (
      this.customFoods.find(food => food.barcode === gtin) ??
      this.cache.findByBarcode(gtin)
    );
  }

  /** The current version of a stored copy, or `null` when the user has deleted that food. */
  findCurrentFood(copy: Food): Food | null {
    return (
      this.findFood(copy.id) ?? (getFoodKind(copy) === 'user' ? null : copy)
    );
  }

  /** What logging each entry again would add: its amount of the food as it is now. */
  listRepeatableFoods(entries: readonly IdentifiedEntry[]): MeasuredFood[] {
    const measuredFoods = entries.map(entry => {
      const logged = getLoggedFood(entry);
      // Without a source, a missing food is not known to be deleted.
      const food =
        logged &&
        (this.findCurrentFood(logged.food) ??
          (entry.foodSource === null && logged.food));
      return logged && food && applyAmount(food, logged.amount);
    });
    return uniqBy(compact(measuredFoods), ({ food }) => food.id);
  }
}
