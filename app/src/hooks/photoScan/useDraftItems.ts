import { AMOUNT_RANGE, type DraftItem, getTotalAmount } from '@sorrel/domain';
import { omit } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useToast } from '../../context/ToastContext';
import { insertItem } from '../../helpers/list.helper';
import { createNumberField } from '../../helpers/numberField.helper';
import type { SetScanDraft } from './useScanDraft';

export type DraftAmountInput = {
  value: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
};

export type DraftItems = {
  items: DraftItem[];
  /** The input applies each valid text at once, so that the figures follow the typing. */
  getAmountInput: (item: DraftItem) => DraftAmountInput;
  addItem: (item: DraftItem) => void;
  replaceItem: (item: DraftItem) => void;
  /** Offers Undo in a toast. */
  removeItem: (item: DraftItem) => void;
};

function omitItem(items: DraftItem[], { id }: DraftItem): DraftItem[] {
  return items.filter(item => item.id !== id);
}

function upsertItem(
  items: DraftItem[],
  item: DraftItem,
  index: number,
): DraftItem[] {
  return insertItem(omitItem(items, item), index, item);
}

export function useDraftItems(
  items: DraftItem[],
  setDraft: SetScanDraft,
): DraftItems {
  const { t } = useTranslation();
  const formatter = useFormat();
  const showToast = useToast();
  const [amountTextsById, setAmountTextsById] = useState<
    Record<string, string>
  >({});

  function saveItem(
    item: DraftItem,
    index = items.findIndex(({ id }) => id === item.id),
  ): void {
    setDraft(
      draft =>
        draft && { ...draft, items: upsertItem(draft.items, item, index) },
    );
  }

  return {
    items,
    getAmountInput(item) {
      const { initialText, schema } = createNumberField(
        {
          quantity: item.food.unit,
          range: AMOUNT_RANGE,
          initialValue: getTotalAmount(item.amount),
        },
        formatter,
        t,
      );
      const value = amountTextsById[item.id] ?? initialText;
      return {
        value,
        error: schema.safeParse(value).error?.issues[0]?.message,
        onChangeText(text) {
          setAmountTextsById(texts => ({ ...texts, [item.id]: text }));
          const count = schema.safeParse(text).data;
          if (count !== undefined) {
            saveItem({ ...item, amount: { count, portion: null } });
          }
        },
      };
    },
    addItem: item => saveItem(item, items.length),
    replaceItem(item) {
      saveItem(item);
      setAmountTextsById(texts => omit(texts, [item.id]));
    },
    removeItem(item) {
      setDraft(
        draft => draft && { ...draft, items: omitItem(draft.items, item) },
      );
      showToast({
        message: t('photoScan.review.removed', { name: item.food.name }),
        action: { label: t('common.undo'), onPress: () => saveItem(item) },
      });
    },
  };
}
