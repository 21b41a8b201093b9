import {
  type CustomExercise,
  EQUIPMENT_TYPES,
  EXERCISE_CATEGORIES,
  EXERCISE_MEASURES,
  MAX_NAME_LENGTH,
  MUSCLES,
} from '@sorrel/domain';
import { isEqual, xor } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWriteRecords } from '../../hooks/useWriteRecords';
import { Button } from '../Button';
import { ChipGroup } from '../forms/ChipGroup';
import { SegmentedControl } from '../forms/SegmentedControl';
import { TextField } from '../forms/TextField';
import { Sheet } from '../overlays/Sheet';

export type CustomExerciseDraft = CustomExercise & { id: string };

type Props = {
  title: string;
  initialDraft: CustomExerciseDraft;
  onSaved?: (exercise: CustomExerciseDraft) => void;
  onClose: () => void;
};
type ChoicesProps = {
  draft: CustomExercise;
  onChange: (patch: Partial<CustomExercise>) => void;
};

function ExerciseChoices({ draft, onChange }: ChoicesProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <SegmentedControl
        label={t('exercises.filters.category')}
        values={EXERCISE_CATEGORIES}
        selectedValue={draft.category}
        getLabel={category => t(`exercises.categories.${category}`)}
        onSelect={category =>
          onChange({
            category,
            measure: category === 'strength' ? 'load_reps' : 'seconds',
          })
        }
      />
      <ChipGroup
        label={t('exercises.custom.measure')}
        role="radio"
        values={EXERCISE_MEASURES}
        selectedValues={[draft.measure]}
        getLabel={measure => t(`exercises.measures.${measure}`)}
        onPress={measure => onChange({ measure })}
      />
      <ChipGroup
        label={t('exercises.details.primaryMuscles')}
        role="checkbox"
        values={MUSCLES}
        selectedValues={draft.primaryMuscles}
        getLabel={muscle => t(`exercises.muscles.${muscle}`)}
        onPress={muscle =>
          onChange({ primaryMuscles: xor(draft.primaryMuscles, [muscle]) })
        }
      />
      <ChipGroup
        label={t('exercises.filters.equipment')}
        role="checkbox"
        values={EQUIPMENT_TYPES}
        selectedValues={draft.equipment}
        getLabel={item => t(`exercises.equipment.${item}`)}
        onPress={item => onChange({ equipment: xor(draft.equipment, [item]) })}
      />
    </>
  );
}

export function CustomExerciseSheet({
  title,
  initialDraft,
  onSaved,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const [edits, setEdits] = useState<Partial<CustomExercise>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);
  const draft = { ...initialDraft, ...edits };
  const name = draft.name.trim();

  function saveExercise(): void {
    setIsSubmitted(true);
    if (
      name !== '' &&
      writeRecords([{ type: 'custom_exercise', id: draft.id, data: draft }])
    ) {
      onClose();
      onSaved?.({ ...draft, name });
    }
  }

  return (
    <Sheet
      title={title}
      isDirty={!isEqual(draft, initialDraft)}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={saveExercise} />}
    >
      <TextField
        label={t('exercises.custom.name')}
        value={draft.name}
        maxLength={MAX_NAME_LENGTH}
        error={
          isSubmitted && name === '' ? t('common.validation.name') : undefined
        }
        onChangeText={text => setEdits({ ...edits, name: text })}
      />
      <ExerciseChoices
        draft={draft}
        onChange={patch => setEdits({ ...edits, ...patch })}
      />
    </Sheet>
  );
}
