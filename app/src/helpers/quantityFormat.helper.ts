import {
  convertFromMetric,
  convertToMetric,
  INCHES_PER_FOOT,
  roundTo,
  type Unit,
  type Units,
} from '@sorrel/domain';
import { memoize } from 'es-toolkit';
import type { TFunction } from 'i18next';

/** What a number measures. `weight` is body weight, `load` is lifted weight, and `volume` is water. */
export type Quantity =
  | 'energy'
  | 'weight'
  | 'load'
  | 'height'
  | 'volume'
  | 'g'
  | 'ml'
  | 'minutes'
  | 'seconds'
  | 'count';

type QuantityDisplay = {
  unitLabel: string;
  decimalCount: number;
  convertToDisplay: (metricValue: number) => number;
  convertToStored: (displayValue: number) => number;
};

type FormatOptions = {
  /** The most decimals to show. Defaults to what suits the quantity. */
  decimalCount?: number;
  hasTrailingZeros?: boolean;
  /** Also marks positive values. */
  hasSign?: boolean;
};

export type QuantityFormatter = {
  locale: string;
  units: Units;
  getDisplay: (quantity: Quantity) => QuantityDisplay;
  formatNumber: (value: number, options?: FormatOptions) => string;
  /** "1,177" */
  formatValue: (
    quantity: Quantity,
    metricValue: number,
    options?: FormatOptions,
  ) => string;
  /** "1,177 kcal" */
  formatQuantity: (
    quantity: Quantity,
    metricValue: number,
    options?: FormatOptions,
  ) => string;
  /** "1177", for a text field. */
  formatInput: (
    quantity: Quantity,
    metricValue: number,
    decimalCount?: number,
  ) => string;
};

function createDisplays(
  units: Units,
  t: TFunction,
): Record<Quantity, QuantityDisplay> {
  const createConverted = (
    unit: Unit,
    decimalCount: number,
  ): QuantityDisplay => ({
    unitLabel: t(`common.units.${unit}`),
    decimalCount,
    convertToDisplay: value => convertFromMetric(value, unit),
    convertToStored: value => convertToMetric(value, unit),
  });
  const createUnconverted = (
    unitLabel: string,
    decimalCount: number,
  ): QuantityDisplay => ({
    unitLabel,
    decimalCount,
    convertToDisplay: value => value,
    convertToStored: value => value,
  });

  return {
    energy: createConverted(units.energy, 0),
    weight: createConverted(units.weight, 1),
    load: createConverted(units.weight, 2),
    height: createConverted(units.height, 0),
    volume: createConverted(units.volume, units.volume === 'ml' ? 0 : 1),
    g: createUnconverted(t('common.units.g'), 1),
    ml: createUnconverted(t('common.units.ml'), 1),
    minutes: createUnconverted(t('common.units.minutes'), 0),
    seconds: createUnconverted(t('common.units.seconds'), 0),
    count: createUnconverted('', 2),
  };
}

export function createQuantityFormatter(
  locale: string,
  units: Units,
  t: TFunction,
): QuantityFormatter {
  const displays = createDisplays(units, t);
  // Constructing a number format is slow on Hermes.
  const getFormat = memoize(
    (options: Intl.NumberFormatOptions) =>
      new Intl.NumberFormat(locale, options),
    { getCacheKey: JSON.stringify },
  );

  function formatNumber(
    value: number,
    { decimalCount = 0, hasTrailingZeros, hasSign }: FormatOptions = {},
  ): string {
    const magnitude = roundTo(Math.abs(value), decimalCount);
    const digits = getFormat({
      maximumFractionDigits: decimalCount,
      minimumFractionDigits: hasTrailingZeros ? decimalCount : 0,
    }).format(magnitude);
    if (magnitude > 0 && value < 0) {
      return `−${digits}`;
    }
    return magnitude > 0 && hasSign ? `+${digits}` : digits;
  }

  function formatValue(
    quantity: Quantity,
    metricValue: number,
    options?: FormatOptions,
  ): string {
    const { convertToDisplay, decimalCount } = displays[quantity];
    return formatNumber(convertToDisplay(metricValue), {
      decimalCount,
      ...options,
    });
  }

  function formatQuantity(
    quantity: Quantity,
    metricValue: number,
    options?: FormatOptions,
  ): string {
    if (quantity === 'height' && units.height === 'in') {
      const totalInches = Math.round(
        displays.height.convertToDisplay(metricValue),
      );
      return t('common.feetAndInches', {
        feet: Math.floor(totalInches / INCHES_PER_FOOT),
        inches: totalInches % INCHES_PER_FOOT,
      });
    }
    return `${formatValue(quantity, metricValue, options)}\u00a0${displays[quantity].unitLabel}`.trim();
  }

  function formatInput(
    quantity: Quantity,
    metricValue: number,
    decimalCount = displays[quantity].decimalCount,
  ): string {
    const value = roundTo(
      displays[quantity].convertToDisplay(metricValue),
      decimalCount,
    );
    // ASCII digits in every locale, because `parseDecimal` reads the text back.
    return String(value).replace(
      '.',
      formatNumber(0.5, { decimalCount: 1 }).includes(',') ? ',' : '.',
    );
  }

  return {
    locale,
    units,
    getDisplay: quantity => displays[quantity],
    formatNumber,
    formatValue,
    formatQuantity,
    formatInput,
  };
}
