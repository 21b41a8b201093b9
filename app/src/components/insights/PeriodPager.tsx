import type { DateRange } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useToday } from '../../hooks/useClock';
import { IconButton } from '../IconButton';
import { SectionHeader } from '../layout/SectionHeader';

type Props = { range: DateRange; onStep: (direction: -1 | 1) => void };

export function PeriodPager({ range, onStep }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const endYear = range.end.slice(0, 4);
  const title = `${formatDate(range.start, 'dayShortMonth')} – ${formatDate(range.end, 'dayShortMonth')}`;

  return (
    <SectionHeader
      title={today.startsWith(endYear) ? title : `${title} ${endYear}`}
    >
      <IconButton
        icon="chevron-left"
        size={40}
        label={t('insights.earlier')}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="chevron-right"
        size={40}
        label={t('insights.later')}
        isDisabled={range.end >= today}
        onPress={() => onStep(1)}
      />
    </SectionHeader>
  );
}
