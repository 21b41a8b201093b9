import {
  calculateMeasuredNutrients,
  type Food,
  type FoodAmount,
  getTotalAmount,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { PAGE_PADDING } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { joinDetails } from '../../helpers/joinDetails.helper';
import type { AmountInput } from '../../hooks/foods/useAmountInput';
import { useFoodFormat } from '../../hooks/foods/useFoodFormat';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { FoodSourceBadge } from '../food/FoodSourceBadge';
import { FoodTile } from '../food/FoodTile';
import { Chip } from '../forms/Chip';
import { Stepper } from '../forms/Stepper';
import { Column, Row } from '../layout/Stack';
import { NutrientsCard } from '../nutrition/NutrientsCard';
import { Sheet } from '../overlays/Sheet';

type Props = {
  food: Food;
  input: AmountInput;
  submitLabel: string;
  /** Set when the user has changed something in `children`. */
  isDirty?: boolean;
  autoFocus?: boolean;
  headerAction?: ReactNode;
  onSubmit: (amount: FoodAmount) => void;
  onClose: () => void;
  children?: ReactNode;
};

function FoodHeader({
  food,
  children,
}: Pick<Props, 'food' | 'children'>): ReactNode {
  const { t } = useTranslation();
  const { formatEnergyDensity } = useFoodFormat();
  return (
    <Row gap={10}>
      <FoodTile food={food} size={56} />
      <Column flex={1} gap={2}>
        <AppText
          role="heading"
          variant={food.name.length > 24 ? 'section' : 'heading'}
          numberOfLines={3}
        >
          {food.name || t('diary.unnamedFood')}
        </AppText>
        <Row gap={5}>
          <FoodSourceBadge food={food} />
          <Column flex={1}>
            <AppText variant="caption" color="textMuted" numberOfLines={2}>
              {joinDetails(food.brand, formatEnergyDensity(food))}
            </AppText>
          </Column>
        </Row>
      </Column>
      {children}
    </Row>
  );
}

function PortionChips({
  food,
  input,
}: Pick<Props, 'food' | 'input'>): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.chipScroller}
      contentContainerStyle={styles.chips}
    >
      <Chip
        label={t(`portion.unitNames.${food.unit}`)}
        isSelected={input.portion === null}
        onPress={() => input.selectPortion(null)}
      />
      {input.portions.map(portion => (
        <Chip
          key={portion.name}
          label={portion.name}
          isSelected={portion.name === input.portion?.name}
          onPress={() => input.selectPortion(portion)}
        />
      ))}
    </ScrollView>
  );
}

/** Asks how much of a food, and shows that amount's values while it is typed. */
export function AmountSheet({
  food,
  input,
  submitLabel,
  isDirty,
  autoFocus,
  headerAction,
  onSubmit,
  onClose,
  children,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity, getDisplay } = useFormat();
  const { formatPortionName } = useFoodFormat();
  const { amount, portion } = input;
  const submitAmount = (): void => {
    if (amount) {
      onSubmit(amount);
    }
  };
  const unitLabels = portion
    ? [
        formatPortionName(portion.name, amount?.count ?? 1),
        amount && formatQuantity(food.unit, getTotalAmount(amount)),
      ]
    : [getDisplay(food.unit).unitLabel];

  return (
    <Sheet
      title={food.name}
      isDirty={isDirty || input.isDirty}
      onClose={onClose}
      header={<FoodHeader food={food}>{headerAction}</FoodHeader>}
      footer={
        <Button
          label={submitLabel}
          isDisabled={!amount}
          onPress={submitAmount}
        />
      }
    >
      <NutrientsCard
        nutrients={amount && calculateMeasuredNutrients({ food, amount })}
      />
      <Stepper
        label={t('portion.amount')}
        text={input.text}
        unitLabel={joinDetails(...unitLabels)}
        error={input.error}
        autoFocus={autoFocus}
        onChangeText={input.setText}
        onStep={input.stepCount}
        onSubmitEditing={submitAmount}
      />
      {input.portions.length > 0 && <PortionChips food={food} input={input} />}
      {children}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chipScroller: { marginHorizontal: -PAGE_PADDING, marginVertical: -6 },
  chips: { gap: 8, paddingHorizontal: PAGE_PADDING, paddingVertical: 6 },
});
