import { isEqual, pick, uniqBy } from 'es-toolkit';
import type { EntryContent } from '../diary/entryContent.ts';
import { getDefaultAmount, getTotalAmount } from '../diary/foodAmount.ts';
import type { Food, FoodUnit } from '../foods/food.ts';
import {
  calculateNutrients,
  type Nutrients,
  nutrientsPer100Schema,
} from '../nutrition/nutrients.ts';
import {
  calculateDetailedNutrients,
  derivePer100,
  type DetailedNutrients,
} from '../nutrition/per100.ts';
import type { ScanCandidate, ScanItem } from './photoScan.ts';

export type DraftCandidate = ScanCandidate & { unit: FoodUnit };

/** An item of a scan's result while the user checks it. */
export type DraftItem = DraftCandidate & {
  id: string;
  /** In `unit`. */
  amount: number;
  /** `null` for an item that the user added. */
  confidence: number | null;
  /** What the item can be swapped for, including what it was at first. */
  candidates: DraftCandidate[];
};

export function createFoodCandidate(food: Food): DraftCandidate {
  return {
    name: food.name,
    unit: food.unit,
    per100: nutrientsPer100Schema.parse(food),
    food: pick(food, ['id', 'name', 'source', 'picture']),
  };
}

export function createDraftItem(
  id: string,
  { name, per100, food, grams, confidence, alternatives }: ScanItem,
): DraftItem {
  const candidate: DraftCandidate = { name, per100, food, unit: 'g' };
  return {
    ...candidate,
    id,
    amount: grams,
    confidence,
    candidates: [
      candidate,
      ...alternatives.map(alternative => ({ ...candidate, ...alternative })),
    ],
  };
}

export function createAddedDraftItem(id: string, food: Food): DraftItem {
  const candidate = createFoodCandidate(food);
  return {
    ...candidate,
    id,
    amount: getTotalAmount(getDefaultAmount(food)),
    confidence: null,
    candidates: [candidate],
  };
}

/** Keeps the amount, and the earlier candidates to swap back to. */
export function swapDraftFood(
  item: DraftItem,
  candidate: DraftCandidate,
): DraftItem {
  const candidates = item.candidates.map(listed =>
    listed.name === candidate.name ? candidate : listed,
  );
  return {
    ...item,
    ...candidate,
    candidates: uniqBy([...candidates, candidate], ({ name }) => name),
  };
}

/** Sets the totals for the item's amount. Changed values are no longer those of a catalog food. */
export function setDraftNutrients(
  item: DraftItem,
  nutrients: DetailedNutrients,
): DraftItem {
  return isEqual(
    nutrients,
    calculateDetailedNutrients(item.per100, item.amount),
  )
    ? item
    : { ...item, food: null, per100: derivePer100(nutrients, item.amount) };
}

export function calculateDraftNutrients({
  per100,
  amount,
}: DraftItem): Nutrients {
  return calculateNutrients(per100, amount);
}

export function createDraftEntryContent(item: DraftItem): EntryContent {
  return {
    ...calculateDraftNutrients(item),
    name: item.name,
    grams: item.unit === 'g' ? item.amount : null,
    ml: item.unit === 'ml' ? item.amount : null,
    per100: item.per100,
    foodId: item.food?.id,
    foodSource: item.food?.source,
    picture: item.food?.picture,
    origin: item.confidence === null ? 'search' : 'photo',
    aiConfidence: item.confidence,
  };
}
