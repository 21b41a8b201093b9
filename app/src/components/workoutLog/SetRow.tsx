import {
  getRestSeconds,
  hasSetResult,
  patchSets,
  type WorkoutSet,
} from '@sorrel/domain';
import { isEqual } from 'es-toolkit';
import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import { useExerciseEditor } from '../../context/ExerciseEditorContext';
import { useTheme } from '../../context/ThemeContext';
import { useSetFormat } from '../../hooks/exercises/useSetFormat';
import {
  type SetColumn,
  useSetInputs,
} from '../../hooks/workouts/useSetInputs';
import { AppText } from '../AppText';
import { FieldError } from '../forms/FieldError';
import { Row } from '../layout/Stack';
import { SetCheckbox, SetInput, setTableStyles } from './SetControls';
import { SetNumberButton } from './SetNumberButton';

type Props = {
  exerciseName: string;
  exerciseIndex: number;
  set: WorkoutSet;
  setIndex: number;
  /** `null` for a warm-up set. */
  setNumber: number | null;
  previousSet?: WorkoutSet;
  columns: SetColumn[];
};

/** A set is not completed while it has invalid text, or neither reps nor a time. */
function useSetCompletion(
  { set, exerciseIndex, setIndex, columns }: Props,
  inputError: string | undefined,
): { toggleSet: () => void; error?: string } {
  const { t } = useTranslation();
  const { getExercises, updateSets, log } = useExerciseEditor();
  const [wasRefused, setWasRefused] = useState(false);

  function toggleSet(): void {
    const isDone = !set.isDone;
    const isRefused =
      isDone && (inputError !== undefined || !hasSetResult(set));
    setWasRefused(isRefused);
    if (isRefused) {
      return;
    }
    Keyboard.dismiss();
    const isStored = updateSets(exerciseIndex, sets =>
      patchSets(sets, [setIndex], { isDone }),
    );
    const exercise = getExercises()[exerciseIndex];
    if (isStored && isDone && exercise) {
      log?.onSetCompleted(getRestSeconds(exercise, set));
    }
  }

  const resultError = t(
    columns.includes('reps')
      ? 'workouts.sets.missingReps'
      : 'workouts.sets.missingTime',
  );
  return {
    toggleSet,
    error:
      inputError ??
      (wasRefused && !hasSetResult(set) ? resultError : undefined),
  };
}

function PreviousSetText({ set }: { set?: WorkoutSet }): ReactNode {
  const { formatSet } = useSetFormat();
  return (
    <AppText
      variant="small"
      color="textMuted"
      align="center"
      style={setTableStyles.previous}
    >
      {set ? formatSet(set, { isCompact: true }) : '–'}
    </AppText>
  );
}

function SetRowContent(props: Props): ReactNode {
  const { exerciseName, exerciseIndex, set, setIndex, setNumber } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { log } = useExerciseEditor();
  const inputs = useSetInputs(set, exerciseIndex, setIndex);
  const { toggleSet, error } = useSetCompletion(props, inputs.error);
  const label = t(
    setNumber ? 'workouts.sets.label' : 'workouts.sets.warmUpLabel',
    { name: exerciseName, number: setNumber },
  );
  const isCompleted = log !== undefined && set.isDone;

  return (
    <>
      <Row
        gap={6}
        style={[
          setTableStyles.row,
          styles.row,
          isCompleted && { backgroundColor: colors.primaryContainer },
        ]}
      >
        <SetNumberButton
          title={label}
          set={set}
          setNumber={setNumber}
          exerciseIndex={exerciseIndex}
          setIndex={setIndex}
        />
        <PreviousSetText set={props.previousSet} />
        {props.columns.map(column => (
          <SetInput
            key={column}
            aria-label={t(`workouts.sets.inputs.${column}`, { label })}
            isCompleted={isCompleted}
            {...inputs.getInputProps(column)}
          />
        ))}
        {log && (
          <SetCheckbox
            label={label}
            isChecked={set.isDone}
            onPress={toggleSet}
          />
        )}
      </Row>
      <FieldError align="center" message={error} />
    </>
  );
}

export const SetRow = memo(SetRowContent, isEqual);

const styles = StyleSheet.create({
  row: { paddingVertical: 3, borderRadius: RADII.tile },
});
