import { dirname } from 'node:path';
import { groupBy, mapValues } from 'es-toolkit';
import { connectClient } from '../../../database/connectClient.ts';
import { type DownloadFile, findFile } from '../files/downloadFiles.ts';
import type { ParsedNutrients, ParsedRow } from '../parsedFood.ts';
import {
  type UsdaFood,
  UsdaStagingRepository,
} from './usdaStaging.repository.ts';
import { listUsdaRowStreams, NUTRIENT_IDS } from './usdaTables.ts';
import {
  convertSodiumToSalt,
  isHouseholdPortion,
  subtractFiber,
} from './values.ts';

/** Baby foods, soups and sauces, fast foods, meals, regional dishes and restaurant foods. */
const DISH_CATEGORY_IDS = new Set(['3', '6', '21', '22', '24', '25']);

function parseNutrients({ amountsByNutrientId }: UsdaFood): ParsedNutrients {
  const amounts = mapValues(NUTRIENT_IDS, ids =>
    ids.map(id => amountsByNutrientId[id]).find(amount => amount !== undefined),
  );
  return {
    kcalPer100: amounts.kcal,
    proteinPer100: amounts.protein,
    carbsPer100: subtractFiber(amounts.carbs, amounts.fiber),
    fatPer100: amounts.fat,
    fiberPer100: amounts.fiber,
    sugarsPer100: amounts.sugars,
    saturatedFatPer100: amounts.saturatedFat,
    saltPer100: convertSodiumToSalt(amounts.sodium),
  };
}

/** Branded names often end by repeating their variety: "ORANGE 100% JUICE, ORANGE". */
function removeRepeatedVariety(name: string): string {
  const [, product = '', variety] = /^(.+), (.+)$/.exec(name) ?? [];
  return variety && product.includes(variety) ? product : name;
}

function parseFood(usdaFood: UsdaFood): ParsedRow {
  const { fdcId, listing, description, portions } = usdaFood;
  if (!description) {
    throw new Error(
      `food.csv is truncated or from another release: it has no row for fdc_id ${fdcId}`,
    );
  }
  const food = {
    ...listing,
    sourceRef: String(fdcId),
    nutrients: parseNutrients(usdaFood),
  };
  if (!listing.isBranded) {
    return {
      ...food,
      kind: DISH_CATEGORY_IDS.has(description.categoryId) ? 'dish' : 'plain',
      name: description.name,
      portions: portions.filter(isHouseholdPortion),
    };
  }
  if (!listing.barcode) {
    return 'invalid barcode';
  }
  return {
    ...food,
    kind: 'product',
    name: removeRepeatedVariety(description.name),
    portions: [{ name: 'serving', amount: listing.servingG ?? 0 }],
  };
}

/** Reads FoodData Central's CSV downloads: Foundation, SR Legacy and Branded. */
export async function* parseUsda(
  files: DownloadFile[],
  databaseUrl: string,
): AsyncGenerator<ParsedRow> {
  const downloads = Object.values(
    groupBy(files, file => dirname(file.path)),
  ).filter(directory => findFile(directory, 'food.csv'));
  if (downloads.length === 0) {
    throw new Error(
      "food.csv is missing; pass FoodData Central's CSV zip archive or directory",
    );
  }
  const rowStreams = downloads.flatMap(listUsdaRowStreams);

  const client = await connectClient(databaseUrl);
  try {
    const stagingRepository = new UsdaStagingRepository(client);
    await stagingRepository.createTable();
    for (const rows of rowStreams) {
      await stagingRepository.insertRows(rows);
    }
    for await (const food of stagingRepository.readFoods()) {
      yield parseFood(food);
    }
  } finally {
    await client.end();
  }
}
