import {
  type Exercise,
  type ExerciseMeasure,
  findBestSet,
  isContinuousExercise,
  type LocalDate,
  type PersonalRecord,
  type SetMetric,
} from '@sorrel/domain';
import { secondsInMinute } from 'date-fns/constants';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { type Formatter, useFormat } from '../../context/FormatContext';
import { getValueRange } from '../../helpers/chart.helper';
import { joinDetails } from '../../helpers/joinDetails.helper';
import { useSetFormat } from '../../hooks/exercises/useSetFormat';
import type { LoggedExercise } from '../../storage/workoutQueries';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { LineChart } from '../charts/LineChart';
import { Column } from '../layout/Stack';

/** `history` is newest first. */
type Props = { exercise: Exercise; history: LoggedExercise[] };
type DatedResult = PersonalRecord & { date: LocalDate };

const MAX_POINT_COUNT = 60;
/** Keeps the axis labels whole numbers. */
const MIN_VALUE_SPAN = 4;
const CHART_METRICS: Record<ExerciseMeasure, SetMetric> = {
  load_reps: 'oneRepMaxKg',
  reps: 'reps',
  seconds: 'seconds',
  load_seconds: 'loadKg',
};

/** The best set of each of the latest workouts, oldest first. */
function listResults({ exercise, history }: Props): DatedResult[] {
  return history
    .slice(0, MAX_POINT_COUNT)
    .flatMap(({ date, sets }) => {
      const bestSet = findBestSet(sets, CHART_METRICS[exercise.measure]);
      return bestSet ? { ...bestSet, date } : [];
    })
    .reverse();
}

function getAxisValue(
  { metric, value }: PersonalRecord,
  exercise: Exercise,
  { getDisplay }: Formatter,
): number {
  switch (metric) {
    case 'reps':
      return value;
    case 'seconds':
      return isContinuousExercise(exercise) ? value / secondsInMinute : value;
    default:
      return getDisplay('load').convertToDisplay(value);
  }
}

export function ProgressChart(props: Props): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { formatRecord, formatSet } = useSetFormat();
  const [selectedDate, setSelectedDate] = useState<LocalDate | null>(null);
  const results = listResults(props);
  const [first] = results;
  const last = results.at(-1);
  if (!first || !last || first.date === last.date) {
    return null;
  }

  const title = t(`exercises.metrics.${last.metric}`);
  const shown = results.find(({ date }) => date === selectedDate) ?? last;
  const formatDay = ({ date }: DatedResult): string =>
    formatter.formatDate(date, 'withYear');
  const points = results.map(result => {
    const value = getAxisValue(result, props.exercise, formatter);
    return { date: result.date, value, lineValue: value };
  });
  const values = points.map(point => point.value);

  return (
    <Card style={styles.card}>
      <Column accessible aria-live="polite">
        <AppText variant="caption" color="textMuted">
          {title}
        </AppText>
        <AppText variant="heading">{formatRecord(shown)}</AppText>
        <AppText variant="small" color="textMuted">
          {joinDetails(
            shown.metric === 'oneRepMaxKg' && formatSet(shown.set),
            formatDay(shown),
          )}
        </AppText>
      </Column>
      <LineChart
        series={{
          points,
          endDate: last.date,
          valueRange: getValueRange(values, MIN_VALUE_SPAN),
        }}
        summary={t('exercises.progress.chartSummary', {
          title,
          first: joinDetails(formatDay(first), formatRecord(first)),
          last: joinDetails(formatDay(last), formatRecord(last)),
        })}
        selectedDate={selectedDate}
        onSelect={setSelectedDate}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
});
