import {
  createEntryContent,
  type Food,
  type MeasuredFood,
} from '@sorrel/domain';
import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useAddEntries } from '../../hooks/diary/useAddEntries';
import type { StoredRecord } from '../../storage/RecordStore';
import type { LogTarget } from '../../types/routes/main.type';
import { AddFoodButton } from '../food/AddFoodButton';
import { FoodRow } from '../food/FoodRow';

type Props = {
  measuredFood: MeasuredFood;
  target: LogTarget;
  /** Only this food's entries, so that logging another food does not re-render the row. */
  addedEntries: StoredRecord<'diary_entry'>[];
  hasEnergyDensity: boolean;
  onSelect: (food: Food) => void;
};

function LogFoodRowContent({
  measuredFood,
  target,
  addedEntries,
  hasEnergyDensity,
  onSelect,
}: Props): ReactNode {
  const addEntries = useAddEntries();
  const { food, amount } = measuredFood;
  return (
    <FoodRow
      food={food}
      amount={amount}
      hasEnergyDensity={hasEnergyDensity}
      onPress={() => onSelect(food)}
      trailing={
        <AddFoodButton
          food={food}
          entries={addedEntries}
          onAdd={() =>
            addEntries([{ ...createEntryContent(measuredFood), ...target }])
          }
        />
      }
    />
  );
}

export const LogFoodRow = memo(LogFoodRowContent, isEqual);
