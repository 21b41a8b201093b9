import {
  addWarmUpSet,
  DEFAULT_REST_SECONDS,
  type Exercise,
  MAX_SET_COUNT,
  type WorkoutExercise,
} from '@sorrel/domain';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExerciseEditor } from '../../context/ExerciseEditorContext';
import { useUser } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { createPrefilledExercise } from '../../helpers/exerciseHistory.helper';
import { insertItem, removeItem } from '../../helpers/list.helper';
import { useSetFormat } from '../../hooks/exercises/useSetFormat';
import { ExercisePicker } from '../exercises/ExercisePicker';
import { IconButton } from '../IconButton';
import { type MenuItem, MenuSheet } from '../overlays/MenuSheet';

type Props = { exercise: WorkoutExercise; exerciseIndex: number };
type SheetName = 'actions' | 'rest' | 'replace';
type SheetProps = Props & { onClose: () => void };

const ACTION_ICONS = {
  rest: 'timer-outline',
  addWarmUp: 'fire',
  addNote: 'note-text-outline',
  replace: 'swap-horizontal',
  moveUp: 'arrow-up',
  moveDown: 'arrow-down',
  remove: 'trash-can-outline',
} as const;
const REST_SECONDS_OPTIONS = [0, 30, 45, 60, 90, 120, 150, 180, 240, 300];

function RestSheet({
  exercise,
  exerciseIndex,
  onClose,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { formatSeconds } = useSetFormat();
  const { patchExercise } = useExerciseEditor();
  return (
    <MenuSheet
      title={t('workouts.exercise.rest')}
      onClose={onClose}
      items={REST_SECONDS_OPTIONS.map(restSeconds => ({
        label:
          restSeconds > 0
            ? formatSeconds(restSeconds)
            : t('workouts.exercise.noRest'),
        isSelected:
          restSeconds === (exercise.restSeconds ?? DEFAULT_REST_SECONDS),
        onPress: () => patchExercise(exerciseIndex, { restSeconds }),
      }))}
    />
  );
}

function ReplacementPicker({
  exercise,
  exerciseIndex,
  onClose,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const { database } = useUser().storage;
  const { patchExercise, isTemplate } = useExerciseEditor();
  const showToast = useToast();

  function replaceExercise([replacement]: Exercise[]): void {
    if (
      replacement &&
      patchExercise(
        exerciseIndex,
        createPrefilledExercise(database, replacement, { isTemplate }),
      )
    ) {
      showToast({
        message: t('workouts.exercise.replaced', { name: exercise.name }),
        action: {
          label: t('common.undo'),
          onPress: () => patchExercise(exerciseIndex, exercise),
        },
      });
    }
  }

  return (
    <ExercisePicker
      title={t('workouts.exercise.replace')}
      isSingleChoice
      onSelect={replaceExercise}
      onClose={onClose}
    />
  );
}

function useExerciseListEdits({ exercise, exerciseIndex }: Props): {
  moveExercise: (offset: number) => void;
  removeExercise: () => void;
} {
  const { t } = useTranslation();
  const { getExercises, setExercises } = useExerciseEditor();
  const showToast = useToast();

  function moveExercise(offset: number): void {
    // A pending Undo refers to an exercise by its index.
    showToast(null);
    setExercises(
      insertItem(
        removeItem(getExercises(), exerciseIndex),
        exerciseIndex + offset,
        exercise,
      ),
    );
  }

  function removeExercise(): void {
    if (setExercises(removeItem(getExercises(), exerciseIndex))) {
      showToast({
        message: t('workouts.exercise.removed', { name: exercise.name }),
        action: {
          label: t('common.undo'),
          onPress: () =>
            setExercises(insertItem(getExercises(), exerciseIndex, exercise)),
        },
      });
    }
  }

  return { moveExercise, removeExercise };
}

function ActionsSheet({
  exercise,
  exerciseIndex,
  onOpen,
  onClose,
}: SheetProps & { onOpen: (sheet: SheetName) => void }): ReactNode {
  const { t } = useTranslation();
  const { formatSeconds } = useSetFormat();
  const { getExercises, patchExercise, updateSets } = useExerciseEditor();
  const { moveExercise, removeExercise } = useExerciseListEdits({
    exercise,
    exerciseIndex,
  });

  const createItem = (
    action: keyof typeof ACTION_ICONS,
    onPress: () => void,
  ): MenuItem => ({
    label: t(`workouts.exercise.${action}`),
    icon: ACTION_ICONS[action],
    isDestructive: action === 'remove',
    onPress,
  });
  const items = compact([
    {
      ...createItem('rest', () => onOpen('rest')),
      description: formatSeconds(exercise.restSeconds ?? DEFAULT_REST_SECONDS),
    },
    exercise.sets.length < MAX_SET_COUNT &&
      createItem('addWarmUp', () => updateSets(exerciseIndex, addWarmUpSet)),
    exercise.notes === null &&
      createItem('addNote', () => patchExercise(exerciseIndex, { notes: '' })),
    createItem('replace', () => onOpen('replace')),
    exerciseIndex > 0 && createItem('moveUp', () => moveExercise(-1)),
    exerciseIndex < getExercises().length - 1 &&
      createItem('moveDown', () => moveExercise(1)),
    createItem('remove', removeExercise),
  ]);
  return <MenuSheet title={exercise.name} items={items} onClose={onClose} />;
}

export function ExerciseMenu(props: Props): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const sheetProps = { ...props, onClose: () => setOpenSheet(null) };
  return (
    <>
      <IconButton
        icon="dots-vertical"
        variant="plain"
        size={36}
        label={t('workouts.options', { name: props.exercise.name })}
        onPress={() => setOpenSheet('actions')}
      />
      {openSheet === 'actions' && (
        <ActionsSheet {...sheetProps} onOpen={setOpenSheet} />
      )}
      {openSheet === 'rest' && <RestSheet {...sheetProps} />}
      {openSheet === 'replace' && <ReplacementPicker {...sheetProps} />}
    </>
  );
}
