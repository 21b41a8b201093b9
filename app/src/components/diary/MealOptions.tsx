import { useNavigation } from '@react-navigation/native';
import {
  createIngredient,
  getLoggedFood,
  getTotalAmount,
} from '@sorrel/domain';
import { compact } from 'es-toolkit';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useEditEntries } from '../../hooks/diary/useEditEntries';
import type { StoredRecord } from '../../storage/RecordStore';
import type { LogTarget } from '../../types/routes/main.type';
import { IconButton } from '../IconButton';
import { type MenuItem, MenuSheet } from '../overlays/MenuSheet';
import { CopySheet } from './CopySheet';

type Props = LogTarget & { entries: StoredRecord<'diary_entry'>[] };

export function MealOptions({ date, meal, entries }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { deleteEntries } = useEditEntries();
  const [openSheet, setOpenSheet] = useState<'menu' | 'copy' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const mealName = t(`common.meals.${meal}`);
  const loggedFoods = compact(entries.map(getLoggedFood));

  function openRecipeEditor(): void {
    const ingredients = loggedFoods.map(({ food, amount }) =>
      createIngredient(food, getTotalAmount(amount)),
    );
    navigation.navigate('RecipeEditor', { ingredients });
  }

  const items = compact<MenuItem | false>([
    {
      label: t('diary.copy.meal'),
      description: t('diary.copy.mealDescription'),
      icon: 'content-copy',
      onPress: () => setOpenSheet('copy'),
    },
    loggedFoods.length > 0 && {
      label: t('diary.saveAsRecipe'),
      description: t('diary.saveAsRecipeHelp', {
        count: entries.length - loggedFoods.length,
      }),
      icon: 'chef-hat',
      onPress: openRecipeEditor,
    },
    {
      label: t('diary.deleteMeal'),
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: () => deleteEntries(entries, mealName),
    },
  ]);

  return (
    <>
      <IconButton
        icon="dots-horizontal"
        variant="plain"
        size={38}
        label={t('diary.mealOptions', {
          meal: t(`diary.mealsInSentence.${meal}`),
        })}
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <MenuSheet title={mealName} items={items} onClose={closeSheet} />
      )}
      {openSheet === 'copy' && (
        <CopySheet
          entries={entries}
          sourceDate={date}
          sourceMeal={meal}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
