import { hasSetResult, patchSets, type WorkoutSet } from '@sorrel/domain';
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
import { Touchable } from '../Touchable';
import { SetCheckbox, SetInput, setTableStyles } from './SetControls';
import { SetMenu } from './SetMenu';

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

function SetRowContent({
  exerciseName,
  exerciseIndex,
  set,
  setIndex,
  setNumber,
  previousSet,
  columns,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatSet } = useSetFormat();
  const { getExercises, updateSets, log } = useExerciseEditor();
  const { getInputProps, error } = useSetInputs(set, exerciseIndex, setIndex);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const label = t(
    setNumber ? 'workouts.sets.label' : 'workouts.sets.warmUpLabel',
    { name: exerciseName, number: setNumber },
  );
  const missingResultError = t(
    columns.includes('reps')
      ? 'workouts.sets.missingReps'
      : 'workouts.sets.missingTime',
  );

  function toggleSet(): void {
    const isDone = !set.isDone;
    const isRefused = isDone && (error !== undefined || !hasSetResult(set));
    setIsSubmitted(isRefused);
    if (isRefused) {
      return;
    }
    Keyboard.dismiss();
    const exercise = getExercises()[exerciseIndex];
    if (
      updateSets(exerciseIndex, sets =>
        patchSets(sets, [setIndex], { isDone }),
      ) &&
      isDone &&
      exercise
    ) {
      log?.onSetCompleted(exercise);
    }
  }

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
        <Touchable
          aria-label={t('workouts.options', { name: label })}
          hitSlop={7}
          onPress={() => setIsMenuOpen(true)}
          style={[setTableStyles.number, styles.number]}
        >
          <AppText
            variant="label"
            color={setNumber ? 'text' : 'warning'}
            align="center"
          >
            {setNumber ?? t('workouts.sets.warmUpInitial')}
          </AppText>
        </Touchable>
        <AppText
          variant="small"
          color="textMuted"
          align="center"
          style={setTableStyles.previous}
        >
          {previousSet ? formatSet(previousSet, { isCompact: true }) : '–'}
        </AppText>
        {columns.map(column => (
          <SetInput
            key={column}
            aria-label={t(`workouts.sets.inputs.${column}`, { label })}
            isCompleted={isCompleted}
            {...getInputProps(column)}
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
      <FieldError
        align="center"
        message={
          error ??
          (isSubmitted && !hasSetResult(set) ? missingResultError : undefined)
        }
      />
      {isMenuOpen && (
        <SetMenu
          title={label}
          set={set}
          exerciseIndex={exerciseIndex}
          setIndex={setIndex}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}

export const SetRow = memo(SetRowContent, isEqual);

const styles = StyleSheet.create({
  row: { paddingVertical: 3, borderRadius: RADII.tile },
  number: { minHeight: 44, justifyContent: 'center' },
});
