import {
  addDays,
  countChallengeDays,
  createChallengeRange,
  type DateRange,
  DAYS_PER_WEEK,
  MAX_CHALLENGE_DAY_COUNT,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../context/FormatContext';
import { useToday } from '../../../hooks/useClock';
import { Chip } from '../../forms/Chip';
import { ListCard } from '../../layout/ListCard';
import { ListRow } from '../../layout/ListRow';
import { Row } from '../../layout/Stack';
import { CalendarSheet } from '../../overlays/CalendarSheet';

type Props = DateRange & { onChange: (range: DateRange) => void };

const DATE_FIELDS = ['start', 'end'] as const;
const WEEK_COUNTS = [1, 2, 4];

export function ChallengeDatesInput({ onChange, ...range }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const [openField, setOpenField] = useState<keyof DateRange | null>(null);
  const dayCount = countChallengeDays(range);
  const selectableRanges = {
    start: { start: addDays(today, 1 - MAX_CHALLENGE_DAY_COUNT) },
    end: {
      start: range.start > today ? range.start : today,
      end: addDays(range.start, MAX_CHALLENGE_DAY_COUNT - 1),
    },
  };

  return (
    <>
      <Row isWrapping>
        {WEEK_COUNTS.map(count => (
          <Chip
            key={count}
            label={t('groups.createChallenge.weekCount', { count })}
            isSelected={dayCount === count * DAYS_PER_WEEK}
            onPress={() =>
              onChange(
                createChallengeRange(range.start, count * DAYS_PER_WEEK, today),
              )
            }
          />
        ))}
      </Row>
      <ListCard>
        {DATE_FIELDS.map(field => (
          <ListRow
            key={field}
            title={t(`groups.challenge.${field}`)}
            value={formatRelativeDate(range[field], today)}
            onPress={() => setOpenField(field)}
          />
        ))}
      </ListCard>
      {openField && (
        <CalendarSheet
          title={t(`groups.challenge.${openField}`)}
          selectedDate={range[openField]}
          range={selectableRanges[openField]}
          onSelect={date =>
            onChange(
              openField === 'start'
                ? createChallengeRange(date, dayCount, today)
                : { ...range, end: date },
            )
          }
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
