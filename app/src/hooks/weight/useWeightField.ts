import { parseDecimal, WEIGHT_KG_RANGE } from '@sorrel/domain';
import { clamp } from 'es-toolkit';
import { useState } from 'react';
import { useFormat } from '../../context/FormatContext';
import { useNumberFields } from '../useNumberFields';

type WeightField = {
  /** `undefined` while the text is invalid. */
  kg: number | undefined;
  error: string | undefined;
  isDirty: boolean;
  stepperProps: {
    text: string;
    unitLabel: string;
    onChangeText: (text: string) => void;
    onStep: (direction: -1 | 1) => void;
  };
};

/** The state of a `Stepper` for a body weight. `step` is in the user's unit. */
export function useWeightField(
  initialKg: number | null,
  step: number,
): WeightField {
  const { locale, getDisplay, formatInput } = useFormat();
  // A sync can change `initialKg` while the form is open.
  const [initialValue] = useState(initialKg);
  const { field } = useNumberFields({
    field: { quantity: 'weight', range: WEIGHT_KG_RANGE, initialValue },
  });
  const [text, setText] = useState(field.initialText);
  const result = field.schema.safeParse(text);

  function stepText(direction: -1 | 1): void {
    const kg = getDisplay('weight').convertToStored(
      (parseDecimal(text, locale) ?? 0) + direction * step,
    );
    setText(
      formatInput(
        'weight',
        clamp(kg, WEIGHT_KG_RANGE.min, WEIGHT_KG_RANGE.max),
      ),
    );
  }

  return {
    kg: result.data,
    error: result.error?.issues[0]?.message,
    isDirty: text !== field.initialText,
    stepperProps: {
      text,
      unitLabel: field.unitLabel,
      onChangeText: setText,
      onStep: stepText,
    },
  };
}
