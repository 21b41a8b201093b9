import {
  appendSet,
  type Exercise,
  findNextSet,
  hasStandardBar,
  isContinuousExercise,
  listSetFields,
  listSetNumbers,
  matchPreviousSets,
  MAX_SET_COUNT,
  MAX_WORKOUT_NOTES_LENGTH,
  type WorkoutExercise,
} from '@sorrel/domain';
import {
  memo,
  type ReactNode,
  useDeferredValue,
  useMemo,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useExerciseEditor } from '../../context/ExerciseEditorContext';
import { useUser } from '../../context/SessionContext';
import { findPreviousExercise } from '../../helpers/exerciseHistory.helper';
import { useExerciseFormat } from '../../hooks/exercises/useExerciseFormat';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { ExerciseSheet } from '../exercises/ExerciseDetails';
import { TextField } from '../forms/TextField';
import { Row } from '../layout/Stack';
import { Touchable } from '../Touchable';
import { ExerciseMenu } from './ExerciseMenu';
import { NewBestBadge } from './NewBestBadge';
import { PlateHint } from './PlateHint';
import { SetTableHeader } from './SetControls';
import { SetRow } from './SetRow';

type Props = {
  exercise: WorkoutExercise;
  exerciseIndex: number;
  /** Missing for a custom exercise that was deleted. */
  definition?: Exercise;
};

function CardHeader({ exercise, exerciseIndex, definition }: Props): ReactNode {
  const { describeExercise } = useExerciseFormat();
  const { log } = useExerciseEditor();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // Deferred, so that the completed set is drawn before the badge reads the history.
  const hasDoneSet = useDeferredValue(exercise.sets.some(set => set.isDone));

  return (
    <Row gap={4}>
      <Touchable
        disabled={!definition}
        hitSlop={4}
        onPress={() => setIsSheetOpen(true)}
        style={styles.title}
      >
        <AppText variant="section" numberOfLines={2}>
          {exercise.name}
        </AppText>
        {definition && (
          <AppText variant="caption" color="textMuted">
            {describeExercise(definition)}
          </AppText>
        )}
      </Touchable>
      {log && hasDoneSet && (
        <NewBestBadge workoutId={log.workoutId} exercise={exercise} />
      )}
      <ExerciseMenu exercise={exercise} exerciseIndex={exerciseIndex} />
      {isSheetOpen && definition && (
        <ExerciseSheet
          exercise={definition}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Row>
  );
}

function SetTable({
  exercise: { exerciseId, name, sets },
  exerciseIndex,
  definition,
}: Props): ReactNode {
  const { database } = useUser().storage;
  const { log, historyEndDate } = useExerciseEditor();
  const previousExercise = useMemo(
    () => findPreviousExercise(database, { exerciseId, name }, historyEndDate),
    [database, exerciseId, historyEndDate, name],
  );
  const previousSets = matchPreviousSets(sets, previousExercise?.sets ?? []);
  const setNumbers = listSetNumbers(sets);
  const isContinuous = definition && isContinuousExercise(definition);
  const columns = listSetFields(sets, definition?.measure).map(field =>
    field === 'seconds' && isContinuous ? 'minutes' : field,
  );
  const nextLoadKg = findNextSet(sets)?.loadKg ?? 0;

  return (
    <>
      <SetTableHeader columns={columns} hasCheckbox={log !== undefined} />
      {sets.map((set, setIndex) => (
        // Sets have no id. The count in the key keeps a deleted row's typed text out of the next row.
        <SetRow
          key={`${setIndex}/${sets.length}`}
          exerciseName={name}
          exerciseIndex={exerciseIndex}
          set={set}
          setIndex={setIndex}
          setNumber={setNumbers[setIndex] ?? null}
          previousSet={previousSets[setIndex]}
          columns={columns}
        />
      ))}
      {log && definition && hasStandardBar(definition) && (
        <PlateHint loadKg={nextLoadKg} />
      )}
    </>
  );
}

export const ExerciseCard = memo(function ExerciseCard(
  props: Props,
): ReactNode {
  const { t } = useTranslation();
  const { patchExercise, updateSets } = useExerciseEditor();
  const { exercise, exerciseIndex } = props;

  return (
    <Card style={styles.card}>
      <CardHeader {...props} />
      {exercise.notes !== null && (
        // Uncontrolled, because the stored text is trimmed.
        <TextField
          label={t('workouts.exercise.noteLabel', { name: exercise.name })}
          isLabelHidden
          placeholder={t('workouts.exercise.notePlaceholder')}
          multiline
          maxLength={MAX_WORKOUT_NOTES_LENGTH}
          defaultValue={exercise.notes}
          onChangeText={notes => patchExercise(exerciseIndex, { notes })}
        />
      )}
      <SetTable {...props} />
      <Button
        label={t('workouts.sets.add')}
        accessibilityLabel={t('workouts.sets.addTo', { name: exercise.name })}
        variant="text"
        isCompact
        isDisabled={exercise.sets.length >= MAX_SET_COUNT}
        onPress={() => updateSets(exerciseIndex, appendSet)}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: 4, paddingBottom: 6 },
  title: { flex: 1 },
});
