import type { LocalDate } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useTargets } from '../../hooks/useDaySummaries';
import { AppText } from '../AppText';
import { Column, Row } from '../layout/Stack';
import { Picture } from '../Picture';
import { ProgressBar } from '../progress/ProgressBar';

type Props = { date: LocalDate; totalMl: number };

export function WaterProgress({ date, totalMl }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatValue, formatQuantity } = useFormat();
  const { waterMl } = useTargets(date);

  return (
    <Row gap={10}>
      <Picture name="water" size={40} />
      <Column flex={1} gap={6}>
        <Row justify="space-between" gap={0} isWrapping>
          <AppText variant="label">{t('water.title')}</AppText>
          <AppText variant="small" color="textMuted">
            <AppText variant="small" weight="semibold">
              {formatValue('volume', totalMl)}
            </AppText>
            {` / ${formatQuantity('volume', waterMl)}`}
          </AppText>
        </Row>
        <ProgressBar
          progress={totalMl / waterMl}
          height={10}
          color="waterGraphic"
          trackColor="waterTrack"
        />
      </Column>
    </Row>
  );
}
