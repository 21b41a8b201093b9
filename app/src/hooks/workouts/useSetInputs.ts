import {
  listLinkedSetIndexes,
  patchSets,
  SET_FIELD_RANGES,
  type SetField,
  type WorkoutSet,
} from '@sorrel/domain';
import { secondsInMinute } from 'date-fns/constants';
import type { TFunction } from 'i18next';
import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ZodSafeParseResult } from 'zod';
import { useExerciseEditor } from '../../context/ExerciseEditorContext';
import { type Formatter, useFormat } from '../../context/FormatContext';
import {
  createNumberField,
  type NumberFieldOptions,
} from '../../helpers/numberField.helper';

/** A set's input. `minutes` is the `seconds` field of a continuous exercise. */
export type SetColumn = SetField | 'minutes';

type ColumnEdit = { text: string; error?: string; linkedIndexes: number[] };

type SetInputs = {
  error?: string;
  getInputProps: (column: SetColumn) => {
    value: string;
    isInvalid: boolean;
    onChangeText: (text: string) => void;
    onBlur: () => void;
  };
};

const COLUMN_OPTIONS: Record<
  SetColumn,
  NumberFieldOptions & { field: SetField }
> = {
  loadKg: { field: 'loadKg', quantity: 'load', range: SET_FIELD_RANGES.loadKg },
  reps: {
    field: 'reps',
    quantity: 'count',
    range: SET_FIELD_RANGES.reps,
    isInteger: true,
  },
  seconds: {
    field: 'seconds',
    quantity: 'seconds',
    range: SET_FIELD_RANGES.seconds,
    isInteger: true,
  },
  minutes: {
    field: 'seconds',
    quantity: 'minutes',
    range: { min: 0, max: SET_FIELD_RANGES.seconds.max / secondsInMinute },
  },
};
const INPUT_DECIMAL_COUNT = 2;

function formatColumn(
  column: SetColumn,
  set: WorkoutSet,
  formatter: Formatter,
): string {
  const { field, quantity } = COLUMN_OPTIONS[column];
  const divisor = column === 'minutes' ? secondsInMinute : 1;
  return set[field] === null
    ? ''
    : formatter.formatInput(
        quantity,
        set[field] / divisor,
        INPUT_DECIMAL_COUNT,
      );
}

function parseColumn(
  column: SetColumn,
  text: string,
  formatter: Formatter,
  t: TFunction,
): ZodSafeParseResult<number | null> {
  const { optionalSchema } = createNumberField(
    COLUMN_OPTIONS[column],
    formatter,
    t,
  );
  return optionalSchema
    .transform(value =>
      value && column === 'minutes'
        ? Math.round(value * secondsInMinute)
        : value,
    )
    .safeParse(text);
}

/** Stores each valid keystroke. Invalid text stays in its input, with an error, until it is corrected. */
export function useSetInputs(
  set: WorkoutSet,
  exerciseIndex: number,
  setIndex: number,
): SetInputs {
  const { t } = useTranslation();
  const formatter = useFormat();
  const { getSets, updateSets, invalidRowIds } = useExerciseEditor();
  const rowId = useId();
  const [edits, setEdits] = useState<Partial<Record<SetColumn, ColumnEdit>>>(
    {},
  );
  const error = Object.values(edits).find(edit => edit?.error)?.error;

  useEffect(() => {
    if (error) {
      invalidRowIds.add(rowId);
    }
    return () => void invalidRowIds.delete(rowId);
  }, [error, invalidRowIds, rowId]);

  function changeText(column: SetColumn, text: string): void {
    const { field } = COLUMN_OPTIONS[column];
    // Fixed at the first keystroke, so that typing 105 does not capture a following set of 10.
    const linkedIndexes =
      edits[column]?.linkedIndexes ??
      listLinkedSetIndexes(getSets(exerciseIndex), setIndex, field);
    const result = parseColumn(column, text, formatter, t);
    setEdits({
      ...edits,
      [column]: {
        text,
        linkedIndexes,
        error: result.error?.issues[0]?.message,
      },
    });
    if (result.success) {
      updateSets(exerciseIndex, sets =>
        patchSets(sets, linkedIndexes, { [field]: result.data }),
      );
    }
  }

  return {
    error,
    getInputProps: column => ({
      value: edits[column]?.text ?? formatColumn(column, set, formatter),
      isInvalid: Boolean(edits[column]?.error),
      onChangeText: text => changeText(column, text),
      onBlur: () =>
        setEdits(current =>
          current[column]?.error
            ? current
            : { ...current, [column]: undefined },
        ),
    }),
  };
}
