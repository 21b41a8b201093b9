import { METRIC_UNITS } from '@sorrel/domain';
import { buildFood } from '@sorrel/domain/test';
import { i18n } from '../config/i18n';
import {
  convertNutrientTexts,
  createCustomFoodSchema,
  getInitialFoodTexts,
} from './customFoodForm.helper';
import { createQuantityFormatter } from './quantityFormat.helper';

const t = i18n.t.bind(i18n);

const formatter = createQuantityFormatter('en-GB', METRIC_UNITS, t);

function parseTexts({ nutrients, ...overrides }, food) {
  const context = { food, t, formatter };
  const initialTexts = getInitialFoodTexts(context);
  const texts = {
    ...initialTexts,
    name: 'Granola',
    ...overrides,
    nutrients: { ...initialTexts.nutrients, ...nutrients },
  };
  return createCustomFoodSchema(texts, context).safeParse(texts);
}

it('converts values per serving to per 100 g', () => {
  const { data } = parseTexts({
    isPerServing: true,
    serving: '30',
    nutrients: { kcal: '120' },
  });

  expect(data).toMatchObject({ kcalPer100: 400, servingG: 30 });
});

it('converts 190 kJ to 45.4 kcal', () => {
  expect(
    parseTexts({ energyUnit: 'kj', nutrients: { kcal: '190' } }).data
      .kcalPer100,
  ).toBeCloseTo(45.4, 1);
});

it('accepts a spirit with energy and no macros', () => {
  expect(
    parseTexts({ unit: 'ml', nutrients: { kcal: '230' } }).data,
  ).toMatchObject({ kcalPer100: 230, carbsPer100: 0 });
});

it('stores an empty optional nutrient as unknown', () => {
  expect(
    parseTexts({ nutrients: { kcal: '100', salt: '0,35' } }).data,
  ).toMatchObject({ fiberPer100: null, saltPer100: 0.35 });
});

it('keeps the full precision of an untouched value', () => {
  expect(
    parseTexts({}, buildFood({ kcalPer100: 45.4111 })).data.kcalPer100,
  ).toBe(45.4111);
});

describe('an edited food', () => {
  const context = {
    food: buildFood({ kcalPer100: 400, servingG: 30 }),
    t,
    formatter,
  };
  const texts = getInitialFoodTexts(context);

  it('opens per serving when it was typed so', () => {
    expect(getInitialFoodTexts(context, true).nutrients.kcal).toBe('120');
  });

  it.each([
    [{ isPerServing: true }, '120'],
    [{ energyUnit: 'kj' }, '1673.6'],
  ])('has its energy converted by %j', (changes, expectedText) => {
    expect(convertNutrientTexts(texts, changes, context).kcal).toBe(
      expectedText,
    );
  });

  it('keeps a typed value when the basis changes', () => {
    const typedTexts = {
      ...texts,
      nutrients: { ...texts.nutrients, kcal: '125' },
    };

    expect(
      convertNutrientTexts(typedTexts, { isPerServing: true }, context).kcal,
    ).toBe('125');
  });
});

it('limits the energy by the serving size', () => {
  const { error } = parseTexts({
    isPerServing: true,
    serving: '30',
    nutrients: { kcal: '500' },
  });

  expect(error.issues).toMatchObject([
    { path: ['nutrients', 'kcal'], message: 'Enter 0–285 kcal' },
  ]);
});

it('rejects macros that outweigh the food', () => {
  const { error } = parseTexts({
    nutrients: { kcal: '500', protein: '60', carbs: '60' },
  });

  expect(error.issues).toMatchObject([{ path: ['nutrients', 'carbs'] }]);
});

it('rejects a barcode with a wrong check digit', () => {
  const { error } = parseTexts({
    barcode: '4006381333932',
    nutrients: { kcal: '100' },
  });

  expect(error.issues).toMatchObject([{ path: ['barcode'] }]);
});
