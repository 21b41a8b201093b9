import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import { AppText } from '../AppText';
import { Row } from '../layout/Stack';

type Props = { index: number; text: string };

export function StepText({ index, text }: Props): ReactNode {
  const { colors } = useTheme();
  return (
    <Row gap={10}>
      <View
        style={[styles.number, { backgroundColor: colors.primaryContainer }]}
      >
        <AppText variant="small" weight="bold" color="primary">
          {index + 1}
        </AppText>
      </View>
      <AppText style={styles.text}>{text}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  number: {
    minWidth: 28,
    minHeight: 28,
    borderRadius: RADII.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flex: 1 },
});
