import { type DraftItem, MACROS, MAX_NAME_LENGTH } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type DraftItemForm,
  useDraftItemForm,
} from '../../hooks/photoScan/useDraftItemForm';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FoodSourceBadge } from '../food/FoodSourceBadge';
import { FormTextField, NUMBER_INPUT_PROPS } from '../forms/FormTextField';
import { TextField } from '../forms/TextField';
import { Column, Row } from '../layout/Stack';
import { NutrientFields } from '../nutrition/NutrientFields';
import { Sheet } from '../overlays/Sheet';
import { CandidateChips } from './CandidateChips';

type Props = {
  initialItem: DraftItem;
  onSave: (item: DraftItem) => void;
  onRemove: () => void;
  onClose: () => void;
};

function ValueFields({
  form,
  baseItem,
  changeAmount,
}: DraftItemForm): ReactNode {
  const { t } = useTranslation();
  const {
    field: { value },
    fieldState,
  } = useController({ control: form.control, name: 'amount' });
  return (
    <FormProvider {...form}>
      <Row align="flex-start">
        <TextField
          {...NUMBER_INPUT_PROPS}
          label={t('portion.amount')}
          unitLabel={t(`common.units.${baseItem.unit}`)}
          value={value}
          error={fieldState.error?.message}
          onChangeText={changeAmount}
          containerStyle={styles.fill}
        />
        <Column flex={1}>
          <NutrientFields names={['kcal']} />
        </Column>
      </Row>
      <NutrientFields names={MACROS} placeholder="0" />
    </FormProvider>
  );
}

function ValueSource({ food }: Pick<DraftItem, 'food'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Row>
      {food && <FoodSourceBadge food={food} />}
      <AppText variant="caption" color="textMuted" style={styles.fill}>
        {food
          ? t('photoScan.item.valuesOf', { name: food.name })
          : t('photoScan.item.estimated')}
      </AppText>
    </Row>
  );
}

export function DraftItemSheet({
  initialItem,
  onSave,
  onRemove,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const itemForm = useDraftItemForm(initialItem);
  const { form, baseItem, swapFood } = itemForm;

  return (
    <Sheet
      title={t('photoScan.item.title')}
      isDirty={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Row>
          <Button
            label={t('photoScan.item.remove')}
            variant="dangerText"
            onPress={onRemove}
          />
          <Button
            label={t('common.done')}
            style={styles.fill}
            onPress={form.handleSubmit(onSave)}
          />
        </Row>
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('portion.name')}
        maxLength={MAX_NAME_LENGTH}
      />
      <CandidateChips item={baseItem} onSelect={swapFood} />
      <ValueFields {...itemForm} />
      <ValueSource food={baseItem.food} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
