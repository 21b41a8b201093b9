import type { ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Row } from '../layout/Stack';

type Props = TextInputProps & {
  label: string;
  value: string;
  unitLabel: string;
};

const DIGIT_WIDTH = 39;
const SEPARATOR_WIDTH = 20;

export function LargeNumberInput({
  label,
  unitLabel,
  ...inputProps
}: Props): ReactNode {
  const { colors } = useTheme();
  const digitCount = inputProps.value.replace(/[.,]/g, '').length;
  const width =
    Math.max(digitCount, 2) * DIGIT_WIDTH +
    (inputProps.value.length - digitCount) * SEPARATOR_WIDTH;

  return (
    <Row gap={3} align="flex-end" justify="center">
      <TextInput
        {...inputProps}
        aria-label={label}
        inputMode="decimal"
        maxLength={6}
        selectTextOnFocus
        allowFontScaling={false}
        cursorColor={colors.primary}
        style={[styles.input, { color: colors.text, width }]}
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
    padding: 0,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 62,
    fontVariant: ['tabular-nums'],
    textAlign: 'right',
    includeFontPadding: false,
  },
  unit: { marginBottom: 12 },
});
