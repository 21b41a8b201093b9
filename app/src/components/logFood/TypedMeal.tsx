import {
  calculateMeasuredNutrients,
  createEntryContent,
  sumNutrients,
  type TypedMatch,
} from '@sorrel/domain';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../context/FormatContext';
import { useAddEntries } from '../../hooks/diary/useAddEntries';
import type { LogTarget } from '../../types/routes/main.type';
import { Button } from '../Button';
import { ListCard } from '../layout/ListCard';
import { SectionHeader } from '../layout/SectionHeader';
import { MacroLine } from '../nutrition/MacroLine';
import { TypedMealRow } from './TypedMealRow';

type Props = {
  matches: TypedMatch[];
  target: LogTarget;
  /** Receives the text of the rows that could not be added. */
  onAdded: (remainingText: string) => void;
};

export function TypedMeal({ matches, target, onAdded }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const addEntries = useAddEntries();
  const [rows, setRows] = useState(() =>
    matches.map((match, key) => ({ ...match, key })),
  );
  const measuredFoods = compact(
    rows.map(({ food, amount }) => food && amount && { food, amount }),
  );
  const totals = sumNutrients(measuredFoods.map(calculateMeasuredNutrients));

  function addFoods(): void {
    if (
      addEntries(
        measuredFoods.map(measuredFood => ({
          ...createEntryContent(measuredFood),
          ...target,
        })),
      )
    ) {
      // The query is deferred, so the button would otherwise remain for a second tap.
      setRows([]);
      onAdded(
        rows
          .filter(row => !row.amount)
          .map(row => row.item.text)
          .join(', '),
      );
    }
  }

  if (rows.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('logFood.typedMeal.title')}>
        <MacroLine
          nutrients={totals}
          prefix={formatQuantity('energy', totals.kcal)}
        />
      </SectionHeader>
      <ListCard>
        {rows.map(row => (
          <TypedMealRow
            key={row.key}
            match={row}
            onChange={match =>
              setRows(
                rows.map(other =>
                  other === row ? { ...row, ...match } : other,
                ),
              )
            }
            onRemove={() => setRows(rows.filter(other => other !== row))}
          />
        ))}
      </ListCard>
      {measuredFoods.length > 0 && (
        <Button
          icon="check"
          label={
            measuredFoods.length === rows.length
              ? t('logFood.typedMeal.addAll', { count: rows.length })
              : t('logFood.typedMeal.addSome', {
                  readyCount: measuredFoods.length,
                  rowCount: rows.length,
                })
          }
          onPress={addFoods}
        />
      )}
    </>
  );
}
