import { createAddedDraftItem, type DraftItem } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import type { DraftItems } from '../../hooks/photoScan/useDraftItems';
import { Button } from '../Button';
import { FoodPickerSheet } from '../food/FoodPickerSheet';
import { Column } from '../layout/Stack';
import { DraftItemCard } from './DraftItemCard';
import { DraftItemSheet } from './DraftItemSheet';

export function DraftItemList({
  draftItems,
}: {
  draftItems: DraftItems;
}): ReactNode {
  const { t } = useTranslation();
  const [editedItem, setEditedItem] = useState<DraftItem | null>(null);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <Column gap={10}>
      {draftItems.items.map(item => (
        <DraftItemCard
          key={item.id}
          item={item}
          amountInput={draftItems.getAmountInput(item)}
          onChange={draftItems.replaceItem}
          onEdit={() => setEditedItem(item)}
        />
      ))}
      <Button
        label={t('photoScan.review.add')}
        icon="plus"
        variant="text"
        isCompact
        onPress={() => setIsPickerOpen(true)}
      />
      {editedItem && (
        <DraftItemSheet
          initialItem={editedItem}
          onSave={item => {
            draftItems.replaceItem(item);
            setEditedItem(null);
          }}
          onRemove={() => {
            draftItems.removeItem(editedItem);
            setEditedItem(null);
          }}
          onClose={() => setEditedItem(null)}
        />
      )}
      {isPickerOpen && (
        <FoodPickerSheet
          title={t('photoScan.review.addTitle')}
          onSelect={food =>
            draftItems.addItem(createAddedDraftItem(createUuid(), food))
          }
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Column>
  );
}
