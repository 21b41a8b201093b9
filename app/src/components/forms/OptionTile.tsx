import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { Touchable } from '../Touchable';

type Props = {
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  /** A picture above a label. */
  children: ReactNode;
};

/** One of a row of equally wide, pictured choices. */
export function OptionTile({
  role,
  isSelected,
  onPress,
  style,
  children,
}: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        styles.tile,
        {
          backgroundColor: isSelected
            ? colors.primaryContainer
            : colors.surface,
          borderColor: isSelected ? colors.primary : colors.border,
        },
        style,
      ]}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 12,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
});
