import type { ReactNode } from 'react';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Stack';
import { Chip } from './Chip';

type Props<Value> = {
  label: string;
  role: 'radio' | 'checkbox';
  values: readonly Value[];
  selectedValues: readonly Value[];
  getLabel: (value: Value) => string;
  onPress: (value: Value) => void;
};

export function ChipGroup<Value extends string>({
  label,
  role,
  values,
  selectedValues,
  getLabel,
  onPress,
}: Props<Value>): ReactNode {
  return (
    <Column gap={8}>
      <AppText role="heading" variant="label">
        {label}
      </AppText>
      <Row isWrapping>
        {values.map(value => (
          <Chip
            key={value}
            role={role}
            label={getLabel(value)}
            isSelected={selectedValues.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </Row>
    </Column>
  );
}
