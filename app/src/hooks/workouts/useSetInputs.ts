import {
  listLinkedSetIndexes,
  patchSets,
  SET_FIELD_RANGES,
  type SetField,
  type WorkoutSet,
} from '@sorrel/domain';
import { secondsInMinute } from 'date-fns/constants';
import { useEffect, useId, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useExerciseEditor } from '../../context/ExerciseEditorContext';
import { useFormat } from '../../context/FormatContext';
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

  function formatColumn(column: SetColumn): string {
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

  function changeText(column: SetColumn, text: string): void {
    const { field, ...options } = COLUMN_OPTIONS[column];
    // Fixed at the first keystroke, so that typing 105 does not capture a following set of 10.
    const linkedIndexes =
      edits[column]?.linkedIndexes ??
      listLinkedSetIndexes(getSets(exerciseIndex), setIndex, field);
    const result = createNumberField(
      options,
      formatter,
      t,
    ).optionalSchema.safeParse(text);
    setEdits({
      ...edits,
      [column]: {
        text,
        linkedIndexes,
        error: result.error?.issues[0]?.message,
      },
    });
    if (result.success) {
      const value =
        result.data && column === 'minutes'
          ? Math.round(result.data * secondsInMinute)
          : result.data;
      updateSets(exerciseIndex, sets =>
        patchSets(sets, linkedIndexes, { [field]: value }),
      );
    }
  }

  return {
    error,
    getInputProps: column => ({
      value: edits[column]?.text ?? formatColumn(column),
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
