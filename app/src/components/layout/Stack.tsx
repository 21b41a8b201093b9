import type { ReactNode } from 'react';
import { type FlexStyle, StyleSheet, View, type ViewProps } from 'react-native';

type Props = ViewProps & {
  gap?: number;
  flex?: number;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
};

export function Column({
  gap,
  flex,
  align,
  justify,
  style,
  ...viewProps
}: Props): ReactNode {
  return (
    <View
      {...viewProps}
      style={[{ gap, flex, alignItems: align, justifyContent: justify }, style]}
    />
  );
}

export function Row({
  gap = 8,
  align = 'center',
  isWrapping,
  style,
  ...props
}: Props & { isWrapping?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      align={align}
      style={[styles.row, isWrapping && styles.wrapping, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
