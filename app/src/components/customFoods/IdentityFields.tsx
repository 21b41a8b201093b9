import { MAX_NAME_LENGTH } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { GAP } from '../../constants/layout';
import type { CustomFoodTexts } from '../../helpers/customFoodForm.helper';
import { FoodTile } from '../food/FoodTile';
import { FormTextField } from '../forms/FormTextField';
import { Column, Row } from '../layout/Stack';

export function IdentityFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<CustomFoodTexts>();
  const name = useWatch({ control, name: 'name' });
  return (
    <>
      <Row gap={GAP} align="flex-start">
        <FoodTile food={{ name }} size={73} />
        <Column flex={1}>
          <FormTextField
            control={control}
            name="name"
            label={t('portion.name')}
            maxLength={MAX_NAME_LENGTH}
          />
        </Column>
      </Row>
      <Row align="flex-start">
        <Column flex={1}>
          <FormTextField
            control={control}
            name="brand"
            label={t('customFoods.brand')}
            placeholder={t('customFoods.optional')}
            maxLength={MAX_NAME_LENGTH}
          />
        </Column>
        <Column flex={1}>
          <FormTextField
            control={control}
            name="barcode"
            label={t('logFood.methods.barcode')}
            placeholder={t('customFoods.optional')}
            inputMode="numeric"
            maxLength={20}
          />
        </Column>
      </Row>
    </>
  );
}
