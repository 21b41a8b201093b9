import { orderBy, sumBy } from 'es-toolkit';
import type { DiaryEntry } from '../diary/diaryEntry.ts';
import type { Nutrients } from '../nutrition/nutrients.ts';

const TOP_FOOD_COUNT = 5;

export type TopFood = {
  name: string;
  picture: DiaryEntry['picture'];
  entryCount: number;
  /** In the nutrient's unit, kcal or g. */
  amount: number;
  /** The part of all entries' total, from 0 to 1. */
  share: number;
};

/** Groups by name, so that a food counts once whether it was searched, scanned or photographed. */
export function listTopFoods(
  entries: readonly DiaryEntry[],
  nutrient: keyof Nutrients,
): TopFood[] {
  const totalAmount = sumBy(entries, entry => entry[nutrient]);
  const foodsByName = new Map<string, TopFood>();
  for (const { name, picture, [nutrient]: amount } of entries) {
    if (name === null || amount === 0) {
      continue;
    }
    const key = name.toLowerCase();
    const food = foodsByName.get(key) ?? {
      name,
      picture,
      entryCount: 0,
      amount: 0,
      share: 0,
    };
    food.entryCount += 1;
    food.amount += amount;
    food.share = food.amount / totalAmount;
    foodsByName.set(key, food);
  }
  return orderBy([...foodsByName.values()], ['amount'], ['desc']).slice(
    0,
    TOP_FOOD_COUNT,
  );
}
