import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInputProps, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import type { SetColumn } from '../../hooks/workouts/useSetInputs';
import { AppText } from '../AppText';
import { AppTextInput } from '../forms/AppTextInput';
import { Icon } from '../Icon';
import { Row } from '../layout/Stack';
import { Touchable } from '../Touchable';

type HeaderProps = { columns: SetColumn[]; hasCheckbox: boolean };
type InputProps = TextInputProps & { isInvalid: boolean; isCompleted: boolean };
type CheckboxProps = { label: string; isChecked: boolean; onPress: () => void };

export function SetTableHeader({
  columns,
  hasCheckbox,
}: HeaderProps): ReactNode {
  const { t } = useTranslation();
  const { getDisplay } = useFormat();
  const cells = [
    { text: t('workouts.sets.columns.number'), style: setTableStyles.number },
    {
      text: t('workouts.sets.columns.previous'),
      style: setTableStyles.previous,
    },
    ...columns.map(column => ({
      text:
        column === 'loadKg'
          ? getDisplay('load').unitLabel
          : t(`workouts.sets.columns.${column}`),
      style: setTableStyles.input,
    })),
  ];

  return (
    <Row aria-hidden gap={6} style={setTableStyles.row}>
      {cells.map(({ text, style }) => (
        <AppText
          key={text}
          variant="caption"
          color="textMuted"
          align="center"
          style={style}
        >
          {text}
        </AppText>
      ))}
      {hasCheckbox && <View style={setTableStyles.checkbox} />}
    </Row>
  );
}

export function SetInput({
  isInvalid,
  isCompleted,
  onBlur,
  ...inputProps
}: InputProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <AppTextInput
      {...inputProps}
      inputMode="decimal"
      maxLength={8}
      maxFontSizeMultiplier={1.2}
      selectTextOnFocus
      onFocus={() => setIsFocused(true)}
      onBlur={event => {
        setIsFocused(false);
        onBlur?.(event);
      }}
      style={[
        setTableStyles.input,
        styles.input,
        { borderColor: colors.transparent },
        !isCompleted && {
          backgroundColor: colors.background,
          borderColor: colors.border,
        },
        isFocused && { borderColor: colors.primary },
        isInvalid && { borderColor: colors.danger },
      ]}
    />
  );
}

export function SetCheckbox({
  label,
  isChecked,
  onPress,
}: CheckboxProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      hitSlop={5}
      onPress={onPress}
      style={[
        setTableStyles.checkbox,
        styles.checkbox,
        { backgroundColor: isChecked ? colors.primary : colors.progressTrack },
      ]}
    >
      <Icon name="check" color={isChecked ? 'onPrimary' : 'textMuted'} />
    </Touchable>
  );
}

/** The column widths that the header and the rows share. */
export const setTableStyles = StyleSheet.create({
  row: { marginHorizontal: -6, paddingLeft: 2, paddingRight: 8 },
  number: { width: 34 },
  previous: { flex: 1.3 },
  input: { flex: 1, minWidth: 0 },
  checkbox: { width: 38 },
});

const styles = StyleSheet.create({
  input: {
    minHeight: 44,
    borderRadius: 10,
    borderWidth: 1,
    fontFamily: FONT_FAMILIES.semibold,
    fontSize: 16,
    textAlign: 'center',
  },
  checkbox: {
    height: 38,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
