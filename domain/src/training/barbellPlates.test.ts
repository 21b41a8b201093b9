import { expect, it } from 'vitest';
import { convertToMetric } from '../units/units.ts';
import { calculatePlateLoading } from './barbellPlates.ts';

it('loads 62.5 kg on a 20 kg bar', () => {
  expect(calculatePlateLoading(62.5, 'kg')).toEqual({
    barWeight: 20,
    platesPerSide: [20, 1.25],
    remainder: 0,
  });
});

it('loads 225 lb on a 45 lb bar', () => {
  expect(
    calculatePlateLoading(convertToMetric(225, 'lb'), 'lb').platesPerSide,
  ).toEqual([45, 45]);
});

it('reports the load that no plate covers', () => {
  expect(calculatePlateLoading(61, 'kg').remainder).toBe(1);
});

it('returns null below the weight of the bar', () => {
  expect(calculatePlateLoading(15, 'kg')).toBeNull();
});
