import { WEIGHT_KG_RANGE } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { RulerInput, type RulerInputProps } from './RulerInput';

type Props = RulerInputProps & { initialKg?: number };

export function WeightInput({ initialKg, ...inputProps }: Props): ReactNode {
  return (
    <RulerInput
      {...inputProps}
      quantity="weight"
      range={WEIGHT_KG_RANGE}
      initialValue={initialKg}
    />
  );
}
