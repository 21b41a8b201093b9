import type { Food } from '@sorrel/domain';
import { compact } from 'es-toolkit';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRecord } from '../../hooks/useRecords';
import { useWriteRecords } from '../../hooks/useWriteRecords';
import { IconButton } from '../IconButton';

export function FavoriteButton({ food }: { food: Food }): ReactNode {
  const { t } = useTranslation();
  const writeRecords = useWriteRecords();
  // A correction inherits the favorite of the catalog food that it replaces.
  const correctedFoodId = useRecord('custom_food', food.id)?.correctedFoodId;
  const favorites = compact([
    useRecord('favorite_food', food.id),
    useRecord('favorite_food', correctedFoodId),
  ]);

  if (favorites.length === 0) {
    return (
      <IconButton
        icon="heart-outline"
        variant="plain"
        label={t('portion.addFavorite')}
        onPress={() =>
          writeRecords([{ type: 'favorite_food', id: food.id, data: { food } }])
        }
      />
    );
  }
  return (
    <IconButton
      icon="heart"
      variant="text"
      label={t('portion.removeFavorite')}
      onPress={() =>
        writeRecords(
          favorites.map(({ id }) => ({
            type: 'favorite_food',
            id,
            data: null,
          })),
        )
      }
    />
  );
}
