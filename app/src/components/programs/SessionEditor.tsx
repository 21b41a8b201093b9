import {
  createWorkoutTemplate,
  MAX_NAME_LENGTH,
  type WorkoutTemplate,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ExerciseEditorContext } from '../../context/ExerciseEditorContext';
import { useDraftExercises } from '../../hooks/workouts/useDraftExercises';
import { useSetValidation } from '../../hooks/workouts/useSetValidation';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { TextField } from '../forms/TextField';
import { ModalScreen } from '../overlays/ModalScreen';
import { ExerciseCards } from '../workoutLog/ExerciseCards';

type Props = {
  heading: string;
  template?: WorkoutTemplate;
  onSave: (template: WorkoutTemplate) => void;
  onClose: () => void;
};

const EMPTY_TEMPLATE = createWorkoutTemplate('', []);

export function SessionEditor({
  heading,
  template = EMPTY_TEMPLATE,
  onSave,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [title, setTitle] = useState(template.title);
  const { exercises, editor, isDirty } = useDraftExercises(template.exercises, {
    isTemplate: true,
  });
  const validateSets = useSetValidation(editor);

  function saveSession(): void {
    if (validateSets()) {
      onClose();
      onSave(
        createWorkoutTemplate(
          title.trim() || t('workouts.defaultTitle'),
          exercises,
        ),
      );
    }
  }

  return (
    <ModalScreen
      title={heading}
      isDirty={isDirty || title !== template.title}
      onClose={onClose}
      footer={
        <Button
          label={t('common.done')}
          isDisabled={exercises.length === 0}
          onPress={saveSession}
        />
      }
    >
      <TextField
        label={t('programs.editor.sessionName')}
        placeholder={t('workouts.defaultTitle')}
        maxLength={MAX_NAME_LENGTH}
        value={title}
        onChangeText={setTitle}
      />
      <AppText variant="small" color="textMuted">
        {t('programs.editor.loadHint')}
      </AppText>
      <ExerciseEditorContext value={editor}>
        <ExerciseCards exercises={exercises} />
      </ExerciseEditorContext>
    </ModalScreen>
  );
}
