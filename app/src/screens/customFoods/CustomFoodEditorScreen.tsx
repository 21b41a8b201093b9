import { convertCustomFood, type Food, getFoodKind } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { Button } from '../../components/Button';
import { IdentityFields } from '../../components/customFoods/IdentityFields';
import { LabelFields } from '../../components/customFoods/LabelFields';
import { PortionFields } from '../../components/customFoods/PortionFields';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { SectionHeader } from '../../components/layout/SectionHeader';
import { Notice } from '../../components/states/Notice';
import { useCustomFoodForm } from '../../hooks/foods/useCustomFoodForm';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useRecord } from '../../hooks/useRecords';
import { useWriteRecords } from '../../hooks/useWriteRecords';
import type { MainScreenProps } from '../../types/routes/main.type';

function getEditorMode(food?: Food): 'create' | 'edit' | 'correct' {
  if (!food) {
    return 'create';
  }
  return getFoodKind(food) === 'user' ? 'edit' : 'correct';
}

function DeleteFoodButton({
  food: { id, name },
  onDeleted,
}: {
  food: Pick<Food, 'id' | 'name'>;
  onDeleted: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();

  function deleteFood(): void {
    const undoMessage = t('diary.deleted', { name });
    if (
      writeRecords([{ type: 'custom_food', id, data: null }], { undoMessage })
    ) {
      onDeleted();
    }
  }

  return (
    <Button
      label={t('customFoods.delete')}
      icon="trash-can-outline"
      variant="dangerText"
      onPress={deleteFood}
    />
  );
}

export function CustomFoodEditorScreen({
  navigation,
  route,
}: MainScreenProps<'CustomFoodEditor'>): ReactNode {
  const { target, food, barcode } = route.params;
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  const mode = getEditorMode(food);
  const [id] = useState(() =>
    food && mode === 'edit' ? food.id : createUuid(),
  );
  const storedFood = useRecord('custom_food', id);
  const { form, changeBasis } = useCustomFoodForm(
    route.params,
    storedFood?.isPerServing,
  );
  const { isDirty } = form.formState;
  const leaveScreen = useLeaveGuard(isDirty);

  const saveFood = form.handleSubmit(values => {
    const data = {
      ...values,
      correctedFoodId:
        (mode === 'correct' ? food?.id : storedFood?.correctedFoodId) ?? null,
    };
    // Saving is also how a rejected food is sent again.
    if (food && !isDirty && storedFood?.syncState !== 'conflict') {
      leaveScreen();
    } else if (writeRecords([{ type: 'custom_food', id, data }])) {
      const selectedFood = convertCustomFood(id, data);
      leaveScreen(() =>
        navigation.popTo('LogFood', {
          ...target,
          selectedFood,
          origin: barcode ? 'barcode' : 'search',
        }),
      );
    }
  });

  return (
    <Screen
      header={
        <ScreenHeader title={t(`customFoods.titles.${mode}`)}>
          <Button label={t('common.save')} isCompact onPress={saveFood} />
        </ScreenHeader>
      }
    >
      {mode !== 'create' && (
        <Notice
          tone="info"
          icon="information-outline"
          message={t(`customFoods.help.${mode}`)}
        />
      )}
      <FormProvider {...form}>
        <IdentityFields />
        <SectionHeader title={t('customFoods.nutrition')} />
        <LabelFields onChangeBasis={changeBasis} />
        <PortionFields />
      </FormProvider>
      {storedFood && mode === 'edit' && (
        <DeleteFoodButton food={storedFood} onDeleted={() => leaveScreen()} />
      )}
    </Screen>
  );
}
