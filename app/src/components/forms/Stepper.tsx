import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  StyleSheet,
  type TextInput,
  type TextInputProps,
  useWindowDimensions,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { RADII } from '../../constants/layout';
import { FONT_FAMILIES } from '../../constants/typography';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout/Stack';
import { AppTextInput } from './AppTextInput';
import { FieldError } from './FieldError';

type Props = Pick<TextInputProps, 'autoFocus' | 'onSubmitEditing'> & {
  label: string;
  text: string;
  unitLabel: string;
  error?: string;
  onChangeText: (text: string) => void;
  onStep: (direction: -1 | 1) => void;
};

const DIGIT_WIDTH = 14;

/** A number that can be typed, or changed with − and +. */
export function Stepper({
  label,
  text,
  unitLabel,
  error,
  onStep,
  ...inputProps
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const inputRef = useRef<TextInput>(null);

  function showKeyboard(): void {
    // The back gesture hides the keyboard but keeps the focus, and `focus` then does nothing.
    if (inputRef.current?.isFocused()) {
      KeyboardController.setFocusTo('current');
    } else {
      inputRef.current?.focus();
    }
  }

  return (
    <Column gap={5}>
      <Row gap={10}>
        <IconButton
          icon="minus"
          variant="tonal"
          size={52}
          label={t('common.decrease')}
          onPress={() => onStep(-1)}
        />
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={showKeyboard}
          style={[
            styles.field,
            {
              backgroundColor: colors.surface,
              borderColor: error ? colors.danger : colors.primary,
            },
          ]}
        >
          <AppTextInput
            {...inputProps}
            ref={inputRef}
            aria-label={label}
            value={text}
            inputMode="decimal"
            maxLength={8}
            selectTextOnFocus
            style={[
              styles.input,
              { width: (text.length + 1) * DIGIT_WIDTH * fontScale },
            ]}
          />
          <AppText color="textMuted" numberOfLines={2} style={styles.unit}>
            {unitLabel}
          </AppText>
        </Pressable>
        <IconButton
          icon="plus"
          variant="tonal"
          size={52}
          label={t('common.increase')}
          onPress={() => onStep(1)}
        />
      </Row>
      <FieldError message={error} align="center" />
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingRight: 12,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
  input: {
    minHeight: 54,
    fontFamily: FONT_FAMILIES.bold,
    fontSize: 22,
    textAlign: 'right',
  },
  unit: { flexShrink: 1 },
});
