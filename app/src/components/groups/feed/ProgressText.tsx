import { getWeekRange, type SharedProgress } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/FormatContext';
import { useToday } from '../../../hooks/useClock';
import { AppText } from '../../AppText';

type TextParts = { highlight: string; detail?: string };

function useTextParts(progress: SharedProgress): TextParts {
  const { t } = useTranslation();
  const { formatDate, formatQuantity } = useFormat();
  const today = useToday();

  switch (progress.type) {
    case 'workout':
      return {
        highlight: progress.title,
        detail:
          progress.durationMin > 0
            ? formatQuantity('minutes', progress.durationMin)
            : undefined,
      };
    case 'streak':
      return {
        highlight: t('groups.feed.daysInRow', { dayCount: progress.dayCount }),
      };
    case 'weight_trend': {
      const week = getWeekRange(progress.date);
      const change = formatQuantity('weight', progress.changeKg, {
        hasSign: true,
      });
      return {
        highlight:
          change === formatQuantity('weight', 0)
            ? t('groups.feed.steady')
            : change,
        detail:
          today <= week.end
            ? t('groups.feed.thisWeek')
            : t('groups.feed.weekOf', {
                date: formatDate(week.start, 'dayShortMonth'),
              }),
      };
    }
  }
}

/** "Finished **Lower body** · 52 min" */
export function ProgressText({
  progress,
}: {
  progress: SharedProgress;
}): ReactNode {
  const { t } = useTranslation();
  const { highlight, detail } = useTextParts(progress);
  return (
    <AppText>
      {t(`groups.feed.progress.${progress.type}`)}{' '}
      <AppText weight="bold">{highlight}</AppText>
      {detail !== undefined && ` · ${detail}`}
    </AppText>
  );
}
