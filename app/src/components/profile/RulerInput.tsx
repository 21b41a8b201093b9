import { type NumberRange, parseDecimal } from '@sorrel/domain';
import { clamp } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useNumberFields } from '../../hooks/useNumberFields';
import { FieldError } from '../forms/FieldError';
import { Ruler } from '../forms/Ruler';
import { Column } from '../layout/Stack';
import { LargeNumberInput } from './LargeNumberInput';

type Props = {
  quantity: 'weight' | 'height';
  range: NumberRange;
  initialValue?: number;
  /** Receives the metric value, or `undefined` while the text is invalid. */
  onChange: (value: number | undefined) => void;
};

const TICKS_PER_LABEL = 10;

/** A large number that can be typed, or set with the ruler below it. */
export function RulerInput({
  quantity,
  range,
  initialValue,
  onChange,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { locale, getDisplay, formatInput, formatNumber } = useFormat();
  const [firstValue] = useState(initialValue);
  const { field } = useNumberFields({
    field: { quantity, range, initialValue: firstValue },
  });
  const [text, setText] = useState(field.initialText);

  const { convertToDisplay, decimalCount } = getDisplay(quantity);
  const ticksPerUnit = 10 ** decimalCount;
  const tickRange = {
    min: Math.ceil(convertToDisplay(range.min) * ticksPerUnit),
    max: Math.floor(convertToDisplay(range.max) * ticksPerUnit),
  };
  const typedTick = Math.round(
    (parseDecimal(text, locale) ?? 0) * ticksPerUnit,
  );

  // A trailing zero keeps the number's width constant during a drag.
  const decimalSeparator = formatInput('count', 0.5).charAt(1);
  const formatTick = (tick: number): string =>
    (tick / ticksPerUnit).toFixed(decimalCount).replace('.', decimalSeparator);

  function handleTextChange(nextText: string): void {
    setText(nextText);
    onChange(field.schema.safeParse(nextText).data);
  }

  return (
    <Column gap={8}>
      <LargeNumberInput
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
        onSelect={tick => handleTextChange(formatTick(tick))}
      />
    </Column>
  );
}
