import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, RADII } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { BUTTON_VARIANTS, type ButtonVariant } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `outlined` is a rounded square, for headers; the others are circles. */
  variant?: ButtonVariant;
  size?: number;
  isDisabled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'outlined',
  size = 44,
  isDisabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  const { background, border, content } = BUTTON_VARIANTS[variant];

  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      onPress={() => onPress()}
      style={[
        styles.button,
        variant === 'outlined' && styles.square,
        isDisabled && styles.disabled,
        {
          width: size,
          height: size,
          backgroundColor: colors[background],
          borderColor: colors[border],
        },
      ]}
    >
      <Icon name={icon} color={content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  square: { borderRadius: RADII.tile },
  disabled: { opacity: 0.45 },
});
