import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { CARD_PADDING } from '../Card';
import { Row } from './Stack';

type Props = { label: string; value: string };

/** A read-only row of a `ListCard` that emphasizes its value. */
export function FigureRow({ label, value }: Props): ReactNode {
  return (
    <Row accessible style={styles.row}>
      <AppText color="textMuted" style={styles.label}>
        {label}
      </AppText>
      <AppText variant="label">{value}</AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
  label: { flex: 1 },
});
