import {
  type DraftItem,
  editDraftFood,
  type Food,
  swapDraftFood,
} from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAmountInput } from '../../hooks/foods/useAmountInput';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { ListCard } from '../layout/ListCard';
import { AmountSheet } from '../portion/AmountSheet';
import { ConfidenceRow } from '../portion/ConfidenceRow';
import { EditValuesRow } from '../portion/EditValuesRow';
import { CandidateChips } from './CandidateChips';

type Props = {
  initialItem: DraftItem;
  onSave: (item: DraftItem) => void;
  onRemove: () => void;
  onClose: () => void;
};

export function DraftItemSheet({
  initialItem,
  onSave,
  onRemove,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [item, setItem] = useState(initialItem);
  const { food, confidence } = item;
  const input = useAmountInput(item);

  function swapFood(candidate: Food): void {
    setItem(swapDraftFood(item, candidate));
    input.selectPortion(null);
  }

  return (
    <AmountSheet
      food={food}
      input={input}
      submitLabel={t('common.done')}
      isDirty={item !== initialItem}
      headerAction={
        <IconButton
          icon="trash-can-outline"
          variant="dangerText"
          label={t('photoScan.item.remove')}
          onPress={onRemove}
        />
      }
      onSubmit={amount => onSave({ ...item, amount })}
      onClose={onClose}
    >
      <ListCard>
        {confidence !== null && <ConfidenceRow confidence={confidence} />}
        <EditValuesRow
          food={food}
          amount={input.amount ?? item.amount}
          onChange={editedFood => setItem(editDraftFood(item, editedFood))}
        />
      </ListCard>
      <AppText variant="small" color="textMuted">
        {food.catalogName
          ? t('photoScan.item.swapMatch', { name: food.catalogName })
          : t('photoScan.item.swap')}
      </AppText>
      <CandidateChips item={item} onSelect={swapFood} />
    </AmountSheet>
  );
}
