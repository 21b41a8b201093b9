import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import type { ColorName } from '../constants/colors';
import {
  FONT_FAMILIES,
  type FontWeight,
  TEXT_VARIANTS,
  type TextVariant,
} from '../constants/typography';
import { useTheme } from '../context/ThemeContext';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  weight?: FontWeight;
  align?: 'center' | 'right';
};

export function AppText({
  variant = 'body',
  color = 'text',
  weight,
  align,
  style,
  ...textProps
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      // Unlike `View`, `Text` does not translate `aria-live` for Android.
      accessibilityLiveRegion={textProps['aria-live'] && 'polite'}
      {...textProps}
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { fontVariant: ['tabular-nums'], includeFontPadding: false },
});
