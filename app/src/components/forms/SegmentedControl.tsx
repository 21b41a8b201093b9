import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

type Props<Value> = {
  label: string;
  values: readonly Value[];
  selectedValue: Value;
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
};

export function SegmentedControl<Value extends string>({
  label,
  values,
  selectedValue,
  getLabel,
  onSelect,
  style,
}: Props<Value>): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[
        styles.track,
        {
          backgroundColor: colors.primaryContainer,
          borderColor: colors.border,
        },
        style,
      ]}
    >
      {values.map(value => {
        const isSelected = value === selectedValue;
        return (
          <Touchable
            key={value}
            role="tab"
            aria-selected={isSelected}
            hitSlop={{ top: 5, bottom: 5 }}
            onPress={() => onSelect(value)}
            style={[
              styles.segment,
              {
                backgroundColor: isSelected
                  ? colors.primary
                  : colors.primaryContainer,
              },
            ]}
          >
            <AppText
              variant="small"
              weight="semibold"
              color={isSelected ? 'onPrimary' : 'primary'}
              numberOfLines={1}
              adjustsFontSizeToFit
            >
              {getLabel(value)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 38,
    minWidth: 48,
    paddingHorizontal: 6,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
