import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

type Props = {
  role: 'radio' | 'checkbox';
  label: string;
  accessibilityLabel: string;
  isSelected: boolean;
  onPress: () => void;
};

export const GRID_GAP = 6;

/** One of a row of equally wide choices. */
export function GridOption({
  role,
  label,
  accessibilityLabel,
  isSelected,
  onPress,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isSelected}
      hitSlop={GRID_GAP / 2}
      onPress={() => onPress()}
      style={[
        styles.option,
        {
          backgroundColor: isSelected ? colors.primary : colors.background,
          borderColor: isSelected ? colors.primary : colors.border,
        },
      ]}
    >
      <AppText
        variant="small"
        weight="semibold"
        color={isSelected ? 'onPrimary' : 'text'}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    minHeight: 42,
    borderWidth: 1,
    borderRadius: RADII.tile,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
