import type { Portion } from '@sorrel/domain';
import { groupBy } from 'es-toolkit';
import type { DownloadFile } from '../files/downloadFiles.ts';
import { findTable, readWorkbooks } from '../files/readWorkbooks.ts';
import type { ParsedRow } from '../parsedFood.ts';
import {
  convertSodiumToSalt,
  isHouseholdPortion,
  parseNumber,
  subtractFiber,
} from './values.ts';

/** The survey's categories 3000 to 3999 are mixed dishes. */
const DISH_CATEGORY_PATTERN = /^3\d{3}$/;
const TYPICAL_PORTION_DESCRIPTION = 'Quantity not specified';

const FOOD_COLUMNS = {
  code: /^Food code$/,
  name: /^Main food description$/,
  categoryNumber: /^WWEIA Category number$/,
  category: /^WWEIA Category description$/,
  kcal: /^Energy \(kcal\)$/,
  protein: /^Protein \(g\)$/,
  carbs: /^Carbohydrate \(g\)$/,
  fat: /^Total Fat \(g\)$/,
  fiber: /^Fiber, total dietary \(g\)$/,
  sugars: /^Sugars, total \(g\)$/,
  saturatedFat: /^Fatty acids, total saturated \(g\)$/,
  sodium: /^Sodium \(mg\)$/,
};
const PORTION_COLUMNS = {
  code: /^Food code$/,
  description: /^Portion description$/,
  grams: /^Portion weight \(g\)$/,
};

type PortionRow = Record<keyof typeof PORTION_COLUMNS, string>;

/** "10 chips" weighing 20 g is no single portion, so only descriptions of one unit are kept. */
function parsePortions(rows: PortionRow[]): Portion[] {
  return rows
    .filter(row => row.description.startsWith('1 '))
    .map(row => ({
      name: row.description.slice('1 '.length),
      amount: parseNumber(row.grams) ?? 0,
    }))
    .filter(isHouseholdPortion);
}

/** Reads the "Nutrient Values" workbook, and "Portions and Weights" when it is given too. */
export async function* parseFndds(
  files: DownloadFile[],
): AsyncGenerator<ParsedRow> {
  const sheets = await readWorkbooks(files);
  const rows = findTable(sheets, 'Energy (kcal)', FOOD_COLUMNS);
  if (!rows) {
    throw new Error(
      'The FNDDS Nutrient Values workbook is missing: no xlsx file has the column "Energy (kcal)"',
    );
  }
  const portionRowsByCode = groupBy(
    findTable(sheets, 'Portion description', PORTION_COLUMNS) ?? [],
    row => row.code,
  );

  for (const row of rows) {
    const portionRows = portionRowsByCode[row.code] ?? [];
    const typicalPortion = portionRows.find(({ description }) =>
      description.startsWith(TYPICAL_PORTION_DESCRIPTION),
    );
    yield {
      sourceRef: row.code,
      kind: DISH_CATEGORY_PATTERN.test(row.categoryNumber) ? 'dish' : 'plain',
      name: row.name,
      category: row.category,
      nutrients: {
        kcalPer100: parseNumber(row.kcal),
        proteinPer100: parseNumber(row.protein),
        carbsPer100: subtractFiber(
          parseNumber(row.carbs),
          parseNumber(row.fiber),
        ),
        fatPer100: parseNumber(row.fat),
        fiberPer100: parseNumber(row.fiber),
        sugarsPer100: parseNumber(row.sugars),
        saturatedFatPer100: parseNumber(row.saturatedFat),
        saltPer100: convertSodiumToSalt(parseNumber(row.sodium)),
      },
      servingG: parseNumber(typicalPortion?.grams ?? ''),
      portions: parsePortions(portionRows),
    };
  }
}
