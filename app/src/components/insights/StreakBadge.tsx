import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useLoggingStreak } from '../../hooks/insights/useLoggingStreak';
import { Badge } from '../Badge';

const MIN_DISPLAYED_DAY_COUNT = 2;

export function StreakBadge(): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const dayCount = useLoggingStreak();

  if (dayCount < MIN_DISPLAYED_DAY_COUNT) {
    return null;
  }
  return (
    <Badge
      tone="warning"
      picture="fire"
      label={t('insights.streakBadge', { dayCount: formatNumber(dayCount) })}
    />
  );
}
