import {
  calculateMeasuredNutrients,
  type DraftItem,
  getConfidenceLevel,
  swapDraftFood,
} from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { FONT_FAMILIES } from '../../constants/typography';
import { useFormat } from '../../context/FormatContext';
import { useTheme } from '../../context/ThemeContext';
import type { DraftAmountInput } from '../../hooks/photoScan/useDraftItems';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { ConfidenceBadge } from '../food/ConfidenceBadge';
import { FoodTile } from '../food/FoodTile';
import { FieldError } from '../forms/FieldError';
import { NUMBER_INPUT_PROPS } from '../forms/FormTextField';
import { TextField } from '../forms/TextField';
import { Column, Row } from '../layout/Stack';
import { MacroLine } from '../nutrition/MacroLine';
import { Touchable } from '../Touchable';
import { CandidateChips } from './CandidateChips';

type Props = {
  item: DraftItem;
  amountInput: DraftAmountInput;
  onChange: (item: DraftItem) => void;
  onEdit: () => void;
};

const AMOUNT_FIELD_BASE_WIDTH = 56;
const DIGIT_WIDTH = 10;

function ItemText({ item }: Pick<Props, 'item'>): ReactNode {
  const { formatQuantity } = useFormat();
  const { confidence } = item;
  const { name } = item.food;
  const nutrients = calculateMeasuredNutrients(item);
  return (
    <Column flex={1} gap={1}>
      <Row isWrapping gap={0}>
        <AppText variant="label" numberOfLines={3} style={styles.name}>
          {name}
        </AppText>
        {confidence !== null && <ConfidenceBadge confidence={confidence} />}
      </Row>
      <MacroLine
        nutrients={nutrients}
        prefix={formatQuantity('energy', nutrients.kcal)}
      />
    </Column>
  );
}

function AmountField({
  item,
  amountInput: { value, onChangeText },
}: Pick<Props, 'item' | 'amountInput'>): ReactNode {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const digitCount = Math.max(3, value.length);
  return (
    <TextField
      {...NUMBER_INPUT_PROPS}
      value={value}
      onChangeText={onChangeText}
      maxLength={7}
      unitLabel={t(`common.units.${item.food.unit}`)}
      label={t('photoScan.review.amountOf', { name: item.food.name })}
      isLabelHidden
      containerStyle={{
        width: (AMOUNT_FIELD_BASE_WIDTH + digitCount * DIGIT_WIDTH) * fontScale,
      }}
      style={styles.amount}
    />
  );
}

export function DraftItemCard({
  item,
  amountInput,
  onChange,
  onEdit,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { confidence } = item;
  const isLow = confidence !== null && getConfidenceLevel(confidence) === 'low';

  return (
    <Card
      style={[
        styles.card,
        isLow && {
          backgroundColor: colors.warningSurface,
          borderColor: colors.carbsGraphic,
        },
      ]}
    >
      <Row>
        <Touchable
          accessibilityHint={t('photoScan.review.editHint')}
          onPress={() => onEdit()}
          style={styles.summary}
        >
          <FoodTile
            food={item.food}
            backgroundColor={isLow ? 'warningContainer' : undefined}
          />
          <ItemText item={item} />
        </Touchable>
        <AmountField item={item} amountInput={amountInput} />
      </Row>
      <FieldError message={amountInput.error} />
      {isLow && (
        <>
          <AppText variant="small" color="warning">
            {t('photoScan.review.unsure')}
          </AppText>
          <CandidateChips
            item={item}
            onSelect={candidate => onChange(swapDraftFood(item, candidate))}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8, paddingHorizontal: 12, paddingVertical: 10 },
  summary: {
    flex: 1,
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  name: { flexShrink: 1, marginRight: 5 },
  amount: { fontFamily: FONT_FAMILIES.semibold, textAlign: 'right' },
});
