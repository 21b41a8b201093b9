import { expect, it } from 'vitest';
import { roundTo } from './roundTo.ts';
import { convertFromMetric, convertToMetric } from './units.ts';

it('reads 187 lb back as 187 lb', () => {
  expect(roundTo(convertFromMetric(convertToMetric(187, 'lb'), 'lb'), 6)).toBe(
    187,
  );
});

it('converts 190 kJ to 45.4 kcal', () => {
  expect(roundTo(convertToMetric(190, 'kj'), 1)).toBe(45.4);
});

it('rounds a decimal half up despite its binary representation', () => {
  expect(roundTo(1.005, 2)).toBe(1.01);
});
