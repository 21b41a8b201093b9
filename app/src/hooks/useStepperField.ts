import { clamp } from 'es-toolkit';
import { useState } from 'react';
import type { NumberFieldOptions } from '../helpers/numberField.helper';
import { useNumberFields } from './useNumberFields';

type Options = Pick<NumberFieldOptions, 'range'> & {
  quantity: 'count' | 'minutes';
  initialValue: number;
  step: number;
};

export type StepperField = {
  /** `null` while the text is invalid. */
  value: number | null;
  stepperProps: {
    text: string;
    error?: string;
    onChangeText: (text: string) => void;
    onStep: (direction: -1 | 1) => void;
  };
};

/** The state of a `Stepper` for a whole number. */
export function useStepperField({
  quantity,
  range,
  initialValue,
  step,
}: Options): StepperField {
  const [text, setText] = useState(String(initialValue));
  const { field } = useNumberFields({
    field: { quantity, range, isInteger: true },
  });
  const { data: value = null, error } = field.schema.safeParse(text);
  return {
    value,
    stepperProps: {
      text,
      error: error?.issues[0]?.message,
      onChangeText: setText,
      onStep: direction =>
        setText(
          String(
            clamp(
              (value ?? initialValue) + direction * step,
              range.min,
              range.max,
            ),
          ),
        ),
    },
  };
}
