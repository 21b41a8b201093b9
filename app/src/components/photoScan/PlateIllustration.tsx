import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { Picture } from '../Picture';

/** A dish between a viewfinder's corners. */
export function PlateIllustration({ size }: { size: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { width: size, height: size }]}>
      <Svg
        aria-hidden
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d="M2 22V12A10 10 0 0 1 12 2H22M78 2H88A10 10 0 0 1 98 12V22M98 78V88A10 10 0 0 1 88 98H78M22 98H12A10 10 0 0 1 2 88V78"
          fill="none"
          stroke={colors.primary}
          strokeWidth={2.4}
          strokeLinecap="round"
        />
      </Svg>
      <Picture name="salad" size={size * 0.72} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { marginBottom: 12, alignItems: 'center', justifyContent: 'center' },
});
