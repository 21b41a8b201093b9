import type { DateRange } from '@sorrel/domain';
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
  isTodayOnly: boolean;
  /** The dates of the inspected bar. While it is set, a button replaces `children`. */
  selection?: DateRange;
  onClearSelection: () => void;
  children?: ReactNode;
};

function useCaption({ title, isTodayOnly, selection }: Props): string {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormat();
  const today = useToday();
  if (!selection) {
    return isTodayOnly
      ? `${title} · ${t('common.today')}`
      : t('insights.dailyAverage', { title });
  }
  const { start, end } = selection;
  return start === end
    ? `${title} · ${formatRelativeDate(start, today)}`
    : t('insights.rangeAverage', {
        start: formatDate(start, 'dayShortMonth'),
        end: formatDate(end, 'dayShortMonth'),
      });
}

export function ChartHeader(props: Props): ReactNode {
  const { quantity, value, target, selection, onClearSelection, children } =
    props;
  const { t } = useTranslation();
  const { formatQuantity, formatValue } = useFormat();
  const caption = useCaption(props);

  return (
    <Row align="flex-start" justify="space-between" gap={4} isWrapping>
      <Column accessible aria-live="polite">
        <AppText variant="caption" color="textMuted">
          {caption}
        </AppText>
        <Row gap={4} align="baseline">
          <AppText variant="heading">{formatValue(quantity, value)}</AppText>
          <AppText
            variant="small"
            color="textMuted"
          >{`/ ${formatQuantity(quantity, target)}`}</AppText>
        </Row>
      </Column>
      {selection ? (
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
