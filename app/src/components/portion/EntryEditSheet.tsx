import {
  calculateEntryValues,
  type FoodAmount,
  getLoggedFood,
  type MeasuredFood,
  roundNutrients,
} from '@sorrel/domain';
import { isEqual } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditEntries } from '../../hooks/diary/useEditEntries';
import { useAmountInput } from '../../hooks/foods/useAmountInput';

import type { StoredRecord } from '../../storage/RecordStore';
import { IconButton } from '../IconButton';
import { ListCard } from '../layout/ListCard';
import { ListRow } from '../layout/ListRow';
import { NutrientsFormSheet } from '../nutrition/NutrientsFormSheet';
import { AmountSheet } from './AmountSheet';
import { ConfidenceRow } from './ConfidenceRow';
import { EditValuesRow } from './EditValuesRow';
import { DayRow, MealRow } from './LogTargetRows';
import { MoreNutrientsRow } from './MoreNutrientsRow';

type Props = { entry: StoredRecord<'diary_entry'>; onClose: () => void };

/** An entry with an amount keeps the values that its food had when it was logged. */
function MeasuredEntrySheet({
  entry,
  loggedFood,
  onClose,
}: Props & { loggedFood: MeasuredFood }): ReactNode {
  const { t } = useTranslation();
  const { updateEntry, deleteEntries } = useEditEntries();
  const [food, setFood] = useState(loggedFood.food);
  const [meal, setMeal] = useState(entry.meal);
  const [date, setDate] = useState(entry.date);
  const input = useAmountInput(loggedFood);
  const isFoodEdited = !isEqual(food, loggedFood.food);
  const displayedAmount = input.amount ?? loggedFood.amount;

  function handleSubmit(amount: FoodAmount): void {
    const values =
      input.isDirty || isFoodEdited
        ? calculateEntryValues({ food, amount })
        : {};
    if (updateEntry(entry, { ...values, date, meal })) {
      onClose();
    }
  }

  function handleDelete(): void {
    if (deleteEntries([entry], entry.name)) {
      onClose();
    }
  }

  return (
    <AmountSheet
      food={food}
      input={input}
      submitLabel={t('common.save')}
      isDirty={isFoodEdited || meal !== entry.meal || date !== entry.date}
      headerAction={
        <IconButton
          icon="trash-can-outline"
          variant="dangerText"
          label={t('portion.deleteEntry')}
          onPress={handleDelete}
        />
      }
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <ListCard>
        <MealRow meal={meal} onSelect={setMeal} />
        <DayRow date={date} onSelect={setDate} />
        {entry.aiConfidence !== null && (
          <ConfidenceRow confidence={entry.aiConfidence} />
        )}
        <MoreNutrientsRow food={food} amount={displayedAmount} />
        <EditValuesRow
          food={food}
          amount={displayedAmount}
          onChange={setFood}
        />
      </ListCard>
    </AmountSheet>
  );
}

/** For quick-add and imported entries, which have values but no amount. */
function UnmeasuredEntrySheet({ entry, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const { updateEntry, deleteEntries } = useEditEntries();
  const [meal, setMeal] = useState(entry.meal);
  const [date, setDate] = useState(entry.date);

  function handleDelete(): void {
    if (deleteEntries([entry], entry.name)) {
      onClose();
    }
  }

  return (
    <NutrientsFormSheet
      title={t('portion.editEntry')}
      submitLabel={t('common.save')}
      amount={null}
      initialValues={entry}
      isDirty={meal !== entry.meal || date !== entry.date}
      onSubmit={values =>
        updateEntry(entry, {
          name: values.name,
          ...roundNutrients(values),
          date,
          meal,
        })
      }
      onClose={onClose}
    >
      <ListCard>
        <MealRow meal={meal} onSelect={setMeal} />
        <DayRow date={date} onSelect={setDate} />
        <ListRow
          title={t('portion.deleteEntry')}
          titleColor="danger"
          hasChevron={false}
          onPress={handleDelete}
        />
      </ListCard>
    </NutrientsFormSheet>
  );
}

export function EntryEditSheet(props: Props): ReactNode {
  const loggedFood = getLoggedFood(props.entry);
  return loggedFood ? (
    <MeasuredEntrySheet {...props} loggedFood={loggedFood} />
  ) : (
    <UnmeasuredEntrySheet {...props} />
  );
}
