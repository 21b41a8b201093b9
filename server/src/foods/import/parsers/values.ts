import { normalizeBarcode, type Portion } from '@sorrel/domain';

const NUMBER_PATTERN = /^-?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
const SALT_G_PER_SODIUM_MG = 0.0025;
/** Units of weight, volume and size, which are not household portions. */
const MEASUREMENT_PATTERN =
  /^\d|^(oz|fl oz|lb|cubic inch|surface inch|linear inch)\b|yield from/;

/** Returns `undefined` for an empty cell, and throws for text that is not a number. */
export function parseNumber(
  cell: string,
  decimalSeparator = '.',
): number | undefined {
  if (cell === '') {
    return undefined;
  }
  const text = cell.replace(decimalSeparator, '.');
  if (!NUMBER_PATTERN.test(text)) {
    throw new Error(
      `expected a number such as 12${decimalSeparator}5, received "${cell}"`,
    );
  }
  return Number(text);
}

/** Converts American total carbohydrate, which can be slightly negative, to available carbohydrate. */
export function subtractFiber(
  totalCarbsG: number | undefined,
  fiberG = 0,
): number | undefined {
  return totalCarbsG === undefined
    ? undefined
    : Math.max(0, totalCarbsG - fiberG);
}

export function convertSodiumToSalt(
  sodiumMg: number | undefined,
): number | undefined {
  return sodiumMg === undefined ? undefined : sodiumMg * SALT_G_PER_SODIUM_MG;
}

export function isHouseholdPortion({ name }: Portion): boolean {
  return !MEASUREMENT_PATTERN.test(name);
}

/** American data has UPC-E codes, and UPC-A codes that have lost their leading zeros. */
export function normalizeUsBarcode(code: string): string | null {
  const expandedCode = /^0[1-9]\d{6}$/.test(code)
    ? normalizeBarcode(code, 'upc-e')
    : null;
  return (
    expandedCode ??
    normalizeBarcode(/^\d{10,11}$/.test(code) ? code.padStart(12, '0') : code)
  );
}
