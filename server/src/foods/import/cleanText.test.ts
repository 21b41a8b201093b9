import { expect, it } from 'vitest';
import { cleanBrand, cleanFoodName } from './cleanText.ts';

it.each([
  ['RYE CRACKER, THIN', 'Rye cracker, thin'],
  ['NORTHFIELD oat bar', 'Northfield oat bar'],
  ['Oat drink, UHT', 'Oat drink, UHT'],
  ['Quince,\r\nstewed', 'Quince, stewed'],
  ['Quince, NFS', 'Quince'],
  ['Quince, stewed, ', 'Quince, stewed'],
  ['Quince, NS as to form, stewed', 'Quince, stewed'],
  ['Quince, NS as to fresh, frozen, or canned', 'Quince'],
  ["Quince (Includes foods for USDA's Food Distribution Program)", 'Quince'],
  ['salt &amp; vinegar\0\u2028crisps', 'Salt & vinegar crisps'],
  ['Quince \ud83c', 'Quince'],
])('cleans the name %j', (name, expectedName) => {
  expect(cleanFoodName(name)).toBe(expectedName);
});

it('truncates a name to 200 characters', () => {
  expect(cleanFoodName('a'.repeat(300))).toHaveLength(200);
});

it('capitalizes each word of an upper-case brand', () => {
  expect(cleanBrand("BAKER'S MILL")).toBe("Baker's Mill");
});
