import { zodResolver } from '@hookform/resolvers/zod';
import { MACROS, MAX_NAME_LENGTH, type Nutrients } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useFormat } from '../../context/FormatContext';
import { createNutrientFields } from '../../helpers/nutrientFields.helper';
import { Button } from '../Button';
import { FormTextField } from '../forms/FormTextField';
import { Sheet } from '../overlays/Sheet';
import { NutrientFields } from './NutrientFields';

export type NamedNutrients = Nutrients & { name: string | null };

type Props = {
  title: string;
  submitLabel: string;
  /** The g or ml that the values are for, if known. */
  amount: number | null;
  initialValues?: NamedNutrients;
  isNameRequired?: boolean;
  /** Set when the user has changed something in `children`. */
  isDirty?: boolean;
  /** Returns whether the values were accepted, which closes the sheet. */
  onSubmit: (values: NamedNutrients) => boolean;
  onClose: () => void;
  children?: ReactNode;
};

/** Asks for a name, the energy and the macros. */
export function NutrientsFormSheet({
  title,
  submitLabel,
  amount,
  initialValues,
  isNameRequired,
  isDirty,
  onSubmit,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const fields = createNutrientFields(
    { amount, initialValues },
    useFormat(),
    t,
  );
  const form = useForm({
    defaultValues: {
      name: initialValues?.name ?? '',
      nutrients: fields.initialTexts,
    },
    resolver: zodResolver(
      z.object({
        name: z
          .string()
          .trim()
          .min(isNameRequired ? 1 : 0, t('common.validation.name')),
        nutrients: fields.schema,
      }),
    ),
  });

  const submitForm = form.handleSubmit(
    ({ name, nutrients: { kcal, protein, carbs, fat } }) => {
      if (onSubmit({ name: name || null, kcal, protein, carbs, fat })) {
        onClose();
      }
    },
  );

  const nameField = (
    <FormTextField
      control={form.control}
      name="name"
      label={t(isNameRequired ? 'portion.name' : 'portion.optionalName')}
      maxLength={MAX_NAME_LENGTH}
      autoFocus={isNameRequired && !initialValues}
    />
  );

  return (
    <Sheet
      title={title}
      isDirty={isDirty || form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label={submitLabel}
          isLoading={form.formState.isSubmitting}
          onPress={submitForm}
        />
      }
    >
      {isNameRequired && nameField}
      <FormProvider {...form}>
        <NutrientFields
          names={['kcal']}
          autoFocus={!isNameRequired && !initialValues}
          onSubmitEditing={submitForm}
        />
        <NutrientFields names={MACROS} placeholder="0" />
      </FormProvider>
      {!isNameRequired && nameField}
      {children}
    </Sheet>
  );
}
