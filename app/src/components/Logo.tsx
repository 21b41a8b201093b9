import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';

type Props = { size: number; color: string };

/** Sorrel's mark: a leaf in an open ring. */
export function Logo({ size, color }: Props): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <Path
        d="M39.3 11.1A20 20 0 1 1 26.8 4.2"
        fill="none"
        stroke={color}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Path
        d="M35 12C22 12 12.500 19 14.300 32.200L26.500 20.200 27.600 21.300 16.400 34.500C29 36 36 26 35 12Z"
        fill={color}
      />
    </Svg>
  );
}
