import { HOURS_PER_DAY, type LocalTime } from '@sorrel/domain';
import { minutesInHour } from 'date-fns/constants';
import { chunk, range } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { ListRow } from '../layout/ListRow';
import { Column, Row } from '../layout/Stack';
import { Sheet } from '../overlays/Sheet';
import { GRID_GAP, GridOption } from './GridOption';

type Props = {
  title: string;
  time: LocalTime;
  onChange: (time: LocalTime) => void;
};
type GridProps = Props & {
  times: LocalTime[];
  getLabel: (time: LocalTime) => string;
};

const COLUMN_COUNT = 6;
const MINUTE_STEP = 5;

function padNumber(value: number): string {
  return String(value).padStart(2, '0');
}

function TimeGrid({
  title,
  time,
  times,
  getLabel,
  onChange,
}: GridProps): ReactNode {
  const { formatTime } = useFormat();
  return (
    <Column role="radiogroup" aria-label={title} gap={GRID_GAP}>
      <AppText variant="small" weight="semibold" color="textMuted">
        {title}
      </AppText>
      {chunk(times, COLUMN_COUNT).map((rowTimes, rowIndex) => (
        <Row key={rowIndex} gap={GRID_GAP}>
          {rowTimes.map((option, columnIndex) => (
            <GridOption
              key={columnIndex}
              role="radio"
              label={getLabel(option)}
              accessibilityLabel={formatTime(option)}
              isSelected={option === time}
              onPress={() => onChange(option)}
            />
          ))}
        </Row>
      ))}
    </Column>
  );
}

function TimeSheet({
  title,
  time,
  onChange,
  onClose,
}: Props & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatTime, locale } = useFormat();
  const [hourFormat] = useState(
    () => new Intl.DateTimeFormat(locale, { hour: 'numeric', timeZone: 'UTC' }),
  );
  const [selectedHour, selectedMinute] = time.split(':');

  return (
    <Sheet
      title={title}
      header={
        <Row justify="space-between">
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          <AppText variant="heading" color="primary">
            {formatTime(time)}
          </AppText>
        </Row>
      }
      footer={<Button label={t('common.done')} onPress={onClose} />}
      onClose={onClose}
    >
      <TimeGrid
        title={t('reminders.hour')}
        time={time}
        times={range(HOURS_PER_DAY).map(
          hour => `${padNumber(hour)}:${selectedMinute}`,
        )}
        getLabel={option =>
          hourFormat.format(new Date(`1970-01-01T${option}:00Z`))
        }
        onChange={onChange}
      />
      <TimeGrid
        title={t('reminders.minute')}
        time={time}
        times={range(0, minutesInHour, MINUTE_STEP).map(
          minute => `${selectedHour}:${padNumber(minute)}`,
        )}
        getLabel={option => option.slice(2)}
        onChange={onChange}
      />
    </Sheet>
  );
}

/** A row of a `ListCard` that shows a time and opens its picker. */
export function TimeRow(props: Props): ReactNode {
  const { formatTime } = useFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        title={props.title}
        value={
          <AppText variant="section" color="primary">
            {formatTime(props.time)}
          </AppText>
        }
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <TimeSheet {...props} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
}
