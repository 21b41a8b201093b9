import { convertToMetric, METRIC_UNITS } from '@sorrel/domain';
import { i18n } from '../config/i18n';
import { createQuantityFormatter } from './quantityFormat.helper';

const germanFormatter = createQuantityFormatter('de-DE', METRIC_UNITS, i18n.t);
const imperialFormatter = createQuantityFormatter(
  'en-GB',
  { weight: 'lb', height: 'in', volume: 'fl_oz', energy: 'kj' },
  i18n.t,
);

it.each([
  ['weight', '187 lb', convertToMetric(187, 'lb')],
  ['height', '6 ft 0 in', 182],
  ['volume', '8.5 fl oz', 250],
  ['energy', '8,937 kJ', 2136],
])('formats a stored %s as %s', (quantity, expectedText, metricValue) => {
  expect(
    imperialFormatter.formatQuantity(quantity, metricValue).replace(/\s/g, ' '),
  ).toBe(expectedText);
});

it("uses the locale's separators", () => {
  expect(germanFormatter.formatValue('g', 1250.5)).toBe('1.250,5');
});

it('omits grouping from the text of a field', () => {
  expect(germanFormatter.formatInput('g', 1250.5)).toBe('1250,5');
});

it('keeps two decimals of a load', () => {
  expect(germanFormatter.formatInput('load', 43.75)).toBe('43,75');
});

it('omits the sign of a value that rounds to zero', () => {
  expect(germanFormatter.formatValue('weight', -0.04, { hasSign: true })).toBe(
    '0',
  );
});
