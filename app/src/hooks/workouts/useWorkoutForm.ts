import {
  changeDuration,
  finishWorkout,
  getLocalTime,
  type LocalDate,
  parseStartTime,
  rescaleKcalBurned,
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

type FieldState = { text: string; value: number; error?: string };

const NUMBER_OPTIONS = {
  durationMin: { quantity: 'minutes', range: WORKOUT_DURATION_MIN_RANGE },
  kcalBurned: { quantity: 'energy', range: WORKOUT_KCAL_RANGE },
} as const;

function evaluateNumber(
  name: keyof typeof NUMBER_OPTIONS,
  initialValue: number,
  edits: Partial<FieldTexts>,
  { formatter, t }: FormContext,
): FieldState {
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

function evaluateStart(
  workout: Workout,
  { date, durationMin }: Workout,
  typedText: string | undefined,
  context: FormContext,
): FieldState {
  const { t, timeZone, nowMs } = context;
  const time = parseStartTime(typedText ?? '');
  const value = resolveStartMs(workout, { date, durationMin, time }, context);
  const text = typedText ?? getLocalTime(value, timeZone);
  if (typedText !== undefined && time === null) {
    return { text, value, error: t('workouts.form.invalidTime') };
  }
  // A recorded start is accepted as it is, because the phone that wrote it may have had another clock.
  const isEdited = typedText !== undefined || date !== workout.date;
  const isFuture = workout.state === 'done' && isEdited && value > nowMs;
  return {
    text,
    value,
    error: isFuture ? t('workouts.form.futureTime') : undefined,
  };
}

/** A field that the user has not edited shows its suggestion, which follows the other fields. */
function evaluateForm(
  workout: Workout,
  edits: Partial<FieldTexts>,
  context: FormContext,
): { texts: FieldTexts; errors: Partial<FieldTexts>; result: Workout } {
  const { t, suggestKcal } = context;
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
    ...changeDuration(workout, durationMin),
    title: title.trim() || t('workouts.defaultTitle'),
    date,
    kcalBurned: kcal.value,
    notes: notes.trim() || null,
  };
  const start = evaluateStart(workout, result, edits.startTime, context);
  const errors = {
    durationMin: duration.error,
    kcalBurned: kcal.error,
    startTime: start.error,
  };

  return {
    texts: {
      title,
      date,
      notes,
      startTime: start.text,
      durationMin: duration.text,
      kcalBurned: kcal.text,
    },
    errors,
    result:
      workout.state === 'done' ? finishWorkout(result, start.value) : result,
  };
}

/**
 * The kcal follow the exercises and the duration until the user types their own.
 * `savedWorkout` is the record that the form edits, whose typed kcal stay.
 */
export function useWorkoutForm(
  workout: Workout,
  savedWorkout?: Workout,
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
    suggestKcal(durationMin) {
      if (workout.state !== 'done') {
        return workout.kcalBurned;
      }
      const afterKcal = estimateKcal({ ...workout, durationMin });
      return savedWorkout
        ? rescaleKcalBurned(savedWorkout.kcalBurned, {
            beforeKcal: estimateKcal(savedWorkout),
            afterKcal,
          })
        : afterKcal;
    },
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
