import { type ReactNode, type Ref, useState } from 'react';
import {
  type StyleProp,
  StyleSheet,
  TextInput,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import { RADII } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Column, Row } from '../layout/Stack';
import { FieldError } from './FieldError';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean;
  error?: string;
  icon?: IconName;
  unitLabel?: string;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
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
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          {...inputProps}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { color: colors.text }, style]}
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
    paddingHorizontal: 0,
    paddingVertical: 10,
    fontFamily: FONT_FAMILIES.regular,
    fontSize: 16,
    includeFontPadding: false,
  },
});
