import { zodResolver } from '@hookform/resolvers/zod';
import {
  convertCustomFood,
  type Food,
  formatBarcode,
  getFoodKind,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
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
import { useFormat } from '../../context/FormatContext';
import {
  convertNutrientTexts,
  createCustomFoodSchema,
  type CustomFoodTexts,
  type CustomFoodValues,
  getInitialFoodTexts,
  type LabelBasis,
} from '../../helpers/customFoodForm.helper';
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

export function CustomFoodEditorScreen({
  navigation,
  route,
}: MainScreenProps<'CustomFoodEditor'>): ReactNode {
  const { target, food, name, barcode } = route.params;
  const { t } = useTranslation();
  const context = { food, formatter: useFormat(), t };
  const writeRecords = useWriteRecords();
  const mode = getEditorMode(food);
  const [id] = useState(() =>
    food && mode === 'edit' ? food.id : createUuid(),
  );
  const storedFood = useRecord('custom_food', id);
  const form = useForm<CustomFoodTexts, unknown, CustomFoodValues>({
    defaultValues: {
      ...getInitialFoodTexts(context, storedFood?.isPerServing),
      ...(name && { name }),
      ...(barcode && { barcode: formatBarcode(barcode) }),
    },
    resolver: (texts, ...options) =>
      zodResolver(createCustomFoodSchema(texts, context))(texts, ...options),
  });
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

  function changeBasis(changes: Partial<LabelBasis>): void {
    const texts = form.getValues();
    form.reset(
      {
        ...texts,
        ...changes,
        nutrients: convertNutrientTexts(texts, changes, context),
      },
      { keepDefaultValues: true },
    );
  }

  function deleteFood(): void {
    if (
      writeRecords([{ type: 'custom_food', id, data: null }], {
        undoMessage: t('diary.deleted', { name: food?.name }),
      })
    ) {
      leaveScreen();
    }
  }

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
      {mode === 'edit' && (
        <Button
          label={t('customFoods.delete')}
          icon="trash-can-outline"
          variant="dangerText"
          onPress={deleteFood}
        />
      )}
    </Screen>
  );
}
