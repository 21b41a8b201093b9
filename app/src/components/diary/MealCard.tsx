import { useNavigation } from '@react-navigation/native';
import { sumNutrients } from '@sorrel/domain';
import { isEqual } from 'es-toolkit';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import type { StoredRecord } from '../../storage/RecordStore';
import type { LogTarget } from '../../types/routes/main.type';
import { AppText } from '../AppText';
import { CARD_PADDING } from '../Card';
import { IconButton } from '../IconButton';
import { ListCard } from '../layout/ListCard';
import { Column, Row } from '../layout/Stack';
import { MacroLine } from '../nutrition/MacroLine';
import { EntryRow } from './EntryRow';
import { MealOptions } from './MealOptions';

type Props = LogTarget & {
  entries: StoredRecord<'diary_entry'>[];
  onEditEntry: (entry: StoredRecord<'diary_entry'>) => void;
};

function MealCardContent({
  date,
  meal,
  entries,
  onEditEntry,
}: Props): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useFormat();
  const navigation = useNavigation();
  const totals = sumNutrients(entries);
  return (
    <ListCard>
      <Row gap={6} style={styles.header}>
        <Column flex={1}>
          <AppText role="heading" variant="button" weight="bold">
            {t(`common.meals.${meal}`)}
          </AppText>
          {entries.length > 0 && (
            <MacroLine
              nutrients={totals}
              prefix={formatQuantity('energy', totals.kcal)}
            />
          )}
        </Column>
        {entries.length > 0 && (
          <MealOptions date={date} meal={meal} entries={entries} />
        )}
        <IconButton
          icon="plus"
          variant="tonal"
          size={38}
          label={t('diary.addToMeal', {
            meal: t(`diary.mealsInSentence.${meal}`),
          })}
          onPress={() => navigation.navigate('LogFood', { date, meal })}
        />
      </Row>
      {entries.map(entry => (
        <EntryRow
          key={entry.id}
          entry={entry}
          onPress={() => onEditEntry(entry)}
        />
      ))}
    </ListCard>
  );
}

export const MealCard = memo(MealCardContent, isEqual);

const styles = StyleSheet.create({
  header: {
    minHeight: 58,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 8,
  },
});
