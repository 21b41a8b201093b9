import { mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../context/FormatContext';
import {
  createNumberField,
  type NumberField,
  type NumberFieldOptions,
} from '../helpers/numberField.helper';

/** Declares a form's numeric fields in the user's units and locale. */
export function useNumberFields<Name extends string>(
  optionsByName: Record<Name, NumberFieldOptions>,
): Record<Name, NumberField> {
  const { t } = useTranslation();
  const formatter = useFormat();
  return mapValues(optionsByName, options =>
    createNumberField(options, formatter, t),
  );
}
