import { z } from 'zod';

export type BarcodeFormat = 'ean-13' | 'ean-8' | 'upc-a' | 'upc-e' | 'other';

const GTIN_LENGTH = 14;
const GTIN_PATTERN = /^(\d{8}|\d{12,14})$/;

function hasValidCheckDigit(gtin: string): boolean {
  const weightedSum = [...gtin].reduce(
    (sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 3 : 1),
    0,
  );
  return weightedSum > 0 && weightedSum % 10 === 0;
}

/** The seventh digit of a UPC-E code says where its UPC-A form has zeros. */
function expandUpcE(code: string): string {
  const mode = Number(code[6]);
  const checkDigit = code.slice(7);
  if (mode <= 2) {
    return `${code.slice(0, 3)}${mode}0000${code.slice(3, 6)}${checkDigit}`;
  }
  if (mode <= 4) {
    return `${code.slice(0, mode + 1)}00000${code.slice(mode + 1, 6)}${checkDigit}`;
  }
  return `${code.slice(0, 6)}0000${mode}${checkDigit}`;
}

/**
 * Returns the GTIN-14 of a product barcode, or `null` when `input` is not one.
 * `format` is what the scanner reported; typed and imported codes have none.
 */
export function normalizeBarcode(
  input: string,
  format?: BarcodeFormat,
): string | null {
  const code = input.replace(/[\s-]/g, '');
  if (format === 'other' || !GTIN_PATTERN.test(code)) {
    return null;
  }
  const isCompressed = format === 'upc-e' && code.length === 8;
  const gtin = (isCompressed ? expandUpcE(code) : code).padStart(
    GTIN_LENGTH,
    '0',
  );
  return hasValidCheckDigit(gtin) ? gtin : null;
}

/** Eight typed digits are an EAN-8 when their check digit fits that, and otherwise a UPC-E. */
export function normalizeTypedBarcode(input: string): string | null {
  return (
    normalizeBarcode(input) ??
    (/^\s*[01]/.test(input) ? normalizeBarcode(input, 'upc-e') : null)
  );
}

/** A GTIN-14 without its padding, as printed on the pack. */
export function formatBarcode(gtin: string): string {
  return gtin.replace(/^(0{6}|0{1,2})/, '');
}

export const barcodeSchema = z
  .string()
  .refine(
    code => normalizeBarcode(code) !== null,
    'barcode must be a GTIN with a valid check digit',
  )
  .overwrite(code => normalizeBarcode(code) ?? code);
