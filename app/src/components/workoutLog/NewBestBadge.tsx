import { findNewRecord, type WorkoutExercise } from '@sorrel/domain';
import { type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../context/SessionContext';
import { listRecordsBefore } from '../../helpers/exerciseHistory.helper';
import { Badge } from '../Badge';

type Props = { workoutId: string; exercise: WorkoutExercise };

/** Reads the exercise's whole history, once per mount. */
export function NewBestBadge({
  workoutId,
  exercise: { exerciseId, name, sets },
}: Props): ReactNode {
  const { t } = useTranslation();
  const { database } = useUser().storage;
  const previousRecords = useMemo(
    () => listRecordsBefore(database, { exerciseId, name }, workoutId),
    [database, exerciseId, name, workoutId],
  );
  const doneSets = sets.filter(set => set.isDone);
  return (
    findNewRecord(doneSets, previousRecords) && (
      <Badge tone="warning" label={t('workouts.log.newBest')} />
    )
  );
}
