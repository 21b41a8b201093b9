import { type FeedItem, getLocalDate } from '@sorrel/domain';
import {
  millisecondsInMinute,
  minutesInDay,
  minutesInHour,
} from 'date-fns/constants';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../../context/AppContext';
import { useFormat } from '../../../context/FormatContext';
import { useProfile } from '../../../context/ProfileContext';
import { useToday } from '../../../hooks/useClock';
import { useExternalValue } from '../../../hooks/useExternalValue';
import { AppText } from '../../AppText';

export function FeedItemTime({
  item: { at, progress },
}: {
  item: FeedItem;
}): ReactNode {
  const { t } = useTranslation();
  const { clock } = useDependencies();
  const { formatRelativeDate } = useFormat();
  const { timeZone } = useProfile();
  const today = useToday();
  const ageMin = useExternalValue(
    clock.subscribe,
    useCallback(
      () =>
        Math.floor((clock.getNowMs() - Date.parse(at)) / millisecondsInMinute),
      [at, clock],
    ),
  );

  function formatAge(): string {
    if (progress?.type === 'weight_trend') {
      // A weight entry has only a date, which is ahead of `today` in an eastern time zone.
      return formatRelativeDate(
        progress.date < today ? progress.date : today,
        today,
      );
    }
    if (ageMin < 1) {
      return t('groups.feed.justNow');
    }
    if (ageMin < minutesInHour) {
      return t('groups.feed.minutesAgo', { count: ageMin });
    }
    return ageMin < minutesInDay
      ? t('groups.feed.hoursAgo', { count: Math.floor(ageMin / minutesInHour) })
      : formatRelativeDate(getLocalDate(Date.parse(at), timeZone), today);
  }

  return (
    <AppText variant="caption" color="textMuted">
      {formatAge()}
    </AppText>
  );
}
