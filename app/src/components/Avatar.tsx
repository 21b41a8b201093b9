import { sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

type Props = { name: string; size?: number; isCurrentUser?: boolean };

const MEMBER_COLORS = [
  { background: '#e6dcfd', text: '#4c1d95' },
  { background: '#fbe8d6', text: '#78350f' },
  { background: '#dbeafe', text: '#1e3a8a' },
  { background: '#fce1ec', text: '#831843' },
  { background: '#ccf5ee', text: '#134e4a' },
] as const;

function getInitials(name: string): string {
  const words = name.trim().split(/\s+/).slice(0, 2);
  return words
    .map(word => [...word][0])
    .join('')
    .toUpperCase();
}

export function Avatar({ name, size = 46, isCurrentUser }: Props): ReactNode {
  const { colors } = useTheme();
  const colorIndex =
    sumBy([...name], character => character.charCodeAt(0)) %
    MEMBER_COLORS.length;
  const { background, text } = isCurrentUser
    ? { background: colors.primaryContainer, text: colors.primary }
    : (MEMBER_COLORS[colorIndex] ?? MEMBER_COLORS[0]);

  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          backgroundColor: background,
          borderColor: isCurrentUser ? colors.brand : background,
        },
      ]}
    >
      <AppText
        variant={size < 40 ? 'caption' : 'label'}
        weight="bold"
        allowFontScaling={false}
        style={{ color: text }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    borderRadius: RADII.pill,
    borderWidth: 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
