import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { ColorName } from '../constants/colors';
import { useTheme } from '../context/ThemeContext';

export type IconName = keyof typeof glyphMap;
type Props = { name: IconName; size?: number; color?: ColorName };

/** Decorative: the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[
        styles.glyph,
        {
          color: colors[color],
          fontSize: size,
          lineHeight: size,
          minWidth: size,
        },
      ]}
    >
      {String.fromCodePoint(glyphMap[name])}
    </Text>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: 'MaterialDesignIcons', includeFontPadding: false },
});
