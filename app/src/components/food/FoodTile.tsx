import { FOOD_PICTURES, selectFoodPicture } from '@sorrel/domain';
import type { ReactNode } from 'react';
import type { ColorName } from '../../constants/colors';
import { Tile } from '../Picture';

type Props = {
  /** A food, a diary entry or an ingredient. Without a known picture, the name selects one. */
  food: { name: string | null; picture?: string | null };
  size?: number;
  backgroundColor?: ColorName;
};

export function FoodTile({ food, ...tileProps }: Props): ReactNode {
  const picture =
    FOOD_PICTURES.find(name => name === food.picture) ??
    selectFoodPicture(food.name ?? '');
  return <Tile {...tileProps} picture={picture} />;
}
