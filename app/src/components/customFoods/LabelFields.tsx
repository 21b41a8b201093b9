import { MACROS, unitsSchema } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/layout';
import type { CustomFoodTexts } from '../../helpers/customFoodForm.helper';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FormNumberField } from '../forms/FormTextField';
import { SegmentedControl } from '../forms/SegmentedControl';
import { Column, Row } from '../layout/Stack';
import { NutrientFields } from '../nutrition/NutrientFields';

const FOOD_UNITS = ['g', 'ml'] as const;
const BASIS_CHOICES = ['g', 'ml', 'serving'] as const;

/** The fields that copy a product's nutrition label. */
export function LabelFields(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<CustomFoodTexts>();
  const { field: unit } = useController({ control, name: 'unit' });
  const { field: basis } = useController({ control, name: 'basis' });
  const { field: energyUnit } = useController({ control, name: 'energyUnit' });
  const isPerServing = basis.value === 'perServing';

  function selectBasis(choice: (typeof BASIS_CHOICES)[number]): void {
    basis.onChange(choice === 'serving' ? 'perServing' : 'per100');
    if (choice !== 'serving') {
      unit.onChange(choice);
    }
  }

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('customFoods.basis')}
        values={BASIS_CHOICES}
        selectedValue={isPerServing ? 'serving' : unit.value}
        getLabel={choice => t(`customFoods.bases.${choice}`)}
        onSelect={selectBasis}
      />
      <Row align="flex-start">
        <Column flex={1}>
          <FormNumberField
            control={control}
            name="serving"
            label={t(
              isPerServing
                ? 'customFoods.serving'
                : 'customFoods.optionalServing',
            )}
            unitLabel={t(`common.units.${unit.value}`)}
          />
        </Column>
        {isPerServing && (
          <SegmentedControl
            label={t('customFoods.servingUnit')}
            values={FOOD_UNITS}
            selectedValue={unit.value}
            getLabel={value => t(`common.units.${value}`)}
            onSelect={unit.onChange}
            style={styles.unitControl}
          />
        )}
      </Row>
      <Row align="flex-start">
        <Column flex={1}>
          <NutrientFields
            names={['kcal']}
            unitLabel={t(`common.units.${energyUnit.value}`)}
          />
        </Column>
        <SegmentedControl
          label={t('customFoods.energyUnit')}
          values={unitsSchema.shape.energy.options}
          selectedValue={energyUnit.value}
          getLabel={value => t(`common.units.${value}`)}
          onSelect={energyUnit.onChange}
          style={styles.unitControl}
        />
      </Row>
      <NutrientFields names={MACROS} placeholder="0" />
      <NutrientFields
        names={['sugars', 'saturatedFat']}
        placeholder={t('diary.nutrients.unknown')}
      />
      <NutrientFields
        names={['fiber', 'salt']}
        placeholder={t('diary.nutrients.unknown')}
      />
      <AppText variant="caption" color="textMuted">
        {t('customFoods.carbsHelp')}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: GAP },
  unitControl: { width: 116, marginTop: 25 },
});
