import { type LocalDate, sumNutrients } from '@sorrel/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GAP } from '../../constants/layout';
import { useFormat } from '../../context/FormatContext';
import { useEditEntries } from '../../hooks/diary/useEditEntries';
import { useDaySummary } from '../../hooks/useDaySummaries';
import type { StoredRecord } from '../../storage/RecordStore';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Column, Row } from '../layout/Stack';

type Props = {
  date: LocalDate;
  entries: StoredRecord<'diary_entry'>[];
  onDone: () => void;
};

export function AddedSummary({ date, entries, onDone }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const { deleteEntries } = useEditEntries();
  const { remainingKcal } = useDaySummary(date);
  return (
    <Row gap={GAP}>
      <Column aria-live="polite" flex={1}>
        <AppText variant="label">
          {t('logFood.addedSummary', {
            count: entries.length,
            energy: formatQuantity('energy', sumNutrients(entries).kcal),
          })}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {t(remainingKcal < 0 ? 'diary.over' : 'diary.left', {
            amount: formatQuantity('energy', Math.abs(remainingKcal)),
          })}
        </AppText>
      </Column>
      <Button
        label={t('common.undo')}
        accessibilityLabel={t('logFood.undoLast')}
        variant="text"
        isCompact
        onPress={() =>
          deleteEntries(entries.slice(-1), entries.at(-1)?.name ?? null)
        }
      />
      <Button
        label={t('common.done')}
        onPress={onDone}
        style={styles.doneButton}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ doneButton: { minWidth: 100 } });
