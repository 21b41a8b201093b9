import { convertToMetric } from '@sorrel/domain';
import { type DownloadFile, getFile } from '../files/downloadFiles.ts';
import { type CellReader, type CsvFormat, readCsv } from '../files/readCsv.ts';
import type { ParsedNutrients, ParsedRow } from '../parsedFood.ts';
import { parseNumber } from './values.ts';

const FORMAT: CsvFormat = {
  delimiter: ';',
  encoding: 'latin1',
  relax_quotes: true,
};
const ARCHIVED_PREFIX = '(ARC)';
const MG_PER_G = 1000;

const PORTION_NAMES_BY_UNIT = {
  KPL_M: 'medium piece',
  KPL_S: 'small piece',
  KPL_L: 'large piece',
  KPL_VALM: 'piece',
  PORTM: 'medium portion',
  PORTS: 'small portion',
  PORTL: 'large portion',
  DL: 'decilitre',
  RKL: 'tablespoon',
  TL: 'teaspoon',
};

type ValuesByCode = Record<string, number | undefined>;

function getFoodId(getCell: CellReader): string {
  const foodId = getCell('foodid');
  if (!/^\d+$/.test(foodId)) {
    throw new Error(`FOODID must be digits only, received "${foodId}"`);
  }
  return foodId;
}

async function readNames(file: DownloadFile): Promise<Map<string, string>> {
  const namesByFoodId = new Map<string, string>();
  const rows = readCsv(file, FORMAT, {
    requiredColumns: ['foodid', 'foodname'],
    parseRow: getCell => ({
      foodId: getFoodId(getCell),
      name: getCell('foodname'),
    }),
  });
  for await (const { foodId, name } of rows) {
    namesByFoodId.set(foodId, name);
  }
  return namesByFoodId;
}

async function readValues(
  file: DownloadFile,
  codeColumn: string,
  valueColumn: string,
): Promise<Map<string, ValuesByCode>> {
  const valuesByFoodId = new Map<string, ValuesByCode>();
  const rows = readCsv(file, FORMAT, {
    requiredColumns: ['foodid', codeColumn, valueColumn],
    parseRow: getCell => ({
      foodId: getFoodId(getCell),
      code: getCell(codeColumn).toUpperCase(),
      value: parseNumber(getCell(valueColumn), ','),
    }),
  });
  for await (const { foodId, code, value } of rows) {
    const values = valuesByFoodId.get(foodId) ?? {};
    values[code] = value;
    valuesByFoodId.set(foodId, values);
  }
  return valuesByFoodId;
}

function parseNutrients(components: ValuesByCode): ParsedNutrients {
  return {
    kcalPer100: components.ENERC && convertToMetric(components.ENERC, 'kj'),
    proteinPer100: components.PROT,
    carbsPer100: components.CHOAVL,
    fatPer100: components.FAT,
    fiberPer100: components.FIBC,
    sugarsPer100: components.SUGAR,
    saturatedFatPer100: components.FASAT,
    saltPer100: components.NACL && components.NACL / MG_PER_G,
  };
}

export async function* parseFineli(
  files: DownloadFile[],
): AsyncGenerator<ParsedRow> {
  const components = await readValues(
    getFile(files, 'component_value.csv'),
    'eufdname',
    'bestloc',
  );
  const masses = await readValues(
    getFile(files, 'foodaddunit.csv'),
    'foodunit',
    'mass',
  );
  const englishNames = await readNames(getFile(files, 'foodname_EN.csv'));
  const swedishNames = await readNames(getFile(files, 'foodname_SV.csv'));

  const parseRow = (getCell: CellReader): ParsedRow => {
    const foodId = getFoodId(getCell);
    const name = englishNames.get(foodId) ?? '';
    const gramsByUnit = masses.get(foodId) ?? {};
    if (
      [name, getCell('foodname')].some(text => text.startsWith(ARCHIVED_PREFIX))
    ) {
      return 'archived';
    }
    return {
      sourceRef: foodId,
      kind: getCell('foodtype').toUpperCase() === 'DISH' ? 'dish' : 'plain',
      name,
      localizedNames: {
        fi: getCell('foodname'),
        sv: swedishNames.get(foodId) ?? '',
      },
      nutrients: parseNutrients(components.get(foodId) ?? {}),
      servingG: gramsByUnit.PORTM,
      portions: Object.entries(PORTION_NAMES_BY_UNIT).map(
        ([unit, portionName]) => ({
          name: portionName,
          amount: gramsByUnit[unit] ?? 0,
        }),
      ),
    };
  };
  yield* readCsv(getFile(files, 'food.csv'), FORMAT, {
    requiredColumns: ['foodid', 'foodname', 'foodtype'],
    parseRow,
  });
}
