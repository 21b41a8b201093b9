import {
  calculateRemainingCarbsG,
  resizeTargets,
  TARGET_KCAL_RANGE,
  TARGET_MACRO_G_RANGE,
  TARGET_WATER_ML_RANGE,
  type Targets,
} from '@sorrel/domain';
import { isEqual, mapValues } from 'es-toolkit';
import { useState } from 'react';
import { z } from 'zod';
import { useNumberFields } from '../useNumberFields';

type FieldName = Exclude<keyof Targets, 'adjustForActivity'>;
type FieldProps = {
  value: string;
  unitLabel: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
};

export type TargetsDraft = {
  /** Undefined while a field is invalid. */
  targets: Targets | undefined;
  isDirty: boolean;
  fieldProps: Record<FieldName, FieldProps>;
  showErrors: () => void;
};

const MACRO_FIELD = { quantity: 'g', range: TARGET_MACRO_G_RANGE } as const;
const FIELD_OPTIONS = {
  kcal: { quantity: 'energy', range: TARGET_KCAL_RANGE },
  proteinG: MACRO_FIELD,
  carbsG: MACRO_FIELD,
  fatG: MACRO_FIELD,
  waterMl: { quantity: 'volume', range: TARGET_WATER_ML_RANGE },
} as const;

/** Until the user edits it, a macro follows the energy field, and carbs also offset protein and fat. */
export function useTargetsDraft(initialTargets: Targets): TargetsDraft {
  const [editedTexts, setEditedTexts] = useState<
    Partial<Record<FieldName, string>>
  >({});
  const [areErrorsShown, setAreErrorsShown] = useState(false);
  const fields = useNumberFields(
    mapValues(FIELD_OPTIONS, (options, name) => ({
      ...options,
      isInteger: true,
      initialValue: initialTargets[name],
    })),
  );

  const initialTexts = mapValues(fields, field => field.initialText);
  const editedValues = mapValues(
    fields,
    ({ schema }, name) => schema.safeParse(editedTexts[name]).data,
  );
  const resizedTargets = resizeTargets(
    initialTargets,
    editedValues.kcal ?? initialTargets.kcal,
  );
  const texts = {
    ...initialTexts,
    proteinG: String(resizedTargets.proteinG),
    carbsG: String(calculateRemainingCarbsG(resizedTargets, editedValues)),
    fatG: String(resizedTargets.fatG),
    ...editedTexts,
  };
  const { data: values, error } = z
    .object(mapValues(fields, field => field.schema))
    .safeParse(texts);
  const issues = areErrorsShown ? error?.issues : undefined;

  return {
    targets: values && { ...initialTargets, ...values },
    isDirty: !isEqual(texts, initialTexts),
    fieldProps: mapValues(fields, ({ unitLabel }, name) => ({
      value: texts[name],
      unitLabel,
      error: issues?.find(({ path }) => path[0] === name)?.message,
      onChangeText: (text: string) =>
        setEditedTexts({ ...editedTexts, [name]: text }),
    })),
    showErrors: () => setAreErrorsShown(true),
  };
}
