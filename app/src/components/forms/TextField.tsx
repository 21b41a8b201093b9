import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../layout/Stack';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { FieldError } from './FieldError';

export type TextFieldProps = AppTextInputProps & {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  unitLabel?: string;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  icon,
  unitLabel,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.border;

  return (
    <Column gap={5} style={containerStyle}>
      {!isLabelHidden && (
        <AppText
          aria-hidden
          variant="small"
          weight="semibold"
          color="textMuted"
        >
          {label}
        </AppText>
      )}
      <Row
        style={[
          styles.field,
          {
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
        ]}
      >
        {icon && <Icon name={icon} color="textMuted" />}
        <AppTextInput
          aria-label={label}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {unitLabel ? <AppText color="textMuted">{unitLabel}</AppText> : null}
        {trailing}
      </Row>
      <FieldError message={error} />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: 14, borderRadius: RADII.field, borderWidth: 1 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    paddingVertical: 10,
    fontSize: 16,
  },
});
