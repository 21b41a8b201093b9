import { MAX_NAME_LENGTH, type Program } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FieldError } from '../../components/forms/FieldError';
import { Stepper } from '../../components/forms/Stepper';
import { TextField } from '../../components/forms/TextField';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { WeekEditor } from '../../components/programs/WeekEditor';
import { Notice } from '../../components/states/Notice';
import { useToast } from '../../context/ToastContext';
import { useProgramActions } from '../../hooks/programs/useProgramActions';
import {
  type ProgramDraft,
  useProgramDraft,
} from '../../hooks/programs/useProgramDraft';
import { useProgram } from '../../hooks/programs/usePrograms';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { WorkoutsScreenProps } from '../../types/routes/workouts.type';

const NEW_PROGRAM: Program = {
  name: '',
  weeks: 4,
  days: [],
  startDate: null,
  runCount: 0,
};

function ProgramFields({ draft }: { draft: ProgramDraft }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <TextField
        label={t('programs.editor.name')}
        placeholder={t('programs.editor.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        {...draft.nameProps}
      />
      <Stepper
        label={t('programs.editor.weeks')}
        unitLabel={t('programs.editor.weekUnit', { count: draft.weekCount })}
        {...draft.weeksProps}
      />
      <WeekEditor
        weekCount={draft.weekCount}
        days={draft.days}
        onChange={draft.setDays}
      />
    </>
  );
}

export function ProgramEditorScreen({
  navigation,
  route,
}: WorkoutsScreenProps<'ProgramEditor'>): ReactNode {
  const { t } = useTranslation();
  const showToast = useToast();
  const { programId } = route.params;
  const existingProgram = useProgram(programId);
  const program = existingProgram ?? { ...NEW_PROGRAM, id: programId };
  const { saveProgram } = useProgramActions(program);
  const draft = useProgramDraft(program);
  const leaveScreen = useLeaveGuard(draft.isDirty);

  function handleSave(): void {
    const content = draft.validateDraft();
    if (content && saveProgram(content)) {
      showToast({ message: t('programs.editor.saved') });
      leaveScreen(() => navigation.popTo('Program', { programId }));
    }
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t(
            existingProgram
              ? 'programs.editor.editTitle'
              : 'programs.editor.newTitle',
          )}
          leading="close"
        />
      }
      footer={
        <>
          <FieldError message={draft.daysError} align="center" />
          <Button label={t('programs.editor.save')} onPress={handleSave} />
        </>
      }
    >
      {program.startDate !== null && (
        <Notice
          tone="neutral"
          icon="information-outline"
          message={t('programs.editor.followedNotice')}
        />
      )}
      <ProgramFields draft={draft} />
    </Screen>
  );
}
