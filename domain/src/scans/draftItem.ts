import { isEqual, uniqBy } from 'es-toolkit';
import { createUserFood } from '../customFoods/userFood.ts';
import {
  createEntryContent,
  type EntryContent,
} from '../diary/entryContent.ts';
import {
  type FoodAmount,
  getDefaultAmount,
  getTotalAmount,
} from '../diary/foodAmount.ts';
import { getEstimateId } from '../diary/foodKind.ts';
import type { Food } from '../foods/food.ts';
import { calculateNutrients } from '../nutrition/nutrients.ts';
import type { ScanCandidate, ScanItem } from './photoScan.ts';

type DraftFood = Food & {
  /** Set when `name` is the recognizer's: the name of the food that supplied the values. */
  catalogName?: string;
};

/** An item of a scan's result while the user checks it. */
export type DraftItem = {
  id: string;
  food: DraftFood;
  amount: FoodAmount;
  /** `null` for an item that the user added. */
  confidence: number | null;
  /** What the food can be swapped for, including what it was at first. */
  candidates: DraftFood[];
};

export function createDraftItem(id: string, scanItem: ScanItem): DraftItem {
  const convertCandidate = ({
    name,
    per100,
    food,
  }: ScanCandidate): DraftFood => ({
    ...createUserFood(getEstimateId(id), name, per100),
    ...food,
    name,
    catalogName: food?.name,
  });
  const food = convertCandidate(scanItem);
  return {
    id,
    food,
    amount: { count: scanItem.grams, portion: null },
    confidence: scanItem.confidence,
    candidates: [food, ...scanItem.alternatives.map(convertCandidate)],
  };
}

export function createAddedDraftItem(id: string, food: Food): DraftItem {
  return {
    id,
    food,
    amount: getDefaultAmount(food),
    confidence: null,
    candidates: [food],
  };
}

/** Keeps the g or ml, and the earlier candidates to swap back to. */
export function swapDraftFood(item: DraftItem, food: Food): DraftItem {
  const candidates = item.candidates.map(candidate =>
    candidate.name === food.name ? food : candidate,
  );
  return {
    ...item,
    food,
    amount: { count: getTotalAmount(item.amount), portion: null },
    candidates: uniqBy([...candidates, food], ({ name }) => name),
  };
}

/** Applies an edited copy of the item's food. With other values it is no longer a catalog food. */
export function editDraftFood(item: DraftItem, food: Food): DraftItem {
  const hasSameValues = isEqual(
    calculateNutrients(food, 100),
    calculateNutrients(item.food, 100),
  );
  return {
    ...item,
    food: hasSameValues
      ? food
      : {
          ...food,
          id: getEstimateId(item.id),
          source: 'user',
          catalogName: undefined,
        },
  };
}

export function createDraftEntryContent(item: DraftItem): EntryContent {
  const content = createEntryContent(item);
  return item.confidence === null
    ? content
    : { ...content, origin: 'photo', aiConfidence: item.confidence };
}
