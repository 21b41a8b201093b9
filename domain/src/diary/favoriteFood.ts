import { z } from 'zod';
import { foodSchema } from '../foods/food.ts';

/** Its id is the food's id. It holds a copy so that a new phone shows it offline. */
export const favoriteFoodSchema = z.object({ food: foodSchema });
