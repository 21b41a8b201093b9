import { EMAIL_CODE_LENGTH, parseCodeInput } from '@sorrel/domain';
import { range } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { AppTextInput } from '../forms/AppTextInput';
import { Row } from '../layout/Stack';

type Props = {
  code: string;
  hasError: boolean;
  onChange: (code: string) => void;
};

/** One transparent input lies over the digit boxes, so that pasting and autofill work. */
export function CodeInput({ code, hasError, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inactiveBorderColor = hasError ? colors.danger : colors.outline;

  return (
    <View>
      <Row aria-hidden>
        {range(EMAIL_CODE_LENGTH).map(index => (
          <View
            key={index}
            style={[
              styles.digit,
              {
                backgroundColor: colors.surface,
                borderColor:
                  index === code.length ? colors.primary : inactiveBorderColor,
              },
            ]}
          >
            <AppText variant="title">{code[index]}</AppText>
          </View>
        ))}
      </Row>
      <AppTextInput
        aria-label={t('signIn.code.label')}
        value={code}
        onChangeText={text => onChange(parseCodeInput(text, code))}
        // A tap must not move the caret between the digits.
        selection={{ start: code.length }}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={[StyleSheet.absoluteFill, styles.input]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  digit: {
    flex: 1,
    height: 64,
    borderRadius: RADII.field,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Android's screen reader skips a view whose opacity is zero.
  input: { opacity: 0.02, color: 'transparent' },
});
