import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import type {
  NutrientName,
  NutrientTexts,
} from '../../helpers/nutrientFields.helper';
import { FormNumberField } from '../forms/FormTextField';
import type { TextFieldProps } from '../forms/TextField';
import { Column, Row } from '../layout/Stack';

type Props = Pick<
  TextFieldProps,
  'autoFocus' | 'onSubmitEditing' | 'placeholder' | 'unitLabel'
> & {
  names: readonly NutrientName[];
};

/** One row of the enclosing form's `nutrients` fields; see `createNutrientFields`. */
export function NutrientFields({ names, ...fieldProps }: Props): ReactNode {
  const { t } = useTranslation();
  const { getDisplay } = useFormat();
  const { control } = useFormContext<{ nutrients: NutrientTexts }>();
  return (
    <Row align="flex-start">
      {names.map(name => (
        <Column key={name} flex={1}>
          <FormNumberField
            control={control}
            name={`nutrients.${name}`}
            label={t(`common.nutrients.${name === 'kcal' ? 'energy' : name}`)}
            unitLabel={getDisplay(name === 'kcal' ? 'energy' : 'g').unitLabel}
            {...fieldProps}
          />
        </Column>
      ))}
    </Row>
  );
}
