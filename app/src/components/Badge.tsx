import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PictureName } from '../assets/pictures.data';
import type { ColorName } from '../constants/colors';
import { RADII } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Picture } from './Picture';

export const TONE_COLORS = {
  primary: { background: 'primaryContainer', content: 'primary' },
  info: { background: 'waterContainer', content: 'water' },
  warning: { background: 'warningContainer', content: 'warning' },
  neutral: { background: 'progressTrack', content: 'textMuted' },
} satisfies Record<string, Record<'background' | 'content', ColorName>>;

export type ColorTone = keyof typeof TONE_COLORS;
type Props = {
  label: string;
  tone?: ColorTone;
  picture?: PictureName;
  icon?: IconName;
};

export function Badge({
  label,
  tone = 'primary',
  picture,
  icon,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      {picture && <Picture name={picture} size={13} />}
      {icon && <Icon name={icon} size={12} color={content} />}
      <AppText
        variant="badge"
        color={content}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: 8,
    paddingVertical: 2,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
