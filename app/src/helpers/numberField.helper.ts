import {
  isInRange,
  type NumberRange,
  parseDecimal,
  roundTo,
} from '@sorrel/domain';
import type { TFunction } from 'i18next';
import { z } from 'zod';
import type { Quantity, QuantityFormatter } from './quantityFormat.helper';

export type NumberFieldOptions = {
  quantity: Quantity;
  /** In the stored unit. */
  range: NumberRange;
  initialValue?: number | null;
  /** Decimals of the initial text. Defaults to what suits the quantity. */
  decimalCount?: number;
  /** Rounds the stored value. A `count` is not rounded: a fraction is an error. */
  isInteger?: boolean;
};

/** The rules of one numeric text field. Its schemas turn typed text into the stored value. */
export type NumberField = {
  initialText: string;
  unitLabel: string;
  schema: z.ZodType<number, string>;
  /** Accepts an empty field as `null`. */
  optionalSchema: z.ZodType<number | null, string>;
};

/** The limits are rounded inward, so that both displayed values are accepted. */
export function formatRangeMessage(
  { quantity, range }: NumberFieldOptions,
  formatter: QuantityFormatter,
  t: TFunction,
): string {
  const { convertToDisplay, decimalCount, unitLabel } =
    formatter.getDisplay(quantity);
  const factor = 10 ** decimalCount;
  const formatLimit = (
    limit: number,
    roundInward: (value: number) => number,
  ): string =>
    formatter.formatNumber(
      roundInward(roundTo(convertToDisplay(limit) * factor, 6)) / factor,
      { decimalCount },
    );
  return t('common.validation.range', {
    min: formatLimit(range.min, Math.ceil),
    max: formatLimit(range.max, Math.floor),
    unit: unitLabel,
  }).trim();
}

export function createNumberField(
  options: NumberFieldOptions,
  formatter: QuantityFormatter,
  t: TFunction,
): NumberField {
  const {
    quantity,
    range,
    initialValue = null,
    decimalCount,
    isInteger,
  } = options;
  const { convertToStored, unitLabel } = formatter.getDisplay(quantity);
  const initialText =
    initialValue === null
      ? ''
      : formatter.formatInput(quantity, initialValue, decimalCount);

  function parseText(text: string, context: z.RefinementCtx): number {
    // The initial text is rounded, so parsing it would change an untouched value.
    if (
      initialValue !== null &&
      text === initialText &&
      isInRange(initialValue, range)
    ) {
      return initialValue;
    }
    const typedValue = parseDecimal(text, formatter.locale);
    if (typedValue === null && text.trim() !== '') {
      context.addIssue(t('common.validation.number'));
    } else if (
      typedValue === null ||
      !isInRange(convertToStored(typedValue), range)
    ) {
      context.addIssue(formatRangeMessage(options, formatter, t));
    } else if (
      isInteger &&
      quantity === 'count' &&
      !Number.isInteger(typedValue)
    ) {
      context.addIssue(t('common.validation.wholeNumber'));
    } else {
      return isInteger
        ? Math.round(convertToStored(typedValue))
        : convertToStored(typedValue);
    }
    return z.NEVER;
  }

  return {
    initialText,
    unitLabel,
    schema: z.string().transform(parseText),
    optionalSchema: z
      .string()
      .transform((text, context) =>
        text.trim() === '' ? null : parseText(text, context),
      ),
  };
}
