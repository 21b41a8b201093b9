import { MACROS, unitsSchema } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/layout';
import type {
  CustomFoodTexts,
  LabelBasis,
} from '../../helpers/customFoodForm.helper';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { FormNumberField } from '../forms/FormTextField';
import { SegmentedControl } from '../forms/SegmentedControl';
import { Column, Row } from '../layout/Stack';
import { NutrientFields } from '../nutrition/NutrientFields';

type Props = { onChangeBasis: (changes: Partial<LabelBasis>) => void };

const FOOD_UNITS = ['g', 'ml'] as const;
const BASIS_CHOICES = ['g', 'ml', 'serving'] as const;

function BasisFields({ onChangeBasis }: Props): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<CustomFoodTexts>();
  const [unit, isPerServing] = useWatch({
    control,
    name: ['unit', 'isPerServing'],
  });

  return (
    <>
      <SegmentedControl
        label={t('customFoods.basis')}
        values={BASIS_CHOICES}
        selectedValue={isPerServing ? 'serving' : unit}
        getLabel={choice => t(`customFoods.bases.${choice}`)}
        onSelect={choice =>
          onChangeBasis(
            choice === 'serving'
              ? { isPerServing: true }
              : { isPerServing: false, unit: choice },
          )
        }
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
            unitLabel={t(`common.units.${unit}`)}
          />
        </Column>
        {isPerServing && (
          <SegmentedControl
            label={t('customFoods.servingUnit')}
            values={FOOD_UNITS}
            selectedValue={unit}
            getLabel={value => t(`common.units.${value}`)}
            onSelect={value => onChangeBasis({ unit: value })}
            style={styles.unitControl}
          />
        )}
      </Row>
    </>
  );
}

/** The fields that copy a product's nutrition label. */
export function LabelFields({ onChangeBasis }: Props): ReactNode {
  const { t } = useTranslation();
  const energyUnit = useWatch<CustomFoodTexts, 'energyUnit'>({
    name: 'energyUnit',
  });

  return (
    <Card style={styles.card}>
      <BasisFields onChangeBasis={onChangeBasis} />
      <Row align="flex-start">
        <Column flex={1}>
          <NutrientFields
            names={['kcal']}
            unitLabel={t(`common.units.${energyUnit}`)}
          />
        </Column>
        <SegmentedControl
          label={t('customFoods.energyUnit')}
          values={unitsSchema.shape.energy.options}
          selectedValue={energyUnit}
          getLabel={value => t(`common.units.${value}`)}
          onSelect={value => onChangeBasis({ energyUnit: value })}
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
