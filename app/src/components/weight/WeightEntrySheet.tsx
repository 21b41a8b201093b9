import type { WeightEntry } from '@sorrel/domain';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/useClock';
import { useWeightActions } from '../../hooks/weight/useWeightActions';
import { useWeightField } from '../../hooks/weight/useWeightField';
import { Button } from '../Button';
import { Stepper } from '../forms/Stepper';
import { ListCard } from '../layout/ListCard';
import { Sheet } from '../overlays/Sheet';
import { DayRow } from '../portion/LogTargetRows';

type Props = {
  /** The entry to edit. Without it, the sheet logs a new one. */
  entry?: WeightEntry;
  initialKg: number | null;
  onClose: () => void;
};

const WEIGHT_STEP = 0.1;

export function WeightEntrySheet({
  entry,
  initialKg,
  onClose,
}: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const { saveEntry, deleteEntry } = useWeightActions();
  const { kg, error, isDirty, stepperProps } = useWeightField(
    initialKg,
    WEIGHT_STEP,
  );
  const [initialDate] = useState(entry?.date ?? today);
  const [date, setDate] = useState(initialDate);
  const [isSubmitted, setIsSubmitted] = useState(false);

  async function submitForm(): Promise<void> {
    setIsSubmitted(true);
    if (kg !== undefined && (await saveEntry({ date, kg }, entry))) {
      onClose();
    }
  }

  return (
    <Sheet
      title={t(entry ? 'weight.edit' : 'weight.log')}
      isDirty={isDirty || date !== initialDate}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={submitForm} />}
    >
      <Stepper
        {...stepperProps}
        label={t('weight.title')}
        error={isSubmitted ? error : undefined}
        autoFocus={!entry}
        onSubmitEditing={submitForm}
      />
      <ListCard>
        <DayRow
          date={date}
          calendarTitle={t('weight.day')}
          range={{ end: today }}
          onSelect={setDate}
        />
      </ListCard>
      {entry && (
        <Button
          label={t('weight.delete')}
          icon="trash-can-outline"
          variant="dangerText"
          isCompact
          onPress={() => deleteEntry(entry) && onClose()}
        />
      )}
    </Sheet>
  );
}
