import {
  finishWorkout,
  getLocalTime,
  type LocalDate,
  parseStartTime,
  resolveStartMs,
  type Workout,
  WORKOUT_DURATION_MIN_RANGE,
  WORKOUT_KCAL_RANGE,
} from '@sorrel/domain';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDependencies } from '../../context/AppContext';
import { type Formatter, useFormat } from '../../context/FormatContext';
import { useProfile } from '../../context/ProfileContext';
import { useToast } from '../../context/ToastContext';
import { createNumberField } from '../../helpers/numberField.helper';
import { useKcalEstimate } from './useKcalEstimate';

type FieldName =
  'title' | 'date' | 'startTime' | 'durationMin' | 'kcalBurned' | 'notes';
type FieldTexts = Record<FieldName, string>;

export type WorkoutForm = {
  isDone: boolean;
  isDirty: boolean;
  date: LocalDate;
  getFieldProps: (name: FieldName) => {
    value: string;
    error?: string;
    onChangeText: (text: string) => void;
  };
  /** Returns the edited workout, or `null` after showing the errors. */
  validateForm: () => Workout | null;
};

type FormContext = {
  t: TFunction;
  formatter: Formatter;
  timeZone: string;
  nowMs: number;
  suggestKcal: (durationMin: number) => number;
};

const NUMBER_OPTIONS = {
  durationMin: { quantity: 'minutes', range: WORKOUT_DURATION_MIN_RANGE },
  kcalBurned: { quantity: 'energy', range: WORKOUT_KCAL_RANGE },
} as const;

function evaluateNumber(
  name: keyof typeof NUMBER_OPTIONS,
  initialValue: number,
  edits: Partial<FieldTexts>,
  { formatter, t }: FormContext,
): { text: string; value: number; error?: string } {
  const field = createNumberField(
    { ...NUMBER_OPTIONS[name], initialValue, isInteger: true },
    formatter,
    t,
  );
  const text = edits[name] ?? field.initialText;
  const { data, error } = field.schema.safeParse(text);
  return {
    text,
    value: data ?? initialValue,
    error: error?.issues[0]?.message,
  };
}

/** A field that the user has not edited shows its suggestion, which follows the other fields. */
function evaluateForm(
  workout: Workout,
  edits: Partial<FieldTexts>,
  context: FormContext,
): { texts: FieldTexts; errors: Partial<FieldTexts>; result: Workout } {
  const { t, timeZone, nowMs, suggestKcal } = context;
  const {
    title = workout.title,
    date = workout.date,
    notes = workout.notes ?? '',
  } = edits;

  const duration = evaluateNumber(
    'durationMin',
    workout.durationMin,
    edits,
    context,
  );
  const durationMin = duration.value;
  const kcal = evaluateNumber(
    'kcalBurned',
    suggestKcal(durationMin),
    edits,
    context,
  );

  const result = {
    ...workout,
    title: title.trim() || t('workouts.defaultTitle'),
    date,
    durationMin,
    kcalBurned: kcal.value,
    notes: notes.trim() || null,
  };
  const typedTime = parseStartTime(edits.startTime ?? '');
  const startMs = resolveStartMs(
    workout,
    { date, durationMin, time: typedTime },
    { nowMs, timeZone },
  );
  const errors: Partial<FieldTexts> = {
    durationMin: duration.error,
    kcalBurned: kcal.error,
  };
  if (edits.startTime !== undefined && typedTime === null) {
    errors.startTime = t('workouts.form.invalidTime');
  } else if (workout.state === 'done' && startMs > nowMs) {
    errors.startTime = t('workouts.form.futureTime');
  }

  const startTime = edits.startTime ?? getLocalTime(startMs, timeZone);
  return {
    texts: {
      title,
      date,
      notes,
      startTime,
      durationMin: duration.text,
      kcalBurned: kcal.text,
    },
    errors,
    result: workout.state === 'done' ? finishWorkout(result, startMs) : result,
  };
}

/** With `isKcalEstimated`, the kcal follow the exercises and the duration until the user types their own. */
export function useWorkoutForm(
  workout: Workout,
  { isKcalEstimated }: { isKcalEstimated: boolean },
): WorkoutForm {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { clock } = useDependencies();
  const { timeZone } = useProfile();
  const estimateKcal = useKcalEstimate();
  const showToast = useToast();
  const [edits, setEdits] = useState<Partial<FieldTexts>>({});
  const [isSubmitted, setIsSubmitted] = useState(false);

  const { texts, errors, result } = evaluateForm(workout, edits, {
    t,
    formatter,
    timeZone,
    nowMs: clock.getNowMs(),
    suggestKcal: durationMin =>
      isKcalEstimated
        ? estimateKcal({ ...workout, durationMin })
        : workout.kcalBurned,
  });

  return {
    isDone: workout.state === 'done',
    isDirty: Object.keys(edits).length > 0,
    date: texts.date,
    getFieldProps: name => ({
      value: texts[name],
      error: isSubmitted ? errors[name] : undefined,
      onChangeText: text => setEdits({ ...edits, [name]: text }),
    }),
    validateForm() {
      setIsSubmitted(true);
      // The invalid field may be scrolled out of view.
      const isValid = !Object.values(errors).some(Boolean);
      if (!isValid) {
        showToast({ message: t('workouts.form.invalid') });
      }
      return isValid ? result : null;
    },
  };
}
