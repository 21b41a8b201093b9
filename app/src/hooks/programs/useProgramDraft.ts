import {
  MAX_PROGRAM_WEEK_COUNT,
  MAX_SYNC_JSON_LENGTH,
  type Program,
  type ProgramDay,
} from '@sorrel/domain';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StepperField, useStepperField } from '../useStepperField';

type ProgramContent = Pick<Program, 'name' | 'weeks' | 'days'>;

export type ProgramDraft = {
  nameProps: {
    value: string;
    error?: string;
    onChangeText: (text: string) => void;
  };
  weeksProps: StepperField['stepperProps'];
  weekCount: number;
  /** Keeps the days beyond `weekCount` until the program is saved. */
  days: ProgramDay[];
  setDays: (days: ProgramDay[]) => void;
  daysError?: string;
  isDirty: boolean;
  /** Returns the edited content, or `null` after showing the errors. */
  validateDraft: () => ProgramContent | null;
};

export function useProgramDraft(program: Program): ProgramDraft {
  const { t } = useTranslation();
  const [name, setName] = useState(program.name);
  const [days, setDays] = useState(program.days);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const weeks = useStepperField({
    quantity: 'count',
    range: { min: 1, max: MAX_PROGRAM_WEEK_COUNT },
    initialValue: program.weeks,
    step: 1,
  });
  const weekCount = weeks.value ?? program.weeks;
  const content = {
    name,
    weeks: weekCount,
    days: days.filter(({ week }) => week <= weekCount),
  };
  const nameError =
    name.trim() === '' ? t('common.validation.name') : undefined;

  function findDaysError(): string | undefined {
    if (content.days.length === 0) {
      return t('programs.editor.noSessions');
    }
    return JSON.stringify({ ...program, ...content }).length >
      MAX_SYNC_JSON_LENGTH
      ? t('programs.editor.tooLarge')
      : undefined;
  }

  return {
    nameProps: {
      value: name,
      error: isSubmitted ? nameError : undefined,
      onChangeText: setName,
    },
    weeksProps: weeks.stepperProps,
    weekCount,
    days,
    setDays,
    daysError: isSubmitted ? findDaysError() : undefined,
    isDirty:
      name !== program.name ||
      weeks.value !== program.weeks ||
      !isEqual(days, program.days),
    validateDraft() {
      setIsSubmitted(true);
      return nameError || weeks.value === null || findDaysError()
        ? null
        : content;
    },
  };
}
