import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import { lightColors } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { Touchable } from '../Touchable';

type Props = {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  isDisabled?: boolean;
};

const THUMB_TRAVEL = 20;

export function Toggle({
  label,
  isOn,
  onChange,
  isDisabled,
}: Props): ReactNode {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) },
    ],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={isDisabled}
      hitSlop={{ top: 10, bottom: 10 }}
      onPress={() => onChange(!isOn)}
      style={[
        styles.track,
        isDisabled && styles.disabled,
        { backgroundColor: isOn ? colors.primary : colors.outline },
      ]}
    >
      <Animated.View
        style={[
          styles.thumb,
          { backgroundColor: isOn ? colors.onPrimary : lightColors.surface },
          thumbStyle,
        ]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderRadius: RADII.pill },
  thumb: { width: 22, height: 22, borderRadius: RADII.pill },
  disabled: { opacity: 0.45 },
});
