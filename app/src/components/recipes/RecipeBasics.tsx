import { MAX_NAME_LENGTH, RECIPE_SERVINGS_RANGE } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RADII } from '../../constants/layout';
import { useTheme } from '../../context/ThemeContext';
import type { RecipeDraft } from '../../hooks/recipes/useRecipeForm';
import { AppText } from '../AppText';
import { FormTextField } from '../forms/FormTextField';
import { IconButton } from '../IconButton';
import { Column, Row } from '../layout/Stack';
import { ServingNutrientsCard } from './ServingNutrientsCard';

function ServingsControl(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const {
    field: { value: servings, onChange },
  } = useController<RecipeDraft, 'servings'>({ name: 'servings' });
  return (
    <Row
      gap={0}
      style={[
        styles.servings,
        { backgroundColor: colors.surface, borderColor: colors.border },
      ]}
    >
      <IconButton
        icon="minus"
        variant="text"
        size={34}
        label={t('recipes.fewerServings')}
        isDisabled={servings <= RECIPE_SERVINGS_RANGE.min}
        onPress={() => onChange(servings - 1)}
      />
      <AppText aria-live="polite" variant="small" weight="semibold">
        {t('recipes.servings', { count: servings })}
      </AppText>
      <IconButton
        icon="plus"
        variant="text"
        size={34}
        label={t('recipes.moreServings')}
        isDisabled={servings >= RECIPE_SERVINGS_RANGE.max}
        onPress={() => onChange(servings + 1)}
      />
    </Row>
  );
}

export function RecipeBasics(): ReactNode {
  const { t } = useTranslation();
  const { control } = useFormContext<RecipeDraft>();
  const [ingredients, servings] = useWatch({
    control,
    name: ['ingredients', 'servings'],
  });
  return (
    <>
      <Row align="flex-start">
        <Column flex={1}>
          <FormTextField
            control={control}
            name="name"
            label={t('recipes.name')}
            placeholder={t('recipes.name')}
            isLabelHidden
            maxLength={MAX_NAME_LENGTH}
          />
        </Column>
        <ServingsControl />
      </Row>
      <ServingNutrientsCard ingredients={ingredients} servings={servings} />
    </>
  );
}

const styles = StyleSheet.create({
  servings: {
    minHeight: 50,
    paddingHorizontal: 2,
    borderRadius: RADII.field,
    borderWidth: 1,
  },
});
