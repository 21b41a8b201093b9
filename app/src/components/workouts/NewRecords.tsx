import { findNewRecord, type WorkoutExercise } from '@sorrel/domain';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/SessionContext';
import { listRecordsBefore } from '../../helpers/exerciseHistory.helper';
import { joinDetails } from '../../helpers/joinDetails.helper';
import { useSetFormat } from '../../hooks/exercises/useSetFormat';
import { AppText } from '../AppText';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { SectionHeader } from '../layout/SectionHeader';
import { Tile } from '../Picture';

type Props = { workoutId: string; exercises: WorkoutExercise[] };

/** The personal records that a workout set. `exercises` must be memoized. */
export function NewRecords({ workoutId, exercises }: Props): ReactNode {
  const { t } = useTranslation();
  const { database } = useUser().storage;
  const { formatRecord, formatSet } = useSetFormat();
  const records = useMemo(
    () =>
      exercises.flatMap(exercise => {
        const record = findNewRecord(
          exercise.sets,
          listRecordsBefore(database, exercise, workoutId),
        );
        return record ? { ...record, name: exercise.name } : [];
      }),
    [database, exercises, workoutId],
  );
  if (records.length === 0) {
    return null;
  }

  return (
    <>
      <SectionHeader
        title={t('workouts.newRecords', { count: records.length })}
      />
      <ListCard>
        {records.map((record, index) => (
          <ListRow
            key={index}
            leading={
              <Tile picture="trophy" backgroundColor="warningContainer" />
            }
            title={record.name}
            subtitle={joinDetails(
              t(`exercises.metrics.${record.metric}`),
              record.metric === 'oneRepMaxKg' && formatSet(record.set),
            )}
            value={<AppText variant="label">{formatRecord(record)}</AppText>}
          />
        ))}
      </ListCard>
    </>
  );
}
