import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { darkColors } from '../constants/colors';
import { CARD_SHADOW, RADII } from '../constants/layout';
import { DarkCardTheme, useTheme } from '../context/ThemeContext';

export const CARD_PADDING = 14;

export function Card({ style, ...viewProps }: ViewProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      {...viewProps}
      style={[
        styles.card,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
      ]}
    />
  );
}

/** The slate card for a screen's key figures. Its children take the matching colors. */
export function DarkCard({ style, ...viewProps }: ViewProps): ReactNode {
  return (
    <DarkCardTheme>
      <View {...viewProps} style={[styles.darkCard, style]} />
    </DarkCardTheme>
  );
}

const styles = StyleSheet.create({
  card: {
    padding: CARD_PADDING,
    borderRadius: RADII.card,
    borderWidth: 1,
    boxShadow: CARD_SHADOW,
  },
  darkCard: {
    padding: 16,
    borderRadius: RADII.darkCard,
    borderWidth: 1,
    borderColor: darkColors.border,
    backgroundColor: darkColors.darkCard,
  },
});
