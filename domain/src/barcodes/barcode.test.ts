import { expect, it } from 'vitest';
import {
  formatBarcode,
  normalizeBarcode,
  normalizeTypedBarcode,
} from './barcode.ts';

it.each(['036000291452', '0036000291452', '0 36000 29145 2'])(
  'normalizes %j to one GTIN-14',
  code => {
    expect(normalizeBarcode(code)).toBe('00036000291452');
  },
);

it('accepts an EAN-8 code', () => {
  expect(normalizeBarcode('96385074', 'ean-8')).toBe('00000096385074');
});

it.each([
  ['04252614', '00042100005264'],
  ['01234531', '00012300000451'],
  ['01234543', '00012340000053'],
  ['01234565', '00012345000065'],
])('expands the UPC-E code %s', (code, expectedGtin) => {
  expect(normalizeBarcode(code, 'upc-e')).toBe(expectedGtin);
});

it('rejects a wrong check digit', () => {
  expect(normalizeBarcode('036000291453')).toBeNull();
});

it('rejects another format even when it holds a valid number', () => {
  expect(normalizeBarcode('036000291452', 'other')).toBeNull();
});

it('expands a typed UPC-E code', () => {
  expect(normalizeTypedBarcode('04252614')).toBe('00042100005264');
});

it.each(['96385074', '036000291452', '4006381333931'])(
  'formats %s as it is printed',
  code => {
    expect(formatBarcode(normalizeBarcode(code))).toBe(code);
  },
);
