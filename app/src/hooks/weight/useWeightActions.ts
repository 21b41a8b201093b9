import type { DatedWeight } from '@sorrel/domain';
import { useTranslation } from 'react-i18next';
import { useConfirmation } from '../../context/ConfirmationContext';
import { useFormat } from '../../context/FormatContext';
import { useUser } from '../../context/SessionContext';
import { useWriteRecords } from '../useWriteRecords';
import { useWeightFormat } from './useWeightFormat';

type WeightActions = {
  /** Asks before replacing another entry of that date. Resolves to whether `weight` is stored. */
  saveEntry: (
    weight: DatedWeight,
    editedEntry?: DatedWeight,
  ) => Promise<boolean>;
  deleteEntry: (entry: DatedWeight) => boolean;
};

export function useWeightActions(): WeightActions {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatWeight } = useWeightFormat();
  const { records } = useUser().storage;
  const requestConfirmation = useConfirmation();
  const writeRecords = useWriteRecords();

  function confirmReplacement(
    existing: DatedWeight,
    kg: number,
  ): Promise<boolean> {
    return requestConfirmation({
      title: t('weight.replace.title', { weight: formatWeight(existing.kg) }),
      message: t('weight.replace.message', {
        date: formatDate(existing.date, 'dayMonth'),
        weight: formatWeight(kg),
      }),
      confirmLabel: t('weight.replace.confirm'),
    });
  }

  return {
    async saveEntry({ date, kg }, editedEntry) {
      const existing = records.getRecord('weight_entry', date);
      const isMoved = editedEntry !== undefined && editedEntry.date !== date;
      if (existing?.kg === kg && !isMoved) {
        return true;
      }
      if (
        existing &&
        editedEntry?.date !== date &&
        !(await confirmReplacement(existing, kg))
      ) {
        return false;
      }
      const write = {
        type: 'weight_entry',
        id: date,
        data: { date, kg, origin: 'manual' },
      } as const;
      return writeRecords(
        isMoved
          ? [write, { type: 'weight_entry', id: editedEntry.date, data: null }]
          : [write],
        { undoMessage: t('weight.saved', { weight: formatWeight(kg) }) },
      );
    },
    deleteEntry: ({ date, kg }) =>
      writeRecords([{ type: 'weight_entry', id: date, data: null }], {
        undoMessage: t('weight.deleted', { weight: formatWeight(kg) }),
      }),
  };
}
