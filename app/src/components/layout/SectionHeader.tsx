import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../AppText';
import { Row } from './Stack';

type Props = { title: string; children?: ReactNode };

export function SectionHeader({ title, children }: Props): ReactNode {
  return (
    <Row style={styles.header}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 32, marginBottom: -4 },
  title: { flex: 1 },
});
