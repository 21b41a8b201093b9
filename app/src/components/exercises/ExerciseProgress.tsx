import { type Exercise, listPersonalRecords } from '@sorrel/domain';
import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useSetFormat } from '../../hooks/exercises/useSetFormat';
import { useSetSummary } from '../../hooks/exercises/useSetSummary';
import { useToday } from '../../hooks/useClock';
import { useWorkoutQuery } from '../../hooks/workouts/useWorkouts';
import {
  listExerciseHistory,
  type LoggedExercise,
} from '../../storage/workoutQueries';
import { Button } from '../Button';
import { FigureRow } from '../layout/FigureRow';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { SectionHeader } from '../layout/SectionHeader';
import { Tile } from '../Picture';
import { ProgressChart } from './ProgressChart';

const PAGE_SIZE = 10;

function HistoryList({ history }: { history: LoggedExercise[] }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const summarizeSets = useSetSummary();
  const today = useToday();
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  return (
    <>
      <SectionHeader title={t('workouts.sections.history')} />
      <ListCard>
        {history.slice(0, rowCount).map((entry, index) => (
          <ListRow
            key={index}
            title={formatRelativeDate(entry.date, today)}
            subtitle={summarizeSets(entry)}
          />
        ))}
      </ListCard>
      {history.length > rowCount && (
        <Button
          label={t('workouts.showMore')}
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}

export function ExerciseProgress({
  exercise,
}: {
  exercise: Exercise;
}): ReactNode {
  const { t } = useTranslation();
  const { formatRecord } = useSetFormat();
  const { id, name } = exercise;
  const history = useWorkoutQuery(
    useCallback(
      ({ database }) => listExerciseHistory(database, { exerciseId: id, name }),
      [id, name],
    ),
  );
  const records = listPersonalRecords(history.flatMap(entry => entry.sets));

  return (
    <>
      <SectionHeader title={t('exercises.progress.title')} />
      <ProgressChart exercise={exercise} history={history} />
      <ListCard>
        {records.length === 0 && (
          <ListRow
            leading={<Tile picture="chartUp" />}
            title={t('exercises.progress.emptyTitle')}
            subtitle={t('exercises.progress.emptyMessage')}
          />
        )}
        {records.map(record => (
          <FigureRow
            key={record.metric}
            label={t(`exercises.records.${record.metric}`)}
            value={formatRecord(record)}
          />
        ))}
      </ListCard>
      {history.length > 0 && <HistoryList history={history} />}
    </>
  );
}
