import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { darkColors } from '../../constants/colors';

/** Darkens the top and bottom of a camera preview, so that the controls on it stay legible. */
export function CameraShade(): ReactNode {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Defs>
        <LinearGradient id="cameraShade" x1={0} y1={0} x2={0} y2={1}>
          <Stop
            offset={0.12}
            stopColor={darkColors.background}
            stopOpacity={0.75}
          />
          <Stop
            offset={0.42}
            stopColor={darkColors.background}
            stopOpacity={0.1}
          />
          <Stop
            offset={0.9}
            stopColor={darkColors.background}
            stopOpacity={0.85}
          />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#cameraShade)" />
    </Svg>
  );
}
