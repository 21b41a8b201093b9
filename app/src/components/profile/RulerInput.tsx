import { type NumberRange, parseDecimal } from '@sorrel/domain';
import { clamp } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useNumberFields } from '../../hooks/useNumberFields';
import { FieldError } from '../forms/FieldError';
import { Ruler } from '../forms/Ruler';
import { Column } from '../layout/Stack';
import { LargeNumberInput } from './LargeNumberInput';

export type RulerInputProps = Pick<
  TextInputProps,
  'autoFocus' | 'onSubmitEditing'
> & {
  /** Receives the metric value, or `undefined` while the text is invalid. */
  onChange: (value: number | undefined) => void;
};

type Props = RulerInputProps & {
  quantity: 'weight' | 'height';
  range: NumberRange;
  initialValue?: number;
};

const TICKS_PER_LABEL = 10;

/** A large number that can be typed, or set with the ruler below it. */
export function RulerInput({
  quantity,
  range,
  initialValue,
  onChange,
  ...inputProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { locale, getDisplay, formatInput, formatNumber } = useFormat();
  const [firstValue] = useState(initialValue);
  const { field } = useNumberFields({
    field: { quantity, range, initialValue: firstValue },
  });
  const [text, setText] = useState(field.initialText);

  const { convertToDisplay, convertToStored, decimalCount } =
    getDisplay(quantity);
  const ticksPerUnit = 10 ** decimalCount;
  const tickRange = {
    min: Math.ceil(convertToDisplay(range.min) * ticksPerUnit),
    max: Math.floor(convertToDisplay(range.max) * ticksPerUnit),
  };
  const typedTick = Math.round(
    (parseDecimal(text, locale) ?? 0) * ticksPerUnit,
  );

  function handleTextChange(nextText: string): void {
    setText(nextText);
    onChange(field.schema.safeParse(nextText).data);
  }

  return (
    <Column gap={8}>
      <LargeNumberInput
        {...inputProps}
        label={t(`profile.quantities.${quantity}`)}
        value={text}
        unitLabel={field.unitLabel}
        onChangeText={handleTextChange}
      />
      <FieldError
        align="center"
        message={field.schema.safeParse(text).error?.issues[0]?.message}
      />
      <Ruler
        selectedTick={clamp(typedTick, tickRange.min, tickRange.max)}
        tickRange={tickRange}
        ticksPerLabel={TICKS_PER_LABEL}
        formatLabel={tick => formatNumber(tick / ticksPerUnit)}
        onSelect={tick =>
          handleTextChange(
            formatInput(quantity, convertToStored(tick / ticksPerUnit)),
          )
        }
      />
    </Column>
  );
}
