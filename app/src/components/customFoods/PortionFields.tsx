import { MAX_NAME_LENGTH, MAX_PORTION_COUNT } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useFieldArray, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { CustomFoodTexts } from '../../helpers/customFoodForm.helper';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FormNumberField, FormTextField } from '../forms/FormTextField';
import { IconButton } from '../IconButton';
import { SectionHeader } from '../layout/SectionHeader';
import { Column, Row } from '../layout/Stack';

export function PortionFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<CustomFoodTexts>();
  const { fields, append, remove } = useFieldArray({
    control,
    name: 'portions',
  });
  const unit = useWatch({ control, name: 'unit' });
  return (
    <>
      <SectionHeader title={t('customFoods.portions.title')}>
        <Button
          label={t('common.add')}
          accessibilityLabel={t('customFoods.portions.add')}
          variant="text"
          isCompact
          isDisabled={fields.length >= MAX_PORTION_COUNT}
          onPress={() => append({ name: '', amount: '' })}
        />
      </SectionHeader>
      {fields.length === 0 && (
        <AppText variant="small" color="textMuted">
          {t('customFoods.portions.help')}
        </AppText>
      )}
      {fields.map((field, index) => (
        <Row key={field.id} align="flex-start">
          <Column flex={3}>
            <FormTextField
              control={control}
              name={`portions.${index}.name`}
              label={t('customFoods.portions.name')}
              placeholder={t('customFoods.portions.nameExample')}
              isLabelHidden
              autoCapitalize="none"
              maxLength={MAX_NAME_LENGTH}
            />
          </Column>
          <Column flex={2}>
            <FormNumberField
              control={control}
              name={`portions.${index}.amount`}
              label={t('customFoods.portions.size')}
              isLabelHidden
              unitLabel={t(`common.units.${unit}`)}
            />
          </Column>
          <IconButton
            icon="close"
            variant="plain"
            size={48}
            label={t('customFoods.portions.remove')}
            onPress={() => remove(index)}
          />
        </Row>
      ))}
    </>
  );
}
