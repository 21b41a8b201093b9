import type { LocalDate } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useToday } from '../../hooks/useClock';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout/Stack';

type Props = {
  title: string;
  quantity: 'energy' | 'volume';
  value: number;
  target: number;
  /** The day that the figures describe, or `null` when they are daily averages. */
  date: LocalDate | null;
  /** Shows a button in place of `children`. */
  onClearSelection?: () => void;
  children?: ReactNode;
};

export function ChartHeader({
  title,
  quantity,
  value,
  target,
  date,
  onClearSelection,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, formatRelativeDate, formatValue } = useFormat();
  const today = useToday();

  return (
    <Row align="flex-start" justify="space-between" gap={4} isWrapping>
      <Column accessible aria-live="polite">
        <AppText variant="caption" color="textMuted">
          {date === null
            ? t('insights.dailyAverage', { title })
            : `${title} · ${formatRelativeDate(date, today)}`}
        </AppText>
        <Row gap={4} align="baseline">
          <AppText variant="heading">{formatValue(quantity, value)}</AppText>
          <AppText
            variant="small"
            color="textMuted"
          >{`/ ${formatQuantity(quantity, target)}`}</AppText>
        </Row>
      </Column>
      {onClearSelection ? (
        <IconButton
          icon="close"
          variant="tonal"
          size={36}
          label={t('insights.showAverage')}
          onPress={onClearSelection}
        />
      ) : (
        children
      )}
    </Row>
  );
}
