import type { FoodUnit } from '@sorrel/domain';
import {
  type DownloadFile,
  findFile,
  getFile,
} from '../files/downloadFiles.ts';
import {
  type CellReader,
  type CsvFormat,
  type CsvTable,
  readCsv,
} from '../files/readCsv.ts';
import type { StagedRow, UsdaListing } from './usdaStaging.repository.ts';
import { normalizeUsBarcode, parseNumber } from './values.ts';

/** USDA's nutrient ids, in order of preference. */
export const NUTRIENT_IDS = {
  kcal: [1008, 2048, 2047],
  protein: [1003],
  carbs: [1005, 1050],
  fat: [1004, 1085],
  fiber: [1079, 2033],
  sugars: [2000, 1063],
  saturatedFat: [1258],
  sodium: [1093],
};

const FORMAT: CsvFormat = { delimiter: ',' };
const USED_NUTRIENT_IDS = new Set(Object.values(NUTRIENT_IDS).flat());
const UNDETERMINED_UNIT_ID = 9999;
const UNITS_BY_SERVING_UNIT: Record<string, FoodUnit> = {
  g: 'g',
  gm: 'g',
  grm: 'g',
  ml: 'ml',
  mlt: 'ml',
};

/** Describes a file whose rows each belong to one `fdc_id`. */
function defineTable(
  columns: string[],
  parseCells: (getCell: CellReader) => Omit<StagedRow, 'fdcId'> | undefined,
): CsvTable<StagedRow> {
  return {
    requiredColumns: ['fdc_id', ...columns],
    parseRow: getCell => {
      const fdcId = parseNumber(getCell('fdc_id'));
      const values = parseCells(getCell);
      return fdcId && values ? { fdcId, ...values } : undefined;
    },
  };
}

function parseBrandedListing(getCell: CellReader): UsdaListing {
  const barcode = normalizeUsBarcode(getCell('gtin_upc')) ?? undefined;
  const unit =
    UNITS_BY_SERVING_UNIT[getCell('serving_size_unit').toLowerCase()];
  const modifiedDate = getCell('modified_date');
  if (!/^$|^\d{4}-\d\d-\d\d/.test(modifiedDate)) {
    throw new Error(
      `modified_date must be YYYY-MM-DD, received "${modifiedDate}"`,
    );
  }
  return {
    isBranded: true,
    stableKey: barcode,
    barcode,
    brand: getCell('brand_name') || getCell('brand_owner'),
    category: getCell('branded_food_category'),
    unit,
    servingG: unit && parseNumber(getCell('serving_size')),
    modifiedDate,
  };
}

/** Foundation and Branded give each revision a new `fdc_id`. SR Legacy is final. */
const LISTING_TABLES = {
  'foundation_food.csv': defineTable(['ndb_number'], getCell => ({
    listing: {
      isBranded: false,
      stableKey: `foundation-${getCell('ndb_number') || getCell('fdc_id')}`,
    },
  })),
  'sr_legacy_food.csv': defineTable([], () => ({
    listing: { isBranded: false },
  })),
  'branded_food.csv': defineTable(
    [
      'gtin_upc',
      'brand_owner',
      'serving_size',
      'serving_size_unit',
      'modified_date',
    ],
    getCell => ({
      listing: parseBrandedListing(getCell),
    }),
  ),
};

const FOOD_TABLE = defineTable(['description'], getCell => ({
  description: {
    name: getCell('description'),
    categoryId: getCell('food_category_id'),
  },
}));

const NUTRIENT_TABLE = defineTable(['nutrient_id', 'amount'], getCell => {
  const nutrientId = parseNumber(getCell('nutrient_id')) ?? 0;
  return USED_NUTRIENT_IDS.has(nutrientId)
    ? { nutrientId, amount: parseNumber(getCell('amount')) }
    : undefined;
});

async function* readPortions(
  portionFile: DownloadFile,
  unitFile: DownloadFile,
): AsyncGenerator<StagedRow> {
  const unitNames = new Map<number, string>();
  const units = readCsv(unitFile, FORMAT, {
    requiredColumns: ['id', 'name'],
    parseRow: getCell => ({ id: Number(getCell('id')), name: getCell('name') }),
  });
  for await (const { id, name } of units) {
    unitNames.set(id, name);
  }
  unitNames.delete(UNDETERMINED_UNIT_ID);

  const table = defineTable(
    ['amount', 'measure_unit_id', 'modifier', 'gram_weight'],
    getCell => {
      const name = [
        unitNames.get(Number(getCell('measure_unit_id'))),
        getCell('modifier'),
      ]
        .filter(Boolean)
        .join(', ');
      const unitCount = parseNumber(getCell('amount'));
      const grams = parseNumber(getCell('gram_weight'));
      return unitCount && grams
        ? { portion: { name, amount: grams / unitCount } }
        : undefined;
    },
  );
  yield* readCsv(portionFile, FORMAT, table);
}

/** Returns one row stream for each file of a FoodData Central download that the import uses. */
export function listUsdaRowStreams(
  files: DownloadFile[],
): AsyncIterable<StagedRow>[] {
  const listings = Object.entries(LISTING_TABLES).flatMap(([name, table]) => {
    const file = findFile(files, name);
    return file ? [readCsv(file, FORMAT, table)] : [];
  });
  if (listings.length === 0) {
    throw new Error(
      `expected one of ${Object.keys(LISTING_TABLES).join(', ')} beside ${getFile(files, 'food.csv').path}`,
    );
  }
  const portionFile = findFile(files, 'food_portion.csv');
  return [
    ...listings,
    readCsv(getFile(files, 'food.csv'), FORMAT, FOOD_TABLE),
    readCsv(getFile(files, 'food_nutrient.csv'), FORMAT, NUTRIENT_TABLE),
    ...(portionFile
      ? [readPortions(portionFile, getFile(files, 'measure_unit.csv'))]
      : []),
  ];
}
