import { METRIC_UNITS, WEIGHT_KG_RANGE } from '@sorrel/domain';
import { i18n } from '../config/i18n';
import { createNumberField } from './numberField.helper';
import { createQuantityFormatter } from './quantityFormat.helper';

function createField({ unit = 'kg', ...options } = {}) {
  return createNumberField(
    { quantity: 'weight', range: WEIGHT_KG_RANGE, ...options },
    createQuantityFormatter('en-GB', { ...METRIC_UNITS, weight: unit }, i18n.t),
    i18n.t,
  );
}

function getErrorMessage(field, text) {
  return field.schema.safeParse(text).error?.issues[0].message;
}

it('converts a typed value to the stored unit', () => {
  expect(createField({ unit: 'lb' }).schema.parse('187')).toBeCloseTo(
    84.8218,
    4,
  );
});

it('keeps an untouched value at full precision', () => {
  const field = createField({ unit: 'lb', initialValue: 80.123 });

  expect(field.schema.parse(field.initialText)).toBe(80.123);
});

it.each([
  ['kg', 'Enter 25–350 kg'],
  ['lb', 'Enter 55.2–771.6 lb'],
])('states the range in %s', (unit, expectedMessage) => {
  expect(getErrorMessage(createField({ unit }), '900')).toBe(expectedMessage);
});

it.each(['55.2', '771.6'])('accepts the stated limit of %s lb', text => {
  expect(getErrorMessage(createField({ unit: 'lb' }), text)).toBeUndefined();
});

it('rejects text that is not a number', () => {
  expect(getErrorMessage(createField(), '7x')).toBe(
    i18n.t('common.validation.number'),
  );
});

it('rejects a fraction of an integer count', () => {
  const field = createField({ quantity: 'count', isInteger: true });

  expect(getErrorMessage(field, '30.5')).toBe(
    i18n.t('common.validation.wholeNumber'),
  );
});

it('reads a blank optional field as null', () => {
  expect(createField().optionalSchema.parse(' ')).toBeNull();
});
