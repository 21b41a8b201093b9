import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

type Props<Values extends FieldValues, Output> = TextFieldProps & {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
};

export const NUMBER_INPUT_PROPS = {
  inputMode: 'decimal',
  selectTextOnFocus: true,
  maxLength: 12,
} as const;

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  ...fieldProps
}: Props<Values, Output>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
    />
  );
}

export function FormNumberField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactNode {
  return <FormTextField {...NUMBER_INPUT_PROPS} {...props} />;
}
