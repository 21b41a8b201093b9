import { type ReactNode, type Ref, useEffect, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';

export type AppTextInputProps = TextInputProps & { ref?: Ref<TextInput> };

const KEYBOARD_RETRY_DELAY_MS = 200;

export function AppTextInput({
  style,
  onFocus,
  ...inputProps
}: AppTextInputProps): ReactNode {
  const { colors } = useTheme();
  const [wasAutoFocused, setWasAutoFocused] = useState(false);

  // `autoFocus` requests the keyboard before a sheet's window has the focus, and Android ignores that request.
  useEffect(() => {
    if (!wasAutoFocused) {
      return;
    }
    const timer = setTimeout(
      () => KeyboardController.setFocusTo('current'),
      KEYBOARD_RETRY_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [wasAutoFocused]);

  return (
    <TextInput
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      {...inputProps}
      onFocus={event => {
        setWasAutoFocused(inputProps.autoFocus ?? false);
        onFocus?.(event);
      }}
      style={[styles.input, { color: colors.text }, style]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    padding: 0,
    fontFamily: FONT_FAMILIES.regular,
    includeFontPadding: false,
  },
});
