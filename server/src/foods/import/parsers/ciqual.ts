import type { DownloadFile } from '../files/downloadFiles.ts';
import { findTable, readWorkbooks } from '../files/readWorkbooks.ts';
import type { ParsedRow } from '../parsedFood.ts';
import { parseNumber } from './values.ts';

const DISH_GROUP_CODE = 1;

const ENGLISH_COLUMNS = {
  code: /^alim_code$/,
  name: /^alim_nom_eng$/,
  groupCode: /^alim_grp_code$/,
  subgroup: /^alim_ssgrp_nom_eng$/,
  kcal: /^Energy.*1169.*kcal/,
  protein: /^Protein \(/,
  carbs: /^Carbohydrate \(/,
  fat: /^Fat \(/,
  fiber: /^Fibres \(/,
  sugars: /^Sugars \(/,
  saturatedFat: /^FA saturated \(/,
  salt: /^Salt \(/,
};
const FRENCH_COLUMNS = { code: /^alim_code$/, name: /^alim_nom_fr$/ };

/** `-` is unknown. `traces` and `< 0,5` were measured and are too small to quantify. */
function parseValue(cell: string): number | undefined {
  if (cell === 'traces' || cell.startsWith('<')) {
    return 0;
  }
  return cell === '-' ? undefined : parseNumber(cell, ',');
}

/** Reads the English workbook, and French names from the French one when it is given too. */
export async function* parseCiqual(
  files: DownloadFile[],
): AsyncGenerator<ParsedRow> {
  const sheets = await readWorkbooks(files);
  const rows = findTable(sheets, 'alim_nom_eng', ENGLISH_COLUMNS);
  if (!rows) {
    throw new Error(
      "Ciqual's English workbook is missing: no xlsx file has the column alim_nom_eng",
    );
  }
  const frenchNames = new Map(
    findTable(sheets, 'alim_nom_fr', FRENCH_COLUMNS)?.map(row => [
      row.code,
      row.name,
    ]),
  );

  for (const row of rows) {
    yield {
      sourceRef: row.code,
      kind: Number(row.groupCode) === DISH_GROUP_CODE ? 'dish' : 'plain',
      name: row.name,
      localizedNames: { fr: frenchNames.get(row.code) ?? '' },
      category: row.subgroup,
      nutrients: {
        kcalPer100: parseValue(row.kcal),
        proteinPer100: parseValue(row.protein),
        carbsPer100: parseValue(row.carbs),
        fatPer100: parseValue(row.fat),
        fiberPer100: parseValue(row.fiber),
        sugarsPer100: parseValue(row.sugars),
        saturatedFatPer100: parseValue(row.saturatedFat),
        saltPer100: parseValue(row.salt),
      },
    };
  }
}
