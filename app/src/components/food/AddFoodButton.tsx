import { type Food, getEntryFoodId } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StoredRecord } from '../../storage/RecordStore';
import { IconButton } from '../IconButton';
import { EntryEditSheet } from '../portion/EntryEditSheet';

type Props = {
  food: Food;
  /** The entries of the meal that is being logged. */
  entries: StoredRecord<'diary_entry'>[];
  onAdd: () => void;
};

/** Logs a food with one tap. It then turns into a check mark that opens the entry, so a double tap saves once. */
export function AddFoodButton({ food, entries, onAdd }: Props): ReactNode {
  const { t } = useTranslation();
  const [editedEntry, setEditedEntry] =
    useState<StoredRecord<'diary_entry'> | null>(null);
  const addedEntry = entries
    .filter(entry => getEntryFoodId(entry) === food.id)
    .at(-1);
  return (
    <>
      {addedEntry ? (
        <IconButton
          icon="check"
          variant="primary"
          size={38}
          label={t('logFood.editAdded', { name: food.name })}
          onPress={() => setEditedEntry(addedEntry)}
        />
      ) : (
        <IconButton
          icon="plus"
          variant="tonal"
          size={38}
          label={t('logFood.add', { name: food.name })}
          onPress={onAdd}
        />
      )}
      {editedEntry && (
        <EntryEditSheet
          entry={editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </>
  );
}
