import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FONT_FAMILIES } from '../../constants/typography';
import { AppText } from '../AppText';
import { AppTextInput } from '../forms/AppTextInput';
import { Row } from '../layout/Stack';

type Props = {
  label: string;
  value: string;
  unitLabel: string;
  onChangeText: (text: string) => void;
};

const DIGIT_WIDTH = 39;
const SEPARATOR_WIDTH = 20;

export function LargeNumberInput({
  label,
  unitLabel,
  ...inputProps
}: Props): ReactNode {
  const digitCount = inputProps.value.replace(/[.,]/g, '').length;
  const width =
    Math.max(digitCount, 2) * DIGIT_WIDTH +
    (inputProps.value.length - digitCount) * SEPARATOR_WIDTH;

  return (
    <Row gap={3} align="flex-end" justify="center">
      <AppTextInput
        {...inputProps}
        aria-label={label}
        inputMode="decimal"
        maxLength={6}
        selectTextOnFocus
        allowFontScaling={false}
        style={[styles.input, { width }]}
      />
      <AppText
        variant="heading"
        weight="regular"
        color="textMuted"
        style={styles.unit}
      >
        {unitLabel}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  input: {
    height: 84,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 62,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
  },
  unit: { marginBottom: 12 },
});
