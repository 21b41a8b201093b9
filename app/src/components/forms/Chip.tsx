import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { PictureName } from '../../assets/pictures.data';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Picture } from '../Picture';
import { Touchable } from '../Touchable';

type Props = {
  label: string;
  onPress: () => void;
  isSelected?: boolean;
  /** A selected `checkbox` shows a check mark. */
  role?: 'radio' | 'checkbox' | 'button';
  picture?: PictureName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  isSelected = false,
  role = 'radio',
  picture,
  trailingIcon,
  accessibilityLabel = label,
}: Props): ReactNode {
  const { colors } = useTheme();
  const color = isSelected ? 'primary' : 'text';

  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      hitSlop={{ top: 6, bottom: 6 }}
      onPress={() => onPress()}
      style={[
        styles.chip,
        {
          backgroundColor: isSelected
            ? colors.primaryContainer
            : colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
      ]}
    >
      {picture ? (
        <Picture name={picture} size={18} />
      ) : (
        role === 'checkbox' &&
        isSelected && <Icon name="check" size={16} color={color} />
      )}
      <AppText
        variant="small"
        weight="semibold"
        color={color}
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={18} color={color} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 36,
    minWidth: 48,
    maxWidth: 280,
    paddingHorizontal: 14,
    borderRadius: RADII.pill,
    borderWidth: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
  },
  label: { flexShrink: 1 },
});
