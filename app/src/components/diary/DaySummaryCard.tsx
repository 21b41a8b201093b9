import type { LocalDate } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { useDaySummary } from '../../hooks/useDaySummaries';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { Row } from '../layout/Stack';
import { MacroBars } from '../nutrition/MacroBars';

export function DaySummaryCard({ date }: { date: LocalDate }): ReactNode {
  const { t } = useTranslation();
  const { formatValue, formatQuantity } = useFormat();
  const { eaten, targets, targetKcal, remainingKcal } = useDaySummary(date);
  const isOverTarget = remainingKcal < 0;
  return (
    <Card style={styles.card}>
      <Row justify="space-between" isWrapping>
        <AppText color="textMuted">
          <AppText variant="section">
            {formatValue('energy', eaten.kcal)}
          </AppText>
          {` / ${formatQuantity('energy', targetKcal)}`}
        </AppText>
        <Badge
          tone={isOverTarget ? 'neutral' : 'primary'}
          label={t(isOverTarget ? 'diary.over' : 'diary.left', {
            amount: formatValue('energy', Math.abs(remainingKcal)),
          })}
        />
      </Row>
      <MacroBars eaten={eaten} targets={targets} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: 8 } });
