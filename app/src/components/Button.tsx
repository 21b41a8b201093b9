import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import type { ColorName } from '../constants/colors';
import { RADII } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export const BUTTON_VARIANTS = {
  primary: {
    background: 'primary',
    border: 'transparent',
    content: 'onPrimary',
  },
  tonal: {
    background: 'primaryContainer',
    border: 'transparent',
    content: 'primary',
  },
  outlined: { background: 'surface', border: 'border', content: 'text' },
  text: {
    background: 'transparent',
    border: 'transparent',
    content: 'primary',
  },
  plain: {
    background: 'transparent',
    border: 'transparent',
    content: 'textMuted',
  },
  water: { background: 'water', border: 'transparent', content: 'surface' },
  danger: { background: 'danger', border: 'transparent', content: 'onDanger' },
  dangerText: {
    background: 'transparent',
    border: 'transparent',
    content: 'danger',
  },
} satisfies Record<
  string,
  Record<'background' | 'border' | 'content', ColorName>
>;

export type ButtonVariant = keyof typeof BUTTON_VARIANTS;

type Props = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  isLoading?: boolean;
  /** Replaces `label` for screen readers when that alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isLoading,
  accessibilityLabel = label,
  style,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, border, content } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? 4 : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        isCompact && background === 'transparent' && styles.compactText,
        isDisabled && styles.disabled,
        { backgroundColor: colors[background], borderColor: colors[border] },
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color={colors[content]} />
      ) : (
        icon && <Icon name={icon} size={isCompact ? 18 : 21} color={content} />
      )}
      <AppText
        variant={isCompact ? 'label' : 'button'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    paddingHorizontal: 20,
    paddingVertical: 4,
    borderRadius: RADII.pill,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  compact: { minHeight: 40, minWidth: 40, paddingHorizontal: 14, gap: 6 },
  compactText: { paddingHorizontal: 2 },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});
