import { describe, expect, it } from 'vitest';
import { buildFood } from '../../test/builders.ts';
import { applyAmount, getDefaultAmount, getTotalAmount } from './foodAmount.ts';

const slice = { name: 'slice', amount: 32 };

describe('getDefaultAmount', () => {
  it('selects the portion that has the serving size', () => {
    const food = buildFood({
      servingG: 32,
      portions: [{ name: 'loaf', amount: 500 }, slice],
    });

    expect(getDefaultAmount(food)).toEqual({ count: 1, portion: slice });
  });

  it('offers an unnamed serving size as one serving', () => {
    expect(getDefaultAmount(buildFood({ servingG: 40 }))).toEqual({
      count: 1,
      portion: { name: 'serving', amount: 40 },
    });
  });

  it('uses 100 g for a food without portions', () => {
    expect(getDefaultAmount(buildFood({ servingG: null }))).toEqual({
      count: 100,
      portion: null,
    });
  });
});

describe('applyAmount', () => {
  it('takes the current size of the named portion', () => {
    const food = buildFood({ portions: [{ name: 'slice', amount: 40 }] });

    expect(
      getTotalAmount(applyAmount(food, { count: 2, portion: slice }).amount),
    ).toBe(80);
  });

  it('uses the default amount when the result would exceed 5000 g', () => {
    const food = buildFood({
      servingG: 3000,
      portions: [{ name: 'slice', amount: 3000 }],
    });

    expect(applyAmount(food, { count: 2, portion: slice }).amount.count).toBe(
      1,
    );
  });
});
