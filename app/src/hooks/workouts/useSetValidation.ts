import { useTranslation } from 'react-i18next';
import { useToast } from '../../context/ToastContext';
import type { ExerciseEditor } from '../../helpers/exerciseEditor.helper';

/** Returns a check to run before saving. It shows a toast, because the invalid row may be off screen. */
export function useSetValidation(editor: ExerciseEditor): () => boolean {
  const { t } = useTranslation();
  const showToast = useToast();
  return () => {
    const isValid = editor.invalidRowIds.size === 0;
    if (!isValid) {
      showToast({ message: t('workouts.sets.invalid') });
    }
    return isValid;
  };
}
