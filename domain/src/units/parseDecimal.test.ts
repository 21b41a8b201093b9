import { expect, it } from 'vitest';
import { parseDecimal } from './parseDecimal.ts';

it.each([
  ['72,4', 'en-GB', 72.4],
  ['72.4', 'de-DE', 72.4],
  [' 80 ', 'en-GB', 80],
  ['.5', 'en-GB', 0.5],
  ['80,', 'de-DE', 80],
  ['0,250', 'en-GB', 0.25],
  ['1.250', 'en-GB', 1.25],
  ['1,250', 'de-DE', 1.25],
])('reads %j in %s as the decimal %d', (text, locale, expected) => {
  expect(parseDecimal(text, locale)).toBe(expected);
});

it.each([
  ['1,250', 'en-GB', 1250],
  ['1.250', 'de-DE', 1250],
  ['1,250.5', 'en-US', 1250.5],
  ['1.250,5', 'de-DE', 1250.5],
  ['1 250', 'fr-FR', 1250],
  ['1’250', 'de-CH', 1250],
])('reads %j in %s as the grouped number %d', (text, locale, expected) => {
  expect(parseDecimal(text, locale)).toBe(expected);
});

it.each([
  ['1/2', 0.5],
  ['1 1/2', 1.5],
  ['1½', 1.5],
])('reads the fraction %j as %d', (text, expected) => {
  expect(parseDecimal(text, 'en-GB')).toBe(expected);
});

it.each(['', 'abc', '-5', '1e3', '1/0', '1.2.3', '12,34,5', '0x10', '1 2'])(
  'rejects %j',
  text => {
    expect(parseDecimal(text, 'en-GB')).toBeNull();
  },
);
